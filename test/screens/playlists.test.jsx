import {fireEvent, screen} from '@testing-library/react-native';
import {openRemote, waitForPlayback} from '../support/castActions.js';
import {PIN, setPin} from '../support/playlists/pinPrompt.js';
import {
  addPlaylist,
  enterPin,
  openPlaylist,
  PLAYLIST_NAME,
  pressText,
  refusePin,
} from '../support/playlists/playlistActions.js';
import {writeGuide} from '../support/playlists/playlistFiles.js';
import {
  connectTv,
  pressButton,
  pressElement,
  renderApp,
  selectTab,
  startSite,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const LATE_CHANNEL = {channelId: 'Late#1'};
const NIGHT_CATEGORY = {category: 'Night'};

/** Renders the app with three channels and their guide. */
async function renderWithPlaylist(options) {
  const site = await startSite();
  const app = await renderApp(options);
  const liveUrl = site.getUrl('/live/master.m3u8');
  const channels = [
    {name: 'Coast', group: 'News', url: `${liveUrl}?channel=coast`},
    {name: 'Late', group: 'Night', url: site.getUrl('/ten-minutes.mp4')},
    {name: 'Trail', group: 'Nature', url: `${liveUrl}?channel=trail`},
  ];
  const guideText = writeGuide(
    channels.map(({name}) => ({id: name, titles: [`${name} show`]})),
  );
  const guideUrl = site.addFile('/guide.xml', guideText);
  const playlistId = await addPlaylist(app, channels, guideUrl);
  const {parentalLock, store} = app.services.playlists;
  return {
    ...app,
    playlistId,
    getPlaylistCount: () => store.getState().playlists.length,
    async lockTarget(target) {
      await setPin(parentalLock);
      await parentalLock.setLock({playlistId, ...target}, true);
    },
  };
}

async function renderWithTv() {
  const tv = await startTv();
  const app = await renderWithPlaylist({tv});
  await connectTv();
  return {...app, tv};
}

async function chooseMenuItem(subject, label) {
  await pressButton(`More options for ${subject}`);
  await pressText(label);
}

async function submitUrl(url) {
  await selectTab('Playlists');
  await pressButton('Add by URL');
  fireEvent.changeText(await screen.findByLabelText('Playlist URL'), url);
  await screen.findByDisplayValue(url);
  await pressButton('Add playlist');
}

describe('channels', () => {
  test('a channel without an extension casts with its own headers', async () => {
    const [tv, site] = [await startTv(), await startSite({gate: 'referer'})];
    const streamUrl = site.addRoute('/42', (_, response) =>
      response.writeHead(302, {location: '/live/master.m3u8'}).end(),
    );
    const app = await renderApp({tv});
    await addPlaylist(app, [
      {name: 'Coast', url: `${streamUrl}|Referer=${site.pageUrl}`},
    ]);
    await connectTv();
    await openPlaylist();

    await pressText('Coast');

    await waitForPlayback(tv, 'Coast');
    expect(tv.getMedia().contentType).toMatch(/mpegurl/i);
  });

  test('an HLS stream given as a playlist can be cast', async () => {
    const [tv, site] = [await startTv(), await startSite()];
    await renderApp({tv});
    await connectTv();
    const url = site.getUrl('/hls-ts/master.m3u8');
    await submitUrl(url);

    await pressButton('Cast it');

    expect((await waitUntil(tv.getMedia)).url).toBe(url);
  });

  test('the list shows the host but not the credentials', async () => {
    const site = await startSite();
    await renderApp();
    const url = site.addFile(
      '/get',
      `#EXTM3U\n#EXTINF:-1,Coast\n${site.url}/a`,
    );
    await submitUrl(`${url}?password=secret`);
    await screen.findByText('Coast');

    await pressButton('Back');

    expect(await screen.findByText('1 channel · 127.0.0.1')).toBeOnTheScreen();
    expect(screen.queryByText(/secret/)).toBeNull();
  });

  test("the Guide shows a programme's details on tap", async () => {
    await renderWithPlaylist();
    await openPlaylist();
    await pressButton('Guide');

    await pressButton(/^Trail show.*On now$/);

    expect(await screen.findByText('About Trail show')).toBeOnTheScreen();
  });
});

describe('the PIN is not avoided through', () => {
  test('search', async () => {
    await (await renderWithPlaylist()).lockTarget(LATE_CHANNEL);
    await openPlaylist();

    fireEvent.changeText(await screen.findByLabelText(/^Search 3/), 'late');

    expect(await screen.findByText('No channels found')).toBeOnTheScreen();
  });

  test('favourites', async () => {
    const app = await renderWithTv();
    await openPlaylist();
    await pressButton('Add Late to favourites');
    await app.lockTarget(LATE_CHANNEL);
    await pressButton('Favourites');

    await pressText('Late');
    await refusePin();

    expect(app.tv.getMedia()).toBeNull();
  });

  test('the Guide', async () => {
    await (await renderWithPlaylist()).lockTarget(LATE_CHANNEL);
    await openPlaylist();

    await pressButton('Guide');

    await screen.findByLabelText('Cast Trail');
    expect(screen.queryByText(/^Late/)).toBeNull();
  });

  test('channel stepping', async () => {
    const app = await renderWithTv();
    await app.lockTarget(NIGHT_CATEGORY);
    await openPlaylist();
    await pressText('Coast');
    await waitForPlayback(app.tv, 'Coast');
    await openRemote();

    await pressButton('Next channel');

    await waitForPlayback(app.tv, 'Trail');
    expect(JSON.stringify(app.tv.getMessages())).not.toMatch('ten-minutes');
  });

  test('Up Next', async () => {
    const app = await renderWithTv();
    await openPlaylist();
    await chooseMenuItem('Late', 'Add to Up Next');
    await app.lockTarget(NIGHT_CATEGORY);
    await selectTab('Queue');

    await pressText('Locked channel');
    await pressText('Play now');
    await refusePin();

    expect(app.tv.getMedia()).toBeNull();
  });

  test('Continue Watching', async () => {
    const app = await renderWithTv();
    const {session, resumePoints} = app.services.casting;
    await openPlaylist();
    await pressText('Late');
    await waitForPlayback(app.tv, 'Late');
    await waitUntil(() => session.store.getState().state === 'playing');
    session.seek(240);
    await waitUntil(() => resumePoints.store.getState().points.length > 0);
    await session.stopCasting();
    await app.lockTarget(LATE_CHANNEL);
    await selectTab('Browser');

    await pressButton('Resume Locked channel');
    await refusePin();

    expect(session.store.getState()).toMatchObject({
      item: null,
      pendingItem: null,
    });
  });

  test('Edit', async () => {
    await (await renderWithPlaylist()).lockTarget(LATE_CHANNEL);
    await selectTab('Playlists');

    await chooseMenuItem(PLAYLIST_NAME, 'Edit');
    await refusePin();

    expect(screen.queryByText('Edit playlist')).toBeNull();
  });

  test('Delete', async () => {
    const app = await renderWithPlaylist();
    await app.lockTarget(NIGHT_CATEGORY);
    await selectTab('Playlists');

    await chooseMenuItem(PLAYLIST_NAME, 'Delete');
    await refusePin();

    expect(screen.queryByText('Delete playlist')).toBeNull();
    expect(app.getPlaylistCount()).toBe(1);
  });

  test('Clear data', async () => {
    const app = await renderWithPlaylist();
    await app.lockTarget(LATE_CHANNEL);
    await selectTab('Settings');
    await pressText('Clear data');
    await pressElement('checkbox', /Playlists/);

    await pressButton('Clear selected');
    await pressButton('Clear');
    await refusePin();

    expect(app.getPlaylistCount()).toBe(1);
  });

  test('a restart', async () => {
    const app = await renderWithPlaylist();
    await app.lockTarget({});
    await openPlaylist();
    await enterPin(PIN);
    await screen.findByText('Coast');

    await app.restartApp();
    await openPlaylist();
    await refusePin();

    expect(screen.queryByText('Coast')).toBeNull();
  });

  test('leaving the screen while a playlist is open', async () => {
    const app = await renderWithPlaylist();
    await app.lockTarget({});
    await openPlaylist();
    await enterPin(PIN);
    await screen.findByText('Coast');

    app.platform.appState.setState('background', true);

    await screen.findByText('This playlist is locked');
    expect(screen.queryByText('Coast')).toBeNull();
  });
});

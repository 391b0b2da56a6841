import {fireEvent, screen} from '@testing-library/react-native';
import {PAGE_SIZE} from '../../src/media/library/createPagedList.js';
import {createAsset, readFixture} from '../support/createMediaTestApp.js';
import {
  connectTv,
  pressButton,
  renderApp,
  selectTab,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const createVideos = count =>
  Array.from({length: count}, (_, index) => ({
    kind: 'video',
    uri: `file:///video-${index}.mp4`,
    fileName: `Video ${index}.mp4`,
  }));

async function openMediaTab({permission, assets = [], tv}) {
  const {platform} = await renderApp({tv});
  platform.mediaLibrary.setPermission('video', permission);
  platform.mediaLibrary.setAssets(assets);
  await selectTab('Media');
  return platform;
}

test('50,000 videos take one query for the first screen, and another on scrolling', async () => {
  const {mediaLibrary} = await openMediaTab({
    permission: 'granted',
    assets: createVideos(50_000),
  });
  await screen.findByText('Video 0');
  expect(mediaLibrary.queries).toEqual([
    {kind: 'video', offset: 0, limit: PAGE_SIZE},
  ]);

  fireEvent.scroll(screen.getByTestId('video-list'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 2800},
      contentSize: {width: 390, height: 3600},
      layoutMeasurement: {width: 390, height: 800},
    },
  });

  await waitUntil(() => mediaLibrary.queries.length > 1);
  expect(mediaLibrary.queries.slice(1)).toEqual([
    {kind: 'video', offset: PAGE_SIZE, limit: PAGE_SIZE},
  ]);
});

test('allowing access lists the videos', async () => {
  await openMediaTab({permission: 'notAsked', assets: createVideos(1)});
  await pressButton('Allow access');
  expect(await screen.findByText('Video 0')).toBeOnTheScreen();
});

test("denied access leads to the phone's settings", async () => {
  const {system} = await openMediaTab({permission: 'denied'});
  await pressButton('Open settings');
  expect(system.settingsOpenCount).toBe(1);
});

test('an album is cast from its screen', async () => {
  const tv = await startTv();
  const {files, mediaLibrary} = await openMediaTab({permission: 'denied', tv});
  const bytes = readFixture('track.mp3');
  mediaLibrary.setAssets([
    await createAsset(files, 'audio', 'Single.mp3', bytes),
    await createAsset(files, 'audio', 'Embers.mp3', bytes, {album: 'Glow'}),
  ]);
  await connectTv();
  await selectTab('Music');
  await pressButton('Allow access');
  await screen.findByText('Embers');
  await pressButton('Albums');
  await pressButton('Open album Glow');
  await pressButton('Cast album');
  expect((await waitUntil(tv.getMedia)).metadata.title).toBe('Embers');
});

test('the viewer does not claim that the TV shows an unreadable photo', async () => {
  const {files, mediaLibrary} = await openMediaTab({
    permission: 'granted',
    tv: await startTv(),
  });
  mediaLibrary.setAssets([
    await createAsset(files, 'photo', 'Bad.jpg', 'damaged'),
  ]);
  await connectTv();
  await selectTab('Photos');
  await pressButton('Open photo Bad');
  await screen.findByText("This photo can't be shown on the TV");
  expect(screen.queryByText(/^Showing on/)).toBeNull();
});

test('a shared video can be added to Up Next', async () => {
  const {platform, services} = await renderApp();
  const bytes = readFixture('three-seconds.mp4');
  const file = await platform.files.createFile('Clip #1.mp4', bytes);
  platform.shareIntake.sendShare({text: null, files: [file]});
  await pressButton('Add to Up Next');
  const {store} = services.casting.queue;
  expect(await waitUntil(() => store.getState().items[0])).toMatchObject({
    title: 'Clip #1',
  });
});

describe('a photo whose share started the app', () => {
  test('can be added to Up Next', async () => {
    await renderApp({
      async preparePlatform({files, shareIntake}) {
        const file = await files.createFile(
          'Lake.jpg',
          readFixture('poster.jpg'),
        );
        shareIntake.sendShare({text: null, files: [file]});
      },
    });
    await pressButton('Add to Up Next');
    await selectTab('Queue');
    expect(await screen.findByText('Lake')).toBeOnTheScreen();
  });
});

test('a share without a link that started the app says so', async () => {
  await renderApp({
    preparePlatform: ({shareIntake}) =>
      shareIntake.sendShare({text: 'Hello', files: []}),
  });
  expect(await screen.findByText('No link found')).toBeOnTheScreen();
});

test('a shared M3U file offers to add the playlist', async () => {
  const {platform} = await renderApp();
  const file = await platform.files.createFile('Home.m3u', '#EXTM3U\n');
  platform.shareIntake.sendShare({text: null, files: [file]});
  expect(await screen.findByText('Home.m3u')).toBeOnTheScreen();
});

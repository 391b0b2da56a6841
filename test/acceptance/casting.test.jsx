import {fireEvent, screen} from '@testing-library/react-native';
import {
  createSiteItem,
  openRemote,
  openVideoSheet,
  waitForPlayback,
} from '../support/castActions.js';
import {
  connectTv,
  pressButton,
  renderApp,
  selectTab,
  startSite,
  startTv,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

async function renderConnectedApp(tvOptions) {
  const [tv, site] = await Promise.all([startTv(tvOptions), startSite()]);
  const app = await renderApp({tv});
  await connectTv();
  return {...app, tv, site};
}

async function castFromPage({tv, site}, video) {
  await openVideoSheet(site, video);
  await pressButton('Cast');
  await waitForPlayback(tv, video.title);
}

async function pausePlayback(tv) {
  await pressButton('Pause');
  await waitUntil(() => tv.getPlayerState() === 'PAUSED');
}

test('acceptance check 1: the cast button lists the receiver within 10 s', async () => {
  await renderApp({tv: await startTv({friendlyName: 'Living Room TV'})});

  await pressButton('Choose a TV');

  expect(
    await screen.findByText('Living Room TV', {}, {timeout: 10_000}),
  ).toBeOnTheScreen();
});

test('acceptance check 3: an HLS video plays, and +10 s moves it forward 10 s', async () => {
  const app = await renderConnectedApp();
  await castFromPage(app, {title: 'Ridge', src: '/hls-ts/master.m3u8'});
  await openRemote();
  await pausePlayback(app.tv);
  const startSec = app.tv.getPositionSec();

  await pressButton('Forward 10 seconds');

  await waitUntil(() => app.tv.getPositionSec() !== startSec);
  expect(Math.abs(app.tv.getPositionSec() - startSec - 10)).toBeLessThan(1);
});

test('acceptance check 4: Remote shows Live, no seek bar and disabled speed for a live stream', async () => {
  const app = await renderConnectedApp();
  await castFromPage(app, {title: 'Harbour', src: '/live/master.m3u8'});

  await openRemote();

  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Seek')).toBeNull();
  expect(screen.getByRole('button', {name: 'Speed'})).toBeDisabled();
});

test('acceptance check 5: Resume after a restart starts at about 4:00', async () => {
  const app = await renderConnectedApp();
  const {tv} = app;
  await castFromPage(app, {title: 'Lecture', src: '/ten-minutes.mp4'});
  await openRemote();
  await screen.findByRole('button', {name: 'Pause'});
  fireEvent(screen.getByLabelText('Seek'), 'slidingComplete', 240);
  await waitUntil(() => tv.getPositionSec() >= 240);
  await pressButton('Stop casting');
  await waitUntil(() => tv.getMedia() === null);

  await app.restartApp();
  await selectTab('Media');
  await pressButton('Resume Lecture');
  await pressButton(/Living Room TV/);

  await waitForPlayback(tv, 'Lecture');
  const {currentTime} = tv.getMessages('LOAD').at(-1);
  expect(Math.abs(currentTime - 240)).toBeLessThan(5);
});

test('acceptance check 6: the item dragged to the top plays next', async () => {
  const app = await renderConnectedApp();
  const {tv, site, services} = app;
  await castFromPage(app, {title: 'Current', src: '/ten-minutes.mp4'});
  services.casting.queue.addItems(
    ['First', 'Second', 'Third'].map(title =>
      createSiteItem(site, `/clip.mp4?title=${title}`, {title}),
    ),
  );
  await selectTab('Queue');
  const list = await screen.findByTestId('upNextList');

  fireEvent(list, 'reorder', {from: 2, to: 0});
  await waitUntil(() => tv.getUpcomingMedia()[0]?.metadata.title === 'Third');
  tv.finishItem();

  expect(await screen.findByLabelText('Now playing: Third')).toBeOnTheScreen();
  await waitForPlayback(tv, 'Third');
});

test('acceptance check 7: an offset of +1.0 s shows subtitles on the TV 1 s later', async () => {
  const app = await renderConnectedApp();
  const {tv, platform} = app;
  const getCuesAt = positionSec => {
    tv.setPositionSec(positionSec);
    return tv.getActiveCues();
  };
  const waitForTrackCount = count =>
    waitUntil(
      () =>
        tv.getRequests('track').length === count &&
        tv.getPlayerState() === 'PAUSED',
    );
  await castFromPage(app, {title: 'Lecture', src: '/ten-minutes.mp4'});
  await openRemote();
  await pausePlayback(tv);
  platform.documentPicker.enqueueSelection([
    await platform.files.createFile(
      'Lecture.srt',
      '1\r\n00:00:20,000 --> 00:00:22,000\r\nHello, TV\r\n',
    ),
  ]);
  await pressButton('Subtitles and audio');
  await pressButton('Load subtitle file');
  await waitForTrackCount(1);
  expect(await getCuesAt(20.1)).toEqual(['Hello, TV']);
  await pressButton('Close');

  await pressButton('Subtitle style');
  fireEvent(await screen.findByLabelText('Subtitle timing'), 'valueChange', 1);

  await waitForTrackCount(2);
  expect(await getCuesAt(20.9)).toEqual([]);
  expect(await getCuesAt(21.1)).toEqual(['Hello, TV']);
});

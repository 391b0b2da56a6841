import {createCastingFixture} from '../support/createCastingFixture.js';
import {waitUntil} from '../support/waitUntil.js';

let app;

async function startConnected(options) {
  app = await createCastingFixture(options);
  await app.connect();
}

afterEach(() => app.close());

const createFilms = (...titles) =>
  titles.map(title =>
    app.createWebItem(`ten-minutes.mp4?id=${title}`, {title}),
  );
const getLoadCount = () => app.tv.getMessages('LOAD').length;
const getTvQueueTitles = () =>
  app.tv
    .getUpcomingMedia()
    .map(({metadata}) => metadata.title)
    .join();

const waitUntilPlaying = title =>
  waitUntil(() => {
    const {state, item} = app.getSession();
    return (
      state === 'playing' &&
      item.title === title &&
      app.tv.getMedia()?.metadata.title === title
    );
  });

test('the TV advances through its own queue, and the phone tops it up', async () => {
  await startConnected();
  await app.session.castItems(createFilms('a', 'b', 'c', 'd', 'e'), 0);
  await waitUntil(() => getTvQueueTitles() === 'b,c,d');
  app.tv.finishItem();
  await waitUntilPlaying('b');
  await waitUntil(() => getTvQueueTitles() === 'c,d,e');
  expect(getLoadCount()).toBe(1);
  expect(app.getQueueTitles()).toEqual(['c', 'd', 'e']);
});

test("a reorder reaches the TV's own queue", async () => {
  await startConnected();
  await app.session.castItems(createFilms('a', 'b', 'c', 'd'), 0);
  app.queue.moveItem(2, 0);
  await waitUntil(() => getTvQueueTitles() === 'd,b,c');
  app.tv.finishItem();
  await waitUntilPlaying('d');
  expect(app.getQueueTitles()).toEqual(['b', 'c']);
});

test('an item that fails in the queue on the TV plays through the phone', async () => {
  await startConnected();
  await app.session.castItems(createFilms('a', 'b', 'c'), 0);
  await waitUntil(() => getTvQueueTitles() === 'b,c');
  app.tv.failNextLoad();
  app.tv.finishItem();
  await waitUntilPlaying('b');
  expect(app.getSession().isServedByPhone).toBe(true);
  expect(app.getQueueTitles()).toEqual(['c']);
});

test('the phone loads each relayed item when the one before it ends', async () => {
  await startConnected({gate: 'referer'});
  await app.session.castItems(createFilms('a', 'b'), 0);
  app.tv.finishItem();
  await waitUntilPlaying('b');
  expect(getLoadCount()).toBe(2);
});

test('a dropped connection comes back without a notice or a second LOAD', async () => {
  await startConnected();
  await app.session.castItem(createFilms('a')[0]);
  app.tv.dropConnections();
  app.session.pause();
  await waitUntil(() => app.tv.getPlayerState() === 'PAUSED');
  expect(getLoadCount()).toBe(1);
  expect(app.shownNotices).toEqual([]);
});

test('a restart rejoins two items later without a second LOAD', async () => {
  await startConnected();
  await app.session.castItems(createFilms('a', 'b', 'c', 'd'), 0);
  await waitUntil(() => getTvQueueTitles() === 'b,c,d');
  await app.restartApp({
    async whileStopped() {
      for (let count = 0; count < 2; count += 1) {
        app.tv.finishItem();
        await waitUntil(() => app.tv.getPlayerState() === 'PLAYING');
      }
    },
  });
  await waitUntilPlaying('c');
  expect(getLoadCount()).toBe(1);
  expect(app.getQueueTitles()).toEqual(['d']);
});

test('a restart serves a relayed item again from its position', async () => {
  await startConnected({gate: 'referer'});
  await app.session.castItem(createFilms('a')[0], {startSec: 240});
  await app.restartApp();
  await waitUntil(() => getLoadCount() === 2);
  await waitUntilPlaying('a');
  expect(app.tv.getMessages('LOAD')[1].currentTime).toBeGreaterThanOrEqual(240);
});

test('a takeover ends the session with a notice and a resume point', async () => {
  await startConnected();
  await app.session.castItem(createFilms('a')[0], {startSec: 240});
  app.tv.takeOver();
  await waitUntil(() => app.getSession().receiver === null);
  expect(app.shownNotices).toMatchObject([
    {message: 'Disconnected from Living Room TV'},
  ]);
  expect(app.getPoints()[0].positionSec).toBeGreaterThanOrEqual(240);
});

test("a stop from the TV's own remote does not start the next item", async () => {
  await startConnected({gate: 'referer'});
  await app.session.castItems(createFilms('a', 'b'), 0);
  app.tv.stopFromRemote();
  await waitUntil(() => app.getSession().state === 'idle');
  expect(app.getQueueTitles()).toEqual(['b']);
});

test('an expired link names its cause and its page', async () => {
  await startConnected({gate: 'expired'});
  await app.session.castItem(createFilms('a')[0]);
  expect(app.getSession().error).toMatchObject({
    detail: 'The link has expired.',
    reopenUrl: app.origin.pageUrl,
  });
});

test('a link that now answers with a web page offers its own page', async () => {
  await startConnected();
  app.origin.addFile('a.mp4', '<!DOCTYPE html><title>Expired</title>');
  await app.session.castItem(app.createWebItem('a.mp4'));
  expect(app.getSession().error).toMatchObject({
    detail: "The link doesn't lead to a video.",
    reopenUrl: app.origin.pageUrl,
  });
});

test('a subtitle offset shows the cue later on a paused TV', async () => {
  await startConnected();
  await app.session.castItem(createFilms('a')[0]);
  app.session.pause();
  app.session.seek(100.5);
  await waitUntil(
    () =>
      app.tv.getPlayerState() === 'PAUSED' && app.tv.getPositionSec() === 100.5,
  );
  const {documentPicker, files} = app.platform;
  documentPicker.enqueueSelection([
    await files.createFile(
      'a.srt',
      '1\n00:01:39,000 --> 00:01:40,000\nHello\n',
    ),
  ]);
  await app.tracks.pickSubtitleFile();
  expect(await app.tv.getActiveCues()).toEqual([]);

  app.tracks.updateSubtitleStyle({offsetSec: 1});

  await waitUntil(async () => (await app.tv.getActiveCues()).includes('Hello'));
  await waitUntil(() => app.tv.getPlayerState() === 'PAUSED');
});

test.each(['open', 'referer'])(
  'a master playlist with a dead variant plays behind the %s gate',
  async gate => {
    await startConnected({gate});
    app.origin.addRoute('hls-ts/high.m3u8', (_, response) =>
      response.writeHead(404).end(),
    );
    await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
    expect(app.getSession().error).toBeNull();
  },
);

test('a change that needs an expired link leaves the TV playing', async () => {
  await startConnected();
  await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
  await app.restartApp();
  await waitUntilPlaying('hls-ts/master.m3u8');
  app.origin.setGate('expired');
  await app.tracks.selectQuality('90p');
  expect(app.tv.getPlayerState()).toBe('PLAYING');
  expect(app.shownNotices).toMatchObject([{detail: 'The link has expired.'}]);
});

import {createCastingFixture} from '../support/createCastingFixture.js';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {waitUntil} from '../support/waitUntil.js';

let app;
let tv;

beforeEach(async () => {
  tv = await startTestRenderer();
  app = await createCastingFixture({
    tv,
    receiverOptions: {sockets: tv.sockets, timeouts: {dlnaPollIntervalMs: 100}},
  });
  await app.connect();
});

afterEach(async () => {
  await app.close();
  await tv.close();
});

const createFilm = title =>
  app.createWebItem(`ten-minutes.mp4?id=${title}`, {title});
const getLoadCount = () => tv.getActions('SetAVTransportURI').length;

test('the phone loads the next item when one ends', async () => {
  const short = app.createWebItem('three-seconds.mp4');
  await app.session.castItems([short, createFilm('next')], 0);
  await waitUntil(() => tv.getMedia().title === 'next');
  expect(app.getQueueTitles()).toEqual([]);
});

test('a restart recognises the item by its URL and does not load it again', async () => {
  await app.session.castItem(createFilm('a'));
  await app.restartApp();
  await waitUntil(() => app.getSession().state === 'playing');
  expect(app.getSession().item.title).toBe('a');
  expect(getLoadCount()).toBe(1);
});

test("another app's media ends the session", async () => {
  await app.session.castItem(createFilm('a'));
  tv.takeOver();
  await waitUntil(() => app.getSession().receiver === null);
  expect(app.shownNotices).toMatchObject([
    {message: 'Disconnected from Bedroom TV'},
  ]);
});

test('a refused format is not reported as an unreachable phone', async () => {
  app.origin.setGate('referer');
  tv.failAction('SetAVTransportURI', 714, 714);
  await app.session.castItem(createFilm('a'));
  expect(app.getSession().error.detail).toBe(
    "This TV doesn't support its format or sound.",
  );
});

describe('a joined stream', () => {
  test('that started at 0:32 of 0:40 advances the queue at its end', async () => {
    app.queue.addItems([createFilm('next')]);
    const item = app.createWebItem('hls-ts/low.m3u8');
    await app.session.castItem(item, {startSec: 33});
    tv.setPositionSec(7);
    await waitUntil(() => app.getPositionSec() >= 39);
    tv.stopFromRemote();
    await waitUntil(() => app.getSession().item?.title !== item.title);
    expect(app.getSession().item?.title).toBe('next');
  });

  test('is served with the features that its metadata declares', async () => {
    await app.session.castItem(app.createWebItem('hls-ts/low.m3u8'));
    const {headers} = tv.getLastDownload();
    expect(headers['contentfeatures.dlna.org']).toBe(tv.getMedia().features);
  });

  test('keeps the duration of the whole item after a seek', async () => {
    const item = app.createWebItem('hls-ts/low.m3u8');
    await app.session.castItem(item, {startSec: 33});
    expect(app.getSession().durationSec).toBe(40);
  });
});

import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {createCastingFixture} from '../support/createCastingFixture.js';
import {
  createMediaPlaylist,
  readFixture,
} from '../support/server/setUpDelivery.js';
import {waitUntil} from '../support/waitUntil.js';

const FILES = {MP4: 'clip.mp4', WebM: 'clip.webm'};
const HLS_STREAMS = {
  'TS HLS': 'hls-ts/master.m3u8',
  'fMP4 HLS': 'hls-fmp4/index.m3u8',
  'AES-128 HLS': 'hls-aes/index.m3u8',
  'HLS with separate audio': 'hls-audio/master.m3u8',
  'live HLS': 'live/master.m3u8',
};
const PATHS = {...FILES, ...HLS_STREAMS};

let tv;
let app;

beforeAll(async () => {
  tv = await startTestReceiver({decode: true});
});
afterAll(() => tv.close());
afterEach(async () => {
  await app.session.stopCasting();
  await app.close();
});

const getState = () => app.session.store.getState();
const getLoadCount = () => tv.getMessages('LOAD').length;

async function waitForFrames() {
  await waitUntil(() => ['playing', 'error'].includes(getState().state));
  expect(getState().error).toBeNull();
  await waitUntil(async () => (await tv.getDecodedFrameCount()) > 0);
}

async function castFrom(gate, path) {
  app = await createCastingFixture({tv, gate});
  const {origin, platform} = app;
  platform.browserEngine.setCookies(origin.url, 'default', origin.cookie);
  await app.connect();
  const item = app.createWebItem(path);
  // Detection probes a video before the viewer can tap it.
  await app.delivery.prepareDirectLoad(item, getState().capabilities);
  await app.session.castItem(item);
  await waitForFrames();
}

describe.each([
  ['an open', 'open', []],
  ['a no-CORS', 'noCors', Object.keys(HLS_STREAMS)],
  ['a Referer-gated', 'referer', Object.keys(PATHS)],
  ['a cookie-gated', 'cookie', Object.keys(PATHS)],
])('from %s origin', (_, gate, relayedNames) => {
  test.each(
    Object.keys(PATHS).map(name => [
      name,
      relayedNames.includes(name) ? 'through the phone' : 'without the phone',
    ]),
  )('%s decodes at the first load, %s', async name => {
    const earlierLoadCount = getLoadCount();
    await castFrom(gate, PATHS[name]);

    expect({
      loadCount: getLoadCount() - earlierLoadCount,
      isRelayed: app.platform.httpServer.requests.length > 0,
    }).toEqual({loadCount: 1, isRelayed: relayedNames.includes(name)});
  });
});

test('an MP4 without CORS decodes after it gains a subtitle track', async () => {
  await castFrom('noCors', FILES.MP4);
  const {documentPicker, files} = app.platform;
  const srtText = '1\n00:00:00,000 --> 00:00:40,000\nHello\n';
  documentPicker.enqueueSelection([await files.createFile('a.srt', srtText)]);
  await app.tracks.pickSubtitleFile();
  await waitUntil(async () => (await tv.getActiveCues()).length > 0);
  await waitForFrames();

  expect(await tv.getActiveCues()).toEqual(['Hello']);
});

test('a stream that becomes gated after its probe decodes on the retry', async () => {
  await castFrom('open', PATHS['TS HLS']);
  app.origin.setGate('referer');
  await app.session.castItem(app.createWebItem(PATHS['TS HLS']));
  await waitForFrames();

  expect(getState().isServedByPhone).toBe(true);
});

test('segments that start with a PNG header decode', async () => {
  app = await createCastingFixture({tv});
  const pngHeader = Buffer.alloc(70, '\x89PNG', 'latin1');
  const segment = Buffer.concat([pngHeader, readFixture('hls-ts/low-0.ts')]);
  const urls = ['0.png', '1.png'].map(name =>
    app.origin.addFile(name, segment),
  );
  app.origin.addFile('disguised.m3u8', createMediaPlaylist(urls));
  await app.connect();
  await app.session.castItem(app.createWebItem('disguised.m3u8'));
  await waitForFrames();

  expect(getState().isServedByPhone).toBe(true);
});

describe.each(['open', 'referer'])('behind the %s gate', gate => {
  /** The segments that the origin serves for the load that `selectOption` causes. */
  async function listSegmentsAfter(selectOption) {
    const {url} = tv.getMedia();
    await selectOption(app.tracks.store.getState());
    await waitUntil(() => tv.getMedia() && tv.getMedia().url !== url);
    await waitForFrames();
    const paths = app.origin.requests.map(({path}) => path);
    const loadIndex = paths.findLastIndex(path => path.includes('master'));
    return paths.slice(loadIndex).filter(path => path.endsWith('.ts'));
  }

  test('a chosen audio rendition is the one that the TV fetches', async () => {
    await castFrom(gate, PATHS['HLS with separate audio']);
    const segments = await listSegmentsAfter(({audioOptions}) =>
      app.tracks.selectAudio(audioOptions[1].id),
    );
    expect(segments).toContainEqual(expect.stringContaining('swedish'));
  });

  test('a chosen quality is the one that the TV fetches', async () => {
    await castFrom(gate, PATHS['TS HLS']);
    const segments = await listSegmentsAfter(({qualityOptions}) =>
      app.tracks.selectQuality(qualityOptions.at(-1).id),
    );
    expect(segments.at(-1)).toContain('low-');
  });
});

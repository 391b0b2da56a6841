import {spawnSync} from 'node:child_process';
import {createCastingFixture} from '../support/createCastingFixture.js';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {startKotlinHttpServer} from '../support/server/kotlinHttpServer.js';
import {waitUntil} from '../support/waitUntil.js';

const FRAMES_PER_SEC = 10;

let kotlinServer;
let tv;
let app;

beforeAll(async () => {
  kotlinServer = await startKotlinHttpServer();
});
afterAll(() => kotlinServer.close());

beforeEach(async () => {
  tv = await startTestRenderer();
  app = await createCastingFixture({
    tv,
    gate: 'referer',
    platformOverrides: {httpServer: kotlinServer.httpServer},
  });
  await app.connect();
  await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
});

afterEach(async () => {
  await app.close();
  await tv.close();
});

const waitForDownload = earlierUrl =>
  waitUntil(() => {
    const download = tv.getLastDownload();
    return download?.isComplete && download.url !== earlierUrl && download;
  });

/** Fails when ffprobe reports a decoding error. */
function countFrames(bytes) {
  const {stdout, stderr} = spawnSync(
    'ffprobe',
    '-v error -count_frames -show_streams -of json pipe:0'.split(' '),
    {input: bytes, encoding: 'utf8'},
  );
  expect(stderr).toBe('');
  return Object.fromEntries(
    JSON.parse(stdout).streams.map(stream => [
      stream.codec_name,
      Number(stream.nb_read_frames),
    ]),
  );
}

test('ffprobe reads every frame of the stream that a DLNA TV received', async () => {
  const {body} = await waitForDownload();

  expect(countFrames(body)).toEqual({
    h264: 40 * FRAMES_PER_SEC,
    aac: expect.any(Number),
  });
});

test('after a seek it reads the frames from that segment on', async () => {
  const {url} = await waitForDownload();
  app.session.seek(25);
  const {body} = await waitForDownload(url);

  expect(countFrames(body).h264).toBe((40 - 24) * FRAMES_PER_SEC);
});

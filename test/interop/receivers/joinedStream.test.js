import {spawnSync} from 'node:child_process';
import {createCastingFixture} from '../../support/createCastingFixture.js';
import {startTestRenderer} from '../../support/dlnaRenderer/startTestRenderer.js';
import {waitUntil} from '../../support/waitUntil.js';

const SEGMENT_SEC = 4;

/** Decodes every video frame; `errors` is what ffprobe complains of. */
function probeVideo(bytes) {
  const {stdout, stderr, error} = spawnSync(
    'ffprobe',
    [
      ...['-v', 'error', '-select_streams', 'v', '-count_frames'],
      ...['-show_entries', 'stream=nb_read_frames,r_frame_rate'],
      ...['-of', 'json', '-'],
    ],
    {input: bytes, encoding: 'utf8'},
  );
  if (error) {
    throw error;
  }
  const [stream] = JSON.parse(stdout).streams;
  const [numerator, denominator] = stream.r_frame_rate.split('/');
  return {
    decodedSec: (stream.nb_read_frames * denominator) / numerator,
    errors: stderr,
  };
}

describe('HLS on the strict DLNA renderer', () => {
  let tv;
  let app;

  beforeEach(async () => {
    tv = await startTestRenderer();
    app = await createCastingFixture({tv, gate: 'referer'});
    await app.connect();
  });

  afterEach(async () => {
    await app.close();
    await tv.close();
  });

  async function waitForWholeStream(replacedUrl) {
    const {body} = await waitUntil(() => {
      const download = tv.getLastDownload();
      return download?.isComplete && download.url !== replacedUrl && download;
    });
    return body;
  }

  test('arrives as one MPEG-TS stream that ffprobe reads whole', async () => {
    await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
    const probe = probeVideo(await waitForWholeStream());
    expect(probe).toEqual({decodedSec: 40, errors: ''});
  });

  test('a seek starts the stream again at the segment', async () => {
    await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
    await waitUntil(() => app.getSession().state === 'playing');
    const firstUrl = tv.getMedia().url;
    app.session.seek(6 * SEGMENT_SEC + 1);
    const probe = probeVideo(await waitForWholeStream(firstUrl));
    expect(probe).toEqual({decodedSec: 40 - 6 * SEGMENT_SEC, errors: ''});
  });

  test('the response has the features that the metadata declares', async () => {
    await app.session.castItem(app.createWebItem('hls-ts/master.m3u8'));
    await waitForWholeStream();
    const {headers} = tv.getLastDownload();
    expect(headers['contentfeatures.dlna.org']).toBe(tv.getMedia().features);
  });
});

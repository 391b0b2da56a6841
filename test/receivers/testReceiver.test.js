import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

// Other suites prove delivery by playing on the test receiver, so its
// strictness is itself tested.

const HLS = {path: 'hls-ts/master.m3u8', contentType: 'application/x-mpegURL'};
const VTT_TEXT = 'WEBVTT\n\n00:10.000 --> 00:12.000\nHello\n';

describe.each([
  ['with a clock', false],
  ['decoding', true],
])('the test receiver, %s', (_name, decode) => {
  let harness;
  let tv;
  let subtitleUrl;

  beforeAll(async () => {
    tv = await startTestReceiver({decode});
    harness = await startReceiverHarness(createReceiverFor(tv), tv);
    subtitleUrl = harness.origin.addFile('a.vtt', VTT_TEXT);
    await harness.connect();
  });
  afterEach(() => harness.origin.setGate('open'));
  afterAll(() => harness.close());

  test.each([
    ['an MP4 without CORS', 'noCors', {}, null],
    ['HLS with CORS', 'open', HLS, null],
    ['HLS without CORS', 'noCors', HLS, 'mediaNetworkError'],
    ['an MP4 that needs a Referer', 'referer', {}, 'unsupportedFormat'],
    ['an MP4 that needs a cookie', 'cookie', {}, 'unsupportedFormat'],
    ['text declared as video', 'open', {path: 'a.vtt'}, 'unsupportedFormat'],
  ])('loads %s', async (_description, gate, media, expectedCode) => {
    harness.origin.setGate(gate);
    expect(await getErrorCode(harness.load(media))).toBe(expectedCode);
  });

  test('needs CORS for HLS segments too', async () => {
    harness.origin.setGate('noCors', /\.ts$/);
    expect(await getErrorCode(harness.load(HLS))).toBe('mediaNetworkError');
  });

  test('needs CORS for an MP4 that has a subtitle track', async () => {
    harness.origin.setGate('noCors', /\.mp4$/);
    const load = harness.load({subtitleUrl});
    expect(await getErrorCode(load)).toBe('unsupportedFormat');
  });

  test('buffers without end on fMP4 HLS that has no hints', async () => {
    const load = harness.load({...HLS, path: 'hls-fmp4/index.m3u8'});
    const errorCode = getErrorCode(load);
    await waitUntil(() => tv.getPlayerState() === 'BUFFERING');
    await harness.load();
    expect(await errorCode).toBe('cancelled');
  });

  test('shows the cue at the position', async () => {
    await harness.load({subtitleUrl, isPaused: true});
    expect(await tv.getActiveCues()).toEqual([]);
    await harness.receiver.seek(11);
    const cueText = await waitUntil(async () => (await tv.getActiveCues())[0]);
    expect(cueText).toBe('Hello');
  });

  test('plays to the end', async () => {
    await harness.load({...HLS, startSec: 39});
    expect((await harness.waitForState('ended')).durationSec).toBeCloseTo(
      40,
      0,
    );
  });
});

import {readFileSync} from 'node:fs';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

const JOINED_STREAM = {
  path: 'hls-ts/low-0.ts',
  contentType: 'video/mp2t',
  isByteSeekable: false,
  durationSec: 30,
};

let harness;
let receiver;
let tv;

async function connectToRenderer({timeouts, ...rendererOptions} = {}) {
  tv = await startTestRenderer(rendererOptions);
  receiver = createReceiverFor(tv, {timeouts});
  harness = await startReceiverHarness(receiver, tv);
  return harness.connect();
}

async function waitForPolls(pollCount) {
  const getCount = () => tv.getActions('GetTransportInfo').length;
  const expectedCount = getCount() + pollCount;
  await waitUntil(() => getCount() >= expectedCount);
}

afterEach(() => harness.close());

describe('load', () => {
  beforeEach(() => connectToRenderer());

  test('the renderer fetches the file whole', async () => {
    await harness.load();
    await waitUntil(() => tv.getLastDownload().isComplete);
    const fileBytes = readFileSync('test/fixtures/media/clip.mp4');
    expect(tv.getLastDownload().body.equals(fileBytes)).toBe(true);
  });

  test('markup in a title or URL arrives as text', async () => {
    const title = `Tom & "Jerry" <3 </dc:title> &amp; 猫`;
    await harness.load({title, path: 'clip.mp4?a=1&b=2'});
    expect(tv.getMedia().title).toBe(title);
    expect(tv.getMedia().url).toMatch(/\?a=1&b=2$/);
  });

  test("a subtitle is offered in LG's and Samsung's conventions", async () => {
    const subtitleUrl = harness.origin.getUrl('a.srt');
    await harness.load({subtitleUrl});
    expect(tv.getMedia()).toMatchObject({subtitleUrl, captionUrl: subtitleUrl});
  });

  test('HLS is an unsupported format', async () => {
    const load = harness.load({
      path: 'hls-ts/master.m3u8',
      contentType: 'application/x-mpegURL',
    });
    expect(await getErrorCode(load)).toBe('unsupportedFormat');
  });

  test('a URL that the TV cannot fetch is a network error', async () => {
    harness.origin.setGate('referer');
    expect(await getErrorCode(harness.load())).toBe('mediaNetworkError');
  });

  test('a file that the TV cannot decode fails the load', async () => {
    harness.origin.addFile('broken.mp4', 'not a video');
    const load = harness.load({path: 'broken.mp4'});
    expect(await getErrorCode(load)).toBe('loadFailed');
  });

  test('MPEG-TS is offered again as video/mpeg after 714', async () => {
    await harness.load(JOINED_STREAM);
    expect(tv.getMedia().contentType).toBe('video/mpeg');
  });

  test('a stream without byte ranges is not seeked at the start', async () => {
    await harness.load({...JOINED_STREAM, startSec: 10});
    expect(tv.getActions('Seek')).toEqual([]);
  });

  test.each([
    ['SetAVTransportURI', 705],
    ['Play', 701],
    ['Seek', 701],
  ])('%s is sent again after %i', async (action, code) => {
    tv.failAction(action, code, code);
    await harness.load({startSec: 20});
    expect(tv.getActions(action)).toHaveLength(3);
    expect(tv.getPositionSec()).toBeGreaterThanOrEqual(20);
  });

  test('an acknowledged but ignored Play is sent again', async () => {
    tv.ignoreNextPlay();
    await harness.load();
    expect(tv.getTransportState()).toBe('PLAYING');
  });

  test('one reset connection does not fail the load', async () => {
    tv.resetConnectionOn('SetAVTransportURI');
    expect(await getErrorCode(harness.load())).toBeNull();
  });

  test('a TV that cannot seek plays from the start', async () => {
    tv.failAction('Seek', 710);
    await harness.load({startSec: 20});
    expect(harness.getStatus().state).toBe('playing');
    expect(harness.getStatus().positionSec).toBeLessThan(20);
  });
});

describe('STOPPED', () => {
  beforeEach(() => connectToRenderer());

  test('in the middle is idle, at the last position', async () => {
    await harness.load({startSec: 20, isPaused: true});
    tv.stopFromRemote();
    expect((await harness.waitForState('idle')).positionSec).toBe(20);
  });

  test('with ERROR_OCCURRED is an error', async () => {
    await harness.load();
    tv.failPlayback();
    expect((await harness.waitForState('error')).errorCode).toBe('loadFailed');
  });

  test("after a seek to the end on the TV's remote is ended", async () => {
    await harness.load({isPaused: true});
    tv.setPositionSec(38);
    await waitUntil(() => harness.getStatus().positionSec === 38);
    tv.stopFromRemote();
    expect((await harness.waitForState('ended')).positionSec).toBe(40);
  });

  test('of a live stream is idle', async () => {
    await harness.load({...JOINED_STREAM, isLive: true});
    tv.stopFromRemote();
    expect((await harness.waitForState('idle')).errorCode).toBeNull();
  });

  test('of a photo leaves it shown', async () => {
    const photo = {path: 'poster.jpg', contentType: 'image/jpeg'};
    await harness.load({...photo, kind: 'photo'});
    tv.stopFromRemote();
    await waitForPolls(3);
    expect(harness.getStatus().state).toBe('paused');
  });
});

describe('connection', () => {
  test('a renderer without RenderingControl has no volume', async () => {
    const status = await connectToRenderer({serviceNames: ['AVTransport']});
    expect(status.capabilities.volume).toBe(false);
    expect(await getErrorCode(receiver.setVolume(1))).toBe('commandRejected');
  });

  test("a volume change from the TV's remote is reported", async () => {
    await connectToRenderer();
    tv.getVolume().level = 80;
    await waitUntil(() => harness.getStatus());
    expect(harness.getStatus().volume).toBe(0.8);
  });

  test('a stalled GetPositionInfo does not hide the end', async () => {
    await connectToRenderer({timeouts: {dlnaOptionalActionMs: 200}});
    await harness.load({startSec: 39, isPaused: true, durationSec: 40});
    tv.stallActions('GetPositionInfo');
    await receiver.play();
    expect((await harness.waitForState('ended')).positionSec).toBe(40);
  });

  test('two failed polls do not end the connection', async () => {
    await connectToRenderer();
    tv.failAction('GetTransportInfo', 501, 501);
    await waitForPolls(4);
    expect(harness.disconnectReasons).toEqual([]);
  });

  test('a silent renderer times out the connection', async () => {
    await connectToRenderer();
    tv.stallActions('GetPositionInfo', 'GetTransportInfo');
    const otherReceiver = createReceiverFor(tv, {timeouts: {acceptMs: 50}});
    const connection = otherReceiver.connect(tv.info.id, {receiver: tv.info});
    expect(await getErrorCode(connection)).toBe('timeout');
  });

  test('a renderer that never answers a load times it out', async () => {
    await connectToRenderer();
    tv.stallActions('SetAVTransportURI');
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
    const errorCode = getErrorCode(harness.load());
    await jest.advanceTimersByTimeAsync(10_000);
    jest.useRealTimers();
    expect(await errorCode).toBe('timeout');
  });

  test('PLAYING without progress times the load out', async () => {
    await connectToRenderer({timeouts: {acceptMs: 1500, completeMs: 2000}});
    tv.reportFalsePlayback();
    expect(await getErrorCode(harness.load())).toBe('timeout');
  });

  test('a stored TV is found again after it changes port', async () => {
    await connectToRenderer();
    await tv.restartOnNewPort();
    await harness.connect();
    await harness.load();
    expect(tv.getTransportState()).toBe('PLAYING');
  });

  test('a join after an app restart reads the title from the TV', async () => {
    await connectToRenderer();
    await harness.load({title: 'Q&A'});
    const restartedReceiver = createReceiverFor(tv);
    const status = await restartedReceiver.connect(tv.info.id, {
      receiver: tv.info,
      isJoinOnly: true,
    });
    restartedReceiver.disconnect();
    expect(status).toMatchObject({
      state: 'playing',
      durationSec: 40,
      media: {url: harness.origin.getUrl('clip.mp4'), title: 'Q&A'},
    });
  });
});

import {createStatusStore} from '../createStatusStore.js';
import {DEFAULT_TIMEOUTS} from '../timeouts.js';
import {CastChannel} from './CastChannel.js';
import {createFrameParser, encodeFrame} from './castFrames.js';
import {CastMediaController} from './CastMediaController.js';
import {CAST_CAPABILITIES, NAMESPACES} from './castProtocol.js';

// Status sequences that differ between receiver firmwares.

const ITEM = {
  url: 'http://site.test/b.mp4',
  contentType: 'video/mp4',
  subtitleUrl: null,
  options: {},
};
const MEDIA = {contentId: ITEM.url, duration: 40};

let channel;
let controller;
let statusStore;
let sentPayloads;
let deliverBytes;

function deliverStatus(entry, requestId = 0) {
  const payload = {type: 'MEDIA_STATUS', status: [entry], requestId};
  const address = {sourceId: 'app', destinationId: '*'};
  deliverBytes(encodeFrame({...address, namespace: NAMESPACES.media, payload}));
}

/** Starts a load that replaces media session 1. */
async function startLoad() {
  const media = {contentId: 'http://site.test/a.mp4'};
  deliverStatus({mediaSessionId: 1, playerState: 'PLAYING', media});
  const load = controller.load(ITEM);
  await Promise.resolve();
  return {load, requestId: sentPayloads.at(-1).requestId};
}

beforeEach(async () => {
  const parseChunk = createFrameParser();
  sentPayloads = [];
  async function connectTls({onData}) {
    deliverBytes = onData;
    const write = bytes =>
      sentPayloads.push(...parseChunk(bytes).map(({payload}) => payload));
    return {write, close() {}};
  }
  statusStore = createStatusStore(CAST_CAPABILITIES, () => {});
  channel = new CastChannel({
    sockets: {connectTls},
    timeouts: DEFAULT_TIMEOUTS,
    onMessage: ({payload}) => controller.handlePayload(payload),
  });
  controller = new CastMediaController({
    channel,
    transportId: 'app',
    statusStore,
  });
  await channel.open({host: 'tv.test', port: 8009});
});

afterEach(() => channel.close());

test("the replaced media's interruption may echo the LOAD's requestId", async () => {
  const {load, requestId} = await startLoad();
  const interruption = {
    mediaSessionId: 1,
    playerState: 'IDLE',
    idleReason: 'INTERRUPTED',
  };
  deliverStatus(interruption, requestId);
  deliverStatus(interruption);
  deliverStatus({mediaSessionId: 2, playerState: 'PLAYING', media: MEDIA});
  await load;
  expect(statusStore.get().media.url).toBe(ITEM.url);
});

test('the replaced media ending does not complete the load', async () => {
  const {load} = await startLoad();
  deliverStatus({
    mediaSessionId: 1,
    playerState: 'IDLE',
    idleReason: 'FINISHED',
  });
  expect(statusStore.get().state).toBe('loading');
  channel.close();
  await expect(load).rejects.toMatchObject({code: 'cancelled'});
});

test('a decode error after the reply fails the load', async () => {
  const {load, requestId} = await startLoad();
  const entry = {mediaSessionId: 2, playerState: 'BUFFERING', media: MEDIA};
  deliverStatus(entry, requestId);
  deliverStatus({mediaSessionId: 2, playerState: 'IDLE', idleReason: 'ERROR'});
  await expect(load).rejects.toMatchObject({code: 'loadFailed'});
});

test('a reply without media is completed by a status request', async () => {
  const {load, requestId} = await startLoad();
  deliverStatus({mediaSessionId: 2, playerState: 'PLAYING'}, requestId);
  await Promise.resolve();
  expect(sentPayloads.at(-1).type).toBe('GET_STATUS');
  deliverStatus({mediaSessionId: 2, playerState: 'PLAYING', media: MEDIA});
  await load;
  expect(statusStore.get().durationSec).toBe(40);
});

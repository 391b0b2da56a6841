import {createFakeDevice} from '../../../dev/fakes/fakeDevice.js';
import {
  createFakeReceiver,
  FAKE_RECEIVER_INFO,
} from '../../../dev/fakes/fakeReceiver.js';
import {createMemoryKeyValueStore} from '../../../dev/fakes/memoryKeyValueStore.js';
import {createCastItem} from '../../../src/casting/castItem.js';
import {createFakeDelivery} from './fakeDelivery.js';
import {createFakeItemLock, startCastingApp} from './startCastingApp.js';

const REPLY_DELAY_MS = 100;

export const TV = FAKE_RECEIVER_INFO;
export const BEDROOM_TV = {
  ...TV,
  id: 'fake-bedroom',
  friendlyName: 'Bedroom TV',
  endpoint: {host: '192.168.1.21'},
};
export const SPEAKER = {
  ...TV,
  id: 'fake-kitchen',
  friendlyName: 'Kitchen speaker',
  isAudioOnly: true,
  endpoint: {host: '192.168.1.22'},
};

export const advanceSec = durationSec =>
  jest.advanceTimersByTimeAsync(durationSec * 1000);

/** Lets a few round trips to the TV complete. */
export const waitForReplies = () => advanceSec(0.5);

/**
 * @param {string} title
 * @param {object} [fields] `query` is appended to the URL; see `createFakeDelivery`.
 */
export const createVideo = (title, {query = '', ...fields} = {}) =>
  createCastItem({
    source: 'web',
    uri: `https://videos.test/${title}.mp4?${query}`,
    title,
    durationSec: 600,
    pageUrl: `https://videos.test/watch/${title}`,
    ...fields,
  });

export const createVideos = (titles, fields) =>
  titles.map(title => createVideo(title, fields));

function createMemoryFiles() {
  const bytesByUri = new Map();
  return {
    readBytes: async uri => bytesByUri.get(uri),
    createFile(name, content) {
      const bytes =
        typeof content === 'string'
          ? new TextEncoder().encode(content)
          : content;
      bytesByUri.set(name, bytes);
      return {uri: name, name, mimeType: null, size: bytes.length};
    },
  };
}

/**
 * The casting services on the fake receiver and a fake delivery. Needs Jest's
 * fake timers. `restartApp` replaces the services in place.
 *
 * @param {object} [options]
 * @param {boolean} [options.isConnected]
 * @param {object} [options.capabilities]
 * @param {boolean} [options.canRunInBackground]
 * @param {Function} [options.findAdjacentChannel]
 * @param {object} [options.tv] A `CastReceiver` to use in place of the fake receiver.
 */
export async function startFakeCasting({
  isConnected = true,
  capabilities = {},
  canRunInBackground = true,
  findAdjacentChannel,
  tv = createFakeReceiver({delayMs: REPLY_DELAY_MS}),
} = {}) {
  tv.setReceivers([TV, BEDROOM_TV, SPEAKER]);
  tv.setCapabilities(capabilities);
  const onStatus = jest.spyOn(tv, 'onStatus');
  const itemLock = createFakeItemLock();
  const platform = {
    ...createFakeDevice(),
    canRunInBackground,
    castReceiver: tv,
    keyValueStore: createMemoryKeyValueStore(),
    files: createMemoryFiles(),
  };
  const startApp = () =>
    startCastingApp({
      platform,
      delivery: createFakeDelivery(),
      itemLock,
      findAdjacentChannel,
    });

  const app = {
    ...(await startApp()),
    tv,
    getTvTitle: () => tv.getLoadedMedia()?.options.title ?? null,
    getTvQueueTitles: () =>
      tv.getUpcomingItems().map(({options}) => options.title),
    /** Delivers the TV's status with `changes`, as if the TV had sent it. */
    sendStatus: changes =>
      onStatus.mock.lastCall[0]({...tv.getStatus(), ...changes}),
    getLastNotice: () => app.shownNotices.at(-1),

    async connect(receiver = TV) {
      app.session.connect(receiver);
      await waitForReplies();
    },
    async cast(item, options) {
      app.session.castItem(item, options);
      await waitForReplies();
    },
    async castAll(items, startIndex = 0) {
      app.session.castItems(items, startIndex);
      await waitForReplies();
    },
    /** Plays the last second of the current item. */
    async finishItem() {
      app.session.seek(app.getSession().durationSec - 1);
      await advanceSec(2);
    },
    async restartApp({afterSec = 0} = {}) {
      app.casting.dispose();
      await app.storage.flushWrites();
      await advanceSec(afterSec);
      Object.assign(app, await startApp());
      await waitForReplies();
    },
  };
  if (isConnected) {
    await app.connect();
  }
  return app;
}

/** Gives each test of the file its own fake timers. */
export function useFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

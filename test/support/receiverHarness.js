import {createCastReceiver} from '../../src/receivers/createCastReceiver.js';
import {createServiceDirectory} from './createServiceDirectory.js';
import {startMediaOrigin} from './mediaOrigin.js';
import {fetchLoopback} from './nodeFetch.js';
import {createNodeSockets} from './nodeSockets.js';
import {waitUntil} from './waitUntil.js';

const FAST_POLLING = {
  dlnaPollIntervalMs: 20,
  dlnaTransitionPollIntervalMs: 5,
};

/**
 * The production `CastReceiver`, wired to test TVs and with short DLNA polls.
 *
 * @param {object} tv A test receiver or renderer.
 * @param {object} [overrides] Replace dependencies; `timeouts` are merged.
 */
export function createReceiverFor(tv, {timeouts, ...overrides} = {}) {
  return createCastReceiver({
    sockets: tv.sockets ?? createNodeSockets(),
    serviceDiscovery: tv.serviceDiscovery ?? createServiceDirectory(),
    fetch: fetchLoopback,
    ports: tv.ports,
    timeouts: {...FAST_POLLING, ...timeouts},
    ...overrides,
  });
}

/**
 * Records a receiver's events, and starts a site to load media from.
 *
 * @param {import('../../src/receivers/receiverTypes.js').CastReceiver} receiver
 * @param {{info: object, close: () => unknown}} tv Closed with the harness.
 */
export async function startReceiverHarness(receiver, tv) {
  const origin = await startMediaOrigin();
  const statuses = [];
  const disconnectReasons = [];
  const stopFunctions = [];
  receiver.onStatus(status => statuses.push(status));
  receiver.onDisconnect(reason => disconnectReasons.push(reason));

  return {
    receiver,
    tv,
    origin,
    statuses,
    disconnectReasons,
    getStatus: () => statuses.at(-1),
    connect: options =>
      receiver.connect(tv.info.id, {receiver: tv.info, ...options}),
    /** Loads a fixture; the default is the 40 s MP4. */
    load: ({
      path = 'clip.mp4',
      contentType = 'video/mp4',
      subtitleUrl = null,
      ...options
    } = {}) =>
      receiver.load(origin.getUrl(path), contentType, {}, subtitleUrl, options),
    waitForState: state =>
      waitUntil(() => statuses.at(-1)?.state === state && statuses.at(-1)),
    waitForDisconnect: () => waitUntil(() => disconnectReasons[0]),
    /** @returns {{receiversById: Map<string, object>, errors: Error[]}} Kept current. */
    startDiscovery() {
      const receiversById = new Map();
      const errors = [];
      stopFunctions.push(
        receiver.discover({
          onFound: info => receiversById.set(info.id, info),
          onLost: id => receiversById.delete(id),
          onError: error => errors.push(error),
        }),
      );
      return {receiversById, errors};
    },
    async close() {
      stopFunctions.forEach(stop => stop());
      receiver.disconnect();
      await tv.close();
      await origin.close();
    },
  };
}

/**
 * @param {Promise<unknown>} promise
 * @returns {Promise<string | null>} The `code` that it rejects with, or null.
 */
export function getErrorCode(promise) {
  return promise.then(
    () => null,
    error => error.code ?? Promise.reject(error),
  );
}

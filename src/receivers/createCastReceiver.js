import {createEmitter} from '../utils/createEmitter.js';
import {discoverReceivers} from './discoverReceivers.js';
import {createDlna} from './dlna/createDlna.js';
import {createGoogleCast} from './google-cast/createGoogleCast.js';
import {ReceiverError} from './ReceiverError.js';
import {hasActiveMedia} from './receiverStatus.js';
import {DEFAULT_TIMEOUTS} from './timeouts.js';

const DEFAULT_PORTS = {cast: 8009, castSetup: 8008, ssdp: 1900};

const SESSION_COMMANDS = [
  'play',
  'pause',
  'seek',
  'setVolume',
  'setMute',
  'setRate',
  'selectTrack',
  'setSubtitleStyle',
  'setUpcomingItems',
];

/** Asks every protocol at once, and prefers the earlier one that answers. */
async function lookUpHost(protocols, host) {
  const lookups = protocols.map(protocol =>
    protocol.findByAddress(host).catch(() => null),
  );
  for (const lookup of lookups) {
    const receiver = await lookup;
    if (receiver) {
      return receiver;
    }
  }
  throw new ReceiverError('unreachable', `No receiver answered at ${host}`);
}

/**
 * The `CastReceiver` for Google Cast and DLNA TVs.
 *
 * @param {object} dependencies
 * @param {import('../platform/platformTypes.js').Sockets} dependencies.sockets
 * @param {import('../platform/platformTypes.js').ServiceDiscovery} dependencies.serviceDiscovery
 * @param {typeof fetch} dependencies.fetch
 * @param {Partial<import('./timeouts.js').Timeouts>} [dependencies.timeouts]
 * @param {Partial<typeof DEFAULT_PORTS>} [dependencies.ports] The ports used without an announcement.
 * @returns {import('./receiverTypes.js').CastReceiver}
 */
export function createCastReceiver({timeouts, ports, ...platform}) {
  const dependencies = {
    ...platform,
    timeouts: {...DEFAULT_TIMEOUTS, ...timeouts},
    ports: {...DEFAULT_PORTS, ...ports},
  };
  const protocols = {
    googleCast: createGoogleCast(dependencies),
    dlna: createDlna(dependencies),
  };
  const statusEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  const knownReceiversById = new Map();
  let session = null;
  let isConnected = false;

  function rememberReceiver(receiver) {
    knownReceiversById.set(receiver.id, receiver);
    return receiver;
  }

  function detachSession() {
    const detachedSession = session;
    session = null;
    isConnected = false;
    return detachedSession;
  }

  function disconnect() {
    detachSession()?.close();
  }

  function createSession(receiver) {
    const isCurrent = () => isConnected && session === newSession;
    const newSession = protocols[receiver.protocol].createSession(receiver, {
      onStatus(status) {
        if (isCurrent()) {
          statusEmitter.emit(status);
        }
      },
      onDisconnect(reason) {
        if (isCurrent()) {
          detachSession();
          disconnectEmitter.emit(reason);
        }
      },
    });
    return newSession;
  }

  async function connect(id, options = {}) {
    disconnect();
    const receiver = knownReceiversById.get(id) ?? options.receiver;
    if (!Object.hasOwn(protocols, receiver?.protocol)) {
      throw new ReceiverError('unreachable', `Receiver ${id} is unknown`);
    }
    const newSession = createSession(receiver);
    session = newSession;
    try {
      await newSession.open(options);
      if (session !== newSession) {
        throw new ReceiverError('cancelled', `Connection to ${id} was closed`);
      }
      if (options.isJoinOnly && !hasActiveMedia(newSession.getStatus())) {
        throw new ReceiverError('notPlaying', `Receiver ${id} has no media`);
      }
    } catch (error) {
      newSession.close();
      throw error;
    }
    isConnected = true;
    return newSession.getStatus();
  }

  function getConnectedSession() {
    if (!isConnected) {
      throw new ReceiverError('notConnected', 'No receiver is connected');
    }
    return session;
  }

  const commands = SESSION_COMMANDS.map(name => [
    name,
    async (...args) => {
      await getConnectedSession()[name](...args);
    },
  ]);

  return {
    ...Object.fromEntries(commands),
    discover: listeners =>
      discoverReceivers(Object.values(protocols), {
        ...listeners,
        onFound: receiver => listeners.onFound(rememberReceiver(receiver)),
      }),
    findByAddress: async host =>
      rememberReceiver(await lookUpHost(Object.values(protocols), host)),
    connect,
    disconnect,
    async load(url, contentType, _headers, subtitleUrl, options = {}) {
      const item = {url, contentType, subtitleUrl, options};
      await getConnectedSession().load(item);
    },
    async stop() {
      const stoppingSession = getConnectedSession();
      detachSession();
      await stoppingSession.stop().finally(() => stoppingSession.close());
    },
    onStatus: statusEmitter.subscribe,
    onDisconnect: disconnectEmitter.subscribe,
  };
}

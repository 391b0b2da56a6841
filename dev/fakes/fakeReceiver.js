import {CAST_CAPABILITIES} from '../../src/receivers/google-cast/castProtocol.js';
import {ReceiverError} from '../../src/receivers/ReceiverError.js';
import {
  hasActiveMedia,
  mergeStatus,
} from '../../src/receivers/receiverStatus.js';
import {createEmitter} from '../../src/utils/createEmitter.js';
import {FakePlayer} from './fakePlayer.js';

/** @type {import('../../src/receivers/receiverTypes.js').ReceiverInfo} */
export const FAKE_RECEIVER_INFO = {
  id: 'fake-living-room',
  friendlyName: 'Living Room TV',
  modelName: 'Chromecast with Google TV',
  protocol: 'googleCast',
  isAudioOnly: false,
  endpoint: {host: '192.168.1.20'},
};

/**
 * A `CastReceiver` without a network: it holds one TV, answers after `delayMs`
 * and advances the position on a timer. Media lasts as long as `setDuration`
 * or the load's `durationSec` says, else 10 minutes.
 *
 * @param {{delayMs?: number}} [options]
 */
export function createFakeReceiver({delayMs = 300} = {}) {
  const statusEmitter = createEmitter();
  const disconnectEmitter = createEmitter();
  const discoveryListeners = new Set();
  const replyTimers = new Set();
  const playersById = new Map();
  const overrides = {durationSec: null, tracks: [], capabilities: {}};
  const nextFailures = {load: null, connect: null};
  let receivers = [FAKE_RECEIVER_INFO];
  let player = getPlayer(FAKE_RECEIVER_INFO);
  let isConnected = false;
  let connectionCount = 0;
  let loadCount = 0;

  function getPlayer({id, isAudioOnly}) {
    if (!playersById.has(id)) {
      const newPlayer = new FakePlayer({
        capabilities: {
          ...CAST_CAPABILITIES,
          video: !isAudioOnly,
          ...overrides.capabilities,
        },
        overrides,
        onStatus(status) {
          if (isConnected && player === newPlayer) {
            statusEmitter.emit(status);
          }
        },
      });
      playersById.set(id, newPlayer);
    }
    return playersById.get(id);
  }

  function waitForReply() {
    return new Promise(resolve => {
      const timer = setTimeout(() => {
        replyTimers.delete(timer);
        resolve();
      }, delayMs);
      replyTimers.add(timer);
    });
  }

  function takeFailure(callName) {
    const code = nextFailures[callName];
    nextFailures[callName] = null;
    return code && new ReceiverError(code, `Injected ${callName} failure`);
  }

  function disconnect() {
    isConnected = false;
    connectionCount += 1;
  }

  async function connect(id, {isJoinOnly = false} = {}) {
    disconnect();
    const connectionNumber = connectionCount;
    const failure = takeFailure('connect');
    await waitForReply();
    const receiver = receivers.find(candidate => candidate.id === id);
    if (connectionNumber !== connectionCount) {
      throw new ReceiverError('cancelled', `Connection to ${id} was replaced`);
    }
    if (failure || !receiver) {
      throw failure ?? new ReceiverError('unreachable', `No receiver ${id}`);
    }
    player = getPlayer(receiver);
    if (isJoinOnly && !hasActiveMedia(player.status)) {
      throw new ReceiverError('notPlaying', `Receiver ${id} has no media`);
    }
    isConnected = true;
    return mergeStatus(player.status, {});
  }

  function assertConnected() {
    if (!isConnected) {
      throw new ReceiverError('notConnected', 'No receiver is connected');
    }
  }

  async function load(url, contentType, _headers, subtitleUrl, options = {}) {
    assertConnected();
    const item = {url, contentType, subtitleUrl, options};
    const loadingPlayer = player;
    const connectionNumber = connectionCount;
    const loadNumber = ++loadCount;
    const failure = takeFailure('load');
    player.upcomingItems = [];
    player.beginLoad(item);
    await waitForReply();
    if (loadNumber !== loadCount) {
      throw new ReceiverError('cancelled', `Load of ${url} was replaced`);
    }
    if (failure) {
      loadingPlayer.update({state: 'error', errorCode: failure.code});
      throw failure;
    }
    loadingPlayer.completeLoad(item);
    if (connectionNumber !== connectionCount) {
      throw new ReceiverError('cancelled', `Disconnected while loading ${url}`);
    }
  }

  async function runCommand(applyCommand) {
    assertConnected();
    const connectionNumber = connectionCount;
    await waitForReply();
    if (connectionNumber !== connectionCount) {
      throw new ReceiverError('cancelled', 'Disconnected before the reply');
    }
    applyCommand();
  }

  const runMediaCommand = applyCommand =>
    runCommand(() => {
      if (!player.loadedMedia || !hasActiveMedia(player.status)) {
        throw new ReceiverError('notPlaying', 'The receiver has no media');
      }
      applyCommand();
    });

  async function stop() {
    assertConnected();
    disconnect();
    loadCount += 1;
    player.stop();
    await waitForReply();
  }

  return {
    discover(listeners) {
      discoveryListeners.add(listeners);
      waitForReply().then(() => {
        if (discoveryListeners.has(listeners)) {
          receivers.forEach(receiver => listeners.onFound(receiver));
        }
      });
      return () => discoveryListeners.delete(listeners);
    },
    async findByAddress(host) {
      await waitForReply();
      const receiver = receivers.find(({endpoint}) => endpoint.host === host);
      if (!receiver) {
        throw new ReceiverError('unreachable', `No receiver at ${host}`);
      }
      return receiver;
    },
    connect,
    disconnect,
    load,
    stop,
    play: () => runMediaCommand(() => player.update({state: 'playing'})),
    pause: () => runMediaCommand(() => player.update({state: 'paused'})),
    seek: positionSec => runMediaCommand(() => player.seek(positionSec)),
    setVolume: volume => runCommand(() => player.update({volume})),
    setMute: muted => runCommand(() => player.update({muted})),
    setRate: rate => runMediaCommand(() => player.update({rate})),
    selectTrack: (type, trackId) =>
      runMediaCommand(() => player.selectTrack(type, trackId)),
    setSubtitleStyle: style =>
      runMediaCommand(() => (player.subtitleStyle = style)),
    setUpcomingItems: items =>
      runMediaCommand(() => (player.upcomingItems = [...items])),
    onStatus: statusEmitter.subscribe,
    onDisconnect: disconnectEmitter.subscribe,

    /** Replaces the TVs on the network. A TV that is not listed cannot be connected to. */
    setReceivers(newReceivers) {
      const lostReceivers = receivers.filter(
        ({id}) => !newReceivers.some(receiver => receiver.id === id),
      );
      receivers = newReceivers;
      for (const listeners of discoveryListeners) {
        lostReceivers.forEach(({id}) => listeners.onLost(id));
        receivers.forEach(receiver => listeners.onFound(receiver));
      }
    },
    setCapabilities(changes) {
      Object.assign(overrides.capabilities, changes);
      playersById.forEach(each =>
        each.update({capabilities: {...each.status.capabilities, ...changes}}),
      );
    },
    /** Sets the tracks inside the current and later media. */
    setTracks(tracks) {
      overrides.tracks = tracks;
      if (player.loadedMedia) {
        player.update({tracks: player.getTracks()});
      }
    },
    /** Sets the duration of the current and later media; null restores the default. */
    setDuration(durationSec) {
      overrides.durationSec = durationSec;
      if (durationSec !== null && player.status.durationSec !== null) {
        player.update({durationSec});
      }
    },
    failNextLoad: (code = 'loadFailed') => (nextFailures.load = code),
    failNextConnect: (code = 'unreachable') => (nextFailures.connect = code),
    setDelay: newDelayMs => (delayMs = newDelayMs),
    dropConnection(reason = 'connectionLost') {
      const wasConnected = isConnected;
      disconnect();
      if (reason === 'takenOver') {
        player.stop();
      }
      if (wasConnected) {
        disconnectEmitter.emit(reason);
      }
    },

    // These read the TV that was connected last.
    getLoadedMedia: () => player.loadedMedia,
    getStatus: () => mergeStatus(player.status, {}),
    getSubtitleStyle: () => player.subtitleStyle,
    getUpcomingItems: () => player.upcomingItems,

    dispose() {
      disconnect();
      replyTimers.forEach(timer => clearTimeout(timer));
      playersById.forEach(each => each.dispose());
    },
  };
}

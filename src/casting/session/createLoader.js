import {createId} from '../../utils/createId.js';
import {createPlaybackError} from '../errorMessages.js';
import {createSubtitleForLoad} from '../tracks/subtitleSource.js';
import {createCustomData, createLoad} from './loadIdentity.js';
import {
  hasSession,
  isAboutToEnd,
  isActive,
  isServedByPhone,
} from './sessionState.js';

// A load that played this long before failing gets another retry.
const RETRY_RENEWAL_MS = 30_000;
const RELEASING_EVENTS = [
  'sessionClosed',
  'playbackAdopted',
  'playbackStopped',
];

/** A TV reports every failed fetch alike; the media server knows the cause. */
const getFailureCode = (code, prepared) =>
  code === 'notConnected' ? code : (prepared?.getFailureCode(code) ?? code);

const hasOriginFailed = prepared =>
  ['linkExpired', 'streamUnreachable'].includes(prepared?.getFailureCode());

/** The retry probes again, relays, and omits dead variants. */
const canRetry = ({prepared, isRelayForced}) =>
  !isRelayForced &&
  (prepared?.mode === 'direct' ||
    (prepared?.mode === 'relay' && hasOriginFailed(prepared)));

/**
 * Prepares and sends loads. Each request has an id, and every step after an
 * `await` first checks that the machine still waits for that id.
 *
 * @typedef {ReturnType<typeof createLoader>} Loader
 */
export function createLoader({
  machine,
  connection,
  castReceiver,
  delivery,
  notices,
  senderId,
  subtitleStyle,
}) {
  // The TV may fetch from a replaced load until the next one has settled.
  let publishedLoads = [];
  let loadedAtMs = 0;

  const isReplaced = attempt =>
    machine.getState().loadRequestId !== attempt.requestId;

  function releaseLoadsExcept(keptLoad) {
    publishedLoads
      .filter(prepared => prepared !== keptLoad)
      .forEach(prepared => prepared.release());
    publishedLoads = keptLoad ? [keptLoad] : [];
  }

  function sendLoad(attempt, load) {
    const {item, phase, speed} = machine.getState();
    const {url, contentType, subtitleUrl, loadOptions} = attempt.prepared;
    attempt.isPaused ||= phase === 'paused';
    return castReceiver.load(url, contentType, {}, subtitleUrl, {
      ...loadOptions,
      isPaused: attempt.isPaused,
      rate: speed,
      subtitleStyle: subtitleStyle.store.getState(),
      customData: createCustomData({item, load}, senderId),
    });
  }

  async function attemptLoad(attempt) {
    // Without Wi-Fi nothing can be prepared, and each queue item would fail in turn.
    await machine.waitUntil(({link}) => link !== 'reconnecting');
    if (isReplaced(attempt)) {
      return;
    }
    const {item, selection, capabilities, isLive, positionSec} =
      machine.getState();
    attempt.prepared = null;
    const prepared = await delivery.prepareLoad(item, {
      capabilities,
      isRelayForced: attempt.isRelayForced,
      isOptional: attempt.isOptional,
      startSec: isLive ? undefined : positionSec,
      subtitle: createSubtitleForLoad(selection, capabilities.subtitleFormat),
      qualityId: selection.qualityId,
      audioRenditionId: selection.audioRenditionId,
    });
    if (isReplaced(attempt)) {
      prepared.release();
      return;
    }
    attempt.prepared = prepared;
    attempt.wasSent = true;
    publishedLoads.push(prepared);
    const load = createLoad(item, prepared, {isRetry: attempt.isRelayForced});
    machine.dispatch('loadSent', {load, selection});
    await connection.sendWhenOpen(
      () => sendLoad(attempt, load),
      () => isReplaced(attempt),
    );
    if (!isReplaced(attempt)) {
      loadedAtMs = Date.now();
      releaseLoadsExcept(prepared);
      machine.dispatch('loadSucceeded', {isPaused: attempt.isPaused});
    }
  }

  function failItem(code) {
    releaseLoadsExcept(null);
    const error = createPlaybackError(machine.getState().item, code);
    machine.dispatch('itemFailed', {error});
  }

  function handleFailure(attempt, error) {
    const code = getFailureCode(error.code, attempt.prepared);
    if (attempt.wasSent) {
      failItem(code);
    } else if (attempt.isOptional) {
      machine.dispatch('reloadAbandoned');
      notices.show({
        message: "Couldn't apply that change",
        detail: createPlaybackError(machine.getState().item, code).detail,
        isError: true,
      });
    } else {
      // No LOAD replaced the previous item. The TV rejects these if it has none.
      Promise.allSettled([
        castReceiver.pause(),
        castReceiver.setUpcomingItems([]),
      ]);
      failItem(code);
    }
  }

  async function runAttempts(attempt) {
    try {
      await attemptLoad(attempt);
    } catch (error) {
      if (isReplaced(attempt)) {
        return;
      }
      if (canRetry(attempt)) {
        await runAttempts({...attempt, isRelayForced: true});
      } else {
        handleFailure(attempt, error);
      }
    }
  }

  async function startLoad(eventType, payload, options) {
    if (!hasSession(machine.getState())) {
      return;
    }
    const requestId = createId();
    machine.dispatch(eventType, {...payload, requestId});
    await runAttempts({
      requestId,
      isPaused: false,
      isRelayForced: false,
      isOptional: false,
      wasSent: false,
      prepared: null,
      ...options,
    });
  }

  /** Continues media that the TV can no longer fetch, unless nothing of it is left. */
  async function continueItem({isRelayForced}) {
    const state = machine.getState();
    if (isAboutToEnd(state) && state.link === 'open') {
      machine.dispatch('itemEnded');
    } else {
      await startLoad('reloadRequested', null, {isRelayForced});
    }
  }

  /** Replaces media whose URLs on the phone no longer work. */
  const republishItem = () =>
    continueItem({isRelayForced: machine.getState().load.isRetry});

  const unsubscribers = [
    machine.subscribe(({event}) => {
      if (RELEASING_EVENTS.includes(event.type)) {
        releaseLoadsExcept(null);
      }
    }),
    delivery.subscribeToAddressChange(() => {
      if (isServedByPhone(machine.getState())) {
        republishItem();
      }
    }),
  ];

  return {
    /** @param {import('./sessionState.js').PlayRequest} request */
    loadItem: request =>
      startLoad(
        'itemRequested',
        {request},
        {isPaused: request.isPaused ?? false},
      ),

    /** Loads the current item again at its position, with the current selection. */
    async reloadItem() {
      const state = machine.getState();
      if (isActive(state)) {
        await startLoad('reloadRequested', null, {
          isRelayForced: state.load?.isRetry ?? false,
          isOptional: state.hasStarted && state.loadRequestId === null,
        });
      }
    },

    republishItem,
    hasOriginFailed: () => hasOriginFailed(publishedLoads.at(-1)),

    /** Retries media that failed after the TV accepted it, or fails the item. */
    async recoverItem(errorCode) {
      const {load} = machine.getState();
      if (load.isRetry && Date.now() - loadedAtMs < RETRY_RENEWAL_MS) {
        failItem(getFailureCode(errorCode, publishedLoads.at(-1)));
      } else {
        await continueItem({isRelayForced: true});
      }
    },

    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

import {hasActiveMedia} from '../../receivers/receiverStatus.js';
import {isGoogleCast} from '../delivery/selectDelivery.js';
import {findAdvance, isMediaOfLoad} from './loadIdentity.js';
import {explainIdleReceiver} from './outage.js';
import {isActive, isSettled} from './sessionState.js';

const STALL_TIMEOUT_MS = 45_000;
// A larger step back in time is a change of the phone's clock.
const MAX_STATUS_DELAY_MS = 30_000;

function isOutdated(status, latestStatus) {
  const delayMs = (latestStatus?.measuredAtMs ?? 0) - status.measuredAtMs;
  return delayMs > 0 && delayMs < MAX_STATUS_DELAY_MS;
}

/** Decides which session event, if any, a status from the TV stands for. */
export function createStatusRouter({
  machine,
  connection,
  loader,
  castReceiver,
  timers,
  senderId,
}) {
  let latestStatus = null;
  const stallTimer = timers.createTimer(() => loader.recoverItem('timeout'));

  function adoptAdvance(advance) {
    const {item} = machine.getState();
    machine.dispatch('playbackAdopted', {
      ...advance,
      passedItems: [item, ...advance.passedItems],
    });
  }

  function applyOwnStatus(status) {
    const {item, capabilities} = machine.getState();
    // A DLNA TV reports a stream that broke off as it does its own stop button.
    const hasBrokenOff =
      status.state === 'idle' &&
      !isGoogleCast(capabilities) &&
      loader.hasOriginFailed();
    if (status.state === 'error' || hasBrokenOff) {
      loader.recoverItem(status.errorCode);
    } else if (item.kind === 'photo') {
      // TVs disagree on the state of a displayed photo.
    } else if (status.state === 'idle') {
      machine.dispatch('playbackStopped');
    } else if (status.state === 'ended') {
      machine.dispatch('itemEnded');
    } else {
      machine.dispatch('playbackReported', {status});
    }
  }

  function routeStatus(status) {
    machine.dispatch('deviceReported', {status});
    const state = machine.getState();
    if (!isSettled(state) || !isActive(state)) {
      return;
    }
    const {media} = status;
    if (media === null || isMediaOfLoad(media, state.load)) {
      applyOwnStatus(status);
      return;
    }
    const advance = findAdvance(media, state);
    if (advance) {
      adoptAdvance(advance);
    } else if (
      media.customData?.senderId !== senderId &&
      hasActiveMedia(status)
    ) {
      connection.close('takenOver');
    }
  }

  function handleIdleAfterOutage(previous) {
    const explanation = explainIdleReceiver(previous);
    const lastEntry = previous.upcoming.at(-1);
    if (explanation === 'finished') {
      if (lastEntry) {
        adoptAdvance(findAdvance({url: lastEntry.load.url}, previous));
      }
      machine.dispatch('itemEnded');
    } else if (explanation === 'sourceLost') {
      loader.republishItem();
    } else if (explanation === 'unknown') {
      machine.dispatch('playbackStopped');
    }
  }

  function handleReconnect(status, previous) {
    if (status.media === null && !hasActiveMedia(status)) {
      latestStatus = null;
      machine.dispatch('deviceReported', {status});
      handleIdleAfterOutage(previous);
    } else {
      latestStatus = status;
      routeStatus(status);
    }
  }

  /** Applies a status that arrived while a load or a held control masked it. */
  function replayLatestStatus() {
    const state = machine.getState();
    if (!latestStatus) {
      return;
    }
    if (isMediaOfLoad(latestStatus.media, state.load)) {
      routeStatus(latestStatus);
    } else {
      machine.dispatch('deviceReported', {status: latestStatus});
    }
  }

  function updateStallTimer() {
    const state = machine.getState();
    if (!isSettled(state) || !['loading', 'buffering'].includes(state.phase)) {
      stallTimer.cancel();
    } else if (!stallTimer.isPending()) {
      stallTimer.start(STALL_TIMEOUT_MS);
    }
  }

  const unsubscribeFromMachine = machine.subscribe(({event, previous}) => {
    switch (event.type) {
      case 'connected':
        latestStatus = event.status;
        break;
      case 'reconnected':
        handleReconnect(event.status, previous);
        break;
      case 'loadSucceeded':
      case 'reloadAbandoned':
      case 'playbackAdopted':
      case 'controlReleased':
        replayLatestStatus();
        break;
    }
    updateStallTimer();
  });

  const unsubscribeFromReceiver = castReceiver.onStatus(status => {
    if (
      machine.getState().link === 'open' &&
      !isOutdated(status, latestStatus)
    ) {
      latestStatus = status;
      routeStatus(status);
    }
  });

  return {
    dispose() {
      unsubscribeFromMachine();
      unsubscribeFromReceiver();
    },
  };
}

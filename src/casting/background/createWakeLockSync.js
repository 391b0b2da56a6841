import {coalesceRuns} from '../coalesceRuns.js';
import {
  hasSession,
  isActive,
  isServedByPhone,
} from '../session/sessionState.js';

/**
 * Keeps the phone awake only while the TV depends on it. A direct stream, and
 * what follows it in the TV's own queue, lets the phone sleep.
 */
export function createWakeLockSync({
  machine,
  platform,
  queue,
  sleepTimer,
  autoAdvance,
}) {
  const {wakeLocks, canRunInBackground} = platform;
  const setLock = isHeld =>
    canRunInBackground
      ? wakeLocks.setBackgroundLock(isHeld)
      : wakeLocks.setScreenLock(isHeld);
  let isHeld = false;

  // A sleeping phone misses the TV's advance, so it could not send more in time.
  function mustSendLaterItem(state) {
    const hasUnsentItem =
      queue.isRepeatingItem() ||
      (autoAdvance.isEnabled() &&
        queue.getUpcomingItems().length > state.upcoming.length);
    const willEnd =
      isActive(state) && state.phase !== 'paused' && !state.isLive;
    return hasUnsentItem && willEnd;
  }

  function isLockNeeded() {
    const state = machine.getState();
    if (!hasSession(state) || !canRunInBackground) {
      return isServedByPhone(state);
    }
    const {sleepAt, sleepEndOfItem} = sleepTimer.store.getState();
    return (
      isServedByPhone(state) ||
      state.link === 'reconnecting' ||
      state.loadRequestId !== null ||
      sleepAt !== null ||
      sleepEndOfItem ||
      mustSendLaterItem(state)
    );
  }

  function updateLock(shouldHold) {
    if (shouldHold !== isHeld) {
      isHeld = shouldHold;
      setLock(isHeld);
    }
  }

  const requestUpdate = coalesceRuns(async () => updateLock(isLockNeeded()));
  const unsubscribers = [machine, queue.store, ...autoAdvance.stores].map(
    source => source.subscribe(requestUpdate),
  );

  return {
    dispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      updateLock(false);
    },
  };
}

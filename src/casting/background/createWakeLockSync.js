import {coalesceRuns} from '../coalesceRuns.js';
import {isResumable} from '../resume/createResumePoints.js';
import {
  hasSession,
  isActive,
  isServedByPhone,
} from '../session/sessionState.js';

const isAdvancing = state => isActive(state) && state.phase !== 'paused';

/**
 * Keeps the phone awake only while the TV, a timer or a resume point depends on
 * it. A TV that is turned off reports no last position, so the phone has to
 * follow a resumable item as it plays.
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
    return hasUnsentItem && isAdvancing(state) && !state.isLive;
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
      (isAdvancing(state) && isResumable(state)) ||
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

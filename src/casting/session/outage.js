import {isActive, isServedByPhone} from './sessionState.js';

// After a longer outage the viewer may have moved on, so the app neither
// launches anything on the TV nor assumes that it kept playing.
const MAX_BRIEF_OUTAGE_MS = 60_000;
// With nothing playing, there is less to keep and the TV may show another app.
const MAX_IDLE_OUTAGE_MS = 15_000;
const END_TOLERANCE_MS = 2000;

export const isLongOutage = ({lostAtMs}) =>
  lostAtMs !== null && Date.now() - lostAtMs > MAX_BRIEF_OUTAGE_MS;

/**
 * @param {import('./sessionState.js').MachineState} state
 * @returns {number | null} When the TV finishes the item and its own queue; null unless it is playing and every duration is known.
 */
export function estimateQueueEndMs(state) {
  const durationsSec = [
    state.durationSec,
    ...state.upcoming.map(
      ({item, load}) => load.durationSec ?? item.durationSec,
    ),
  ];
  if (state.phase !== 'playing' || durationsSec.includes(null)) {
    return null;
  }
  const remainingSec = durationsSec.reduce((a, b) => a + b) - state.positionSec;
  return state.measuredAtMs + (remainingSec / state.speed) * 1000;
}

/**
 * Explains why the TV has no media when the link comes back.
 *
 * @param {import('./sessionState.js').MachineState} state With the link 'reconnecting'.
 * @returns {'expected' | 'finished' | 'sourceLost' | 'unknown'}
 *   'expected': nothing was playing yet. 'sourceLost': the TV could not fetch from the phone.
 */
export function explainIdleReceiver(state) {
  const nowMs = Date.now();
  if (state.loadRequestId !== null) {
    return 'expected';
  }
  if (isLongOutage(state)) {
    return 'unknown';
  }
  if (!isActive(state)) {
    return nowMs - state.lostAtMs < MAX_IDLE_OUTAGE_MS ? 'expected' : 'unknown';
  }
  if (nowMs + END_TOLERANCE_MS >= (estimateQueueEndMs(state) ?? Infinity)) {
    return 'finished';
  }
  return isServedByPhone(state) ? 'sourceLost' : 'unknown';
}

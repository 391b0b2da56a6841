import {isActive, isServedByPhone, selectPositionSec} from './sessionState.js';

// After a longer outage the viewer may have moved on, so the app neither
// launches anything on the TV nor assumes that it kept playing.
const MAX_BRIEF_OUTAGE_MS = 60_000;
// With nothing playing, there is less to keep and the TV may show another app.
const MAX_IDLE_OUTAGE_MS = 15_000;
const END_TOLERANCE_SEC = 2;

export const isLongOutage = ({lostAtMs}) =>
  lostAtMs !== null && Date.now() - lostAtMs > MAX_BRIEF_OUTAGE_MS;

function hasPlayedEverything(state, nowMs) {
  const durationsSec = [
    state.durationSec,
    ...state.upcoming.map(
      ({item, load}) => load.durationSec ?? item.durationSec,
    ),
  ];
  const playedSec = selectPositionSec({...state, durationSec: null}, nowMs);
  return (
    state.phase === 'playing' &&
    !durationsSec.includes(null) &&
    playedSec + END_TOLERANCE_SEC >= durationsSec.reduce((a, b) => a + b)
  );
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
  if (hasPlayedEverything(state, nowMs)) {
    return 'finished';
  }
  return isServedByPhone(state) ? 'sourceLost' : 'unknown';
}

import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {useServices} from '../context/ServicesContext.js';

const CONTROLLABLE_STATES = ['playing', 'paused', 'buffering'];

/**
 * Selects from the cast session's state; an object result is compared shallowly.
 *
 * @template Selection
 * @param {(state: import('../casting/castingTypes.js').SessionState) => Selection} selector
 * @returns {Selection}
 */
export function useSession(selector) {
  return useStore(useServices().casting.session.store, useShallow(selector));
}

/**
 * Re-renders on every position tick, so call it in leaf components only.
 *
 * @returns {number}
 */
export function usePositionSec() {
  const {positionStore} = useServices().casting.session;
  return useStore(positionStore, state => state.positionSec);
}

/** Selects whether the TV holds a video or track that takes playback commands. */
const selectIsControllable = ({state, item}) =>
  CONTROLLABLE_STATES.includes(state) && item?.kind !== 'photo';

/** Selects whether seek and skip apply. */
export const selectCanSeek = session =>
  selectIsControllable(session) && !session.isLive;

import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';
import {space} from '../theme/tokens.js';

export const MINI_PLAYER_HEIGHT = 62;

/**
 * The height that the mini-player covers at the bottom of a tab's screen. Add
 * it to the bottom padding of scrolling content.
 *
 * @returns {number}
 */
export function useMiniPlayerInset() {
  const {casting} = useServices();
  const hasItem = useStore(casting.session.store, state => state.item !== null);
  return hasItem ? MINI_PLAYER_HEIGHT + 2 * space.sm : 0;
}

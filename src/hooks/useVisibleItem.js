import {useStore} from 'zustand';
import {useServices} from '../context/ServicesContext.js';

/**
 * Hides the title and art of an item that needs the PIN.
 *
 * @param {import('../casting/castItem.js').CastItem | null} item
 * @returns {{title: string, artUrl: string | null, isPrivate: boolean, isLocked: boolean}}
 */
export function useVisibleItem(item) {
  const {parentalLock} = useServices().playlists;
  const isLocked = useStore(
    parentalLock.store,
    () => item !== null && parentalLock.isItemLocked(item),
  );
  return {
    title: isLocked ? 'Locked channel' : (item?.title ?? ''),
    artUrl: isLocked ? null : (item?.artUrl ?? null),
    isPrivate: item?.isPrivate ?? false,
    isLocked,
  };
}

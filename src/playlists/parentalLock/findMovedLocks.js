import {forEachSliced} from '../../utils/forEachSliced.js';
import {getCategoryNames} from '../groups.js';
import {findLockedGroups} from './lockRules.js';

/**
 * Finds the locks that keep a locked category's channels locked after a refresh
 * has renamed the category or moved them out of it.
 *
 * @param {import('./lockRules.js').PlaylistLocks} locks
 * @param {import('../playlistTypes.js').ChannelIndex} previousIndex
 * @param {import('../playlistTypes.js').ChannelIndex} index
 * @returns {Promise<{categories: string[], channelIds: string[]}>}
 */
export async function findMovedLocks(locks, previousIndex, index) {
  const categories = new Set();
  const channelIds = [];
  const lockedGroups = findLockedGroups(locks, index);
  for (const category of locks.categories) {
    const isRenamed = !index.channelsByCategory.has(category);
    const previousChannels = previousIndex.channelsByCategory.get(category);
    await forEachSliced(previousChannels ?? [], ({id}) => {
      const channel = index.channelById.get(id);
      if (!channel || lockedGroups.has(channel.group)) {
        return;
      }
      const newCategory = getCategoryNames(channel.group).find(
        name => !previousIndex.channelsByCategory.has(name),
      );
      if (isRenamed && newCategory) {
        categories.add(newCategory);
      } else {
        channelIds.push(id);
      }
    });
  }
  return {categories: [...categories], channelIds};
}

const areEqual = (first, second) =>
  first.length === second.length &&
  first.every((value, index) => value === second[index]);

/**
 * Lists the channels of locked categories, and every other entry with the URL
 * of a locked channel: providers list one stream under several names and groups.
 *
 * @param {import('./lockRules.js').PlaylistLocks} locks
 * @param {import('../playlistTypes.js').ChannelIndex} index
 * @returns {string[]} Ids, without those in `locks.channelIds`.
 */
function findInheritedIds(locks, index) {
  const lockedUrls = new Set();
  const addUrl = channel => channel && lockedUrls.add(channel.url);
  locks.channelIds.forEach(id => addUrl(index.channelById.get(id)));
  locks.categories.forEach(name =>
    index.channelsByCategory.get(name)?.forEach(addUrl),
  );
  if (lockedUrls.size === 0) {
    return [];
  }
  const ownIds = new Set(locks.channelIds);
  return index.channels
    .filter(({id, url}) => lockedUrls.has(url) && !ownIds.has(id))
    .map(({id}) => id);
}

/**
 * Keeps each playlist's `categoryChannelIds` equal to the channels that inherit
 * a lock. They are stored, because an item in Up Next or Continue Watching is
 * checked without its playlist, and a refresh may have changed its group since.
 *
 * @returns {() => void} Unsubscribes.
 */
export function syncInheritedLocks({channels, parentalLock}) {
  function updateLoadedPlaylists() {
    const {indexByPlaylistId} = channels.store.getState();
    for (const [playlistId, index] of Object.entries(indexByPlaylistId)) {
      const locks = parentalLock.getLocks(playlistId);
      const ids = index
        ? findInheritedIds(locks, index)
        : locks.categoryChannelIds;
      if (!areEqual(ids, locks.categoryChannelIds)) {
        parentalLock.setInheritedIds(playlistId, ids);
      }
    }
  }

  const unsubscribers = [
    channels.store.subscribe(updateLoadedPlaylists),
    parentalLock.store.subscribe((state, previous) => {
      if (state.locksByPlaylistId !== previous.locksByPlaylistId) {
        updateLoadedPlaylists();
      }
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}

const areEqual = (first, second) =>
  first.length === second.length &&
  first.every((value, index) => value === second[index]);

/**
 * Keeps each playlist's `categoryChannelIds` equal to the channels that its
 * locked categories hold. An item in Up Next or Continue Watching names the
 * group that its channel had then, which a refresh may have changed since.
 *
 * @returns {() => void} Unsubscribes.
 */
export function syncCategoryChannels({channels, parentalLock}) {
  function updateLoadedPlaylists() {
    const {indexByPlaylistId} = channels.store.getState();
    for (const [playlistId, index] of Object.entries(indexByPlaylistId)) {
      const locks = parentalLock.getLocks(playlistId);
      const ids = index
        ? locks.categories
            .flatMap(name => index.channelsByCategory.get(name) ?? [])
            .map(({id}) => id)
        : locks.categoryChannelIds;
      if (!areEqual(ids, locks.categoryChannelIds)) {
        parentalLock.setCategoryChannelIds(playlistId, ids);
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

import {useServices} from '../../context/ServicesContext.js';
import {useSheets} from '../../context/SheetContext.jsx';
import {ConfirmSheet} from '../../modals/ConfirmSheet.jsx';
import {MenuSheet} from '../../modals/MenuSheet.jsx';
import {EditPlaylistSheet} from '../../modals/playlists/EditPlaylistSheet.jsx';
import {SkippedEntriesSheet} from '../../modals/playlists/SkippedEntriesSheet.jsx';
import {
  createImportNotice,
  describeSkippedCount,
  getSourceLabel,
} from '../../playlists/playlistLabels.js';

/** @param {import('../../playlists/playlistTypes.js').Playlist} playlist */
export function usePlaylistActions(playlist) {
  const {playlists, notices} = useServices();
  const {library, parentalLock} = playlists;
  const {openSheet} = useSheets();
  const {id, name, skippedCount} = playlist;

  async function openAfterUnlock(Component, props) {
    if (await parentalLock.requestUnlockFor([id])) {
      openSheet(Component, props);
    }
  }

  async function refreshPlaylist() {
    const result = await library.refreshPlaylist(id);
    if (result.playlist) {
      notices.show(createImportNotice('Loaded', result.playlist));
    }
  }

  const showSkippedEntries = () =>
    openAfterUnlock(SkippedEntriesSheet, {playlist});

  const confirmDeletion = () =>
    openAfterUnlock(ConfirmSheet, {
      title: `Delete ${name}?`,
      message:
        'Its channels, favourites and guide are removed from this phone.',
      confirmLabel: 'Delete playlist',
      onConfirm: () => library.deletePlaylist(id),
    });

  /** @param {object[]} [screenItems] Menu items that come first. */
  function openMenu(screenItems = []) {
    const {isLocked} = parentalLock.getLocks(id);
    const items = [
      ...screenItems,
      {
        icon: 'refresh',
        label: 'Refresh',
        detail: playlist.sourceType === 'file' ? 'Choose the file again' : null,
        onPress: refreshPlaylist,
      },
      {
        icon: 'create-outline',
        label: 'Edit',
        onPress: () => openAfterUnlock(EditPlaylistSheet, {playlist}),
      },
      skippedCount > 0 && {
        icon: 'information-circle-outline',
        label: describeSkippedCount(skippedCount),
        onPress: showSkippedEntries,
      },
      {
        icon: isLocked ? 'lock-open-outline' : 'lock-closed-outline',
        label: isLocked ? 'Remove lock' : 'Lock playlist',
        onPress: () => parentalLock.setLock({playlistId: id}, !isLocked),
      },
      {
        icon: 'trash-outline',
        label: 'Delete',
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ];
    openSheet(MenuSheet, {
      title: name,
      subtitle: getSourceLabel(playlist),
      items: items.filter(Boolean),
    });
  }

  return {refreshPlaylist, showSkippedEntries, openMenu};
}

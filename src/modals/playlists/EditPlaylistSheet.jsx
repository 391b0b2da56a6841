import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {hasAnyLock} from '../../playlists/parentalLock/lockRules.js';
import {PlaylistFormSheet} from './PlaylistFormSheet.jsx';
import {usePlaylistForm} from './usePlaylistForm.js';

function getGuideHint({headerEpgUrl}, guideState) {
  if (guideState?.errorMessage && !guideState.guide) {
    return `The guide is hidden. ${guideState.errorMessage}`;
  }
  return headerEpgUrl
    ? "Leave it empty to use the playlist's own guide."
    : "An XMLTV address that shows what's on.";
}

/** @param {{playlist: import('../../playlists/playlistTypes.js').Playlist}} props */
export function EditPlaylistSheet({playlist, close}) {
  const {library, guides} = useServices().playlists;
  const {id, name, sourceType, sourceUri, epgUrl} = playlist;
  const {enforcedLocks} = usePlaylistLocks(id);
  const guideState = useStore(
    guides.store,
    state => state.stateByPlaylistId[id],
  );

  const form = usePlaylistForm({
    initialFields: {
      name,
      url: sourceType === 'url' ? sourceUri : null,
      file: null,
      epgUrl: epgUrl ?? '',
    },
    playlist,
    saveDraft: (draft, options) => library.editPlaylist(id, draft, options),
    onSaved: close,
  });

  return (
    <PlaylistFormSheet
      title="Edit playlist"
      submitLabel="Save"
      fileName={sourceUri}
      guideHint={getGuideHint(playlist, guideState)}
      isLocked={hasAnyLock(enforcedLocks)}
      form={form}
      close={close}
    />
  );
}

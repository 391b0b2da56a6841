import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../context/ServicesContext.js';
import {createImportNotice} from '../../playlists/playlistLabels.js';
import {PlaylistFormSheet} from './PlaylistFormSheet.jsx';
import {usePlaylistForm} from './usePlaylistForm.js';

/**
 * Adds a playlist and opens it.
 *
 * @param {{file?: import('../../platform/platformTypes.js').PickedFile}} props Without `file`, asks for a URL.
 */
export function AddPlaylistSheet({file = null, close}) {
  const {playlists, notices} = useServices();
  const navigation = useNavigation();

  function openPlaylist(playlist) {
    close();
    notices.show(createImportNotice('Added', playlist));
    navigation.navigate(
      'Home',
      {
        screen: 'PlaylistsTab',
        params: {
          screen: 'Playlist',
          params: {playlistId: playlist.id},
          initial: false,
        },
      },
      {pop: true},
    );
  }

  const form = usePlaylistForm({
    initialFields: {name: '', url: file ? null : '', file, epgUrl: ''},
    saveDraft: playlists.library.addPlaylist,
    onSaved: openPlaylist,
  });

  return (
    <PlaylistFormSheet
      title={file ? 'Add from file' : 'Add by URL'}
      submitLabel="Add playlist"
      guideHint="An XMLTV address. Leave it empty to use the playlist's own."
      form={form}
      close={close}
    />
  );
}

import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect} from 'react';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {Screen} from '../../components/Screen.jsx';
import {ScreenHeader} from '../../components/ScreenHeader.jsx';
import {ShimmerRows} from '../../components/Shimmer.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {usePlaylist, usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {LockedState} from '../../modals/pin/LockedState.jsx';
import {useChannelIndex} from './usePlaylistContent.js';

function PageContent({playlist, Content}) {
  const {library} = useServices().playlists;
  const index = useChannelIndex(playlist.id);
  if (index) {
    return <Content playlist={playlist} index={index} />;
  }
  if (index === undefined || playlist.status === 'loading') {
    return <ShimmerRows />;
  }
  return (
    <FullScreenEmptyState
      icon="alert-circle-outline"
      title="Couldn't open the channels"
      message={playlist.errorMsg ?? 'Load the playlist again to get them back.'}
      actions={[
        {label: 'Retry', onPress: () => library.refreshPlaylist(playlist.id)},
      ]}
    />
  );
}

/**
 * The frame of every screen inside the playlist that the route's `playlistId`
 * names. It renders `Content` only while the playlist is loaded and unlocked.
 *
 * @param {object} props
 * @param {string} [props.title] The playlist's name by default.
 * @param {import('react').ComponentType<{playlist: object}>} [props.HeaderButtons]
 * @param {import('react').ComponentType<{playlist: object, index: object}>} props.Content
 */
export function PlaylistPage({title, HeaderButtons, Content}) {
  const navigation = useNavigation();
  const {playlistId} = useRoute().params;
  const playlist = usePlaylist(playlistId);
  const {isLocked} = usePlaylistLocks(playlistId).enforcedLocks;
  const isDeleted = playlist === undefined;

  useEffect(() => {
    if (isDeleted) {
      navigation.popTo('Playlists');
    }
  }, [isDeleted, navigation]);

  return (
    <Screen>
      <ScreenHeader title={title ?? playlist?.name ?? ''} hasBackButton>
        {playlist && !isLocked && HeaderButtons && (
          <HeaderButtons playlist={playlist} />
        )}
      </ScreenHeader>
      {playlist && isLocked && <LockedState subject="playlist" />}
      {playlist && !isLocked && (
        <PageContent playlist={playlist} Content={Content} />
      )}
    </Screen>
  );
}

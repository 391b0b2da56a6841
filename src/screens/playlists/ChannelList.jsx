import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {useMiniPlayerInset} from '../../hooks/useMiniPlayerInset.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {findCurrentProgramme} from '../../playlists/guide/programmes.js';
import {isChannelLocked} from '../../playlists/parentalLock/lockRules.js';
import {space} from '../../theme/tokens.js';
import {ChannelRow} from './ChannelRow.jsx';
import {useChannelActions} from './useChannelActions.js';

/**
 * @param {object} props
 * @param {import('../../playlists/playlistTypes.js').Playlist} props.playlist
 * @param {import('../../playlists/playlistTypes.js').Channel[]} props.channels
 * @param {import('../../playlists/playlistTypes.js').ChannelFilter} props.filter
 * @param {import('../../playlists/guide/programmes.js').Guide | null} props.guide
 * @param {number} props.nowMs
 */
export function ChannelList({playlist, channels, filter, guide, nowMs}) {
  const {id: playlistId, favoriteIds} = playlist;
  const actions = useChannelActions(playlistId, filter);
  const {enforcedLocks} = usePlaylistLocks(playlistId);
  const favorites = useMemo(() => new Set(favoriteIds), [favoriteIds]);
  const paddingBottom = useMiniPlayerInset() + space.sm;

  const renderChannel = ({item: channel}) => (
    <ChannelRow
      playlistId={playlistId}
      channel={channel}
      programme={findCurrentProgramme(guide?.get(channel.id), nowMs)}
      nowMs={nowMs}
      isFavorite={favorites.has(channel.id)}
      isLocked={isChannelLocked(enforcedLocks, channel)}
      actions={actions}
    />
  );

  return (
    <FlashList
      data={channels}
      keyExtractor={({id}) => id}
      renderItem={renderChannel}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={{paddingBottom}}
    />
  );
}

import {useNavigation} from '@react-navigation/native';
import {useDeferredValue, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {AppText} from '../../components/AppText.jsx';
import {Button} from '../../components/Button.jsx';
import {FullScreenEmptyState} from '../../components/EmptyState.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {SearchField} from '../../components/SearchField.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {LockedState} from '../../modals/pin/LockedState.jsx';
import {selectChannels} from '../../playlists/channelIndex.js';
import {space} from '../../theme/tokens.js';
import {formatCount} from '../../utils/formatText.js';
import {ALL_CHANNELS, CategoryChips} from './CategoryChips.jsx';
import {ChannelList} from './ChannelList.jsx';
import {PlaylistPage} from './PlaylistPage.jsx';
import {RefreshStatus} from './RefreshStatus.jsx';
import {useChannelFilter} from './useChannelFilter.js';
import {usePlaylistActions} from './usePlaylistActions.js';
import {useGuide} from './usePlaylistContent.js';

function HeaderButtons({playlist}) {
  const navigation = useNavigation();
  const {guides, channels} = useServices().playlists;
  const {openMenu} = usePlaylistActions(playlist);
  const playlistId = playlist.id;
  const hasGuide = useStore(guides.store, state =>
    Boolean(state.stateByPlaylistId[playlistId]?.guide),
  );
  const hasCategories = useStore(
    channels.store,
    state => state.indexByPlaylistId[playlistId]?.channelsByCategory.size > 0,
  );
  const categoriesItem = {
    icon: 'list',
    label: 'Categories',
    detail: 'Browse or lock them',
    onPress: () =>
      navigation.navigate('Categories', {playlistId, returnTo: 'Playlist'}),
  };

  return (
    <>
      {hasGuide && (
        <IconButton
          icon="calendar-outline"
          label="Guide"
          onPress={() => navigation.navigate('Guide', {playlistId})}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        label="Playlist options"
        size={20}
        onPress={() => openMenu(hasCategories ? [categoriesItem] : [])}
      />
    </>
  );
}

function CategoryBar({playlistId, category, channelCount}) {
  const {parentalLock} = useServices().playlists;
  const {locks} = usePlaylistLocks(playlistId);
  const hasLock = locks.categories.includes(category);
  return (
    <View style={styles.categoryBar}>
      <AppText variant="secondary" color="textSecondary" style={styles.count}>
        {formatCount(channelCount, 'channel')}
      </AppText>
      <Button
        variant="text"
        label={hasLock ? 'Remove lock' : 'Lock category'}
        onPress={() => parentalLock.setLock({playlistId, category}, !hasLock)}
      />
    </View>
  );
}

function NoChannels({filter, query, onShowAll}) {
  const actions = [{label: 'Show all channels', onPress: onShowAll}];
  if (query.trim() !== '') {
    return (
      <FullScreenEmptyState
        icon="search"
        title="No channels found"
        message="Check the spelling, or try part of the name."
        actions={actions}
      />
    );
  }
  return filter.isFavoritesOnly ? (
    <FullScreenEmptyState
      icon="heart-outline"
      title="No favourites yet"
      message="Tap the heart beside a channel to keep it here."
      actions={actions}
    />
  ) : (
    <LockedState subject="category" />
  );
}

function Channels({playlist, index}) {
  const {id, favoriteIds} = playlist;
  const chipProps = useChannelFilter(index);
  const {filter} = chipProps;
  const {guide, nowMs} = useGuide(playlist);
  const {enforcedLocks: locks} = usePlaylistLocks(id);
  const [typedQuery, setQuery] = useState('');
  const query = useDeferredValue(typedQuery);
  const channels = useMemo(
    () => selectChannels(index, {...filter, query}, {favoriteIds, locks}),
    [index, filter, query, favoriteIds, locks],
  );

  function showAllChannels() {
    setQuery('');
    chipProps.onChange(ALL_CHANNELS);
  }

  return (
    <>
      <SearchField
        value={typedQuery}
        onChangeText={setQuery}
        placeholder={`Search ${formatCount(index.channels.length, 'channel')}`}
        style={styles.search}
      />
      <CategoryChips {...chipProps} />
      <RefreshStatus playlist={playlist} style={styles.status} />
      {filter.category !== null && channels.length > 0 && (
        <CategoryBar
          playlistId={id}
          category={filter.category}
          channelCount={channels.length}
        />
      )}
      {channels.length > 0 ? (
        <ChannelList
          // Another list starts at its top.
          key={JSON.stringify([filter, query])}
          playlist={playlist}
          channels={channels}
          filter={filter}
          guide={guide}
          nowMs={nowMs}
        />
      ) : (
        <NoChannels filter={filter} query={query} onShowAll={showAllChannels} />
      )}
    </>
  );
}

export function PlaylistScreen() {
  return <PlaylistPage HeaderButtons={HeaderButtons} Content={Channels} />;
}

const styles = StyleSheet.create({
  search: {marginHorizontal: space.gutter, marginBottom: space.xs},
  status: {paddingHorizontal: space.gutter},
  categoryBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    marginVertical: -space.xs,
    paddingHorizontal: space.gutter,
  },
  count: {flexGrow: 1},
});

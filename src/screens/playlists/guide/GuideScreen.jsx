import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';
import {FullScreenEmptyState} from '../../../components/EmptyState.jsx';
import {ShimmerRows} from '../../../components/Shimmer.jsx';
import {useSheets} from '../../../context/SheetContext.jsx';
import {usePlaylistLocks} from '../../../hooks/usePlaylist.js';
import {LockedState} from '../../../modals/pin/LockedState.jsx';
import {ProgrammeSheet} from '../../../modals/playlists/ProgrammeSheet.jsx';
import {selectChannels} from '../../../playlists/channelIndex.js';
import {CategoryChips} from '../CategoryChips.jsx';
import {PlaylistPage} from '../PlaylistPage.jsx';
import {useChannelActions} from '../useChannelActions.js';
import {useChannelFilter} from '../useChannelFilter.js';
import {useGuide} from '../usePlaylistContent.js';
import {GuideGrid} from './GuideGrid.jsx';

const RECENTER_INTERVAL_MS = 60 * 60 * 1000;

function FilteredGuide({playlist, index, filter, guide, nowMs}) {
  const {id: playlistId, favoriteIds} = playlist;
  const {openSheet} = useSheets();
  const {castChannel} = useChannelActions(playlistId, filter);
  const {enforcedLocks: locks} = usePlaylistLocks(playlistId);
  const [openedAt] = useState(nowMs);
  const channels = useMemo(
    () =>
      selectChannels(index, filter, {
        favoriteIds,
        locks,
        omitsLocked: true,
      }).filter(({id}) => guide.has(id)),
    [index, filter, favoriteIds, locks, guide],
  );
  const showProgramme = useCallback(
    (channel, programme) =>
      openSheet(ProgrammeSheet, {
        playlistId,
        channel,
        programme,
        onCast: () => castChannel(channel),
      }),
    [openSheet, playlistId, castChannel],
  );

  if (locks.categories.includes(filter.category)) {
    return <LockedState subject="category" />;
  }
  if (channels.length === 0) {
    return (
      <FullScreenEmptyState
        icon="calendar-outline"
        title="Nothing listed"
        message="The guide has no programmes for these channels. Choose another category above."
      />
    );
  }
  return (
    <GuideGrid
      key={Math.floor((nowMs - openedAt) / RECENTER_INTERVAL_MS)}
      channels={channels}
      guide={guide}
      nowMs={nowMs}
      listKey={JSON.stringify(filter)}
      onChannelPress={castChannel}
      onProgrammePress={showProgramme}
    />
  );
}

function Guide({playlist, index}) {
  const navigation = useNavigation();
  const chipProps = useChannelFilter(index);
  const {guide, isLoading, errorMessage, nowMs} = useGuide(playlist);

  if (!guide) {
    return isLoading ? (
      <ShimmerRows />
    ) : (
      <FullScreenEmptyState
        icon="calendar-outline"
        title="The guide isn't available"
        message={errorMessage ?? 'This playlist has no guide at the moment.'}
        actions={[{label: 'Show channels', onPress: () => navigation.goBack()}]}
      />
    );
  }
  return (
    <>
      <CategoryChips {...chipProps} />
      <FilteredGuide
        playlist={playlist}
        index={index}
        filter={chipProps.filter}
        guide={guide}
        nowMs={nowMs}
      />
    </>
  );
}

export function GuideScreen() {
  return <PlaylistPage title="Guide" Content={Guide} />;
}

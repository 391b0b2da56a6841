import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Icon} from '../../components/Icon.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {usePlaylistLocks} from '../../hooks/usePlaylist.js';
import {
  describeLastLoad,
  describeSkippedCount,
  getSourceLabel,
} from '../../playlists/playlistLabels.js';
import {MIN_TOUCH_SIZE, radius, space} from '../../theme/tokens.js';
import {formatCount, joinDetails} from '../../utils/formatText.js';
import {MoreButton} from '../../components/MoreButton.jsx';
import {RefreshStatus} from './RefreshStatus.jsx';
import {usePlaylistActions} from './usePlaylistActions.js';

/** @param {{playlist: import('../../playlists/playlistTypes.js').Playlist, nowMs: number}} props */
export function PlaylistCard({playlist, nowMs}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {parentalLock} = useServices().playlists;
  const {openMenu, showSkippedEntries} = usePlaylistActions(playlist);
  const {id, name, channelCount, skippedCount, status} = playlist;
  const {locks, enforcedLocks} = usePlaylistLocks(id);
  const lockIcon = enforcedLocks.isLocked ? 'lock-closed' : 'lock-open';

  async function openPlaylist() {
    if (!locks.isLocked || (await parentalLock.requestUnlock())) {
      navigation.navigate('Playlist', {playlistId: id});
    }
  }

  return (
    <View style={styles.card}>
      <ListRow
        title={name}
        subtitle={joinDetails(
          enforcedLocks.isLocked
            ? 'Locked'
            : formatCount(channelCount, 'channel'),
          getSourceLabel(playlist),
        )}
        onPress={openPlaylist}
        onLongPress={() => openMenu()}
        style={styles.summary}
        leading={
          <Artwork
            title={name}
            icon={locks.isLocked ? lockIcon : 'tv-outline'}
            iconSize={26}
            style={styles.tile}
          />
        }
        trailing={<MoreButton name={name} onPress={() => openMenu()} />}>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {describeLastLoad(playlist, nowMs)}
        </AppText>
      </ListRow>
      <RefreshStatus playlist={playlist} style={styles.footer} />
      {status === 'ok' && skippedCount > 0 && (
        <Touchable
          onPress={showSkippedEntries}
          style={[styles.footer, styles.skipped]}>
          <Icon
            name="information-circle-outline"
            size={20}
            color="textSecondary"
          />
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.fill}>
            {describeSkippedCount(skippedCount)}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {borderRadius: radius.card, backgroundColor: colors.surface},
  summary: {paddingLeft: space.md, paddingRight: 0, paddingVertical: space.xs},
  tile: {width: 60, height: 60},
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  skipped: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
}));

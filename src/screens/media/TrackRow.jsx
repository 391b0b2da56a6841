import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {Artwork} from '../../components/Artwork.jsx';
import {Icon} from '../../components/Icon.jsx';
import {MoreButton} from '../../components/MoreButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {getAssetTitle} from '../../media/mediaItems.js';
import {radius} from '../../theme/tokens.js';
import {formatClock, joinDetails} from '../../utils/formatText.js';
import {useAssetMenu} from './useAssetMenu.js';
import {useIsOnTv} from './useIsOnTv.js';

function TrackNumber({trackNumber, isOnTv}) {
  return (
    <View style={styles.number}>
      {isOnTv ? (
        <Icon name="volume-high" size={18} color="accentText" />
      ) : (
        <AppText color="textSecondary">{trackNumber}</AppText>
      )}
    </View>
  );
}

/**
 * @param {object} props
 * @param {import('../../media/mediaTypes.js').MediaAsset} props.track
 * @param {number} [props.trackNumber] Shown instead of the album art.
 * @param {() => void} props.onCast
 */
export function TrackRow({track, trackNumber, onCast}) {
  const title = getAssetTitle(track);
  const isOnTv = useIsOnTv(track);
  const openMenu = useAssetMenu(track, onCast);
  return (
    <ListRow
      aria-label={`Cast ${title}`}
      aria-selected={isOnTv}
      title={title}
      titleColor={isOnTv ? 'accentText' : 'text'}
      subtitle={joinDetails(
        track.artist ?? 'Unknown artist',
        track.durationSec && formatClock(track.durationSec),
      )}
      leading={
        trackNumber ? (
          <TrackNumber trackNumber={trackNumber} isOnTv={isOnTv} />
        ) : (
          <Artwork
            uri={track.thumbnailUri}
            title={track.album ?? title}
            icon="musical-notes"
            style={styles.art}
          />
        )
      }
      trailingIcon={isOnTv && !trackNumber ? 'volume-high' : undefined}
      trailing={<MoreButton name={title} onPress={openMenu} />}
      onPress={onCast}
      onLongPress={openMenu}
    />
  );
}

const styles = StyleSheet.create({
  art: {width: 48, height: 48, borderRadius: radius.thumbnail},
  number: {minWidth: 24, alignItems: 'center'},
});

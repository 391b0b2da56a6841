import {View, useWindowDimensions} from 'react-native';
import {Artwork} from '../../components/Artwork.jsx';
import {Icon} from '../../components/Icon.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {MoreButton} from '../../components/MoreButton.jsx';
import {ListRow} from '../../components/ListRow.jsx';
import {useSheets} from '../../context/SheetContext.jsx';
import {createThemedStyles} from '../../context/ThemeContext.jsx';
import {radius, space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';
import {MenuSheet} from '../MenuSheet.jsx';
import {useVideoActions} from './useVideoActions.js';
import {VideoBadge} from './VideoBadge.jsx';
import {describeVideo, getContinueSec} from './videoDetails.js';

// On a narrower screen, or with large text, the title needs the space.
const MIN_WIDTH_FOR_CAST_BUTTON = 350;

/** A further video of the page. Pressing the row casts it. */
export function VideoRow({video, closeSheet}) {
  const styles = useStyles();
  const {openSheet} = useSheets();
  const {width, fontScale} = useWindowDimensions();
  const {castVideo, queueVideo, copyLink} = useVideoActions(video, closeSheet);

  function openMenu() {
    const startSec = getContinueSec(video);
    const items = [
      {icon: 'cast', label: 'Cast', onPress: castVideo},
      startSec !== null && {
        icon: 'play-forward-outline',
        label: `Continue on TV from ${formatClock(startSec)}`,
        onPress: () => castVideo({startSec}),
      },
      {icon: 'playlist-add', label: 'Add to Up Next', onPress: queueVideo},
      {icon: 'link', label: 'Copy link', onPress: copyLink},
    ];
    openSheet(MenuSheet, {
      title: video.title,
      subtitle: describeVideo(video),
      items: items.filter(Boolean),
    });
  }

  return (
    <ListRow
      title={video.title}
      subtitle={describeVideo(video)}
      lineCount={2}
      accessibilityHint="Casts this video"
      onPress={() => castVideo()}
      leading={
        <Artwork
          uri={video.thumbnailUrl}
          title={video.title}
          icon="film-outline"
          isPrivate={video.isPrivate}
          style={styles.thumbnail}>
          <VideoBadge video={video} style={styles.badge} />
        </Artwork>
      }
      trailing={
        <>
          {width / fontScale >= MIN_WIDTH_FOR_CAST_BUTTON && (
            <IconButton
              icon="cast"
              label={`Cast ${video.title}`}
              color="accentText"
              onPress={() => castVideo()}
            />
          )}
          <MoreButton name={video.title} onPress={openMenu} />
        </>
      }
    />
  );
}

/** A video that cannot be selected. */
export function ProtectedVideoRow({video}) {
  const styles = useStyles();
  return (
    <ListRow
      accessible
      title={video.title}
      titleColor="textSecondary"
      subtitle="Can't cast (protected)"
      lineCount={2}
      leading={
        <View style={[styles.thumbnail, styles.lockTile]}>
          <Icon name="lock-closed" size={20} color="textSecondary" />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  thumbnail: {width: 96, height: 54, borderRadius: radius.thumbnail},
  badge: {position: 'absolute', right: space.xs, bottom: space.xs},
  lockTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
}));

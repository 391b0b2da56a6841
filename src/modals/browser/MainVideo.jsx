import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Button} from '../../components/Button.jsx';
import {IconButton} from '../../components/IconButton.jsx';
import {PictureCard} from '../../components/PictureCard.jsx';
import {space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';
import {useVideoActions} from './useVideoActions.js';
import {VideoBadge} from './VideoBadge.jsx';
import {describeVideo, getContinueSec} from './videoDetails.js';

/** The page's main video, with each action one tap away. */
export function MainVideo({video, closeSheet}) {
  const {castVideo, queueVideo, copyLink} = useVideoActions(video, closeSheet);
  const {width, height} = useWindowDimensions();
  // In landscape, a taller picture would push Cast off the screen.
  const aspectRatio = width > height ? 4.5 : 2.2;
  const startSec = getContinueSec(video);
  return (
    <View style={styles.content}>
      <PictureCard
        title={video.title}
        subtitle={describeVideo(video)}
        uri={video.thumbnailUrl}
        isPrivate={video.isPrivate}
        aspectRatio={aspectRatio}
        accessory={<VideoBadge video={video} />}
        accessibilityHint="Casts this video"
        onPress={() => castVideo()}
      />
      <View style={styles.actions}>
        <Button
          label="Cast"
          icon="cast"
          onPress={() => castVideo()}
          style={styles.castButton}
        />
        <Button
          label="Up Next"
          aria-label="Add to Up Next"
          icon="playlist-add"
          variant="secondary"
          onPress={queueVideo}
          style={styles.queueButton}
        />
        <IconButton
          icon="link"
          label="Copy link"
          background="fill"
          diameter={48}
          onPress={copyLink}
        />
      </View>
      {startSec !== null && (
        <Button
          label={`Continue on TV from ${formatClock(startSec)}`}
          icon="play-forward-outline"
          variant="secondary"
          onPress={() => castVideo({startSec})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.md,
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  castButton: {flexGrow: 2},
  queueButton: {flexGrow: 1},
});

import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText.jsx';
import {EmptyState} from '../../components/EmptyState.jsx';
import {Sheet} from '../../components/Sheet.jsx';
import {
  useActiveTab,
  useDetectedVideos,
} from '../../screens/browser/useTabState.js';
import {space} from '../../theme/tokens.js';
import {getDisplayHost} from '../../utils/urls.js';
import {MainVideo} from './MainVideo.jsx';
import {ProtectedVideoRow, VideoRow} from './VideoRow.jsx';

/** The videos found in the active tab. It follows the page while open. */
export function DetectedVideosSheet({close}) {
  const tab = useActiveTab();
  const videos = useDetectedVideos(tab.id);
  const host = getDisplayHost(tab.url);
  const [mainVideo, ...otherVideos] = videos.filter(
    video => !video.isProtected,
  );
  const protectedVideos = videos.filter(video => video.isProtected);
  const isEmpty = videos.length === 0;

  return (
    <Sheet
      title={isEmpty ? 'Videos' : `Videos (${videos.length})`}
      subtitle={isEmpty ? host : `Found on ${host}`}>
      {isEmpty && (
        <EmptyState
          isCompact
          icon="play-circle-outline"
          title="No videos found yet"
          message="Pressing play on the page first often helps. Many sites load a video only when it starts."
          actions={[{label: 'Back to the page', onPress: close}]}
        />
      )}
      {mainVideo && <MainVideo video={mainVideo} closeSheet={close} />}
      {otherVideos.map(video => (
        <VideoRow key={video.id} video={video} closeSheet={close} />
      ))}
      {protectedVideos.map(video => (
        <ProtectedVideoRow key={video.id} video={video} />
      ))}
      {!isEmpty && !mainVideo && (
        <AppText color="textSecondary" style={styles.explanation}>
          This site lets its videos play only in its own player. If it has an
          app, that app may be able to cast them.
        </AppText>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: {paddingHorizontal: space.gutter, paddingVertical: space.sm},
});

import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge.jsx';
import {ContinueWatching} from '../../components/ContinueWatching.jsx';
import {Icon} from '../../components/Icon.jsx';
import {PictureCard} from '../../components/PictureCard.jsx';
import {PictureButton} from '../../components/PictureButton.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {createAssetItem, getAssetTitle} from '../../media/mediaItems.js';
import {radius, space} from '../../theme/tokens.js';
import {formatClock} from '../../utils/formatText.js';
import {LibraryList} from './LibraryList.jsx';
import {useAssetMenu} from './useAssetMenu.js';
import {useIsOnTv} from './useIsOnTv.js';

const GRID = {
  minColumnCount: 2,
  columnWidth: 190,
  gap: space.md,
  aspectRatio: 4 / 3,
  borderRadius: radius.card,
};

function VideoCard({video}) {
  const {session} = useServices().casting;
  const title = getAssetTitle(video);
  const isOnTv = useIsOnTv(video);
  const castVideo = () => session.castItem(createAssetItem(video));
  const openMenu = useAssetMenu(video, castVideo);
  return (
    <View>
      <PictureCard
        aria-label={`Cast ${title}`}
        aria-selected={isOnTv}
        title={title}
        uri={video.thumbnailUri}
        aspectRatio={GRID.aspectRatio}
        accessory={
          isOnTv && <Icon name="cast-connected" size={20} color="onPicture" />
        }
        onPress={castVideo}
        onLongPress={openMenu}>
        {video.durationSec > 0 && (
          <Badge label={formatClock(video.durationSec)} style={styles.badge} />
        )}
      </PictureCard>
      <PictureButton label={`More options for ${title}`} onPress={openMenu} />
    </View>
  );
}

export function VideosSection() {
  const {library} = useServices().media;
  return (
    <LibraryList
      kind="video"
      list={library.videos}
      grid={GRID}
      header={<ContinueWatching />}
      itemsHeader={<SectionHeader title="On this phone" style={styles.title} />}
      renderItem={video => <VideoCard video={video} />}
    />
  );
}

const styles = StyleSheet.create({
  title: {marginBottom: -GRID.gap / 2},
  badge: {position: 'absolute', top: 13, left: 10},
});

import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {Artwork} from '../../components/Artwork.jsx';
import {Badge} from '../../components/Badge.jsx';
import {SectionHeader} from '../../components/SectionHeader.jsx';
import {Touchable} from '../../components/Touchable.jsx';
import {useServices} from '../../context/ServicesContext.js';
import {getAssetTitle} from '../../media/mediaItems.js';
import {radius, space} from '../../theme/tokens.js';
import {LibraryList} from './LibraryList.jsx';
import {useIsOnTv} from './useIsOnTv.js';

const GRID = {
  minColumnCount: 3,
  columnWidth: 125,
  gap: space.xs,
  aspectRatio: 1,
  borderRadius: radius.thumbnail,
};

function PhotoTile({photo, onPress}) {
  const title = getAssetTitle(photo);
  const isOnTv = useIsOnTv(photo);
  return (
    <Touchable
      aria-label={`Open photo ${title}`}
      aria-selected={isOnTv}
      onPress={onPress}>
      <Artwork
        uri={photo.thumbnailUri}
        title={title}
        icon="image-outline"
        iconSize={28}
        style={styles.tile}>
        {isOnTv && <Badge label="On TV" isAccent style={styles.badge} />}
      </Artwork>
    </Touchable>
  );
}

export function PhotosSection() {
  const {library, photoViewer} = useServices().media;
  const navigation = useNavigation();
  const photos = useStore(library.photos.store, state => state.items);

  function openPhoto(index) {
    photoViewer.openPhotos(photos, index, library.photos);
    navigation.navigate('PhotoViewer');
  }

  function startSlideshow() {
    openPhoto(0);
    photoViewer.setSlideshowRunning(true);
  }

  return (
    <LibraryList
      kind="photo"
      list={library.photos}
      grid={GRID}
      itemsHeader={
        <SectionHeader
          title="On this phone"
          action={{
            label: 'Slideshow',
            icon: 'play',
            disabled: photos.length < 2,
            onPress: startSlideshow,
          }}
        />
      }
      renderItem={(photo, index) => (
        <PhotoTile photo={photo} onPress={() => openPhoto(index)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  tile: {aspectRatio: GRID.aspectRatio, borderRadius: GRID.borderRadius},
  badge: {position: 'absolute', left: space.sm, bottom: space.sm},
});

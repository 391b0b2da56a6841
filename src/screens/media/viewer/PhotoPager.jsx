import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {useServices} from '../../../context/ServicesContext.js';
import {
  fitSize,
  FULL_REGION,
  getVisibleRegion,
  turnSize,
} from '../../../media/photos/photoGeometry.js';
import {PhotoPage} from './PhotoPage.jsx';
import {NO_ZOOM, usePhotoGestures} from './usePhotoGestures.js';

/**
 * The current photo and its two neighbours, filling the screen.
 *
 * @param {{onTap: () => void}} props
 */
export function PhotoPager({onTap}) {
  const {photoViewer} = useServices().media;
  const {photos, index, quarterTurns, region} = useStore(photoViewer.store);
  const {width, height} = useSafeAreaFrame();
  const viewportSize = {width, height};
  const [sizeById, setSizeById] = useState({});
  const getPhotoSize = photo => sizeById[photo.id] ?? viewportSize;
  const displaySize = fitSize(
    turnSize(getPhotoSize(photos[index]), quarterTurns),
    viewportSize,
  );

  const {gesture, position, zoom} = usePhotoGestures({
    index,
    photoCount: photos.length,
    displaySize,
    viewportSize,
    onIndexChange: photoViewer.showPhoto,
    onZoomEnd: endZoom =>
      photoViewer.setRegion(
        getVisibleRegion(displaySize, viewportSize, endZoom),
      ),
    onTap,
  });

  const isZoomed = region !== FULL_REGION;
  useEffect(() => {
    if (!isZoomed) {
      zoom.set(NO_ZOOM);
    }
  }, [isZoomed, index, zoom]);

  // A zoom belongs to the screen size that it was made at.
  useEffect(() => {
    photoViewer.setRegion(FULL_REGION);
  }, [width, height, photoViewer]);

  const firstIndex = Math.max(index - 1, 0);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        {photos.slice(firstIndex, index + 2).map((photo, offset) => {
          const isCurrent = firstIndex + offset === index;
          return (
            <PhotoPage
              key={photo.id}
              photo={photo}
              index={firstIndex + offset}
              isCurrent={isCurrent}
              isZoomed={isCurrent && isZoomed}
              quarterTurns={isCurrent ? quarterTurns : 0}
              photoSize={getPhotoSize(photo)}
              viewportSize={viewportSize}
              position={position}
              zoom={zoom}
              onSize={size =>
                setSizeById(sizes => ({...sizes, [photo.id]: size}))
              }
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {position: 'absolute', inset: 0, overflow: 'hidden'},
});

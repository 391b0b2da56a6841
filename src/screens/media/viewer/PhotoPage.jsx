import {Image} from 'expo-image';
import {useEffect, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {EmptyState} from '../../../components/EmptyState.jsx';
import {useTheme} from '../../../context/ThemeContext.jsx';
import {getAssetTitle} from '../../../media/mediaItems.js';
import {fitSize, turnSize} from '../../../media/photos/photoGeometry.js';
import {space} from '../../../theme/tokens.js';
import {NO_ZOOM, PHOTO_ANIMATION} from './usePhotoGestures.js';

const PAGE_GAP = space.lg;
const DETAIL_SCALE = 2.5;

/**
 * expo-image decodes a photo at its layout size, so a magnified photo is laid
 * out larger and scaled back. Without downscaling, a 50 MP photo would exceed
 * the largest bitmap that Android draws.
 */
const getImageLayout = ({width, height}, layoutScale) => ({
  width: width * layoutScale,
  height: height * layoutScale,
  transform: [{scale: 1 / layoutScale}],
});

/** Turns clockwise, also from 270° to 0°, and refits the photo as it turns. */
function useTurnStyle({quarterTurns, fitScale, isAnimated}) {
  const turn = useSharedValue({degrees: quarterTurns * 90, scale: fitScale});
  const totalTurnsRef = useRef(quarterTurns);
  useEffect(() => {
    totalTurnsRef.current +=
      (quarterTurns - (totalTurnsRef.current % 4) + 4) % 4;
    const target = {degrees: totalTurnsRef.current * 90, scale: fitScale};
    turn.set(isAnimated ? withTiming(target, PHOTO_ANIMATION) : target);
  }, [quarterTurns, fitScale, isAnimated, turn]);
  return useAnimatedStyle(() => ({
    transform: [
      {rotate: `${turn.get().degrees}deg`},
      {scale: turn.get().scale},
    ],
  }));
}

/** One photo of `PhotoPager`. `position` and `zoom` are shared values. */
export function PhotoPage({
  photo,
  index,
  isCurrent,
  isZoomed,
  quarterTurns,
  photoSize,
  viewportSize,
  position,
  zoom,
  onSize,
}) {
  const {colors} = useTheme();
  const [status, setStatus] = useState('loading');
  const isMagnified = isZoomed || quarterTurns % 2 === 1;
  const turnedViewportSize = turnSize(viewportSize, quarterTurns);
  const turnStyle = useTurnStyle({
    quarterTurns,
    fitScale:
      fitSize(photoSize, turnedViewportSize).width /
      fitSize(photoSize, viewportSize).width,
    isAnimated: isCurrent,
  });
  const pageStyle = useAnimatedStyle(() => {
    const {scale, x, y} = isCurrent ? zoom.get() : NO_ZOOM;
    const pageX = (index - position.get()) * (viewportSize.width + PAGE_GAP);
    return {transform: [{translateX: pageX + x}, {translateY: y}, {scale}]};
  });

  function handleLoad({source: {width, height}}) {
    setStatus('loaded');
    onSize({width, height});
  }

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {status === 'loading' && <ActivityIndicator color={colors.onPicture} />}
      {status === 'failed' ? (
        <EmptyState
          icon="image-outline"
          title="Can't show this photo"
          message="It was deleted or can't be read."
          isCompact
        />
      ) : (
        <Animated.View style={[styles.page, turnStyle]}>
          <Image
            accessible
            accessibilityLabel={getAssetTitle(photo)}
            source={{uri: photo.uri}}
            contentFit="contain"
            cachePolicy="memory"
            onLoad={handleLoad}
            onError={() => setStatus('failed')}
            style={[
              styles.image,
              getImageLayout(viewportSize, isMagnified ? DETAIL_SCALE : 1),
            ]}
          />
        </Animated.View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: {position: 'absolute', inset: 0, justifyContent: 'center'},
  image: {alignSelf: 'center', pointerEvents: 'none'},
});

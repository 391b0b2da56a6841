import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
/** A swipe turns the page when it would coast this far, as a fraction of the width. */
const SWIPE_THRESHOLD = 0.3;
const COAST_SEC = 0.2;
const EDGE_RESISTANCE = 0.3;

export const NO_ZOOM = {scale: 1, x: 0, y: 0};
export const PHOTO_ANIMATION = {duration: 220};

/** Keeps the photo's edges from moving into the viewport. */
function limitZoom({scale, x, y}, displaySize, viewportSize) {
  'worklet';
  const maxX = Math.max(displaySize.width * scale - viewportSize.width, 0) / 2;
  const maxY =
    Math.max(displaySize.height * scale - viewportSize.height, 0) / 2;
  return {
    scale,
    x: Math.min(Math.max(x, -maxX), maxX),
    y: Math.min(Math.max(y, -maxY), maxY),
  };
}

/** Scales about `focus`, so that the point under the fingers stays there. */
function scaleZoom(zoom, targetScale, focus, viewportSize) {
  'worklet';
  const scale = Math.min(Math.max(targetScale, 1), MAX_SCALE);
  const focusX = focus.x - viewportSize.width / 2;
  const focusY = focus.y - viewportSize.height / 2;
  return {
    scale,
    x: focusX - ((focusX - zoom.x) * scale) / zoom.scale,
    y: focusY - ((focusY - zoom.y) * scale) / zoom.scale,
  };
}

/**
 * Swipe, pinch, pan, tap and double tap, run on the UI thread.
 *
 * @param {object} options
 * @param {number} options.index
 * @param {number} options.photoCount
 * @param {import('../../../media/mediaTypes.js').Size} options.displaySize The current photo's size on screen at scale 1.
 * @param {import('../../../media/mediaTypes.js').Size} options.viewportSize
 * @param {(index: number) => void} options.onIndexChange
 * @param {(zoom: typeof NO_ZOOM) => void} options.onZoomEnd
 * @param {() => void} options.onTap
 * @returns The gesture, and the shared values `position` (a fractional index) and `zoom`.
 */
export function usePhotoGestures({
  index,
  photoCount,
  displaySize,
  viewportSize,
  onIndexChange,
  onZoomEnd,
  onTap,
}) {
  const position = useSharedValue(index);
  // Ahead of `index` during fast swipes, since React renders later.
  const targetIndex = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);

  useEffect(() => {
    const isAdjacent = Math.abs(position.get() - index) < 2;
    targetIndex.set(index);
    position.set(isAdjacent ? withTiming(index, PHOTO_ANIMATION) : index);
  }, [index, position, targetIndex]);

  const swipe = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onChange(({changeX, changeY, translationX}) => {
      const {scale, x, y} = zoom.get();
      if (scale > 1) {
        const movedZoom = {scale, x: x + changeX, y: y + changeY};
        zoom.set(limitZoom(movedZoom, displaySize, viewportSize));
        position.set(targetIndex.get());
        return;
      }
      const offset = -translationX / viewportSize.width;
      const draggedIndex = targetIndex.get() + offset;
      const isPastEnd = draggedIndex < 0 || draggedIndex > photoCount - 1;
      position.set(
        targetIndex.get() + offset * (isPastEnd ? EDGE_RESISTANCE : 1),
      );
    })
    .onEnd(({translationX, velocityX}) => {
      if (zoom.get().scale > 1) {
        scheduleOnRN(onZoomEnd, zoom.get());
        return;
      }
      const offset =
        -(translationX + velocityX * COAST_SEC) / viewportSize.width;
      const newIndex = targetIndex.get() + Math.sign(offset);
      const hasPhoto = newIndex >= 0 && newIndex < photoCount;
      if (Math.abs(offset) > SWIPE_THRESHOLD && hasPhoto) {
        targetIndex.set(newIndex);
        scheduleOnRN(onIndexChange, newIndex);
      }
      position.set(withTiming(targetIndex.get(), PHOTO_ANIMATION));
    });

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({scaleChange, focalX, focalY}) => {
      const scaledZoom = scaleZoom(
        zoom.get(),
        zoom.get().scale * scaleChange,
        {x: focalX, y: focalY},
        viewportSize,
      );
      zoom.set(limitZoom(scaledZoom, displaySize, viewportSize));
    })
    .onEnd(() => scheduleOnRN(onZoomEnd, zoom.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({x, y}) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const scaledZoom = scaleZoom(zoom.get(), scale, {x, y}, viewportSize);
      const targetZoom = limitZoom(scaledZoom, displaySize, viewportSize);
      zoom.set(withTiming(targetZoom, PHOTO_ANIMATION));
      scheduleOnRN(onZoomEnd, targetZoom);
    });

  const tap = Gesture.Tap().onEnd(() => scheduleOnRN(onTap));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(swipe, pinch),
      Gesture.Exclusive(doubleTap, tap),
    ),
    position,
    zoom,
  };
}

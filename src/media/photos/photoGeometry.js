import {clamp} from '../../utils/clamp.js';

/**
 * @typedef {import('../mediaTypes.js').PhotoView} PhotoView
 * @typedef {import('../mediaTypes.js').Rect} Rect
 * @typedef {import('../mediaTypes.js').Size} Size
 */

export const TV_SIZE = {width: 1920, height: 1080};
export const JPEG_QUALITY = 0.9;

/** @type {Rect} */
export const FULL_REGION = {x: 0, y: 0, width: 1, height: 1};

/** @type {PhotoView} */
export const WHOLE_PHOTO = {quarterTurns: 0, region: FULL_REGION};

/**
 * @param {Size} size
 * @param {number} quarterTurns
 * @returns {Size}
 */
export function turnSize({width, height}, quarterTurns) {
  return quarterTurns % 2 === 0
    ? {width, height}
    : {width: height, height: width};
}

/**
 * @param {Size} size
 * @param {Size} bounds
 * @returns {Size} The largest size with the aspect ratio of `size` inside `bounds`.
 */
export function fitSize(size, bounds) {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {width: size.width * scale, height: size.height * scale};
}

/** Maps a region of a turned photo back onto the upright photo. */
function unturnRegion(region, quarterTurns) {
  if (quarterTurns === 0) {
    return region;
  }
  const {x, y, width, height} = region;
  return unturnRegion(
    {x: y, y: 1 - x - width, width: height, height: width},
    quarterTurns - 1,
  );
}

function toPixelSpan(start, length, pixelCount) {
  const first = clamp(Math.round(start * pixelCount), 0, pixelCount - 1);
  return [first, clamp(Math.round(length * pixelCount), 1, pixelCount - first)];
}

/**
 * The steps that turn a photo into the TV's picture: crop, resize, then rotate,
 * so that only the small result is rotated.
 *
 * @param {Size} photoSize In pixels, after EXIF orientation.
 * @param {PhotoView} view
 * @returns {{crop: Rect, resize: Size, rotationDegrees: number}} In whole pixels.
 */
export function planRender(photoSize, {quarterTurns, region}) {
  const source = unturnRegion(region, quarterTurns);
  const [x, width] = toPixelSpan(source.x, source.width, photoSize.width);
  const [y, height] = toPixelSpan(source.y, source.height, photoSize.height);
  const fitted = fitSize({width, height}, turnSize(TV_SIZE, quarterTurns));
  return {
    crop: {x, y, width, height},
    resize: {
      width: Math.max(Math.round(fitted.width), 1),
      height: Math.max(Math.round(fitted.height), 1),
    },
    rotationDegrees: quarterTurns * 90,
  };
}

function getVisibleSpan(photoLength, viewportLength, translation) {
  const length = Math.min(viewportLength / photoLength, 1);
  const start = 0.5 - translation / photoLength - length / 2;
  return [clamp(start, 0, 1 - length), length];
}

/**
 * The part of a photo that a viewport shows.
 *
 * @param {Size} displaySize The turned photo's size on screen at scale 1.
 * @param {Size} viewportSize
 * @param {{scale: number, x: number, y: number}} zoom `x` and `y` move the photo's centre from the viewport's.
 * @returns {Rect}
 */
export function getVisibleRegion(displaySize, viewportSize, zoom) {
  if (zoom.scale === 1) {
    return FULL_REGION;
  }
  const [x, width] = getVisibleSpan(
    displaySize.width * zoom.scale,
    viewportSize.width,
    zoom.x,
  );
  const [y, height] = getVisibleSpan(
    displaySize.height * zoom.scale,
    viewportSize.height,
    zoom.y,
  );
  return {x, y, width, height};
}

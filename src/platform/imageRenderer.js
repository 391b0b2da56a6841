import {Directory, Paths} from 'expo-file-system';
import {Image} from 'expo-image';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {
  FULL_REGION,
  JPEG_QUALITY,
  planRender,
  TV_SIZE,
} from '../media/photos/photoGeometry.js';

// Where expo-image-manipulator saves its results on both phones.
const OUTPUT_DIRECTORY_NAME = 'ImageManipulator';
// At most 64 MB, where a 200 MP photo takes 800 MB at full size.
const MAX_ZOOMED_SIDE_PX = 4096;

/**
 * The manipulator decodes a URI at full size, so expo-image decodes it smaller.
 *
 * @returns {Promise<import('expo-image').ImageRef | null>} Null for an iOS
 *   library photo, for which expo-image ignores the size limit.
 */
async function loadReducedPhoto(uri, {region}) {
  if (uri.startsWith('ph://')) {
    return null;
  }
  const sidePx = region === FULL_REGION ? TV_SIZE.width : MAX_ZOOMED_SIDE_PX;
  return Image.loadAsync({uri}, {maxWidth: sidePx, maxHeight: sidePx});
}

/**
 * Both libraries apply EXIF orientation as they decode, HEIC included. The
 * manipulator encodes the bare bitmap, so the result has no metadata.
 *
 * @type {import('../media/mediaTypes.js').ImageRenderer}
 */
export const imageRenderer = {
  async renderJpeg(uri, view) {
    const reducedPhoto = await loadReducedPhoto(uri, view);
    let context;
    let photo;
    let picture;
    try {
      // On Android the manipulator refuses an animated image unless it is a URI.
      context = ImageManipulator.manipulate(
        reducedPhoto && !reducedPhoto.isAnimated ? reducedPhoto : uri,
      );
      photo = await context.renderAsync();
      const {crop, resize, rotationDegrees} = planRender(photo, view);
      const {x: originX, y: originY, width, height} = crop;
      picture = await context
        .crop({originX, originY, width, height})
        .resize(resize)
        .rotate(rotationDegrees)
        .renderAsync();
      const savedFile = await picture.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return savedFile.uri;
    } finally {
      // The garbage collector is too late for bitmaps of this size.
      [reducedPhoto, context, photo, picture].forEach(object =>
        object?.release(),
      );
    }
  },

  async deleteRenderedFiles() {
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};

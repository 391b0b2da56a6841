import {Directory, Paths} from 'expo-file-system';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {JPEG_QUALITY, planRender} from '../media/photos/photoGeometry.js';

// Where expo-image-manipulator saves its results on both phones.
const OUTPUT_DIRECTORY_NAME = 'ImageManipulator';

/**
 * The manipulator applies EXIF orientation as it decodes, HEIC included, and
 * encodes the bare bitmap, so the result has none of the photo's metadata.
 *
 * @type {import('../media/mediaTypes.js').ImageRenderer}
 */
export const imageRenderer = {
  async renderJpeg(uri, view) {
    const context = ImageManipulator.manipulate(uri);
    let photo;
    let picture;
    try {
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
      [context, photo, picture].forEach(object => object?.release());
    }
  },

  async deleteRenderedFiles() {
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  },
};

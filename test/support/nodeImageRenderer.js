import {randomUUID} from 'node:crypto';
import sharp from 'sharp';
import {
  JPEG_QUALITY,
  planRender,
} from '../../src/media/photos/photoGeometry.js';

/**
 * An `ImageRenderer` on sharp, which also writes no metadata.
 *
 * @param {{files: ReturnType<typeof import('./nodeFiles.js').createNodeFiles>}} dependencies
 */
export function createNodeImageRenderer({files}) {
  const renders = [];
  return {
    /** `{sourceUri, view, uri}` for every file written. */
    renders,

    async renderJpeg(sourceUri, view) {
      const source = sharp(Buffer.from(await files.readBytes(sourceUri)));
      const {autoOrient: photoSize} = await source.metadata();
      const {crop, resize, rotationDegrees} = planRender(photoSize, view);
      const {x: left, y: top, width, height} = crop;
      const jpegBytes = await source
        .autoOrient()
        .extract({left, top, width, height})
        .resize({...resize, fit: 'fill'})
        .toBuffer()
        .then(bytes =>
          sharp(bytes)
            .rotate(rotationDegrees)
            .jpeg({quality: JPEG_QUALITY * 100})
            .toBuffer(),
        );
      const {uri} = await files.createFile(`${randomUUID()}.jpg`, jpegBytes);
      renders.push({sourceUri, view, uri});
      return uri;
    },

    async deleteRenderedFiles() {
      await Promise.all(renders.map(({uri}) => files.deleteFile(uri)));
    },
  };
}

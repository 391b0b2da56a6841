import {createId} from '../../src/utils/createId.js';
import {
  JPEG_QUALITY,
  planRender,
  turnSize,
} from '../../src/media/photos/photoGeometry.js';

function drawView(bitmap, view) {
  const {crop, resize, rotationDegrees} = planRender(bitmap, view);
  const {width, height} = turnSize(resize, view.quarterTurns);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.translate(width / 2, height / 2);
  context.rotate((rotationDegrees * Math.PI) / 180);
  context.translate(-resize.width / 2, -resize.height / 2);
  context.scale(resize.width / crop.width, resize.height / crop.height);
  context.drawImage(bitmap, -crop.x, -crop.y);
  return canvas;
}

/** An `ImageRenderer` on a browser canvas. */
export function createPreviewImageRenderer({files}) {
  const renderedUris = [];
  return {
    async renderJpeg(sourceUri, view) {
      const source = new Blob([await files.readBytes(sourceUri)]);
      const jpeg = await drawView(
        await createImageBitmap(source),
        view,
      ).convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
      const {uri} = await files.createFile(
        `${createId()}.jpg`,
        new Uint8Array(await jpeg.arrayBuffer()),
        'image/jpeg',
      );
      renderedUris.push(uri);
      return uri;
    },
    async deleteRenderedFiles() {
      await Promise.all(renderedUris.splice(0).map(files.deleteFile));
    },
  };
}

import {createFileItem} from '../mediaItems.js';
import {WHOLE_PHOTO} from '../photos/photoGeometry.js';

/** A photo is stored as the TV shows it: a JPEG of TV size without metadata. */
async function importPhotoItem({files, imageRenderer}, file) {
  const renderedUri = await imageRenderer.renderJpeg(file.uri, WHOLE_PHOTO);
  try {
    const mimeType = 'image/jpeg';
    const uri = await files.importFile({
      uri: renderedUri,
      name: 'photo.jpg',
      mimeType,
      size: null,
    });
    return {
      ...createFileItem({...file, uri, mimeType}),
      artUrl: await files.resolveUri(uri),
    };
  } finally {
    await files.deleteFile(renderedUri);
  }
}

/**
 * Imports `file` into app storage, so that its item plays after a restart.
 *
 * @param {import('../../platform/platformTypes.js').Platform} platform
 * @param {import('./classifyFile.js').ClassifiedFile} file A video, photo or track.
 * @returns {Promise<import('../../casting/castItem.js').CastItem>} Rejects when `file` cannot be read or stored.
 */
export async function importItem(platform, file) {
  return file.kind === 'photo'
    ? importPhotoItem(platform, file)
    : createFileItem({...file, uri: await platform.files.importFile(file)});
}

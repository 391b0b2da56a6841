import mime from 'mime';

/**
 * @typedef {import('../../platform/platformTypes.js').PickedFile & {kind: import('../mediaTypes.js').MediaKind | 'playlist' | null}} ClassifiedFile
 */

const KIND_BY_TOP_LEVEL_TYPE = {video: 'video', audio: 'audio', image: 'photo'};
const PLAYLIST_TYPE = /mpegurl$/;

function getKind(mimeType) {
  return PLAYLIST_TYPE.test(mimeType)
    ? 'playlist'
    : (KIND_BY_TOP_LEVEL_TYPE[mimeType.split('/')[0]] ?? null);
}

/**
 * The extension decides before the declared type, because apps declare types
 * such as `application/octet-stream` and `video/*`.
 *
 * @param {import('../../platform/platformTypes.js').PickedFile} file
 * @returns {ClassifiedFile} `kind` is null for a file that the app cannot use.
 */
export function classifyFile(file) {
  const mimeType = [mime.getType(file.name), file.mimeType?.toLowerCase()].find(
    type => type && getKind(type),
  );
  return mimeType
    ? {
        ...file,
        kind: getKind(mimeType),
        mimeType: mimeType.endsWith('/*') ? null : mimeType,
      }
    : {...file, kind: null};
}

import mime from 'mime';
import {createCastItem} from '../casting/castItem.js';

/**
 * @param {Pick<import('./mediaTypes.js').MediaAsset, 'title' | 'fileName'>} asset
 * @returns {string} The title from the tags, else the file name without its extension.
 */
export function getAssetTitle({title, fileName}) {
  return title || fileName.replace(/(?<=.)\.[a-z\d]{2,5}$/i, '');
}

/**
 * @param {import('./mediaTypes.js').MediaAsset} asset A video or a track.
 * @returns {import('../casting/castItem.js').CastItem}
 */
export function createAssetItem(asset) {
  return createCastItem({
    source: 'local',
    kind: asset.kind,
    uri: asset.uri,
    title: getAssetTitle(asset),
    artUrl: asset.thumbnailUri,
    mimeType: asset.mimeType ?? mime.getType(asset.fileName),
    durationSec: asset.durationSec ?? null,
    height: asset.height ?? null,
    assetId: asset.id,
    artist: asset.artist ?? null,
    album: asset.album ?? null,
  });
}

/**
 * @param {import('./files/classifyFile.js').ClassifiedFile} file A video, photo or track.
 * @returns {import('../casting/castItem.js').CastItem}
 */
export function createFileItem({kind, uri, name, mimeType}) {
  const title = getAssetTitle({fileName: name});
  return createCastItem({source: 'local', kind, uri, title, mimeType});
}

/**
 * @param {import('../platform/platformTypes.js').PickedFile} file
 * @returns {import('./mediaTypes.js').MediaAsset}
 */
export function createPhotoAsset({uri, name}) {
  return {id: uri, kind: 'photo', uri, fileName: name, thumbnailUri: uri};
}

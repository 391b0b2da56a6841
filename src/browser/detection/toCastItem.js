import {HLS_CONTENT_TYPE, createCastItem} from '../../casting/castItem.js';

const CONTENT_TYPE_BY_MIME_TYPE = {
  mp4: 'video/mp4',
  webm: 'video/webm',
  hls: HLS_CONTENT_TYPE,
  unknown: null,
};

/**
 * @param {import('./detectionTypes.js').DetectedVideo} video
 * @returns {import('../../casting/castItem.js').CastItem} With a new id.
 */
export function toCastItem(video) {
  return createCastItem({
    source: 'web',
    uri: video.mediaUrl,
    title: video.title,
    artUrl: video.thumbnailUrl,
    mimeType: CONTENT_TYPE_BY_MIME_TYPE[video.mimeType],
    isLive: video.isLive,
    durationSec: video.durationSec,
    height: video.height,
    pageUrl: video.pageUrl,
    headers: video.headers,
    isPrivate: video.isPrivate,
    subtitleTracks: video.subtitleTracks,
  });
}

import {createId} from '../utils/createId.js';

/**
 * Anything that can be cast or queued. JSON-serialisable.
 *
 * @typedef {object} CastItem
 * @property {string} id Unique per queue entry.
 * @property {'web' | 'local' | 'playlist'} source
 * @property {'video' | 'audio' | 'photo'} kind
 * @property {string} uri An HTTP(S) URL, or a file URI when `source` is 'local'.
 * @property {string} title
 * @property {string | null} artUrl
 * @property {string | null} mimeType A content type; null when only a probe can tell.
 * @property {boolean} isLive
 * @property {number | null} durationSec
 * @property {number | null} height
 * @property {string | null} pageUrl
 * @property {Record<string, string>} headers Lowercase names. Never the browser's cookies.
 * @property {boolean} isPrivate From a private tab: never written to storage or a disk cache.
 * @property {{url: string, label: string, language: string | null}[]} subtitleTracks Offered by the page.
 * @property {string | null} assetId The device library's id.
 * @property {string | null} artist
 * @property {string | null} album
 * @property {{playlistId: string, channelId: string, group: string} | null} channel
 */

export const HLS_CONTENT_TYPE = 'application/x-mpegURL';

/**
 * @param {Partial<CastItem> & Pick<CastItem, 'source' | 'uri' | 'title'>} fields
 * @returns {CastItem}
 */
export function createCastItem(fields) {
  return {
    id: createId(),
    kind: 'video',
    artUrl: null,
    mimeType: null,
    isLive: false,
    durationSec: null,
    height: null,
    pageUrl: null,
    headers: {},
    isPrivate: false,
    subtitleTracks: [],
    assetId: null,
    artist: null,
    album: null,
    channel: null,
    ...fields,
  };
}

import {rewriteHlsPlaylist} from '../../formats/hls.js';
import {DeliveryError} from '../DeliveryError.js';

// An inline key, and a DRM key id beside a plain key, are never fetched.
const INLINE_SCHEME = /^(data|skd):/;

/** @param {string} url */
export const isHttpUrl = url => /^https?:/.test(url);

/**
 * Makes each URI of a downloaded playlist absolute, and maps the HTTP(S) ones.
 *
 * @param {{text: string, url: string}} playlist
 * @param {{variables?: Map<string, string>, mapUrl?: (url: string, isPlaylist: boolean) => string}} [options]
 * @returns {string}
 * @throws {DeliveryError} When the playlist names a `file:`, `content:` or similar URI.
 */
export function resolvePlaylist(
  playlist,
  {variables, mapUrl = url => url} = {},
) {
  return rewriteHlsPlaylist(playlist.text, {
    playlistUrl: playlist.url,
    variables,
    mapUrl(url, isPlaylist) {
      if (isHttpUrl(url)) {
        return mapUrl(url, isPlaylist);
      }
      if (INLINE_SCHEME.test(url)) {
        return url;
      }
      throw new DeliveryError(
        'unsupportedScheme',
        `The playlist names a ${url.split(':')[0]}: URI`,
        {httpStatus: 403},
      );
    },
  });
}

import {hasDrmKey, parseHlsMediaPlaylist} from '../../formats/hlsMedia.js';
import {resolvePlaylist} from '../../server/origin/resolvePlaylist.js';

/**
 * @param {string} resolvedText
 * @returns {import('../../formats/hlsMedia.js').HlsMediaPlaylist & {isProtected: boolean}}
 */
export function readMediaPlaylist(resolvedText) {
  return {
    ...parseHlsMediaPlaylist(resolvedText),
    isProtected: hasDrmKey(resolvedText),
  };
}

/**
 * @param {import('../../server/origin/createOriginClient.js').OriginClient} origin
 * @param {string} url
 * @param {Map<string, string>} masterVariables
 * @returns {Promise<ReturnType<typeof readMediaPlaylist>>} With absolute URLs.
 */
export async function loadMediaPlaylist(origin, url, masterVariables) {
  const playlist = await origin.downloadPlaylist(url);
  return readMediaPlaylist(
    resolvePlaylist(playlist, {variables: new Map(masterVariables)}),
  );
}

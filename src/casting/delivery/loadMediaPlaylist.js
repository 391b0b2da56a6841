import {hasDrmKey, parseHlsMediaPlaylist} from '../../formats/hlsMedia.js';
import {resolvePlaylist} from '../../server/origin/resolvePlaylist.js';

const MAX_VARIANT_ATTEMPTS = 3;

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

/**
 * Passes over dead variants.
 *
 * @template Result
 * @param {import('../../formats/hlsMaster.js').HlsVariant[]} variants
 * @param {(variant: import('../../formats/hlsMaster.js').HlsVariant) => Promise<Result>} loadVariant
 * @returns {Promise<Result>} The first result; rejects with the last error.
 */
export async function tryVariants(variants, loadVariant) {
  const [variant, ...otherVariants] = variants.slice(0, MAX_VARIANT_ATTEMPTS);
  try {
    return await loadVariant(variant);
  } catch (error) {
    if (error.code === 'unsupportedScheme' || otherVariants.length === 0) {
      throw error;
    }
    return tryVariants(otherVariants, loadVariant);
  }
}

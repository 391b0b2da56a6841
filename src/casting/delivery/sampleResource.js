import {getBodyRange} from '../../server/routes/remoteResource.js';
import {guessFormat} from './guessFormat.js';
import {SNIFF_BYTES, sniffFormat} from './sniffFormat.js';

// Holds most playlists whole, and bounds an endless stream that is named like one.
const PLAYLIST_SAMPLE_BYTES = 256 * 1024;

/** Some origins refuse a range, and some compress whatever the request accepts. */
async function downloadFirstBytes(origin, url) {
  const response = await origin.downloadRange(url, SNIFF_BYTES).catch(error => {
    if (error.code !== 'streamUnreachable') {
      throw error;
    }
    return null;
  });
  const isUsable =
    response &&
    response.status !== 416 &&
    !response.headers['content-encoding'];
  return isUsable ? response : origin.download(url, SNIFF_BYTES);
}

/**
 * Downloads the start of a resource and identifies it.
 *
 * @param {import('../../server/origin/createOriginClient.js').OriginClient} origin
 * @param {string} url
 * @returns {Promise<import('../../server/origin/createOriginClient.js').OriginDownload
 *   & ReturnType<typeof sniffFormat> & {sizeBytes: number | null, isWhole: boolean}>}
 */
export async function sampleResource(origin, url) {
  const response =
    guessFormat(url, null).format === 'hls'
      ? await origin.download(url, PLAYLIST_SAMPLE_BYTES)
      : await downloadFirstBytes(origin, url);
  const sizeBytes = getBodyRange(response)?.size ?? null;
  const isPartial =
    response.status === 206 && sizeBytes !== response.bytes.length;
  return {
    ...response,
    ...sniffFormat(response.bytes),
    sizeBytes,
    isWhole: !response.isTruncated && !isPartial,
  };
}

import {hasM3uHeader} from '../../formats/hls.js';
import {parseHlsMaster, reduceHlsMaster} from '../../formats/hlsMaster.js';
import {decodePlaylist} from './createOriginClient.js';
import {resolvePlaylist} from './resolvePlaylist.js';

const MAX_CHECKED_COUNT = 16;
const HEADER_BYTES = 256;
// The TV waits for the master playlist meanwhile.
const CHECK_TIMEOUT_MS = 5000;

const isPlaylistAt = (origin, url) =>
  origin.download(url, HEADER_BYTES, {timeoutMs: CHECK_TIMEOUT_MS}).then(
    ({bytes}) => hasM3uHeader(decodePlaylist(bytes)),
    () => false,
  );

/**
 * A TV may give up on a master playlist when the variant that it starts with fails.
 *
 * @param {import('./createOriginClient.js').OriginClient} origin
 * @param {{text: string, url: string}} playlist
 * @returns {Promise<string>} Its text without the variants that do not answer, unless none does.
 */
export async function removeDeadVariants(origin, playlist) {
  const text = resolvePlaylist(playlist);
  const urls = (parseHlsMaster(text)?.variants ?? [])
    .slice(0, MAX_CHECKED_COUNT)
    .map(({url}) => url);
  const results = await Promise.all(urls.map(url => isPlaylistAt(origin, url)));
  const excludedUrls = urls.filter((_, index) => !results[index]);
  return reduceHlsMaster(text, {excludedUrls});
}

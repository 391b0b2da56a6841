import {findDefaultAudio, parseHlsMaster} from '../../formats/hlsMaster.js';
import {DeliveryError} from '../../server/DeliveryError.js';
import {resolvePlaylist} from '../../server/origin/resolvePlaylist.js';
import {isSelfContained} from '../../server/routes/createJoinedRoute.js';
import {
  loadMediaPlaylist,
  readMediaPlaylist,
  tryVariants,
} from './loadMediaPlaylist.js';

// A joined stream cannot adapt, and every smart TV decodes this height.
const MAX_DEFAULT_HEIGHT = 1080;

/** The variants that hold their own audio, the most suitable first. */
function rankVariants(master, qualityId) {
  const variants = master.variants.filter(
    variant => !findDefaultAudio(master, variant)?.url,
  );
  if (variants.length === 0) {
    throw new DeliveryError('unsupportedHls', 'The audio is a separate stream');
  }
  return [
    ...new Set([
      ...variants.filter(variant => variant.qualityId === qualityId),
      ...variants.filter(({height}) => height && height <= MAX_DEFAULT_HEIGHT),
      ...variants,
    ]),
  ];
}

async function loadVariant(origin, {url}, variables) {
  const loadPlaylist = () => loadMediaPlaylist(origin, url, variables);
  return {playlist: await loadPlaylist(), loadPlaylist};
}

function findStart(segments, startSec) {
  let index = 0;
  let offsetSec = 0;
  while (
    index < segments.length - 1 &&
    offsetSec + segments[index].durationSec <= startSec
  ) {
    offsetSec += segments[index].durationSec;
    index += 1;
  }
  return {index, offsetSec};
}

/**
 * Chooses the variant and the first segment of a joined stream.
 *
 * @param {import('../../server/origin/createOriginClient.js').OriginClient} origin
 * @param {string} url
 * @param {{qualityId?: string | null, startSec?: number}} options
 * @throws {DeliveryError} `unsupportedHls` unless the segments are clear and hold their own audio.
 */
export async function planJoinedStream(origin, url, {qualityId, startSec = 0}) {
  const variables = new Map();
  const text = resolvePlaylist(await origin.downloadPlaylist(url), {variables});
  const master = parseHlsMaster(text);
  const {playlist, loadPlaylist} = master
    ? await tryVariants(rankVariants(master, qualityId), variant =>
        loadVariant(origin, variant, variables),
      )
    : {
        playlist: readMediaPlaylist(text),
        loadPlaylist: () => loadMediaPlaylist(origin, url, variables),
      };
  const {segments, isLive} = playlist;
  if (playlist.isProtected) {
    throw new DeliveryError('protected', 'The playlist has a DRM key');
  }
  if (!segments.every(isSelfContained)) {
    throw new DeliveryError('unsupportedHls', 'The segments are not clear TS');
  }
  const {index, offsetSec} = findStart(segments, isLive ? 0 : startSec);
  return {
    isLive,
    // A TV tells the end from its stop button by this duration.
    durationSec: isLive ? null : playlist.durationSec - offsetSec,
    offsetSec,
    segments: segments.slice(index),
    loadPlaylist,
  };
}

import {forEachSliced} from '../../utils/forEachSliced.js';
import {matchChannels} from './guideMatching.js';

/**
 * @typedef {import('../../formats/xmltv.js').Programme} Programme
 * @typedef {Map<string, Programme[]>} Guide Programmes by channel id, in order of time.
 */

/**
 * @param {import('../playlistTypes.js').Channel[]} channels
 * @param {{channels: {id: string, names: string[]}[], programmes: Programme[]}} listing
 * @returns {Promise<Guide>} Only the channels that have programmes.
 */
export async function buildGuide(channels, listing) {
  const programmesByGuideId = new Map();
  await forEachSliced(listing.programmes, programme => {
    const programmes = programmesByGuideId.get(programme.channelTvgId);
    if (programmes) {
      programmes.push(programme);
    } else {
      programmesByGuideId.set(programme.channelTvgId, [programme]);
    }
  });

  const namesById = new Map();
  await forEachSliced(listing.channels, ({id, names}) =>
    namesById.set(id, [...(namesById.get(id) ?? []), ...names]),
  );
  const guideChannels = [];
  await forEachSliced([...programmesByGuideId.keys()], id => {
    programmesByGuideId.get(id).sort((a, b) => a.start - b.start);
    guideChannels.push({id, names: namesById.get(id) ?? []});
  });

  const guide = new Map();
  const guideIdByChannelId = await matchChannels(channels, guideChannels);
  guideIdByChannelId.forEach((guideId, channelId) =>
    guide.set(channelId, programmesByGuideId.get(guideId)),
  );
  return guide;
}

/**
 * Of overlapping programmes, the one that started last is on.
 *
 * @param {Programme[] | undefined} programmes
 * @param {number} nowMs
 * @returns {Programme | null}
 */
export function findCurrentProgramme(programmes, nowMs) {
  return (
    programmes?.findLast(({start, stop}) => start <= nowMs && nowMs < stop) ??
    null
  );
}

/** @returns {number} From 0 to 1 while `programme` is on. */
export const getProgrammeProgress = ({start, stop}, nowMs) =>
  (nowMs - start) / (stop - start);

/**
 * Clips programmes to a time range and to the start of the next one.
 *
 * @param {Programme[]} programmes
 * @returns {{programme: Programme, fromMs: number, toMs: number}[]} Slots that do not overlap.
 */
export function layOutProgrammes(programmes, fromMs, toMs) {
  return programmes
    .map((programme, index) => ({
      programme,
      fromMs: Math.max(programme.start, fromMs),
      toMs: Math.min(
        programme.stop,
        programmes[index + 1]?.start ?? toMs,
        toMs,
      ),
    }))
    .filter(slot => slot.fromMs < slot.toMs);
}

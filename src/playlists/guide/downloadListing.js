import {parseXmltv} from '../../formats/xmltv.js';
import {forEachSliced} from '../../utils/forEachSliced.js';
import {downloadChunks} from '../import/downloadChunks.js';
import {createGuideFilter} from './guideMatching.js';

const HOUR_MS = 60 * 60 * 1000;
/** The Guide shows this long before and after now. */
export const GUIDE_SPAN_MS = 12 * HOUR_MS;
export const GUIDE_MAX_AGE_MS = 6 * HOUR_MS;
/** A listing covers the Guide's whole span until it is stale. */
export const LISTING_SPAN_MS = GUIDE_SPAN_MS + GUIDE_MAX_AGE_MS;

const MAX_PROGRAMME_COUNT = 500_000;
// Shared equally among the programmes, to bound memory and storage.
const MAX_TOTAL_DESCRIPTION_LENGTH = 30_000_000;

const getDeviceLanguage = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0];

function shortenDescriptions(programmes) {
  const maxLength = Math.floor(
    MAX_TOTAL_DESCRIPTION_LENGTH / programmes.length,
  );
  return forEachSliced(programmes, programme => {
    if (programme.desc?.length > maxLength) {
      programme.desc = `${programme.desc.slice(0, maxLength).trimEnd()}…`;
    }
  });
}

/**
 * Downloads the part of a guide that `channels` need around `nowMs`.
 *
 * @returns {ReturnType<typeof parseXmltv>}
 */
export async function downloadListing({fetch, url, signal, channels, nowMs}) {
  const shouldKeepChannel = await createGuideFilter(channels);
  const listing = await downloadChunks({fetch, url, signal}, ({chunks}) =>
    parseXmltv(chunks, {
      fromMs: nowMs - GUIDE_SPAN_MS,
      toMs: nowMs + LISTING_SPAN_MS,
      shouldKeepChannel,
      language: getDeviceLanguage(),
      maxProgrammeCount: MAX_PROGRAMME_COUNT,
    }),
  );
  await shortenDescriptions(listing.programmes);
  return listing;
}

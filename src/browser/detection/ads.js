// Recognises ad clips by their URLs. The detection script recognises the rest
// by their markup and by VAST responses.
import {parseHttpUrl} from '../../utils/urls.js';
import {isBlockedUrl} from '../blocking/blocklist.js';

const AD_HOST = /^(ads?|adserver)\d*\..+\./;
// Not `/ad/`: hashed storage paths contain it.
const AD_PATH =
  /\/(ads|adverts?|vast|vpaid)\/|[/_-](pre|mid|post)-?roll[\d/_.-]|\/(ad|advert)([-_]?\d+s?)?\.\w+$/i;
// Players load one of these to unlock autoplay or to cancel a download.
const PLACEHOLDER_PATH = /\/(blank|empty|silence)\.\w+$/i;
const MAX_AD_DURATION_SEC = 180;

/** @typedef {import('./pageMedia.js').Page} Page */

const hasAdName = url =>
  url !== null && (AD_HOST.test(url.hostname) || AD_PATH.test(url.pathname));

/**
 * @param {Page} page
 * @param {import('./pageMedia.js').FrameReport} report
 * @returns {boolean} Whether the media or its frame comes from a blocklisted host.
 */
export function isFromAdHost(page, {url, source, frameUrl}) {
  // A user who opens an ad company's own site expects its videos.
  if (source === 'document' || isBlockedUrl(page.url)) {
    return false;
  }
  return (
    isBlockedUrl(url) || (frameUrl !== undefined && isBlockedUrl(frameUrl))
  );
}

/**
 * @param {Page} page
 * @param {URL} mediaUrl
 * @returns {boolean} Whether `mediaUrl` is named like an ad clip or an empty clip.
 */
export function hasSuspectName(page, mediaUrl) {
  // On a page under `/ads/`, such as a classified ad, the name says nothing.
  const isAdName = hasAdName(mediaUrl) && !hasAdName(parseHttpUrl(page.url));
  return isAdName || PLACEHOLDER_PATH.test(mediaUrl.pathname);
}

/**
 * @param {import('./pageMedia.js').Candidate} candidate
 * @returns {boolean} Whether its name is suspect, and nothing shows it to be content.
 */
export function isSuspectedAd({isNameSuspect, report, probe}) {
  const isContent =
    report.isInMetadata ||
    probe?.isLive ||
    (probe?.durationSec ?? report.durationSec) > MAX_AD_DURATION_SEC;
  return isNameSuspect && !isContent;
}

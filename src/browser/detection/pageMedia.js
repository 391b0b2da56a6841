import {createId} from '../../utils/createId.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {hasSuspectName, isFromAdHost} from './ads.js';
import {
  getFormatFromUrl,
  getRenditionStem,
  getUrlKey,
  isAudioUrl,
  isManifestFormat,
} from './mediaUrls.js';
import {getSourceRank, mergeReports, omitAbsentFields} from './protocol.js';
import {getTitleFromUrl} from './videoTitles.js';

export const MAX_CANDIDATE_COUNT = 120;
const MAX_EXCLUDED_KEY_COUNT = 2000;
const MAX_GROUP_COUNT = 8;
// The fields of a report that determine a candidate's request.
const REQUEST_FIELDS = ['url', 'frameUrl', 'source', 'format', 'userAgent'];

/**
 * @typedef {import('./detectionTypes.js').MediaReport & {frameUrl?: string, userAgent?: string}} FrameReport
 *
 * @typedef {object} Candidate A URL that may become a row, or part of one.
 * @property {string} key
 * @property {string} renditionStem
 * @property {string | undefined} fileTitle
 * @property {URL | null} parsedUrl Null for a `blob:` URL.
 * @property {boolean} isNameSuspect Its URL is named like an ad clip or an empty clip.
 * @property {FrameReport} report Every report of the URL, merged.
 * @property {Record<string, string>} headers
 * @property {Set<string>} groupIds
 * @property {string} id
 * @property {string | null} rowId The row that it was last listed in.
 * @property {boolean} isProbeStarted
 * @property {import('../../casting/delivery/deliveryTypes.js').ProbeResult | null} probe
 * @property {string[]} probedKeys The keys of the probe's final URL and child playlists.
 *
 * @typedef {object} Page The media of one page view.
 * @property {string} key From `getPageKey`.
 * @property {string} url
 * @property {import('./detectionTypes.js').PageMessage | null} info Null until the page's script has announced it.
 * @property {Map<string, Candidate>} candidates By key, in order of discovery.
 * @property {Map<string, {isPermanent: boolean}>} exclusions By key.
 */

/**
 * @param {string} key
 * @param {string} url
 * @returns {Page}
 */
export function createPage(key, url) {
  return {key, url, info: null, candidates: new Map(), exclusions: new Map()};
}

function createHeaders(parsedUrl, {source, format, frameUrl, userAgent}) {
  const headers = userAgent ? {'user-agent': userAgent} : {};
  const frame = frameUrl ? parseHttpUrl(frameUrl) : null;
  if (!frame || !parsedUrl) {
    return headers;
  }
  headers.referer = frame.origin + frame.pathname + frame.search;
  // Browsers send Origin with a script's cross-origin request, not an element's.
  const isScriptRequest = source === 'network' || format === 'hls';
  if (isScriptRequest && frame.origin !== parsedUrl.origin) {
    headers.origin = frame.origin;
  }
  return headers;
}

function isExcluded(page, key, {source}) {
  const exclusion = page.exclusions.get(key);
  return (
    exclusion !== undefined && (exclusion.isPermanent || source === 'request')
  );
}

/** Evicts the last of the weakest candidates, unless `report` is weaker still. */
function evictCandidateFor(page, report) {
  const weakest = [...page.candidates.values()].reduce((result, candidate) =>
    getSourceRank(candidate.report) >= getSourceRank(result.report)
      ? candidate
      : result,
  );
  const isReplaceable =
    getSourceRank(weakest.report) > getSourceRank(report) ||
    (report.hasPlayed && !weakest.report.hasPlayed);
  return isReplaceable && page.candidates.delete(weakest.key);
}

function createCandidate(page, key, parsedUrl, firstReport) {
  const format = parsedUrl ? getFormatFromUrl(parsedUrl) : undefined;
  const report = {...omitAbsentFields({format}), ...firstReport};
  return {
    key,
    renditionStem: getRenditionStem(key),
    fileTitle: parsedUrl ? getTitleFromUrl(parsedUrl) : undefined,
    parsedUrl,
    // A URL that the user opened is never an ad.
    isNameSuspect:
      parsedUrl !== null &&
      report.source !== 'document' &&
      hasSuspectName(page, parsedUrl),
    report,
    headers: createHeaders(parsedUrl, report),
    groupIds: new Set(report.groupId ? [report.groupId] : []),
    id: createId(),
    rowId: null,
    isProbeStarted: false,
    probe: null,
    probedKeys: [],
  };
}

function updateCandidate(candidate, update) {
  const previous = candidate.report;
  const report = mergeReports(previous, update);
  candidate.report = report;
  if (update.groupId && candidate.groupIds.size < MAX_GROUP_COUNT) {
    candidate.groupIds.add(update.groupId);
  }

  const hasRequestChanged = REQUEST_FIELDS.some(
    name => report[name] !== previous[name],
  );
  if (hasRequestChanged) {
    candidate.headers = createHeaders(candidate.parsedUrl, report);
    // A fresh token or the playing frame's Referer may be accepted.
    if (candidate.probe?.errorCode) {
      candidate.probe = null;
      candidate.isProbeStarted = false;
    }
  }
}

/**
 * @param {Page} page
 * @param {FrameReport} report Already validated.
 */
export function addReport(page, report) {
  const parsedUrl = parseHttpUrl(report.url);
  const key = parsedUrl ? getUrlKey(parsedUrl) : report.url;
  if (
    isExcluded(page, key, report) ||
    isFromAdHost(page, report) ||
    (parsedUrl && isAudioUrl(parsedUrl) && !isManifestFormat(report.format))
  ) {
    return;
  }
  const candidate = page.candidates.get(key);
  if (candidate) {
    updateCandidate(candidate, report);
  } else if (
    page.candidates.size < MAX_CANDIDATE_COUNT ||
    evictCandidateFor(page, report)
  ) {
    page.candidates.set(key, createCandidate(page, key, parsedUrl, report));
  }
}

/**
 * @param {Page} page
 * @param {import('./detectionTypes.js').MediaExcludedMessage} message
 */
export function excludeMedia(page, {urlKeys, isPermanent}) {
  for (const key of urlKeys) {
    page.candidates.delete(key);
    if (!page.exclusions.get(key)?.isPermanent) {
      page.exclusions.set(key, {isPermanent});
    }
    if (page.exclusions.size > MAX_EXCLUDED_KEY_COUNT) {
      page.exclusions.delete(page.exclusions.keys().next().value);
    }
  }
}

/**
 * @param {Candidate} candidate
 * @param {import('../../casting/delivery/deliveryTypes.js').ProbeResult} probe
 */
export function setProbeResult(candidate, probe) {
  candidate.probe = probe;
  // A dead link may redirect to an error page that other dead links share.
  const isMedia = !probe.errorCode && probe.format !== 'notMedia';
  candidate.probedKeys = (isMedia ? [probe.finalUrl, ...probe.childUrls] : [])
    .map(url => parseHttpUrl(url))
    .filter(Boolean)
    .map(getUrlKey);
}

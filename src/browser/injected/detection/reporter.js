// Remembers this frame's findings, and posts each only when it changes.
import {getUrlKey} from '../../detection/mediaUrls.js';
import {
  hasStrongEvidence,
  mergeReports,
  omitAbsentFields,
} from '../../detection/protocol.js';
import {isMainFrame, resolveUrl} from './frame.js';
import {runLater} from './hooks.js';
import {discardQueuedReports, postExclusion, queueReport} from './outbox.js';

const MAX_WEAK_FINDING_COUNT = 150;
const MAX_FINDING_COUNT = 500;
// Time for a single-page app to remove the previous route's elements.
const ROUTE_RENDER_MS = 400;

/**
 * @typedef {object} Finding
 * @property {import('../../detection/detectionTypes.js').MediaReport} report
 * @property {string} postedJson '' while the app does not list it.
 * @property {number} foundAtMs
 * @property {() => boolean} [isPresent] Whether its element still shows it.
 * @property {boolean} isFromEarlierRoute If so, it is listed only while it is present.
 */

/** @type {Map<string, Finding>} By URL key. */
const findings = new Map();
const excludedKeys = new Set();
let isEverythingExcluded = false;
let routeRenderTimer = 0;

function toKey(url) {
  const parsedUrl = resolveUrl(url);
  return parsedUrl ? getUrlKey(parsedUrl) : url;
}

function isListed({isFromEarlierRoute, isPresent}) {
  // An embedded frame that outlives a navigation keeps what it has found.
  return (
    !isFromEarlierRoute ||
    (routeRenderTimer === 0 && (isPresent?.() ?? !isMainFrame()))
  );
}

function postIfChanged(finding, key) {
  const json = isListed(finding) ? JSON.stringify(finding.report) : '';
  if (json === finding.postedJson) {
    return;
  }
  finding.postedJson = json;
  if (json) {
    queueReport(key, finding.report);
  } else {
    postExclusion([key], {isPermanent: false});
  }
}

/** Makes room, if need be, by forgetting a finding that is no longer listed. */
function reserveFinding(report) {
  const maxCount = hasStrongEvidence(report)
    ? MAX_FINDING_COUNT
    : MAX_WEAK_FINDING_COUNT;
  return (
    findings.size < maxCount ||
    findings.delete(
      [...findings.keys()].find(key => !findings.get(key).postedJson),
    )
  );
}

/**
 * @param {import('../../detection/detectionTypes.js').MediaReport} report
 * @param {() => boolean} [isPresent] Given when an element holds the media.
 */
export function reportMedia(report, isPresent) {
  const key = toKey(report.url);
  if (isEverythingExcluded) {
    excludeMedia([report.url]);
  }
  const isRejected =
    excludedKeys.has(key) || !(findings.has(key) || reserveFinding(report));
  if (isRejected) {
    return;
  }

  const finding = findings.get(key) ?? {postedJson: ''};
  findings.set(key, finding);
  finding.report = mergeReports(finding.report, omitAbsentFields(report));
  finding.foundAtMs = performance.now();
  if (report.source === 'element' || !finding.isPresent) {
    finding.isPresent = isPresent;
  }
  // An element may be left over from the earlier route; a new request is not.
  if (!isPresent) {
    finding.isFromEarlierRoute = false;
  }
  postIfChanged(finding, key);
}

function removeFindings(keys, options) {
  keys.forEach(key => findings.delete(key));
  postExclusion(keys, options);
}

/**
 * Keeps ad clips and segments off the list, whichever frame reports them.
 *
 * @param {string[]} urls
 */
export function excludeMedia(urls) {
  const keys = urls.map(toKey).filter(key => !excludedKeys.has(key));
  for (const key of keys) {
    excludedKeys.add(key);
    if (excludedKeys.size > MAX_FINDING_COUNT) {
      excludedKeys.delete(excludedKeys.values().next().value);
    }
  }
  removeFindings(keys, {isPermanent: true});
}

/** Excludes whatever this frame has found or will find. */
export function excludeAllMedia() {
  isEverythingExcluded = true;
  excludeMedia([...findings.values()].map(({report}) => report.url));
}

/**
 * Takes `urls` off the list until they are reported again.
 *
 * @param {string[]} urls
 */
export function withdrawMedia(urls) {
  removeFindings(urls.map(toKey), {isPermanent: false});
}

/** Lists or withdraws what earlier routes found, by whether it is present now. */
export function refreshEarlierFindings() {
  findings.forEach((finding, key) => {
    if (finding.isFromEarlierRoute) {
      postIfChanged(finding, key);
    }
  });
}

/**
 * Starts over after a navigation that kept this document, since the app has
 * emptied its list.
 *
 * @param {(finding: Finding) => boolean} belongsToNewRoute
 */
export function restartReports(belongsToNewRoute) {
  clearTimeout(routeRenderTimer);
  routeRenderTimer = runLater(() => {
    routeRenderTimer = 0;
    refreshEarlierFindings();
  }, ROUTE_RENDER_MS);

  discardQueuedReports();
  postExclusion([...excludedKeys], {isPermanent: true});
  findings.forEach((finding, key) => {
    finding.isFromEarlierRoute = !belongsToNewRoute(finding);
    finding.postedJson = '';
    postIfChanged(finding, key);
  });
}

// Posts each finding once, batched, and again only when it changes.
import {getUrlKey, isAdUrl} from '../../detection/mediaUrls.js';
import {
  MAX_LIST_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_URL_LENGTH,
  hasStrongEvidence,
  mergeReports,
  omitAbsentFields,
} from '../../detection/protocol.js';
import {postToApp} from '../bridge.js';
import {getFrameUrl, isMainFrame, resolveUrl} from './frame.js';
import {isolateErrors, runLater} from './hooks.js';

const MAX_WEAK_FINDING_COUNT = 150;
const MAX_FINDING_COUNT = 500;
const MAX_BATCH_LENGTH = MAX_MESSAGE_LENGTH - 2 * MAX_URL_LENGTH;
// Time for a single-page app to remove the previous route's elements.
const ROUTE_RENDER_MS = 400;
// Players load one of these to unlock autoplay or to cancel a download.
const PLACEHOLDER_PATH = /\/(blank|empty|silence)\.\w+$/i;

/**
 * @typedef {object} Finding
 * @property {import('../../detection/detectionTypes.js').MediaReport} report
 * @property {string} postedJson
 * @property {number} foundAtMs
 * @property {() => boolean} [isPresent] Whether its element still shows it.
 * @property {'current' | 'suspended' | 'carried'} state A navigation suspends
 *   it; it is carried to the new page for as long as it is present.
 */

/** @type {Map<string, Finding>} By URL key. */
const findings = new Map();
const excludedKeys = new Set();
const changedKeys = new Set();
let carryTimer = 0;

function toKey(url) {
  const parsedUrl = resolveUrl(url);
  return parsedUrl ? getUrlKey(parsedUrl) : url;
}

function postInBatches(items, createMessage) {
  let batch = [];
  let batchLength = 0;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length + 1;
    const isFull =
      batch.length === MAX_LIST_LENGTH ||
      (batch.length > 0 && batchLength + itemLength > MAX_BATCH_LENGTH);
    if (isFull) {
      postToApp(createMessage(batch));
      batch = [];
      batchLength = 0;
    }
    batch.push(item);
    batchLength += itemLength;
  }
  if (batch.length > 0) {
    postToApp(createMessage(batch));
  }
}

const postChanges = isolateErrors(() => {
  const reports = [];
  for (const key of changedKeys) {
    const finding = findings.get(key);
    const json = finding && JSON.stringify(finding.report);
    if (finding?.state !== 'suspended' && json !== finding?.postedJson) {
      finding.postedJson = json;
      reports.push(finding.report);
    }
  }
  changedKeys.clear();
  postInBatches(reports, media => ({
    type: 'mediaFound',
    frameUrl: getFrameUrl(),
    userAgent: navigator.userAgent,
    media,
  }));
});

function markChanged(key) {
  if (changedKeys.size === 0) {
    Promise.resolve().then(postChanges);
  }
  changedKeys.add(key);
}

function isUnwanted(parsedUrl, {source}) {
  return (
    source !== 'document' &&
    (isAdUrl(parsedUrl) || PLACEHOLDER_PATH.test(parsedUrl.pathname))
  );
}

/**
 * @param {import('../../detection/detectionTypes.js').MediaReport} report
 * @param {() => boolean} [isPresent]
 */
export function reportMedia(report, isPresent) {
  const parsedUrl = resolveUrl(report.url);
  const key = parsedUrl ? getUrlKey(parsedUrl) : report.url;
  if (excludedKeys.has(key) || (parsedUrl && isUnwanted(parsedUrl, report))) {
    return;
  }
  const maxCount = hasStrongEvidence(report)
    ? MAX_FINDING_COUNT
    : MAX_WEAK_FINDING_COUNT;
  if (!findings.has(key) && findings.size >= maxCount) {
    return;
  }

  const finding = findings.get(key) ?? {postedJson: '', state: 'current'};
  finding.report = mergeReports(finding.report, omitAbsentFields(report));
  finding.foundAtMs = performance.now();
  if (report.source === 'element' || !finding.isPresent) {
    finding.isPresent = isPresent;
  }
  // The previous route's player keeps reporting until it is removed.
  if (!isPresent) {
    finding.state = 'current';
  }
  findings.set(key, finding);
  markChanged(key);
}

function postExclusion(keys, isPermanent) {
  keys.forEach(key => findings.delete(key));
  postInBatches(keys, urlKeys => ({
    type: 'mediaExcluded',
    urlKeys,
    isPermanent,
  }));
}

/**
 * Keeps ad clips and segments off the list, whichever frame reports them.
 *
 * @param {string[]} urls
 */
export function excludeMedia(urls) {
  const keys = urls.map(toKey).filter(key => !excludedKeys.has(key));
  keys.forEach(key => excludedKeys.add(key));
  postExclusion(keys, true);
}

/**
 * Takes `urls` off the list until they are reported again.
 *
 * @param {string[]} urls
 */
export function withdrawMedia(urls) {
  postExclusion(urls.map(toKey), false);
}

// An embedded frame that outlives a navigation keeps what it has found.
const isStillPresent = ({isPresent}) => isPresent?.() ?? !isMainFrame();

/** Withdraws what was carried over a navigation and has since left the page. */
export function withdrawDepartedMedia() {
  const keys = [...findings.keys()].filter(key => {
    const finding = findings.get(key);
    return finding.state === 'carried' && !isStillPresent(finding);
  });
  postExclusion(keys, false);
}

function carrySuspendedFindings() {
  for (const [key, finding] of findings) {
    if (finding.state === 'suspended' && isStillPresent(finding)) {
      finding.state = 'carried';
      markChanged(key);
    } else if (finding.state === 'suspended') {
      findings.delete(key);
    }
  }
}

/**
 * Starts over after a navigation that kept this document, since the app has
 * emptied its list.
 *
 * @param {(finding: Finding) => boolean} belongsToNewPage Selects findings to post again at once.
 */
export function restartReports(belongsToNewPage) {
  postExclusion([...excludedKeys], true);
  for (const [key, finding] of findings) {
    finding.postedJson = '';
    finding.state = belongsToNewPage(finding) ? 'current' : 'suspended';
    markChanged(key);
  }
  clearTimeout(carryTimer);
  carryTimer = runLater(carrySuspendedFindings, ROUTE_RENDER_MS);
}

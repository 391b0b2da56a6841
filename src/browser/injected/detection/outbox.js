// Posts media messages in batches that the app's size and rate limits accept.
import {
  MAX_LIST_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_URL_LENGTH,
} from '../../detection/protocol.js';
import {postToApp} from '../bridge.js';
import {getFrameUrl} from './frame.js';
import {isolateErrors, runLater} from './hooks.js';

/** @typedef {import('../../detection/detectionTypes.js').MediaReport} MediaReport */

const MAX_BATCH_LENGTH = MAX_MESSAGE_LENGTH - 2 * MAX_URL_LENGTH;
// Leaves room for a report's two lists and two URLs.
const MAX_FIELD_LENGTH = MAX_BATCH_LENGTH / 4;
const MIN_FLUSH_INTERVAL_MS = 50;

/** @type {Map<string, MediaReport>} By URL key, or by URL for an early report. */
const queuedReports = new Map();
let isHeld = false;
let nextFlushAtMs = 0;

/** Splits `items` by count and by the length of their JSON. */
function splitIntoBatches(items, maxLength) {
  const batches = [];
  let batchLength = Infinity;
  for (const item of items) {
    const itemLength = JSON.stringify(item).length + 1;
    const isFull =
      batchLength + itemLength > maxLength ||
      batches[batches.length - 1].length === MAX_LIST_LENGTH;
    if (isFull) {
      batches.push([]);
      batchLength = 0;
    }
    batches[batches.length - 1].push(item);
    batchLength += itemLength;
  }
  return batches;
}

const truncateList = items =>
  items && splitIntoBatches(items, MAX_FIELD_LENGTH)[0];

const flushReports = isolateErrors(() => {
  if (isHeld || queuedReports.size === 0) {
    return;
  }
  nextFlushAtMs = performance.now() + MIN_FLUSH_INTERVAL_MS;
  const reports = [...queuedReports.values()].map(report => ({
    ...report,
    childKeys: truncateList(report.childKeys),
    subtitleTracks: truncateList(report.subtitleTracks),
  }));
  queuedReports.clear();
  splitIntoBatches(reports, MAX_BATCH_LENGTH).forEach(media =>
    postToApp({
      type: 'mediaFound',
      frameUrl: getFrameUrl(),
      userAgent: navigator.userAgent,
      media,
    }),
  );
});

function scheduleFlush() {
  const delayMs = nextFlushAtMs - performance.now();
  if (delayMs > 0) {
    runLater(flushReports, delayMs);
  } else {
    Promise.resolve().then(flushReports);
  }
}

/**
 * Posts `report` when the running script ends, with any others queued by then,
 * but no sooner than MIN_FLUSH_INTERVAL_MS after the previous reports.
 *
 * @param {string} key
 * @param {MediaReport} report
 */
export function queueReport(key, report) {
  if (queuedReports.size === 0) {
    scheduleFlush();
  }
  queuedReports.set(key, report);
}

export function discardQueuedReports() {
  queuedReports.clear();
}

/**
 * @param {string[]} keys
 * @param {{isPermanent: boolean}} options
 */
export function postExclusion(keys, {isPermanent}) {
  keys.forEach(key => queuedReports.delete(key));
  splitIntoBatches(keys, MAX_BATCH_LENGTH).forEach(urlKeys =>
    postToApp({type: 'mediaExcluded', urlKeys, isPermanent}),
  );
}

export function holdReports() {
  isHeld = true;
}

export function releaseReports() {
  isHeld = false;
  flushReports();
}

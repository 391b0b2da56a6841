// Scans the document and its shadow trees when they change. Players announce
// themselves through events, so this only looks for details and for media that
// is not loading, and can afford to wait.
import {clamp} from '../../../utils/clamp.js';
import {scanGlobalVariables} from './globalConfig.js';
import {isolateErrors, runLater} from './hooks.js';
import {scanElement, scanMediaDocument} from './markup.js';
import {postPageInfo} from './pageInfo.js';
import {listenForMediaEvents} from './playerEvents.js';
import {releaseRemovedPlayers} from './players.js';
import {refreshEarlierFindings} from './reporter.js';
import {watchUnseenPlayers} from './resourceTiming.js';
import {observeShadowRoots, walkTrees} from './shadowTrees.js';

// The first scan follows the load event, unless the page takes longer than this.
const MAX_LOAD_WAIT_MS = 1000;
// The next waits this many times the last one's duration, which keeps scanning
// under 1% of the main thread's time.
const SCAN_INTERVAL_FACTOR = 120;
const MIN_SCAN_INTERVAL_MS = 100;
const MAX_SCAN_INTERVAL_MS = 5000;
const MAX_IDLE_WAIT_MS = 500;
const OBSERVER_OPTIONS = {childList: true, attributes: true, subtree: true};

const knownShadowRoots = new WeakSet();
const scanElementSafely = isolateErrors(scanElement);
let changeObserver = null;
let scanTimer = 0;
let nextScanAtMs = 0;

function listenToShadowRoot(root) {
  if (!knownShadowRoots.has(root)) {
    knownShadowRoots.add(root);
    listenForMediaEvents(root);
  }
}

function scanDocument() {
  const startMs = performance.now();
  scanTimer = 0;
  postPageInfo();
  changeObserver ??= new MutationObserver(handleChange);
  changeObserver.observe(document, OBSERVER_OPTIONS);
  walkTrees(document, scanElementSafely, root => {
    changeObserver.observe(root, OBSERVER_OPTIONS);
    // A declarative shadow root is not made through attachShadow.
    listenToShadowRoot(root);
  });
  releaseRemovedPlayers();
  refreshEarlierFindings();
  const endMs = performance.now();
  nextScanAtMs =
    endMs +
    clamp(
      (endMs - startMs) * SCAN_INTERVAL_FACTOR,
      MIN_SCAN_INTERVAL_MS,
      MAX_SCAN_INTERVAL_MS,
    );
}

function scanLoadedDocument() {
  scanMediaDocument();
  scanDocument();
  watchUnseenPlayers();
  scanGlobalVariables();
}

function scheduleScan(scan, delayMs) {
  clearTimeout(scanTimer);
  scanTimer = runLater(() => {
    // Safari has no requestIdleCallback.
    if (window.requestIdleCallback) {
      requestIdleCallback(isolateErrors(scan), {timeout: MAX_IDLE_WAIT_MS});
    } else {
      scan();
    }
  }, delayMs);
}

function handleChange() {
  // One change is enough to know; recording the rest would slow the page.
  changeObserver?.disconnect();
  if (scanTimer === 0) {
    scheduleScan(scanDocument, nextScanAtMs - performance.now());
  }
}

function handleLoadProgress() {
  const isLoaded = document.readyState === 'complete';
  scheduleScan(scanLoadedDocument, isLoaded ? 0 : MAX_LOAD_WAIT_MS);
}

/** Idempotent. Call again when the window gets another document. */
export function watchDocument() {
  document.addEventListener('readystatechange', handleLoadProgress);
  if (scanTimer === 0) {
    handleLoadProgress();
  }
}

export function watchShadowRoots() {
  observeShadowRoots(root => {
    listenToShadowRoot(root);
    handleChange();
  });
}

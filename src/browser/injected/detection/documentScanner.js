// Scans the document and its shadow trees when they change. Players announce
// themselves through events, so this only looks for media that is not loading,
// and can afford to wait.
import {scanGlobalVariables} from './globalConfig.js';
import {isolateErrors, runLater} from './hooks.js';
import {scanElement, scanMediaDocument} from './markup.js';
import {postPageInfo} from './pageInfo.js';
import {listenForMediaEvents} from './playerEvents.js';
import {releaseRemovedPlayers} from './players.js';
import {refreshEarlierFindings} from './reporter.js';
import {observeShadowRoots, walkTrees} from './shadowTrees.js';

const MIN_SCAN_INTERVAL_MS = 100;
// A scan waits this many times its own duration: under 1% of the main thread.
const SCAN_INTERVAL_FACTOR = 120;
const MAX_SCAN_INTERVAL_MS = 5000;
const MAX_IDLE_WAIT_MS = 1000;
const OBSERVER_OPTIONS = {childList: true, attributes: true, subtree: true};

const knownShadowRoots = new WeakSet();
const scanElementSafely = isolateErrors(scanElement);
let changeObserver = null;
let isScanScheduled = false;
let nextScanAtMs = 0;
let shouldScanGlobals = false;

// Declarative shadow roots are not made through attachShadow.
function watchShadowRoot(root) {
  changeObserver.observe(root, OBSERVER_OPTIONS);
  listenToShadowRoot(root);
}

function listenToShadowRoot(root) {
  if (!knownShadowRoots.has(root)) {
    knownShadowRoots.add(root);
    listenForMediaEvents(root);
  }
}

function scanDocument() {
  const startMs = performance.now();
  isScanScheduled = false;
  postPageInfo();
  scanMediaDocument();
  changeObserver.observe(document, OBSERVER_OPTIONS);
  walkTrees(document, scanElementSafely, watchShadowRoot);
  releaseRemovedPlayers();
  refreshEarlierFindings();
  if (shouldScanGlobals) {
    shouldScanGlobals = false;
    scanGlobalVariables();
  }
  const durationMs = performance.now() - startMs;
  const intervalMs = Math.max(
    MIN_SCAN_INTERVAL_MS,
    durationMs * SCAN_INTERVAL_FACTOR,
  );
  nextScanAtMs = performance.now() + Math.min(intervalMs, MAX_SCAN_INTERVAL_MS);
}

function scheduleScan() {
  // One change is enough to know; recording the rest would slow the page.
  changeObserver.disconnect();
  if (isScanScheduled) {
    return;
  }
  isScanScheduled = true;
  runLater(() => {
    if (window.requestIdleCallback) {
      requestIdleCallback(isolateErrors(scanDocument), {
        timeout: MAX_IDLE_WAIT_MS,
      });
    } else {
      scanDocument();
    }
  }, nextScanAtMs - performance.now());
}

function handleLoadProgress() {
  shouldScanGlobals = true;
  scheduleScan();
}

/** Idempotent. Call again when the window gets another document. */
export function watchDocument() {
  changeObserver ??= new MutationObserver(scheduleScan);
  document.addEventListener('readystatechange', handleLoadProgress);
  if (document.readyState !== 'loading') {
    handleLoadProgress();
  }
}

export function watchShadowRoots() {
  observeShadowRoots(root => {
    listenToShadowRoot(root);
    if (document.readyState !== 'loading') {
      scheduleScan();
    }
  });
}

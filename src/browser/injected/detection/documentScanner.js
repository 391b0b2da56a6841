// Scans the document and its shadow trees when they change. Players announce
// themselves through events, so this only looks for media that is not loading,
// and can afford to wait.
import {sendCommand} from '../frameCommands.js';
import {scanGlobalVariables} from './globalConfig.js';
import {isolateErrors, observeMethod, runLater} from './hooks.js';
import {scanElement, scanMediaDocument} from './markup.js';
import {postPageInfo} from './pageInfo.js';
import {listenForMediaEvents, releaseRemovedPlayers} from './players.js';
import {withdrawDepartedMedia} from './reporter.js';

const MIN_SCAN_INTERVAL_MS = 100;
// A scan waits this many times its own duration: under 1% of the main thread.
const SCAN_INTERVAL_FACTOR = 120;
const MAX_SCAN_INTERVAL_MS = 5000;
const MAX_IDLE_WAIT_MS = 1000;
const OBSERVER_OPTIONS = {childList: true, attributes: true, subtree: true};

const shadowRootByHost = new WeakMap();
const scanElementSafely = isolateErrors(scanElement);
let changeObserver = null;
let isScanScheduled = false;
let nextScanAtMs = 0;
let shouldScanGlobals = false;

/** Calls `onElement` for every element, and `onRoot` for every tree, under `root`. */
function walkTrees(root, onElement, onRoot) {
  onRoot?.(root);
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_ELEMENT);
  let element;
  while ((element = walker.nextNode())) {
    onElement(element);
    const shadowRoot = element.shadowRoot ?? shadowRootByHost.get(element);
    if (shadowRoot) {
      walkTrees(shadowRoot, onElement, onRoot);
    }
  }
}

function watchTree(root) {
  changeObserver.observe(root, OBSERVER_OPTIONS);
  // Declarative shadow roots are not made through attachShadow.
  if (root !== document && !shadowRootByHost.has(root.host)) {
    trackShadowRoot(root);
  }
}

function trackShadowRoot(root) {
  shadowRootByHost.set(root.host, root);
  listenForMediaEvents(root);
}

function scanDocument() {
  const startMs = performance.now();
  isScanScheduled = false;
  postPageInfo();
  scanMediaDocument();
  walkTrees(document, scanElementSafely, watchTree);
  releaseRemovedPlayers();
  withdrawDepartedMedia();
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
  observeMethod(Element.prototype, 'attachShadow', ({result}) => {
    trackShadowRoot(result);
    scheduleScan();
  });
}

/** @param {'pause' | 'pageChanged'} command */
export function sendCommandToFrames(command) {
  // `window.frames` omits frames in shadow trees.
  walkTrees(document, element => {
    if (
      /^(iframe|frame|object)$/.test(element.localName) &&
      element.contentWindow
    ) {
      sendCommand(element.contentWindow, command);
    }
  });
}

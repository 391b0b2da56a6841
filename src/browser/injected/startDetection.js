import {watchBlockedWindows} from './detection/blockedWindows.js';
import {watchDocument, watchShadowRoots} from './detection/documentScanner.js';
import {isMainFrame} from './detection/frame.js';
import {checkAdSlot, listenForCommands} from './detection/frameTree.js';
import {watchBase64Decoding} from './detection/globalConfig.js';
import {
  isolateErrors,
  observeMethod,
  preserveSourceText,
} from './detection/hooks.js';
import {watchNavigation} from './detection/navigation.js';
import {watchNetwork} from './detection/network.js';
import {listenForMediaEvents, watchPlayers} from './detection/playerEvents.js';
import {reportEarlierRequests} from './detection/resourceTiming.js';

const ATTACH_KEY = Symbol.for('beamlet.detection');

/** Idempotent, since a listener is added only once. */
function attachListeners() {
  listenForCommands();
  listenForMediaEvents(window);
  watchDocument();
}

function installHooks() {
  if (isMainFrame()) {
    watchNavigation();
  } else {
    checkAdSlot();
  }
  watchPlayers();
  watchShadowRoots();
  watchNetwork();
  watchBase64Decoding();
  watchBlockedWindows();
  preserveSourceText();
  // Writing a new document erases every listener on the window.
  for (const name of ['open', 'write', 'writeln']) {
    observeMethod(Document.prototype, name, attachListeners);
  }
  reportEarlierRequests();
}

/**
 * Safe to run twice. A frame's first document may hand its window, with the
 * hooks, to the next one; only the listeners are then attached again.
 */
export function startDetection() {
  if (!window[ATTACH_KEY]) {
    Object.defineProperty(window, ATTACH_KEY, {value: attachListeners});
    isolateErrors(installHooks)();
  }
  window[ATTACH_KEY]();
}

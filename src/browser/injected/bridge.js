const RETRY_INTERVAL_MS = 25;
const MAX_RETRY_COUNT = 1200;
const MAX_PENDING_COUNT = 200;

// Captured before the page can replace it.
const {stringify} = JSON;
const pendingMessages = [];
let retryCount = 0;

function findBridge() {
  // iOS defines ReactNativeWebView in the main frame only.
  return typeof window.ReactNativeWebView?.postMessage === 'function'
    ? window.ReactNativeWebView
    : window.webkit?.messageHandlers?.ReactNativeWebView;
}

function flushMessages() {
  const bridge = findBridge();
  while (bridge && pendingMessages.length > 0) {
    bridge.postMessage(pendingMessages.shift());
  }
}

function retryFlush() {
  flushMessages();
  if (pendingMessages.length > 0 && retryCount < MAX_RETRY_COUNT) {
    retryCount += 1;
    setTimeout(retryFlush, RETRY_INTERVAL_MS);
  }
}

/**
 * Posts `message` to the app as JSON. Messages wait, in order, for a bridge
 * that is defined after this script starts.
 *
 * @param {object} message
 */
export function postToApp(message) {
  if (pendingMessages.length < MAX_PENDING_COUNT) {
    pendingMessages.push(stringify(message));
  }
  if (pendingMessages.length === 1) {
    retryFlush();
  } else {
    flushMessages();
  }
}

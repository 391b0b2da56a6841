import {createStore} from 'zustand/vanilla';
import {createRateLimiter} from '../createRateLimiter.js';
import {createProbeQueue} from './createProbeQueue.js';
import {createRows} from './createRows.js';
import {addReport, excludeMedia} from './pageMedia.js';
import {parseMediaRequest} from './parseMediaRequest.js';
import {parseMessage} from './parseMessage.js';
import {omitAbsentFields} from './protocol.js';
import {
  applyNavigation,
  applyPageMessage,
  clearVisiblePage,
  createTab,
  getReportingPage,
} from './tabPages.js';

export const RATE_LIMIT = {burstCount: 200, countPerSec: 20};
const NO_ROWS = [];

function applyMessage(tab, message) {
  const page = getReportingPage(tab);
  if (message.type === 'page') {
    applyPageMessage(tab, message);
  } else if (message.type === 'mediaExcluded') {
    excludeMedia(page, message);
  } else {
    const {frameUrl, userAgent} = message;
    const frame = omitAbsentFields({frameUrl, userAgent});
    message.media.forEach(report => addReport(page, {...report, ...frame}));
  }
}

/**
 * Turns what pages report into each tab's list of videos. Nothing is stored.
 *
 * @param {{streamProbe: import('../../casting/delivery/deliveryTypes.js').StreamProbe}} dependencies
 */
export function createDetection({streamProbe}) {
  /** @type {import('zustand/vanilla').StoreApi<{videosByTabId: Record<string, import('./detectionTypes.js').DetectedVideo[]>}>} */
  const store = createStore(() => ({videosByTabId: {}}));
  const tabs = new Map();
  const rateLimitersByTab = new WeakMap();
  const {startProbes} = createProbeQueue({
    streamProbe,
    tabs,
    onProbed: publishRows,
  });

  function getTab(tabId) {
    if (!tabs.has(tabId)) {
      tabs.set(tabId, createTab(tabId));
    }
    return tabs.get(tabId);
  }

  // One limiter for each kind of input, so that a flood of one spares the rest.
  function takeToken(tab, inputKind) {
    const limiters = rateLimitersByTab.get(tab) ?? {};
    rateLimitersByTab.set(tab, limiters);
    limiters[inputKind] ??= createRateLimiter(RATE_LIMIT);
    return limiters[inputKind]();
  }

  function publishRows(tab) {
    if (tabs.get(tab.id) !== tab) {
      return;
    }
    const {videosByTabId} = store.getState();
    const previousRows = videosByTabId[tab.id] ?? NO_ROWS;
    const rows = createRows(tab, previousRows);
    if (rows !== videosByTabId[tab.id]) {
      store.setState({videosByTabId: {...videosByTabId, [tab.id]: rows}});
    }
  }

  function updateTab(tab, applyChange) {
    const previousPage = tab.visiblePage;
    applyChange();
    if (tab.visiblePage !== previousPage && !tab.visiblePage.info) {
      rateLimitersByTab.delete(tab);
    }
    publishRows(tab);
    startProbes();
  }

  return {
    store,

    /** Call for every navigation event; the list resets when the page differs. */
    handleNavigation(tabId, navigation) {
      const tab = getTab(tabId);
      updateTab(tab, () => applyNavigation(tab, navigation));
    },

    /** Call before a reload. */
    resetTab(tabId) {
      const tab = getTab(tabId);
      updateTab(tab, () => clearVisiblePage(tab));
    },

    /** `data` is untrusted. Anything but a valid detection message is ignored. */
    handleMessage(tabId, data) {
      const message = parseMessage(data);
      const tab = message && getTab(tabId);
      if (tab && takeToken(tab, message.type)) {
        updateTab(tab, () => applyMessage(tab, message));
      }
    },

    /** Call for each request that Android's WebView reports. */
    handleMediaRequest(tabId, request) {
      const report = parseMediaRequest(request);
      const tab = report && getTab(tabId);
      if (tab && takeToken(tab, 'request')) {
        updateTab(tab, () => addReport(tab.visiblePage, report));
      }
    },

    removeTab(tabId) {
      tabs.delete(tabId);
      const videosByTabId = {...store.getState().videosByTabId};
      delete videosByTabId[tabId];
      store.setState({videosByTabId});
    },

    dispose() {
      tabs.clear();
    },
  };
}

import {createStore} from 'zustand/vanilla';
import {createId} from '../../utils/createId.js';

export const MAX_LIVE_PAGE_COUNT = 4;

/**
 * The state of a tab that has a web view.
 *
 * @typedef {object} Page
 * @property {string} viewId A new value replaces the web view.
 * @property {boolean} canGoBack
 * @property {boolean} canGoForward
 * @property {boolean} isLoading
 * @property {number} progress
 * @property {number | null} blockedCount Null where the platform gives none.
 * @property {'load' | 'offline' | 'crash' | null} error After 'crash' no web view is mounted.
 * @property {number | null} crashedAt
 * @property {number} reloadCount The web view reloads after it renders a new value, so the load uses its current props.
 */

/** @returns {Page} */
const createPage = () => ({
  viewId: createId(),
  canGoBack: false,
  canGoForward: false,
  isLoading: true,
  progress: 0,
  blockedCount: null,
  error: null,
  crashedAt: null,
  reloadCount: 0,
});

/**
 * Keeps a page for each of the most recently active tabs that show a URL. Any
 * other tab loads again when it is activated.
 *
 * @param {object} dependencies
 * @param {ReturnType<typeof import('../tabs/createTabs.js').createTabs>} dependencies.tabs
 * @param {ReturnType<typeof import('../detection/createDetection.js').createDetection>} dependencies.detection
 */
export function createPages({tabs, detection}) {
  const store = createStore(() => ({
    /** @type {Record<string, Page>} */
    pageByTabId: {},
  }));
  const viewByTabId = new Map();
  const getPage = tabId => store.getState().pageByTabId[tabId];
  /** Most recently active first. */
  let liveTabIds = [];

  function setLiveTabIds(tabIds) {
    const removedTabIds = liveTabIds.filter(id => !tabIds.includes(id));
    const addedTabIds = tabIds.filter(id => !liveTabIds.includes(id));
    liveTabIds = tabIds;
    if (removedTabIds.length > 0 || addedTabIds.length > 0) {
      const entries = tabIds.map(id => [id, getPage(id) ?? createPage()]);
      store.setState({pageByTabId: Object.fromEntries(entries)});
      removedTabIds.forEach(id => detection.removeTab(id));
      addedTabIds.forEach(id =>
        detection.handleNavigation(id, tabs.getTab(id)),
      );
    }
  }

  function updatePage(tabId, changes) {
    if (getPage(tabId)) {
      store.setState(({pageByTabId}) => ({
        pageByTabId: {...pageByTabId, [tabId]: {...getPage(tabId), ...changes}},
      }));
    }
  }

  return {
    store,
    getPage,
    updatePage,
    /** @returns {import('../../platform/platformTypes.js').WebViewHandle | undefined} */
    getView: tabId => viewByTabId.get(tabId),
    /** @param {import('../../platform/platformTypes.js').WebViewHandle | null} view Null on unmount. */
    setView: (tabId, view) =>
      view ? viewByTabId.set(tabId, view) : viewByTabId.delete(tabId),
    /** Mounts a new web view at the tab's URL. */
    replaceView: (tabId, changes) =>
      updatePage(tabId, {...createPage(), ...changes}),
    discardPage: tabId => setLiveTabIds(liveTabIds.filter(id => id !== tabId)),
    dispose: tabs.store.subscribe(({activeTabId}) => {
      const tabIds = [...new Set([activeTabId, ...liveTabIds])];
      setLiveTabIds(
        tabIds.filter(id => tabs.getTab(id)?.url).slice(0, MAX_LIVE_PAGE_COUNT),
      );
    }),
  };
}

import {createStore} from 'zustand/vanilla';
import {parseJson} from '../../utils/parseJson.js';
import {createFindInPageScript} from '../pageScripts.js';

const MAX_RESULT_MESSAGE_LENGTH = 200;
const CLOSED_STATE = {tabId: null, query: '', matchCount: null, activeIndex: 0};

function parseFindResult(data) {
  const {type, matchCount, activeIndex} =
    parseJson(data, MAX_RESULT_MESSAGE_LENGTH) ?? {};
  const isValid =
    type === 'findResult' &&
    Number.isSafeInteger(matchCount) &&
    Number.isSafeInteger(activeIndex) &&
    matchCount >= 0;
  return isValid ? {matchCount, activeIndex} : null;
}

/**
 * The search of the active tab's page. `tabId` is null while it is closed, and
 * `matchCount` until the page answers. It closes when the page is left.
 *
 * @param {object} dependencies
 * @param {ReturnType<typeof import('../tabs/createTabs.js').createTabs>} dependencies.tabs
 * @param {ReturnType<typeof import('./createPages.js').createPages>} dependencies.pages
 */
export function createFindInPage({tabs, pages}) {
  const store = createStore(() => CLOSED_STATE);
  let searchedUrl = null;

  function runSearch(query, step) {
    const view = pages.getView(store.getState().tabId);
    view?.injectJavaScript(createFindInPageScript({query, step}));
  }

  function close() {
    runSearch('', 0);
    store.setState(CLOSED_STATE);
  }

  return {
    store,
    close,
    open() {
      const {id, url} = tabs.getActiveTab();
      searchedUrl = url;
      store.setState({...CLOSED_STATE, tabId: id});
    },
    setQuery(query) {
      store.setState(query ? {query} : {query, matchCount: null});
      runSearch(query, 0);
    },
    selectNextMatch: () => runSearch(store.getState().query, 1),
    selectPreviousMatch: () => runSearch(store.getState().query, -1),
    handleMessage(tabId, data) {
      const state = store.getState();
      const result =
        state.tabId === tabId && state.query && parseFindResult(data);
      if (result) {
        store.setState(result);
      }
    },
    dispose: tabs.store.subscribe(() => {
      const {tabId} = store.getState();
      const {id, url} = tabs.getActiveTab();
      if (tabId && (id !== tabId || url !== searchedUrl)) {
        close();
      }
    }),
  };
}

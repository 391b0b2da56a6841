import {createEmitter} from '../utils/createEmitter.js';
import {BLOCKED_HOSTS} from './blocking/blocklist.js';
import {createBookmarks} from './createBookmarks.js';
import {createHistory} from './history/createHistory.js';
import {createVisitRecorder} from './history/createVisitRecorder.js';
import {toAsciiUrl} from './internationalHosts.js';
import {createPauseMediaScript} from './pageScripts.js';
import {createFindInPage} from './pages/createFindInPage.js';
import {createNavigation} from './pages/createNavigation.js';
import {createNavigationPolicy} from './pages/createNavigationPolicy.js';
import {createPages} from './pages/createPages.js';
import {createViewListeners} from './pages/createViewListeners.js';
import {createPrivateProfile} from './tabs/createPrivateProfile.js';
import {createTabs} from './tabs/createTabs.js';

/**
 * @param {object} dependencies
 * @param {import('../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 * @param {import('../settings/createSettings.js').Settings} dependencies.settings
 * @param {ReturnType<typeof import('./detection/createDetection.js').createDetection>} dependencies.detection
 * @param {import('../casting/delivery/deliveryTypes.js').StreamProbe} dependencies.streamProbe
 */
export function createBrowserServices(dependencies) {
  const {platform, notices, settings, detection} = dependencies;
  const pageOpened = createEmitter();
  const bookmarks = createBookmarks(dependencies);
  const history = createHistory(dependencies);
  const visits = createVisitRecorder({history});
  const tabs = createTabs(dependencies);
  const pages = createPages({tabs, detection});
  const privateProfile = createPrivateProfile({...dependencies, tabs});
  const navigation = createNavigation({tabs, pages, detection});
  const findInPage = createFindInPage({tabs, pages});
  const policy = createNavigationPolicy({...dependencies, tabs, openTab});
  const viewServices = {tabs, pages, visits, policy, findInPage};

  /**
   * Opens and activates a tab, on the start page unless `fields.url` is given.
   *
   * @param {Partial<import('./tabs/createTabs.js').Tab>} [fields]
   * @returns {Promise<boolean>} False when a private tab is not available.
   */
  async function openTab(fields = {}) {
    if (fields.isPrivate && !(await privateProfile.prepareProfile())) {
      return false;
    }
    tabs.addTab(fields);
    return true;
  }

  /** Opens `url` in a new tab and asks the interface to show it. */
  async function openPage(url, {isPrivate = false} = {}) {
    if (await openTab({url: toAsciiUrl(url) ?? url, isPrivate})) {
      pageOpened.emit();
    }
  }

  const reportFailure = message => () => notices.show({message, isError: true});

  function retryOfflinePage() {
    const page = pages.getPage(tabs.getActiveTab().id);
    if (page?.error === 'offline' && platform.network.getState().isOnline) {
      navigation.reloadPage();
    }
  }

  const unsubscribers = [
    settings.store.subscribe((state, previousState) => {
      if (state.adBlock !== previousState.adBlock) {
        navigation.reloadPage();
      }
      if (state.desktopMode !== previousState.desktopMode) {
        tabs.setStartPageDesktopMode(state.desktopMode);
      }
    }),
    platform.network.subscribe(retryOfflinePage),
    tabs.store.subscribe(retryOfflinePage),
    findInPage.dispose,
    privateProfile.dispose,
    pages.dispose,
    visits.cancelAllVisits,
  ];

  return {
    tabs,
    pages,
    navigation,
    findInPage,
    bookmarks,
    history,
    openTab,
    openPage,
    subscribeToPageOpened: pageOpened.subscribe,
    createViewListeners: view =>
      createViewListeners({platform, detection, ...viewServices}, view),
    pausePageMedia: tabId =>
      pages.getView(tabId)?.injectJavaScript(createPauseMediaScript()),
    closeAllTabs: () => tabs.closeTabs(() => true),
    clearBookmarks: bookmarks.clear,
    clearHistory() {
      visits.cancelAllVisits();
      return history.clear();
    },
    clearSiteData: () =>
      platform.browserEngine
        .clearProfile('default')
        .catch(reportFailure("Couldn't clear cookies and site data")),
    async restore() {
      // Not awaited: iOS compiles the list, which would delay the first screen.
      platform.browserEngine
        .setBlockedHosts(BLOCKED_HOSTS)
        .catch(reportFailure("The ad blocker couldn't start"));
      await Promise.all([tabs.restore(), bookmarks.restore()]);
    },
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

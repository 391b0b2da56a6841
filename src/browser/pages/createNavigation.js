import {getFormatFromUrl} from '../detection/mediaUrls.js';

const LOAD_STARTED = {error: null, isLoading: true, progress: 0};

/**
 * The user's navigation commands. Each acts on the active tab.
 *
 * @param {object} dependencies
 * @param {ReturnType<typeof import('../tabs/createTabs.js').createTabs>} dependencies.tabs
 * @param {ReturnType<typeof import('./createPages.js').createPages>} dependencies.pages
 * @param {ReturnType<typeof import('../detection/createDetection.js').createDetection>} dependencies.detection
 */
export function createNavigation({tabs, pages, detection}) {
  /** @param {string} url HTTP(S). */
  function loadUrl(url) {
    const {id, isPrivate, desktopMode} = tabs.getActiveTab();
    const view = pages.getView(id);
    if (view && getFormatFromUrl(new URL(url))) {
      // A web view that cannot display the media stays on its current page and
      // reports that page's URL again.
      tabs.addTab({url, isPrivate, desktopMode, openerTabId: id});
      return;
    }
    pages.updatePage(id, LOAD_STARTED);
    tabs.updateTab(id, {url, title: '', forwardUrl: null});
    detection.handleNavigation(id, tabs.getTab(id));
    if (view) {
      view.loadUrl(url);
    } else {
      pages.replaceView(id);
    }
  }

  function reloadPage() {
    const {id} = tabs.getActiveTab();
    const page = pages.getPage(id);
    if (page?.error === 'crash') {
      pages.replaceView(id);
    } else if (page) {
      detection.resetTab(id);
      pages.updatePage(id, {
        ...LOAD_STARTED,
        reloadCount: page.reloadCount + 1,
      });
    }
  }

  /**
   * Goes back in the page's history, then to the opener tab or the start page.
   *
   * @returns {boolean} False when the tab already shows the start page.
   */
  function goBack() {
    const {id, url, openerTabId} = tabs.getActiveTab();
    if (!url) {
      return false;
    }
    if (pages.getPage(id).canGoBack) {
      pages.updatePage(id, {error: null});
      pages.getView(id)?.goBack();
    } else if (tabs.getTab(openerTabId)) {
      tabs.closeTab(id);
    } else {
      tabs.updateTab(id, {url: '', title: '', forwardUrl: url});
    }
    return true;
  }

  return {
    loadUrl,
    reloadPage,
    goBack,
    goForward() {
      const {id, forwardUrl} = tabs.getActiveTab();
      if (forwardUrl) {
        loadUrl(forwardUrl);
      } else {
        pages.updatePage(id, {error: null});
        pages.getView(id)?.goForward();
      }
    },
    stopLoading() {
      const {id} = tabs.getActiveTab();
      pages.getView(id)?.stopLoading();
      pages.updatePage(id, {isLoading: false});
    },
    toggleDesktopMode() {
      const {id, desktopMode} = tabs.getActiveTab();
      tabs.updateTab(id, {desktopMode: !desktopMode});
      reloadPage();
    },
  };
}

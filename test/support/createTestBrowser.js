import {createFakeBrowserEngine} from '../../dev/fakes/fakeBrowserEngine.js';
import {createFakeDevice} from '../../dev/fakes/fakeDevice.js';
import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createBrowserServices} from '../../src/browser/createBrowserServices.js';
import {createSettings} from '../../src/settings/createSettings.js';
import {createStorage} from '../../src/storage/createStorage.js';

const createMocks = names =>
  Object.fromEntries(names.map(name => [name, jest.fn()]));

/**
 * The restored browser services, with mocks for detection and the web views.
 *
 * @param {{keyValueStore?: object, browserEngine?: object}} [platformParts]
 */
export async function createTestBrowser({
  keyValueStore = createMemoryKeyValueStore(),
  browserEngine = createFakeBrowserEngine(),
} = {}) {
  const platform = {...createFakeDevice(), keyValueStore, browserEngine};
  const shownNotices = [];
  const notices = {show: notice => shownNotices.push(notice)};
  const storage = createStorage({keyValueStore, notices});
  const dependencies = {
    platform,
    storage,
    notices,
    settings: createSettings({storage}),
    streamProbe: createMocks(['clearPrivateResults']),
    detection: createMocks([
      'handleNavigation',
      'handleMessage',
      'handleMediaRequest',
      'resetTab',
      'removeTab',
    ]),
  };
  const browser = createBrowserServices(dependencies);
  await browser.restore();

  /** Mounts the active tab's web view, as the screen does. */
  function mountView() {
    const tabId = browser.tabs.getActiveTab().id;
    const {viewId} = browser.pages.getPage(tabId);
    const listeners = browser.createViewListeners({tabId, viewId});
    const commands = createMocks([
      'loadUrl',
      'goBack',
      'goForward',
      'stopLoading',
      'injectJavaScript',
    ]);
    browser.pages.setView(tabId, commands);
    return {
      tabId,
      ...commands,
      ...listeners,
      getPage: () => browser.pages.getPage(tabId),
      reportNavigation: state =>
        listeners.onNavigationChange({
          title: '',
          canGoBack: false,
          canGoForward: false,
          isLoading: false,
          ...state,
        }),
    };
  }

  return {
    ...dependencies,
    browser,
    shownNotices,
    mountView,
    getTabUrls: () => browser.tabs.store.getState().tabs.map(tab => tab.url),
    async openView(url, fields) {
      await browser.openTab({url, ...fields});
      return mountView();
    },
    async restartApp() {
      await storage.flushWrites();
      browser.dispose();
      return createTestBrowser({keyValueStore});
    },
  };
}

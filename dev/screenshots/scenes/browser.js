import {
  LONG_TITLE,
  RIGHT_TO_LEFT_TITLE,
  addResumePoints,
  createSampleItem,
  pressButton,
  startCasting,
} from '../actions.js';

const ADDRESS_LABEL = 'Search or enter address';
const HOUR_MS = 3_600_000;

const toPages = rows =>
  rows.map(([title, address]) => ({title, url: `https://${address}`}));
const BOOKMARKS = toPages([
  ['Films', 'films.example/'],
  ['Lectures', 'lectures.example/'],
  ['Nature', 'nature.example/'],
  ['Concerts', 'concerts.example/'],
]);
const VISITED_PAGES = toPages([
  ['', 'archive.example/untitled'],
  ['Northern Fjords', 'films.example/fjords'],
  [RIGHT_TO_LEFT_TITLE, 'sahara.example/2'],
  [LONG_TITLE, 'a-very-long-subdomain.of-the-mountains.example/winter'],
  ['Night sky, part 2', 'lectures.example/sky'],
  ['Harbour camera', 'cams.example/harbour'],
  ['Above the Ridge', 'films.example/ridge'],
]);

const getSiteUrl = (page, path) => new URL(`/site/${path}`, page.url()).href;
const pressMatchingButton = (page, name) =>
  page.getByRole('button', {name}).last().click();
const getAddressInput = page => page.getByPlaceholder(ADDRESS_LABEL);

function addSavedPages(page) {
  return page.evaluate(
    async ({bookmarks, visitedPages, intervalMs}) => {
      const {browser, settings} = window.beamlet.services;
      settings.updateSettings({isFirstRunHintDismissed: true});
      await browser.clearBookmarks();
      bookmarks.forEach(browser.bookmarks.addBookmark);
      const getNowMs = Date.now;
      for (const [index, visitedPage] of visitedPages.entries()) {
        const ageMs = (visitedPages.length - 1 - index) ** 2 * intervalMs;
        Date.now = () => getNowMs() - ageMs;
        const visit = browser.history.recordVisit(visitedPage);
        Date.now = getNowMs;
        await visit;
      }
    },
    {bookmarks: BOOKMARKS, visitedPages: VISITED_PAGES, intervalMs: HOUR_MS},
  );
}

async function enterAddress(page, text) {
  await pressButton(page, ADDRESS_LABEL);
  await getAddressInput(page).fill(text);
  await page.keyboard.press('Enter');
}

async function openVideoPage(page, path = 'ridge.html') {
  await enterAddress(page, getSiteUrl(page, path));
  await page.getByRole('button', {name: /^Videos \(/}).waitFor();
}

async function chooseMenuItem(page, name) {
  await pressButton(page, 'Browser menu');
  await pressMatchingButton(page, name);
}

/** Replaces the active tab's videos with variations of its first one. */
function setVideos(page, variations) {
  return page.evaluate(fieldsList => {
    const {browser, detection} = window.beamlet.services;
    const tabId = browser.tabs.getActiveTab().id;
    const [video] = detection.store.getState().videosByTabId[tabId];
    const videos = fieldsList.map((fields, id) => ({...video, id, ...fields}));
    // Keeps later reports from the page from replacing the list.
    detection.dispose();
    Object.assign(detection, {handleMessage() {}, handleNavigation() {}});
    detection.store.setState({videosByTabId: {[tabId]: videos}});
  }, variations);
}

function updateActivePage(page, changes) {
  return page.evaluate(fields => {
    const {tabs, pages} = window.beamlet.services.browser;
    pages.updatePage(tabs.getActiveTab().id, fields);
  }, changes);
}

async function showVideos(page, variations) {
  await openVideoPage(page);
  await pressMatchingButton(page, /^Videos \(/);
  await setVideos(page, variations);
}

export const scenes = {
  async 'start-empty'({page, capture}) {
    await page.evaluate(() => window.beamlet.services.browser.clearBookmarks());
    await capture('start-fresh-install');
    await pressButton(page, ADDRESS_LABEL);
    await capture('address-empty');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Dismiss hint');
  },

  async start({page}) {
    await addSavedPages(page);
    await addResumePoints(page);
    await startCasting(page, createSampleItem(page, 'meadow'), 1000);
  },

  async suggestions({page}) {
    await addSavedPages(page);
    await pressButton(page, ADDRESS_LABEL);
    await getAddressInput(page).fill('films.ex');
  },

  async 'page-casting'({page, capture}) {
    await openVideoPage(page);
    await capture('page');
    await updateActivePage(page, {isLoading: true, progress: 0.6});
    await startCasting(page, createSampleItem(page, 'meadow'), 1000);
  },

  async menu({page, capture}) {
    await pressButton(page, 'Browser menu');
    await capture('menu-start-page');
    await pressButton(page, 'Close');
    await openVideoPage(page);
    await updateActivePage(page, {blockedCount: 12});
    await pressButton(page, 'Browser menu');
  },

  async 'videos-none'({page}) {
    await enterAddress(page, getSiteUrl(page, ''));
    await chooseMenuItem(page, /^Videos/);
  },

  async 'videos-one'({page}) {
    await openVideoPage(page, 'fjords.html');
    await pressMatchingButton(page, /^Videos \(/);
  },

  async 'videos-row-menu'({page, capture}) {
    await showVideos(page, [
      {
        height: 1080,
        width: 1920,
        durationSec: 2530,
        positionSec: 754,
        thumbnailUrl: getSiteUrl(page, 'art/ridge.jpg'),
      },
      {
        title: 'Harbour camera',
        isLive: true,
        thumbnailUrl: getSiteUrl(page, 'art/harbour.jpg'),
      },
      {title: "Members' cut", isProtected: true},
    ]);
    await capture('videos');
    await setVideos(page, [
      {title: LONG_TITLE, thumbnailUrl: null, isLive: true},
      {title: RIGHT_TO_LEFT_TITLE, thumbnailUrl: null, positionSec: 30},
      {title: LONG_TITLE, durationSec: 7384},
    ]);
    await capture('videos-long-titles');
    await pressButton(page, `More options for ${RIGHT_TO_LEFT_TITLE}`);
  },

  async 'videos-protected'({page}) {
    await showVideos(page, [{title: "Members' cut", isProtected: true}]);
  },

  async 'find-no-matches'({page, capture}) {
    await enterAddress(page, getSiteUrl(page, ''));
    await chooseMenuItem(page, /Find in page/);
    const input = page.getByRole('textbox', {name: 'Find in page'});
    await input.fill('or');
    await pressButton(page, 'Next match');
    await capture('find');
    await input.fill('volcano');
  },

  async 'error-crash'({page, capture}) {
    await enterAddress(page, 'films.example/ridge');
    await capture('error-load');
    await page.evaluate(() =>
      window.beamlet.platform.network.setState({isOnline: false}),
    );
    await pressButton(page, 'Retry');
    await capture('error-offline');
    await updateActivePage(page, {error: 'crash'});
  },

  async 'notice-other-app'({page, capture}) {
    await openVideoPage(page);
    const openWindow = url =>
      page.evaluate(windowUrl => {
        const {browser} = window.beamlet.services;
        const tabId = browser.tabs.getActiveTab().id;
        const {viewId} = browser.pages.getPage(tabId);
        browser.createViewListeners({tabId, viewId}).onOpenWindow(windowUrl);
      }, url);
    await openWindow('https://serve.popads.net/');
    await capture('notice-pop-up');
    await openWindow('market://details');
  },

  async 'private-tabs'({page, capture}) {
    await pressButton(page, 'Show 1 tab');
    await page.getByRole('tab', {name: /^Private/}).click();
    await capture('private-tabs-empty');
    await pressButton(page, 'New private tab');
    await capture('private-start');
    await openVideoPage(page);
    await capture('private-page');
    await pressButton(page, 'Show 1 tab');
  },

  async 'private-unsupported'({page}) {
    await page.evaluate(() => {
      window.beamlet.platform.browserEngine.supportsPrivateProfile = false;
    });
    await chooseMenuItem(page, /New private tab/);
  },

  async 'tabs-close-all'({page, capture}) {
    await page.evaluate(
      pages => {
        const {tabs} = window.beamlet.services.browser;
        const [firstTab] = tabs.store.getState().tabs;
        const otherTabs = pages.map(tab => ({
          ...firstTab,
          ...tab,
          id: tab.url,
        }));
        tabs.store.setState({tabs: [firstTab, ...otherTabs]});
      },
      VISITED_PAGES.slice(2, 5),
    );
    await chooseMenuItem(page, /New tab/);
    await openVideoPage(page);
    await pressButton(page, 'Show 5 tabs');
    await capture('tabs');
    await pressButton(page, 'Close all tabs');
  },

  async 'bookmarks-empty'({page, capture}) {
    await addSavedPages(page);
    await pressButton(page, 'See all');
    await pressButton(page, 'Remove Nature');
    await capture('bookmarks');
    await pressButton(page, 'Undo');
    await pressButton(page, 'Clear all');
    await pressButton(page, 'Clear bookmarks');
  },

  async 'history-loading'({page, capture}) {
    await addSavedPages(page);
    await pressButton(page, 'History');
    await capture('history');
    await page.getByRole('textbox', {name: 'Search history'}).fill('volcano');
    await capture('history-no-results');
    await pressButton(page, 'Clear all');
    await capture('history-clear');
    await pressButton(page, 'Clear history');
    await capture('history-empty');
    await page.evaluate(() =>
      window.beamlet.services.browser.history.store.setState({isLoaded: false}),
    );
  },
};

// Navigation events and page messages arrive in no fixed order: a new page's
// first messages may precede its navigation event, and an old page's last ones
// may follow it. Messages are ordered among themselves, so they go to the page
// that the script last announced, whichever page is visible.
import {parseHttpUrl} from '../../utils/urls.js';
import {getFormatFromUrl, getPageKey} from './mediaUrls.js';
import {addReport, createPage} from './pageMedia.js';

/**
 * @typedef {import('./pageMedia.js').Page} Page
 *
 * @typedef {object} Tab
 * @property {string} id
 * @property {string} url From the last navigation event, which a page cannot forge.
 * @property {string} hostname
 * @property {string} title
 * @property {boolean} isPrivate
 * @property {Page} visiblePage
 * @property {Page | null} announcedPage
 */

function toPageKey(url) {
  const parsedUrl = parseHttpUrl(url);
  return parsedUrl ? getPageKey(parsedUrl) : '';
}

/** A media URL that is opened as the document may run no script. */
function createDocumentPage(url) {
  const page = createPage(toPageKey(url), url);
  const parsedUrl = parseHttpUrl(url);
  if (parsedUrl && getFormatFromUrl(parsedUrl)) {
    addReport(page, {url: url.split('#')[0], source: 'document'});
  }
  return page;
}

/**
 * @param {string} id
 * @returns {Tab} Private until a navigation event says otherwise.
 */
export function createTab(id) {
  return {
    id,
    url: '',
    hostname: '',
    title: '',
    isPrivate: true,
    visiblePage: createPage('', ''),
    announcedPage: null,
  };
}

/**
 * @param {Tab} tab
 * @param {{url: string, title?: string, isPrivate?: boolean}} navigation
 */
export function applyNavigation(tab, {url, title, isPrivate}) {
  const key = toPageKey(url);
  if (key !== toPageKey(tab.url) && key !== tab.visiblePage.key) {
    tab.visiblePage =
      tab.announcedPage?.key === key
        ? tab.announcedPage
        : createDocumentPage(url);
  }
  tab.url = url;
  tab.hostname = parseHttpUrl(url)?.hostname ?? '';
  tab.title = title ?? '';
  tab.isPrivate = Boolean(isPrivate);
}

/**
 * @param {Tab} tab
 * @param {import('./detectionTypes.js').PageMessage} message
 */
export function applyPageMessage(tab, message) {
  if (tab.announcedPage?.info.pageId !== message.pageId) {
    const {visiblePage} = tab;
    const isAwaitingScript =
      !visiblePage.info && visiblePage.key === toPageKey(message.pageUrl);
    if (!isAwaitingScript) {
      tab.visiblePage = createDocumentPage(message.pageUrl);
    }
    tab.announcedPage = tab.visiblePage;
  }
  tab.announcedPage.info = message;
}

/** @param {Tab} tab */
export function clearVisiblePage(tab) {
  tab.visiblePage = createDocumentPage(tab.url);
}

/**
 * @param {Tab} tab
 * @returns {Page} The page that the script's next reports belong to.
 */
export function getReportingPage({announcedPage, visiblePage}) {
  return announcedPage && announcedPage.key !== visiblePage.key
    ? announcedPage
    : visiblePage;
}

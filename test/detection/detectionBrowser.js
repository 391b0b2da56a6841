import {createDetection} from '../../src/browser/detection/createDetection.js';
import {createDetectionScript} from '../../src/browser/pageScripts.js';
import {createStreamProbe} from '../../src/casting/delivery/createStreamProbe.js';
import {launchChromium} from '../support/chromium.js';
import {fetchLoopback} from '../support/nodeFetch.js';
import {waitUntil} from '../support/waitUntil.js';
import {createPagePool} from './createPagePool.js';
import {createHtml, startSites} from './testSites.js';

const TAB_ID = 'tab';
const MEDIA_REQUEST = /\.(mp4|webm|m3u8|mpd|m4s|ts)(\?|$)/;
const QUIET_PERIOD_MS = 250;

export const BRIDGE_SCRIPT = `window.ReactNativeWebView = {
  postMessage: data => void window.postToApp(data),
};`;

/** The production service and probe, with a record of what they did. */
function createObservedDetection() {
  const streamProbe = createStreamProbe({
    platform: {
      fetch: fetchLoopback,
      browserEngine: {getCookies: async () => ''},
    },
  });
  const activity = {
    probeCount: 0,
    lastChangeAtMs: Date.now(),
    maxRowCount: 0,
    firstRowAtMs: null,
  };
  const detection = createDetection({
    streamProbe: {
      async probeStream(stream) {
        activity.probeCount += 1;
        const result = await streamProbe.probeStream(stream);
        activity.probeCount -= 1;
        return result;
      },
    },
  });
  const getRows = () => detection.store.getState().videosByTabId[TAB_ID] ?? [];
  const getMediaUrls = () => getRows().map(({mediaUrl}) => mediaUrl);
  let previousUrls = '';
  detection.store.subscribe(() => {
    activity.maxRowCount = Math.max(activity.maxRowCount, getRows().length);
    if (getMediaUrls().join() !== previousUrls) {
      previousUrls = getMediaUrls().join();
      activity.lastChangeAtMs = Date.now();
      activity.firstRowAtMs ??= Date.now();
    }
  });
  return {detection, activity, getRows, getMediaUrls};
}

async function openTab(pagePool, url, options) {
  const {
    startScript = BRIDGE_SCRIPT + createDetectionScript(),
    reportsRequests = false,
  } = options;
  const {detection, activity, getRows, getMediaUrls} =
    createObservedDetection();
  const messages = [];
  const pageErrors = [];
  const reportNavigation = (pageUrl, title) =>
    detection.handleNavigation(TAB_ID, {url: pageUrl, title, isPrivate: false});

  const page = await pagePool.acquirePage(startScript, {
    onMessage(data) {
      messages.push(JSON.parse(data));
      detection.handleMessage(TAB_ID, data);
    },
    onNavigation: pageUrl => reportNavigation(pageUrl, ''),
    onRequest(request) {
      if (reportsRequests && MEDIA_REQUEST.test(request.url)) {
        detection.handleMediaRequest(TAB_ID, request);
      }
    },
    onPageError: error => pageErrors.push(error.message),
  });
  await page.goto(url);
  reportNavigation(page.url(), await page.title());

  return {
    page,
    resetTab: () => detection.resetTab(TAB_ID),
    messages,
    listReports: () => messages.flatMap(message => message.media ?? []),
    pageErrors,
    getRows,
    getMediaUrls,
    getMaxRowCount: () => activity.maxRowCount,
    getFirstRowTimeMs: () => activity.firstRowAtMs,
    /** Resolves with the first row that `isMatch` accepts. */
    waitForRow: (isMatch = () => true) =>
      waitUntil(() => getRows().find(isMatch)),
    /** Resolves when the page is idle, no probe runs and the list has stopped changing. `delayMs` first elapses in the page. */
    async waitUntilSettled({delayMs = 0} = {}) {
      await page.evaluate(
        ms => new Promise(resolve => setTimeout(resolve, ms)),
        delayMs,
      );
      await page.evaluate(
        () => new Promise(resolve => requestIdleCallback(resolve)),
      );
      const startMs = Date.now();
      await waitUntil(
        () =>
          activity.probeCount === 0 &&
          Date.now() - Math.max(startMs, activity.lastChangeAtMs) >=
            QUIET_PERIOD_MS,
      );
    },
  };
}

/** Chromium with the production detection script and service, and three sites to visit. */
export async function startDetectionBrowser() {
  const [browser, sites] = await Promise.all([launchChromium(), startSites()]);
  const context = await browser.newContext({
    viewport: {width: 400, height: 800},
  });
  const pagePool = createPagePool(context, sites.site.addPage('/blank', ''));
  let pageCount = 0;

  /**
   * @param {string} url
   * @param {{startScript?: string, reportsRequests?: boolean}} [options] Android reports requests; iOS cannot.
   */
  const openUrl = (url, options = {}) => openTab(pagePool, url, options);

  return {
    sites,
    openUrl,
    openPage(body, {head, ...options} = {}) {
      pageCount += 1;
      return openUrl(
        sites.site.addPage(`/page-${pageCount}`, createHtml(body, head)),
        options,
      );
    },
    closeTabs: pagePool.releasePages,
    close: () =>
      Promise.all([browser, ...Object.values(sites)].map(item => item.close())),
  };
}

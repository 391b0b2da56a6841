import {waitUntil} from '../../support/waitUntil.js';
import {createHtml} from '../testSites.js';
import {AD_PAGES} from './adPages.js';
import {CONFIG_PAGES} from './configPages.js';
import {DELIVERY_PAGES} from './deliveryPages.js';
import {EMPTY_PAGES} from './emptyPages.js';
import {MARKUP_PAGES} from './markupPages.js';
import {PLAYER_PAGES} from './playerPages.js';
import {SCRIPTED_PAGES} from './scriptedPages.js';

/**
 * @typedef {object} CorpusPage
 * @property {string} [body]
 * @property {string} [head]
 * @property {string} [url] Opened in place of `body` and `head`.
 * @property {string[]} expectedUrls One for each video, main first.
 * @property {boolean} [autoplays] The page is complete once a video has played.
 */

/** @type {Record<string, (sites: import('../testSites.js').Sites) => CorpusPage>} */
const PAGE_FACTORIES = {
  ...MARKUP_PAGES,
  ...CONFIG_PAGES,
  ...SCRIPTED_PAGES,
  ...PLAYER_PAGES,
  ...DELIVERY_PAGES,
  ...AD_PAGES,
  ...EMPTY_PAGES,
};

export const CORPUS_PAGE_NAMES = Object.keys(PAGE_FACTORIES);

/**
 * @param {import('../testSites.js').Sites} sites
 * @param {string} name
 * @returns {CorpusPage & {url: string}}
 */
export function publishCorpusPage(sites, name) {
  const page = PAGE_FACTORIES[name](sites);
  const pathname = `/corpus/${CORPUS_PAGE_NAMES.indexOf(name)}`;
  return {
    url: sites.site.addPage(pathname, createHtml(page.body, page.head)),
    ...page,
  };
}

/**
 * Waits until the tab lists what the page holds, or for `timeoutMs`.
 *
 * @param {Awaited<ReturnType<Awaited<ReturnType<import('../detectionBrowser.js').startDetectionBrowser>>['openUrl']>>} tab
 * @param {CorpusPage} page
 * @param {number} timeoutMs
 * @returns {Promise<string[]>} The media URLs that it then lists.
 */
export async function collectMediaUrls(
  tab,
  {expectedUrls, autoplays},
  timeoutMs,
) {
  const isComplete = () =>
    tab.getMediaUrls().join() === expectedUrls.join() &&
    (!autoplays || tab.getRows()[0].positionSec > 0);
  await waitUntil(isComplete, {timeoutMs}).catch(() => {});
  await tab.waitUntilSettled();
  return tab.getMediaUrls();
}

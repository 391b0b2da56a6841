import {
  CORPUS_PAGE_NAMES,
  collectMediaUrls,
  publishCorpusPage,
} from './corpus/index.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';

const TIMEOUT_MS = 30_000;
// Where Android's request reports hold more than the page's videos.
const PAGES_WITH_EXTRA_REQUESTS = [
  'hls.js with separate audio',
  'Shaka with DASH segments named .mp4',
  'VAST ad before the video',
  'ad break that the player marks with a class',
  'cross-origin frame in an ad slot',
  'blank clip that tests for autoplay',
];

const browser = setUpDetectionBrowser();

async function expectOnlyTheVideos(name, options) {
  const page = publishCorpusPage(browser.sites, name);
  const tab = await browser.openUrl(page.url, options);

  expect(await collectMediaUrls(tab, page, TIMEOUT_MS)).toEqual(
    page.expectedUrls,
  );
  expect(tab.pageErrors).toEqual([]);
  return {page, tab};
}

describe('with the script alone, as on iOS', () => {
  test.each(CORPUS_PAGE_NAMES)('lists only the videos of: %s', async name => {
    const {page, tab} = await expectOnlyTheVideos(name);

    expect(tab.getMaxRowCount()).toBe(page.expectedUrls.length);
  });
});

describe('with request reports too, as on Android', () => {
  test.each(PAGES_WITH_EXTRA_REQUESTS)('lists only the videos of: %s', name =>
    expectOnlyTheVideos(name, {reportsRequests: true}),
  );
});

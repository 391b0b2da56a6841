import {startDetectionBrowser} from './detectionBrowser.js';

/**
 * Shares one browser among a test file's tests.
 *
 * @returns {Awaited<ReturnType<typeof startDetectionBrowser>>} Filled in before the first test.
 */
export function setUpDetectionBrowser() {
  const browser = {};
  beforeAll(async () => {
    Object.assign(browser, await startDetectionBrowser());
  });
  afterEach(() => browser.closeTabs());
  afterAll(() => browser.close());
  return browser;
}

import {createDetectionScript} from '../../src/browser/pageScripts.js';
import {waitUntil} from '../support/waitUntil.js';
import {BRIDGE_SCRIPT} from './detectionBrowser.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';

// Playwright turns Chromium's pop-up blocker off. Like a denied call, this
// returns null and consumes no user activation.
const DENYING_SCRIPT = `window.open = () => null;${BRIDGE_SCRIPT}${createDetectionScript()}`;

const browser = setUpDetectionBrowser();

const listMessages = (tab, type) =>
  tab.messages.filter(message => message.type === type);

async function openDenyingPage(body) {
  const tab = await browser.openPage(body, {startScript: DENYING_SCRIPT});
  await tab.waitUntilSettled();
  return tab;
}

test('a denied window without a gesture is reported with its absolute URL', async () => {
  const tab = await openDenyingPage(`<script>open('/offer#top')</script>`);

  expect(listMessages(tab, 'windowBlocked')).toEqual([
    {type: 'windowBlocked', url: browser.sites.site.getUrl('/offer#top')},
  ]);
});

test('a denied window without a URL is not reported', async () => {
  const tab = await openDenyingPage(`<script>open(); open('')</script>`);

  expect(listMessages(tab, 'windowBlocked')).toEqual([]);
});

test('a window with a gesture is not reported, though `open` returns null', async () => {
  const tab = await browser.openPage(
    `<button onclick="window.open('/blank', '_blank', 'noopener')">Open</button>`,
  );

  const [openedPage] = await Promise.all([
    tab.page.context().waitForEvent('page'),
    tab.page.click('button'),
  ]);
  await openedPage.close();

  // Messages arrive in order, so any report has arrived before this one.
  await tab.page.evaluate(() => window.postToApp('{}'));
  expect(listMessages(tab, 'windowBlocked')).toEqual([]);
});

test('a title that is set after a single-page navigation is reported', async () => {
  const tab = await browser.openPage('');

  await tab.page.evaluate(() => {
    history.pushState(null, '', '/route-2');
    document.title = 'Dunes';
  });

  const message = await waitUntil(() =>
    listMessages(tab, 'titleChanged').find(({title}) => title === 'Dunes'),
  );
  expect(message.url).toBe(browser.sites.site.getUrl('/route-2'));
});

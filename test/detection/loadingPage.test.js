import {RATE_LIMIT} from '../../src/browser/detection/createDetection.js';
import {waitUntil} from '../support/waitUntil.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';
import {createHtml} from './testSites.js';

const browser = setUpDetectionBrowser();

const getUrl = pathname => browser.sites.site.getUrl(pathname);

/** Opens a page whose load event never fires. */
async function openLoadingPage(body, head) {
  const {site} = browser.sites;
  site.addRoute('/pending.jpg', () => {});
  const tab = await browser.openPage('');
  await tab.page.goto(
    site.addPage(
      '/loading',
      createHtml(`${body}<img src="/pending.jpg">`, head),
    ),
    {waitUntil: 'domcontentloaded'},
  );
  return tab;
}

/** Waits for longer than an inspection is deferred. */
const waitForInspection = tab => tab.waitUntilSettled({delayMs: 1100});

describe('while the page loads', () => {
  test('a video is listed before its details are read', async () => {
    const tab = await openLoadingPage(
      '<video src="/clip.mp4" poster="/poster.jpg"></video>',
    );

    await tab.waitForRow();

    const [report] = tab.listReports();
    expect(report.url).toBe(getUrl('/clip.mp4'));
    expect(report).not.toHaveProperty('posterUrl');
  });

  test('the details follow without a load event', async () => {
    const tab = await openLoadingPage(
      '<video src="/clip.mp4" poster="/poster.jpg"></video>',
    );

    const row = await tab.waitForRow(({thumbnailUrl}) => thumbnailUrl);

    expect(row.thumbnailUrl).toBe(getUrl('/poster.jpg'));
  });

  test('a source that fails and its fallback are one row', async () => {
    const tab = await openLoadingPage(
      '<video><source src="/missing.webm"><source src="/clip.mp4"></video>',
    );

    await tab.waitForRow(({durationSec}) => durationSec);

    expect(tab.getMaxRowCount()).toBe(1);
  });

  test('a video that the browser cannot decode is reported as failed', async () => {
    const url = browser.sites.site.addFile('/corrupt.mp4', 'x'.repeat(2000));
    const tab = await openLoadingPage(`<video src="${url}"></video>`);

    const report = await waitUntil(() =>
      tab.listReports().find(({hasFailed}) => hasFailed),
    );

    expect(report.url).toBe(url);
  });

  test('an audio file in a video element is never listed', async () => {
    const tab = await openLoadingPage('<video src="/track.mp3"></video>');

    await waitForInspection(tab);

    expect(tab.getMaxRowCount()).toBe(0);
  });

  test('a video that an ad break interrupts stays listed', async () => {
    const tab = await openLoadingPage(`<div>
      <video src="/clip.mp4#t=1" muted autoplay
        onplaying="parentNode.className = 'ad-showing'"></video>
    </div>`);

    await tab.page.waitForSelector('.ad-showing');
    await waitForInspection(tab);

    expect(tab.getMediaUrls()).toEqual([getUrl('/clip.mp4')]);
  });

  test('a video that a new route hides is not listed', async () => {
    const tab = await openLoadingPage(`<video src="/clip.mp4"
      onloadstart="history.pushState(null, '', '/route-2'); hidden = true"></video>`);

    await waitForInspection(tab);

    expect(tab.getRows()).toEqual([]);
  });

  test("a new route does not reuse the first route's og:title", async () => {
    const tab = await openLoadingPage(
      `<video src="/clip.mp4"></video><script>history.pushState(null, '', '/route-2');</script>`,
      '<meta property="og:title" content="First route">',
    );

    await waitForInspection(tab);

    expect((await tab.waitForRow()).title).not.toBe('First route');
  });

  test('hundreds of videos do not exhaust the rate limit', async () => {
    const videos = Array.from(
      {length: 2 * RATE_LIMIT.burstCount},
      (_, index) =>
        `<video src="/clip.mp4?id=${index}" preload="none"></video>`,
    );
    const tab = await openLoadingPage(videos.join(''));

    await waitForInspection(tab);

    expect(tab.messages.length).toBeLessThan(RATE_LIMIT.burstCount);
  });

  test('a player in a closed declarative shadow root is found', async () => {
    const tab = await openLoadingPage(`<div>
      <template shadowrootmode="closed"><video src="/clip.mp4"></video></template>
    </div>`);

    expect((await tab.waitForRow()).mediaUrl).toBe(getUrl('/clip.mp4'));
  });
});

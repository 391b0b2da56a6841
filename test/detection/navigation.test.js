import {waitUntil} from '../support/waitUntil.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';
import {createHtml} from './testSites.js';

const VIDEO = '<video src="/clip.mp4" controls></video>';

const browser = setUpDetectionBrowser();

const getUrl = pathname => browser.sites.site.getUrl(pathname);

async function openPageWithRow(body = VIDEO, options = {}) {
  const tab = await browser.openPage(body, options);
  await tab.waitForRow();
  await tab.waitUntilSettled();
  return tab;
}

/** Waits for longer than the script gives a route to render. */
const waitForRoute = tab => tab.waitUntilSettled({delayMs: 450});

test("another page's videos replace the list", async () => {
  const tab = await openPageWithRow();

  await tab.page.goto(
    browser.sites.site.addPage(
      '/next',
      createHtml('<video src="/clip.webm"></video>'),
    ),
  );

  await tab.waitForRow(({mimeType}) => mimeType === 'webm');
  expect(tab.getMediaUrls()).toEqual([getUrl('/clip.webm')]);
});

test('a reload lists the video again', async () => {
  const tab = await openPageWithRow();

  tab.resetTab();
  await tab.page.reload();

  await tab.waitForRow();
  expect(tab.getMediaUrls()).toEqual([getUrl('/clip.mp4')]);
});

describe('after a single-page navigation', () => {
  test("only the new route's video is listed", async () => {
    const tab = await openPageWithRow(VIDEO, {
      head: '<meta property="og:video" content="/clip.mp4">',
    });

    await tab.page.evaluate(() => {
      history.pushState(null, '', '/route-2');
      document.querySelector('video').src = '/ten-minutes.mp4';
    });

    await waitForRoute(tab);
    expect(tab.getMediaUrls()).toEqual([getUrl('/ten-minutes.mp4')]);
  });

  test('a video that is still playing stays listed', async () => {
    const tab = await openPageWithRow(
      '<video src="/clip.mp4" muted autoplay></video>',
    );

    await tab.page.evaluate(() => history.pushState(null, '', '/route-2'));

    const row = await tab.waitForRow(
      ({pageUrl}) => pageUrl === getUrl('/route-2'),
    );
    expect(row.mediaUrl).toBe(getUrl('/clip.mp4'));
  });

  test('a video in a frame that remains stays listed', async () => {
    const frameUrl = browser.sites.embed.addPage('/player', createHtml(VIDEO));
    const tab = await openPageWithRow(`<iframe src="${frameUrl}"></iframe>`);

    await tab.page.evaluate(() => history.pushState(null, '', '/route-2'));

    const row = await tab.waitForRow(
      ({pageUrl}) => pageUrl === getUrl('/route-2'),
    );
    expect(row.mediaUrl).toBe(browser.sites.embed.getUrl('/clip.mp4'));
  });

  test('a video that a slow route removes later leaves the list', async () => {
    const tab = await openPageWithRow();
    await tab.page.evaluate(() => history.pushState(null, '', '/route-2'));
    await tab.waitForRow(({pageUrl}) => pageUrl === getUrl('/route-2'));

    await tab.page.$eval('video', video => video.remove());

    await waitUntil(() => tab.getRows().length === 0);
    expect(tab.getRows()).toEqual([]);
  });

  test('a video that the router only hides is not listed', async () => {
    const tab = await openPageWithRow();

    await tab.page.evaluate(() => {
      history.pushState(null, '', '/route-2');
      document.querySelector('video').style.display = 'none';
    });

    await waitForRoute(tab);
    expect(tab.getRows()).toEqual([]);
  });

  test('a stream from data loaded just before the URL changed is listed', async () => {
    browser.sites.site.addFile('/route.json', '{"video": "/ten-minutes.mp4"}');
    const tab = await openPageWithRow(`${VIDEO}<button>Next</button><script>
      document.querySelector('button').onclick = async () => {
        await (await fetch('/route.json')).json();
        await new Promise(resolve => setTimeout(resolve, 50));
        history.pushState(null, '', '/route-2');
        document.querySelector('video').remove();
      };
    </script>`);

    await tab.page.click('button');

    await tab.waitForRow(({pageUrl}) => pageUrl === getUrl('/route-2'));
    expect(tab.getMediaUrls()).toEqual([getUrl('/ten-minutes.mp4')]);
  });

  test("the first route's og:title is not reused", async () => {
    const tab = await openPageWithRow(VIDEO, {
      head: '<meta property="og:title" content="First route">',
    });

    await tab.page.evaluate(() => {
      history.pushState(null, '', '/route-2');
      document.querySelector('video').src = '/ten-minutes.mp4';
    });

    const row = await tab.waitForRow(({durationSec}) => durationSec === 600);
    expect(row.title).not.toBe('First route');
  });
});

test('a URL that only records the position keeps the same row', async () => {
  const tab = await openPageWithRow();
  const [{id}] = tab.getRows();

  await tab.page.evaluate(() =>
    history.replaceState(null, '', '?t=30#comments'),
  );

  const row = await tab.waitForRow(({pageUrl}) => pageUrl.includes('t=30'));
  expect(row.id).toBe(id);
});

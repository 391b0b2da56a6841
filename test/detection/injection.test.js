import {
  createDetectionScript,
  createPauseMediaScript,
} from '../../src/browser/pageScripts.js';
import {waitUntil} from '../support/waitUntil.js';
import {BRIDGE_SCRIPT} from './detectionBrowser.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';
import {createHlsPlayer, createHtml} from './testSites.js';

const VIDEO = '<video src="/clip.mp4" muted autoplay></video>';

const browser = setUpDetectionBrowser();

const getPlaylistUrl = () => browser.sites.cdn.getUrl('/hls-fmp4/index.m3u8');

describe('the detection script', () => {
  test('delivers its messages to a bridge that is defined later', async () => {
    const tab = await browser.openPage(VIDEO, {
      startScript: createDetectionScript(),
    });

    await tab.page.evaluate(BRIDGE_SCRIPT);

    await tab.waitForRow();
    expect(tab.messages[0].type).toBe('page');
  });

  test("uses WebKit's message handler where a frame has no bridge", async () => {
    const webkitBridge = `window.webkit = {messageHandlers: {
      ReactNativeWebView: {postMessage: data => void postToApp(data)},
    }};`;
    const frameUrl = browser.sites.embed.addPage('/player', createHtml(VIDEO));
    const tab = await browser.openPage(`<iframe src="${frameUrl}"></iframe>`, {
      startScript: webkitBridge + createDetectionScript(),
    });

    expect((await tab.waitForRow()).headers.referer).toBe(frameUrl);
  });

  test('runs once when it is injected twice', async () => {
    const tab = await browser.openPage(VIDEO, {
      startScript:
        BRIDGE_SCRIPT + createDetectionScript() + createDetectionScript(),
    });

    await tab.waitForRow(({durationSec}) => durationSec);

    expect(new Set(tab.listReports().map(({playerId}) => playerId)).size).toBe(
      1,
    );
  });

  test('finds a stream that started before it was injected', async () => {
    const tab = await browser.openPage(
      createHlsPlayer(browser.sites, getPlaylistUrl()),
      {
        startScript: BRIDGE_SCRIPT,
      },
    );
    await tab.page.waitForFunction(
      () => document.querySelector('video').readyState > 0,
    );

    await tab.page.evaluate(createDetectionScript());

    await tab.waitForRow(({isProtected}) => !isProtected);
    expect(tab.getMediaUrls()).toEqual([getPlaylistUrl()]);
  });

  test('works under a strict content security policy', async () => {
    const tab = await browser.openPage(VIDEO, {
      head: `<meta http-equiv="Content-Security-Policy" content="script-src 'none'; require-trusted-types-for 'script'">`,
    });

    expect((await tab.waitForRow()).mimeType).toBe('mp4');
  });

  test('posts a few messages for a response that names thousands of clips', async () => {
    const urls = Array.from(
      {length: 5000},
      (_, index) => `/clips/${index}.mp4`,
    );
    browser.sites.site.addFile('/many.json', JSON.stringify({ads: urls}));
    const tab = await browser.openPage(`<script>fetch('/many.json');</script>`);

    await waitUntil(() =>
      tab.messages.some(({type}) => type === 'mediaExcluded'),
    );
    await tab.waitUntilSettled();

    expect(tab.messages.length).toBeLessThan(10);
  });

  test('reports no variant or segment of a stream', async () => {
    const masterUrl = browser.sites.cdn.getUrl('/hls-audio/master.m3u8');
    const tab = await browser.openPage(
      createHlsPlayer(browser.sites, masterUrl),
    );

    await tab.waitForRow(({positionSec}) => positionSec > 0);

    expect(new Set(tab.listReports().map(({url}) => url))).toEqual(
      new Set([masterUrl]),
    );
  });
});

describe('the pause script', () => {
  test('pauses videos in nested cross-origin frames and closed shadow roots', async () => {
    const {embed, cdn} = browser.sites;
    const body = `<div></div><script>
      const root = document.querySelector('div').attachShadow({mode: 'closed'});
      root.innerHTML = '${VIDEO}';
      const video = root.firstChild;
    </script>`;
    const innerUrl = cdn.addPage('/inner', createHtml(body));
    const outerUrl = embed.addPage(
      '/outer',
      createHtml(`${body}<iframe src="${innerUrl}"></iframe>`),
    );
    const {page} = await browser.openPage(
      `${body}<iframe src="${outerUrl}"></iframe>`,
    );
    const getPausedStates = () =>
      Promise.all(page.frames().map(frame => frame.evaluate('video.paused')));
    await Promise.all(
      page.frames().map(frame => frame.evaluate('video.play()')),
    );

    await page.evaluate(createPauseMediaScript());

    await waitUntil(async () => !(await getPausedStates()).includes(false));
    expect(await getPausedStates()).toEqual([true, true, true]);
  });
});

import {waitUntil} from '../support/waitUntil.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';
import {
  createHlsPlayer,
  createHtml,
  readFixture,
  toComputedString,
} from './testSites.js';

const browser = setUpDetectionBrowser();

const getCdnUrl = pathname => browser.sites.cdn.getUrl(pathname);
const openHlsPage = (pathname, extraBody = '') =>
  browser.openPage(
    createHlsPlayer(browser.sites, getCdnUrl(pathname)) + extraBody,
  );

describe('a row', () => {
  test('describes a video element', async () => {
    const tab = await browser.openPage(
      '<video src="/clip.mp4" poster="/poster.jpg"></video>',
    );

    const row = await tab.waitForRow(
      video => video.durationSec && video.title !== 'Clip',
    );

    expect(row).toMatchObject({
      title: 'Harbour at dawn',
      pageUrl: tab.page.url(),
      thumbnailUrl: browser.sites.site.getUrl('/poster.jpg'),
      mimeType: 'mp4',
      width: 160,
      height: 90,
      durationSec: expect.closeTo(40, 0),
      isLive: false,
      isProtected: false,
    });
  });

  test("has a master playlist's highest resolution", async () => {
    const tab = await openHlsPage('/hls-ts/master.m3u8');
    await tab.waitForRow();
    await tab.waitUntilSettled();

    expect(tab.getRows()).toMatchObject([
      {mimeType: 'hls', height: 180, isLive: false},
    ]);
  });

  test('has no duration or position when it is live', async () => {
    const tab = await openHlsPage('/live/master.m3u8');

    const row = await tab.waitForRow(({isLive}) => isLive);

    expect(row).toMatchObject({durationSec: null, positionSec: null});
  });

  test('follows the position of the blob: player that plays its stream', async () => {
    const tab = await openHlsPage('/hls-ts/master.m3u8');
    await tab.page.waitForFunction(
      () => document.querySelector('video').readyState > 0,
    );

    await tab.page.$eval('video', video => {
      video.pause();
      video.currentTime = 25;
    });

    const row = await tab.waitForRow(({positionSec}) => positionSec >= 25);
    expect(row).toMatchObject({
      positionSec: 25,
      mediaUrl: getCdnUrl('/hls-ts/master.m3u8'),
    });
  });

  test('has the title of its own player when two streams load together', async () => {
    const urls = ['/hls-ts/master.m3u8', '/hls-fmp4/index.m3u8'].map(getCdnUrl);
    const tab = await browser.openPage(`
      <section><h2>Gulls</h2><video></video></section>
      <section><h2>Nets</h2><video></video></section>
      <script src="${getCdnUrl('/lib/hls.js')}"></script>
      <script>
        [${urls.map(toComputedString)}].forEach((url, index) => {
          const hls = new Hls();
          hls.loadSource(url);
          hls.attachMedia(document.querySelectorAll('video')[index]);
        });
      </script>`);

    const rows = await Promise.all(
      ['Gulls', 'Nets'].map(heading =>
        tab.waitForRow(({title}) => title === heading),
      ),
    );

    expect(rows.map(({mediaUrl}) => mediaUrl)).toEqual(urls);
  });

  test('carries the headers of the frame that plays it', async () => {
    const {embed} = browser.sites;
    const player = createHlsPlayer(
      browser.sites,
      getCdnUrl('/hls-ts/master.m3u8'),
    );
    const frameUrl = embed.addPage('/player', createHtml(player));
    const tab = await browser.openPage(
      `<iframe src="${frameUrl}#start"></iframe>`,
    );

    const {headers} = await tab.waitForRow();

    expect(headers).toEqual({
      referer: frameUrl,
      origin: embed.url,
      'user-agent': await tab.page.evaluate(() => navigator.userAgent),
    });
  });

  test("takes its title and thumbnail from the page's metadata", async () => {
    const tab = await browser.openPage('<video src="/clip.mp4"></video>', {
      head: `<meta property="og:title" content="Tide pools | Coast TV">
        <meta property="og:site_name" content="Coast TV">
        <meta property="og:image" content="/poster.jpg">`,
    });

    const row = await tab.waitForRow(({thumbnailUrl}) => thumbnailUrl);

    expect(row.title).toBe('Tide pools');
  });

  test('appears before a slow playlist has answered', async () => {
    const url = browser.sites.cdn.addRoute('/slow.m3u8', () => {});
    const tab = await browser.openPage(
      `<script>fetch(${toComputedString(url)});</script>`,
    );

    expect(await tab.waitForRow()).toMatchObject({mediaUrl: url, height: null});
  });

  test('appears for a master playlist that is longer than a message', async () => {
    const variants = Array.from(
      {length: 60},
      (_, index) =>
        `#EXT-X-STREAM-INF:BANDWIDTH=${index + 1}\nlow.m3u8?v=${index}&k=${'x'.repeat(2000)}`,
    );
    const url = browser.sites.cdn.addFile(
      '/hls-ts/long',
      ['#EXTM3U', ...variants].join('\n'),
    );
    const tab = await browser.openPage(
      `<script>fetch(${toComputedString(url)});</script>`,
    );

    expect((await tab.waitForRow()).mediaUrl).toBe(url);
  });
});

describe('subtitle tracks', () => {
  const waitForTracks = async tab =>
    (await tab.waitForRow(row => row.subtitleTracks.length > 0)).subtitleTracks;
  const createEnglishTrack = () => ({
    url: browser.sites.site.getUrl('/en.vtt'),
    label: 'English',
    language: 'en',
  });

  test('come from track elements, without chapters', async () => {
    const tab = await browser.openPage(`<video src="/clip.mp4">
      <track src="/en.vtt" label="English" srclang="en">
      <track src="/chapters.vtt" kind="chapters">
    </video>`);

    expect(await waitForTracks(tab)).toEqual([createEnglishTrack()]);
  });

  test("come from a player's configuration, without thumbnails", async () => {
    const tab = await browser.openPage(`<script>var options = {
      sources: [{file: '/clip.mp4'}],
      tracks: [
        {file: '/en.vtt', label: 'English', srclang: 'en'},
        {file: '/strip.vtt', kind: 'thumbnails'},
      ],
    };</script>`);

    expect(await waitForTracks(tab)).toEqual([createEnglishTrack()]);
  });

  test('include a file that a player library downloads', async () => {
    const url = browser.sites.site.addFile(
      '/English.vtt',
      'WEBVTT\n\n00:01.000 --> 00:02.000\nHello\n',
    );
    const tab = await browser.openPage(
      `<video src="/clip.mp4"></video><script>fetch('${url}');</script>`,
    );

    expect(await waitForTracks(tab)).toEqual([
      {url, label: 'English', language: null},
    ]);
  });
});

describe('protection', () => {
  const ATTACH_MEDIA_KEYS = `
    async function attachMediaKeys() {
      const access = await navigator.requestMediaKeySystemAccess('org.w3.clearkey', [{
        initDataTypes: ['keyids'],
        videoCapabilities: [{contentType: 'video/mp4; codecs="avc1.42c00a"'}],
      }]);
      const keys = await access.createMediaKeys();
      await document.querySelector('video').setMediaKeys(keys);
      return keys;
    }`;

  test('is not assumed when the page only prepares for DRM', async () => {
    const tab = await openHlsPage(
      '/hls-ts/master.m3u8',
      `<script>${ATTACH_MEDIA_KEYS} const attached = attachMediaKeys();</script>`,
    );
    await tab.page.evaluate('attached');

    const row = await tab.waitForRow(({positionSec}) => positionSec > 0);

    expect(row.isProtected).toBe(false);
  });

  test('marks the stream once its player requests a licence', async () => {
    const tab = await openHlsPage(
      '/hls-ts/master.m3u8',
      `<script>${ATTACH_MEDIA_KEYS} const attached = attachMediaKeys();</script>`,
    );
    await tab.waitForRow();

    await tab.page
      .evaluate(`attached.then(keys => keys.createSession().generateRequest(
      'keyids', new TextEncoder().encode('{"kids":["AAAAAAAAAAAAAAAAAAAAAA"]}')))`);

    await tab.waitForRow(({isProtected}) => isProtected);
    expect(tab.getMediaUrls()).toEqual([getCdnUrl('/hls-ts/master.m3u8')]);
  });

  test('marks a blob: that is fed segments with no playlist', async () => {
    const {site} = browser.sites;
    site.addFile('/parts/head.mp4', readFixture('hls-fmp4/init.mp4'));
    site.addFile('/parts/first.mp4', readFixture('hls-fmp4/segment-0.m4s'));
    const tab = await browser.openPage(`<video></video><script>
      const source = new MediaSource();
      document.querySelector('video').src = URL.createObjectURL(source);
      source.onsourceopen = async () => {
        const buffer = source.addSourceBuffer('video/mp4; codecs="avc1.42c00a,mp4a.40.2"');
        for (const name of ['head', 'first']) {
          const response = await fetch('/parts/' + name + '.mp4');
          buffer.appendBuffer(await response.arrayBuffer());
          await new Promise(resolve => { buffer.onupdateend = resolve; });
        }
      };
    </script>`);

    await waitUntil(() => tab.getRows().length > 0);

    expect(tab.getRows()).toMatchObject([
      {isProtected: true, mediaUrl: expect.stringMatching(/^blob:/)},
    ]);
  });
});

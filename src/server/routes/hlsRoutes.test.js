import {
  fetchListedUrls,
  sendRequest,
} from '../../../test/support/server/httpClient.js';
import {
  createMediaPlaylist,
  readFixture,
  setUpDelivery,
} from '../../../test/support/server/setUpDelivery.js';

const fixture = setUpDelivery();

const prepareRelay = (path, options) =>
  fixture.prepareWeb(path, {isRelayForced: true, ...options});

test('URIs resolve against the URL after redirects', async () => {
  fixture.origin.addRoute('/watch/stream', (_, response) =>
    response.writeHead(302, {Location: '/hls-ts/low.m3u8'}).end(),
  );
  const {url} = await prepareRelay('/watch/stream');
  const [segmentUrl] = await fetchListedUrls(url);

  expect((await sendRequest(segmentUrl)).status).toBe(200);
});

test('an AES key is relayed', async () => {
  const {url} = await prepareRelay('/hls-aes/index.m3u8');
  const [, keyUri] = /URI="(.+?)"/.exec((await sendRequest(url)).text);

  expect((await sendRequest(new URL(keyUri, url).href)).body).toEqual(
    readFixture('hls-aes/segment.key'),
  );
});

test('an inline key stays inline', async () => {
  const keyTag = '#EXT-X-KEY:METHOD=AES-128,URI="data:;base64,AAAA"';
  fixture.origin.addFile('/a.m3u8', createMediaPlaylist([keyTag, 'a.ts']));
  const {url} = await prepareRelay('/a.m3u8');

  expect((await sendRequest(url)).text).toContain(keyTag);
});

test("a segment on another origin gets none of the site's cookies", async () => {
  const {origin, platform} = fixture;
  const cdn = await fixture.startOrigin();
  platform.browserEngine.setCookies(origin.url, 'default', 'browser=secret');
  origin.addFile(
    '/a.m3u8',
    createMediaPlaylist([cdn.getUrl('hls-ts/low-0.ts')]),
  );
  const item = fixture.createWebItem('/a.m3u8', {
    headers: {cookie: 'a=secret'},
  });
  const {url} = await fixture.prepareItem(item, {isRelayForced: true});
  await sendRequest((await fetchListedUrls(url))[0]);

  expect(cdn.requests.map(({headers}) => headers.cookie)).toEqual([
    undefined,
    undefined,
  ]);
});

test('a live playlist follows its origin', async () => {
  const {url} = await prepareRelay('/live/index.m3u8');
  fixture.origin.advanceLive(1000);

  expect((await sendRequest(url)).text).toMatch(/MEDIA-SEQUENCE:10\d\d/);
});

test("a low-latency player's blocking reload reaches the origin", async () => {
  const {url} = await prepareRelay('/live/index.m3u8?token=1');
  await sendRequest(`${url}?_HLS_msn=7&other=x&_HLS_part=2`);

  expect(fixture.origin.requests.at(-1).path).toBe(
    '/live/index.m3u8?token=1&_HLS_msn=7&_HLS_part=2',
  );
});

test("a media playlist imports the master playlist's variables", async () => {
  const {origin} = fixture;
  origin.addFile(
    '/master.m3u8',
    '#EXTM3U\n#EXT-X-DEFINE:QUERYPARAM="dir"\n#EXT-X-STREAM-INF:BANDWIDTH=1\nv.m3u8',
  );
  origin.addFile(
    '/v.m3u8',
    createMediaPlaylist(['#EXT-X-DEFINE:IMPORT="dir"', '{$dir}/low-0.ts']),
  );
  const {url} = await prepareRelay('/master.m3u8?dir=hls-ts');
  const [segmentUrl] = await fetchListedUrls((await fetchListedUrls(url))[0]);

  expect((await sendRequest(segmentUrl)).status).toBe(200);
});

test('a chosen quality of an open stream is fetched from the origin', async () => {
  const {url} = await fixture.prepareWeb('/hls-ts/master.m3u8', {
    qualityId: '180p',
  });
  expect(await fetchListedUrls(url)).toEqual([
    fixture.origin.getUrl('/hls-ts/high.m3u8'),
  ]);
});

test('a relayed master playlist holds the chosen audio only', async () => {
  const {url} = await prepareRelay('/hls-audio/master.m3u8', {
    audioRenditionId: 'sv/audio_2',
  });
  expect((await sendRequest(url)).text.match(/LANGUAGE="\w+"/g)).toEqual([
    'LANGUAGE="sv"',
  ]);
});

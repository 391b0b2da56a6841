import {once} from 'node:events';
import {
  openResponse,
  sendRequest,
} from '../../../test/support/server/httpClient.js';
import {
  DLNA_TV,
  createMediaPlaylist,
  readFixture,
  setUpDelivery,
} from '../../../test/support/server/setUpDelivery.js';
import {waitUntil} from '../../../test/support/waitUntil.js';

const fixture = setUpDelivery();

const prepareJoined = (path, options) =>
  fixture.prepareWeb(path, {capabilities: DLNA_TV, ...options});

async function expectSegments({url}, names) {
  const {body} = await sendRequest(url);
  const segments = names.map(name => readFixture(`hls-ts/${name}.ts`));
  expect(body.equals(Buffer.concat(segments))).toBe(true);
}

const preparePlaylist = uris =>
  prepareJoined(
    fixture.origin.addFile('/hls-ts/a.m3u8', createMediaPlaylist(uris)),
  );

test('a seek starts at the segment that holds the position', async () => {
  const load = await prepareJoined('/hls-ts/master.m3u8', {startSec: 33});

  await expectSegments(load, ['high-8', 'high-9']);
});

test("the load reports where the TV's clock starts", async () => {
  expect(
    await prepareJoined('/hls-ts/master.m3u8', {startSec: 33}),
  ).toMatchObject({
    mode: 'joined',
    positionOffsetSec: 32,
    loadOptions: {startSec: 0, durationSec: 8, isByteSeekable: false},
  });
});

test('a seek past the end sends the last segment', async () => {
  const load = await prepareJoined('/hls-ts/low.m3u8', {startSec: 999});

  await expectSegments(load, ['low-9']);
});

test('a chosen quality selects its variant', async () => {
  const options = {startSec: 36, qualityId: '90p'};

  await expectSegments(await prepareJoined('/hls-ts/master.m3u8', options), [
    'low-9',
  ]);
});

test("subtitles shift to the TV's clock after a seek", async () => {
  const text = '1\n00:00:34,000 --> 00:00:35,000\nHello\n';
  const {subtitleUrl} = await prepareJoined('/hls-ts/low.m3u8', {
    startSec: 33,
    subtitle: {text, format: 'srt'},
  });
  expect((await sendRequest(subtitleUrl)).text).toContain(
    '00:00:02,000 --> 00:00:03,000',
  );
});

test('byte-range segments are cut from their file', async () => {
  const [first, second] = ['low-0', 'low-1'].map(name =>
    readFixture(`hls-ts/${name}.ts`),
  );
  fixture.origin.addFile(
    '/hls-ts/all.ts',
    Buffer.concat([first, second, first]),
  );
  const load = await preparePlaylist([
    `#EXT-X-BYTERANGE:${first.length}@0`,
    'all.ts',
    `#EXT-X-BYTERANGE:${second.length}`,
    'all.ts',
  ]);
  await expectSegments(load, ['low-0', 'low-1']);
});

test('a missing segment is skipped', async () => {
  const load = await preparePlaylist(['low-0.ts', 'missing.ts', 'low-2.ts']);

  await expectSegments(load, ['low-0', 'low-2']);
});

test('three missing segments in a row break off the response', async () => {
  const {url} = await preparePlaylist(['low-0.ts', 'a.ts', 'b.ts', 'c.ts']);
  // Node reports a reset as a normal end while it still has bytes to read.
  let unreadCount = readFixture('hls-ts/low-0.ts').length;
  fixture.origin.addRoute('/hls-ts/c.ts', async (_, reply) => {
    await waitUntil(() => unreadCount === 0);
    reply.writeHead(404).end();
  });
  const response = await openResponse(url);
  response.on('data', chunk => (unreadCount -= chunk.length));

  await expect(once(response.socket, 'close')).rejects.toThrow('ECONNRESET');
});

test('a link that expires before the first segment gives its status', async () => {
  const {url} = await prepareJoined('/hls-ts/low.m3u8');
  fixture.origin.setGate('expired');

  expect((await sendRequest(url)).status).toBe(403);
});

test('HEAD fetches no segment', async () => {
  const {url} = await prepareJoined('/hls-ts/low.m3u8');
  fixture.origin.requests.length = 0;
  await sendRequest(url, {method: 'HEAD'});

  expect(fixture.origin.requests).toEqual([]);
});

test.each([
  ['bytes=0-', 200],
  ['bytes=5000-', 416],
])('the range %s gets %i', async (range, status) => {
  const {url} = await prepareJoined('/hls-ts/low.m3u8');

  expect((await sendRequest(url, {headers: {range}})).status).toBe(status);
});

test('a live stream goes on with segments that appear later', async () => {
  const {origin} = fixture;
  const {url} = await prepareJoined('/live/master.m3u8');
  const response = (await openResponse(url)).resume();
  origin.advanceLive(1000);
  const laterRequest = await waitUntil(() =>
    origin.requests.find(({path}) => /segment-\d{4}/.test(path)),
  );
  response.destroy();

  expect(laterRequest.headers.referer).toBe(origin.pageUrl);
});

test.each(['hls-aes/index', 'hls-fmp4/index', 'hls-audio/master'])(
  '%s cannot be joined',
  async name => {
    await expect(prepareJoined(`/${name}.m3u8`)).rejects.toMatchObject({
      code: 'unsupportedHls',
    });
  },
);

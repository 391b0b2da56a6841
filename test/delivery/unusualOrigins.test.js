import {gzipSync} from 'node:zlib';
import {createDelivery} from '../../src/casting/delivery/createDelivery.js';
import {createStreamProbe} from '../../src/casting/delivery/createStreamProbe.js';
import {fetchListedUrls, sendRequest} from '../support/server/httpClient.js';
import {
  CAST_TV,
  createMediaPlaylist,
  DLNA_TV,
  readFixture,
  setUpDelivery,
} from '../support/server/setUpDelivery.js';

const fixture = setUpDelivery();

const SEGMENTS = ['low-0', 'low-1'].map(name =>
  readFixture(`hls-ts/${name}.ts`),
);
const PLAYLIST = createMediaPlaylist(['/hls-ts/low-0.ts']);

async function expectBody(url, expectedBytes) {
  const {body} = await sendRequest(url);
  expect(body.equals(expectedBytes)).toBe(true);
}

describe.each([0, 70, 3000])(
  'segments named as images, after %i bytes of an image',
  prefixLength => {
    function prepareDisguised(capabilities) {
      const prefix = Buffer.alloc(prefixLength, '\x89PNG\r\n', 'latin1');
      const urls = SEGMENTS.map((segment, index) =>
        fixture.origin.addFile(
          `/${index}.png`,
          Buffer.concat([prefix, segment]),
        ),
      );
      const url = fixture.origin.addFile('/a.m3u8', createMediaPlaylist(urls));
      return fixture.prepareWeb(url, {capabilities});
    }

    test('reach a Cast TV as plain TS files', async () => {
      const {url} = await prepareDisguised(CAST_TV);
      const [segmentUrl] = await fetchListedUrls(url);

      expect(segmentUrl).toMatch(/\.ts$/);
      await expectBody(segmentUrl, SEGMENTS[0]);
    });

    test('reach a DLNA TV as one plain TS stream', async () => {
      const {url} = await prepareDisguised(DLNA_TV);

      await expectBody(url, Buffer.concat(SEGMENTS));
    });
  },
);

test('segments with no extension and a binary type stay direct', async () => {
  fixture.origin.addFile('/segment', SEGMENTS[0]);
  fixture.origin.addFile('/a.m3u8', createMediaPlaylist(['segment']));

  expect((await fixture.prepareWeb('/a.m3u8')).mode).toBe('direct');
});

test('a joined stream passes over a dead variant', async () => {
  fixture.origin.setGate('expired', /high/);
  const {url} = await fixture.prepareWeb('/hls-ts/master.m3u8', {
    capabilities: DLNA_TV,
    startSec: 36,
  });
  await expectBody(url, readFixture('hls-ts/low-9.ts'));
});

test('a link that redirects only once serves every range', async () => {
  let requestCount = 0;
  fixture.origin.addRoute('/once', (_, response) =>
    response
      .writeHead(requestCount++ ? 410 : 302, {location: '/clip.mp4'})
      .end(),
  );
  const {url} = await fixture.prepareWeb('/once');

  await expectBody(url, readFixture('clip.mp4'));
});

test.each([400, 416])(
  'a file whose origin answers a range with %i is relayed whole',
  async status => {
    const bytes = readFixture('clip.webm');
    fixture.origin.addRoute('/video', ({headers}, response) =>
      headers.range ? response.writeHead(status).end() : response.end(bytes),
    );
    const {url} = await fixture.prepareWeb('/video', {isRelayForced: true});
    const response = await sendRequest(url, {headers: {range: 'bytes=0-'}});

    expect([response.headers['content-type'], response.body.length]).toEqual([
      'video/webm',
      bytes.length,
    ]);
  },
);

test('a playlist that is always sent as gzip is recognised', async () => {
  const headers = {'content-encoding': 'gzip'};
  // Android decompresses only when the caller has set neither of these headers.
  const fetch = async (
    _url,
    {headers: {range, 'accept-encoding': encoding}},
  ) =>
    range || encoding
      ? new Response(gzipSync(PLAYLIST), {headers})
      : new Response(PLAYLIST);
  const probe = createStreamProbe({platform: {...fixture.platform, fetch}});

  expect(
    await probe.probeStream(fixture.createWebItem('/stream')),
  ).toMatchObject({format: 'hls'});
});

describe('a slow origin', () => {
  function prepareSlow(pathname, options) {
    fixture.origin.addRoute(pathname, (_, response) =>
      setTimeout(() => response.end(PLAYLIST), 50),
    );
    return createDelivery({...fixture, probeWaitMs: 1}).prepareLoad(
      fixture.createWebItem(pathname),
      {capabilities: CAST_TV, ...options},
    );
  }

  test('is awaited when nothing else names the format', async () => {
    const {contentType} = await prepareSlow('/channel');

    expect(contentType).toBe('application/x-mpegURL');
  });

  test('is awaited on the retry', async () => {
    const load = await prepareSlow('/a.m3u8', {isRelayForced: true});
    await fixture.platform.httpServer.stop();

    expect(load.loadOptions.hlsSegmentFormat).toBe('ts');
  });
});

test('a slow playlist film is not mistaken for a live channel', async () => {
  fixture.origin.addRoute('/film.m3u8', (_, response) =>
    setTimeout(() => response.end(PLAYLIST), 50),
  );
  const {loadOptions} = await createDelivery({
    ...fixture,
    probeWaitMs: 1,
  }).prepareLoad(
    fixture.createWebItem('/film.m3u8', {source: 'playlist', isLive: true}),
    {capabilities: CAST_TV},
  );
  expect(loadOptions.isLive).toBe(false);
});

describe('an endless MPEG-TS channel', () => {
  const addChannel = pathname =>
    fixture.origin.addRoute(pathname, (_, response) =>
      response.write(SEGMENTS[0]),
    );

  test.each([
    ['/live/user/pass/7.ts', '/live/user/pass/7.m3u8'],
    ['/user/pass/7', '/live/user/pass/7.m3u8'],
  ])('at %s reaches a Cast TV as %s', async (pathname, hlsPathname) => {
    const hlsUrl = fixture.origin.addFile(hlsPathname, PLAYLIST);

    expect((await fixture.prepareWeb(addChannel(pathname))).url).toBe(hlsUrl);
  });

  test('is tried as it is when it has no HLS version', async () => {
    const url = addChannel('/7.ts');

    expect((await fixture.prepareWeb(url)).url).toBe(url);
  });
});

import {once} from 'node:events';
import {fetchListedUrls, openResponse, sendRequest} from './httpClient.js';
import {DLNA_TV, readFixture, setUpDelivery} from './setUpDelivery.js';

const CLIP = readFixture('clip.mp4');

/** How any `HttpServer` relays a stream through src/server. */
export function describeRelayContract(getHttpServer) {
  const fixture = setUpDelivery(getHttpServer);

  const prepareRelay = (path, fields) =>
    fixture.prepareItem(fixture.createWebItem(path, fields), {
      isRelayForced: true,
    });

  /** Relays `/video`, whose origin then behaves as `handleRequest`. */
  async function prepareRouteRelay(handleRequest) {
    fixture.origin.addFile('/video', CLIP);
    const {url} = await prepareRelay('/video');
    fixture.origin.addRoute('/video', handleRequest);
    return url;
  }

  test("the origin gets the page's Referer, Origin and User-Agent", async () => {
    const headers = {
      referer: 'https://page.example/watch',
      origin: 'https://page.example',
      'user-agent': 'Phone browser',
    };
    await sendRequest((await prepareRelay('/clip.mp4', {headers})).url);

    expect(fixture.origin.requests.at(-1).headers).toMatchObject(headers);
  });

  test('a range is relayed as a range', async () => {
    const {url} = await prepareRelay('/clip.mp4');

    expect(
      await sendRequest(url, {headers: {range: 'bytes=100-199'}}),
    ).toMatchObject({
      status: 206,
      headers: {'content-range': `bytes 100-199/${CLIP.length}`},
      body: CLIP.subarray(100, 200),
    });
  });

  test("a range past the end gets the origin's 416", async () => {
    const {url} = await prepareRelay('/clip.mp4');
    const headers = {range: `bytes=${CLIP.length}-`};

    expect((await sendRequest(url, {headers})).status).toBe(416);
  });

  test("HEAD returns the origin's length", async () => {
    const {url} = await prepareRelay('/clip.mp4');
    const {headers} = await sendRequest(url, {method: 'HEAD'});

    expect(headers['content-length']).toBe(String(CLIP.length));
  });

  test('a query with characters that only browsers allow arrives unchanged', async () => {
    const path = '/clip.mp4?acl=a|b^{c}[d]&e=%2F';
    await sendRequest((await prepareRelay(path)).url);

    expect(fixture.origin.requests.at(-1).path).toBe(path);
  });

  test('a body of unknown length is relayed whole', async () => {
    const url = await prepareRouteRelay((_, response) => {
      response.write('first ');
      response.end('second');
    });
    expect((await sendRequest(url)).text).toBe('first second');
  });

  test('a body that the origin breaks off is completed by range', async () => {
    const url = await prepareRouteRelay((_, response) => {
      fixture.origin.addFile('/video', CLIP);
      response.writeHead(200, {'Content-Length': CLIP.length});
      response.write(CLIP.subarray(0, 5000), () => response.socket.end());
    });
    expect((await sendRequest(url)).body.equals(CLIP)).toBe(true);
  });

  test('a body that cannot be completed ends in an error', async () => {
    const url = await prepareRouteRelay((_, response) => {
      response.writeHead(200, {'Content-Length': CLIP.length});
      response.write(CLIP.subarray(0, 5000), () => response.socket.end());
    });
    await expect(sendRequest(url)).rejects.toThrow();
  });

  test("the origin's refusal keeps its status", async () => {
    const {url} = await prepareRelay('/clip.mp4');
    fixture.origin.setGate('expired');

    expect((await sendRequest(url)).status).toBe(403);
  });

  test('an origin that is down gives 502', async () => {
    const {url} = await prepareRelay('/clip.mp4');
    await fixture.origin.close();

    expect((await sendRequest(url)).status).toBe(502);
  });

  test('a client that leaves closes the connection to the origin', async () => {
    let originClosed;
    const url = await prepareRouteRelay((_, response) => {
      const timer = setInterval(() => response.write(CLIP), 10);
      originClosed = once(response, 'close').then(() => clearInterval(timer));
    });
    (await openResponse(url)).destroy();

    await expect(originClosed).resolves.toBeUndefined();
  });

  test('a redirect to another origin carries only the cookies of that origin', async () => {
    const {origin, platform} = fixture;
    const cdn = await fixture.startOrigin();
    platform.browserEngine.setCookies(origin.url, 'default', 'site=secret');
    platform.browserEngine.setCookies(cdn.url, 'default', 'cdn=own');
    const url = await prepareRouteRelay((_, response) => {
      response.setHeader('Set-Cookie', 'fresh=secret');
      response.writeHead(302, {Location: cdn.getUrl('/clip.mp4')}).end();
    });
    await sendRequest(url);

    expect(cdn.requests.map(({headers}) => headers.cookie)).toEqual([
      'cdn=own',
    ]);
  });

  test('an HLS segment is reached through its rewritten playlists', async () => {
    fixture.origin.setGate('referer');
    const {url} = await fixture.prepareWeb('/hls-ts/master.m3u8');
    const [variantUrl] = await fetchListedUrls(url);
    const segmentUrls = await fetchListedUrls(variantUrl);
    const {body} = await sendRequest(segmentUrls[3]);

    expect(body.equals(readFixture('hls-ts/low-3.ts'))).toBe(true);
  });

  test('a joined stream holds every segment in order', async () => {
    const {url} = await fixture.prepareWeb('/hls-ts/low.m3u8', {
      capabilities: DLNA_TV,
    });
    const segments = Array.from({length: 10}, (_, index) =>
      readFixture(`hls-ts/low-${index}.ts`),
    );
    const {body} = await sendRequest(url);

    expect(body.equals(Buffer.concat(segments))).toBe(true);
  });
}

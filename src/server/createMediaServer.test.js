import {
  fetchListedUrls,
  sendRequest,
} from '../../test/support/server/httpClient.js';
import {
  createMediaPlaylist,
  setUpDelivery,
} from '../../test/support/server/setUpDelivery.js';
import {waitUntil} from '../../test/support/waitUntil.js';

const fixture = setUpDelivery();

const prepareFile = async (name = 'clip.mp4') =>
  fixture.prepareItem(await fixture.createLocalItem(name, 'content'));
const getStatus = async url => (await sendRequest(url)).status;

describe('guards', () => {
  test('each URL has its own 128-bit token', async () => {
    const urls = [(await prepareFile()).url, (await prepareFile()).url];
    const tokens = urls.map(url => /\/([0-9a-f]{32})\//.exec(url)[1]);

    expect(tokens[0]).not.toBe(tokens[1]);
  });

  test('an unknown token is refused', async () => {
    const {url} = await prepareFile();
    const forgedUrl = url.replace(/[0-9a-f]{32}/, '0'.repeat(32));

    expect(await getStatus(forgedUrl)).toBe(404);
  });

  test('a released token is refused', async () => {
    const load = await prepareFile();
    load.release();

    expect(await getStatus(load.url)).toBe(404);
  });

  test("an earlier session's token is refused", async () => {
    const {pathname} = new URL((await prepareFile()).url);
    await fixture.delivery.endSession();
    const {origin} = new URL((await prepareFile()).url);

    expect(await getStatus(origin + pathname)).toBe(404);
  });

  test.each([
    '',
    'other.mp4',
    '../other.mp4',
    '..%2Fother.mp4',
    'media.mp4/../other.mp4',
  ])('the path %j beside a published file is refused', async path => {
    await fixture.platform.files.createFile('other.mp4', 'private');
    const {url} = await prepareFile();

    expect(await getStatus(url.replace(/media\.mp4$/, path))).toBe(404);
  });

  test('a relay token serves nothing that its playlist does not name', async () => {
    fixture.origin.setGate('noCors');
    const {url} = await fixture.prepareWeb('/hls-ts/low.m3u8');
    await fetchListedUrls(url);
    const paths = ['99.ts', 'high-0.ts', fixture.origin.getUrl('/clip.mp4')];
    const statuses = await Promise.all(
      paths.map(path => getStatus(url.replace('index.m3u8', path))),
    );

    expect(statuses).toEqual([404, 404, 404]);
  });

  test.each([
    'file:///data/clip.ts',
    'content://media/external/video/1',
    '#EXT-X-KEY:METHOD=AES-128,URI="file:///data/key"',
  ])('a playlist that comes to name %s is refused', async line => {
    const {origin} = fixture;
    origin.setGate('noCors');
    origin.addFile('/a.m3u8', createMediaPlaylist(['hls-ts/low-0.ts']));
    const {url} = await fixture.prepareWeb('/a.m3u8');
    origin.addFile('/a.m3u8', createMediaPlaylist([line]));

    expect(await getStatus(url)).toBe(403);
  });

  test('a redirect to a file is refused', async () => {
    const {origin, platform} = fixture;
    const {uri} = await platform.files.createFile('private.txt', 'private');
    const {url} = await fixture.prepareWeb('/clip.mp4', {isRelayForced: true});
    origin.addRoute('/clip.mp4', (_, response) =>
      response.writeHead(302, {Location: uri}).end(),
    );

    expect(await sendRequest(url)).toMatchObject({status: 403, text: ''});
  });
});

describe('lifetime', () => {
  test('ending the session stops the server', async () => {
    await prepareFile();
    await fixture.delivery.endSession();

    expect(fixture.platform.httpServer.isListening()).toBe(false);
  });

  test('a load that outlives its session leaves the server stopped', async () => {
    const item = await fixture.createLocalItem('clip.mp4', 'content');
    const lateLoad = fixture.prepareItem(item).catch(error => error);
    await fixture.delivery.endSession();
    await lateLoad;

    expect(fixture.platform.httpServer.isListening()).toBe(false);
  });

  test('a stopped server makes local casting unavailable', async () => {
    await prepareFile();
    await fixture.platform.httpServer.setAvailable(false);

    await expect(prepareFile()).rejects.toMatchObject({
      code: 'serverUnavailable',
    });
  });

  test('no Wi-Fi makes local casting unavailable', async () => {
    fixture.platform.network.setState({isWifi: false, ipAddress: null});

    await expect(prepareFile()).rejects.toMatchObject({
      code: 'serverUnavailable',
    });
  });

  test("URLs work again after the app's suspension stopped the server", async () => {
    const {httpServer, appState} = fixture.platform;
    const {url} = await prepareFile();
    appState.setState('background');
    await httpServer.setAvailable(false);
    await httpServer.setAvailable(true);
    appState.setState('active');
    await waitUntil(httpServer.isListening);

    expect(await getStatus(url)).toBe(200);
  });

  test('URLs outlive a Wi-Fi drop that keeps the address', async () => {
    const {network} = fixture.platform;
    const {url} = await prepareFile();
    network.setState({isWifi: false, ipAddress: null});
    network.setState({isWifi: true, ipAddress: '127.0.0.1'});

    expect(await getStatus(url)).toBe(200);
  });

  test('a new Wi-Fi address serves the next load', async () => {
    await prepareFile();
    fixture.platform.network.setState({ipAddress: '127.0.0.2'});
    const {url} = await prepareFile();

    expect([new URL(url).hostname, await getStatus(url)]).toEqual([
      '127.0.0.2',
      200,
    ]);
  });
});

import {setUpDelivery} from '../../../test/support/server/setUpDelivery.js';
import {createOriginClient} from './createOriginClient.js';

const fixture = setUpDelivery();

function createClient(streamFields) {
  const stream = {uri: fixture.origin.url, headers: {}, ...streamFields};
  return createOriginClient({platform: fixture.platform, stream});
}

async function getSentHeaders(client, origin = fixture.origin) {
  await client.download(origin.getUrl('/poster.jpg'), 10);
  return origin.requests.at(-1).headers;
}

const addRedirect = (path, location, headers) =>
  fixture.origin.addRoute(path, (_, response) =>
    response.writeHead(302, {Location: location, ...headers}).end(),
  );

test.each([
  [false, 'profile=default'],
  [true, 'profile=private'],
])('a stream with isPrivate %s sends %s', async (isPrivate, cookie) => {
  const {platform, origin} = fixture;
  for (const profile of ['default', 'private']) {
    platform.browserEngine.setCookies(
      origin.url,
      profile,
      `profile=${profile}`,
    );
  }
  expect((await getSentHeaders(createClient({isPrivate}))).cookie).toBe(cookie);
});

test("requests omit the platform's cookie jar", async () => {
  const fetchSpy = jest.spyOn(fixture.platform, 'fetch');
  await getSentHeaders(createClient());

  expect(fetchSpy.mock.calls[0][1].credentials).toBe('omit');
});

test("a channel's cookie replaces the browser's cookie of that name", async () => {
  const {platform, origin} = fixture;
  platform.browserEngine.setCookies(origin.url, 'default', 'a=browser; b=2');
  const client = createClient({headers: {cookie: 'a=channel'}});

  expect((await getSentHeaders(client)).cookie).toBe('b=2; a=channel');
});

test("a channel's credentials do not follow a redirect to another origin", async () => {
  const cdn = await fixture.startOrigin();
  const url = addRedirect('/start', cdn.getUrl('/poster.jpg'));
  const headers = {cookie: 'a=secret', authorization: 'Bearer secret'};
  await createClient({headers}).download(url, 10);

  expect(JSON.stringify(cdn.requests[0].headers)).not.toContain('secret');
});

test('cookies that a response sets go with later requests', async () => {
  const url = addRedirect('/start', '/poster.jpg', {
    'Set-Cookie': ['a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT', 'b=2; Path=/'],
  });
  const client = createClient();
  await client.download(url, 10);

  expect((await getSentHeaders(client)).cookie).toBe('a=1; b=2');
});

test("a URL's user and password become Basic authorization", async () => {
  const uri = fixture.origin
    .getUrl('/poster.jpg')
    .replace('//', '//me:p%40ss@');
  await createClient({uri}).download(uri, 10);

  expect(fixture.origin.requests[0].headers.authorization).toBe(
    `Basic ${btoa('me:p@ss')}`,
  );
});

test('a header with a line break is dropped', async () => {
  const client = createClient({headers: {referer: 'a\r\nx-injected: 1'}});

  expect(JSON.stringify(await getSentHeaders(client))).not.toContain('inject');
});

test('a redirect loop ends in an error', async () => {
  await expect(
    createClient().download(addRedirect('/loop', '/loop'), 10),
  ).rejects.toMatchObject({code: 'streamUnreachable'});
});

test('a playlist over 8 MB is refused', async () => {
  const text = '#EXTM3U\n'.padEnd(8 * 1024 * 1024 + 1, '\n');
  const url = fixture.origin.addFile('/huge.m3u8', text);

  await expect(createClient().downloadPlaylist(url)).rejects.toMatchObject({
    code: 'unsupportedFormat',
  });
});

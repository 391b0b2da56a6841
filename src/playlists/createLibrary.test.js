import {createPlaylistFixture} from '../../test/support/playlists/createPlaylistFixture.js';
import {writePlaylist} from '../../test/support/playlists/playlistFiles.js';
import {waitUntil} from '../../test/support/waitUntil.js';
import {downloadChunks} from './import/downloadChunks.js';

const CHANNELS = [{name: 'Coast'}, {name: 'City'}];

let app;
beforeEach(async () => {
  app = await createPlaylistFixture();
});
afterEach(() => app.close());

/** Serves `head` at /list.m3u and keeps the connection open. */
function serveUnfinished(head, headers = {}) {
  const connection = {isOpened: false, isClosed: false};
  connection.url = app.site.addRoute('/list.m3u', (_, response) => {
    connection.isOpened = true;
    response.on('close', () => (connection.isClosed = true));
    response.writeHead(200, headers).write(head);
  });
  return connection;
}

const serveStatus = status =>
  app.site.addRoute('/list.m3u', (_, response) =>
    response.writeHead(status).end(),
  );

describe('adding', () => {
  test('a playlist from a URL is there after a restart', async () => {
    const id = await app.addChannels(CHANNELS);
    await app.restartApp();

    expect(await app.listNames(id)).toEqual(['Coast', 'City']);
  });

  test('a playlist from a file is named after it', async () => {
    const file = await app.platform.files.createFile(
      'Home.m3u',
      writePlaylist(CHANNELS),
    );
    const {playlist} = await app.library.addPlaylist({
      name: '',
      source: {file},
    });

    expect(playlist).toMatchObject({name: 'Home', channelCount: 2});
  });

  test('relative URLs resolve against the address after a redirect', async () => {
    app.site.addFile('/moved/list.m3u', '#EXTM3U\n#EXTINF:-1,A\na.m3u8');
    const url = app.site.addRoute('/old', (_, response) =>
      response.writeHead(302, {location: '/moved/list.m3u'}).end(),
    );
    const {playlist} = await app.addUrl(url);

    const [channel] = await app.listChannels(playlist.id);
    expect(channel.url).toBe(app.site.getUrl('/moved/a.m3u8'));
  });

  test('credentials in the URL are sent as Basic authorization', async () => {
    await app.addUrl(
      app.servePlaylist(CHANNELS).replace('//', '//ann:p%40ss@'),
    );

    expect(app.site.requests[0].headers.authorization).toBe(
      `Basic ${btoa('ann:p@ss')}`,
    );
  });

  test('an error message holds no credentials', async () => {
    const result = await app.addUrl(`${serveStatus(403)}?password=secret`);

    expect(result.error.message).toBe(
      'The server refused access. Check your login or subscription.',
    );
  });

  test.each([
    ['markup', '<!DOCTYPE html>', {}],
    ['hlsStream', '#EXTM3U\n#EXT-X-TARGETDURATION:6\n', {}],
    ['tooLarge', '#EXTM3U\n', {'content-length': 21 * 1024 * 1024}],
  ])(
    'refuses with %s and closes the connection',
    async (code, head, headers) => {
      const connection = serveUnfinished(head, headers);

      expect((await app.addUrl(connection.url)).error.code).toBe(code);
      await waitUntil(() => connection.isClosed);
      expect(app.getPlaylists()).toEqual([]);
    },
  );

  test('Cancel during the download adds nothing', async () => {
    const controller = new AbortController();
    const result = await app.addUrl(
      serveUnfinished(writePlaylist(CHANNELS)).url,
      {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      },
    );

    expect(result).toEqual({});
    expect(app.getPlaylists()).toEqual([]);
  });

  test('a stalled download times out', async () => {
    const download = downloadChunks(
      {
        fetch: app.platform.fetch,
        url: app.site.addRoute('/stalled', () => {}),
        signal: new AbortController().signal,
        stallTimeoutMs: 20,
      },
      () => {},
    );

    await expect(download).rejects.toMatchObject({code: 'timeout'});
  });
});

describe('refreshing', () => {
  test.each([
    ['an HTTP error', () => serveStatus(500)],
    ['an empty playlist', () => app.servePlaylist([])],
    [
      'a dropped connection',
      () =>
        app.site.addRoute('/list.m3u', (_, response) =>
          response.write(writePlaylist([{name: 'New'}]), () =>
            response.destroy(),
          ),
        ),
    ],
  ])('after %s keeps the channels and reports it', async (_, breakServer) => {
    const id = await app.addChannels(CHANNELS);
    breakServer();
    await app.library.refreshPlaylist(id);

    expect(app.getPlaylists()[0].status).toBe('error');
    expect(await app.listNames(id)).toEqual(['Coast', 'City']);
  });

  test.each([{}, {'content-encoding': 'identity'}])(
    'a body shorter than its Content-Length keeps the channels, with headers %j',
    async otherHeaders => {
      const id = await app.addChannels(CHANNELS);
      const headers = {
        'content-length': writePlaylist(CHANNELS).length,
        ...otherHeaders,
      };
      // On Android, `expo/fetch` can end a broken body without an error.
      app.platform.fetch = async () =>
        new Response(writePlaylist(CHANNELS.slice(0, 1)), {headers});

      const {error} = await app.library.refreshPlaylist(id);

      expect(error?.code).toBe('interrupted');
      expect(await app.listNames(id)).toEqual(['Coast', 'City']);
    },
  );

  test('a retry that succeeds clears the error', async () => {
    const id = await app.addChannels(CHANNELS);
    serveStatus(500);
    await app.library.refreshPlaylist(id);
    app.servePlaylist([{name: 'New'}]);
    await app.library.refreshPlaylist(id);

    expect(app.getPlaylists()).toMatchObject([{status: 'ok', channelCount: 1}]);
  });

  test('Cancel returns to the previous status', async () => {
    const id = await app.addChannels(CHANNELS);
    const connection = serveUnfinished('#EXTM3U\n');
    const refresh = app.library.refreshPlaylist(id);
    await waitUntil(() => connection.isOpened);
    app.library.cancelRefresh(id);
    await refresh;

    expect(app.getPlaylists()).toMatchObject([{status: 'ok', channelCount: 2}]);
  });

  test('a process that is killed meanwhile starts with an error', async () => {
    const id = await app.addChannels(CHANNELS);
    const connection = serveUnfinished('#EXTM3U\n');
    const refresh = app.library.refreshPlaylist(id);
    await waitUntil(() => connection.isOpened);
    app.keyValueStore.failWritesAfter(0);
    await app.restartApp();
    await refresh;

    expect(app.getPlaylists()[0].errorMsg).toBe(
      'The last refresh was interrupted.',
    );
  });

  test('favourites survive reordering and new tokens', async () => {
    const createChannels = token =>
      [1, 2, 3].map(number => ({
        name: 'Coast',
        url: `http://127.0.0.1/${token}/${number}.ts?token=${token}`,
      }));
    const id = await app.addChannels(createChannels('old'));
    await app.channels.toggleFavorite(id, (await app.listChannels(id))[0].id);
    app.servePlaylist(createChannels('new').reverse());
    await app.restartApp();
    await app.library.refreshPlaylist(id);

    const index = await app.channels.loadIndex(id);
    const [favoriteId] = app.getPlaylists()[0].favoriteIds;
    expect(index.channelById.get(favoriteId).url).toMatch('/new/1.ts');
  });
});

describe('editing and deleting', () => {
  test('a new name needs no download', async () => {
    const id = await app.addChannels(CHANNELS);
    await app.library.editPlaylist(id, {name: 'Home', source: null});

    expect(app.getPlaylists()[0].name).toBe('Home');
    expect(app.site.requests).toHaveLength(1);
  });

  test('a new URL that fails changes nothing', async () => {
    const id = await app.addChannels(CHANNELS);
    const playlists = app.getPlaylists();
    const source = {url: app.site.getUrl('/missing.m3u')};
    await app.library.editPlaylist(id, {name: 'Home', source});

    expect(app.getPlaylists()).toEqual(playlists);
  });

  test('deleting removes the stored channels', async () => {
    await app.library.deletePlaylist(await app.addChannels(CHANNELS));

    expect(app.listPageKeys()).toEqual([]);
  });
});

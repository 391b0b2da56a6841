import {createPlaylistFixture} from '../../test/support/playlists/createPlaylistFixture.js';
import {writeGuide} from '../../test/support/playlists/playlistFiles.js';
import {waitUntil} from '../../test/support/waitUntil.js';

let app;
beforeEach(async () => {
  app = await createPlaylistFixture();
});
afterEach(() => app.close());

const createChannels = (count, prefix = 'Channel') =>
  Array.from({length: count}, (_, index) => ({
    name: `${prefix} ${index}`,
    tvgId: `c${index}`,
  }));

const serveGuide = (channels, title) =>
  app.site.addFile(
    '/guide.xml',
    writeGuide(
      channels.map(({tvgId}) => ({id: tvgId, titles: [title, 'Next']})),
    ),
  );

async function loadGuide(id) {
  await app.guides.loadGuide(id);
  return app.guides.store.getState().stateByPlaylistId[id].guide;
}

/**
 * Runs `runUpdate` from the same stored state with 0, 1, 2... writes allowed,
 * until `readVersion` gives `newVersion` after a restart.
 *
 * @returns {Promise<unknown[]>} What `readVersion` gave after each failure.
 */
async function failAtEachWrite({runUpdate, readVersion, newVersion}) {
  const {rows, failWritesAfter} = app.keyValueStore;
  const initialRows = [...rows];
  const versions = [];
  for (let writeCount = 0; writeCount < 50; writeCount += 1) {
    rows.clear();
    initialRows.forEach(([key, value]) => rows.set(key, value));
    await app.restartApp();
    failWritesAfter(writeCount);
    await runUpdate();
    await app.storage.flushWrites();
    failWritesAfter(Infinity);
    await app.restartApp();
    const version = await readVersion();
    if (version === newVersion) {
      return versions;
    }
    versions.push(version);
  }
  throw new Error(`Version ${newVersion} was not stored within 50 writes`);
}

test('20,000 channels and their guide are read back within the row limit', async () => {
  const channels = createChannels(20_000);
  const id = await app.addChannels(channels, serveGuide(channels, 'Now'));
  await app.guides.loadGuide(id);
  await app.restartApp();

  expect(await app.listNames(id)).toEqual(channels.map(({name}) => name));
  expect((await loadGuide(id)).size).toBe(20_000);
  expect(app.site.requests).toHaveLength(2);
});

test('a failure at any write of a refresh leaves the previous channels whole', async () => {
  const id = await app.addChannels(createChannels(2, 'Old'));
  app.servePlaylist(createChannels(5001, 'New'));

  const versions = await failAtEachWrite({
    runUpdate: () => app.library.refreshPlaylist(id),
    async readVersion() {
      const names = await app.listNames(id);
      return [
        app.getPlaylists()[0].channelCount,
        names.length,
        names[0],
      ].join();
    },
    newVersion: '5001,5001,New 0',
  });

  expect(versions.length).toBeGreaterThan(5);
  expect(new Set(versions)).toEqual(new Set(['2,2,Old 0']));
});

test('a failure at any write of a guide leaves the previous guide whole', async () => {
  const channels = createChannels(1);
  const id = await app.addChannels(channels, serveGuide(channels, 'Old'));
  await app.guides.loadGuide(id);
  serveGuide(channels, 'New');

  const versions = await failAtEachWrite({
    runUpdate() {
      app.guides.expireGuide(id);
      return app.guides.loadGuide(id);
    },
    readVersion: async () => [...(await loadGuide(id)).values()][0][0].title,
    newVersion: 'New',
  });

  expect(new Set(versions)).toEqual(new Set(['Old']));
});

test('after a failed write the new channels stay in memory', async () => {
  const id = await app.addChannels(createChannels(1, 'Old'));
  app.servePlaylist(createChannels(1, 'New'));
  app.keyValueStore.failWritesAfter(0);
  await app.library.refreshPlaylist(id);

  expect(await app.listNames(id)).toEqual(['New 0']);
});

test('the next start removes pages that a failed save left behind', async () => {
  const listAndPageWriteCount = 2;
  app.keyValueStore.failWritesAfter(listAndPageWriteCount);
  await app.addChannels(createChannels(1));
  expect(app.listPageKeys()).toHaveLength(1);

  app.keyValueStore.failWritesAfter(Infinity);
  await app.restartApp();

  await waitUntil(() => app.listPageKeys().length === 0);
});

test('a refresh removes the pages of the previous version', async () => {
  const id = await app.addChannels(createChannels(1));
  await app.library.refreshPlaylist(id);

  expect(app.listPageKeys()).toHaveLength(1);
});

test('start-up reads no channels or guide', async () => {
  const channels = createChannels(1);
  await loadGuide(await app.addChannels(channels, serveGuide(channels, 'Now')));
  const getItem = jest.spyOn(app.keyValueStore, 'getItem');
  await app.restartApp();

  expect(getItem.mock.calls.join()).not.toMatch('playlistPage:');
});

test('a refresh replaces channels that cannot be read', async () => {
  const id = await app.addChannels(createChannels(1));
  app.keyValueStore.rows.set(app.listPageKeys()[0], 'damaged');
  await app.restartApp();
  expect(await app.channels.loadIndex(id)).toBeNull();

  await app.library.refreshPlaylist(id);
  await app.restartApp();

  expect(await app.listNames(id)).toEqual(['Channel 0']);
});

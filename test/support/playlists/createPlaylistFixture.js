import {createFakeDevice} from '../../../dev/fakes/fakeDevice.js';
import {createMemoryKeyValueStore} from '../../../dev/fakes/memoryKeyValueStore.js';
import {createPlaylistServices} from '../../../src/playlists/createPlaylistServices.js';
import {createStorage} from '../../../src/storage/createStorage.js';
import {createNotices} from '../../../src/utils/createNotices.js';
import {startMediaOrigin} from '../mediaOrigin.js';
import {nodeCrypto} from '../nodeCrypto.js';
import {fetchLoopback} from '../nodeFetch.js';
import {createNodeFiles} from '../nodeFiles.js';
import {writePlaylist} from './playlistFiles.js';

/**
 * The playlist services with a website. `restartApp` replaces the services in
 * place, on the same storage.
 */
export async function createPlaylistFixture() {
  const site = await startMediaOrigin();
  const keyValueStore = createMemoryKeyValueStore();
  const platform = {
    ...createFakeDevice(),
    fetch: fetchLoopback,
    crypto: nodeCrypto,
    files: createNodeFiles(),
  };

  const fixture = {
    site,
    platform,
    keyValueStore,
    async restartApp() {
      fixture.dispose?.();
      await fixture.storage?.flushWrites();
      const storage = createStorage({keyValueStore, notices: createNotices()});
      Object.assign(fixture, createPlaylistServices({platform, storage}), {
        storage,
      });
      await fixture.restore();
    },
    servePlaylist: channels =>
      site.addFile('/list.m3u', writePlaylist(channels)),
    addUrl: (url, options) =>
      fixture.library.addPlaylist({name: '', source: {url}}, options),
    /** @returns {Promise<string>} The playlist's id. */
    async addChannels(channels, epgUrl = null) {
      const source = {url: fixture.servePlaylist(channels)};
      const result = await fixture.library.addPlaylist({
        name: '',
        epgUrl,
        source,
      });
      return result.playlist.id;
    },
    getPlaylists: () => fixture.store.getState().playlists,
    listChannels: async id => (await fixture.channels.loadIndex(id)).channels,
    listNames: async id =>
      (await fixture.listChannels(id)).map(({name}) => name),
    listPageKeys: () =>
      [...keyValueStore.rows.keys()].filter(key =>
        key.includes('playlistPage:'),
      ),
    async close() {
      fixture.dispose();
      platform.files.removeAllFiles();
      await site.close();
    },
  };
  await fixture.restartApp();
  return fixture;
}

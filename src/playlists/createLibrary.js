import {createStore} from 'zustand/vanilla';
import {createId} from '../utils/createId.js';
import {createImporter} from './import/createImporter.js';
import {getDefaultName} from './playlistDraft.js';

const OK_STATUS = {status: 'ok', errorMsg: null};

const describeSource = ({url, file}) =>
  file
    ? {sourceType: 'file', sourceUri: file.name}
    : {sourceType: 'url', sourceUri: url};

/**
 * Adds, edits, refreshes and deletes playlists. Whatever could reveal or lift a
 * lock asks for the PIN first. No action rejects.
 */
export function createLibrary(dependencies) {
  const {platform, records, channels, guides, parentalLock} = dependencies;
  const importChannels = createImporter(dependencies);
  const progressStore = createStore(() => ({
    /** @type {Record<string, {loadedBytes: number, totalBytes: number | null}>} */
    progressByPlaylistId: {},
  }));
  const controllerByPlaylistId = new Map();

  const getPlaylistIds = () => records.getPlaylists().map(({id}) => id);
  const cancelImport = id => controllerByPlaylistId.get(id)?.abort();

  /** A second copy of a locked playlist would have no locks. */
  const requestUnlockToImport = () =>
    parentalLock.requestUnlockFor(getPlaylistIds());

  function setProgress(id, progress) {
    progressStore.setState(({progressByPlaylistId}) => ({
      progressByPlaylistId: {...progressByPlaylistId, [id]: progress},
    }));
  }

  /** Cancels the playlist's running import, so that the latest one wins. */
  async function runImport(id, source, {signal, onProgress}, saveVersion) {
    cancelImport(id);
    const controller = new AbortController();
    controllerByPlaylistId.set(id, controller);
    signal?.addEventListener('abort', () => controller.abort());
    if (signal?.aborted) {
      controller.abort();
    }
    const result = await importChannels(id, source, {
      signal: controller.signal,
      onProgress,
      saveVersion(version, channelPages) {
        guides.expireGuide(id);
        return saveVersion(version, channelPages);
      },
    });
    if (controllerByPlaylistId.get(id) === controller) {
      controllerByPlaylistId.delete(id);
    }
    return result;
  }

  function replaceChannels(id, source, options, changes) {
    return runImport(id, source, options, (version, channelPages) =>
      records.updatePlaylist(id, {
        ...changes,
        ...OK_STATUS,
        ...(channelPages && {
          ...describeSource(source),
          ...version,
          channelPages,
        }),
      }),
    );
  }

  async function findRefreshSource({sourceType, sourceUri}) {
    if (sourceType === 'url') {
      return {url: sourceUri};
    }
    if (!(await requestUnlockToImport())) {
      return null;
    }
    const [file] = await platform.documentPicker.pickFiles({kind: 'playlist'});
    return file ? {file} : null;
  }

  async function deletePlaylists(ids) {
    if (!(await parentalLock.requestUnlockFor(ids))) {
      return false;
    }
    // Their locks are kept, because Up Next may still hold their channels.
    const saved = records.savePlaylists(
      records.getPlaylists().filter(({id}) => !ids.includes(id)),
    );
    for (const id of ids) {
      cancelImport(id);
      channels.unloadIndex(id);
      guides.unloadGuide(id);
    }
    await saved;
    return true;
  }

  return {
    progressStore,
    requestUnlockToImport,
    cancelRefresh: cancelImport,
    deletePlaylist: id => deletePlaylists([id]),
    clearPlaylists: () => deletePlaylists(getPlaylistIds()),

    /**
     * @param {import('./playlistTypes.js').PlaylistDraft} draft
     * @param {{signal?: AbortSignal, onProgress?: Function}} [options]
     * @returns {Promise<import('./playlistTypes.js').ImportResult>}
     */
    async addPlaylist({name, epgUrl = null, source}, options = {}) {
      if (!(await requestUnlockToImport())) {
        return {};
      }
      const id = createId();
      return runImport(id, source, options, (version, channelPages) =>
        records.savePlaylists([
          ...records.getPlaylists(),
          {
            id,
            name: name || getDefaultName(source),
            ...describeSource(source),
            epgUrl,
            ...OK_STATUS,
            ...version,
            favoriteIds: [],
            channelPages,
            guide: null,
          },
        ]),
      );
    },

    /** Changes nothing when the new source fails to load. */
    async editPlaylist(id, {name, epgUrl = null, source}, options = {}) {
      const isAllowed = await (source
        ? requestUnlockToImport()
        : parentalLock.requestUnlockFor([id]));
      const playlist = records.findPlaylist(id);
      if (!isAllowed || !playlist) {
        return {};
      }
      const changes = {name: name || playlist.name, epgUrl};
      if (source) {
        return replaceChannels(id, source, options, changes);
      }
      await records.updatePlaylist(id, changes);
      return {playlist: records.findPlaylist(id)};
    },

    /** A playlist from a file asks for the file again. */
    async refreshPlaylist(id) {
      const playlist = records.findPlaylist(id);
      const source = playlist && (await findRefreshSource(playlist));
      if (!source || controllerByPlaylistId.has(id)) {
        return {};
      }
      setProgress(id, {loadedBytes: 0, totalBytes: null});
      records.updatePlaylist(id, {status: 'loading', errorMsg: null});
      const result = await replaceChannels(id, source, {
        onProgress: progress => setProgress(id, progress),
      });
      if (result.error) {
        const errorMsg = result.error.message;
        await records.updatePlaylist(id, {status: 'error', errorMsg});
      } else if (!result.playlist) {
        const {status, errorMsg} = playlist;
        await records.updatePlaylist(id, {status, errorMsg});
      }
      return result;
    },

    dispose: () => controllerByPlaylistId.forEach(each => each.abort()),
  };
}

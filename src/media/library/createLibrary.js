import {createStore} from 'zustand/vanilla';
import {createPagedList} from './createPagedList.js';

const KINDS = ['video', 'photo', 'audio'];
// Saving one photo raises several change events.
const CHANGE_DEBOUNCE_MS = 500;

/** @param {import('../mediaTypes.js').MediaPermission | null} permission */
export const canReadLibrary = permission =>
  permission === 'granted' || permission === 'limited';

/**
 * The device library's permissions and lists. Nothing is read until
 * `checkPermissions` is first called; from then on it follows the device.
 *
 * @param {object} dependencies
 * @param {import('../../platform/platformTypes.js').Platform} dependencies.platform
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 */
export function createLibrary({platform, notices}) {
  const {mediaLibrary, appState} = platform;
  /** The permission of each kind; null until it is read. */
  const permissionStore = createStore(() => ({
    video: null,
    photo: null,
    audio: null,
  }));
  const createAssetList = kind =>
    createPagedList(range => mediaLibrary.queryAssets(kind, range));
  const lists = {
    videos: createAssetList('video'),
    photos: createAssetList('photo'),
    tracks: createAssetList('audio'),
    albums: createPagedList(range => mediaLibrary.queryAlbums(range)),
  };
  const listsByKind = {
    video: [lists.videos],
    photo: [lists.photos],
    audio: [lists.tracks, lists.albums],
  };
  let unsubscribeFromChanges = null;
  let refreshTimer = null;

  function scheduleRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = setTimeout(refreshLibrary, CHANGE_DEBOUNCE_MS);
  }

  async function checkPermission(kind) {
    const permission = await mediaLibrary
      .getPermission(kind)
      .catch(() => 'denied');
    permissionStore.setState({[kind]: permission});
    if (canReadLibrary(permission)) {
      unsubscribeFromChanges ??=
        mediaLibrary.subscribeToChanges(scheduleRefresh);
    } else {
      listsByKind[kind].forEach(list => list.reset());
    }
  }

  async function checkPermissions() {
    await Promise.all(KINDS.map(checkPermission));
  }

  async function refreshLibrary() {
    await checkPermissions();
    await Promise.all(Object.values(lists).map(list => list.refresh()));
  }

  async function changeAccess(showSystemPrompt) {
    try {
      await showSystemPrompt();
    } catch {
      notices.show({
        message: "Couldn't ask for access",
        action: {label: 'Open settings', onPress: platform.system.openSettings},
        isError: true,
      });
    }
  }

  // The user may have changed a permission in the phone's settings.
  const unsubscribeFromAppState = appState.subscribe(state => {
    if (state === 'active' && permissionStore.getState().video !== null) {
      refreshLibrary();
    }
  });

  return {
    permissionStore,
    ...lists,
    checkPermissions,
    /** @param {import('../mediaTypes.js').MediaKind} kind */
    async requestPermission(kind) {
      await changeAccess(() => mediaLibrary.requestPermission(kind));
      await checkPermissions();
    },
    async selectMoreAssets() {
      await changeAccess(() => mediaLibrary.selectMoreAssets());
      await refreshLibrary();
    },
    /** An album's tracks as a list of one page. */
    createAlbumTrackList: albumId =>
      createPagedList(async ({offset}) =>
        offset === 0 ? mediaLibrary.queryAlbumTracks(albumId) : [],
      ),
    dispose() {
      clearTimeout(refreshTimer);
      unsubscribeFromChanges?.();
      unsubscribeFromAppState();
    },
  };
}

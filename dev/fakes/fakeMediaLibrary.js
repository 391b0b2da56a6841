import {createEmitter} from '../../src/utils/createEmitter.js';

// As on a phone, videos and photos share one permission.
const getPermissionGroup = kind => (kind === 'audio' ? 'music' : 'pictures');

function groupIntoAlbums(tracks) {
  const albums = new Map();
  for (const {album: title, artist = null, thumbnailUri} of tracks) {
    if (title) {
      const trackCount = (albums.get(title)?.trackCount ?? 0) + 1;
      albums.set(title, {
        id: title,
        title,
        artist,
        artUri: thumbnailUri,
        trackCount,
      });
    }
  }
  return [...albums.values()];
}

/**
 * An in-memory `MediaLibrary` that lists assets in the order given. It starts
 * empty, with no permission asked. Runs in Node and in a browser.
 */
export function createFakeMediaLibrary() {
  const changes = createEmitter();
  const permissions = {pictures: 'notAsked', music: 'notAsked'};
  let assets = [];

  const filterAssets = kind => assets.filter(asset => asset.kind === kind);

  async function runQuery(kind, items, {offset, limit}) {
    library.queries.push({kind, offset, limit});
    await library.beforeQuery();
    const permission = permissions[getPermissionGroup(kind)];
    if (!['granted', 'limited'].includes(permission)) {
      throw new Error(`Permission for ${kind} is ${permission}`);
    }
    return items.slice(offset, offset + limit);
  }

  const library = {
    /** Every query so far. */
    queries: [],
    /** The user's answer to the next permission prompt. */
    promptAnswer: 'granted',
    /** The assets that the user adds in the next "Select more" picker. */
    nextSelection: [],
    /** Replace it to delay or fail queries. */
    beforeQuery: async () => {},

    /** @param {Partial<import('../../src/media/mediaTypes.js').MediaAsset>[]} newAssets Each needs `kind`, `uri` and `fileName`. */
    setAssets(newAssets) {
      assets = newAssets.map(asset => ({
        id: asset.uri,
        thumbnailUri: asset.kind === 'audio' ? null : asset.uri,
        ...asset,
      }));
      changes.emit();
    },
    setPermission(kind, permission) {
      permissions[getPermissionGroup(kind)] = permission;
    },

    getPermission: async kind => permissions[getPermissionGroup(kind)],
    async requestPermission(kind) {
      if ((await library.getPermission(kind)) === 'notAsked') {
        library.setPermission(kind, library.promptAnswer);
      }
      return library.getPermission(kind);
    },
    async selectMoreAssets() {
      library.setAssets([...assets, ...library.nextSelection.splice(0)]);
    },
    queryAssets: (kind, range) => runQuery(kind, filterAssets(kind), range),
    queryAlbums: range =>
      runQuery('audio', groupIntoAlbums(filterAssets('audio')), range),
    queryAlbumTracks: albumId =>
      runQuery(
        'audio',
        filterAssets('audio').filter(track => track.album === albumId),
        {offset: 0, limit: Infinity},
      ),
    subscribeToChanges: changes.subscribe,
  };
  return library;
}

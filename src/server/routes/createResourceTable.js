import {hasStandardExtension} from '../../formats/hlsSegments.js';

// A player still requests segments that have just left a live playlist.
const RETAINED_COUNT = 128;
// A master playlist, its media playlists, and the playlists that those report.
const MAX_PLAYLIST_DEPTH = 4;
const EXTENSION = /^[^?#]*\/[^/?#]*(\.[a-z0-9]{1,6})(?:[?#]|$)/i;

/**
 * @typedef {object} Resource
 * @property {string} fileName
 * @property {string} url
 * @property {number} depth
 * @property {Map<string, Resource> | null} children By URL, oldest first; null unless it is a playlist.
 * @property {Map<string, string> | null} variables Those of the playlist that names it.
 */

/**
 * The URLs that one relayed stream's playlists name, under short file names. A
 * URL keeps its name while a playlist lists it, and is forgotten soon after, so
 * a live stream runs in flat memory.
 *
 * @param {string} rootUrl
 * @param {string} [segmentExtension] Replaces an extension that no HLS player knows.
 */
export function createResourceTable(rootUrl, segmentExtension) {
  const resourcesByName = new Map();
  let nextId = 0;

  const getFileExtension = url =>
    segmentExtension && !hasStandardExtension(url)
      ? segmentExtension
      : (EXTENSION.exec(url)?.[1] ?? '');

  function addResource(url, isPlaylist, depth) {
    // Players choose a parser by the extension.
    const extension = isPlaylist ? '.m3u8' : getFileExtension(url);
    const resource = {
      fileName: `${nextId}${extension}`,
      url,
      depth,
      children: isPlaylist ? new Map() : null,
      variables: null,
    };
    nextId += 1;
    if (!isPlaylist || depth <= MAX_PLAYLIST_DEPTH) {
      resourcesByName.set(resource.fileName, resource);
    }
    return resource;
  }

  function removeResource(resource) {
    resourcesByName.delete(resource.fileName);
    resource.children?.forEach(removeResource);
  }

  function removeUnlisted({children}, listedChildren) {
    for (const child of children.values()) {
      if (children.size <= listedChildren.size + RETAINED_COUNT) {
        return;
      }
      if (!listedChildren.has(child)) {
        children.delete(child.url);
        removeResource(child);
      }
    }
  }

  return {
    root: addResource(rootUrl, true, 0),
    /** @returns {Resource | undefined} */
    findResource: fileName => resourcesByName.get(fileName),
    getResourceCount: () => resourcesByName.size,

    /**
     * Records a new version of `playlist`.
     *
     * @param {Resource} playlist
     * @param {(addChild: (url: string, isPlaylist: boolean) => Resource) => string} rewrite Adds each URL that it lists.
     * @returns {string} The result of `rewrite`.
     */
    updatePlaylist(playlist, rewrite) {
      const listedChildren = new Set();
      try {
        return rewrite((url, isPlaylist) => {
          const child =
            playlist.children.get(url) ??
            addResource(url, isPlaylist, playlist.depth + 1);
          playlist.children.set(url, child);
          listedChildren.add(child);
          return child;
        });
      } finally {
        removeUnlisted(playlist, listedChildren);
      }
    },
  };
}

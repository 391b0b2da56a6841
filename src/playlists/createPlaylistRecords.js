import {createStore} from 'zustand/vanilla';
import {createId} from '../utils/createId.js';
import {sleep} from '../utils/timing.js';

const PLAYLISTS_RECORD_NAME = 'playlists';
const PAGE_NAMES_RECORD_NAME = 'playlistPages';
// Keeps the strings that storage joins and splits to a few megabytes.
const ITEMS_PER_PAGE = 5000;
const INTERRUPTED_STATUS = {
  status: 'error',
  errorMsg: 'The last refresh was interrupted.',
};

const isValidPlaylist = playlist =>
  typeof playlist.id === 'string' &&
  typeof playlist.name === 'string' &&
  Array.isArray(playlist.favoriteIds);

const getPageNames = ({channelPages, guide}) => [
  ...(channelPages ?? []),
  ...(guide?.channelPages ?? []),
  ...(guide?.programmePages ?? []),
];

function createPageNames(items) {
  const listId = createId();
  return Array.from(
    {length: Math.ceil(items.length / ITEMS_PER_PAGE)},
    (_, pageIndex) => `playlistPage:${listId}:${pageIndex}`,
  );
}

/**
 * Stores the playlists, and their channels and guides as pages. A page is never
 * overwritten: new pages are written first, then the `playlists` record that
 * names them, and the old pages are removed last. Every page is listed in
 * `playlistPages` before it is written, so the next save or start removes what
 * a failure left behind.
 *
 * @param {{storage: import('../storage/createStorage.js').Storage}} dependencies
 */
export function createPlaylistRecords({storage}) {
  const store = createStore(() => ({
    /** @type {import('./playlistTypes.js').Playlist[]} */
    playlists: [],
  }));
  const listedPageNames = new Set();
  const unfinishedPageNames = new Set();

  const savePageNames = () =>
    storage.writeRecord(PAGE_NAMES_RECORD_NAME, [...listedPageNames]);

  async function removeUnusedPages() {
    const usedNames = new Set(store.getState().playlists.flatMap(getPageNames));
    const unusedNames = [...listedPageNames].filter(
      name => !usedNames.has(name) && !unfinishedPageNames.has(name),
    );
    for (const name of unusedNames) {
      if (await storage.removeRecord(name)) {
        listedPageNames.delete(name);
      }
    }
    if (unusedNames.length > 0) {
      await savePageNames();
    }
  }

  async function savePlaylists(playlists) {
    store.setState({playlists});
    const isSaved = await storage.writeRecord(PLAYLISTS_RECORD_NAME, playlists);
    // After a later change, the stored record may name pages that memory does not.
    if (isSaved && playlists === store.getState().playlists) {
      await removeUnusedPages();
    }
  }

  async function writePages(lists, namesByList) {
    let isWritten = await savePageNames();
    for (const [listIndex, names] of namesByList.entries()) {
      for (const [pageIndex, name] of names.entries()) {
        const start = pageIndex * ITEMS_PER_PAGE;
        const page = lists[listIndex].slice(start, start + ITEMS_PER_PAGE);
        await sleep(0);
        isWritten &&= await storage.writeList(name, page);
      }
    }
    return isWritten;
  }

  return {
    store,
    savePlaylists,
    getPlaylists: () => store.getState().playlists,
    findPlaylist: id =>
      store.getState().playlists.find(playlist => playlist.id === id),

    /** Does nothing to a playlist that has been deleted. */
    updatePlaylist: (id, changes) =>
      savePlaylists(
        store
          .getState()
          .playlists.map(playlist =>
            playlist.id === id ? {...playlist, ...changes} : playlist,
          ),
      ),

    /**
     * @param {unknown[][]} lists
     * @param {(namesByList: string[][] | null) => Promise<unknown> | void} attachPages
     *   Saves the names in a playlist before it first awaits. Gets null when a write failed.
     */
    async saveLists(lists, attachPages) {
      const namesByList = lists.map(createPageNames);
      const names = namesByList.flat();
      for (const name of names) {
        listedPageNames.add(name);
        unfinishedPageNames.add(name);
      }
      const isWritten = await writePages(lists, namesByList);
      names.forEach(name => unfinishedPageNames.delete(name));
      // Without a save by `attachPages`, this one removes the new pages.
      await (attachPages(isWritten ? namesByList : null) ??
        savePlaylists(store.getState().playlists));
    },

    /** @returns {Promise<any[] | null>} Null when a page is missing or unreadable. */
    async readPages(names) {
      const pages = [];
      for (const name of names) {
        pages.push(await storage.readList(name));
        await sleep(0);
      }
      return pages.includes(null) ? null : [].concat(...pages);
    },

    async restore() {
      const [playlists, pageNames] = await Promise.all([
        storage.readRecord(PLAYLISTS_RECORD_NAME, value =>
          value.every(isValidPlaylist),
        ),
        storage.readRecord(PAGE_NAMES_RECORD_NAME, Array.isArray),
      ]);
      store.setState({
        playlists: (playlists ?? []).map(playlist =>
          playlist.status === 'loading'
            ? {...playlist, ...INTERRUPTED_STATUS}
            : playlist,
        ),
      });
      [
        ...(pageNames ?? []),
        ...(playlists ?? []).flatMap(getPageNames),
      ].forEach(name => listedPageNames.add(name));
      if (storage.isUnreadable(PAGE_NAMES_RECORD_NAME)) {
        await storage.removeRecord(PAGE_NAMES_RECORD_NAME);
      }
      if (!storage.isUnreadable(PLAYLISTS_RECORD_NAME)) {
        removeUnusedPages();
      }
    },
  };
}

import {createStore} from 'zustand/vanilla';
import {persistStore} from '../storage/persistStore.js';
import {createId} from '../utils/createId.js';
import {isPageList} from './pageRecord.js';

const RECORD_NAME = 'bookmarks';

/**
 * @typedef {{id: string, url: string, title: string, createdAt: number}} Bookmark
 */

/**
 * One bookmark per URL, oldest first, so that a start page tile keeps its position.
 *
 * @param {object} dependencies
 * @param {import('../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../utils/createNotices.js').Notices} dependencies.notices
 */
export function createBookmarks({storage, notices}) {
  const store = createStore(() => ({/** @type {Bookmark[]} */ bookmarks: []}));
  const getBookmarks = () => store.getState().bookmarks;
  const findBookmark = url => getBookmarks().find(other => other.url === url);

  function insertBookmark(bookmark, index) {
    if (!findBookmark(bookmark.url)) {
      const bookmarks = [...getBookmarks()];
      bookmarks.splice(index, 0, bookmark);
      store.setState({bookmarks});
    }
  }

  /** @param {{url: string, title: string}} page */
  function addBookmark({url, title}) {
    const bookmark = {id: createId(), url, title, createdAt: Date.now()};
    insertBookmark(bookmark, getBookmarks().length);
  }

  /** Shows an Undo notice. */
  function removeBookmark(url) {
    const bookmark = findBookmark(url);
    if (!bookmark) {
      return;
    }
    const index = getBookmarks().indexOf(bookmark);
    store.setState({
      bookmarks: getBookmarks().filter(other => other !== bookmark),
    });
    notices.show({
      message: 'Bookmark removed',
      action: {label: 'Undo', onPress: () => insertBookmark(bookmark, index)},
    });
  }

  return {
    store,
    addBookmark,
    removeBookmark,
    toggleBookmark(page) {
      if (findBookmark(page.url)) {
        removeBookmark(page.url);
      } else {
        addBookmark(page);
        notices.show({message: 'Bookmark added'});
      }
    },
    async clear() {
      store.setState({bookmarks: []});
      await storage.removeRecord(RECORD_NAME);
    },
    restore: () =>
      persistStore(store, {
        storage,
        recordName: RECORD_NAME,
        fieldNames: ['bookmarks'],
        isValid: record => isPageList(record.bookmarks),
      }),
  };
}

import {createStore} from 'zustand/vanilla';
import {createId} from '../../utils/createId.js';
import {MAX_STORED_URL_LENGTH} from '../pageRecord.js';
import {addSearchText} from '../pageSearch.js';
import {createHistoryBuckets} from './historyBuckets.js';

export const MAX_HISTORY_ENTRY_COUNT = 10_000;

/**
 * @typedef {{id: string, url: string, title: string, visitedAt: number, searchText: string}} HistoryEntry
 */

/**
 * The latest visit of each URL, newest first. Storage is read on first use.
 *
 * @param {object} dependencies
 * @param {import('../../storage/createStorage.js').Storage} dependencies.storage
 * @param {import('../../utils/createNotices.js').Notices} dependencies.notices
 */
export function createHistory({storage, notices}) {
  const store = createStore(() => ({
    isLoaded: false,
    /** @type {HistoryEntry[]} */
    entries: [],
  }));
  const buckets = createHistoryBuckets(storage);
  const getEntries = () => store.getState().entries;
  let loadPromise = null;

  function loadEntries() {
    loadPromise ??= buckets.readEntries().then(entries => {
      entries.sort((a, b) => b.visitedAt - a.visitedAt);
      store.setState({isLoaded: true, entries});
    });
    return loadPromise;
  }

  function putEntry(entry) {
    const entries = getEntries().filter(other => other.url !== entry.url);
    const index = entries.findIndex(
      other => other.visitedAt <= entry.visitedAt,
    );
    entries.splice(index === -1 ? entries.length : index, 0, entry);
    buckets.putEntry(entry);
    entries.splice(MAX_HISTORY_ENTRY_COUNT).forEach(buckets.removeEntry);
    store.setState({entries});
  }

  function restoreEntry(entry) {
    if (!getEntries().some(other => other.url === entry.url)) {
      putEntry(entry);
    }
  }

  return {
    store,
    loadEntries,
    /** @param {{url: string, title: string}} page */
    async recordVisit({url, title}) {
      if (url.length > MAX_STORED_URL_LENGTH) {
        return;
      }
      const visitedAt = Date.now();
      await loadEntries();
      putEntry(addSearchText({id: createId(), url, title, visitedAt}));
    },
    /** Shows an Undo notice. */
    removeEntry(url) {
      const entry = getEntries().find(other => other.url === url);
      if (!entry) {
        return;
      }
      buckets.removeEntry(entry);
      store.setState({entries: getEntries().filter(other => other !== entry)});
      notices.show({
        message: 'Removed from History',
        action: {label: 'Undo', onPress: () => restoreEntry(entry)},
      });
    },
    async clear() {
      await loadEntries();
      store.setState({entries: []});
      await buckets.clear();
    },
  };
}

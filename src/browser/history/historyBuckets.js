import {createTimeSlicer} from '../../utils/timing.js';
import {isPageList} from '../pageRecord.js';
import {addSearchText} from '../pageSearch.js';

// Part of the storage format: it decides which record holds a URL.
const BUCKET_COUNT = 32;

const getRecordName = bucketIndex => `history.${bucketIndex}`;
const toStoredEntry = ({id, url, title, visitedAt}) => ({
  id,
  url,
  title,
  visitedAt,
});

function getBucketIndex(url) {
  let hash = 0;
  for (let index = 0; index < url.length; index += 1) {
    hash = (hash * 31 + url.charCodeAt(index)) % 1_000_003;
  }
  return hash % BUCKET_COUNT;
}

/**
 * History entries in records chosen by a hash of the URL, so that a change
 * rewrites one record of `BUCKET_COUNT`.
 *
 * @param {import('../../storage/createStorage.js').Storage} storage
 */
export function createHistoryBuckets(storage) {
  const buckets = Array.from({length: BUCKET_COUNT}, () => []);

  function writeBucket(url, newEntries) {
    const index = getBucketIndex(url);
    const otherEntries = buckets[index].filter(entry => entry.url !== url);
    buckets[index] = [...newEntries, ...otherEntries];
    storage.writeRecord(
      getRecordName(index),
      buckets[index].map(toStoredEntry),
    );
  }

  return {
    /** @returns {Promise<import('./createHistory.js').HistoryEntry[]>} In no order. */
    async readEntries() {
      const yieldIfDue = createTimeSlicer();
      for (const index of buckets.keys()) {
        const name = getRecordName(index);
        const storedEntries = await storage.readRecord(name, isPageList);
        buckets[index] = (storedEntries ?? []).map(addSearchText);
        await yieldIfDue();
      }
      return buckets.flat();
    },
    putEntry: entry => writeBucket(entry.url, [entry]),
    removeEntry: entry => writeBucket(entry.url, []),
    async clear() {
      buckets.fill([]);
      await Promise.all(
        buckets.map((_, index) => storage.removeRecord(getRecordName(index))),
      );
    },
  };
}

const ANDROID_MAX_ROW_BYTES = 2 * 1024 * 1024;

/**
 * An in-memory `KeyValueStore`. As on Android, a row over 2 MB is written
 * without an error and cannot be read.
 *
 * @param {Record<string, string>} [initialRows]
 */
export function createMemoryKeyValueStore(initialRows = {}) {
  const rows = new Map(Object.entries(initialRows));
  let remainingWriteCount = Infinity;

  return {
    rows,
    /** Makes every `setItem` after the next `writeCount` calls reject. */
    failWritesAfter(writeCount) {
      remainingWriteCount = writeCount;
    },
    async getItem(key) {
      const value = rows.get(key) ?? null;
      const byteCount = new TextEncoder().encode(value ?? '').length;
      if (byteCount > ANDROID_MAX_ROW_BYTES) {
        throw new Error(`Row ${key} of ${byteCount} bytes is too big to read`);
      }
      return value;
    },
    async setItem(key, value) {
      if (remainingWriteCount <= 0) {
        throw new Error(`Disk is full while writing ${key}`);
      }
      remainingWriteCount -= 1;
      rows.set(key, value);
    },
    async multiRemove(keys) {
      keys.forEach(key => rows.delete(key));
    },
    getAllKeys: async () => [...rows.keys()],
  };
}

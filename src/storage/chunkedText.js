import {createId} from '../utils/createId.js';

const FORMAT_VERSION = 1;

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays under 500 KB.
const MAX_CHUNK_LENGTH = 160_000;
// Inline text is escaped a second time in the manifest, which can double it.
const MAX_INLINE_LENGTH = MAX_CHUNK_LENGTH / 2;

const getManifestKey = name => `beamlet:${name}`;
const getChunkPrefix = name => `beamlet:${name}#`;
const getChunkKey = (name, generation, index) =>
  `${getChunkPrefix(name)}${generation}#${index}`;
const isHighSurrogate = codeUnit => codeUnit >= 0xd800 && codeUnit <= 0xdbff;

function splitIntoChunks(text) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_CHUNK_LENGTH;
    if (isHighSurrogate(text.charCodeAt(end - 1))) {
      end -= 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores text of any length under a name. Chunks are written first and the
 * manifest last, so a failed write leaves the previous text readable.
 *
 * @param {import('../platform/platformTypes.js').KeyValueStore} keyValueStore
 */
export function createChunkedText(keyValueStore) {
  async function removeChunks(name, shouldKeep = () => false) {
    const keys = await keyValueStore.getAllKeys();
    const staleKeys = keys.filter(
      key => key.startsWith(getChunkPrefix(name)) && !shouldKeep(key),
    );
    if (staleKeys.length > 0) {
      await keyValueStore.multiRemove(staleKeys);
    }
  }

  async function writeChunks(name, generation, text) {
    const chunks = splitIntoChunks(text);
    for (const [index, chunk] of chunks.entries()) {
      await keyValueStore.setItem(getChunkKey(name, generation, index), chunk);
    }
    return {generation, chunkCount: chunks.length};
  }

  return {
    /** @returns {Promise<string | null>} Null when `name` was never written. */
    async readText(name) {
      const manifestJson = await keyValueStore.getItem(getManifestKey(name));
      if (manifestJson === null) {
        return null;
      }
      const {version, text, generation, chunkCount} = JSON.parse(manifestJson);
      if (version !== FORMAT_VERSION) {
        throw new Error(`Record ${name} has unsupported version ${version}`);
      }
      if (typeof text === 'string') {
        return text;
      }
      const chunks = await Promise.all(
        Array.from({length: chunkCount}, (_, index) =>
          keyValueStore.getItem(getChunkKey(name, generation, index)),
        ),
      );
      if (chunks.length === 0 || chunks.includes(null)) {
        throw new Error(`Record ${name} lacks one of ${chunkCount} chunks`);
      }
      return chunks.join('');
    },

    async writeText(name, text) {
      const generation = createId();
      const isNewChunk = key => key.includes(`#${generation}#`);
      // A failed cleanup loses nothing, and the next write repeats it.
      const ignoreCleanupError = () => {};
      try {
        const location =
          text.length <= MAX_INLINE_LENGTH
            ? {text}
            : await writeChunks(name, generation, text);
        await keyValueStore.setItem(
          getManifestKey(name),
          JSON.stringify({version: FORMAT_VERSION, ...location}),
        );
      } catch (error) {
        await removeChunks(name, key => !isNewChunk(key)).catch(
          ignoreCleanupError,
        );
        throw error;
      }
      await removeChunks(name, isNewChunk).catch(ignoreCleanupError);
    },

    async removeText(name) {
      await keyValueStore.multiRemove([getManifestKey(name)]);
      await removeChunks(name);
    },
  };
}

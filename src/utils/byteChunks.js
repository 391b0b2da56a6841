/**
 * @param {Uint8Array[]} chunks
 * @returns {Uint8Array}
 */
export function concatBytes(chunks) {
  if (chunks.length === 1) {
    return chunks[0];
  }
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * @param {Uint8Array} bytes
 * @param {number} maxLength
 * @returns {Generator<Uint8Array>} Views of `bytes`, not copies.
 */
export function* splitBytes(bytes, maxLength) {
  for (let start = 0; start < bytes.length; start += maxLength) {
    yield bytes.subarray(start, start + maxLength);
  }
}

/**
 * Joins the leading chunks, so that the first one holds a file's signature.
 *
 * @param {Iterable<Uint8Array> | AsyncIterable<Uint8Array>} chunks
 * @param {number} minLength The first chunk is shorter only if the input is.
 * @returns {AsyncGenerator<Uint8Array>}
 */
export async function* joinHeadChunks(chunks, minLength) {
  let head = new Uint8Array(0);
  for await (const chunk of chunks) {
    if (head === null) {
      yield chunk;
      continue;
    }
    head =
      head.length === 0 && chunk.length >= minLength
        ? chunk
        : concatBytes([head, chunk]);
    if (head.length >= minLength) {
      yield head;
      head = null;
    }
  }
  if (head?.length > 0) {
    yield head;
  }
}

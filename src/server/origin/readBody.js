/**
 * Reads at most `maxBytes` of a response. The caller aborts the request, since
 * cancelling the reader leaves `expo/fetch` downloading on iOS.
 *
 * @param {Response} response
 * @param {number} maxBytes
 * @returns {Promise<{bytes: Uint8Array, isTruncated: boolean}>}
 */
export async function readBody(response, maxBytes) {
  const reader = response.body?.getReader();
  const chunks = [];
  let byteCount = 0;
  while (reader && byteCount <= maxBytes) {
    const {done, value} = await reader.read();
    if (done) {
      break;
    }
    chunks.push(value);
    byteCount += value.length;
  }

  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return {
    bytes: bytes.subarray(0, maxBytes),
    isTruncated: byteCount > maxBytes,
  };
}

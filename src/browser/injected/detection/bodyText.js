// Reads about MAX_TEXT_LENGTH of a text body at most, and the start of a binary one.
import {MAX_TEXT_LENGTH} from './configScanner.js';
import {runLater} from './hooks.js';

// A copy that is still being read keeps the page from cancelling the download.
const READ_TIMEOUT_MS = 3000;
const BINARY_SAMPLE_LENGTH = 16 * 1024;

const getReadLimit = start =>
  start.slice(0, 64).includes('\0') ? BINARY_SAMPLE_LENGTH : MAX_TEXT_LENGTH;

function decodeStart(bytes, decoder = new TextDecoder()) {
  const limit = getReadLimit(String.fromCharCode(...bytes.subarray(0, 64)));
  return decoder.decode(bytes.subarray(0, limit), {stream: true});
}

/**
 * @param {ReadableStream} body
 * @returns {Promise<string>}
 */
export async function readStreamText(body) {
  const reader = body.getReader();
  const cancelReading = () => reader.cancel().catch(() => {});
  const timer = runLater(cancelReading, READ_TIMEOUT_MS);
  const decoder = new TextDecoder();
  let text = '';
  let chunk;
  do {
    chunk = await reader.read();
    text += decodeStart(chunk.value ?? new Uint8Array(), decoder);
  } while (!chunk.done && text.length < getReadLimit(text));
  clearTimeout(timer);
  cancelReading();
  return text;
}

/**
 * @param {XMLHttpRequest} xhr Completed, with any response type but 'blob'.
 * @returns {string | null}
 */
export function getXhrText({responseType, response}) {
  switch (responseType) {
    case 'json':
      return JSON.stringify(response);
    case 'arraybuffer':
      return decodeStart(new Uint8Array(response));
    case 'document':
      return response && new XMLSerializer().serializeToString(response);

    default:
      return response;
  }
}

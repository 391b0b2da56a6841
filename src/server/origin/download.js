import {concatBytes} from '../../utils/byteChunks.js';
import {DeliveryError} from '../DeliveryError.js';

const DOWNLOAD_TIMEOUT_MS = 15_000;

/**
 * Runs a download and then aborts its requests. It settles on timeout by
 * itself, since `expo/fetch` leaves a read pending when the connection failed
 * before the read began.
 *
 * @template Result
 * @param {AbortSignal | undefined} signal Ends it before the timeout.
 * @param {(requestSignal: AbortSignal) => Promise<Result>} runDownload
 * @param {number} [timeoutMs]
 * @returns {Promise<Result>}
 */
export function runWithTimeout(
  signal,
  runDownload,
  timeoutMs = DOWNLOAD_TIMEOUT_MS,
) {
  const controller = new AbortController();
  let timer;
  let rejectAsTimedOut;
  return new Promise((resolve, reject) => {
    rejectAsTimedOut = () =>
      reject(new DeliveryError('streamUnreachable', 'The download timed out'));
    if (signal?.aborted) {
      rejectAsTimedOut();
      return;
    }
    timer = setTimeout(rejectAsTimedOut, timeoutMs);
    signal?.addEventListener('abort', rejectAsTimedOut);
    runDownload(controller.signal).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', rejectAsTimedOut);
    controller.abort();
  });
}

/**
 * Sends one request, with no cookie jar and without following a redirect.
 *
 * @param {import('../../platform/platformTypes.js').Platform} platform
 * @param {string} url
 * @param {Record<string, string>} requestHeaders
 * @param {AbortSignal} signal
 * @returns {Promise<{fetchResponse: Response, status: number, headers: Record<string, string>}>}
 */
export async function fetchHop(platform, url, requestHeaders, signal) {
  const fetchResponse = await platform.fetch(url, {
    // Keeps live playlists fresh, and private ones out of the disk cache.
    headers: {...requestHeaders, 'cache-control': 'no-cache, no-store'},
    credentials: 'omit',
    redirect: 'manual',
    signal,
  });
  const headers = {};
  fetchResponse.headers.forEach((value, name) => {
    headers[name] = headers[name] ? `${headers[name]}, ${value}` : value;
  });
  return {fetchResponse, status: fetchResponse.status, headers};
}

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
  return {
    bytes: concatBytes(chunks).subarray(0, maxBytes),
    isTruncated: byteCount > maxBytes,
  };
}

import {fetchLoopback} from '../nodeFetch.js';

const RECEIVER_ORIGIN = 'https://receiver.test';
const MAX_BODY_BYTES = 16 * 1024 * 1024;

/**
 * @typedef {object} FetchedRequest
 * @property {string} url
 * @property {'media' | 'playlist' | 'segment' | 'key' | 'track' | 'image' | 'art'} kind
 *   When decoding, everything that the player itself fetches is 'media'.
 * @property {number | null} status Null when no response arrived.
 * @property {Buffer | null} body Null for what the decoder fetched.
 */

/** A failed load, with the Cast `detailedErrorCode` that reports it. */
export class MediaLoadError extends Error {
  constructor(detailedErrorCode, message) {
    super(message);
    this.detailedErrorCode = detailedErrorCode;
  }
}

async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  const reader = response.body.getReader();
  while (byteCount < MAX_BODY_BYTES) {
    const {done, value} = await reader.read();
    if (done) {
      break;
    }
    chunks.push(value);
    byteCount += value.length;
  }
  await reader.cancel();
  return Buffer.concat(chunks);
}

/**
 * Fetches as a Chromecast does: no Referer, no cookies, and CORS on request.
 *
 * @param {string} url
 * @param {object} options
 * @param {FetchedRequest['kind']} options.kind
 * @param {boolean} options.isCorsRequired
 * @param {number} options.errorCode The `detailedErrorCode` of a failure.
 * @param {FetchedRequest[]} options.requests The log that the request is added to.
 * @param {AbortSignal} options.signal
 * @returns {Promise<{body: Buffer, finalUrl: string}>}
 */
export async function fetchAsTv(url, options) {
  const {kind, isCorsRequired, errorCode, requests, signal} = options;
  const request = {url, kind, status: null, body: null};
  try {
    const response = await fetchLoopback(url, {
      signal,
      headers: {
        'user-agent': 'Mozilla/5.0 (X11; Linux armv7l) CrKey/1.56',
        ...(isCorsRequired && {origin: RECEIVER_ORIGIN}),
        ...(kind === 'media' && {range: 'bytes=0-'}),
      },
    });
    request.status = response.status;
    request.body = await readBody(response);
    const allowedOrigin = response.headers.get('access-control-allow-origin');
    if (!response.ok) {
      throw new Error(`HTTP status ${response.status}`);
    }
    if (isCorsRequired && !['*', RECEIVER_ORIGIN].includes(allowedOrigin)) {
      throw new Error(`Access-Control-Allow-Origin is ${allowedOrigin}`);
    }
    return {body: request.body, finalUrl: response.url};
  } catch (error) {
    throw new MediaLoadError(errorCode, `${url}: ${error.message}`);
  } finally {
    requests.push(request);
  }
}

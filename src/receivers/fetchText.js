/* global TextDecoder -- Expo provides it for UTF-8, which UPnP and Cast require. */
import {ReceiverError} from './ReceiverError.js';
import {enforceTimeout} from './timeouts.js';

const MAX_RESPONSE_BYTES = 512 * 1024;

async function readText(response, url) {
  const reader = response.body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  while (reader) {
    const {done, value} = await reader.read();
    if (done) {
      break;
    }
    byteCount += value.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new ReceiverError(
        'protocolError',
        `Response from ${url} exceeds ${MAX_RESPONSE_BYTES} bytes`,
      );
    }
    text += decoder.decode(value, {stream: true});
  }
  return text + decoder.decode();
}

/**
 * Makes one HTTP request to a TV. Rejects with `unreachable`, `timeout`,
 * `protocolError` for an oversized body, or `cancelled` when `signal` aborts.
 *
 * @param {typeof fetch} fetch
 * @param {string} url
 * @param {RequestInit & {timeoutMs: number}} options
 * @returns {Promise<{isOk: boolean, text: string}>}
 */
export async function fetchText(fetch, url, {timeoutMs, signal, ...init}) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();

  async function sendRequest() {
    const response = await fetch(url, {
      ...init,
      // libupnp closes each connection without saying so, which breaks a reused one.
      headers: {...init.headers, Connection: 'close'},
      credentials: 'omit',
      signal: controller.signal,
    });
    return {isOk: response.ok, text: await readText(response, url)};
  }

  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }
  try {
    return await enforceTimeout(sendRequest(), {
      operation: `Request to ${url}`,
      acceptMs: timeoutMs,
    });
  } catch (cause) {
    abortRequest();
    if (cause instanceof ReceiverError) {
      throw cause;
    }
    const code = signal?.aborted ? 'cancelled' : 'unreachable';
    throw new ReceiverError(code, `Request to ${url} failed`, {cause});
  } finally {
    signal?.removeEventListener('abort', abortRequest);
  }
}

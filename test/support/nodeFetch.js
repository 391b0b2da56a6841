import {runInThisContext} from 'node:vm';

// The global `fetch` is a stub under the jest-expo presets.
const realFetch = runInThisContext('fetch');
const RealAbortController = runInThisContext('AbortController');

const isLoopback = hostname =>
  hostname === 'localhost' || /^127(\.\d+){3}$/.test(hostname);

/**
 * Node's `fetch`, limited to loopback hosts.
 *
 * @type {typeof fetch}
 */
export async function fetchLoopback(url, {signal, ...options} = {}) {
  const {hostname} = new URL(url);
  if (!isLoopback(hostname)) {
    throw new TypeError(`Host ${hostname} is not a loopback address`);
  }
  // React Native's AbortSignal polyfill is not accepted by Node's fetch.
  const controller = new RealAbortController();
  signal?.addEventListener('abort', () => controller.abort());
  if (signal?.aborted) {
    controller.abort();
  }
  return realFetch(String(url), {...options, signal: controller.signal});
}

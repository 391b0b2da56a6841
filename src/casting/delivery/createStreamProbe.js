import {DeliveryError} from '../../server/DeliveryError.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {guessFormat} from './guessFormat.js';
import {inspectStream} from './inspectStream.js';
import {createProbeResult} from './probeResult.js';

const PROBE_TIMEOUT_MS = 12_000;
const SUCCESS_LIFETIME_MS = 10 * 60_000;
const FAILURE_LIFETIME_MS = 5000;
const MAX_CACHED_COUNT = 200;

/**
 * @param {{platform: import('../../platform/platformTypes.js').Platform, timeoutMs?: number}} options
 * @returns {import('./deliveryTypes.js').StreamProbe}
 */
export function createStreamProbe({platform, timeoutMs = PROBE_TIMEOUT_MS}) {
  // Least recently used first.
  const entriesByKey = new Map();

  async function runProbe(stream) {
    if (!parseHttpUrl(stream.uri)) {
      return createProbeResult(stream.uri, {errorCode: 'unsupportedScheme'});
    }
    const controller = new AbortController();
    const {signal} = controller;
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const fields = await inspectStream({platform, stream, signal}).catch(
      error => ({
        ...guessFormat(stream.uri, null),
        errorCode:
          error instanceof DeliveryError ? error.code : 'unsupportedFormat',
      }),
    );
    clearTimeout(timer);
    return createProbeResult(stream.uri, {
      ...fields,
      // A request that was cut short says nothing about what a TV may fetch.
      ...(signal.aborted && {isTimedOut: true, access: 'unknown'}),
    });
  }

  function createEntry(stream) {
    const entry = {isPrivate: stream.isPrivate, expiresAtMs: null};
    entry.promise = runProbe(stream).then(result => {
      const hasFailed = result.errorCode !== null || result.isTimedOut;
      entry.expiresAtMs =
        Date.now() + (hasFailed ? FAILURE_LIFETIME_MS : SUCCESS_LIFETIME_MS);
      return result;
    });
    return entry;
  }

  function isUsable({expiresAtMs}, isRefresh) {
    const isPending = expiresAtMs === null;
    return isPending || (!isRefresh && Date.now() < expiresAtMs);
  }

  return {
    probeStream({uri, headers = {}, isPrivate = false}, options = {}) {
      const key = JSON.stringify([
        uri,
        isPrivate,
        Object.entries(headers).sort(),
      ]);
      const cachedEntry = entriesByKey.get(key);
      const entry =
        cachedEntry && isUsable(cachedEntry, options.isRefresh)
          ? cachedEntry
          : createEntry({uri, headers, isPrivate});
      entriesByKey.delete(key);
      entriesByKey.set(key, entry);
      if (entriesByKey.size > MAX_CACHED_COUNT) {
        entriesByKey.delete(entriesByKey.keys().next().value);
      }
      return entry.promise;
    },

    clearPrivateResults() {
      entriesByKey.forEach(({isPrivate}, key) => {
        if (isPrivate) {
          entriesByKey.delete(key);
        }
      });
    },
  };
}

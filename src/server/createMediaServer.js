import {toHex} from '@exodus/bytes/hex.js';
import {createExchange} from './createExchange.js';
import {createListener} from './createListener.js';
import {DeliveryError} from './DeliveryError.js';

const TOKEN_BYTES = 16;
const PUBLISHED_PATH = /^\/([0-9a-f]{32})\/([\w.-]+)(?:\?|$)/;
// A TV plays on from its buffer for a while after a request has failed.
const RECENT_ERROR_MS = 60_000;
const ALLOWED_METHODS = 'GET, HEAD, OPTIONS';

/**
 * @typedef {object} Route What one token serves.
 * @property {string} fileName The last path segment of the published URL.
 * @property {(exchange: import('./createExchange.js').Exchange) => Promise<void>} serve
 * @property {(fileName: string) => Route['serve'] | undefined} [findResource] Other files under the token.
 *
 * @typedef {object} Publication
 * @property {string} url
 * @property {() => boolean} hasBeenRequested
 * @property {() => DeliveryError | null} getRecentError The last failure to serve a request, for a minute.
 * @property {() => void} release Expires the URL and breaks off its responses.
 */

function sendPreflight(exchange) {
  return exchange.sendEmpty(200, {
    Allow: ALLOWED_METHODS,
    'Access-Control-Allow-Methods': ALLOWED_METHODS,
    'Access-Control-Allow-Headers':
      exchange.headers['access-control-request-headers'] ??
      'Accept-Encoding, Content-Type, Range',
    'Access-Control-Allow-Private-Network': 'true',
    'Access-Control-Max-Age': '3600',
  });
}

async function serveEntry(entry, serve, exchange) {
  entry.hasBeenRequested = true;
  entry.exchanges.add(exchange);
  try {
    await serve(exchange);
  } catch (error) {
    if (error instanceof DeliveryError) {
      entry.lastFailure = {error, atMs: Date.now()};
    }
    throw error;
  } finally {
    entry.exchanges.delete(exchange);
  }
}

function getRecentError({lastFailure}) {
  const isRecent =
    lastFailure && Date.now() - lastFailure.atMs < RECENT_ERROR_MS;
  return isRecent ? lastFailure.error : null;
}

/**
 * Serves published routes, each under its own random token, and nothing else.
 * It listens from the first `publish` until `stop`.
 *
 * @param {{platform: import('../platform/platformTypes.js').Platform}} options
 */
export function createMediaServer({platform}) {
  const listener = createListener({platform});
  const entriesByToken = new Map();
  let unsubscribeFromRequests = null;

  function createToken() {
    return toHex(platform.crypto.getRandomBytes(TOKEN_BYTES));
  }

  function routeExchange(exchange) {
    const [, token, fileName] = PUBLISHED_PATH.exec(exchange.path) ?? [];
    const entry = entriesByToken.get(token);
    const route = entry?.route;
    const serve =
      route?.fileName === fileName
        ? route?.serve
        : route?.findResource?.(fileName);
    if (!serve) {
      return exchange.sendEmpty(404);
    }
    if (exchange.method === 'OPTIONS') {
      return sendPreflight(exchange);
    }
    if (exchange.method !== 'GET' && !exchange.isHead) {
      return exchange.sendEmpty(405, {Allow: ALLOWED_METHODS});
    }
    return serveEntry(entry, serve, exchange);
  }

  async function handleRequest(request) {
    const exchange = createExchange(platform.httpServer, request);
    await routeExchange(exchange).catch(exchange.sendError);
    await exchange.finish();
  }

  function releaseToken(token) {
    entriesByToken.get(token)?.exchanges.forEach(exchange => exchange.abort());
    entriesByToken.delete(token);
  }

  return {
    /**
     * @param {Route} route
     * @returns {Promise<Publication>} Rejects with `serverUnavailable`.
     */
    async publish(route) {
      unsubscribeFromRequests ??=
        platform.httpServer.subscribeToRequests(handleRequest);
      const token = createToken();
      const entry = {
        route,
        exchanges: new Set(),
        hasBeenRequested: false,
        lastFailure: null,
      };
      // Registered before the wait, so that a `stop` in between expires it.
      entriesByToken.set(token, entry);
      const baseUrl = await listener.open().catch(error => {
        releaseToken(token);
        throw error;
      });
      return {
        url: `${baseUrl}/${token}/${route.fileName}`,
        hasBeenRequested: () => entry.hasBeenRequested,
        getRecentError: () => getRecentError(entry),
        release: () => releaseToken(token),
      };
    },

    /** Expires every URL. */
    stop() {
      [...entriesByToken.keys()].forEach(releaseToken);
      unsubscribeFromRequests?.();
      unsubscribeFromRequests = null;
      return listener.close();
    },

    /** Emits when the URLs published so far no longer lead to this server. */
    subscribeToAddressChange: listener.subscribeToAddressChange,
  };
}

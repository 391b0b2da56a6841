import {getMediaFileName, getMediaHeaders} from './mediaHeaders.js';
import {relayResource} from './remoteResource.js';

/**
 * Relays a single file or an endless stream.
 *
 * @param {object} options
 * @param {import('../origin/createOriginClient.js').OriginClient} options.origin
 * @param {string} options.url
 * @param {import('./mediaHeaders.js').MediaDescription} options.media
 * @returns {import('../createMediaServer.js').Route}
 */
export function createRelayRoute({origin, url, media}) {
  return {
    fileName: getMediaFileName(media),
    serve(exchange) {
      const {range} = exchange.headers;
      // Players open with this range, which an origin without ranges may refuse.
      const isRangeNeedless = range === 'bytes=0-' && !media.isByteSeekable;
      return relayResource(exchange, origin, url, {
        range: isRangeNeedless ? undefined : range,
        extraHeaders: getMediaHeaders(media),
      });
    },
  };
}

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
    serve: exchange =>
      relayResource(exchange, origin, url, getMediaHeaders(media)),
  };
}

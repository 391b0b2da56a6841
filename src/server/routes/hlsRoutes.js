import {reduceHlsMaster} from '../../formats/hlsMaster.js';
import {hasStandardExtension} from '../../formats/hlsSegments.js';
import {removeDeadVariants} from '../origin/removeDeadVariants.js';
import {resolvePlaylist} from '../origin/resolvePlaylist.js';
import {createResourceTable} from './createResourceTable.js';
import {findRangeAfterPrefix, relayResource} from './remoteResource.js';

const PLAYLIST_CONTENT_TYPE = 'application/vnd.apple.mpegurl';
const DELIVERY_DIRECTIVE = /\b_HLS_(msn|part|skip)=\w+/g;

/**
 * @typedef {object} HlsRouteOptions
 * @property {import('../origin/createOriginClient.js').OriginClient} origin
 * @property {string} url
 * @property {{qualityId?: string | null, audioRenditionId?: string | null}} selection
 */

/** Passes on the query parameters with which a low-latency player waits for an update. */
function addDeliveryDirectives(url, requestPath) {
  const directives = requestPath.match(DELIVERY_DIRECTIVE);
  return directives
    ? `${url}${url.includes('?') ? '&' : '?'}${directives.join('&')}`
    : url;
}

/**
 * Relays an HLS stream: its playlists, rewritten, and what they name.
 *
 * @param {HlsRouteOptions & {omitsDeadVariants?: boolean, disguise: {extension: string, hasPrefix: boolean} | null}} options
 *   `disguise` has the true extension of segments that are passed off as other files.
 * @returns {import('../createMediaServer.js').Route}
 */
export function createHlsRelayRoute({
  origin,
  url,
  selection,
  omitsDeadVariants,
  disguise,
}) {
  const table = createResourceTable(url, disguise?.extension);

  async function servePlaylist(exchange, resource) {
    const playlist = await origin.downloadPlaylist(
      addDeliveryDirectives(resource.url, exchange.path),
    );
    const reducedText = reduceHlsMaster(
      omitsDeadVariants && resource === table.root
        ? await removeDeadVariants(origin, playlist)
        : playlist.text,
      selection,
    );
    const variables = new Map(resource.variables);
    const text = table.updatePlaylist(resource, addChild =>
      resolvePlaylist(
        {...playlist, text: reducedText},
        {
          variables,
          mapUrl(childUrl, isPlaylist) {
            const child = addChild(childUrl, isPlaylist);
            child.variables = variables;
            return child.fileName;
          },
        },
      ),
    );
    await exchange.sendDocument(text, PLAYLIST_CONTENT_TYPE);
  }

  async function serveFile(exchange, resource) {
    const mayHavePrefix =
      disguise?.hasPrefix && !hasStandardExtension(resource.url);
    const range =
      exchange.headers.range ??
      (mayHavePrefix
        ? await findRangeAfterPrefix(origin, resource.url)
        : undefined);
    await relayResource(exchange, origin, resource.url, {range});
  }

  return {
    fileName: 'index.m3u8',
    serve: exchange => servePlaylist(exchange, table.root),
    findResource(fileName) {
      const resource = table.findResource(fileName);
      const serve = resource?.children ? servePlaylist : serveFile;
      return resource && (exchange => serve(exchange, resource));
    },
  };
}

/**
 * Serves only a master playlist, reduced to `selection`. The TV fetches what it
 * names from the origin.
 *
 * @param {HlsRouteOptions} options
 * @returns {import('../createMediaServer.js').Route}
 */
export function createReducedMasterRoute({origin, url, selection}) {
  return {
    fileName: 'index.m3u8',
    async serve(exchange) {
      const text = resolvePlaylist(await origin.downloadPlaylist(url));
      await exchange.sendDocument(
        reduceHlsMaster(text, selection),
        PLAYLIST_CONTENT_TYPE,
      );
    },
  };
}

import {decodeText} from '../../formats/decodeText.js';
import {hasM3uHeader} from '../../formats/hls.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {DeliveryError} from '../DeliveryError.js';
import {createRequestHeaders} from './createRequestHeaders.js';
import {readBody} from './readBody.js';

const MAX_REDIRECT_COUNT = 8;
const DOWNLOAD_TIMEOUT_MS = 15_000;
const MAX_PLAYLIST_BYTES = 8 * 1024 * 1024;
const REDIRECT_STATUSES = new Set([301, 302, 303, 307, 308]);
const EXPIRED_STATUSES = new Set([401, 403, 404, 410]);

/**
 * @typedef {object} OriginResponse
 * @property {string} url After redirects.
 * @property {number} status 2xx, or 416.
 * @property {Record<string, string>} headers
 * @property {Record<string, string>[]} redirectHeaders The headers of each redirect on the way.
 *
 * @typedef {OriginResponse & {bytes: Uint8Array, isTruncated: boolean}} OriginDownload
 *
 * @typedef {ReturnType<typeof createOriginClient>} OriginClient
 */

function parseRequestUrl(url, baseUrl) {
  const parsedUrl = parseHttpUrl(url, baseUrl);
  if (!parsedUrl) {
    throw new DeliveryError('unsupportedScheme', `${url} is not HTTP(S)`, {
      httpStatus: 403,
    });
  }
  parsedUrl.username = '';
  parsedUrl.password = '';
  parsedUrl.hash = '';
  return parsedUrl;
}

function assertSuccess(status, url) {
  if (status >= 300 && status !== 416) {
    const isExpired = EXPIRED_STATUSES.has(status);
    throw new DeliveryError(
      isExpired ? 'linkExpired' : 'streamUnreachable',
      `${url.host} answered ${status}`,
      {httpStatus: isExpired ? status : 502},
    );
  }
}

function throwUnreachable(cause) {
  throw new DeliveryError('streamUnreachable', 'The origin request failed', {
    cause,
  });
}

/** @param {Uint8Array} bytes */
export const decodePlaylist = bytes => decodeText(bytes, {encoding: 'utf-8'});

/**
 * Requests one stream's URLs from their origins. Redirects are followed here,
 * so that each hop gets its own cookies only. Every call rejects with a
 * `DeliveryError`.
 *
 * @param {object} options
 * @param {import('../../platform/platformTypes.js').Platform} options.platform
 * @param {{uri: string, headers: Record<string, string>, isPrivate: boolean}} options.stream
 * @param {boolean} [options.usesCookies]
 * @param {AbortSignal} [options.signal] Aborts downloads.
 */
export function createOriginClient({
  platform,
  stream,
  usesCookies = true,
  signal,
}) {
  const profile = stream.isPrivate ? 'private' : 'default';
  const requestHeaders = createRequestHeaders({
    stream,
    getBrowserCookies: async url =>
      usesCookies ? platform.browserEngine.getCookies(url, profile) : '',
  });

  /**
   * @param {string} firstUrl
   * @param {Record<string, string>} extraHeaders
   * @param {(url: string, headers: Record<string, string>) => Promise<{status: number, headers: Record<string, string>}>} sendRequest
   * @returns {Promise<OriginResponse>} With the other fields of the last `sendRequest` result.
   */
  async function open(firstUrl, extraHeaders, sendRequest) {
    const redirectHeaders = [];
    let url = parseRequestUrl(firstUrl);
    while (redirectHeaders.length <= MAX_REDIRECT_COUNT) {
      const response = await sendRequest(url.href, {
        ...(await requestHeaders.getHeaders(url)),
        ...extraHeaders,
      }).catch(throwUnreachable);
      const {location, 'set-cookie': setCookieHeader} = response.headers;
      if (usesCookies && setCookieHeader) {
        requestHeaders.storeCookies(url, setCookieHeader);
      }
      if (!REDIRECT_STATUSES.has(response.status) || !location) {
        assertSuccess(response.status, url);
        return {...response, url: url.href, redirectHeaders};
      }
      redirectHeaders.push(response.headers);
      url = parseRequestUrl(location, url.href);
    }
    throw new DeliveryError(
      'streamUnreachable',
      `${url.host} redirected more than ${MAX_REDIRECT_COUNT} times`,
    );
  }

  /**
   * @param {string} url
   * @param {number} maxBytes
   * @param {Record<string, string>} [extraHeaders]
   * @returns {Promise<OriginDownload>}
   */
  async function download(url, maxBytes, extraHeaders = {}) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, DOWNLOAD_TIMEOUT_MS);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) {
      abort();
    }

    async function sendRequest(hopUrl, headers) {
      const fetchResponse = await platform.fetch(hopUrl, {
        // Keeps live playlists fresh, and private ones out of the disk cache.
        headers: {...headers, 'cache-control': 'no-cache, no-store'},
        credentials: 'omit',
        redirect: 'manual',
        signal: controller.signal,
      });
      return {
        fetchResponse,
        status: fetchResponse.status,
        headers: readHeaders(fetchResponse),
      };
    }

    try {
      const {fetchResponse, ...response} = await open(
        url,
        extraHeaders,
        sendRequest,
      );
      const body = await readBody(fetchResponse, maxBytes).catch(
        throwUnreachable,
      );
      return {...response, ...body};
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
      abort();
    }
  }

  /**
   * @param {string} url
   * @returns {Promise<{text: string, url: string}>} `url` is the final one.
   */
  async function downloadPlaylist(url) {
    const response = await download(url, MAX_PLAYLIST_BYTES);
    const text = response.isTruncated ? '' : decodePlaylist(response.bytes);
    if (!hasM3uHeader(text)) {
      throw new DeliveryError(
        'unsupportedFormat',
        `The response is not a playlist of at most ${MAX_PLAYLIST_BYTES} bytes`,
      );
    }
    return {text, url: response.url};
  }

  return {open, download, downloadPlaylist};
}

function readHeaders(fetchResponse) {
  const headers = {};
  fetchResponse.headers.forEach((value, name) => {
    headers[name] = headers[name] ? `${headers[name]}, ${value}` : value;
  });
  return headers;
}

import {decodeText} from '../../formats/decodeText.js';
import {hasM3uHeader} from '../../formats/hls.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {DeliveryError} from '../DeliveryError.js';
import {createRequestHeaders} from './createRequestHeaders.js';
import {fetchHop, readBody, runWithTimeout} from './download.js';

const MAX_REDIRECT_COUNT = 8;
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
 * @param {string} [options.finalUrl] Where `stream.uri` redirected earlier; used once a single-use link is refused.
 * @param {boolean} [options.usesCookies]
 * @param {AbortSignal} [options.signal] Aborts downloads.
 */
export function createOriginClient({
  platform,
  stream,
  finalUrl = stream.uri,
  usesCookies = true,
  signal,
}) {
  const profile = stream.isPrivate ? 'private' : 'default';
  const requestHeaders = createRequestHeaders({
    stream,
    getBrowserCookies: async url =>
      usesCookies ? platform.browserEngine.getCookies(url, profile) : '',
  });

  async function followRedirects(firstUrl, extraHeaders, sendRequest) {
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
   * @param {Record<string, string>} extraHeaders
   * @param {(url: string, headers: Record<string, string>) => Promise<{status: number, headers: Record<string, string>}>} sendRequest
   * @returns {Promise<OriginResponse>} With the other fields of the last `sendRequest` result.
   */
  async function open(url, extraHeaders, sendRequest) {
    try {
      return await followRedirects(url, extraHeaders, sendRequest);
    } catch (error) {
      const hasFinalUrl = url === stream.uri && url !== finalUrl;
      if (error.code !== 'linkExpired' || !hasFinalUrl) {
        throw error;
      }
      return followRedirects(finalUrl, extraHeaders, sendRequest);
    }
  }

  /**
   * @param {string} url
   * @param {number} maxBytes
   * @param {{extraHeaders?: Record<string, string>, timeoutMs?: number}} [options]
   * @returns {Promise<OriginDownload>}
   */
  function download(url, maxBytes, {extraHeaders = {}, timeoutMs} = {}) {
    async function runDownload(requestSignal) {
      const {fetchResponse, ...response} = await open(
        url,
        extraHeaders,
        (hopUrl, headers) => fetchHop(platform, hopUrl, headers, requestSignal),
      );
      const body = await readBody(fetchResponse, maxBytes).catch(
        throwUnreachable,
      );
      return {...response, ...body};
    }
    return runWithTimeout(signal, runDownload, timeoutMs);
  }

  /** Asks for the first `byteCount` bytes only. */
  const downloadRange = (url, byteCount) =>
    download(url, byteCount, {
      extraHeaders: {
        range: `bytes=0-${byteCount - 1}`,
        'accept-encoding': 'identity',
      },
    });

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

  return {open, download, downloadRange, downloadPlaylist};
}

import {getBasicAuthorization} from '../../utils/basicAuthorization.js';

// Some CDNs refuse the default user agent of an HTTP library.
const DEFAULT_USER_AGENT =
  'Mozilla/5.0 (X11; Linux armv7l) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/120.0.0.0 Safari/537.36 CrKey/1.56.500000';

const TRANSPORT_HEADER =
  /^(host|connection|keep-alive|te|upgrade|expect|transfer-encoding|content-length|range|accept-encoding|if-.*|proxy-.*)$/;
const HEADER_NAME = /^[a-z0-9!#$%&'*+.^_`|~-]+$/;
const HEADER_VALUE = /^[\t -~]+$/;
const MAX_SITE_COOKIE_COUNT = 64;

/** Drops what HTTP clients reject, such as a line break in a value. */
function removeInvalidHeaders(headers) {
  return Object.fromEntries(
    Object.entries(headers).filter(
      ([name, value]) =>
        HEADER_NAME.test(name) && HEADER_VALUE.test(value ?? ''),
    ),
  );
}

function normalizeHeaders(headers) {
  return Object.fromEntries(
    Object.entries(headers)
      .map(([name, value]) => [name.toLowerCase(), value])
      .filter(([name]) => !TRANSPORT_HEADER.test(name)),
  );
}

const getCookieName = cookie => cookie.split('=')[0];

/**
 * Chooses the headers of each request for one stream. The stream's own Cookie
 * and Authorization go to its own origin only.
 *
 * @param {object} options
 * @param {{uri: string, headers: Record<string, string>}} options.stream
 * @param {(url: string) => Promise<string>} options.getBrowserCookies
 */
export function createRequestHeaders({stream, getBrowserCookies}) {
  const streamUrl = new URL(stream.uri);
  const {
    cookie: streamCookies = '',
    authorization = getBasicAuthorization(streamUrl),
    ...sharedHeaders
  } = normalizeHeaders(stream.headers);
  // Some CDNs authorise segments with a cookie that the playlist's response sets.
  const siteCookies = new Map();

  async function getCookieHeader(url) {
    const browserCookies = await getBrowserCookies(url.href).catch(() => '');
    const ownCookies = [
      ...(url.origin === streamUrl.origin ? streamCookies : '').split(/;\s*/),
      ...[...siteCookies.values()]
        .filter(({origin}) => origin === url.origin)
        .map(({cookie}) => cookie),
    ];
    const ownCookiesByName = new Map(
      ownCookies.map(cookie => [getCookieName(cookie), cookie]),
    );
    return browserCookies
      .split('; ')
      .filter(cookie => !ownCookiesByName.has(getCookieName(cookie)))
      .concat([...ownCookiesByName.values()])
      .filter(cookie => HEADER_VALUE.test(cookie))
      .join('; ');
  }

  return {
    /** @param {URL} url */
    async getHeaders(url) {
      return {
        accept: '*/*',
        'user-agent': DEFAULT_USER_AGENT,
        ...removeInvalidHeaders({
          ...sharedHeaders,
          authorization: url.origin === streamUrl.origin ? authorization : '',
          cookie: await getCookieHeader(url),
        }),
      };
    },

    /**
     * @param {URL} url
     * @param {string} setCookieHeader One or more values, joined with ', '.
     */
    storeCookies({origin}, setCookieHeader) {
      for (const value of setCookieHeader.split(/,\s*(?=[^;,=\s]+=)/)) {
        const cookie = value.split(';')[0].trim();
        siteCookies.set(`${origin} ${getCookieName(cookie)}`, {origin, cookie});
        if (siteCookies.size > MAX_SITE_COOKIE_COUNT) {
          siteCookies.delete(siteCookies.keys().next().value);
        }
      }
    },
  };
}

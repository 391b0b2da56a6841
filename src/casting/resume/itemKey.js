import {parseHttpUrl} from '../../utils/urls.js';

const CREDENTIAL_NAME =
  /^(_*(access_?|auth_?|b|secure_?)?token_*|auth(_?key)?|(l|ws|tx)?(sig(nature)?|secret)|hmac|hash|md5|st|hdn(ts|tl|ea)|policy|key-pair-id|wmsauthsign|awsaccesskeyid|x-(amz|goog)-.*|nonce|sess(ion)?_?id|ip)$/i;
const EXPIRY_NAME =
  /^(exp(ire[sd]?|iry|iration)?(_?(at|time))?|valid_?(from|to|until)|deadline|(ws|tx)time|timestamp)$/i;
// These names also number episodes and parts, so the value decides.
const SHORT_EXPIRY_NAME = /^(e|t|ts|ttl|time|se|_)$/i;
const TIMESTAMP = /^(\d{10}|\d{13}|\d{4}-\d\d-\d\dT.*)$/;
const TRACKING_NAME = /^(utm_.*|fbclid|gclid)$/i;
const SIGNED_PATH_SEGMENT = /(^|[~,&=])(exp|expires|hmac|(bcdn_)?token)=/i;

const isVolatile = ([name, value]) =>
  CREDENTIAL_NAME.test(name) ||
  EXPIRY_NAME.test(name) ||
  TRACKING_NAME.test(name) ||
  (SHORT_EXPIRY_NAME.test(name) && TIMESTAMP.test(value));

function normalizeUrl(url) {
  const parameters = [...url.searchParams];
  const query = parameters
    .filter(parameter => !isVolatile(parameter))
    .map(parameter => parameter.map(encodeURIComponent).join('='))
    .sort()
    .join('&');
  const path = url.pathname
    .split('/')
    .filter(segment => !SIGNED_PATH_SEGMENT.test(segment))
    .join('/');
  return `${url.host}${path}${query && `?${query}`}`;
}

/** Whether a credential may be all that names the media, as in `/play?token=abc`. */
function isNamedByCredential(url) {
  const parameters = [...url.searchParams];
  return (
    parameters.every(isVolatile) &&
    parameters.some(([name]) => CREDENTIAL_NAME.test(name)) &&
    /^(\/(api|v\d|hls|media|stream|video))*\/(\w+\.(php|aspx?|jsp)|[a-z_]*|(master|index|playlist|video|stream)\.\w+)$/i.test(
      url.pathname,
    )
  );
}

/**
 * Identifies the media of `item` across visits: the key ignores signatures and
 * expiry times, and keeps every other parameter.
 *
 * @param {import('../castItem.js').CastItem} item
 * @returns {string}
 */
export function getItemKey({assetId, channel, uri, pageUrl}) {
  if (assetId) {
    return `asset:${assetId}`;
  }
  if (channel) {
    return `channel:${channel.playlistId}:${channel.channelId}`;
  }
  const url = parseHttpUrl(uri);
  if (!url) {
    return uri;
  }
  if (!isNamedByCredential(url)) {
    return normalizeUrl(url);
  }
  const page = pageUrl && parseHttpUrl(pageUrl);
  return page
    ? `${normalizeUrl(url)} ${normalizeUrl(page)}${page.hash}`
    : normalizeUrl(url);
}

import {SEARCH_ENGINES} from '../settings/searchEngines.js';
import {toAsciiUrl} from './internationalHosts.js';

const HTTP_SCHEME = /^https?:\/\//i;
const AUTHORITY = /^(\[[\da-f:]+\]|[^\s:/?#@]+)(:\d+)?(?:[/?#]|$)/i;
const IP_ADDRESS = /^(\d{1,3}(\.\d{1,3}){3}|\[.+\])$/;
const LOCAL_NAME = /(^|\.)localhost$|\.(local|lan|home\.arpa)$/i;
const DOMAIN_NAME = /^([^.]+\.)+([a-z\u0080-\uffff]{2,}|xn--[a-z\d-]+)\.?$/i;

function addScheme(text) {
  if (HTTP_SCHEME.test(text)) {
    return text;
  }
  const [, host, port] = AUTHORITY.exec(text) ?? [];
  if (!host || /\s/.test(text)) {
    return null;
  }
  // Hosts on a home network rarely have a certificate.
  const isLocal = IP_ADDRESS.test(host) || LOCAL_NAME.test(host);
  const hasOtherPort = Boolean(port) && port !== ':443' && /[a-z]/i.test(host);
  if (isLocal || hasOtherPort) {
    return `http://${text}`;
  }
  return DOMAIN_NAME.test(host) ? `https://${text}` : null;
}

/**
 * @param {string} text What the user typed.
 * @returns {string | null} The HTTP(S) URL that `text` names, or null for search text.
 */
export function parseAddress(text) {
  const url = addScheme(text.trim());
  return url && toAsciiUrl(url);
}

/**
 * @param {string} text
 * @param {string} searchEngine A key of `SEARCH_ENGINES`.
 * @returns {string}
 */
export function createSearchUrl(text, searchEngine) {
  // Unlike encodeURIComponent, URLSearchParams accepts a lone surrogate.
  const query = new URLSearchParams({q: text.trim()}).toString();
  return SEARCH_ENGINES[searchEngine].queryUrl + query.slice('q='.length);
}

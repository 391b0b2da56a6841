import {parseHttpUrl} from '../../utils/urls.js';

const SCHEME = /^([a-z][a-z\d+.-]*):/i;
const WEB_VIEW_SCHEMES = ['http', 'https', 'about', 'blob', 'data'];
// These reach the phone's files or run code, with or without consent.
const FORBIDDEN_SCHEMES = ['file', 'content', 'javascript', 'intent'];
const INTENT_URL = /^intent:(.*)#Intent;(.*)$/i;

const getScheme = url => SCHEME.exec(url)?.[1].toLowerCase() ?? null;

/** Whether a web view loads `url` itself. */
export const isWebViewUrl = url => WEB_VIEW_SCHEMES.includes(getScheme(url));

function isAppUrl(url) {
  const scheme = getScheme(url);
  return (
    scheme !== null && !isWebViewUrl(url) && !FORBIDDEN_SCHEMES.includes(scheme)
  );
}

/**
 * An Android `intent:` URL is reduced to the plain URL that it wraps, so a page
 * cannot name an app component or pass it extras.
 *
 * @param {string} url
 * @returns {string | null} The URL to hand to another app, or null for none.
 */
export function toExternalUrl(url) {
  const [, intentData, intentFields] = INTENT_URL.exec(url) ?? [];
  if (intentFields === undefined) {
    return isAppUrl(url) ? url : null;
  }
  const scheme = /(?:^|;)scheme=([^;]+)/.exec(intentFields)?.[1];
  const wrappedUrl = scheme ? `${scheme}:${intentData}` : intentData;
  return isAppUrl(wrappedUrl) || parseHttpUrl(wrappedUrl) ? wrappedUrl : null;
}

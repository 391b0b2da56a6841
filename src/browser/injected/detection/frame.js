import {parseHttpUrl} from '../../../utils/urls.js';
import {MAX_TITLE_LENGTH, MAX_URL_LENGTH} from '../../detection/protocol.js';

/**
 * @param {string | null | undefined} url
 * @param {string} [baseUrl]
 * @returns {URL | null} An absolute HTTP(S) URL without its fragment.
 */
export function resolveUrl(url, baseUrl = document.baseURI) {
  if (!url || url.length > MAX_URL_LENGTH) {
    return null;
  }
  const parsedUrl = parseHttpUrl(url, baseUrl);
  if (parsedUrl) {
    parsedUrl.hash = '';
  }
  return parsedUrl;
}

/** @returns {string | undefined} An `about:` frame has its parent's URL as its base. */
export function getFrameUrl() {
  const hasHttpUrl = location.protocol.startsWith('http');
  const url = (hasHttpUrl ? location.href : document.baseURI).split('#')[0];
  return url.length <= MAX_URL_LENGTH ? url : undefined;
}

/** @returns {boolean} */
export function isMainFrame() {
  return window === window.top;
}

/**
 * @param {string | null | undefined} text
 * @returns {string | undefined}
 */
export function toTitle(text) {
  return (
    text?.replace(/\s+/g, ' ').trim().slice(0, MAX_TITLE_LENGTH) || undefined
  );
}

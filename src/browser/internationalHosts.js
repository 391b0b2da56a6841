// Web views report an international host name in Punycode (`xn--`), but the
// URL class that Expo installs on phones leaves it in Unicode.
import punycode from 'punycode/punycode.js';
import {parseHttpUrl} from '../utils/urls.js';

const PUNYCODE_LABEL = /\bxn--[a-z\d-]+/g;

/**
 * @param {string} url
 * @returns {string | null} The URL as a web view reports it; null unless it is HTTP(S).
 */
export function toAsciiUrl(url) {
  const parsedUrl = parseHttpUrl(url);
  if (!parsedUrl) {
    return null;
  }
  parsedUrl.hostname = punycode.toASCII(parsedUrl.hostname.normalize('NFKC'));
  return parsedUrl.href;
}

/**
 * For searching only: the address bar keeps Punycode, which exposes a host
 * that imitates another with similar letters.
 *
 * @param {string} text In lower case.
 * @returns {string} `text` with each valid Punycode label in Unicode.
 */
export function decodeHostLabels(text) {
  return text.replace(PUNYCODE_LABEL, label => {
    try {
      return punycode.toUnicode(label);
    } catch {
      return label;
    }
  });
}

const ABSOLUTE_URL = /^[a-z][a-z\d+.-]+:\S/i;
const BARE_URL = /^(?:[a-z]+:\/\/|[^\s<>./]*[./][^\s<>]+$)/i;

/** Without an `#EXTINF` line, only its shape tells a URL from stray text. */
export const isUrlShaped = text => BARE_URL.test(text);

/** @returns {string | null} Null when `text` is relative and cannot be resolved. */
export function resolveUrl(text, baseUrl) {
  if (
    text.startsWith('https://') ||
    text.startsWith('http://') ||
    ABSOLUTE_URL.test(text)
  ) {
    return text;
  }
  try {
    return text && baseUrl ? new URL(text, baseUrl).href : null;
  } catch {
    return null;
  }
}

/** Leaves out the query and `user:password@`, which may hold credentials. */
export const getFileName = url =>
  url.split(/[?#]/)[0].split(/[/@]/).findLast(Boolean);

/**
 * @param {string} url
 * @param {string} [baseUrl]
 * @returns {URL | null} Null unless the result is a valid HTTP(S) URL.
 */
export function parseHttpUrl(url, baseUrl) {
  try {
    const parsedUrl = new URL(url, baseUrl);
    const {protocol} = parsedUrl;
    return protocol === 'https:' || protocol === 'http:' ? parsedUrl : null;
  } catch {
    return null;
  }
}

/**
 * @param {string} url
 * @returns {string} The hostname without `www.`, or '' when `url` is not HTTP(S).
 */
export function getDisplayHost(url) {
  return parseHttpUrl(url)?.hostname.replace(/^www\./, '') ?? '';
}

import {fetch} from 'expo/fetch';

/**
 * `fetch` with a streaming body that neither reads nor writes a cookie jar. On
 * Android the default jar is that of the normal tabs: it would replace an
 * explicit Cookie header and store the cookies of a private tab's requests.
 *
 * @type {import('./platformTypes.js').Platform['fetch']}
 */
export const fetchWithoutCookieJar = (url, options) =>
  fetch(url, {...options, credentials: 'omit'});

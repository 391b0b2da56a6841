/**
 * `fetch` does not send the `user:password@` of a URL by itself.
 *
 * @param {URL} url
 * @returns {string | null} The Authorization header for its credentials, if it has any.
 */
export function getBasicAuthorization({username, password}) {
  if (username === '' && password === '') {
    return null;
  }
  const byteString = `${username}:${password}`.replace(
    /%([0-9a-f]{2})/gi,
    (_, hex) => String.fromCharCode(parseInt(hex, 16)),
  );
  return `Basic ${btoa(byteString)}`;
}

/**
 * @param {unknown} text Untrusted.
 * @param {number} maxLength
 * @returns {any} Null unless `text` is valid JSON of at most `maxLength` characters.
 */
export function parseJson(text, maxLength) {
  if (typeof text !== 'string' || text.length > maxLength) {
    return null;
  }
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

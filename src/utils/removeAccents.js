const NON_ASCII = /[\u0080-\uffff]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/**
 * @param {string} text
 * @returns {string} `text` decomposed and without combining marks, for searching.
 */
export function removeAccents(text) {
  return NON_ASCII.test(text)
    ? text.normalize('NFD').replace(COMBINING_MARKS, '')
    : text;
}

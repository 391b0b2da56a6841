// Reads scripts compressed by Dean Edwards' packer, which video hosts use on
// their player setup. It replaces each word with its index in a word list.

const PACKER_START = 'function(p,a,c,k,e,';
const PACKER_ARGUMENTS =
  /\}\(('(?:[^'\\]|\\.)*'),(\d+),\d+,'([^']*)'\.split\('\|'\)/g;
const DIGITS = '0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';

const parseIndex = (code, radix) =>
  [...code].reduce((index, digit) => index * radix + DIGITS.indexOf(digit), 0);

/**
 * Never evaluates `text`.
 *
 * @param {string} text
 * @param {number} maxAddedLength Words past this total length stay packed.
 * @returns {string} `text` with the source of each packed script in place of the packer's arguments.
 */
export function unpackScripts(text, maxAddedLength) {
  if (!text.includes(PACKER_START)) {
    return text;
  }
  let addedLength = 0;
  return text.replace(PACKER_ARGUMENTS, (_, payload, radix, wordList) => {
    const words = wordList.split('|');
    const source = payload
      .slice(1, -1)
      .replace(/\\([\\'])/g, '$1')
      .replace(/\w+/g, code => {
        const word = words[parseIndex(code, Number(radix))] || code;
        addedLength += word.length;
        return addedLength <= maxAddedLength ? word : code;
      });
    return `}\n${source}\n`;
  });
}

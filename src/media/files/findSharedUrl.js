import {parseHttpUrl} from '../../utils/urls.js';

// A link ends at white space, a quote, or the punctuation of a script without spaces.
const LINK = /(?:https?:\/\/|\bwww\.)[^\s<>"“”«»、。，！？「」（）]+/gi;
const SENTENCE_PUNCTUATION = ".,;:!?'’…*";
const OPENING_BRACKETS = {')': '(', ']': '[', '}': '{'};
const MAX_TEXT_LENGTH = 16_384;

const countOccurrences = (text, character) => text.split(character).length - 1;

function trimSentenceEnd(link) {
  const surplusByBracket = Object.fromEntries(
    Object.entries(OPENING_BRACKETS).map(([closing, opening]) => [
      closing,
      countOccurrences(link, closing) - countOccurrences(link, opening),
    ]),
  );
  let endIndex = link.length;
  for (; endIndex > 0; endIndex -= 1) {
    const character = link[endIndex - 1];
    if (surplusByBracket[character] > 0) {
      surplusByBracket[character] -= 1;
    } else if (!SENTENCE_PUNCTUATION.includes(character)) {
      break;
    }
  }
  return link.slice(0, endIndex);
}

/**
 * @param {string} text Shared text, such as "Watch this: https://films.example/1."
 * @returns {string | null} Its first web link, without the sentence's punctuation.
 */
export function findSharedUrl(text) {
  const urls = (text.slice(0, MAX_TEXT_LENGTH).match(LINK) ?? [])
    .map(trimSentenceEnd)
    .map(link => parseHttpUrl(/^www/i.test(link) ? `https://${link}` : link));
  return urls.find(Boolean)?.href ?? null;
}

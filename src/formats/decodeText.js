import {
  getBOMEncoding,
  isomorphicDecode,
  isomorphicEncode,
  legacyHookDecode,
} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';

// chardet takes about 10 ms per KB on a phone. With less than 2 KB it often
// misnames the Hebrew, Hungarian and Romanian code pages.
const MAX_SAMPLE_BYTES = 2048;
// chardet is certain of UTF-8 only from the fourth multi-byte character, so a
// sample that may hold fewer, at four bytes each, is repeated.
const SAMPLE_COPY_COUNT = 4;
const MIN_NON_ASCII_BYTES = 16;
// Matches bytes: the first 30, by which chardet recognises UTF-16, and then
// each line from its first non-ASCII byte. A match ends with an ASCII byte, so
// that it never splits a character.
const EXCERPT = /(?:^[^]{1,30}|[\x80-\xff][^\r\n]{0,60})[\x80-\xff]*[^]?/g;

function sampleBytes(bytes) {
  let sample = '';
  for (const [excerpt] of isomorphicDecode(bytes).matchAll(EXCERPT)) {
    sample += excerpt;
    if (sample.length >= MAX_SAMPLE_BYTES) {
      break;
    }
  }
  const nonAsciiCount = sample.match(/[\x80-\xff]/g)?.length ?? 0;
  const copyCount = nonAsciiCount < MIN_NON_ASCII_BYTES ? SAMPLE_COPY_COUNT : 1;
  return isomorphicEncode(sample.repeat(copyCount).slice(0, MAX_SAMPLE_BYTES));
}

/**
 * @param {Uint8Array} bytes
 * @returns {string} The encoding that a BOM declares, else the one that chardet names.
 */
export function detectEncoding(bytes) {
  return getBOMEncoding(bytes) ?? detect(sampleBytes(bytes)) ?? 'utf-8';
}

/**
 * Decodes a text file. A BOM overrides `encoding` and is removed, and a
 * malformed sequence becomes U+FFFD.
 *
 * @param {Uint8Array} bytes
 * @param {{encoding?: string | null}} [options] A WHATWG encoding label; detected when absent.
 * @returns {string}
 * @throws {RangeError} When the encoding is not a WHATWG encoding.
 */
export function decodeText(bytes, {encoding} = {}) {
  return legacyHookDecode(bytes, encoding ?? detectEncoding(bytes));
}

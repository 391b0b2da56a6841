import {getBOMEncoding, legacyHookDecode} from '@exodus/bytes/encoding.js';
import {detect} from 'chardet';

// chardet takes about 10 ms per KB on a phone.
const MAX_SAMPLE_BYTES = 768;
// chardet recognises UTF-16 without a BOM from the first 30 bytes.
const HEAD_BYTES = 30;
// chardet is certain of UTF-8 only from the fourth multi-byte character, so a
// sample that may have fewer is repeated.
const CERTAIN_CHARACTER_COUNT = 4;
const MAX_CHARACTER_BYTES = 4;
// A longer run of ASCII, such as a URL, is left out of the sample.
const MAX_ASCII_RUN_BYTES = 60;
const HIGH_BITS = 0x80808080 | 0;

const isLineBreak = byte => byte === 0x0a || byte === 0x0d;

/** Returns `bytes.length` when every byte from `startIndex` on is ASCII. */
function findNonAsciiIndex(bytes, startIndex) {
  let index = startIndex;
  while ((bytes.byteOffset + index) % 4 !== 0 && bytes[index] < 0x80) {
    index += 1;
  }
  if (bytes[index] < 0x80) {
    // Tests 16 bytes per iteration, because Hermes interprets this loop.
    const wordCount = ((bytes.length - index) >> 4) * 4;
    const words = new Int32Array(
      bytes.buffer,
      bytes.byteOffset + index,
      wordCount,
    );
    let at = 0;
    while (
      at < wordCount &&
      !((words[at] | words[at + 1] | words[at + 2] | words[at + 3]) & HIGH_BITS)
    ) {
      at += 4;
    }
    index += at * 4;
  }
  while (bytes[index] < 0x80) {
    index += 1;
  }
  return index;
}

/** The first lines of `bytes`, followed by its non-ASCII lines. */
function sampleLines(bytes) {
  const sample = [];
  let index = 0;

  function copyThroughLineEnd(minEndIndex) {
    let asciiRunLength = 0;
    while (index < bytes.length && sample.length < MAX_SAMPLE_BYTES) {
      const byte = bytes[index];
      sample.push(byte);
      index += 1;
      asciiRunLength = byte < 0x80 ? asciiRunLength + 1 : 0;
      const isEnd = isLineBreak(byte) || asciiRunLength > MAX_ASCII_RUN_BYTES;
      if (isEnd && index >= minEndIndex) {
        return;
      }
    }
  }

  copyThroughLineEnd(HEAD_BYTES);
  while (sample.length < MAX_SAMPLE_BYTES) {
    const nonAsciiIndex = findNonAsciiIndex(bytes, index);
    if (nonAsciiIndex === bytes.length) {
      break;
    }
    const minIndex = Math.max(index, nonAsciiIndex - MAX_ASCII_RUN_BYTES);
    index = nonAsciiIndex;
    while (index > minIndex && !isLineBreak(bytes[index - 1])) {
      index -= 1;
    }
    copyThroughLineEnd(nonAsciiIndex);
  }
  return sample;
}

/**
 * @param {Uint8Array} bytes
 * @returns {string} The encoding that a BOM declares, else the one that chardet names.
 */
export function detectEncoding(bytes) {
  const bomEncoding = getBOMEncoding(bytes);
  if (bomEncoding) {
    return bomEncoding;
  }
  const sample = sampleLines(bytes);
  const nonAsciiByteCount = sample.filter(byte => byte >= 0x80).length;
  const copyCount =
    nonAsciiByteCount < CERTAIN_CHARACTER_COUNT * MAX_CHARACTER_BYTES
      ? CERTAIN_CHARACTER_COUNT
      : 1;
  return (
    detect(Uint8Array.from(Array(copyCount).fill(sample).flat())) ?? 'utf-8'
  );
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

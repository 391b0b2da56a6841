import {TextDecoder} from '@exodus/bytes/encoding.js';
import {concatBytes, splitBytes} from '../utils/byteChunks.js';
import {decodeText, detectEncoding} from './decodeText.js';

export const BLOCK_BYTES = 32 * 1024;

const MAX_SAMPLE_BYTES = 256;
const MAX_SAMPLED_BYTES = 1024 * 1024;
const SAMPLE_BLOCK_BYTES = 1024;
const DELIMITER_CODES = [...'",\r\n'].map(text => text.charCodeAt(0));
const LINE_FEED = Uint8Array.of(0x0a);

/** @returns {string | null} Null also for UTF-16, which holds NUL bytes. */
function decodeIfAscii(block) {
  const text = decodeText(block, {encoding: 'utf-8'});
  const isAscii =
    text.length === block.length &&
    !text.includes('\uFFFD') &&
    !text.includes('\0');
  return isAscii ? text : null;
}

/**
 * Collects the names and groups that are not ASCII. The tags and URLs on their
 * lines would make the detector take every playlist for English.
 */
function sampleNames(bytes, startIndex) {
  const parts = [];
  let byteCount = 0;
  let index = startIndex;
  const endIndex = Math.min(bytes.length, startIndex + MAX_SAMPLED_BYTES);
  while (index < endIndex && byteCount < MAX_SAMPLE_BYTES) {
    const block = bytes.subarray(index, index + SAMPLE_BLOCK_BYTES);
    if (decodeIfAscii(block) !== null) {
      index += block.length;
      continue;
    }
    while (bytes[index] < 0x80 && bytes[index] !== 0) {
      index += 1;
    }
    let start = index;
    while (start > 0 && !DELIMITER_CODES.includes(bytes[start - 1])) {
      start -= 1;
    }
    while (index < endIndex && !DELIMITER_CODES.includes(bytes[index])) {
      index += 1;
    }
    parts.push(bytes.subarray(start, index), LINE_FEED);
    byteCount += index - start;
  }
  return parts;
}

function createDecoder(bytes, startIndex) {
  // A BOM, or UTF-16 without one, shows in the first two bytes.
  const isSelfDescribing = bytes[0] >= 0x80 || bytes[0] === 0 || bytes[1] === 0;
  const sample = isSelfDescribing
    ? bytes.subarray(0, MAX_SAMPLE_BYTES)
    : concatBytes(sampleNames(bytes, startIndex));
  return new TextDecoder(detectEncoding(sample));
}

/**
 * Decodes a playlist block by block. ASCII reads the same in every supported
 * encoding, so detection starts at the first block that holds anything else.
 *
 * @param {Uint8Array} bytes
 * @returns {Generator<string>}
 */
export function* decodeBlocks(bytes) {
  let decoder = null;
  for (const block of splitBytes(bytes, BLOCK_BYTES)) {
    const asciiText = decoder ? null : decodeIfAscii(block);
    if (asciiText === null) {
      decoder ??= createDecoder(bytes, block.byteOffset - bytes.byteOffset);
    }
    yield asciiText ?? decoder.decode(block, {stream: true});
  }
  yield decoder?.decode() ?? '';
}

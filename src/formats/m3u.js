import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding.js';
import {concatBytes, splitBytes, joinHeadChunks} from '../utils/byteChunks.js';
import {createTimeSlicer} from '../utils/timing.js';
import {FormatError} from './FormatError.js';
import {M3uReader} from './m3uReader.js';
import {BLOCK_BYTES, decodeBlocks} from './m3uText.js';

export {MAX_CHANNEL_COUNT} from './m3uReader.js';
export const MAX_PLAYLIST_BYTES = 20 * 1024 * 1024;

const BOM_BYTES = 3;
// A block takes about 1 ms, which leaves room for a long slice.
const SLICE_MS = 24;

/**
 * @typedef {object} M3uPlaylist
 * @property {import('./m3uReader.js').M3uChannel[]} channels
 * @property {string | null} epgUrl The first guide that the header names.
 * @property {number} skippedCount
 * @property {import('./m3uReader.js').SkippedEntry[]} skippedEntries The first 200.
 */

/** @throws {FormatError} `tooLarge` when `byteCount` is over the limit. */
export function assertPlaylistSize(byteCount) {
  if (byteCount > MAX_PLAYLIST_BYTES) {
    throw new FormatError(
      'tooLarge',
      `Playlist of ${byteCount} bytes exceeds ${MAX_PLAYLIST_BYTES} bytes`,
    );
  }
}

/**
 * Parses a channel playlist, yielding to the event loop as it goes.
 *
 * @param {Uint8Array} bytes
 * @param {{baseUrl?: string | null}} [options] Without `baseUrl`, entries with a relative URL are skipped.
 * @returns {Promise<M3uPlaylist>}
 * @throws {FormatError} `markup`, `missingHeader`, `hlsStream`, `tooLarge`, `tooManyChannels` or `lineTooLong`.
 */
export async function parseM3u(bytes, {baseUrl} = {}) {
  assertPlaylistSize(bytes.length);
  const yieldIfDue = createTimeSlicer(SLICE_MS);
  const reader = new M3uReader(baseUrl);
  for (const text of decodeBlocks(bytes)) {
    reader.pushText(text);
    await yieldIfDue();
  }
  return reader.finish();
}

/**
 * Parses a playlist that is being downloaded, and stops reading `chunks` at the
 * first one that shows a reason to refuse it. The encoding is known only at the
 * end, so the first pass checks the structure, which is ASCII, and the second
 * builds the result.
 *
 * @param {AsyncIterable<Uint8Array>} chunks
 * @param {{baseUrl?: string | null}} [options]
 * @returns {Promise<M3uPlaylist>}
 * @throws {FormatError} As `parseM3u`.
 */
export async function parseM3uStream(chunks, {baseUrl} = {}) {
  const yieldIfDue = createTimeSlicer(SLICE_MS);
  const checkingReader = new M3uReader(baseUrl);
  const receivedChunks = [];
  let byteCount = 0;
  let decoder = null;
  for await (const chunk of joinHeadChunks(chunks, BOM_BYTES)) {
    byteCount += chunk.length;
    assertPlaylistSize(byteCount);
    receivedChunks.push(chunk);
    decoder ??= new TextDecoder(getBOMEncoding(chunk) ?? 'utf-8');
    for (const block of splitBytes(chunk, BLOCK_BYTES)) {
      checkingReader.pushText(decoder.decode(block, {stream: true}));
      await yieldIfDue();
    }
  }
  return parseM3u(concatBytes(receivedChunks), {baseUrl});
}

import {HEADER_READER_BY_TAG} from './m3uHeaders.js';

export const HEADER_TAG = '#EXTM3U';
export const ENTRY_TAG = '#EXTINF';
const GROUP_TAG = '#EXTGRP';
const HLS_TAG = /^#EXT-X-(TARGETDURATION|(I-FRAME-)?STREAM-INF|MEDIA-SEQUENCE)/;

/**
 * @typedef {object} M3uTag
 * @property {'header' | 'entry' | 'group' | 'requestHeaders' | 'hls' | 'comment'} kind
 * @property {string} name In uppercase.
 * @property {string} value The text after the colon.
 * @property {Record<string, string>} headers The request headers that the line sets.
 */

function getTagKind(name) {
  if (name.startsWith(ENTRY_TAG)) {
    return 'entry';
  }
  if (HEADER_READER_BY_TAG.has(name)) {
    return 'requestHeaders';
  }
  if (name === GROUP_TAG) {
    return 'group';
  }
  if (name.startsWith(HEADER_TAG)) {
    return 'header';
  }
  return HLS_TAG.test(name) ? 'hls' : 'comment';
}

/**
 * @param {string} line Counts as a comment unless it starts with a known tag.
 * @returns {M3uTag}
 */
export function parseTag(line) {
  const colonIndex = line.indexOf(':');
  const name = (colonIndex < 0 ? line : line.slice(0, colonIndex))
    .trim()
    .toUpperCase();
  const value = colonIndex < 0 ? '' : line.slice(colonIndex + 1).trim();
  const headers = {};
  HEADER_READER_BY_TAG.get(name)?.(headers, value);
  return {kind: getTagKind(name), name, value, headers};
}

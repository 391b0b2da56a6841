import {Parser} from 'm3u8-parser';
import {parseAttributes, splitLines} from './hlsAttributes.js';

const KEY_TAG = /#EXT-X-(?:SESSION-)?KEY:[^\r\n]*/g;

/**
 * @typedef {object} HlsSegment
 * @property {string} url
 * @property {number} sequence The media sequence number.
 * @property {number} durationSec
 * @property {{offset: number, length: number} | null} byteRange
 * @property {string | null} keyUrl
 * @property {string | null} initUrl
 *
 * @typedef {object} HlsMediaPlaylist
 * @property {HlsSegment[]} segments
 * @property {boolean} isLive
 * @property {number} durationSec
 * @property {number} targetDurationSec
 */

/**
 * @param {string} text
 * @returns {HlsMediaPlaylist}
 */
export function parseHlsMediaPlaylist(text) {
  const parser = new Parser();
  // Variables are expanded by `rewriteHlsPlaylist`, which has the playlist's URL.
  const lines = splitLines(text).filter(
    line => !line.startsWith('#EXT-X-DEFINE'),
  );
  parser.push(lines.join('\n'));
  parser.end();
  const {manifest} = parser;
  const segments = manifest.segments.map((segment, index) => ({
    url: segment.uri,
    sequence: (manifest.mediaSequence ?? 0) + index,
    durationSec: segment.duration ?? 0,
    byteRange: segment.byterange ?? null,
    keyUrl: segment.key?.uri ?? null,
    initUrl: segment.map?.uri ?? null,
  }));
  return {
    segments,
    isLive: !manifest.endList && manifest.playlistType !== 'VOD',
    durationSec: segments.reduce((sum, {durationSec}) => sum + durationSec, 0),
    targetDurationSec:
      manifest.targetDuration || segments.at(-1)?.durationSec || 1,
  };
}

/**
 * @param {string} text A master or media playlist.
 * @returns {boolean} True when it is encrypted and offers no plain key.
 */
export function hasDrmKey(text) {
  const keys = (text.match(KEY_TAG) ?? [])
    .map(parseAttributes)
    .filter(key => key.METHOD !== 'NONE');
  const isPlainKey = ({KEYFORMAT: format = 'identity', URI: uri = ''}) =>
    format === 'identity' && !uri.startsWith('skd:');
  return keys.length > 0 && !keys.some(isPlainKey);
}

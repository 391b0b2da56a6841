import {hasM3uHeader} from '../../formats/hls.js';
import {findTsOffset} from '../../formats/hlsSegments.js';

/** How many leading bytes `sniffFormat` reads. */
export const SNIFF_BYTES = 1024;

// Matched against the leading bytes, read as Latin-1.
const SIGNATURES = [
  [/^[^]{4}ftypM4[AB] /, 'audio', 'audio/mp4'],
  [/^[^]{4}ftyp(avif|hei[cx]|mif1)/, 'notMedia', null],
  [/^[^]{4}(ftyp|styp|moov|moof|sidx)/, 'mp4', 'video/mp4'],
  [/^.E\xdf\xa3[^]{0,64}matroska/, 'webm', 'video/x-matroska'],
  [/^.E\xdf\xa3/, 'webm', 'video/webm'],
  [/^fLaC/, 'audio', 'audio/flac'],
  [/^OggS/, 'audio', 'audio/ogg'],
  [/^RIFF[^]{4}WAVE/, 'audio', 'audio/wav'],
  [/^\xff[\xf0\xf1\xf8\xf9]/, 'audio', 'audio/aac'],
  [/^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa-\xfd])/, 'audio', 'audio/mpeg'],
  [/^\s*<(\?xml|!--|MPD)[^]*urn:mpeg:dash/i, 'dash', 'application/dash+xml'],
  [/^\s*(<(!doctype|html|head|body|script|\?xml)|\{\s*")/i, 'notMedia', null],
];

/**
 * Identifies a stream from its first bytes, whatever its URL and declared type.
 *
 * @param {Uint8Array} bytes
 * @returns {{format: 'mp4' | 'webm' | 'hls' | 'mpegTs' | 'dash' | 'audio' | 'notMedia' | 'unknown', contentType: string | null}}
 */
export function sniffFormat(bytes) {
  const head = String.fromCharCode(...bytes.subarray(0, SNIFF_BYTES)).replace(
    /^\xef\xbb\xbf/,
    '',
  );
  if (hasM3uHeader(head)) {
    return {format: 'hls', contentType: null};
  }
  const signature = SIGNATURES.find(([pattern]) => pattern.test(head));
  if (signature) {
    return {format: signature[1], contentType: signature[2]};
  }
  return findTsOffset(bytes) >= 0
    ? {format: 'mpegTs', contentType: 'video/mp2t'}
    : {format: 'unknown', contentType: null};
}

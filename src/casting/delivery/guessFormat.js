import mime from 'mime';
import {parseHttpUrl} from '../../utils/urls.js';
import {HLS_CONTENT_TYPE} from '../castItem.js';

/** By `CastItem.kind`, for media that declares no type. */
export const DEFAULT_CONTENT_TYPES = {
  video: 'video/mp4',
  audio: 'audio/mpeg',
  photo: 'image/jpeg',
};

const FORMATS_BY_TYPE = [
  [/mpegurl/i, 'hls'],
  [/^application\/dash\+xml/, 'dash'],
  [/^video\/mp2t/, 'mpegTs'],
  [/^video\/(webm|(x-)?matroska)/, 'webm'],
  [/^video\/(mp4|quicktime|x-m4v)/, 'mp4'],
  [/^audio\//, 'audio'],
  [/^(video|image)\//, 'unknown'],
];

/**
 * @param {string} url
 * @param {string | null | undefined} declaredType
 * @returns {{format: import('./deliveryTypes.js').ProbeResult['format'], contentType: string | null}}
 *   What the declared type suggests, else the URL's extension.
 */
export function guessFormat(url, declaredType) {
  const candidateTypes = [
    declaredType?.split(';')[0].trim().toLowerCase(),
    mime.getType(parseHttpUrl(url)?.pathname ?? ''),
  ];
  for (const type of candidateTypes) {
    const format = FORMATS_BY_TYPE.find(([pattern]) => pattern.test(type))?.[1];
    if (format) {
      return {format, contentType: format === 'hls' ? HLS_CONTENT_TYPE : type};
    }
  }
  return {format: 'unknown', contentType: null};
}

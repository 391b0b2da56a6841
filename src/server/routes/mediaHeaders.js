import mime from 'mime';
import {getDlnaContentFeatures} from '../../formats/dlnaFeatures.js';

/**
 * @typedef {object} MediaDescription
 * @property {string} contentType
 * @property {'video' | 'audio' | 'photo'} kind
 * @property {boolean} [isByteSeekable]
 * @property {boolean} [isLive]
 * @property {string | null} [subtitleUrl]
 */

// Where the registry's first choice is not the extension that TVs know.
const EXTENSIONS = {
  'audio/mpeg': 'mp3',
  'audio/aac': 'aac',
  'audio/flac': 'flac',
};

/**
 * Some TVs choose a decoder by the URL's extension.
 *
 * @param {MediaDescription} media
 * @returns {string}
 */
export function getMediaFileName({contentType}) {
  const extension = EXTENSIONS[contentType] ?? mime.getExtension(contentType);
  return extension ? `media.${extension}` : 'media';
}

/**
 * @param {MediaDescription} media
 * @returns {Record<string, string>} The type and DLNA headers, in the letter case that TVs expect.
 */
export function getMediaHeaders(media) {
  return {
    'Content-Type': media.contentType,
    'contentFeatures.dlna.org': getDlnaContentFeatures(media),
    'transferMode.dlna.org':
      media.kind === 'photo' ? 'Interactive' : 'Streaming',
    // Samsung TVs find the subtitle file here.
    ...(media.subtitleUrl && {'CaptionInfo.sec': media.subtitleUrl}),
  };
}

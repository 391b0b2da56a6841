import {isSegmentUrl} from './mediaUrls.js';
import {readHeaderValue, readHttpUrl} from './parseMessage.js';
import {omitAbsentFields} from './protocol.js';

function getHeader(headers, lowercaseName) {
  return Object.entries(headers ?? {}).find(
    ([name]) => name.toLowerCase() === lowercaseName,
  )?.[1];
}

/**
 * Converts a request that Android's WebView reported to a candidate's fields.
 *
 * @param {{url: string, headers?: Record<string, string>}} request
 * @returns {import('./pageMedia.js').FrameReport | null} Null for an invalid URL or a segment.
 */
export function parseMediaRequest({url, headers}) {
  const mediaUrl = readHttpUrl(url);
  const parsedUrl = mediaUrl && new URL(mediaUrl);
  if (!parsedUrl || isSegmentUrl(parsedUrl)) {
    return null;
  }
  return omitAbsentFields({
    url: mediaUrl,
    source: 'request',
    frameUrl: readHttpUrl(getHeader(headers, 'referer')),
    userAgent: readHeaderValue(getHeader(headers, 'user-agent')),
  });
}

// Decides what a response to the page's own request is.
import {
  getFormatFromType,
  getFormatFromUrl,
  isManifestFormat,
} from '../../detection/mediaUrls.js';
import {MAX_TEXT_LENGTH, findMediaInText} from './configScanner.js';
import {resolveUrl} from './frame.js';
import {addFetchedSubtitle} from './players.js';
import {excludeMedia, reportMedia} from './reporter.js';
import {
  addDashManifest,
  addFile,
  addPlaylist,
  isKnownStream,
  isSegment,
} from './streams.js';

const IGNORED_TYPE =
  /^(image|font)\/|^audio\/(?!.*mpegurl)|^video\/(mp2t|iso\.segment)|css|event-stream|wasm|ndjson|pdf|zip/i;
const SIGNATURE_LENGTH = 1024;
const PLAYLIST_START = /^\s*#EXTM3U/;
const DASH_START = /<MPD[\s>]/;
const VAST_START = /<(VAST|(vmap:)?VMAP)[\s>]/;
// A prefetched page or an error page: its videos are not this page's.
const HTML_PAGE_START = /^\s*<(!doctype html|html)/i;
// Boxes that open a fragment of an MP4 stream rather than a whole file.
const FRAGMENT_START = /^[^]{4}(styp|moof|sidx|emsg|prft)/;
const FILE_START = /^[^]{4}ftyp(?!avi[fs]|hei[cx]|mif1|M4A)/;
const MEDIA_STARTS = [
  PLAYLIST_START,
  DASH_START,
  /^WEBVTT/,
  FRAGMENT_START,
  FILE_START,
];

/**
 * @typedef {object} Exchange
 * @property {URL} url As requested.
 * @property {boolean} isGet A TV can repeat no other request.
 * @property {number} requestIndex
 * @property {string} finalUrl After redirects.
 * @property {string} contentType
 * @property {number} contentLength 0 when unknown.
 */

const getFormat = ({url, contentType}) =>
  getFormatFromType(contentType) ?? getFormatFromUrl(url);

/**
 * @param {Exchange} exchange
 * @returns {boolean} Whether the body is small enough to read, and may say something.
 */
export function shouldReadBody(exchange) {
  const {url, contentType, contentLength} = exchange;
  const format = getFormat(exchange);
  if (contentLength > MAX_TEXT_LENGTH) {
    return false;
  }
  if (isManifestFormat(format)) {
    return true;
  }
  // A binary body of unknown length may be a whole film.
  const isBinary = format !== undefined || /^video\//.test(contentType);
  return (
    !IGNORED_TYPE.test(contentType) &&
    (!isBinary || contentLength > 0) &&
    !((isBinary || /octet-stream/.test(contentType)) && isSegment(url))
  );
}

function excludeVastMedia(text) {
  const mediaFiles = text.match(/<MediaFile\b[^>]*>[^]*?(<\/MediaFile>|$)/g);
  const urls = (mediaFiles ?? [])
    .map(element =>
      element.replace(/<!\[CDATA\[|\]\]>|<\/?MediaFile[^>]*>/g, ''),
    )
    .map(url => resolveUrl(url.trim().replace(/&amp;/g, '&'))?.href);
  excludeMedia(urls.filter(Boolean));
}

/**
 * Handles a successful response whose body is not read.
 *
 * @param {Exchange} exchange
 */
export function inspectHeaders(exchange) {
  const {url, contentType} = exchange;
  const format = exchange.isGet ? getFormat(exchange) : undefined;
  if (isManifestFormat(format)) {
    reportManifestRequest(url, format);
  } else if (format && !IGNORED_TYPE.test(contentType) && !isSegment(url)) {
    addFile(exchange, format);
  }
}

function inspectMp4(exchange, start) {
  const {url} = exchange;
  const isInitSegment = start.includes('mvex') && !start.includes('moof');
  if (FRAGMENT_START.test(start) || isInitSegment) {
    // Android reports the request if its URL looks like a video file.
    excludeMedia(getFormatFromUrl(url) ? [url.href] : []);
  } else if (!isSegment(url)) {
    addFile(exchange, 'mp4');
  }
}

function inspectMediaBody(exchange, text) {
  const start = text.slice(0, SIGNATURE_LENGTH);
  if (PLAYLIST_START.test(start)) {
    const isChannelList =
      text.includes('#EXTINF:-1') && !text.includes('#EXT-X-');
    if (!isChannelList) {
      addPlaylist(exchange, text);
    }
  } else if (DASH_START.test(start)) {
    addDashManifest(exchange, text);
  } else if (start.startsWith('WEBVTT')) {
    // Seek-bar thumbnails and HLS subtitle segments are WebVTT too.
    if (!/#xywh=|X-TIMESTAMP-MAP/.test(start)) {
      addFetchedSubtitle(exchange.url);
    }
  } else {
    inspectMp4(exchange, text);
  }
}

/**
 * @param {Exchange} exchange A successful response.
 * @param {string} text The body; for a binary body, its start.
 */
export function inspectBody(exchange, text) {
  const start = text.slice(0, SIGNATURE_LENGTH);
  if (MEDIA_STARTS.some(pattern => pattern.test(start))) {
    if (exchange.isGet) {
      inspectMediaBody(exchange, text);
    }
  } else if (VAST_START.test(start)) {
    excludeVastMedia(text);
  } else if (!HTML_PAGE_START.test(start)) {
    findMediaInText(text).forEach(report => reportMedia(report));
    const isJsonOrXml = /^\s*[[{<]/.test(start);
    if (!isJsonOrXml) {
      inspectHeaders(exchange);
    }
  }
}

/**
 * Reports a manifest whose content is unknown.
 *
 * @param {URL} url
 * @param {string} format
 */
export function reportManifestRequest(url, format) {
  if (!isKnownStream(url)) {
    reportMedia({url: url.href, source: 'network', format});
  }
}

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
// Boxes that open a fragment of an MP4 stream rather than a whole file.
const FRAGMENT_START = /^[^]{4}(styp|moof|sidx|emsg|prft)/;
const FILE_START = /^[^]{4}ftyp(?!avi[fs]|hei[cx]|mif1|M4A)/;

/**
 * @typedef {object} Exchange
 * @property {URL} url As requested.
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

const isInitSegment = text => text.includes('mvex') && !text.includes('moof');

/**
 * Handles a successful response whose body is not read.
 *
 * @param {Exchange} exchange
 */
export function inspectHeaders(exchange) {
  const {url, contentType} = exchange;
  const format = getFormat(exchange);
  if (isManifestFormat(format)) {
    reportManifestRequest(url, format);
  } else if (format && !IGNORED_TYPE.test(contentType) && !isSegment(url)) {
    addFile(exchange, format);
  }
}

/**
 * @param {Exchange} exchange A successful response.
 * @param {string} text The body; for a binary body, its start.
 */
export function inspectBody(exchange, text) {
  const start = text.slice(0, 1024);
  if (/^\s*#EXTM3U/.test(start)) {
    // Without HLS tags, it is a list of channels.
    if (text.includes('#EXT-X-') || !text.includes('#EXTINF:-1')) {
      addPlaylist(exchange, text);
    }
  } else if (/<MPD[\s>]/.test(start)) {
    addDashManifest(exchange, text);
  } else if (/<(VAST|(vmap:)?VMAP)[\s>]/.test(start)) {
    excludeVastMedia(text);
  } else if (start.startsWith('WEBVTT')) {
    if (!/#xywh=|X-TIMESTAMP-MAP/.test(start)) {
      addFetchedSubtitle(exchange.url);
    }
  } else if (FILE_START.test(start) || FRAGMENT_START.test(start)) {
    if (FRAGMENT_START.test(start) || isInitSegment(text)) {
      excludeMedia(getFormatFromUrl(exchange.url) ? [exchange.url.href] : []);
    } else if (!isSegment(exchange.url)) {
      addFile(exchange, 'mp4');
    }
  } else if (/^\s*<(!doctype html|html)/i.test(start)) {
    // A prefetched page or an error page: its videos are not this page's.
  } else {
    findMediaInText(text).forEach(report => reportMedia(report));
    if (!/^\s*[[{<]/.test(start)) {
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

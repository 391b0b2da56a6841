import {parseJson} from '../../utils/parseJson.js';
import {parseHttpUrl} from '../../utils/urls.js';
import {
  MAX_LIST_LENGTH,
  MAX_MESSAGE_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
  SOURCE_KINDS,
  omitAbsentFields,
} from './protocol.js';

const MAX_ID_LENGTH = 64;
const MAX_HEADER_LENGTH = 512;
const MAX_DIMENSION = 16_384;
const MAX_DURATION_SEC = 30 * 24 * 3600;
const FORMATS = ['mp4', 'webm', 'hls', 'dash', 'other'];

// Each reader returns the valid value, or undefined.

const isString = (value, maxLength) =>
  typeof value === 'string' && value !== '' && value.length <= maxLength;

const readId = value => (isString(value, MAX_ID_LENGTH) ? value : undefined);
const readUrlKey = value =>
  isString(value, MAX_URL_LENGTH) ? value : undefined;
const readBoolean = value => (typeof value === 'boolean' ? value : undefined);
const readNumber = (value, max) =>
  typeof value === 'number' && value >= 0 && value <= max ? value : undefined;
const readDimension = value =>
  Math.round(readNumber(value, MAX_DIMENSION)) || undefined;
const readOneOf = (value, options) =>
  options.includes(value) ? value : undefined;

const readList = (value, readItem) =>
  Array.isArray(value)
    ? value.slice(0, MAX_LIST_LENGTH).map(readItem).filter(Boolean)
    : undefined;

/**
 * @param {unknown} value
 * @returns {string | undefined} One line, without control or bidirectional override characters.
 */
export function readText(value) {
  if (typeof value !== 'string') {
    return undefined;
  }
  const text = value
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069\s]+/gu, ' ');
  return text.trim() || undefined;
}

/**
 * @param {unknown} value
 * @returns {string | undefined} A normalised HTTP(S) URL without its fragment.
 */
export function readHttpUrl(value) {
  const url = isString(value, MAX_URL_LENGTH) ? parseHttpUrl(value) : null;
  return url?.href.split('#')[0];
}

/**
 * @param {unknown} value
 * @returns {string | undefined} Printable ASCII, which cannot end the header line.
 */
export function readHeaderValue(value) {
  return isString(value, MAX_HEADER_LENGTH) && /^[ -~]+$/.test(value)
    ? value
    : undefined;
}

function readMediaUrl(value) {
  const isBlob = isString(value, MAX_URL_LENGTH) && value.startsWith('blob:');
  return isBlob ? value : readHttpUrl(value);
}

function readSubtitleTrack(track) {
  const url = readHttpUrl(track?.url);
  if (!url) {
    return undefined;
  }
  const language = readText(track.language) ?? null;
  return {
    url,
    label: readText(track.label) ?? language ?? 'Subtitles',
    language,
  };
}

function readMediaReport(report) {
  const url = readMediaUrl(report?.url);
  const source = readOneOf(report?.source, SOURCE_KINDS);
  if (!url || !source) {
    return undefined;
  }
  return omitAbsentFields({
    url,
    source,
    format: readOneOf(report.format, FORMATS),
    isLoaded: readBoolean(report.isLoaded),
    hasFailed: readBoolean(report.hasFailed),
    isProtected: readBoolean(report.isProtected),
    isLive: readBoolean(report.isLive),
    hasPlayed: readBoolean(report.hasPlayed),
    isDecorative: readBoolean(report.isDecorative),
    isInMetadata: readBoolean(report.isInMetadata),
    playerId: readId(report.playerId),
    groupId: readId(report.groupId),
    childKeys: readList(report.childKeys, readUrlKey),
    title: readText(report.title),
    nearbyTitle: readText(report.nearbyTitle),
    posterUrl: readHttpUrl(report.posterUrl),
    width: readDimension(report.width),
    height: readDimension(report.height),
    displayArea: readNumber(report.displayArea, MAX_DIMENSION ** 2),
    durationSec: readNumber(report.durationSec, MAX_DURATION_SEC) || undefined,
    positionSec: readNumber(report.positionSec, MAX_DURATION_SEC),
    subtitleTracks: readList(report.subtitleTracks, readSubtitleTrack),
  });
}

function readPageMessage(message) {
  const pageId = readId(message.pageId);
  // No length limit: refusing the page would hide its videos.
  const isHttp =
    typeof message.pageUrl === 'string' && parseHttpUrl(message.pageUrl);
  if (!pageId || !isHttp) {
    return null;
  }
  return {
    type: 'page',
    pageId,
    pageUrl: message.pageUrl,
    title: readText(message.title),
    siteName: readText(message.siteName),
    imageUrl: readHttpUrl(message.imageUrl),
  };
}

/**
 * Validates a message from a page. An invalid optional field or list item is
 * dropped alone, so that a bad poster URL does not hide its video.
 *
 * @param {unknown} data
 * @returns {import('./detectionTypes.js').DetectionMessage | null} Null unless `data` is a detection message.
 */
export function parseMessage(data) {
  const message = parseJson(data, MAX_MESSAGE_LENGTH);
  switch (message?.type) {
    case 'page':
      return readPageMessage(message);
    case 'mediaFound':
      return {
        type: 'mediaFound',
        frameUrl: readHttpUrl(message.frameUrl),
        userAgent: readHeaderValue(message.userAgent),
        media: readList(message.media, readMediaReport) ?? [],
      };
    case 'mediaExcluded':
      return {
        type: 'mediaExcluded',
        urlKeys: readList(message.urlKeys, readUrlKey) ?? [],
        isPermanent: message.isPermanent === true,
      };
    default:
      return null;
  }
}

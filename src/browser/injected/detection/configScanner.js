// Finds stream URLs in scripts, attribute values and API responses.
import {getFormatFromUrl, isSegmentUrl} from '../../detection/mediaUrls.js';
import {
  describeLiteral,
  getDeclaredFormat,
  isAdLiteral,
  isSecondaryLiteral,
  isSubtitleLiteral,
} from './configContext.js';
import {resolveUrl} from './frame.js';
import {findLiterals} from './literals.js';
import {unpackScripts} from './packedScripts.js';
import {excludeMedia} from './reporter.js';

export const MAX_TEXT_LENGTH = 1024 * 1024;
const MAX_NESTING_DEPTH = 3;
const MAX_RESULT_COUNT = 150;

// In Base64, 'aHR0c' starts a URL and 'eyJ' a JSON object. The latter counts
// only as an attribute's value, since API responses are full of such tokens.
const MEDIA_HINT =
  /m3u8|mp4|webm|mpegurl|\.(mpd|m4v|mov|mkv|ogv)\b|\bhls|dash\+xml|VideoObject|aHR0c|^eyJ/i;
const BASE64_TEXT = /^(aHR0c|eyJ)[\w+/]+=*$/;
const URL_TEMPLATE = /[{}<>"\\*|]|\$\w+(%\w+)?\$|%[sd]\b/;
const FILE_NAME_KEY = /name|title|label|text|alt|accept|ext|^download$|^id$/i;
const OTHER_FILE = /\.(jpe?g|png|gif|webp|svg|vtt|srt|js|css|html?|mp3)$/i;

// Captured before `atob` is observed, so that scanning does not start a scan.
const decodeBase64 = atob.bind(window);

/** @typedef {import('../../detection/detectionTypes.js').MediaReport} MediaReport */

/**
 * A quick test that spares most text from being tokenised.
 *
 * @param {string} text
 * @returns {boolean}
 */
export function hasMediaHint(text) {
  return text.length <= MAX_TEXT_LENGTH && MEDIA_HINT.test(text);
}

function decodeValue(value) {
  try {
    if (BASE64_TEXT.test(value)) {
      return decodeBase64(value);
    }
    return /^(https?%3A|%2F|%7B)/i.test(value)
      ? decodeURIComponent(value)
      : value.replace(/&(amp|#0?38);/g, '&').replace(/&quot;/g, '"');
  } catch {
    return value;
  }
}

const isPathLike = text => /^(https?:|\.{0,2}\/)/i.test(text);

/**
 * @param {string} value A URL, possibly encoded, or a player page's URL with the media URL as a parameter.
 * @param {string} [declaredFormat]
 * @returns {{url: string, format: string} | null}
 */
export function parseMediaUrl(value, declaredFormat) {
  const text = decodeValue(value.trim());
  const isUrl =
    !URL_TEMPLATE.test(text) &&
    (isPathLike(text) ? !/\n/.test(text) : !/[\s=:]/.test(text.split('?')[0]));
  const url = isUrl ? resolveUrl(text) : null;
  if (!url || isSegmentUrl(url)) {
    return null;
  }
  const isDeclared = isPathLike(text) && !OTHER_FILE.test(url.pathname);
  const format = getFormatFromUrl(url) ?? (isDeclared && declaredFormat);
  if (format) {
    return {url: url.href, format};
  }
  const parameter = [...url.searchParams.values(), text.split('#')[1]].find(
    candidate => isPathLike(candidate) && hasMediaHint(candidate),
  );
  return parameter ? parseMediaUrl(parameter) : null;
}

function parseLiteral(literal) {
  const {key, value} = literal;
  if (!value.includes('/') && FILE_NAME_KEY.test(key)) {
    return null;
  }
  const declaredFormat = isPathLike(value) && getDeclaredFormat(literal);
  return declaredFormat || hasMediaHint(value)
    ? parseMediaUrl(value, declaredFormat)
    : null;
}

/** Strings may hold JSON, markup or a query string of their own. */
function findNestedMedia({value}, depth) {
  const text = decodeValue(value);
  const isNested = depth < MAX_NESTING_DEPTH && /["'\s=\]]/.test(text);
  return isNested ? findMediaInText(text, depth + 1) : [];
}

/**
 * Also excludes the ad clips that the text names.
 *
 * @param {string} text JSON, JavaScript, markup or plain text.
 * @param {number} [depth]
 * @returns {MediaReport[]}
 */
export function findMediaInText(text, depth = 0) {
  if (!hasMediaHint(text)) {
    return [];
  }
  const literals = findLiterals(unpackScripts(text, MAX_TEXT_LENGTH));
  const subtitleLiterals = literals
    .filter(isSubtitleLiteral)
    .slice(0, MAX_RESULT_COUNT);
  const adUrls = [];
  const reports = [];

  for (const literal of literals) {
    const media = parseLiteral(literal);
    const found = media ? [media] : findNestedMedia(literal, depth);
    if (found.length === 0 || isSecondaryLiteral(literal)) {
      continue;
    }
    if (isAdLiteral(literal)) {
      adUrls.push(...found.map(({url}) => url));
    } else if (media) {
      const isJsonLd = literal.scope.fields.get('@type') === 'VideoObject';
      reports.push({
        ...describeLiteral(literal, subtitleLiterals),
        ...media,
        source: isJsonLd ? 'metadata' : 'config',
        isInMetadata: isJsonLd || undefined,
      });
    } else {
      reports.push(...found);
    }
    if (reports.length + adUrls.length >= MAX_RESULT_COUNT) {
      break;
    }
  }
  excludeMedia(adUrls);
  return reports;
}

/**
 * @param {string} value An attribute value or a decoded string: one URL, or text that holds some.
 * @returns {MediaReport[]}
 */
export function findMediaInValue(value) {
  const media = parseMediaUrl(value);
  if (media) {
    return [{...media, source: 'config'}];
  }
  const isQueryString = /^[\w-]+=\S*$/.test(value);
  const parameterMedia = isQueryString ? parseMediaUrl(`/?${value}`) : null;
  return parameterMedia
    ? [{...parameterMedia, source: 'config'}]
    : findMediaInText(decodeValue(value));
}

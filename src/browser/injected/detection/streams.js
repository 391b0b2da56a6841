// The manifests and files that the page's own code has downloaded. One of them
// is what a `blob:` player plays.
import {
  getKeyDirectory,
  getUrlKey,
  isManifestFormat,
  isSegmentUrl,
} from '../../detection/mediaUrls.js';

import {resolveUrl} from './frame.js';
import {excludeMedia, reportMedia} from './reporter.js';

const MAX_STREAM_COUNT = 100;
const MAX_URI_COUNT = 200;
const MAX_SEGMENT_PATTERN_COUNT = 1000;
const RENDITION_URI =
  /^#EXT-X-(?:MEDIA|I-FRAME-STREAM-INF):.*?\bURI="([^"]+)"|^([^#\s].*)/gm;
// Segments with any other extension are known by their names.
const FILE_LIKE_SEGMENT_URI =
  /^#EXT-X-MAP:.*?\bURI="([^"]+)"|^([^#\s].*\.(?:mp4|m4v|webm)\b.*)/gm;
const DURATION_TOLERANCE_SEC = 1.5;

/**
 * @typedef {object} Stream
 * @property {string} url
 * @property {string} key
 * @property {string} format
 * @property {number} requestIndex
 * @property {string[]} childKeys
 * @property {number} [durationSec]
 */

/** @type {Map<string, Stream>} By URL key; variants are not included. */
const streams = new Map();
// The keys of known segments, with their numbers masked.
const segmentPatterns = new Set();
let hasMediaSource = false;

const maskNumbers = key => key.replace(/\d+/g, '0');

const listStreams = () => [...streams.values()];
const findMaster = key =>
  listStreams().find(({childKeys}) => childKeys.includes(key));

function addStream(url, requestIndex, report) {
  const key = getUrlKey(url);
  streams.delete(key);
  if (streams.size >= MAX_STREAM_COUNT) {
    streams.delete(streams.keys().next().value);
  }
  const {format, childKeys = [], durationSec} = report;
  streams.set(key, {
    url: url.href,
    key,
    format,
    requestIndex,
    childKeys,
    durationSec,
  });
  reportMedia({...report, url: url.href, source: 'network', isLoaded: true});
}

function findAll(text, pattern) {
  const groups = [];
  let match;
  while ((match = pattern.exec(text))) {
    groups.push(match[1] ?? match[2]);
  }
  return groups;
}

function findUriKeys(text, pattern, baseUrl) {
  return findAll(text, pattern)
    .slice(0, MAX_URI_COUNT)
    .map(uri => resolveUrl(uri, baseUrl))
    .filter(Boolean)
    .map(getUrlKey);
}

function addSegmentPattern(key) {
  if (segmentPatterns.size < MAX_SEGMENT_PATTERN_COUNT) {
    segmentPatterns.add(maskNumbers(key));
  }
}

/** Records that the page feeds a player through Media Source Extensions. */
export function noteMediaSource() {
  hasMediaSource = true;
}

/**
 * @param {URL} url
 * @returns {boolean} Whether `url` is a known stream or a variant of one.
 */
export function isKnownStream(url) {
  const key = getUrlKey(url);
  return streams.has(key) || findMaster(key) !== undefined;
}

/**
 * @param {import('./responses.js').Exchange} exchange
 * @param {string} text An HLS playlist.
 */
export function addPlaylist({url, finalUrl, requestIndex}, text) {
  if (text.includes('#EXT-X-STREAM-INF')) {
    const childKeys = findUriKeys(text, RENDITION_URI, finalUrl);
    childKeys.forEach(key => streams.delete(key));
    addStream(url, requestIndex, {format: 'hls', childKeys});
    return;
  }

  findUriKeys(text, FILE_LIKE_SEGMENT_URI, finalUrl).forEach(addSegmentPattern);
  const isComplete = /#EXT-X-(ENDLIST|PLAYLIST-TYPE:VOD)/.test(text);
  const durationSec = isComplete
    ? findAll(text, /^#EXTINF:([\d.]+)/gm).reduce(
        (sum, sec) => sum + Number(sec),
        0,
      )
    : undefined;
  const key = getUrlKey(url);
  const master = findMaster(key);
  const isLiveRefresh = !isComplete && streams.has(key);
  const isSubtitles = /^[^#\s].*\.(web)?vtt\b/m.test(text);
  if (master) {
    master.durationSec = durationSec;
  } else if (isSubtitles) {
    excludeMedia([url.href]);
  } else if (!isLiveRefresh) {
    addStream(url, requestIndex, {format: 'hls', durationSec});
  }
}

/**
 * @param {import('./responses.js').Exchange} exchange
 * @param {string} text A DASH manifest.
 */
export function addDashManifest({url, requestIndex}, text) {
  addStream(url, requestIndex, {
    format: 'dash',
    isLive: /type=["']dynamic/.test(text),
    isProtected: text.includes('ContentProtection'),
  });
}

/**
 * @param {URL} url A video file that the page's code requested.
 * @returns {boolean}
 */
export function isSegment(url) {
  const key = getUrlKey(url);
  const isInStream = listStreams().some(
    stream =>
      (hasMediaSource && isManifestFormat(stream.format)) ||
      (stream.format === 'dash' && key.startsWith(getKeyDirectory(stream.key))),
  );
  return (
    isInStream || isSegmentUrl(url) || segmentPatterns.has(maskNumbers(key))
  );
}

/**
 * @param {import('./responses.js').Exchange} exchange
 * @param {string} format
 */
export function addFile({url, requestIndex}, format) {
  const key = getUrlKey(url);
  const sibling = listStreams().find(
    stream =>
      stream.key !== key && maskNumbers(stream.key) === maskNumbers(key),
  );
  // Files that differ only by a number, fed to a player, are its segments.
  if (hasMediaSource && sibling) {
    addSegmentPattern(key);
    streams.delete(sibling.key);
    excludeMedia([sibling.url, url.href]);
  } else {
    addStream(url, requestIndex, {format});
  }
}

/**
 * @param {{durationSec: number, takenKeys: string[]}} player `takenKeys` belong to other players.
 * @returns {Stream[]} The streams that the player may be playing, in order of request.
 */
export function findPossibleStreams({durationSec, takenKeys}) {
  const hasSameDuration = stream =>
    Math.abs(stream.durationSec - durationSec) <= DURATION_TOLERANCE_SEC;
  const freeStreams = listStreams()
    .filter(({key}) => !takenKeys.includes(key))
    .sort((first, second) => first.requestIndex - second.requestIndex);
  const preferences = [
    hasSameDuration,
    stream => isManifestFormat(stream.format) && !stream.durationSec,
    () => true,
  ];
  return (
    preferences
      .map(isPreferred => freeStreams.filter(isPreferred))
      .find(matches => matches.length > 0) ?? []
  );
}

/**
 * @param {Stream} stream
 * @returns {boolean} False once it has turned out to be a variant or a segment.
 */
export function isCurrentStream({key}) {
  return streams.has(key);
}

// Reads a video element's sources and state.
import {
  getFormatFromType,
  getFormatFromUrl,
} from '../../detection/mediaUrls.js';
import {MAX_LIST_LENGTH} from '../../detection/protocol.js';
import {resolveUrl, toTitle} from './frame.js';

const listChildren = (video, name) =>
  Array.from(video.children).filter(child => child.localName === name);

/**
 * @param {HTMLVideoElement} video
 * @returns {string} The URL that it has selected, or is about to; '' for none.
 */
export function getActiveUrl(video) {
  // `currentSrc` lags behind `src`, and outlives a removed source.
  const isEmpty = video.networkState === HTMLMediaElement.NETWORK_EMPTY;
  const url = video.getAttribute('src')
    ? video.src
    : !isEmpty && video.currentSrc;
  if (video.srcObject) {
    // A camera or call is not a video to list; a MediaSource may wrap one.
    return video.srcObject instanceof MediaStream ? '' : 'blob:';
  }
  return resolveUrl(url)?.href ?? (url || '');
}

/**
 * @param {HTMLVideoElement} video
 * @returns {{url: string, format?: string, height?: number}[]} Its HTTP(S) sources.
 */
export function listSources(video) {
  const children = listChildren(video, 'source').map(source => ({
    url: resolveUrl(source.getAttribute('src')),
    type: source.type,
    height: parseInt(
      source.getAttribute('size') ?? source.getAttribute('res'),
      10,
    ),
  }));
  // A `src` attribute overrides the children, unless it selects one of them.
  const ownUrl = resolveUrl(video.getAttribute('src'));
  const usesChildren =
    !ownUrl || children.some(({url}) => url?.href === ownUrl.href);

  return (usesChildren ? children : [{url: ownUrl}])
    .filter(({url, type}) => url && !/^audio\/(?!.*mpegurl)/.test(type))
    .map(({url, type, height}) => ({
      url: url.href,
      format: getFormatFromType(type) ?? getFormatFromUrl(url),
      height: height || undefined,
    }));
}

/**
 * @param {HTMLVideoElement} video
 * @returns {import('../../detection/detectionTypes.js').SubtitleTrack[]}
 */
export function listSubtitleTracks(video) {
  return listChildren(video, 'track')
    .filter(({kind}) => kind === 'subtitles' || kind === 'captions')
    .map(track => ({
      url: resolveUrl(track.getAttribute('src'))?.href,
      label: toTitle(track.label),
      language: toTitle(track.srclang),
    }))
    .filter(({url}) => url)
    .slice(0, MAX_LIST_LENGTH);
}

/**
 * @param {HTMLVideoElement} video
 * @returns {string | undefined}
 */
export function getPosterUrl(video) {
  return resolveUrl(video.getAttribute('poster') ?? video.dataset.poster)?.href;
}

/**
 * @param {HTMLVideoElement} video
 * @returns {Partial<import('../../detection/detectionTypes.js').MediaReport>} The state of its active source.
 */
export function getPlaybackState(video) {
  if (video.readyState === HTMLMediaElement.HAVE_NOTHING) {
    return {hasFailed: video.error !== null};
  }
  return {
    isLoaded: true,
    hasFailed: false,
    hasPlayed: video.played.length > 0,
    width: video.videoWidth || undefined,
    height: video.videoHeight || undefined,
    durationSec: Number.isFinite(video.duration) ? video.duration : undefined,
    positionSec: isDecorative(video)
      ? undefined
      : Math.floor(video.currentTime),
  };
}

/**
 * @param {HTMLVideoElement} video
 * @returns {boolean} Whether it is a background or an animated picture.
 */
export function isDecorative(video) {
  return video.muted && video.loop && !video.controls;
}

// Tracks video elements, wherever they are, and reports what they play.
import {createId} from '../../../utils/createId.js';
import {getFileName} from '../../detection/mediaUrls.js';
import {MAX_LIST_LENGTH} from '../../detection/protocol.js';
import {
  getNearbyTitle,
  getOwnTitle,
  isInAdBreak,
  isInAdSlot,
  isRendered,
} from './elementContext.js';
import {
  isolateErrors,
  observeMethod,
  observeSetter,
  runLater,
} from './hooks.js';
import {
  getActiveUrl,
  getPlaybackState,
  getPosterUrl,
  listSources,
  listSubtitleTracks,
} from './playerDetails.js';
import {
  excludeMedia,
  reportMedia,
  withdrawDepartedMedia,
  withdrawMedia,
} from './reporter.js';
import {
  findPossibleStreams,
  isCurrentStream,
  noteMediaSource,
} from './streams.js';

const DRM_EVENTS = ['encrypted', 'waitingforkey', 'webkitneedkey'];
const MEDIA_EVENTS = [
  'loadstart',
  'loadedmetadata',
  'durationchange',
  'play',
  'pause',
  'seeked',
  'timeupdate',
  'error',
  ...DRM_EVENTS,
];
// Time for the stream behind a `blob:` to show up before it is called protected.
const BLOB_GRACE_MS = 1000;

/**
 * @typedef {object} Load One video in an element, which may play several in turn.
 * @property {string} id
 * @property {string[]} urls
 * @property {boolean} isAdBreak
 * @property {boolean} isProtected
 * @property {import('./streams.js').Stream | null} stream What a `blob:` plays.
 * @property {'unused' | 'pending' | 'unresolved'} blobState
 */

/** @type {Map<HTMLVideoElement, Load>} Elements with a source, in order of loading. */
const players = new Map();
const idByVideo = new WeakMap();
const fetchedSubtitleTracks = [];

const isBlob = url => url.startsWith('blob:');

function getLoad(video, urls) {
  const previous = players.get(video);
  if (previous?.urls.some(url => urls.includes(url))) {
    previous.urls = urls;
    return previous;
  }
  const load = {
    id: createId(),
    urls,
    isAdBreak: isInAdBreak(video),
    isProtected: false,
    stream: null,
    blobState: 'unused',
  };
  players.delete(video);
  players.set(video, load);
  if (load.isAdBreak) {
    withdrawMedia(urls);
  }
  return load;
}

/** Players that start together request their streams in the same order. */
function findStream(video) {
  const loads = [...players.values()];
  const streams = findPossibleStreams({
    durationSec: video.duration,
    takenKeys: loads.map(({stream}) => stream?.key),
  });
  const waitingLoads = loads.filter(
    load => !load.stream && load.urls.some(isBlob),
  );
  const laterCount =
    waitingLoads.length - 1 - waitingLoads.indexOf(players.get(video));
  return streams[Math.max(0, streams.length - 1 - laterCount)] ?? null;
}

function resolveBlob(video, load, blobUrl) {
  const hasData = video.readyState > 0 || load.isProtected;
  if (hasData && !(load.stream && isCurrentStream(load.stream))) {
    load.stream = null;
    load.stream = findStream(video);
  }
  if (load.stream) {
    return [{url: load.stream.url, format: load.stream.format}];
  }
  if (load.blobState === 'unused' && (hasData || video.mediaKeys)) {
    load.blobState = 'pending';
    runLater(() => {
      load.blobState = 'unresolved';
      inspectVideo(video);
    }, BLOB_GRACE_MS);
  }
  return load.blobState === 'unresolved' ? [{url: blobUrl}] : [];
}

function describePlayer(video, load) {
  if (!idByVideo.has(video)) {
    idByVideo.set(video, createId());
  }
  const ownTracks = listSubtitleTracks(video);
  const tracks =
    ownTracks.length === 0 && players.size === 1
      ? fetchedSubtitleTracks
      : ownTracks;
  return {
    source: 'element',
    playerId: idByVideo.get(video),
    groupId: load.id,
    title: getOwnTitle(video),
    nearbyTitle: getNearbyTitle(video),
    posterUrl: getPosterUrl(video),
    displayArea: displayAreas.get(video),
    isDecorative: video.muted && video.loop && !video.controls,
    isProtected: load.isProtected || undefined,
    subtitleTracks: tracks.length > 0 ? [...tracks] : undefined,
  };
}

const displayAreas = new WeakMap();
let sizeObserver = null;

// Reading the size directly would force a layout while the page loads.
function observeSize(video) {
  sizeObserver ??= new IntersectionObserver(entries =>
    entries.forEach(({target, boundingClientRect: {width, height}}) => {
      displayAreas.set(target, Math.round(width * height));
      inspectVideo(target);
    }),
  );
  sizeObserver.observe(video);
}

/** Reports the current sources and state of a video element. */
export const inspectVideo = isolateErrors(video => {
  const activeUrl = getActiveUrl(video);
  const sources = listSources(video);
  const urls = [
    ...sources.map(({url}) => url),
    ...(isBlob(activeUrl) ? [activeUrl] : []),
  ];
  if (urls.length === 0) {
    players.delete(video);
    return;
  }
  const load = getLoad(video, urls);
  const blobSources = isBlob(activeUrl)
    ? resolveBlob(video, load, activeUrl)
    : [];
  const allSources = [...sources, ...blobSources];
  if (isInAdSlot(video)) {
    excludeMedia(allSources.map(({url}) => url));
    return;
  }
  if (load.isAdBreak && isInAdBreak(video)) {
    withdrawMedia(
      load.blobState === 'unused' ? blobSources.map(({url}) => url) : [],
    );
    return;
  }
  load.isAdBreak = false;
  observeSize(video);

  const description = describePlayer(video, load);
  const isPresent = () =>
    players.get(video) === load && (isRendered(video) || !video.paused);
  for (const source of allSources) {
    const isActive = source.url === activeUrl || blobSources.includes(source);
    const state = isActive ? getPlaybackState(video) : {};
    reportMedia({...description, ...source, ...state}, isPresent);
  }
});

const handleMediaEvent = isolateErrors(({type, target}) => {
  const video = target.localName === 'source' ? target.parentNode : target;
  if (!(video instanceof HTMLVideoElement)) {
    return;
  }
  inspectVideo(video);
  if (DRM_EVENTS.includes(type)) {
    markProtected(video);
  } else if (type === 'loadstart') {
    withdrawDepartedMedia();
  }
});

function markProtected(video) {
  if (players.has(video)) {
    players.get(video).isProtected = true;
    inspectVideo(video);
  }
}

/**
 * Media events do not bubble or leave a shadow tree, but they can be captured.
 *
 * @param {EventTarget} target A window, shadow root or detached element.
 */
export function listenForMediaEvents(target) {
  MEDIA_EVENTS.forEach(type =>
    target.addEventListener(type, handleMediaEvent, true),
  );
}

/** @param {URL} url A WebVTT file that a player library downloaded to draw itself. */
export function addFetchedSubtitle(url) {
  const isNew = fetchedSubtitleTracks.every(track => track.url !== url.href);
  if (isNew && fetchedSubtitleTracks.length < MAX_LIST_LENGTH) {
    const label = getFileName(url).replace(/\.\w+$/, '');
    fetchedSubtitleTracks.push({url: url.href, label});
    [...players.keys()].forEach(video => inspectVideo(video));
  }
}

export function forgetFetchedSubtitles() {
  fetchedSubtitleTracks.length = 0;
}

export function hasPlayers() {
  return players.size > 0;
}

export function pausePlayers() {
  [...players.keys()].forEach(video => video.pause());
}

/** Lets go of elements that have left the page. A later event tracks one again. */
export function releaseRemovedPlayers() {
  [...players.keys()]
    .filter(video => !video.isConnected && video.paused)
    .forEach(video => {
      players.delete(video);
      sizeObserver?.unobserve(video);
    });
}

function trackIfVideo(element) {
  if (element instanceof HTMLVideoElement) {
    listenForMediaEvents(element);
  }
}

export function watchPlayers() {
  const trackReceiver = ({receiver}) => trackIfVideo(receiver);
  observeSetter(HTMLMediaElement.prototype, 'src', trackReceiver);
  observeMethod(HTMLMediaElement.prototype, 'load', trackReceiver);
  observeMethod(HTMLMediaElement.prototype, 'play', trackReceiver);
  observeMethod(HTMLVideoElement.prototype, 'setAttribute', trackReceiver);
  observeMethod(HTMLVideoElement.prototype, 'appendChild', trackReceiver);

  for (const name of ['MediaSource', 'ManagedMediaSource']) {
    observeMethod(window[name]?.prototype, 'addSourceBuffer', noteMediaSource);
  }
  // Asking which key systems exist is common; only a licence request is use.
  observeMethod(window.MediaKeySession?.prototype, 'generateRequest', () => {
    [...players.keys()].filter(video => video.mediaKeys).forEach(markProtected);
  });
}

// A load is one video in a video element, which may play several in turn.
import {createId} from '../../../utils/createId.js';
import {findPossibleStreams, isCurrentStream} from './streams.js';

/**
 * @typedef {object} Load
 * @property {string} id
 * @property {string[]} urls The element's alternative sources.
 * @property {string | null} deferredUrl The element's `currentSrc` while its first inspection is deferred.
 * @property {'none' | 'suspected' | 'confirmed'} adState
 * @property {boolean} isProtected
 * @property {import('./streams.js').Stream | null} stream What a `blob:` plays.
 * @property {'notStarted' | 'running' | 'over'} blobGracePeriod
 */

/** @type {Map<HTMLVideoElement, Load>} In order of loading. */
export const loadByVideo = new Map();
const playerByVideo = new WeakMap();

/** @returns {HTMLVideoElement[]} The elements that have a load. */
export const listVideos = () => [...loadByVideo.keys()];

/**
 * @param {HTMLVideoElement} video
 * @returns {{id: string, displayArea?: number}} The state that outlasts its loads.
 */
export function getPlayer(video) {
  if (!playerByVideo.has(video)) {
    playerByVideo.set(video, {id: createId()});
  }
  return playerByVideo.get(video);
}

/**
 * @param {string} url
 * @returns {boolean}
 */
export const isBlobUrl = url => url.startsWith('blob:');

/**
 * @param {HTMLVideoElement} video
 * @param {string[]} urls Its current sources.
 * @returns {{load: Load, isNew: boolean}} A change of quality continues the same load.
 */
export function updateLoad(video, urls) {
  const previous = loadByVideo.get(video);
  if (previous?.urls.some(url => urls.includes(url))) {
    previous.urls = urls;
    previous.deferredUrl = null;
    return {load: previous, isNew: false};
  }
  const load = {
    id: createId(),
    urls,
    deferredUrl: null,
    adState: 'none',
    isProtected: false,
    stream: null,
    blobGracePeriod: 'notStarted',
  };
  loadByVideo.delete(video);
  loadByVideo.set(video, load);
  return {load, isNew: true};
}

/**
 * Sets `load.stream` to the stream that its `blob:` most likely plays: the
 * latest one of the same duration that no other player has. Players that start
 * together are taken to request their streams in the same order.
 *
 * @param {Load} load
 * @param {number} durationSec
 */
export function assignStream(load, durationSec) {
  if (load.stream && isCurrentStream(load.stream)) {
    return;
  }
  load.stream = null;
  const loads = [...loadByVideo.values()];
  const streams = findPossibleStreams({
    durationSec,
    takenKeys: loads.map(({stream}) => stream?.key),
  });
  const laterWaitingCount = loads
    .slice(loads.indexOf(load) + 1)
    .filter(({stream, urls}) => !stream && urls.some(isBlobUrl)).length;
  const index = Math.max(0, streams.length - 1 - laterWaitingCount);
  load.stream = streams[index] ?? null;
}

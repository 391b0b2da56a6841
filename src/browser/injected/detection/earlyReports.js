// Lists a video while its page loads. The first full inspection compiles much
// of this script, so it is deferred to the scan that follows the load.
import {isInAdBreak, isInAdSlot} from './elementContext.js';
import {isMainFrame} from './frame.js';
import {runLater} from './hooks.js';
import {queueReport} from './outbox.js';
import {getPlaybackState} from './playerDetails.js';
import {listVideos, loadByVideo, updateLoad} from './playerLoads.js';
import {identifyPlayer, inspectVideo} from './players.js';

const MAX_DEFERRAL_MS = 1000;

let deferralTimer = 0;

const isPageLoading = () => document.readyState !== 'complete';

export function inspectDeferredVideos() {
  clearTimeout(deferralTimer);
  deferralTimer = 0;
  listVideos()
    .filter(video => loadByVideo.get(video).deferredUrl)
    .forEach(video => inspectVideo(video));
}

/**
 * Defers the inspection of an element's first load, if it needs no inspection
 * to be listed: it has an HTTP(S) URL and nothing marks it as an ad.
 *
 * @param {HTMLVideoElement} video Has just fired `loadstart`.
 */
export function deferInspectionIfPossible(video) {
  const canDefer =
    isPageLoading() &&
    isMainFrame() &&
    video.isConnected &&
    !loadByVideo.has(video) &&
    video.currentSrc.startsWith('http') &&
    !isInAdSlot(video) &&
    !isInAdBreak(video);
  if (canDefer) {
    const {load} = updateLoad(video, [video.currentSrc.split('#')[0]]);
    load.deferredUrl = video.currentSrc;
    deferralTimer ||= runLater(inspectDeferredVideos, MAX_DEFERRAL_MS);
  }
}

/**
 * @param {HTMLVideoElement} video
 * @returns {boolean}
 */
export function isInspectionDeferred(video) {
  return (
    isPageLoading() && loadByVideo.get(video)?.deferredUrl === video.currentSrc
  );
}

/** @param {HTMLVideoElement} video Its inspection is deferred. */
export function reportVideoEarly(video) {
  const load = loadByVideo.get(video);
  const [url] = load.urls;
  queueReport(url, {
    url,
    ...identifyPlayer(video, load),
    ...getPlaybackState(video),
  });
}

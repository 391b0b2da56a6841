// Reports what each video element plays.
import {getFileName, isManifestFormat} from '../../detection/mediaUrls.js';
import {MAX_LIST_LENGTH} from '../../detection/protocol.js';
import {
  getNearbyTitle,
  getOwnTitle,
  isInAdBreak,
  isInAdSlot,
  isRendered,
} from './elementContext.js';
import {isolateErrors, runLater} from './hooks.js';
import {
  getActiveUrl,
  getPlaybackState,
  getPosterUrl,
  isDecorative,
  listSources,
  listSubtitleTracks,
} from './playerDetails.js';
import {
  assignStream,
  getPlayer,
  isBlobUrl,
  listVideos,
  loadByVideo,
  updateLoad,
} from './playerLoads.js';
import {excludeMedia, reportMedia, withdrawMedia} from './reporter.js';

// Time for the stream behind a `blob:` to show up before it is called protected.
const BLOB_GRACE_MS = 1000;

const fetchedSubtitleTracks = [];
let sizeObserver = null;

function handleSizes(entries) {
  for (const {target, boundingClientRect} of entries) {
    const player = getPlayer(target);
    const displayArea = Math.round(
      boundingClientRect.width * boundingClientRect.height,
    );
    sizeObserver.unobserve(target);
    if (displayArea !== player.displayArea) {
      player.displayArea = displayArea;
      inspectVideo(target);
    }
  }
}

// Reading the size directly would force a layout while the page loads.
function requestSize(video) {
  sizeObserver ??= new IntersectionObserver(handleSizes);
  sizeObserver.observe(video);
}

/**
 * @param {HTMLVideoElement} video
 * @param {import('./playerLoads.js').Load} load
 * @returns {Partial<import('../../detection/detectionTypes.js').MediaReport>} The fields of every report of this load.
 */
export function identifyPlayer(video, load) {
  return {
    source: 'element',
    playerId: getPlayer(video).id,
    groupId: load.id,
    isDecorative: isDecorative(video),
  };
}

function describePlayer(video, load) {
  requestSize(video);
  const ownTracks = listSubtitleTracks(video);
  const usesFetchedTracks = ownTracks.length === 0 && loadByVideo.size === 1;
  const tracks = usesFetchedTracks ? [...fetchedSubtitleTracks] : ownTracks;
  return {
    ...identifyPlayer(video, load),
    title: getOwnTitle(video),
    nearbyTitle: getNearbyTitle(video),
    posterUrl: getPosterUrl(video),
    displayArea: getPlayer(video).displayArea,
    isProtected: load.isProtected || undefined,
    subtitleTracks: tracks.length > 0 ? tracks : undefined,
  };
}

/** The stream behind a `blob:`, else the `blob:` itself once the grace period is over. */
function listBlobSources(video, load, blobUrl) {
  const hasData = video.readyState > 0 || load.isProtected;
  if (hasData) {
    assignStream(load, video.duration);
  }
  if (load.stream) {
    return [{url: load.stream.url, format: load.stream.format}];
  }
  const isInUse = hasData || video.mediaKeys || !video.paused;
  if (isInUse && load.blobGracePeriod === 'notStarted') {
    load.blobGracePeriod = 'running';
    runLater(() => {
      load.blobGracePeriod = 'over';
      inspectVideo(video);
    }, BLOB_GRACE_MS);
  }
  return load.blobGracePeriod === 'over' ? [{url: blobUrl}] : [];
}

/**
 * A file that loads during an ad break is the ad if it plays during the break.
 * A stream is never judged so, since its ads may be stitched into it.
 */
function updateAdState(video, load, isNewFile) {
  if (isNewFile && isInAdBreak(video)) {
    load.adState = 'suspected';
    withdrawMedia(load.urls);
  }
  if (load.adState === 'suspected' && !isInAdBreak(video)) {
    load.adState = 'none';
  } else if (load.adState === 'suspected' && video.played.length > 0) {
    load.adState = 'confirmed';
  }
}

/** Reports the current sources and state of a video element. */
export const inspectVideo = isolateErrors(video => {
  const activeUrl = getActiveUrl(video);
  const isBlob = isBlobUrl(activeUrl);
  const ownSources = listSources(video);
  const urls = ownSources.map(({url}) => url).concat(isBlob ? activeUrl : []);
  if (urls.length === 0) {
    loadByVideo.delete(video);
    return;
  }

  const {load, isNew} = updateLoad(video, urls);
  const isFile =
    !isBlob && !ownSources.some(({format}) => isManifestFormat(format));
  updateAdState(video, load, isNew && isFile);
  const blobSources = isBlob ? listBlobSources(video, load, activeUrl) : [];
  const sources = [...ownSources, ...blobSources];
  if (isInAdSlot(video)) {
    excludeMedia(sources.map(({url}) => url));
  } else if (load.adState === 'none') {
    const description = describePlayer(video, load);
    const isPresent = () =>
      loadByVideo.get(video) === load && (!video.paused || isRendered(video));
    for (const source of sources) {
      const isActive = source.url === activeUrl || blobSources.includes(source);
      const state = isActive ? getPlaybackState(video) : {};
      reportMedia({...description, ...source, ...state}, isPresent);
    }
  }
});

/** @param {HTMLVideoElement} video Its media needs a DRM licence. */
export function markProtected(video) {
  inspectVideo(video);
  if (loadByVideo.has(video)) {
    loadByVideo.get(video).isProtected = true;
    inspectVideo(video);
  }
}

/** @param {URL} url A WebVTT file that a player library downloaded to draw itself. */
export function addFetchedSubtitle(url) {
  const isNew = fetchedSubtitleTracks.every(track => track.url !== url.href);
  if (isNew && fetchedSubtitleTracks.length < MAX_LIST_LENGTH) {
    const label = getFileName(url).replace(/\.\w+$/, '');
    fetchedSubtitleTracks.push({url: url.href, label});
    listVideos().forEach(video => inspectVideo(video));
  }
}

export function forgetFetchedSubtitles() {
  fetchedSubtitleTracks.length = 0;
}

export function pausePlayers() {
  listVideos().forEach(video => video.pause());
}

/** Lets go of elements that have left the page. A later event tracks one again. */
export function releaseRemovedPlayers() {
  listVideos()
    .filter(video => !video.isConnected && video.paused)
    .forEach(video => loadByVideo.delete(video));
}

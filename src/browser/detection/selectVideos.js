import {isSuspectedAd} from './ads.js';
import {groupCandidates, isMasterPlaylist} from './groupCandidates.js';
import {isManifestFormat} from './mediaUrls.js';
import {getSourceRank, hasStrongEvidence} from './protocol.js';

/**
 * @typedef {import('./pageMedia.js').Candidate} Candidate
 *
 * @typedef {object} Video
 * @property {Candidate} best The source to cast.
 * @property {Candidate[]} members Every source, including `best`.
 * @property {import('./pageMedia.js').FrameReport} details The members' reports, merged.
 */

// Best first: what the most TVs play.
const VIDEO_FORMATS = ['hls', 'mp4', 'webm', 'mpegTs', 'dash'];
const MIN_DURATION_SEC = 1;
const MAX_BACKGROUND_LOOP_SEC = 15;
// Ranks a stream without an element above a thumbnail-sized player.
const ASSUMED_PLAYER_AREA = 320 * 180;

/**
 * @param {Candidate} candidate
 * @returns {string | undefined} The probed format, else the reported one.
 */
export function getFormat({probe, report}) {
  return VIDEO_FORMATS.includes(probe?.format) ? probe.format : report.format;
}

/**
 * @param {Candidate} candidate
 * @returns {boolean}
 */
export function isProtected({parsedUrl, report, probe}) {
  return Boolean(!parsedUrl || report.isProtected || probe?.isProtected);
}

function isListable({report, probe}) {
  if (report.durationSec < MIN_DURATION_SEC && !report.isLive) {
    return false;
  }
  if (probe?.format === 'audio') {
    return false;
  }
  if (report.isLoaded) {
    return true;
  }
  if (probe && !probe.errorCode && VIDEO_FORMATS.includes(probe.format)) {
    // An unplayed MPEG-TS URL is almost always a segment.
    return probe.format !== 'mpegTs' || hasStrongEvidence(report);
  }
  const isRefuted =
    report.hasFailed ||
    probe?.errorCode === 'linkExpired' ||
    probe?.format === 'notMedia';
  return hasStrongEvidence(report) && !isRefuted;
}

/** Sorts by descending score, comparing the scores' items in order. Stable. */
function sortByScores(items, getScores) {
  return items
    .map(item => ({item, scores: getScores(item).map(Number)}))
    .sort(
      (first, second) =>
        second.scores
          .map((score, index) => score - first.scores[index])
          .find(difference => difference !== 0) ?? 0,
    )
    .map(({item}) => item);
}

/**
 * @param {Candidate} candidate
 * @returns {number | undefined} From the probe, the page, or a name such as `720p`.
 */
export function getHeight({probe, report, parsedUrl}) {
  const [, namedHeight] =
    /[-_./](\d{3,4})p(\d\d)?[-_./]/.exec(parsedUrl?.pathname ?? '') ?? [];
  return probe?.height ?? report.height ?? (Number(namedHeight) || undefined);
}

function getSourceScores(candidate) {
  const formatIndex = VIDEO_FORMATS.indexOf(getFormat(candidate));
  return [
    candidate.parsedUrl !== null,
    !isProtected(candidate),
    isMasterPlaylist(candidate),
    !candidate.probe?.errorCode,
    formatIndex === -1 ? -VIDEO_FORMATS.length : -formatIndex,
    getHeight(candidate) ?? 0,
    -getSourceRank(candidate.report),
  ];
}

function getProminenceScores({best, details}) {
  const isMain = ['network', 'document', 'metadata'].includes(details.source);
  return [
    !isProtected(best),
    !details.isDecorative,
    Boolean(details.hasPlayed),
    details.displayArea || (isMain ? ASSUMED_PLAYER_AREA : 0),
    -getSourceRank(details),
  ];
}

function createVideo(members) {
  const [best] = sortByScores(members.filter(isListable), getSourceScores);
  const reports = sortByScores(
    members.map(({report}) => report),
    report => [-getSourceRank(report), Boolean(report.isLoaded)],
  );
  return {best, members, details: Object.assign({}, ...reports.reverse())};
}

/** Whether `video` may be what a `blob:` player plays, fetched out of the script's sight. */
function isPossibleBlobSource(video, blobVideo) {
  const {source, playerId, frameUrl} = video.details;
  return (
    video.best.parsedUrl !== null &&
    !playerId &&
    source !== 'link' &&
    (source === 'request' || frameUrl === blobVideo.details.frameUrl)
  );
}

/** While a player streams, the files that only Android saw are its segments. */
function removeNativeSegments(videos) {
  const isStreaming = videos.some(
    ({best, details}) =>
      (!best.parsedUrl || isManifestFormat(getFormat(best))) &&
      ['element', 'network', 'request'].includes(details.source),
  );
  return videos.filter(
    ({best, details}) =>
      !isStreaming ||
      details.source !== 'request' ||
      isManifestFormat(getFormat(best)),
  );
}

function removeResolvedBlobs(videos) {
  return videos.filter(
    video =>
      video.best.parsedUrl ||
      video.details.isProtected ||
      !videos.some(other => isPossibleBlobSource(other, video)),
  );
}

/** Beside a real player, a short muted loop is a background or a hover preview. */
function removeBackgroundLoops(videos) {
  const hasPlayer = videos.some(
    ({details}) => hasStrongEvidence(details) && !details.isDecorative,
  );
  const isLong = ({best: {probe}, details}) =>
    probe?.isLive ||
    (probe?.durationSec ?? details.durationSec) > MAX_BACKGROUND_LOOP_SEC;
  return videos.filter(
    video => !hasPlayer || !video.details.isDecorative || isLong(video),
  );
}

/**
 * @param {import('./pageMedia.js').Page} page
 * @returns {Video[]} One item for each video on the page, main first.
 */
export function selectVideos(page) {
  const candidates = [...page.candidates.values()].filter(
    candidate => !isSuspectedAd(candidate),
  );
  const videos = groupCandidates(candidates)
    .map(createVideo)
    .filter(({best}) => best);
  return sortByScores(
    removeBackgroundLoops(removeResolvedBlobs(removeNativeSegments(videos))),
    getProminenceScores,
  );
}

import {shallow} from 'zustand/vanilla/shallow';
import {
  getFormat,
  getHeight,
  isProtected,
  selectVideos,
} from './selectVideos.js';
import {createVideoTitles} from './videoTitles.js';

/** @typedef {import('./detectionTypes.js').DetectedVideo} DetectedVideo */

export const MAX_ROW_COUNT = 50;
const NO_TRACKS = [];
const MIME_TYPES = ['mp4', 'webm', 'hls'];

/** Keeps the id under which any of the video's sources was listed before. */
function assignRowId({best, members}, usedIds) {
  const rowId = [
    ...members.map(member => member.rowId),
    best.id,
    `${best.id}-${usedIds.size}`,
  ].find(id => id && !usedIds.has(id));
  usedIds.add(rowId);
  members.forEach(member => {
    member.rowId = rowId;
  });
  return rowId;
}

function getPlaybackFields({best, details}) {
  const {probe, report} = best;
  const format = getFormat(best);
  const isLive = probe?.isLive || Boolean(details.isLive);
  // A master playlist's own size beats that of the variant being played.
  const size = [probe, report].find(fields => fields?.height);
  return {
    mediaUrl: report.url,
    mimeType: MIME_TYPES.includes(format) ? format : 'unknown',
    width: size?.width ?? null,
    height: getHeight(best) ?? null,
    durationSec: isLive
      ? null
      : (probe?.durationSec ?? details.durationSec ?? null),
    isLive,
    headers: best.headers,
    isProtected: isProtected(best),
    positionSec: isLive ? null : details.positionSec || null,
    subtitleTracks: details.subtitleTracks ?? NO_TRACKS,
  };
}

function reuseIfEqual(row, previousRows) {
  const previousRow = previousRows.find(({id}) => id === row.id);
  return shallow(previousRow, row) ? previousRow : row;
}

/**
 * Lists the videos of the tab's visible page. An unchanged row, and an
 * unchanged list, keep their object identity.
 *
 * @param {import('./tabPages.js').Tab} tab
 * @param {DetectedVideo[]} previousRows
 * @returns {DetectedVideo[]}
 */
export function createRows(tab, previousRows) {
  const page = tab.visiblePage;
  const videos = selectVideos(page).slice(0, MAX_ROW_COUNT);
  const titles = createVideoTitles(
    tab,
    videos.map(({best, details}) => ({...details, fileTitle: best.fileTitle})),
  );
  const usedIds = new Set();

  const rows = videos.map((video, index) => {
    const pageImageUrl = index === 0 ? page.info?.imageUrl : undefined;
    const row = {
      id: assignRowId(video, usedIds),
      tabId: tab.id,
      pageUrl: tab.url,
      title: titles[index],
      thumbnailUrl: video.details.posterUrl ?? pageImageUrl ?? null,
      ...getPlaybackFields(video),
      isPrivate: tab.isPrivate,
    };
    return reuseIfEqual(row, previousRows);
  });

  return shallow(previousRows, rows) ? previousRows : rows;
}

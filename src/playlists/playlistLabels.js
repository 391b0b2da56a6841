import {formatCount, formatTimeOfDay} from '../utils/formatText.js';
import {getDisplayHost} from '../utils/urls.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const NAME_BY_DAY_OFFSET = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

const getLocalMidnight = timeMs => new Date(timeMs).setHours(0, 0, 0, 0);

/** @returns {string} Such as `Today`, `Tomorrow` or `9 Jan`. */
export function formatDay(timeMs, nowMs) {
  const dayOffset = Math.round(
    (getLocalMidnight(timeMs) - getLocalMidnight(nowMs)) / DAY_MS,
  );
  return (
    NAME_BY_DAY_OFFSET[dayOffset] ??
    new Date(timeMs).toLocaleDateString(undefined, {
      day: 'numeric',
      month: 'short',
    })
  );
}

/** @returns {string} Such as `21:00 – 22:30` or `9:00 – 10:30 PM`. */
export function formatAirTime({start, stop}) {
  const startText = formatTimeOfDay(start);
  const stopText = formatTimeOfDay(stop);
  const [dayPeriod] = /\D*$/.exec(startText);
  const sharedLength = stopText.endsWith(dayPeriod) ? dayPeriod.length : 0;
  return `${startText.slice(0, startText.length - sharedLength)} – ${stopText}`;
}

export const getProgrammeTitle = ({title}) => title || 'Untitled programme';

/**
 * The host or file name only: the rest of a URL may hold credentials.
 *
 * @param {import('./playlistTypes.js').Playlist} playlist
 */
export function getSourceLabel({sourceType, sourceUri}) {
  return sourceType === 'url' ? getDisplayHost(sourceUri) : sourceUri;
}

/** @returns {string} Such as `Updated just now` or `Updated 3 days ago`. */
export function describeLastLoad({lastLoadedAt}, nowMs) {
  const minuteCount = Math.floor((nowMs - lastLoadedAt) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  if (hourCount >= 24) {
    return `Updated ${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
  }
  if (hourCount >= 1) {
    return `Updated ${hourCount} h ago`;
  }
  return minuteCount >= 1
    ? `Updated ${minuteCount} min ago`
    : 'Updated just now';
}

export function describeSkippedCount(skippedCount) {
  const noun = skippedCount === 1 ? 'entry' : 'entries';
  return `${skippedCount.toLocaleString('en-US')} ${noun} skipped`;
}

/**
 * @param {'Added' | 'Loaded'} verb
 * @param {import('./playlistTypes.js').Playlist} playlist
 * @returns {import('../utils/createNotices.js').Notice}
 */
export function createImportNotice(verb, {channelCount, skippedCount}) {
  return {
    message: `${verb} ${formatCount(channelCount, 'channel')}`,
    detail:
      skippedCount > 0
        ? `${describeSkippedCount(skippedCount)}. The playlist's menu lists them.`
        : null,
  };
}

import {formatCount, joinDetails} from '../../utils/formatText.js';

const FORMAT_LABELS = {mp4: 'MP4', webm: 'WebM', hls: 'HLS'};
// Nearer to either end, continuing is no better than starting over.
const MIN_CONTINUE_MARGIN_SEC = 5;

/**
 * @param {object} video A detected video.
 * @returns {string} Such as `1080p · HLS · 2 subtitles`.
 */
export function describeVideo({width, height, mimeType, subtitleTracks}) {
  // A portrait video is named by its shorter side.
  const lineCount = height && Math.min(height, width ?? height);
  return joinDetails(
    lineCount && `${lineCount}p`,
    FORMAT_LABELS[mimeType],
    subtitleTracks.length > 0 && formatCount(subtitleTracks.length, 'subtitle'),
  );
}

/**
 * @param {object} video A detected video.
 * @returns {number | null} The page player's position, when it is worth continuing from.
 */
export function getContinueSec({positionSec, durationSec, isLive}) {
  const remainingSec = (durationSec ?? Infinity) - positionSec;
  const isMidway =
    positionSec >= MIN_CONTINUE_MARGIN_SEC &&
    remainingSec >= MIN_CONTINUE_MARGIN_SEC;
  return isMidway && !isLive ? positionSec : null;
}

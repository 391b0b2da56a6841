import {GUIDE_SPAN_MS} from '../../../playlists/guide/downloadListing.js';

export const TICK_MS = 30 * 60 * 1000;
export const TICK_WIDTH = 112;
export const CHANNEL_COLUMN_WIDTH = 84;

/**
 * Maps the hours around `centerMs` to horizontal offsets. An offset is measured
 * from the right edge of the channel column.
 *
 * @param {number} centerMs
 */
export function createTimeline(centerMs) {
  const fromMs = Math.floor((centerMs - GUIDE_SPAN_MS) / TICK_MS) * TICK_MS;
  const toMs = Math.ceil((centerMs + GUIDE_SPAN_MS) / TICK_MS) * TICK_MS;
  const getOffset = timeMs => ((timeMs - fromMs) / TICK_MS) * TICK_WIDTH;
  return {
    fromMs,
    toMs,
    width: getOffset(toMs),
    tickTimes: Array.from(
      {length: (toMs - fromMs) / TICK_MS},
      (_, index) => fromMs + index * TICK_MS,
    ),
    getOffset,
  };
}

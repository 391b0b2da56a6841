import {DeliveryError} from '../DeliveryError.js';

// RFC 8216, section 6.3.3: start no nearer to the end than this.
const LIVE_EDGE_SEGMENT_COUNT = 3;
const STALL_TARGET_DURATIONS = 6;
const MIN_STALL_TIMEOUT_MS = 30_000;
const MIN_RELOAD_DELAY_MS = 500;

/** @typedef {import('../../formats/hlsMedia.js').HlsMediaPlaylist} HlsMediaPlaylist */

function waitUnlessAborted(durationMs, signal) {
  return new Promise(resolve => {
    const timer = setTimeout(finishWait, durationMs);
    signal.addEventListener('abort', finishWait);
    function finishWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
  });
}

function selectNewSegments({segments}, nextSequence) {
  // A cache may serve an old copy; only a longer step back is a restarted encoder.
  const isRestarted =
    segments.at(-1)?.sequence < nextSequence - segments.length - 1;
  return nextSequence === null || isRestarted
    ? segments.slice(-LIVE_EDGE_SEGMENT_COUNT)
    : segments.filter(({sequence}) => sequence >= nextSequence);
}

/**
 * Reads a live playlist's segments in order, from near its live edge.
 *
 * @param {() => Promise<HlsMediaPlaylist>} loadPlaylist
 * @param {AbortSignal} signal
 * @returns {() => Promise<import('../../formats/hlsMedia.js').HlsSegment | null>}
 *   Waits for the next segment. Null at the end of the stream or on abort; rejects when the stream stalls.
 */
export function followLivePlaylist(loadPlaylist, signal) {
  let playlist = null;
  let pendingSegments = [];
  let nextSequence = null;

  async function reloadPlaylist() {
    try {
      playlist = await loadPlaylist();
      pendingSegments = selectNewSegments(playlist, nextSequence);
    } catch (error) {
      // A failed reload counts as a playlist with nothing new.
      if (!playlist) {
        throw error;
      }
    }
  }

  return async function readNextSegment() {
    const startMs = Date.now();
    while (pendingSegments.length === 0) {
      if (signal.aborted || playlist?.isLive === false) {
        return null;
      }
      await reloadPlaylist();
      if (pendingSegments.length === 0 && playlist.isLive && !signal.aborted) {
        const targetMs = playlist.targetDurationSec * 1000;
        const stallTimeoutMs = Math.max(
          MIN_STALL_TIMEOUT_MS,
          STALL_TARGET_DURATIONS * targetMs,
        );
        if (Date.now() - startMs > stallTimeoutMs) {
          throw new DeliveryError(
            'streamUnreachable',
            `No new segment for ${stallTimeoutMs} ms`,
          );
        }
        const delayMs = Math.max(MIN_RELOAD_DELAY_MS, targetMs / 2);
        await waitUnlessAborted(delayMs, signal);
      }
    }
    const segment = pendingSegments.shift();
    nextSequence = segment.sequence + 1;
    return segment;
  };
}

import {getPositionSec} from '../position.js';
import {hasActiveMedia} from '../receiverStatus.js';
import {parseDidlLite} from './didlLite.js';

/**
 * @typedef {import('../receiverTypes.js').ReceiverStatus} ReceiverStatus
 * @typedef {import('./RendererClient.js').TransportSnapshot} TransportSnapshot
 */

const ACTIVE_STATES = new Map([
  ['PLAYING', 'playing'],
  ['PAUSED_PLAYBACK', 'paused'],
  ['TRANSITIONING', 'buffering'],
]);
// A stop this close to the duration is the natural end.
const END_TOLERANCE_SEC = 5;
// TVs truncate the position to whole seconds.
const POSITION_RESOLUTION_SEC = 1.25;

/**
 * @param {TransportSnapshot} snapshot
 * @returns {boolean}
 */
export function isTransportActive({transportState}) {
  return ACTIVE_STATES.has(transportState);
}

/**
 * @param {TransportSnapshot} snapshot
 * @returns {import('../receiverTypes.js').ReceiverMedia} Media that this app did not load.
 */
export function createMediaFromSnapshot({uri, metadata}) {
  return {
    url: uri,
    contentType: null,
    isLive: false,
    customData: null,
    ...parseDidlLite(metadata),
  };
}

// STOPPED stands for the natural end, the TV's own remote and a failure alike.
function getStoppedChanges(status, {hasError}) {
  const {durationSec, media} = status;
  const isAtEnd =
    durationSec !== null &&
    getPositionSec(status) >= durationSec - END_TOLERANCE_SEC;
  if (isAtEnd) {
    return {state: 'ended', positionSec: durationSec};
  }
  if (hasError) {
    return {state: 'error', errorCode: 'loadFailed'};
  }
  return {state: durationSec === null && !media.isLive ? 'ended' : 'idle'};
}

function getPositionChange(status, {transportState, positionSec}) {
  if (positionSec === null || transportState === 'TRANSITIONING') {
    return {};
  }
  const leadSec = getPositionSec(status) - positionSec;
  return leadSec >= 0 && leadSec < POSITION_RESOLUTION_SEC ? {} : {positionSec};
}

/**
 * @param {ReceiverStatus} status
 * @param {TransportSnapshot} snapshot
 * @param {import('../receiverTypes.js').LoadOptions} loadOptions Of the current media; empty when another app loaded it.
 * @returns {Partial<ReceiverStatus> | null} Null when nothing changes.
 */
export function getStatusChanges(status, snapshot, loadOptions) {
  const {kind, isLive, durationSec, isByteSeekable = true} = loadOptions;
  // TVs report a shown photo as playing, paused or stopped.
  if (kind === 'photo') {
    return status.state === 'paused' ? null : {state: 'paused'};
  }
  if (!isTransportActive(snapshot)) {
    return hasActiveMedia(status) ? getStoppedChanges(status, snapshot) : null;
  }
  // Without byte ranges, a TV can only guess the duration from what it has read.
  const isDurationReliable = !isLive && (isByteSeekable || !durationSec);
  return {
    state: ACTIVE_STATES.get(snapshot.transportState),
    ...getPositionChange(status, snapshot),
    durationSec:
      (isDurationReliable ? snapshot.durationSec : null) ?? status.durationSec,
  };
}

import {getPositionSec} from './position.js';

/**
 * @typedef {import('./receiverTypes.js').ReceiverStatus} ReceiverStatus
 * @typedef {import('./receiverTypes.js').UpcomingItem} UpcomingItem
 */

const ACTIVE_STATES = ['loading', 'playing', 'paused', 'buffering'];

/**
 * @param {import('./receiverTypes.js').ReceiverCapabilities} capabilities
 * @returns {ReceiverStatus}
 */
export function createIdleStatus(capabilities) {
  return {
    state: 'idle',
    positionSec: 0,
    measuredAtMs: Date.now(),
    durationSec: null,
    rate: 1,
    volume: 1,
    muted: false,
    media: null,
    tracks: [],
    capabilities,
    errorCode: null,
  };
}

/**
 * Applies `changes`, extrapolating the position unless they include one.
 *
 * @param {ReceiverStatus} status
 * @param {Partial<ReceiverStatus>} changes
 * @returns {ReceiverStatus}
 */
export function mergeStatus(status, changes) {
  const nowMs = Date.now();
  return {
    ...status,
    positionSec: getPositionSec(status, nowMs),
    measuredAtMs: nowMs,
    ...changes,
  };
}

/**
 * The status changes that start a load.
 *
 * @param {UpcomingItem} item
 * @returns {Partial<ReceiverStatus>}
 */
export function getLoadingChanges({url, contentType, options}) {
  return {
    state: 'loading',
    positionSec: options.startSec ?? 0,
    durationSec: options.isLive ? null : (options.durationSec ?? null),
    rate: 1,
    tracks: [],
    errorCode: null,
    media: {
      url,
      contentType,
      title: options.title ?? null,
      artUrl: options.artUrl ?? null,
      isLive: options.isLive ?? false,
      customData: options.customData ?? null,
    },
  };
}

/**
 * @param {ReceiverStatus} status
 * @returns {boolean} Whether the TV holds media that has not ended or failed.
 */
export function hasActiveMedia(status) {
  return ACTIVE_STATES.includes(status.state);
}

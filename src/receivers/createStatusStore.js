import {createIdleStatus, mergeStatus} from './receiverStatus.js';

/**
 * @typedef {import('./receiverTypes.js').ReceiverStatus} ReceiverStatus
 * @typedef {{get: () => ReceiverStatus, update: (changes: Partial<ReceiverStatus>) => void}} StatusStore
 */

/**
 * Holds the complete status of one connection.
 *
 * @param {import('./receiverTypes.js').ReceiverCapabilities} capabilities
 * @param {(status: ReceiverStatus) => void} onStatus
 * @returns {StatusStore}
 */
export function createStatusStore(capabilities, onStatus) {
  let status = createIdleStatus(capabilities);
  return {
    get: () => status,
    update(changes) {
      status = mergeStatus(status, changes);
      onStatus(status);
    },
  };
}

import {ReceiverError} from './ReceiverError.js';

export const DEFAULT_TIMEOUTS = {
  /** For the TV to accept a connection, a load or a command. */
  acceptMs: 10_000,
  /** For an accepted connection or load to complete, from its start. */
  completeMs: 45_000,
  /** For a TV to answer at an address that the viewer typed. */
  lookupMs: 4000,
  heartbeatIntervalMs: 5000,
  castPollIntervalMs: 5000,
  dlnaPollIntervalMs: 1000,
  /** The poll interval while a DLNA TV is changing state. */
  dlnaTransitionPollIntervalMs: 250,
  /** For a DLNA action whose answer a status can do without. */
  dlnaOptionalActionMs: 2000,
  ssdpSearchIntervalMs: 3000,
};

/** @typedef {typeof DEFAULT_TIMEOUTS} Timeouts */

/**
 * Rejects with `timeout` after `acceptMs`, or after `completeMs` when
 * `isAccepted` returns true at that moment.
 *
 * @template Result
 * @param {Promise<Result>} promise
 * @param {{operation: string, acceptMs: number, completeMs?: number, isAccepted?: () => boolean}} options
 * @returns {Promise<Result>}
 */
export function enforceTimeout(
  promise,
  {operation, acceptMs, completeMs, isAccepted},
) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const rejectAt = elapsedMs =>
      reject(
        new ReceiverError(
          'timeout',
          `${operation} timed out after ${elapsedMs} ms`,
        ),
      );
    timer = setTimeout(() => {
      if (isAccepted?.()) {
        timer = setTimeout(() => rejectAt(completeMs), completeMs - acceptMs);
      } else {
        rejectAt(acceptMs);
      }
    }, acceptMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/**
 * @typedef {'unreachable' | 'timeout' | 'launchFailed' | 'notPlaying' | 'notConnected' | 'protocolError'
 *   | 'loadFailed' | 'unsupportedFormat' | 'mediaNetworkError' | 'cancelled' | 'commandRejected'} ReceiverErrorCode
 */

/** A failed `CastReceiver` call. `cancelled` means that a later call replaced it. */
export class ReceiverError extends Error {
  /**
   * @param {ReceiverErrorCode} code
   * @param {string} message
   * @param {{cause?: unknown}} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'ReceiverError';
    this.code = code;
  }
}

/** Why media cannot reach the TV. */
export class DeliveryError extends Error {
  /**
   * @param {import('../casting/delivery/deliveryTypes.js').DeliveryErrorCode} code
   * @param {string} message
   * @param {{cause?: unknown, httpStatus?: number}} [options] `httpStatus` is what the media server answers.
   */
  constructor(code, message, {cause, httpStatus = 502} = {}) {
    super(message, {cause});
    this.name = 'DeliveryError';
    this.code = code;
    this.httpStatus = httpStatus;
  }
}

/** Input that a playlist or guide parser refuses. */
export class FormatError extends Error {
  /**
   * @param {string} code The cause; each parser documents its codes.
   * @param {string} message
   */
  constructor(code, message) {
    super(message);
    this.name = 'FormatError';
    this.code = code;
  }
}

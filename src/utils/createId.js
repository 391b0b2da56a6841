/**
 * Creates a record id that is unique on this phone. Not for secrets.
 *
 * @returns {string}
 */
export function createId() {
  return Date.now().toString(36) + Math.random().toString(36).slice(2, 12);
}

/**
 * @param {string} color `#RRGGBB`.
 * @param {number} opacity 0 to 1.
 * @returns {string} `#RRGGBBAA`.
 */
export function addOpacity(color, opacity) {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}

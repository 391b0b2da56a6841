/**
 * Extrapolates the playback position, since a TV does not push it.
 *
 * @param {{state: string, positionSec: number, measuredAtMs: number, rate: number, durationSec: number | null}} status
 * @param {number} [nowMs]
 * @returns {number}
 */
export function getPositionSec(status, nowMs = Date.now()) {
  if (status.state !== 'playing') {
    return status.positionSec;
  }
  const elapsedSec = Math.max(0, nowMs - status.measuredAtMs) / 1000;
  return Math.min(
    status.positionSec + elapsedSec * status.rate,
    status.durationSec ?? Infinity,
  );
}

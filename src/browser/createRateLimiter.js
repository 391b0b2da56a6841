/**
 * A token bucket.
 *
 * @param {{burstCount: number, countPerSec: number}} limits
 * @returns {() => boolean} Takes a token; false when none is left.
 */
export function createRateLimiter({burstCount, countPerSec}) {
  let tokenCount = burstCount;
  let refilledAtMs = Date.now();

  return function takeToken() {
    const nowMs = Date.now();
    const elapsedSec = Math.max(0, nowMs - refilledAtMs) / 1000;
    tokenCount = Math.min(burstCount, tokenCount + elapsedSec * countPerSec);
    refilledAtMs = nowMs;
    if (tokenCount < 1) {
      return false;
    }
    tokenCount -= 1;
    return true;
  };
}

const DEFAULT_SLICE_MS = 12;

/**
 * @param {number} durationMs
 * @returns {Promise<void>}
 */
export function sleep(durationMs) {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Keeps a long loop from blocking the JavaScript thread. Await the returned
 * function between batches: it yields to the event loop once per time slice.
 *
 * @param {number} [sliceMs] A slice and one batch together stay under 50 ms.
 * @returns {() => Promise<void>}
 */
export function createTimeSlicer(sliceMs = DEFAULT_SLICE_MS) {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= sliceMs) {
      await sleep(0);
      sliceStartMs = Date.now();
    }
  };
}

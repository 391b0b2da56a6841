const TIME_SLICE_MS = 12;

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
 * @returns {() => Promise<void>}
 */
export function createTimeSlicer() {
  let sliceStartMs = Date.now();
  return async function yieldIfDue() {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      await sleep(0);
      sliceStartMs = Date.now();
    }
  };
}

/**
 * Wraps `task` so that runs never overlap. Calls made during a run cause one
 * more run after it, so `task` must read the latest state itself.
 *
 * @param {() => Promise<void>} task Must not reject.
 * @returns {() => Promise<void>} Resolves when no run is left.
 */
export function coalesceRuns(task) {
  let isRequested = false;
  let activeRuns = null;

  async function runUntilIdle() {
    // Lets every change of the current call stack land before the first run.
    await null;
    while (isRequested) {
      isRequested = false;
      await task();
    }
    activeRuns = null;
  }

  return function requestRun() {
    isRequested = true;
    activeRuns ??= runUntilIdle();
    return activeRuns;
  };
}

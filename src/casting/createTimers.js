/**
 * Timers that `dispose` clears together.
 *
 * @typedef {ReturnType<typeof createTimers>} Timers
 */
export function createTimers() {
  const timerIds = new Set();
  let isDisposed = false;

  /** @returns {() => void} Cancels the timer. */
  function schedule(callback, delayMs) {
    const timerId = isDisposed ? null : setTimeout(runCallback, delayMs);
    function cancel() {
      clearTimeout(timerId);
      timerIds.delete(timerId);
    }
    function runCallback() {
      cancel();
      callback();
    }
    timerIds.add(timerId);
    return cancel;
  }

  return {
    wait: delayMs => new Promise(resolve => schedule(resolve, delayMs)),

    /** A timer with at most one pending call: `start` replaces it. */
    createTimer(callback) {
      let cancelPending = null;
      const timer = {
        isPending: () => cancelPending !== null,
        cancel() {
          cancelPending?.();
          cancelPending = null;
        },
        start(delayMs) {
          timer.cancel();
          cancelPending = schedule(() => {
            cancelPending = null;
            callback();
          }, delayMs);
        },
      };
      return timer;
    },

    dispose() {
      isDisposed = true;
      timerIds.forEach(timerId => clearTimeout(timerId));
    },
  };
}

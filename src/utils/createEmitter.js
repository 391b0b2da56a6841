/**
 * A single-event emitter.
 *
 * @template Event
 * @returns {{subscribe: (listener: (event: Event) => void) => () => void, emit: (event: Event) => void}}
 */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(event) {
      [...listeners].forEach(listener => listener(event));
    },
  };
}

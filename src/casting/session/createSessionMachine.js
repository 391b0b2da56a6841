import {createEmitter} from '../../utils/createEmitter.js';
import {INITIAL_STATE} from './sessionState.js';
import {TRANSITIONS} from './sessionTransitions.js';

/**
 * @typedef {import('./sessionState.js').MachineState} MachineState
 * @typedef {{event: {type: string, nowMs: number}, state: MachineState, previous: MachineState}} Transition
 * @typedef {ReturnType<typeof createSessionMachine>} SessionMachine
 */

/**
 * Holds the session state, which changes only through `TRANSITIONS`. An event
 * that a listener dispatches applies at once, and every listener still sees
 * the transitions in order.
 */
export function createSessionMachine() {
  const emitter = createEmitter();
  const undeliveredTransitions = [];
  let state = INITIAL_STATE;
  let isDelivering = false;
  let isDisposed = false;

  function deliverTransitions() {
    isDelivering = true;
    try {
      while (undeliveredTransitions.length > 0) {
        emitter.emit(undeliveredTransitions.shift());
      }
    } finally {
      isDelivering = false;
    }
  }

  return {
    getState: () => state,

    /** @type {(listener: (transition: Transition) => void) => () => void} */
    subscribe: emitter.subscribe,

    /**
     * @param {keyof typeof TRANSITIONS} type Ignored unless the current link accepts it.
     * @param {object} [payload]
     */
    dispatch(type, payload) {
      const {from, apply} = TRANSITIONS[type];
      if (isDisposed || (from && !from.includes(state.link))) {
        return;
      }
      const event = {type, nowMs: Date.now(), ...payload};
      const previous = state;
      state = {...previous, ...apply(previous, event)};
      undeliveredTransitions.push({event, state, previous});
      if (!isDelivering) {
        deliverTransitions();
      }
    },

    /** @param {(state: MachineState) => boolean} predicate */
    async waitUntil(predicate) {
      while (!predicate(state)) {
        await new Promise(resolve => {
          const unsubscribe = emitter.subscribe(() => {
            unsubscribe();
            resolve();
          });
        });
      }
    },

    /** Makes every reply that is still awaited a late one. */
    dispose() {
      isDisposed = true;
      state = {...INITIAL_STATE, connectionNumber: -1};
    },
  };
}

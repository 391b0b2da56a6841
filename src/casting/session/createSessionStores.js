import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {isServedByPhone, selectPositionSec} from './sessionState.js';

function selectDisplayState({link, phase, connectError}) {
  if (link === 'connecting') {
    return 'connecting';
  }
  return link === 'closed' && connectError ? 'error' : phase;
}

/** The read side of the session for screens: `store` and `positionStore`. */
export function createSessionStores({machine, clock, queue}) {
  /** @returns {import('../castingTypes.js').SessionState} */
  function selectSessionState(previous) {
    const state = machine.getState();
    const isChannel =
      Boolean(state.item?.channel) && !queue.isQueued(state.item);
    return {
      state: selectDisplayState(state),
      receiver: state.receiver,
      connectingReceiverId: state.connectingReceiverId,
      isAwaitingApproval: state.isAwaitingApproval,
      connectError: state.connectError,
      capabilities: shallow(previous?.capabilities, state.capabilities)
        ? previous.capabilities
        : state.capabilities,
      item: state.item,
      pendingItem: state.pendingRequest?.item ?? null,
      isLive: state.isLive,
      durationSec: state.durationSec,
      volume: state.volume,
      muted: state.muted,
      speed: state.speed,
      hasNext: isChannel || queue.getNextItem() !== null,
      hasPrevious: isChannel || queue.getPreviousItem() !== null,
      isServedByPhone: isServedByPhone(state),
      error: state.error,
    };
  }

  const store = createStore(() => selectSessionState(null));
  const positionStore = createStore(() => ({positionSec: 0}));

  function updatePosition() {
    const state = machine.getState();
    const positionSec =
      state.item?.kind === 'photo' ? 0 : selectPositionSec(state);
    if (positionSec !== positionStore.getState().positionSec) {
      positionStore.setState({positionSec});
    }
  }

  function updateStores() {
    const sessionState = selectSessionState(store.getState());
    updatePosition();
    if (!shallow(sessionState, store.getState())) {
      store.setState(sessionState);
    }
  }

  const unsubscribers = [
    machine.subscribe(updateStores),
    queue.store.subscribe(updateStores),
    clock.subscribeToTicks(updatePosition),
  ];

  return {
    store,
    positionStore,
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

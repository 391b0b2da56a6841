import {createStore} from 'zustand/vanilla';

const STOP_DELAY_MS = 5000;
const OFF = {sleepAt: null, sleepEndOfItem: false};

/** Pauses the TV at the chosen time or at the end of the item, then ends the session. */
export function createSleepTimer({
  machine,
  clock,
  connection,
  controls,
  timers,
}) {
  const store = createStore(() => OFF);
  const stopTimer = timers.createTimer(() =>
    connection.close('user', {shouldStop: true}),
  );
  const countdownTimer = timers.createTimer(fireIfDue);

  function fireIfDue() {
    const {sleepAt} = store.getState();
    const isDue = sleepAt !== null && Date.now() >= sleepAt;
    // An overdue timer waits for the link, or the TV would play on.
    if (isDue && machine.getState().link === 'open' && !stopTimer.isPending()) {
      controls.pause();
      stopTimer.start(STOP_DELAY_MS);
    }
  }

  function setState(state) {
    stopTimer.cancel();
    countdownTimer.cancel();
    store.setState(state);
    if (state.sleepAt !== null) {
      countdownTimer.start(state.sleepAt - Date.now());
    }
  }

  const cancel = () => setState(OFF);

  function handleTransition({event, state}) {
    const isViewerAwake =
      (event.type === 'controlChanged' && event.value === 'playing') ||
      (event.type === 'itemRequested' && event.request.direction !== 'next');
    if (state.link === 'closed') {
      // A pending request means that playback is moving to another TV.
      if (!state.pendingRequest) {
        cancel();
      }
    } else if (stopTimer.isPending() && isViewerAwake) {
      cancel();
    } else if (
      store.getState().sleepEndOfItem &&
      ['itemEnded', 'itemFailed'].includes(event.type)
    ) {
      stopTimer.start(STOP_DELAY_MS);
    }
  }

  const unsubscribers = [
    machine.subscribe(handleTransition),
    clock.subscribeToTicks(fireIfDue),
  ];

  return {
    store,
    actions: {
      startCountdown: minutes =>
        setState({...OFF, sleepAt: Date.now() + minutes * 60_000}),
      startUntilItemEnd: () => setState({...OFF, sleepEndOfItem: true}),
      cancel,
    },
    restoreState: setState,
    /** Whether nothing may play after the current item. */
    isLastItem: () => store.getState().sleepEndOfItem || stopTimer.isPending(),
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

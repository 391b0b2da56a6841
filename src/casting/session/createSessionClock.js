import {createEmitter} from '../../utils/createEmitter.js';
import {hasSession} from './sessionState.js';

const TICK_INTERVAL_MS = 500;
// A TV drops a sender that has been silent for about this long.
const MIN_SUSPENSION_MS = 15_000;

/**
 * Ticks during a session. A long gap between two ticks means that the OS
 * suspended the app, so what it knows about the TV is out of date.
 */
export function createSessionClock({machine, platform, timers}) {
  const ticks = createEmitter();
  const suspensions = createEmitter();
  const timer = timers.createTimer(handleTick);
  let lastTickMs = 0;

  function scheduleTick() {
    lastTickMs = Date.now();
    timer.start(TICK_INTERVAL_MS);
  }

  function handleTick() {
    if (Date.now() - lastTickMs > MIN_SUSPENSION_MS) {
      suspensions.emit();
    }
    scheduleTick();
    ticks.emit();
  }

  const unsubscribers = [
    machine.subscribe(() => {
      if (!hasSession(machine.getState())) {
        timer.cancel();
      } else if (!timer.isPending()) {
        scheduleTick();
      }
    }),
    platform.appState.subscribe(state => {
      if (state === 'active' && timer.isPending()) {
        handleTick();
      }
    }),
  ];

  return {
    subscribeToTicks: ticks.subscribe,
    subscribeToSuspensions: suspensions.subscribe,
    getLastAwakeMs: () => lastTickMs,
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

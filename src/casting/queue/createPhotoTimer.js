import {isSettled} from '../session/sessionState.js';

/** Ends a photo from Up Next after the slideshow interval, since a TV never does. */
export function createPhotoTimer({machine, queue, settings, timers}) {
  const timer = timers.createTimer(() => machine.dispatch('itemEnded'));

  function updateTimer() {
    const state = machine.getState();
    const isQueuedPhotoShown =
      isSettled(state) &&
      state.phase === 'playing' &&
      state.item.kind === 'photo' &&
      queue.isQueued(state.item);
    if (!isQueuedPhotoShown) {
      timer.cancel();
    } else if (!timer.isPending()) {
      timer.start(settings.store.getState().slideshowSec * 1000);
    }
  }

  return {dispose: machine.subscribe(updateTimer)};
}

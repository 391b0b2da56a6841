import {coalesceRuns} from '../coalesceRuns.js';
import {isActive} from '../session/sessionState.js';

const SKIP_SEC = 10;

function listActions({item, phase, isLive}) {
  if (item.kind === 'photo') {
    return ['stop'];
  }
  const toggle = phase === 'paused' ? 'play' : 'pause';
  return isLive
    ? [toggle, 'stop']
    : ['skipBack', toggle, 'skipForward', 'stop'];
}

/**
 * The notification with playback controls. On Android it carries the foreground
 * service, which cannot start from the background, so it stays up from one
 * queue item to the next.
 */
export function createPlaybackNotification({
  machine,
  platform,
  itemLock,
  sleepTimer,
  controls,
  stopCasting,
}) {
  const {notifications, appState} = platform;
  let shownJson = 'null';

  /** @returns {import('../../platform/platformTypes.js').PlaybackNotification | null} */
  function describePlayback() {
    const state = machine.getState();
    const {item, receiver} = state;
    // The sleep timer still has to end the session after the last item.
    if (!isActive(state) && !(item && sleepTimer.isLastItem())) {
      return null;
    }
    const isHidden = item.isPrivate || itemLock.isItemLocked(item);
    const destination = `Casting to ${receiver.friendlyName}`;
    return {
      title: isHidden ? 'Beamlet' : item.title,
      body:
        !isHidden && item.artist
          ? `${item.artist} · ${destination}`
          : destination,
      artUrl: isHidden ? null : item.artUrl,
      actions: listActions(state),
    };
  }

  const requestUpdate = coalesceRuns(async () => {
    const playback = describePlayback();
    const json = JSON.stringify(playback);
    if (json === shownJson) {
      return;
    }
    shownJson = json;
    try {
      await (playback
        ? notifications.showPlayback(playback)
        : notifications.hidePlayback());
    } catch {
      // The TV plays without it. The next return to the foreground tries again.
    }
  });

  const handlers = {
    play: controls.play,
    pause: controls.pause,
    skipBack: () => controls.skip(-SKIP_SEC),
    skipForward: () => controls.skip(SKIP_SEC),
    stop: stopCasting,
  };

  const unsubscribers = [
    machine.subscribe(requestUpdate),
    itemLock.store.subscribe(requestUpdate),
    sleepTimer.store.subscribe(requestUpdate),
    notifications.subscribeToActions(action => handlers[action]()),
    appState.subscribe(state => {
      if (state === 'active' && shownJson !== 'null') {
        shownJson = '';
        requestUpdate();
      }
    }),
  ];

  return {dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe())};
}

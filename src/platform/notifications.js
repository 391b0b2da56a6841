import notifee, {EventType} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createEmitter} from '../utils/createEmitter.js';
import {createForegroundService} from './foregroundService.js';
import {createMediaControls} from './mediaControls.js';
import {
  ACTION_TITLES,
  ANDROID_CHANNEL,
  createIosCategory,
  createIosNotification,
} from './notificationContent.js';

function createAndroidPresenter({appState, onAction}) {
  const service = createForegroundService({appState});
  const controls = createMediaControls({onAction});
  return {
    async show(playback) {
      await notifee.createChannel(ANDROID_CHANNEL);
      await service.start();
      controls.show(playback);
    },
    async hide() {
      controls.hide();
      await service.stop();
      await notifee.cancelDisplayedNotifications();
    },
  };
}

const iosPresenter = {
  async show(playback) {
    await notifee.setNotificationCategories([createIosCategory(playback)]);
    await notifee.displayNotification(createIosNotification(playback));
  },
  hide: () => notifee.cancelDisplayedNotifications(),
};

function createActionEmitter() {
  const emitter = createEmitter();
  async function handleEvent({type, detail}) {
    const action = detail.pressAction?.id;
    if (type === EventType.ACTION_PRESS && action in ACTION_TITLES) {
      emitter.emit(action);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  return emitter;
}

/**
 * @param {{appState: import('./platformTypes.js').Platform['appState']}} dependencies
 * @returns {import('./platformTypes.js').Notifications}
 */
export function createNotifications({appState}) {
  const actionEmitter = createActionEmitter();
  const presenter =
    Platform.OS === 'android'
      ? createAndroidPresenter({appState, onAction: actionEmitter.emit})
      : iosPresenter;
  let playback = null;
  let isStale = false;
  let lastUpdate = Promise.resolve();
  let hasRequestedPermission = false;

  // Not awaited: the service runs without the permission, and the prompt can
  // stay open for any time.
  function requestPermissionOnce() {
    if (!hasRequestedPermission && appState.getState() === 'active') {
      hasRequestedPermission = true;
      notifee
        .requestPermission({alert: true, badge: false, sound: false})
        .then(scheduleUpdate, scheduleUpdate);
    }
  }

  async function applyLatestState() {
    if (!isStale) {
      return;
    }
    isStale = false;
    if (!playback) {
      await presenter.hide();
      return;
    }
    try {
      await presenter.show(playback);
    } finally {
      // After `show`, because the prompt puts the app in the background.
      requestPermissionOnce();
    }
  }

  // Updates run one at a time, and each applies the latest state. notifee
  // rejects when notifications are denied, which must not affect casting.
  function scheduleUpdate() {
    isStale = true;
    lastUpdate = lastUpdate.then(applyLatestState).catch(() => {});
    return lastUpdate;
  }

  function setPlayback(nextPlayback) {
    playback = nextPlayback;
    return scheduleUpdate();
  }

  // Starts a service that could not start from the background, and restores a
  // notification that iOS removed when an action was pressed.
  appState.subscribe(state => {
    if (state === 'active' && playback) {
      scheduleUpdate();
    }
  });

  // Removes what a terminated process left behind.
  scheduleUpdate();

  return {
    showPlayback: setPlayback,
    hidePlayback: () => setPlayback(null),
    subscribeToActions: actionEmitter.subscribe,
  };
}

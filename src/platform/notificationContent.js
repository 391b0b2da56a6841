import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

const PLAYBACK_ID = 'playback';

export const ACTION_TITLES = {
  play: 'Play',
  pause: 'Pause',
  skipBack: '−10 s',
  skipForward: '+10 s',
  stop: 'Stop casting',
};

export const ANDROID_CHANNEL = {
  id: 'playback',
  name: 'Playback controls',
  importance: AndroidImportance.LOW,
  visibility: AndroidVisibility.PUBLIC,
  badge: false,
  vibration: false,
};

const ANDROID_OPTIONS = {
  channelId: ANDROID_CHANNEL.id,
  smallIcon: 'ic_notification',
};

/** The notification that Android requires of a foreground service. */
export const SERVICE_NOTIFICATION = {
  id: PLAYBACK_ID,
  title: 'Casting to your TV',
  body: 'Beamlet keeps it playing while you use other apps.',
  android: {
    ...ANDROID_OPTIONS,
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
    ],
    category: AndroidCategory.SERVICE,
    // The lock screen shows the media controls instead.
    visibility: AndroidVisibility.SECRET,
    color: '#D5335E',
    ongoing: true,
    autoCancel: false,
    pressAction: {id: 'default'},
    actions: [{title: ACTION_TITLES.stop, pressAction: {id: 'stop'}}],
  },
};

/**
 * @param {import('./platformTypes.js').PlaybackNotification} playback
 * @returns {object} The `ControlsContent` of modules/media-controls.
 */
export function createControlsContent({title, body, actions}) {
  return {
    ...ANDROID_OPTIONS,
    title,
    body,
    actions: actions.map(id => ({id, title: ACTION_TITLES[id]})),
  };
}

/**
 * A suspended app has no connection to the TV, so each action opens the app.
 *
 * @param {import('./platformTypes.js').PlaybackNotification} playback
 */
export function createIosCategory({actions}) {
  return {
    id: PLAYBACK_ID,
    actions: actions.map(id => ({
      id,
      title: ACTION_TITLES[id],
      foreground: true,
    })),
  };
}

/** @param {import('./platformTypes.js').PlaybackNotification} playback */
export function createIosNotification({title, body}) {
  return {
    id: PLAYBACK_ID,
    title,
    body,
    ios: {
      categoryId: PLAYBACK_ID,
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        badge: false,
        sound: false,
      },
    },
  };
}

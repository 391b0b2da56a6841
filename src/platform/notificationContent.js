import {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

export const PLAYBACK_ID = 'playback';
export const OVERFLOW_ID = 'playback-overflow';

// Android shows three actions, and notifee has no MediaStyle to raise that.
const MAX_ANDROID_ACTIONS = 3;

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
  importance: AndroidImportance.DEFAULT,
  visibility: AndroidVisibility.PUBLIC,
  badge: false,
  vibration: false,
};

// On Android, notifee parses the title and body as HTML.
const escapeHtml = text =>
  text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

const createAndroidOptions = actions => ({
  channelId: ANDROID_CHANNEL.id,
  category: AndroidCategory.TRANSPORT,
  visibility: AndroidVisibility.PUBLIC,
  smallIcon: 'ic_notification',
  color: '#D5335E',
  autoCancel: false,
  onlyAlertOnce: true,
  pressAction: {id: 'default'},
  actions: actions.map(id => ({title: ACTION_TITLES[id], pressAction: {id}})),
});

/**
 * @param {import('./platformTypes.js').PlaybackNotification} playback
 * @param {{asForegroundService: boolean}} options
 */
export function createAndroidNotification(playback, {asForegroundService}) {
  const {title, body, artUrl, actions} = playback;
  return {
    id: PLAYBACK_ID,
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      ...createAndroidOptions(actions.slice(0, MAX_ANDROID_ACTIONS)),
      ...(artUrl ? {largeIcon: artUrl} : {}),
      asForegroundService,
      ongoing: asForegroundService,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
      ],
    },
  };
}

/**
 * @param {import('./platformTypes.js').PlaybackNotification} playback
 * @returns {object | null} A second notification for the actions that do not
 *   fit the first, or null when all fit.
 */
export function createAndroidOverflowNotification({body, actions}) {
  const overflowActions = actions.slice(MAX_ANDROID_ACTIONS);
  if (overflowActions.length === 0) {
    return null;
  }
  return {
    id: OVERFLOW_ID,
    title: escapeHtml(body),
    android: createAndroidOptions(overflowActions),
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

import {createStore} from 'zustand/vanilla';
import {sleep} from '../../src/utils/timing.js';

jest.mock('react-native', () => require('./support/fakeReactNative.js'));
jest.mock(
  'react-native/Libraries/vendor/emitter/EventEmitter',
  () => require('./support/fakeReactNative.js').NativeEventEmitter,
);

const SERVICE_TASK = 'app.notifee.foreground-service-headless-task';
const EVENT_TASK = 'app.notifee.notification-event';
const ACTION_PRESS = 2;
const PLAYBACK = {
  title: 'Big wave',
  body: 'Playing on Living room',
  artUrl: 'https://video.example/poster.jpg',
  actions: ['skipBack', 'pause', 'skipForward', 'stop'],
};

/** Loads the adapter and the real notifee, which reads the OS at import. */
function setUpNotifications({os = 'android', initialAppState = 'active'} = {}) {
  jest.resetModules();
  const {Platform, NativeModules, headlessTasks} = require('react-native');
  Platform.OS = os;
  const {createNotifications} = require('../../src/platform/notifications.js');
  const native = NativeModules.NotifeeApiModule;
  const appState = createStore(() => initialAppState);
  const listDisplayed = (id = 'playback') =>
    native.displayNotification.mock.calls
      .map(([notification]) => notification)
      .filter(notification => notification.id === id);
  const notifications = createNotifications({appState});
  return {notifications, native, appState, headlessTasks, listDisplayed};
}

const getActionIds = ({android}) =>
  android.actions.map(({pressAction}) => pressAction.id);

const isSettled = promise =>
  Promise.race([promise.then(() => true), sleep(0).then(() => false)]);

describe('the foreground service on Android', () => {
  test('starts as connectedDevice before the art is downloaded', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showPlayback(PLAYBACK);

    const [first, second] = listDisplayed().map(({android}) => android);
    expect(first).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [16],
    });
    expect([first.largeIcon, second.largeIcon]).toEqual([
      undefined,
      PLAYBACK.artUrl,
    ]);
  });

  test('waits for the foreground when shown from the background', async () => {
    const {notifications, appState, listDisplayed} = setUpNotifications({
      initialAppState: 'background',
    });

    await notifications.showPlayback(PLAYBACK);
    expect(listDisplayed().at(-1).android.asForegroundService).toBe(false);

    appState.setState('active');
    await sleep(0);
    expect(listDisplayed().at(-1).android.asForegroundService).toBe(true);
  });

  test('stays a service when updated from the background', async () => {
    const {notifications, appState, listDisplayed} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);

    appState.setState('background');
    await notifications.showPlayback({...PLAYBACK, title: 'Next'});

    expect(listDisplayed().at(-1)).toMatchObject({
      title: 'Next',
      android: {asForegroundService: true},
    });
  });

  test('shows a plain notification when Android refuses the start', async () => {
    const {notifications, native, listDisplayed} = setUpNotifications();
    native.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

    await notifications.showPlayback(PLAYBACK);

    expect(listDisplayed()[1].android.asForegroundService).toBe(false);
  });

  test('keeps its task pending until playback is hidden', async () => {
    const {notifications, native, headlessTasks} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);
    const task = headlessTasks[SERVICE_TASK]({});
    expect(await isSettled(task)).toBe(false);

    await notifications.hidePlayback();

    expect(await isSettled(task)).toBe(true);
    expect(native.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('ends a task that starts after playback was hidden', async () => {
    const {notifications, headlessTasks} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);
    await notifications.hidePlayback();

    expect(await isSettled(headlessTasks[SERVICE_TASK]({}))).toBe(true);
  });

  test('does not start when playback is hidden at once', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    notifications.showPlayback(PLAYBACK);
    await notifications.hidePlayback();

    expect(listDisplayed()).toEqual([]);
  });
});

describe('the notification on Android', () => {
  test('moves a fourth action to a second notification', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showPlayback(PLAYBACK);

    expect([
      getActionIds(listDisplayed().at(-1)),
      getActionIds(listDisplayed('playback-overflow').at(-1)),
    ]).toEqual([['skipBack', 'pause', 'skipForward'], ['stop']]);
  });

  test('is a single notification with two actions', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showPlayback({...PLAYBACK, actions: ['pause', 'stop']});

    expect(listDisplayed('playback-overflow')).toEqual([]);
  });

  test('shows markup in a title as text', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showPlayback({...PLAYBACK, title: '<b>Q&A'});

    expect(listDisplayed().at(-1).title).toBe('&lt;b>Q&amp;A');
  });

  test('delivers an action pressed in the background', async () => {
    const {notifications, headlessTasks} = setUpNotifications();
    const listener = jest.fn();
    notifications.subscribeToActions(listener);

    await headlessTasks[EVENT_TASK]({
      type: ACTION_PRESS,
      detail: {pressAction: {id: 'skipForward'}},
    });

    expect(listener.mock.calls).toEqual([['skipForward']]);
  });
});

describe('the permission prompt', () => {
  test('opens once, at the first playback', async () => {
    const {notifications, native} = setUpNotifications();
    await sleep(0);
    expect(native.requestPermission).not.toHaveBeenCalled();

    await notifications.showPlayback(PLAYBACK);
    await notifications.showPlayback({...PLAYBACK, title: 'Next'});

    expect(native.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('does not delay hiding while it is open', async () => {
    const {notifications, native} = setUpNotifications();
    native.requestPermission.mockReturnValue(new Promise(() => {}));
    await notifications.showPlayback(PLAYBACK);

    expect(await isSettled(notifications.hidePlayback())).toBe(true);
  });

  test('is followed by the notification that iOS refused before it', async () => {
    const {notifications, native, listDisplayed} = setUpNotifications({
      os: 'ios',
    });
    native.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

    await notifications.showPlayback(PLAYBACK);
    await sleep(0);

    expect(listDisplayed()).toHaveLength(2);
  });
});

test('on iOS, the notification has every action in its category', async () => {
  const {notifications, native, listDisplayed} = setUpNotifications({
    os: 'ios',
  });

  await notifications.showPlayback(PLAYBACK);

  const [[category]] = native.setNotificationCategories.mock.lastCall;
  expect(listDisplayed().at(-1).ios.categoryId).toBe(category.id);
  expect(category.actions.map(({id}) => id)).toEqual(PLAYBACK.actions);
});

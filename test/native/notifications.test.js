import {createStore} from 'zustand/vanilla';
import {sleep} from '../../src/utils/timing.js';

jest.mock('react-native', () => require('./support/fakeReactNative.js'));
jest.mock(
  'react-native/Libraries/vendor/emitter/EventEmitter',
  () => require('./support/fakeReactNative.js').NativeEventEmitter,
);
jest.mock('expo', () => {
  const {NativeEventEmitter} = require('./support/fakeReactNative.js');
  const module = Object.assign(new NativeEventEmitter(), {
    showControls: jest.fn(),
    hideControls: jest.fn(),
  });
  return {requireNativeModule: () => module};
});
jest.mock('expo-image', () => ({
  Image: {loadAsync: jest.fn(async url => ({url}))},
}));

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
  const listDisplayed = () =>
    native.displayNotification.mock.calls.map(([notification]) => notification);
  return {
    notifications: createNotifications({appState}),
    native,
    nativeControls: require('expo').requireNativeModule('MediaControls'),
    loadImage: require('expo-image').Image.loadAsync,
    appState,
    headlessTasks,
    listDisplayed,
  };
}

const isSettled = promise =>
  Promise.race([promise.then(() => true), sleep(0).then(() => false)]);

describe('the foreground service on Android', () => {
  test('starts as connectedDevice', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showPlayback(PLAYBACK);

    expect(listDisplayed()[0].android).toMatchObject({
      asForegroundService: true,
      foregroundServiceTypes: [16],
    });
  });

  test('waits for the foreground when shown from the background', async () => {
    const {notifications, appState, listDisplayed} = setUpNotifications({
      initialAppState: 'background',
    });

    await notifications.showPlayback(PLAYBACK);
    expect(listDisplayed()).toHaveLength(0);

    appState.setState('active');
    await sleep(0);
    expect(listDisplayed()).toHaveLength(1);
  });

  test('is not started again by an update', async () => {
    const {notifications, listDisplayed} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);

    await notifications.showPlayback({...PLAYBACK, title: 'Next'});

    expect(listDisplayed()).toHaveLength(1);
  });

  test('is started again after Android refused the start', async () => {
    const {notifications, native, listDisplayed} = setUpNotifications();
    native.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
    await notifications.showPlayback(PLAYBACK);

    await notifications.showPlayback({...PLAYBACK, title: 'Next'});

    expect(listDisplayed()).toHaveLength(2);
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

  test('delivers its Stop action from the background', async () => {
    const {notifications, headlessTasks} = setUpNotifications();
    const listener = jest.fn();
    notifications.subscribeToActions(listener);

    await headlessTasks[EVENT_TASK]({
      type: ACTION_PRESS,
      detail: {pressAction: {id: 'stop'}},
    });

    expect(listener.mock.calls).toEqual([['stop']]);
  });
});

describe('the media controls on Android', () => {
  test('show the title and every action', async () => {
    const {notifications, nativeControls} = setUpNotifications();

    await notifications.showPlayback(PLAYBACK);

    expect(nativeControls.showControls.mock.lastCall[0]).toMatchObject({
      title: PLAYBACK.title,
      body: PLAYBACK.body,
      actions: PLAYBACK.actions.map(id => ({id})),
    });
  });

  test('show when the foreground service cannot start', async () => {
    const {notifications, nativeControls} = setUpNotifications({
      initialAppState: 'background',
    });

    await notifications.showPlayback(PLAYBACK);

    expect(nativeControls.showControls).toHaveBeenCalled();
  });

  test('deliver a pressed action', () => {
    const {notifications, nativeControls} = setUpNotifications();
    const listener = jest.fn();
    notifications.subscribeToActions(listener);

    nativeControls.emit('onAction', {actionId: 'skipForward'});

    expect(listener.mock.calls).toEqual([['skipForward']]);
  });

  test('show the art once it has loaded', async () => {
    const {notifications, nativeControls} = setUpNotifications();

    await notifications.showPlayback(PLAYBACK);
    await sleep(0);

    expect(nativeControls.showControls.mock.lastCall[1]).toEqual({
      url: PLAYBACK.artUrl,
    });
  });

  test('update while the art is still loading', async () => {
    const {notifications, nativeControls, loadImage} = setUpNotifications();
    loadImage.mockReturnValue(new Promise(() => {}));
    await notifications.showPlayback(PLAYBACK);

    await notifications.showPlayback({...PLAYBACK, actions: ['play']});

    expect(nativeControls.showControls.mock.lastCall[0].actions).toEqual([
      {id: 'play', title: 'Play'},
    ]);
  });

  test('drop the art of the previous item', async () => {
    const {notifications, nativeControls} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);
    await sleep(0);

    await notifications.showPlayback({...PLAYBACK, artUrl: null});

    expect(nativeControls.showControls.mock.lastCall[1]).toBeNull();
  });

  test('stay hidden when the art loads after playback ended', async () => {
    const {notifications, nativeControls, loadImage} = setUpNotifications();
    let resolveImage;
    loadImage.mockReturnValue(new Promise(resolve => (resolveImage = resolve)));
    await notifications.showPlayback(PLAYBACK);
    await notifications.hidePlayback();
    nativeControls.showControls.mockClear();

    resolveImage({});
    await sleep(0);

    expect(nativeControls.showControls).not.toHaveBeenCalled();
  });

  test('are hidden when playback ends', async () => {
    const {notifications, nativeControls} = setUpNotifications();
    await notifications.showPlayback(PLAYBACK);
    nativeControls.hideControls.mockClear();

    await notifications.hidePlayback();

    expect(nativeControls.hideControls).toHaveBeenCalledTimes(1);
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

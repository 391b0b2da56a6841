import {createStore} from 'zustand/vanilla';
import {createEmitter} from '../../src/utils/createEmitter.js';

function createFakeNotifications() {
  const actions = createEmitter();
  const notifications = {
    shownPlayback: null,
    pressAction: actions.emit,
    subscribeToActions: actions.subscribe,
    async showPlayback(playback) {
      notifications.shownPlayback = playback;
    },
    async hidePlayback() {
      notifications.shownPlayback = null;
    },
  };
  return notifications;
}

function createFakeWakeLocks() {
  const wakeLocks = {
    isBackgroundLockHeld: false,
    isScreenLockHeld: false,
    setBackgroundLock(isHeld) {
      wakeLocks.isBackgroundLockHeld = isHeld;
    },
    setScreenLock(isHeld) {
      wakeLocks.isScreenLockHeld = isHeld;
    },
  };
  return wakeLocks;
}

function createFakeShareIntake() {
  const shares = createEmitter();
  const undeliveredShares = [];
  let hasSubscriber = false;
  return {
    /** A share sent before the first subscription models a cold start. */
    sendShare: share =>
      hasSubscriber ? shares.emit(share) : undeliveredShares.push(share),
    subscribe(listener) {
      hasSubscriber = true;
      undeliveredShares.splice(0).forEach(share => listener(share));
      return shares.subscribe(listener);
    },
  };
}

function createFakeDocumentPicker() {
  const selections = [];
  return {
    /** Sets the result of the next `pickFiles` call. */
    enqueueSelection: files => selections.push(files),
    pickFiles: async () => selections.shift() ?? [],
  };
}

function createFakeClipboard() {
  const clipboard = {
    text: null,
    async setText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

function createFakeSystem() {
  const system = {
    settingsOpenCount: 0,
    externalUrls: [],
    colorScheme: 'system',
    setColorScheme(scheme) {
      system.colorScheme = scheme;
    },
    async openSettings() {
      system.settingsOpenCount += 1;
    },
    async openExternalUrl(url) {
      system.externalUrls.push(url);
    },
  };
  return system;
}

/**
 * The parts of a `Platform` that only record calls or replay events. They run
 * in Node and in a browser. Change `network` and `appState` with `setState`.
 */
export function createFakeDevice() {
  return {
    appVersion: '1.0.0',
    canRunInBackground: true,
    network: createStore(() => ({
      isOnline: true,
      isWifi: true,
      isVpn: false,
      ipAddress: '127.0.0.1',
    })),
    appState: createStore(() => 'active'),
    notifications: createFakeNotifications(),
    wakeLocks: createFakeWakeLocks(),
    shareIntake: createFakeShareIntake(),
    documentPicker: createFakeDocumentPicker(),
    clipboard: createFakeClipboard(),
    system: createFakeSystem(),
  };
}

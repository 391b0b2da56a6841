import {EventEmitter} from 'node:events';

// The parts of `react-native` that library JavaScript calls, so that a test
// runs the real library over a mock of its native module.

globalThis.__DEV__ = false;

/** Emit on it to send an event from the native side. */
export const nativeEvents = new EventEmitter().setMaxListeners(0);

export class NativeEventEmitter {
  addListener(eventName, listener) {
    nativeEvents.on(eventName, listener);
    return {remove: () => nativeEvents.off(eventName, listener)};
  }

  emit(eventName, payload) {
    nativeEvents.emit(eventName, payload);
  }
}

export const DeviceEventEmitter = new NativeEventEmitter();

export const Platform = {OS: 'android'};

export const headlessTasks = {};

export const AppRegistry = {
  registerHeadlessTask(name, getTask) {
    headlessTasks[name] = payload => getTask()(payload);
  },
};

const createMockModule = functionNames =>
  Object.fromEntries(
    functionNames.map(name => [name, jest.fn(async () => ({}))]),
  );

export const NativeModules = {
  TcpSockets: createMockModule([
    'connect',
    'destroy',
    'end',
    'setNoDelay',
    'startTLS',
    'write',
  ]),
  UdpSockets: createMockModule(['bind', 'close', 'createSocket', 'send']),
  RNZeroconf: createMockModule(['scan', 'stop']),
  NotifeeApiModule: {
    ANDROID_API_LEVEL: 36,
    ...createMockModule([
      'cancelDisplayedNotifications',
      'createChannel',
      'displayNotification',
      'requestPermission',
      'setNotificationCategories',
      'stopForegroundService',
    ]),
  },
};

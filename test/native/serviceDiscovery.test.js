import {serviceDiscovery} from '../../src/platform/serviceDiscovery.js';
import {nativeEvents, NativeModules} from './support/fakeReactNative.js';

jest.mock('react-native', () => require('./support/fakeReactNative.js'));

const {RNZeroconf} = NativeModules;
const SERVICE = {
  name: 'Chromecast-1',
  addresses: ['192.0.2.7'],
  port: 8009,
  txt: {fn: 'Living room'},
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startBrowsing() {
  const listeners = {onFound: jest.fn(), onLost: jest.fn(), onError: jest.fn()};
  const unsubscribe = serviceDiscovery.browse('googlecast', listeners);
  const [scanId] = RNZeroconf.scan.mock.lastCall;
  const emit = (eventName, payload) =>
    nativeEvents.emit(`RNZeroconf${eventName}`, {scanId, ...payload});
  return {emit, unsubscribe, scanId, ...listeners};
}

test('scans for the TCP service in the local domain', () => {
  startBrowsing();

  expect(RNZeroconf.scan.mock.lastCall.slice(1, 4)).toEqual([
    'googlecast',
    'tcp',
    'local.',
  ]);
});

test('reports a service only when it is resolved', () => {
  const {emit, onFound} = startBrowsing();

  emit('Found', {name: SERVICE.name});
  emit('Resolved', SERVICE);

  expect(onFound.mock.calls).toEqual([[SERVICE]]);
});

test('reports a removed service by name', () => {
  const {emit, onLost} = startBrowsing();

  emit('Remove', {name: SERVICE.name});

  expect(onLost).toHaveBeenCalledWith(SERVICE.name);
});

test('reports a failed scan but not one unresolved service', () => {
  const {emit, onError} = startBrowsing();

  emit('Error', {message: 'Resolve failed', serviceName: SERVICE.name});
  emit('Error', {message: 'Scan failed'});

  expect(onError.mock.calls).toEqual([[new Error('Scan failed')]]);
});

test('scans again after a failed scan', () => {
  const {emit} = startBrowsing();
  RNZeroconf.scan.mockClear();

  emit('Error', {message: 'Policy denied'});
  jest.advanceTimersByTime(1000);

  expect(RNZeroconf.scan).toHaveBeenCalledTimes(1);
});

test('unsubscribing stops the scan and its reports', () => {
  const {emit, unsubscribe, scanId, onFound} = startBrowsing();

  unsubscribe();
  emit('Resolved', SERVICE);

  expect(RNZeroconf.stop).toHaveBeenCalledWith(scanId, 'NSD');
  expect(onFound).not.toHaveBeenCalled();
});

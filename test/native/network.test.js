import NetInfo from '@react-native-community/netinfo';
import {createStore} from 'zustand/vanilla';
import {deviceServices} from '../../src/platform/deviceServices.js';
import {createNetworkStore} from '../../src/platform/network.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  fetch: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('expo', () => ({
  requireNativeModule: () => ({isVpnActive: jest.fn()}),
}));

const ipAddress = '192.0.2.20';
const WIFI = {type: 'wifi', isConnected: true, details: {ipAddress}};
const VPN = {type: 'vpn', isConnected: true, details: {}};
const OFFLINE = {type: 'none', isConnected: false, details: null};

function setUpNetwork({isVpnActive = false} = {}) {
  jest.resetAllMocks();
  deviceServices.isVpnActive.mockReturnValue(isVpnActive);
  NetInfo.fetch.mockResolvedValue(WIFI);
  const appState = createStore(() => 'background');
  const network = createNetworkStore({appState});
  const [emit] = NetInfo.addEventListener.mock.lastCall;
  return {network, appState, emit};
}

test.each([
  ['Wi-Fi', WIFI, {isOnline: true, isWifi: true, ipAddress}],
  ['Ethernet', {...WIFI, type: 'ethernet'}, {isWifi: true, ipAddress}],
  [
    'Wi-Fi without IPv4',
    {...WIFI, details: {ipAddress: '0.0.0.0'}},
    {isWifi: true, ipAddress: null},
  ],
  [
    'mobile data',
    {type: 'cellular', isConnected: true, details: {}},
    {isOnline: true, isWifi: false, ipAddress: null},
  ],
  ['no network', OFFLINE, {isOnline: false, isWifi: false, ipAddress: null}],
])('maps %s', async (_, netInfoState, expectedState) => {
  const {network, emit} = setUpNetwork();

  await emit(netInfoState);

  expect(network.getState()).toMatchObject(expectedState);
});

test.each([WIFI, VPN])(
  'finds a VPN over Wi-Fi reported as $type',
  async state => {
    const {network, emit} = setUpNetwork({isVpnActive: true});

    await emit(state);

    expect(network.getState()).toMatchObject({
      isVpn: true,
      isWifi: true,
      ipAddress,
    });
  },
);

test('is not offline before the OS has answered', async () => {
  const {network, emit} = setUpNetwork();

  await emit({type: 'unknown', isConnected: false, details: null});

  expect(network.getState().isOnline).toBe(true);
});

test('a slow lookup does not replace a later state', async () => {
  const {network, emit} = setUpNetwork();

  await Promise.all([emit(VPN), emit(OFFLINE)]);

  expect(network.getState().isOnline).toBe(false);
});

test('does not notify for an equal state', async () => {
  const {network, emit} = setUpNetwork();
  const listener = jest.fn();
  network.subscribe(listener);

  await emit(WIFI);
  await emit({...WIFI});

  expect(listener).toHaveBeenCalledTimes(1);
});

test('refreshes when the app returns to the foreground', () => {
  const {appState} = setUpNetwork();

  appState.setState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test("turns off netinfo's reachability requests", () => {
  setUpNetwork();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

import NetInfo from '@react-native-community/netinfo';
import {shallow} from 'zustand/vanilla/shallow';
import {createStore} from 'zustand/vanilla';
import {deviceServices} from './deviceServices.js';

const LOCAL_NETWORK_TYPES = ['wifi', 'ethernet'];

// Optimistic, so that no offline state shows before netinfo's first event.
const INITIAL_STATE = {
  isOnline: true,
  isWifi: true,
  isVpn: false,
  ipAddress: null,
};

// netinfo reports 0.0.0.0 on iOS for an interface without an IPv4 address.
const readIpAddress = ({details}) =>
  details?.ipAddress && details.ipAddress !== '0.0.0.0'
    ? details.ipAddress
    : null;

async function toNetworkState(netInfoState) {
  const {type, isConnected} = netInfoState;
  const isLocalNetwork = LOCAL_NETWORK_TYPES.includes(type);
  let ipAddress = null;
  if (isLocalNetwork) {
    ipAddress = readIpAddress(netInfoState);
  } else if (type === 'vpn') {
    // This VPN does not name its underlying network, which may be Wi-Fi.
    ipAddress = readIpAddress(await NetInfo.fetch('wifi'));
  }
  return {
    isOnline: isConnected === true,
    isWifi: isLocalNetwork || ipAddress !== null,
    isVpn: deviceServices.isVpnActive(),
    ipAddress,
  };
}

/**
 * @param {{appState: import('./platformTypes.js').Platform['appState']}} dependencies
 * @returns {import('./platformTypes.js').Platform['network']}
 */
export function createNetworkStore({appState}) {
  const store = createStore(() => INITIAL_STATE);
  let latestNetInfoState = null;

  // By default netinfo polls a Google URL on iOS.
  NetInfo.configure({reachabilityShouldRun: () => false});

  NetInfo.addEventListener(async netInfoState => {
    // The type is 'unknown' until the OS has answered after a launch.
    if (netInfoState.type === 'unknown' && latestNetInfoState === null) {
      return;
    }
    latestNetInfoState = netInfoState;
    const state = await toNetworkState(netInfoState);
    const isLatest = netInfoState === latestNetInfoState;
    if (isLatest && !shallow(state, store.getState())) {
      store.setState(state);
    }
  });

  // netinfo has no event for a new address or VPN on the same network type.
  appState.subscribe(state => {
    if (state === 'active') {
      NetInfo.refresh();
    }
  });

  return store;
}

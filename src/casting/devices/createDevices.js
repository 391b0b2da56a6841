import {createStore} from 'zustand/vanilla';
import {persistStore} from '../../storage/persistStore.js';

const RECORD_NAME = 'receivers';
const SEARCH_TIMEOUT_MS = 10_000;
const MAX_ADDED_RECEIVER_COUNT = 10;
const IPV4_ADDRESS = /^\d{1,3}(\.\d{1,3}){3}$/;

/** Returns the dotted address of one host, or null. */
function parseAddress(text) {
  // Some number pads offer a comma in place of the dot.
  const address = text.trim().replaceAll(',', '.');
  const octets = address.split('.').map(Number);
  const isValid =
    IPV4_ADDRESS.test(address) &&
    octets.every(octet => octet <= 255) &&
    octets[0] > 0 &&
    octets[0] < 224;
  return isValid ? octets.join('.') : null;
}

/** The TVs on the network and those that were added by address. */
export function createDevices({machine, platform, storage, timers}) {
  const {castReceiver, network} = platform;
  const savedStore = createStore(() => ({
    lastUsedId: null,
    addedReceivers: [],
  }));
  const foundById = new Map();
  let userCount = 0;
  let stopDiscovery = null;
  let hasDiscoveryFailed = false;
  const searchTimer = timers.createTimer(publishState);

  function getPhase() {
    if (!network.getState().isWifi) {
      return 'noWifi';
    }
    if (!stopDiscovery) {
      return 'idle';
    }
    return searchTimer.isPending() ? 'searching' : 'settled';
  }

  function getLikelyCause() {
    if (foundById.size > 0) {
      return null;
    }
    if (network.getState().isVpn) {
      return 'vpn';
    }
    // Only iOS, which also suspends apps, has a local network permission.
    return hasDiscoveryFailed && !platform.canRunInBackground
      ? 'localNetworkPermission'
      : null;
  }

  function selectState() {
    const {lastUsedId, addedReceivers} = savedStore.getState();
    const phase = getPhase();
    const rememberedReceivers = addedReceivers.filter(
      ({id}) => !foundById.has(id),
    );
    const receivers = [...foundById.values(), ...rememberedReceivers].sort(
      (a, b) => (b.id === lastUsedId) - (a.id === lastUsedId),
    );
    return {
      phase,
      receivers: phase === 'noWifi' ? [] : receivers,
      lastUsedId,
      likelyCause: getLikelyCause(),
    };
  }

  const store = createStore(selectState);

  function publishState() {
    store.setState(selectState());
  }

  function restartDiscovery() {
    stopDiscovery?.();
    stopDiscovery = null;
    searchTimer.cancel();
    foundById.clear();
    hasDiscoveryFailed = false;
    if (userCount > 0 && network.getState().isWifi) {
      searchTimer.start(SEARCH_TIMEOUT_MS);
      stopDiscovery = castReceiver.discover({
        onFound(receiver) {
          foundById.set(receiver.id, receiver);
          publishState();
        },
        onLost(id) {
          foundById.delete(id);
          publishState();
        },
        onError() {
          hasDiscoveryFailed = true;
          publishState();
        },
      });
    }
    publishState();
  }

  function startDiscovery() {
    let isReleased = false;
    userCount += 1;
    if (userCount === 1) {
      restartDiscovery();
    }
    return function releaseDiscovery() {
      if (!isReleased) {
        isReleased = true;
        userCount -= 1;
        if (userCount === 0) {
          restartDiscovery();
        }
      }
    };
  }

  async function addByAddress(text) {
    const address = parseAddress(text);
    if (!address) {
      return {errorMessage: 'Enter an address like 192.168.1.20.'};
    }
    const receiver = await castReceiver
      .findByAddress(address)
      .catch(() => null);
    if (!receiver) {
      return {
        errorMessage: `No TV answered at ${address}. Check that it's on and on the same Wi-Fi.`,
      };
    }
    const otherReceivers = savedStore
      .getState()
      .addedReceivers.filter(
        ({id, endpoint}) => id !== receiver.id && endpoint.host !== address,
      );
    savedStore.setState({
      addedReceivers: [receiver, ...otherReceivers].slice(
        0,
        MAX_ADDED_RECEIVER_COUNT,
      ),
    });
    return {receiver};
  }

  const unsubscribers = [
    savedStore.subscribe(publishState),
    network.subscribe((state, previous) => {
      const names = ['isWifi', 'isVpn', 'ipAddress'];
      if (names.some(name => state[name] !== previous[name])) {
        restartDiscovery();
      }
    }),
    machine.subscribe(({event}) => {
      if (event.type === 'connected') {
        savedStore.setState({lastUsedId: event.receiver.id});
      }
    }),
  ];

  return {
    store,
    actions: {startDiscovery, retryDiscovery: restartDiscovery, addByAddress},
    restore: () =>
      persistStore(savedStore, {
        storage,
        recordName: RECORD_NAME,
        fieldNames: ['lastUsedId', 'addedReceivers'],
        isValid: ({addedReceivers}) =>
          addedReceivers.every(({endpoint}) => endpoint),
      }),
    dispose() {
      unsubscribers.forEach(unsubscribe => unsubscribe());
      stopDiscovery?.();
    },
  };
}

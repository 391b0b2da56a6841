import {createEmitter} from '../utils/createEmitter.js';
import {DeliveryError} from './DeliveryError.js';

const IDLE_TIMEOUT_MS = 30_000;

/**
 * Keeps the HTTP server listening on the Wi-Fi address between `open` and
 * `close`. It binds the same port again after a failure, so that published URLs
 * outlive a Wi-Fi drop or the app's suspension.
 *
 * @param {{platform: import('../platform/platformTypes.js').Platform}} options
 */
export function createListener({platform}) {
  const {httpServer, network, appState} = platform;
  const addressChanges = createEmitter();
  let address = null;
  let isListening = false;
  let unsubscribers = [];
  let lastOperation = Promise.resolve();

  function runInOrder(operation) {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  }

  async function startServer(host, preferredPort) {
    try {
      return await httpServer.start(host, preferredPort, IDLE_TIMEOUT_MS);
    } catch (cause) {
      if (preferredPort !== 0) {
        return startServer(host, 0);
      }
      throw new DeliveryError('serverUnavailable', `Cannot listen on ${host}`, {
        cause,
      });
    }
  }

  async function bindWifiAddress() {
    const {isWifi, ipAddress: host} = network.getState();
    if (!isWifi || !host) {
      throw new DeliveryError('serverUnavailable', 'No Wi-Fi address');
    }
    if (!isListening || host !== address.host) {
      const previousAddress = address;
      isListening = false;
      const port = await startServer(host, previousAddress?.port ?? 0);
      address = {host, port, baseUrl: `http://${host}:${port}`};
      isListening = true;
      if (previousAddress && previousAddress.baseUrl !== address.baseUrl) {
        addressChanges.emit();
      }
    }
    return address.baseUrl;
  }

  // A failure here is retried at the next event, or reported by the next `open`.
  const rebind = () => runInOrder(bindWifiAddress).catch(() => {});

  function subscribeToPlatform() {
    return [
      network.subscribe(rebind),
      appState.subscribe(rebind),
      httpServer.subscribeToFailure(() => {
        isListening = false;
        rebind();
      }),
    ];
  }

  return {
    /** @returns {Promise<string>} The base URL. */
    open() {
      if (unsubscribers.length === 0) {
        unsubscribers = subscribeToPlatform();
      }
      return runInOrder(bindWifiAddress);
    },
    close() {
      unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
      return runInOrder(async () => {
        if (address) {
          address = null;
          isListening = false;
          await httpServer.stop();
        }
      });
    },
    subscribeToAddressChange: addressChanges.subscribe,
  };
}

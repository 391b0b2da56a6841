import {enforceTimeout} from '../timeouts.js';
import {fetchRendererInfo} from './deviceDescription.js';
import {searchRenderers, SSDP_MULTICAST_ADDRESS} from './ssdp.js';

const MAX_MISSED_SEARCHES = 4;
const MAX_LOCATIONS = 64;

/**
 * @param {object} dependencies See `createCastReceiver`.
 * @param {import('../receiverTypes.js').DiscoveryListeners} listeners
 * @returns {() => void} Stops discovery.
 */
export function discoverRenderers(dependencies, {onFound, onLost}) {
  const {sockets, ports, timeouts} = dependencies;
  /** Description URL to `{id, missedCount}`; `id` is null until the description is read. */
  const entriesByLocation = new Map();

  async function handleLocation(location) {
    if (entriesByLocation.has(location)) {
      entriesByLocation.get(location).missedCount = 0;
      return;
    }
    if (entriesByLocation.size >= MAX_LOCATIONS) {
      return;
    }
    const entry = {id: null, missedCount: 0};
    entriesByLocation.set(location, entry);
    const receiver = await fetchRendererInfo(location, dependencies).catch(
      error => {
        // A TV that is still starting is asked again at its next response.
        if (error.code !== 'protocolError') {
          entriesByLocation.delete(location);
        }
      },
    );
    if (receiver && entriesByLocation.get(location) === entry) {
      entry.id = receiver.id;
      onFound(receiver);
    }
  }

  function expireEntries() {
    for (const [location, entry] of [...entriesByLocation]) {
      entry.missedCount += 1;
      if (entry.missedCount > MAX_MISSED_SEARCHES) {
        entriesByLocation.delete(location);
        // A TV that has restarted answers with a new location.
        const hasMoved = [...entriesByLocation.values()].some(
          ({id}) => id === entry.id,
        );
        if (entry.id && !hasMoved) {
          onLost(entry.id);
        }
      }
    }
  }

  const expiryTimer = setInterval(expireEntries, timeouts.ssdpSearchIntervalMs);
  const stopSearch = searchRenderers({
    sockets,
    host: SSDP_MULTICAST_ADDRESS,
    port: ports.ssdp,
    intervalMs: timeouts.ssdpSearchIntervalMs,
    onLocation: handleLocation,
  });
  return () => {
    stopSearch();
    clearInterval(expiryTimer);
    entriesByLocation.clear();
  };
}

/**
 * Asks one host by unicast, which needs no multicast entitlement.
 *
 * @param {object} dependencies See `createCastReceiver`.
 * @param {string} host
 * @returns {Promise<import('../receiverTypes.js').ReceiverInfo>}
 */
export async function findRenderer(dependencies, host) {
  const {sockets, ports, timeouts} = dependencies;
  let stopSearch;
  const firstLocation = new Promise(resolve => {
    stopSearch = searchRenderers({
      sockets,
      host,
      port: ports.ssdp,
      intervalMs: timeouts.lookupMs / 4,
      onLocation: resolve,
    });
  });
  const location = await enforceTimeout(firstLocation, {
    operation: `SSDP search at ${host}`,
    acceptMs: timeouts.lookupMs,
  }).finally(stopSearch);
  return fetchRendererInfo(location, dependencies);
}

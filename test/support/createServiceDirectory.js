/**
 * A `ServiceDiscovery` without multicast, whose services a test announces.
 *
 * @returns {import('../../src/platform/platformTypes.js').ServiceDiscovery & {announce: (service: object) => void, withdraw: (name: string) => void}}
 */
export function createServiceDirectory() {
  const servicesByName = new Map();
  const browsers = new Set();
  return {
    browse(_serviceType, listeners) {
      browsers.add(listeners);
      Promise.resolve().then(() => {
        if (browsers.has(listeners)) {
          servicesByName.forEach(service => listeners.onFound(service));
        }
      });
      return () => browsers.delete(listeners);
    },
    announce(service) {
      servicesByName.set(service.name, service);
      browsers.forEach(listeners => listeners.onFound(service));
    },
    withdraw(name) {
      servicesByName.delete(name);
      browsers.forEach(listeners => listeners.onLost(name));
    },
  };
}

import Zeroconf from 'react-native-zeroconf';

const RESCAN_DELAY_MS = 1000;

/** @type {import('./platformTypes.js').ServiceDiscovery} */
export const serviceDiscovery = {
  browse(serviceType, {onFound, onLost, onError}) {
    const zeroconf = new Zeroconf();
    const startScan = () => zeroconf.scan({type: serviceType, protocol: 'tcp'});
    let rescanTimer = null;

    zeroconf.on('resolved', ({name, addresses, port, txt}) =>
      onFound({name, addresses, port, txt: txt ?? {}}),
    );
    zeroconf.on('remove', onLost);
    zeroconf.on('error', error => {
      // With `serviceName`, one service failed to resolve and the scan continues.
      if (!error.serviceName) {
        // The scan has ended. iOS also fails it while its permission prompt is open.
        clearTimeout(rescanTimer);
        rescanTimer = setTimeout(startScan, RESCAN_DELAY_MS);
        onError(error);
      }
    });
    startScan();

    return () => {
      clearTimeout(rescanTimer);
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
};

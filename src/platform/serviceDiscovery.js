import Zeroconf from 'react-native-zeroconf';

/** @type {import('./platformTypes.js').ServiceDiscovery} */
export const serviceDiscovery = {
  browse(serviceType, {onFound, onLost, onError}) {
    const zeroconf = new Zeroconf();
    zeroconf.on('resolved', ({name, addresses, port, txt}) =>
      onFound({name, addresses, port, txt: txt ?? {}}),
    );
    zeroconf.on('remove', onLost);
    zeroconf.on('error', error => {
      // With `serviceName`, one service failed to resolve and the scan continues.
      if (!error.serviceName) {
        onError(error);
      }
    });
    zeroconf.scan({type: serviceType, protocol: 'tcp'});

    return () => {
      zeroconf.stop();
      zeroconf.removeDeviceListeners();
    };
  },
};

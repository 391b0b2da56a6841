import {fetchText} from '../fetchText.js';
import {enforceTimeout} from '../timeouts.js';
import {CastChannel} from './CastChannel.js';
import {NAMESPACES, PLATFORM_ID} from './castProtocol.js';
import {CastSession} from './CastSession.js';

const VIDEO_OUT_CAPABILITY = 1;
const DEFAULT_MODEL_NAME = 'Google Cast';

const isIpv4 = address => /^\d+(\.\d+){3}$/.test(address);
// A link-local IPv6 address is unusable without its interface.
const isRoutableIpv6 = address => !/^fe80:/i.test(address);
const toReceiverId = deviceId =>
  `cast:${deviceId.replace(/-/g, '').toLowerCase()}`;

/**
 * @param {import('../../platform/platformTypes.js').MdnsService} service
 * @returns {import('../receiverTypes.js').ReceiverInfo | null} Null without a usable address.
 */
export function parseCastService({name, addresses, port, txt}) {
  const host = addresses.find(isIpv4) ?? addresses.find(isRoutableIpv6);
  if (!host || !port) {
    return null;
  }
  const capabilityMask = Number.parseInt(txt.ca, 10);
  return {
    id: toReceiverId(txt.id || name),
    friendlyName: txt.fn?.trim() || txt.md || name,
    modelName: txt.md || DEFAULT_MODEL_NAME,
    protocol: 'googleCast',
    isAudioOnly:
      Number.isInteger(capabilityMask) &&
      (capabilityMask & VIDEO_OUT_CAPABILITY) === 0,
    endpoint: {host, port},
  };
}

function browseCastServices(serviceDiscovery, {onFound, onLost, onError}) {
  const idsByServiceName = new Map();
  return serviceDiscovery.browse('googlecast', {
    onFound(service) {
      const receiver = parseCastService(service);
      if (receiver) {
        idsByServiceName.set(service.name, receiver.id);
        onFound(receiver);
      }
    },
    onLost(serviceName) {
      const id = idsByServiceName.get(serviceName);
      idsByServiceName.delete(serviceName);
      // A device can announce a new service name before it withdraws the old.
      if (id && ![...idsByServiceName.values()].includes(id)) {
        onLost(id);
      }
    },
    onError,
  });
}

async function verifyCastDevice(endpoint, {sockets, timeouts}) {
  const channel = new CastChannel({sockets, timeouts});
  const fetchStatus = async () => {
    await channel.open(endpoint);
    await channel.fetchReply(PLATFORM_ID, NAMESPACES.receiver, {
      type: 'GET_STATUS',
    });
  };
  await enforceTimeout(fetchStatus(), {
    operation: `Cast lookup at ${endpoint.host}`,
    acceptMs: timeouts.lookupMs,
  }).finally(() => channel.close());
}

/** Reads the setup endpoint, which some TVs lack: the result may be empty. */
async function fetchDeviceDetails(host, {fetch, timeouts, ports}) {
  const url = `http://${host}:${ports.castSetup}/setup/eureka_info?params=device_info,name`;
  try {
    const {text} = await fetchText(fetch, url, {timeoutMs: timeouts.lookupMs});
    const {name, ssdp_udn: udn, device_info: info} = JSON.parse(text);
    return {
      id: toReceiverId(info?.ssdp_udn ?? udn ?? host),
      ...(typeof name === 'string' && name && {friendlyName: name}),
      ...(typeof info?.model_name === 'string' && {modelName: info.model_name}),
      isAudioOnly: info?.capabilities?.display_supported === false,
    };
  } catch {
    return {};
  }
}

/** @returns {import('../receiverTypes.js').ReceiverProtocol} */
export function createGoogleCast(dependencies) {
  const {sockets, serviceDiscovery, timeouts, ports} = dependencies;
  return {
    discover: listeners => browseCastServices(serviceDiscovery, listeners),
    async findByAddress(host) {
      const endpoint = {host, port: ports.cast};
      await verifyCastDevice(endpoint, dependencies);
      return {
        id: toReceiverId(host),
        friendlyName: `TV at ${host}`,
        modelName: DEFAULT_MODEL_NAME,
        protocol: 'googleCast',
        isAudioOnly: false,
        endpoint,
        ...(await fetchDeviceDetails(host, dependencies)),
      };
    },
    createSession: (receiver, listeners) =>
      new CastSession({receiver, sockets, timeouts, ...listeners}),
  };
}

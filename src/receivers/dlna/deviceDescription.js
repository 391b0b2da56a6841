import {parseHttpUrl} from '../../utils/urls.js';
import {fetchText} from '../fetchText.js';
import {ReceiverError} from '../ReceiverError.js';
import {invokeAction} from './soap.js';
import {getText, listElements, parseXml} from './xml.js';

// An AV receiver or a speaker nests its renderer inside another device.
const listDevices = device => [
  device,
  ...listElements(device?.deviceList?.device).flatMap(listDevices),
];

/** Ignores a control URL on another host, so a device cannot aim the phone elsewhere. */
function findService(device, serviceName, {baseUrl, host}) {
  const typePattern = new RegExp(
    `^urn:schemas-upnp-org:service:${serviceName}:\\d+$`,
  );
  const service = listElements(device?.serviceList?.service).find(candidate =>
    typePattern.test(getText(candidate.serviceType)),
  );
  const controlUrl =
    service && parseHttpUrl(getText(service.controlURL), baseUrl);
  return controlUrl?.hostname === host
    ? {type: getText(service.serviceType), controlUrl: controlUrl.href}
    : null;
}

/**
 * @param {string} text The device description document.
 * @param {string} location The URL that it came from.
 * @returns {import('../receiverTypes.js').ReceiverInfo | null} Null when no device has AVTransport.
 */
export function parseDeviceDescription(text, location) {
  const {root} = parseXml(text);
  const host = new URL(location).hostname;
  const context = {baseUrl: getText(root?.URLBase) || location, host};
  const device = listElements(root?.device)
    .flatMap(listDevices)
    .find(candidate => findService(candidate, 'AVTransport', context));
  if (!device) {
    return null;
  }
  const modelName = getText(device.modelName) || 'Smart TV';
  return {
    id: `dlna:${getText(device.UDN).replace(/^uuid:/, '') || host}`,
    friendlyName: getText(device.friendlyName) || modelName,
    modelName,
    protocol: 'dlna',
    isAudioOnly: false,
    endpoint: {
      host,
      avTransport: findService(device, 'AVTransport', context),
      renderingControl: findService(device, 'RenderingControl', context),
      connectionManager: findService(device, 'ConnectionManager', context),
    },
  };
}

// A device that does not list its formats is taken to have a screen.
async function checkIsAudioOnly(service, {fetch, timeouts}) {
  if (!service) {
    return false;
  }
  const {Sink} = await invokeAction(fetch, {
    service,
    action: 'GetProtocolInfo',
    timeoutMs: timeouts.lookupMs,
  }).catch(() => ({}));
  const formats = getText(Sink);
  return formats.includes(':audio/') && !formats.includes(':video/');
}

/**
 * @param {string} location
 * @param {{fetch: typeof fetch, timeouts: import('../timeouts.js').Timeouts}} dependencies
 * @returns {Promise<import('../receiverTypes.js').ReceiverInfo>}
 */
export async function fetchRendererInfo(location, dependencies) {
  const {text} = await fetchText(dependencies.fetch, location, {
    timeoutMs: dependencies.timeouts.lookupMs,
  });
  const receiver = parseDeviceDescription(text, location);
  if (!receiver) {
    throw new ReceiverError('protocolError', `${location} has no AVTransport`);
  }
  const {connectionManager} = receiver.endpoint;
  const isAudioOnly = await checkIsAudioOnly(connectionManager, dependencies);
  return {...receiver, isAudioOnly};
}

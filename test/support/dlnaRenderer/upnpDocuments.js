import {escapeUTF8} from 'entities/escape';

export const SERVICE_NAMES = [
  'AVTransport',
  'RenderingControl',
  'ConnectionManager',
];

export const getServiceType = name => `urn:schemas-upnp-org:service:${name}:1`;

const createElements = values =>
  Object.entries(values)
    .map(([name, value]) => `<${name}>${escapeUTF8(String(value))}</${name}>`)
    .join('');

const createEnvelope = body =>
  `<?xml version="1.0"?><s:Envelope xmlns:s="http://schemas.xmlsoap.org/soap/envelope/"><s:Body>${body}</s:Body></s:Envelope>`;

export function createDescription({friendlyName, uuid, serviceNames}) {
  const services = serviceNames.map(
    name =>
      `<service>${createElements({serviceType: getServiceType(name), controlURL: `control/${name}`})}</service>`,
  );
  const device = createElements({
    deviceType: 'urn:schemas-upnp-org:device:MediaRenderer:1',
    friendlyName,
    modelName: 'Test Renderer',
    UDN: `uuid:${uuid}`,
  });
  return `<?xml version="1.0"?><root xmlns="urn:schemas-upnp-org:device-1-0"><device>${device}<serviceList>${services.join('')}</serviceList></device></root>`;
}

export function createActionResponse(serviceName, action, outputs = {}) {
  return createEnvelope(
    `<u:${action}Response xmlns:u="${getServiceType(serviceName)}">${createElements(outputs)}</u:${action}Response>`,
  );
}

export function createFaultResponse(errorCode) {
  return createEnvelope(
    `<s:Fault><faultcode>s:Client</faultcode><faultstring>UPnPError</faultstring><detail><UPnPError xmlns="urn:schemas-upnp-org:control-1-0">${createElements({errorCode})}</UPnPError></detail></s:Fault>`,
  );
}

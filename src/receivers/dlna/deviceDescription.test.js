import {parseDeviceDescription} from './deviceDescription.js';

const LOCATION = 'http://192.168.1.30:9197/upnp/dmr.xml';

const createDevice = ({name = 'TV', controlUrl = '/control', version = 1}) =>
  `<device><friendlyName>${name}</friendlyName><UDN>uuid:1</UDN><serviceList><service>
    <serviceType>urn:schemas-upnp-org:service:AVTransport:${version}</serviceType>
    <controlURL>${controlUrl}</controlURL>
  </service></serviceList></device>`;

const parseRoot = (content, prolog = '') =>
  parseDeviceDescription(`${prolog}<root>${content}</root>`, LOCATION);
const getControlUrl = info => info.endpoint.avTransport.controlUrl;

test.each([
  ['/control', 'http://192.168.1.30:9197/control'],
  ['control', 'http://192.168.1.30:9197/upnp/control'],
  ['http://192.168.1.30:81/c', 'http://192.168.1.30:81/c'],
])('resolves the control URL %s', (controlUrl, expectedUrl) => {
  const info = parseRoot(createDevice({controlUrl}));
  expect(getControlUrl(info)).toBe(expectedUrl);
});

test('resolves against URLBase', () => {
  const base = '<URLBase>http://192.168.1.30:82/</URLBase>';
  const info = parseRoot(base + createDevice({}));
  expect(getControlUrl(info)).toBe('http://192.168.1.30:82/control');
});

test('refuses a control URL on another host', () => {
  const controlUrl = 'http://other.test/control';
  expect(parseRoot(createDevice({controlUrl}))).toBeNull();
});

test('finds a renderer inside another device', () => {
  const nested = `<deviceList>${createDevice({name: 'Inner'})}</deviceList>`;
  expect(parseRoot(`<device>${nested}</device>`).friendlyName).toBe('Inner');
});

test("keeps the service's version", () => {
  const info = parseRoot(createDevice({version: 2}));
  expect(info.endpoint.avTransport.type).toMatch(/AVTransport:2$/);
});

test.each([
  ['55&quot; Ann&#39;s TV', `55" Ann's TV`],
  ['B&O', 'B&O'],
  ['007', '007'],
  ['<![CDATA[[TV] Den]]>', '[TV] Den'],
])('reads the name %s', (name, expectedName) => {
  expect(parseRoot(createDevice({name})).friendlyName).toBe(expectedName);
});

test("does not expand a DOCTYPE's entities", () => {
  const doctype = '<!DOCTYPE root [<!ENTITY a "expanded">]>';
  const info = parseRoot(createDevice({name: '&a;'}), doctype);
  expect(info.friendlyName).toBe('&a;');
});

test.each(['', 'Not found', '<root><device>', '<html></html>'])(
  '%j is no renderer',
  text => {
    expect(parseDeviceDescription(text, LOCATION)).toBeNull();
  },
);

import {parseCastService} from './createGoogleCast.js';

const parseService = fields =>
  parseCastService({
    name: 'Chromecast-ab12',
    addresses: ['192.168.1.20'],
    port: 8009,
    txt: {},
    ...fields,
  });

test.each([
  ['4101', false],
  ['2052', true],
  ['199204', true],
  ['', false],
  [undefined, false],
])('ca=%s gives isAudioOnly %s', (ca, isAudioOnly) => {
  expect(parseService({txt: {ca}}).isAudioOnly).toBe(isAudioOnly);
});

test('a speaker group keeps its own port', () => {
  expect(parseService({port: 32_187}).endpoint.port).toBe(32_187);
});

test('an IPv4 address is preferred', () => {
  const addresses = ['fd00::2', '192.168.1.20'];
  expect(parseService({addresses}).endpoint.host).toBe('192.168.1.20');
});

test('a service with only a link-local address is skipped', () => {
  expect(parseService({addresses: ['fe80::1']})).toBeNull();
});

test('a service without TXT records is named after the service', () => {
  expect(parseService({}).friendlyName).toBe('Chromecast-ab12');
});

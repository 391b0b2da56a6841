import {parseSearchResponse} from './ssdp.js';

const parseLines = (...lines) =>
  parseSearchResponse(Buffer.from(lines.join('\r\n')), '192.168.1.30');

test.each(['LOCATION: ', 'Location:', 'location:\t'])('reads %j', prefix => {
  const location = 'http://192.168.1.30:9197/dmr';
  expect(parseLines('HTTP/1.1 200 OK', prefix + location, '')).toBe(location);
});

test.each([
  ['on another host', 'LOCATION: http://other.test/dmr'],
  ['that is not HTTP', 'LOCATION: file://192.168.1.30/dmr'],
  ['that is missing', 'EXT:'],
])('ignores a location %s', (_name, header) => {
  expect(parseLines('HTTP/1.1 200 OK', header)).toBeNull();
});

test('ignores a message that is not a response', () => {
  const header = 'LOCATION: http://192.168.1.30/dmr';
  expect(parseLines('NOTIFY * HTTP/1.1', header)).toBeNull();
});

import fc from 'fast-check';
import {formatUpnpTime, parseUpnpTime} from './upnpTime.js';

test('whole seconds survive formatting and parsing', () => {
  fc.assert(
    fc.property(fc.nat(400_000), totalSec => {
      expect(parseUpnpTime(formatUpnpTime(totalSec))).toBe(totalSec);
    }),
    {seed: 1900},
  );
});

test('rounding carries into the minutes', () => {
  expect(formatUpnpTime(59.7)).toBe('0:01:00');
});

test.each([
  ['00:01:02.500', 62.5],
  ['1:2:3', 3723],
  ['NOT_IMPLEMENTED', null],
  ['', null],
])('parses %j as %s', (text, expectedSec) => {
  expect(parseUpnpTime(text)).toBe(expectedSec);
});

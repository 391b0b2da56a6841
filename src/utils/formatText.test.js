import {formatClock, formatCount, formatDuration} from './formatText.js';

test.each([
  [-3, '0:00'],
  [59.9, '0:59'],
  [247, '4:07'],
  [3723, '1:02:03'],
])('formatClock(%d) is %s', (totalSec, expected) => {
  expect(formatClock(totalSec)).toBe(expected);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3590, '1 h'],
  [8460, '2 h 21 min'],
])('formatDuration(%d) is %s', (totalSec, expected) => {
  expect(formatDuration(totalSec)).toBe(expected);
});

test.each([
  [1, '1 channel'],
  [1284, '1,284 channels'],
])('formatCount(%d) is %s', (count, expected) => {
  expect(formatCount(count, 'channel')).toBe(expected);
});

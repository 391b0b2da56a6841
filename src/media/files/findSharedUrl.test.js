import fc from 'fast-check';
import {findSharedUrl} from './findSharedUrl.js';

const LINK = 'https://films.example/watch?v=1&t=2';

test.each([
  [LINK, LINK],
  [`Watch this: ${LINK}. It's good!`, LINK],
  [`Title\n${LINK}\nhttps://app.example/get`, LINK],
  [`(see ${LINK}).`, LINK],
  [`“${LINK}”`, LINK],
  [`これを見て${LINK}。面白い`, LINK],
  ['https://wiki.example/Up_(film)', 'https://wiki.example/Up_(film)'],
  ['Go to www.films.example, now', 'https://www.films.example/'],
  ['HTTP://[::1]:8080', 'http://[::1]:8080/'],
  ['No link here.', null],
  ['javascript:alert(1) file:///etc/hosts', null],
  ['https://...', null],
])('in %j it finds %j', (text, expectedUrl) => {
  expect(findSharedUrl(text)).toBe(expectedUrl);
});

test('finds a link between any words', () => {
  fc.assert(
    fc.property(fc.lorem(), fc.string(), (textBefore, textAfter) => {
      expect(findSharedUrl(`${textBefore} ${LINK} ${textAfter}`)).toBe(LINK);
    }),
    {seed: 5},
  );
});

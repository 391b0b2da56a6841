import fc from 'fast-check';
import {findLiterals} from './literals.js';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 300};

const findValues = text => findLiterals(text).map(({value}) => value);

test('finds a URL in JSON among any other values', () => {
  const property = fc.property(
    fc.jsonValue(),
    fc.webUrl({withQueryParameters: true}),
    (other, url) => {
      const json = JSON.stringify({before: other, file: url, after: other});

      expect(findLiterals(json.replaceAll('/', '\\/'))).toContainEqual(
        expect.objectContaining({key: 'file', value: url}),
      );
    },
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('accepts any malformed text', () => {
  const fragment = fc.constantFrom(...'"\'`{}[]:=+,\\/*\na', '${a}', 'http://');
  const property = fc.property(
    fc.string({unit: fragment, maxLength: 60, size: 'max'}),
    text => Array.isArray(findLiterals(text)),
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['skips comments', '/* "a" */ // "b"\n"c"', ['c']],
  ['skips a string joined to an unknown value', 'id + "/a.mp4"', []],
  ['joins constants', 'a = "/x"; b = a + "/y"', ['/x', '/x/y']],
  [
    'forgets a constant that is reassigned',
    'a = "/x"; a = b; a + "/y"',
    ['/x'],
  ],
  [
    'ends a bare URL before punctuation',
    'See (https://cdn.example/a.mp4).',
    ['https://cdn.example/a.mp4'],
  ],
])('%s', (_, text, expectedValues) => {
  expect(findValues(text)).toEqual(expectedValues);
});

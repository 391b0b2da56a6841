import {normalizeTitle} from './pageRecord.js';

const url = 'https://films.example/ridge';

test.each([
  ['  Above\n the   Ridge ', 'Above the Ridge'],
  ['AC/DC live', 'AC/DC live'],
  ['https://films.example/ridge', ''],
  ['films.example/ridge', ''],
])('normalises the title %j to %j', (title, expectedTitle) => {
  expect(normalizeTitle({url, title})).toBe(expectedTitle);
});

test('cuts a title at 200 characters', () => {
  expect(normalizeTitle({url, title: 'a'.repeat(50_000)})).toHaveLength(200);
});

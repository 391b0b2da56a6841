import {getPageTitle} from './pageLabels.js';

test.each([
  ['https://cdn.example/films/winter-storm.mp4', 'Winter storm'],
  ['https://cdn.example/films/master.m3u8', 'cdn.example'],
  ['https://www.films.example/about.html', 'films.example'],
  ['', 'New tab'],
])('an untitled page at %j is labelled %j', (url, expectedTitle) => {
  expect(getPageTitle({url, title: ''})).toBe(expectedTitle);
});

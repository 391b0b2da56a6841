import {describeVideo, getContinueSec} from './videoDetails.js';

const VIDEO = {
  width: null,
  height: null,
  mimeType: 'unknown',
  subtitleTracks: [],
  positionSec: null,
  durationSec: 600,
  isLive: false,
};

test.each([
  [{}, ''],
  [{height: 720, mimeType: 'webm'}, '720p · WebM'],
  [{width: 1080, height: 1920}, '1080p'],
  [{mimeType: 'hls', subtitleTracks: [{}, {}]}, 'HLS · 2 subtitles'],
])('describes %j as %j', (fields, expectedText) => {
  expect(describeVideo({...VIDEO, ...fields})).toBe(expectedText);
});

test.each([
  [{positionSec: 240}, 240],
  [{positionSec: 240, durationSec: null}, 240],
  [{positionSec: null}, null],
  [{positionSec: 2}, null],
  [{positionSec: 598}, null],
  [{positionSec: 240, isLive: true}, null],
])('continues %j from %j', (fields, expectedSec) => {
  expect(getContinueSec({...VIDEO, ...fields})).toBe(expectedSec);
});

import fc from 'fast-check';
import {
  FULL_REGION,
  getVisibleRegion,
  planRender,
  turnSize,
  TV_SIZE,
} from './photoGeometry.js';

const PHOTO_SIZE = {width: 4000, height: 3000};
const TOP_LEFT = {x: 0, y: 0, width: 0.5, height: 0.5};

test('fits a whole photo to the TV', () => {
  const view = {quarterTurns: 0, region: FULL_REGION};
  expect(planRender(PHOTO_SIZE, view).resize).toEqual({
    width: 1440,
    height: 1080,
  });
});

test.each([
  [0, {x: 0, y: 0}],
  [1, {x: 0, y: 1500}],
  [2, {x: 2000, y: 1500}],
  [3, {x: 2000, y: 0}],
])('crops the top left of a photo turned %i times', (quarterTurns, origin) => {
  expect(planRender(PHOTO_SIZE, {quarterTurns, region: TOP_LEFT}).crop).toEqual(
    {...origin, width: 2000, height: 1500},
  );
});

test('a photo panned to its left edge shows its left half', () => {
  const region = getVisibleRegion(
    {width: 400, height: 300},
    {width: 400, height: 800},
    {scale: 2, x: 200, y: 0},
  );
  expect(region).toEqual({x: 0, y: 0, width: 0.5, height: 1});
});

test('every zoom gives a crop inside the photo and a picture that fits the TV', () => {
  const length = fc.integer({min: 1, max: 20_000});
  const size = fc.record({width: length, height: length});
  const offset = fc.integer({min: -9000, max: 9000});
  const scale = fc.double({min: 1, max: 6, noNaN: true});
  const zoom = fc.record({scale, x: offset, y: offset});
  fc.assert(
    fc.property(size, size, zoom, fc.nat(3), (photo, screen, pan, turns) => {
      const region = getVisibleRegion(turnSize(photo, turns), screen, pan);
      const {crop, resize} = planRender(photo, {quarterTurns: turns, region});
      const picture = turnSize(resize, turns);
      expect(Math.min(crop.x, crop.y)).toBeGreaterThanOrEqual(0);
      expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0);
      expect(crop.x + crop.width).toBeLessThanOrEqual(photo.width);
      expect(crop.y + crop.height).toBeLessThanOrEqual(photo.height);
      expect(picture.width).toBeLessThanOrEqual(TV_SIZE.width);
      expect(picture.height).toBeLessThanOrEqual(TV_SIZE.height);
    }),
    {seed: 12, numRuns: 300},
  );
});

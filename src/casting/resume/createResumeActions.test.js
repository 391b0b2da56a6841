import {
  advanceSec,
  createVideo,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

const getTvPositionSec = app => app.tv.getStatus().positionSec;

describe('casting a part-watched video from its page again', () => {
  const freshItem = createVideo('film', {query: 'token=fresh'});
  let app;

  beforeEach(async () => {
    app = await startFakeCasting();
    await app.cast(createVideo('film', {query: 'token=old'}), {startSec: 240});
    await app.cast(createVideo('other'));
  });

  test('continues at its resume point, with the fresh link', async () => {
    await app.cast(freshItem);
    expect(app.tv.getLoadedMedia().url).toBe(freshItem.uri);
    expect(getTvPositionSec(app)).toBeCloseTo(240.8, 0);
  });

  test('offers to start over', async () => {
    await app.cast(freshItem);
    app.getLastNotice().action.onPress();
    await waitForReplies();
    expect(getTvPositionSec(app)).toBeLessThan(1);
  });

  test('starts at a position that the viewer chose', async () => {
    await app.cast(freshItem, {startSec: 0});
    expect(getTvPositionSec(app)).toBeLessThan(1);
  });
});

test.each([
  ['a song', 240, 0],
  ['a podcast', 3600, 1],
])('%s of %i s leaves %i resume points', async (_name, durationSec, count) => {
  const app = await startFakeCasting();
  await app.cast(createVideo('track', {kind: 'audio', durationSec}));
  await advanceSec(60);
  expect(app.getPoints()).toHaveLength(count);
});

import {
  advanceSec,
  createVideo,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';
import {MAX_RESUME_POINT_COUNT} from './createResumePoints.js';

useFakeTimers();

async function watchAndStop(app, item, positionSec) {
  await app.connect();
  await app.cast(item, {startSec: positionSec});
  app.session.stopCasting();
  await waitForReplies();
}

test('the saved position is never more than 10 s behind', async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('film'), {startSec: 100});
  app.session.setSpeed(2);
  for (let step = 0; step < 200; step += 1) {
    await advanceSec(0.25);
    expect(
      app.tv.getStatus().positionSec - app.getPoints()[0].positionSec,
    ).toBeLessThanOrEqual(10);
  }
});

test('a stopped video resumes at its position after a restart', async () => {
  const app = await startFakeCasting();
  await watchAndStop(app, createVideo('film'), 240);
  await app.restartApp();
  app.resumePoints.resumeItem(app.getPoints()[0].itemKey);
  await app.connect();
  expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(240.4, 0);
});

test.each([
  ['a video of 60 s', {durationSec: 60}, 10],
  ['a live stream', {isLive: true}, 100],
  ['a private video', {isPrivate: true}, 100],
  ['a video that has barely started', {}, 1],
])('%s gets no resume point', async (_name, fields, positionSec) => {
  const app = await startFakeCasting();
  await watchAndStop(app, createVideo('film', fields), positionSec);
  expect(app.getPoints()).toEqual([]);
});

test.each([
  ['the last 30 s', 300, 271],
  ['the last 5%', 7200, 6841],
])(
  'stopping in %s removes the point',
  async (_name, durationSec, positionSec) => {
    const app = await startFakeCasting();
    await watchAndStop(app, createVideo('film', {durationSec}), 100);
    await watchAndStop(app, createVideo('film', {durationSec}), positionSec);
    expect(app.getPoints()).toEqual([]);
  },
);

test('a newly signed link updates the same point', async () => {
  const app = await startFakeCasting();
  await watchAndStop(app, createVideo('film', {query: 'token=old'}), 100);
  await watchAndStop(app, createVideo('film', {query: 'token=new'}), 200);
  expect(app.getPoints().map(({item}) => item.uri)).toEqual([
    expect.stringContaining('token=new'),
  ]);
});

test('a resume that fails keeps its point', async () => {
  const app = await startFakeCasting();
  await watchAndStop(app, createVideo('film'), 100);
  const points = app.getPoints();
  app.delivery.errorCode = 'linkExpired';
  app.resumePoints.resumeItem(points[0].itemKey);
  await app.connect();
  expect(app.getSession().state).toBe('error');
  expect(app.getPoints()).toEqual(points);
});

test("a stop from the TV's own remote saves the point", async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('film'), {startSec: 100});
  await advanceSec(5);
  app.sendStatus({state: 'idle', media: null, positionSec: 0});
  expect(app.getSession()).toMatchObject({state: 'idle', item: null});
  expect(app.getPoints()[0].positionSec).toBeCloseTo(105.4, 0);
});

test('Undo brings a removed point back', async () => {
  const app = await startFakeCasting();
  await watchAndStop(app, createVideo('first'), 100);
  await watchAndStop(app, createVideo('second'), 100);
  const points = app.getPoints();
  app.resumePoints.removePoint(points[1].itemKey);
  app.getLastNotice().action.onPress();
  expect(app.getPoints()).toEqual(points);
});

test('Clear leaves no trace of a video that was left playing', async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('film'), {startSec: 100});
  app.session.disconnect();
  await app.resumePoints.clear();
  await app.storage.flushWrites();
  expect(app.getStoredText()).not.toContain('film');
});

test('only the newest points are kept', async () => {
  const app = await startFakeCasting();
  for (let index = 0; index <= MAX_RESUME_POINT_COUNT; index += 1) {
    await app.cast(createVideo(`film-${index}`), {startSec: 100});
  }
  expect(app.getPoints()).toHaveLength(MAX_RESUME_POINT_COUNT);
  expect(app.getPoints().at(-1).item.title).toBe('film-1');
});

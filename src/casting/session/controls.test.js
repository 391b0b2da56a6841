import {
  advanceSec,
  createVideo,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

async function startPlaying(fields, options) {
  const app = await startFakeCasting(options);
  await app.cast(createVideo('film', fields), {startSec: 100});
  return app;
}

async function startPaused(fields) {
  const app = await startPlaying(fields);
  app.session.pause();
  app.session.seek(100);
  await advanceSec(5);
  return app;
}

test('pause shows before the TV answers', async () => {
  const app = await startPlaying();
  app.session.pause();
  expect(app.getSession().state).toBe('paused');
  expect(app.tv.getStatus().state).toBe('playing');
});

test('statuses from before a pause do not undo it', async () => {
  const app = await startPlaying();
  app.tv.setDelay(3000);
  app.session.pause();
  const states = new Set([app.getSession().state]);
  app.session.store.subscribe(({state}) => states.add(state));
  await advanceSec(10);
  expect([...states]).toEqual(['paused']);
});

test('statuses from before a seek do not move the position back', async () => {
  const app = await startPlaying();
  app.tv.setDelay(3000);
  app.session.seek(300);
  const positionsSec = [];
  app.session.positionStore.subscribe(({positionSec}) =>
    positionsSec.push(positionSec),
  );
  await advanceSec(10);
  expect(Math.min(...positionsSec)).toBeGreaterThanOrEqual(300);
});

test('five quick +10 s taps move 50 s', async () => {
  const app = await startPaused();
  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    app.session.skip(10);
    await advanceSec(0.04);
  }
  await advanceSec(5);
  expect(app.tv.getStatus().positionSec).toBe(150);
  expect(app.getPositionSec()).toBe(150);
});

test.each([
  [-20, 0],
  [9999, 600],
])('a seek to %d s is clamped to %d s', async (targetSec, expectedSec) => {
  const app = await startPaused();
  app.session.seek(targetSec);
  await waitForReplies();
  expect(app.tv.getStatus().positionSec).toBe(expectedSec);
});

test('a live stream ignores seek, skip and speed', async () => {
  const app = await startPlaying({isLive: true});
  const commands = [jest.spyOn(app.tv, 'seek'), jest.spyOn(app.tv, 'setRate')];
  app.session.seek(30);
  app.session.skip(10);
  app.session.setSpeed(2);
  await waitForReplies();
  commands.forEach(command => expect(command).not.toHaveBeenCalled());
});

test('the position advances at the chosen speed', async () => {
  const app = await startPlaying();
  const startSec = app.getPositionSec();
  app.session.setSpeed(2);
  await advanceSec(20);
  expect(app.getPositionSec() - startSec).toBeCloseTo(40, -0.5);
});

test('a TV without speed control stays at normal speed', async () => {
  const app = await startPlaying({}, {capabilities: {rate: false}});
  app.session.setSpeed(2);
  expect(app.getSession().speed).toBe(1);
});

test('a dragged volume slider sends few commands and ends on its last value', async () => {
  const app = await startPlaying();
  const setVolume = jest.spyOn(app.tv, 'setVolume');
  for (let step = 1; step <= 40; step += 1) {
    app.session.setVolume(step / 100);
    await advanceSec(0.01);
  }
  await waitForReplies();
  expect(setVolume.mock.calls.length).toBeLessThanOrEqual(6);
  expect(app.tv.getStatus().volume).toBe(0.4);
});

test('mute reaches the TV', async () => {
  const app = await startPlaying();
  app.session.setMute(true);
  await waitForReplies();
  expect(app.tv.getStatus().muted).toBe(true);
});

test("a refused command returns the control to the TV's value", async () => {
  const app = await startPlaying();
  jest.spyOn(app.tv, 'pause').mockRejectedValue({code: 'commandRejected'});
  app.session.pause();
  await waitForReplies();
  expect(app.getSession().state).toBe('playing');
});

test("a pause from the TV's own remote shows", async () => {
  const app = await startPlaying();
  app.tv.pause();
  await waitForReplies();
  expect(app.getSession().state).toBe('paused');
});

test('a seek that is still waiting does not reach the next item', async () => {
  const app = await startPlaying();
  app.session.seek(400);
  await app.cast(createVideo('other'));
  expect(app.tv.getStatus().positionSec).toBeLessThan(1);
});

test('+10 s taps past the end do not also skip the next item', async () => {
  const app = await startPlaying();
  app.queue.addItems([createVideo('next')]);
  app.session.seek(595);
  await waitForReplies();
  for (let tapCount = 0; tapCount < 3; tapCount += 1) {
    app.session.skip(10);
    await advanceSec(0.03);
  }
  await waitForReplies();
  expect(app.tv.getStatus()).toMatchObject({
    state: 'playing',
    media: {title: 'next'},
  });
  expect(app.tv.getStatus().positionSec).toBeLessThan(1);
});

test('a joined stream seeks by loading again from the segment', async () => {
  const app = await startPlaying({query: 'mode=joined'});
  app.session.seek(302);
  await advanceSec(5);
  expect(app.delivery.preparedOptions.at(-1).startSec).toBe(302);
  expect(app.getPositionSec()).toBeCloseTo(
    300 + app.tv.getStatus().positionSec,
    0,
  );
});

test('the session store does not change while the position ticks', async () => {
  const app = await startPlaying();
  const listener = jest.fn();
  app.session.store.subscribe(listener);
  await advanceSec(30);
  expect(listener).not.toHaveBeenCalled();
  expect(app.getPositionSec()).toBeCloseTo(130.4, 0);
});

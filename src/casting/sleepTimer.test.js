import {
  advanceSec,
  BEDROOM_TV,
  createVideos,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../test/support/casting/fakeCasting.js';

useFakeTimers();

async function startQueue() {
  const app = await startFakeCasting();
  await app.castAll(createVideos(['a', 'b']));
  return app;
}

test('the countdown pauses, then ends the session after 5 s', async () => {
  const app = await startQueue();
  app.sleepTimer.startCountdown(1);
  await advanceSec(64.9);
  expect(app.tv.getStatus().state).toBe('paused');
  await advanceSec(0.2);
  expect(app.getSession().receiver).toBeNull();
  expect(app.sleepTimer.store.getState().sleepAt).toBeNull();
});

test('Play within those 5 s keeps the session', async () => {
  const app = await startQueue();
  app.sleepTimer.startCountdown(1);
  await advanceSec(62);
  app.session.play();
  await advanceSec(10);
  expect(app.tv.getStatus().state).toBe('playing');
});

test('a cancelled countdown does nothing', async () => {
  const app = await startQueue();
  app.sleepTimer.startCountdown(1);
  app.sleepTimer.cancel();
  await advanceSec(70);
  expect(app.getSession().state).toBe('playing');
});

test('"end of item" ends the session and leaves the next item queued', async () => {
  const app = await startQueue();
  app.sleepTimer.startUntilItemEnd();
  await app.finishItem();
  await advanceSec(5);
  expect(app.getSession().receiver).toBeNull();
  expect(app.getQueueTitles()).toEqual(['b']);
});

test('cancelling "end of item" refills the queue on the TV', async () => {
  const app = await startQueue();
  app.sleepTimer.startUntilItemEnd();
  await waitForReplies();
  app.sleepTimer.cancel();
  await waitForReplies();
  expect(app.getTvQueueTitles()).toEqual(['b']);
});

test('the countdown survives a restart', async () => {
  const app = await startQueue();
  app.sleepTimer.startCountdown(1);
  await app.restartApp({afterSec: 30});
  await advanceSec(40);
  expect(app.tv.getStatus().state).toBe('idle');
});

test('the countdown moves to another TV with the item', async () => {
  const app = await startQueue();
  app.sleepTimer.startCountdown(1);
  await app.connect(BEDROOM_TV);
  await advanceSec(70);
  expect(app.getSession().receiver).toBeNull();
});

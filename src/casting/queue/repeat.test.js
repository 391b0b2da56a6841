import {
  BEDROOM_TV,
  createVideo,
  createVideos,
  startFakeCasting,
  useFakeTimers,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

const getRepeatMode = app => app.queue.store.getState().repeatMode;

describe.each(['one', 'all'])('repeat %s and a single item', repeatMode => {
  test('turned on while the item plays, it repeats the item', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.queue.setRepeatMode(repeatMode);
    await app.finishItem();
    await app.finishItem();
    expect(app.getSession().state).toBe('playing');
  });

  test('left on from an album, it is turned off', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['song'], {kind: 'audio'}));
    app.queue.setRepeatMode(repeatMode);
    await app.cast(createVideo('film'));
    await app.finishItem();
    expect([getRepeatMode(app), app.getSession().state]).toEqual([
      'off',
      'ended',
    ]);
  });

  test('it stays on when the item moves to another TV', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.queue.setRepeatMode(repeatMode);
    await app.connect(BEDROOM_TV);
    expect(getRepeatMode(app)).toBe(repeatMode);
  });
});

test('repeat all goes from a single item on to Up Next', async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('film'));
  app.queue.addItems(createVideos(['next']));
  app.queue.setRepeatMode('all');
  await app.finishItem();
  expect(app.getTvTitle()).toBe('next');
});

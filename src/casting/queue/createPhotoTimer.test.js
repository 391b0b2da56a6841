import {
  advanceSec,
  createVideo,
  createVideos,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

const PHOTO = {kind: 'photo', source: 'local', durationSec: null};

async function startPhotoQueue(settings) {
  const app = await startFakeCasting();
  app.settings.updateSettings({slideshowSec: 8, ...settings});
  await app.castAll(createVideos(['beach', 'forest'], PHOTO));
  return app;
}

test('a queued photo advances after the slideshow interval', async () => {
  const app = await startPhotoQueue();
  await advanceSec(7);
  const earlierTitle = app.getTvTitle();
  await advanceSec(1);
  expect([earlierTitle, app.getTvTitle()]).toEqual(['beach', 'forest']);
});

test('the last photo stays on the TV', async () => {
  const app = await startPhotoQueue();
  await advanceSec(60);
  expect([app.getSession().state, app.getTvTitle()]).toEqual([
    'ended',
    'forest',
  ]);
});

test('a queued photo stays with auto-play off', async () => {
  const app = await startPhotoQueue({autoPlayNext: false});
  await advanceSec(60);
  expect(app.getTvTitle()).toBe('beach');
});

test('Previous returns to a queued photo', async () => {
  const app = await startPhotoQueue();
  await advanceSec(9);
  app.session.playPrevious();
  await waitForReplies();
  expect(app.getTvTitle()).toBe('beach');
});

test('a photo from outside the queue does not start Up Next', async () => {
  const app = await startFakeCasting();
  app.queue.addItems(createVideos(['film']));
  await app.cast(createVideo('beach', PHOTO));
  await advanceSec(60);
  expect(app.getTvTitle()).toBe('beach');
});

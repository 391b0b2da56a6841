import {
  advanceSec,
  createVideo,
  createVideos,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

// Each prepares the app and returns the tap that leads to the item 'locked'.
const PATHS = {
  async castItem(app) {
    return () => app.session.castItem(createVideo('locked'));
  },
  async castItems(app) {
    return () => app.session.castItems(createVideos(['locked']), 0);
  },
  async castQueueItem(app) {
    const item = createVideo('locked');
    app.queue.addItems([item]);
    return () => app.session.castQueueItem(item.id);
  },
  async resumeItem(app) {
    await app.cast(createVideo('locked'), {startSec: 100});
    await app.cast(createVideo('other'));
    return () => app.resumePoints.resumeItem(app.getPoints()[0].itemKey);
  },
  async playPrevious(app) {
    await app.cast(createVideo('locked'));
    await app.cast(createVideo('other'));
    return app.session.playPrevious;
  },
  async retryItem(app) {
    await app.cast(createVideo('locked'), {startSec: 599});
    await advanceSec(2);
    return app.session.retryItem;
  },
};

describe.each(Object.keys(PATHS))('%s of a locked item', pathName => {
  async function countLoadsAfterTap({isPinKnown}) {
    const app = await startFakeCasting();
    const tap = await PATHS[pathName](app);
    app.itemLock.lockTitles(['locked']);
    app.itemLock.isPinKnown = isPinKnown;
    const load = jest.spyOn(app.tv, 'load');
    tap();
    await waitForReplies();
    return load.mock.calls.length;
  }

  test('loads nothing without the PIN', async () => {
    expect(await countLoadsAfterTap({isPinKnown: false})).toBe(0);
  });

  test('loads it with the PIN', async () => {
    expect(await countLoadsAfterTap({isPinKnown: true})).toBe(1);
  });
});

test('an item that waited for a TV asks again once the unlock has ended', async () => {
  const app = await startFakeCasting({isConnected: false});
  await app.cast(createVideo('locked'));
  app.itemLock.lockTitles(['locked']);
  await app.connect();
  expect(app.getTvTitle()).toBeNull();
  expect(app.getSession().pendingItem).toBeNull();
});

test("a newly locked item leaves the TV's own queue", async () => {
  const app = await startFakeCasting();
  await app.castAll(createVideos(['a', 'locked', 'c']));
  app.itemLock.lockTitles(['locked']);
  await waitForReplies();
  expect(app.getTvQueueTitles()).toEqual(['c']);
});

test('repeat one does not replay an item that is locked by then', async () => {
  const app = await startFakeCasting();
  await app.castAll(createVideos(['locked']));
  app.queue.setRepeatMode('one');
  app.itemLock.lockTitles(['locked']);
  await app.finishItem();
  expect(app.getSession().state).toBe('ended');
});

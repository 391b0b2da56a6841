import {
  advanceSec,
  createVideo,
  createVideos,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

const RELAYED = {query: 'mode=relay'};

async function startPlaying(fields, options) {
  const app = await startFakeCasting(options);
  await app.cast(
    createVideo('film', {artUrl: 'https://videos.test/art.jpg', ...fields}),
    {startSec: 100},
  );
  return {app, ...app.platform};
}

describe('the notification', () => {
  test('shows the item and its controls', async () => {
    const {notifications} = await startPlaying();
    expect(notifications.shownPlayback).toEqual({
      title: 'film',
      body: 'Casting to Living Room TV',
      artUrl: 'https://videos.test/art.jpg',
      actions: ['skipBack', 'pause', 'skipForward', 'stop'],
    });
  });

  test('offers no skipping in a live stream', async () => {
    const {notifications} = await startPlaying({isLive: true});
    expect(notifications.shownPlayback.actions).toEqual(['pause', 'stop']);
  });

  test.each([
    ['pause', {state: 'paused'}],
    ['skipForward', {positionSec: expect.closeTo(111, 0)}],
    ['skipBack', {positionSec: expect.closeTo(91, 0)}],
    ['stop', {state: 'idle'}],
  ])('sends %s to the TV', async (action, expectedStatus) => {
    const {app, notifications} = await startPlaying();
    notifications.pressAction(action);
    await waitForReplies();
    expect(app.tv.getStatus()).toMatchObject(expectedStatus);
  });

  test('hides the title and art of a private item', async () => {
    const {notifications} = await startPlaying({isPrivate: true});
    expect(notifications.shownPlayback).toMatchObject({
      title: 'Beamlet',
      artUrl: null,
    });
  });

  test('hides the title and art once the item is locked again', async () => {
    const {app, notifications} = await startPlaying();
    app.itemLock.lockTitles(['film']);
    await waitForReplies();
    expect(notifications.shownPlayback).toMatchObject({
      title: 'Beamlet',
      artUrl: null,
    });
  });

  test('stays up between queue items, also past a failed one', async () => {
    const {app, notifications} = await startPlaying(RELAYED);
    const hidePlayback = jest.spyOn(notifications, 'hidePlayback');
    app.queue.addItems([
      createVideo('bad', {query: 'error=fileMissing'}),
      createVideo('next', RELAYED),
    ]);
    await app.finishItem();
    expect(notifications.shownPlayback.title).toBe('next');
    expect(hidePlayback).not.toHaveBeenCalled();
  });

  test('goes away after the last item', async () => {
    const {app, notifications} = await startPlaying();
    await app.finishItem();
    expect(notifications.shownPlayback).toBeNull();
  });

  test('is shown on return to the foreground when the OS refused it', async () => {
    const app = await startFakeCasting();
    const {notifications, appState} = app.platform;
    jest
      .spyOn(notifications, 'showPlayback')
      .mockRejectedValueOnce(new Error('Background start'));
    appState.setState('background', true);
    await app.cast(createVideo('film'));
    appState.setState('active', true);
    await waitForReplies();
    expect(notifications.shownPlayback.title).toBe('film');
  });
});

describe("Android's background lock", () => {
  const NOT_RESUMABLE = {isPrivate: true};

  test('is held while a resumable item plays', async () => {
    const {wakeLocks} = await startPlaying();
    expect(wakeLocks.isBackgroundLockHeld).toBe(true);
  });

  test('is released when a resumable item pauses', async () => {
    const {app, wakeLocks} = await startPlaying();
    app.session.pause();
    await waitForReplies();
    expect(wakeLocks.isBackgroundLockHeld).toBe(false);
  });

  test("is not held for direct items in the TV's own queue", async () => {
    const {app, wakeLocks} = await startPlaying(NOT_RESUMABLE);
    app.queue.addItems(createVideos(['next']));
    await waitForReplies();
    expect(wakeLocks.isBackgroundLockHeld).toBe(false);
  });

  test('is held while the phone serves the media, and no longer', async () => {
    const {app, wakeLocks} = await startPlaying({...RELAYED, ...NOT_RESUMABLE});
    expect(wakeLocks.isBackgroundLockHeld).toBe(true);
    await app.finishItem();
    expect(wakeLocks.isBackgroundLockHeld).toBe(false);
  });

  test('is held when the phone has to load the next item', async () => {
    const {app, wakeLocks} = await startPlaying(NOT_RESUMABLE);
    app.queue.addItems(createVideos(['next'], RELAYED));
    await waitForReplies();
    expect(wakeLocks.isBackgroundLockHeld).toBe(true);
  });

  test.each([
    ['is longer than', createVideos(['b', 'c', 'd', 'e'])],
    ['has a relayed item after', [createVideo('b'), createVideo('c', RELAYED)]],
  ])("is held when Up Next %s the TV's own queue", async (_name, items) => {
    const {app, wakeLocks} = await startPlaying(NOT_RESUMABLE);
    app.queue.addItems(items);
    await waitForReplies();
    expect(wakeLocks.isBackgroundLockHeld).toBe(true);
  });

  test('is held until the sleep timer has ended the session', async () => {
    const {app, wakeLocks} = await startPlaying(NOT_RESUMABLE);
    app.sleepTimer.startCountdown(1);
    await advanceSec(63);
    expect(wakeLocks.isBackgroundLockHeld).toBe(true);
    await advanceSec(3);
    expect(wakeLocks.isBackgroundLockHeld).toBe(false);
  });
});

test.each([
  ['relayed', RELAYED, true],
  ['direct', {}, false],
])("iOS's screen lock for a %s item", async (_name, fields, isHeld) => {
  const {wakeLocks} = await startPlaying(fields, {canRunInBackground: false});
  expect(wakeLocks).toMatchObject({
    isScreenLockHeld: isHeld,
    isBackgroundLockHeld: false,
  });
});

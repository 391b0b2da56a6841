import {
  advanceSec,
  createVideo,
  createVideos,
  startFakeCasting,
  TV,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

describe('after a restart', () => {
  test('the app rejoins what is playing without loading it again', async () => {
    const app = await startFakeCasting();
    const item = createVideo('film');
    await app.cast(item);
    await app.restartApp({afterSec: 100});
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      receiver: TV,
      item,
    });
    expect(app.getPositionSec()).toBeCloseTo(100.5, 0);
    expect(app.delivery.preparedOptions).toEqual([]);
  });

  test('the app follows a TV that played several queue items meanwhile', async () => {
    const app = await startFakeCasting();
    await app.castAll(
      createVideos(['a', 'b', 'c', 'd', 'e'], {durationSec: 100}),
    );
    await advanceSec(20);
    await app.restartApp({afterSec: 200});
    expect(app.getSession().item.title).toBe('c');
    expect(app.getQueueTitles()).toEqual(['d', 'e']);
    expect(app.getTvQueueTitles()).toEqual(['d', 'e']);
    expect(app.getPoints().map(({item}) => item.title)).not.toContain('a');
  });

  test('media that the phone served is loaded again at its position', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film', {query: 'mode=relay'}), {startSec: 200});
    await app.restartApp({afterSec: 5});
    expect(app.delivery.publishedUrls).toContain(app.tv.getLoadedMedia().url);
    expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(205.5, 0);
  });

  test('the app rejoins once the TV can be reached', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.tv.failNextConnect();
    await app.restartApp();
    await advanceSec(2);
    expect(app.getSession().state).toBe('playing');
  });

  test('a TV that has finished is left alone, without a notice', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    await app.restartApp({afterSec: 700});
    expect(app.getSession()).toMatchObject({
      state: 'idle',
      receiver: null,
      connectError: null,
    });
    expect(app.shownNotices).toEqual([]);
  });

  test('items that the TV had the time to finish leave Up Next', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c', 'd', 'e']));
    await app.restartApp({afterSec: 2500});
    expect(app.getQueueTitles()).toEqual(['e']);
  });

  test('items stay in Up Next when the TV stopped before their end', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c']));
    app.tv.stop();
    await app.restartApp({afterSec: 1000});
    expect(app.getQueueTitles()).toEqual(['b', 'c']);
  });

  test('items stay in Up Next when the TV was left paused', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b']));
    app.session.pause();
    await waitForReplies();
    app.tv.stop();
    await app.restartApp({afterSec: 2500});
    expect(app.getQueueTitles()).toEqual(['b']);
  });

  test('the item being rejoined counts as stored', async () => {
    const app = await startFakeCasting();
    const item = createVideo('film');
    await app.cast(item);
    app.tv.setReceivers([]);
    await app.restartApp();
    expect(app.listStoredItems()).toEqual([item]);
  });

  test('a TV that the viewer disconnected from is not rejoined', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.session.disconnect();
    await app.restartApp();
    expect(app.getSession().receiver).toBeNull();
  });

  test('Previous reaches the item before the rejoined one', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c']), 1);
    await app.restartApp();
    app.session.playPrevious();
    await waitForReplies();
    expect(app.getTvTitle()).toBe('a');
  });

  test('an item that was still loading is back in Up Next', async () => {
    const app = await startFakeCasting();
    app.tv.setDelay(5000);
    app.tv.failNextLoad();
    await app.castAll(createVideos(['a', 'b']));
    await app.restartApp({afterSec: 10});
    expect(app.getQueueTitles()).toEqual(['a', 'b']);
  });
});

describe('private items', () => {
  const createSecrets = (titles, fields) =>
    createVideos(titles, {isPrivate: true, ...fields});

  test('leave nothing in storage while cast and queued', async () => {
    const app = await startFakeCasting();
    const writes = jest.spyOn(app.platform.keyValueStore, 'setItem');
    const items = createSecrets(['secret-1', 'secret-2']);
    await app.castAll(items);
    app.platform.documentPicker.enqueueSelection([
      app.platform.files.createFile(
        'secret.srt',
        '1\n00:00:01,000 --> 00:00:02,000\nHello\n',
      ),
    ]);
    app.tracks.pickSubtitleFile();
    await advanceSec(60);
    app.session.stopCasting();
    await waitForReplies();
    const writtenText = JSON.stringify(writes.mock.calls);
    expect(writtenText).not.toMatch(/secret|subtitle:/);
    expect(writtenText).not.toContain(items[0].id);
  });

  test('are rejoined as private, and still leave nothing', async () => {
    const app = await startFakeCasting();
    await app.castAll(
      createSecrets(['secret-1', 'secret-2'], {durationSec: 100}),
    );
    await app.restartApp();
    await advanceSec(60);
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      item: {title: 'secret-1', isPrivate: true},
    });
    expect(app.getStoredText()).not.toContain('secret');
  });

  test('that the phone served are stopped after a restart', async () => {
    const app = await startFakeCasting();
    await app.castAll(createSecrets(['secret'], {query: 'mode=relay'}));
    await app.restartApp();
    expect(app.tv.getStatus().state).toBe('idle');
    expect(app.getLastNotice().message).toBe('Casting stopped');
  });
});

describe('after a suspension', () => {
  /** The clock jumps while no timer of the app runs. */
  async function suspendApp(app, durationSec) {
    app.platform.appState.setState('background', true);
    jest.setSystemTime(Date.now() + durationSec * 1000);
    app.platform.appState.setState('active', true);
    await waitForReplies();
  }

  test('the app reads the TV again', async () => {
    const app = await startFakeCasting({canRunInBackground: false});
    await app.cast(createVideo('film'));
    const connect = jest.spyOn(app.tv, 'connect');
    await suspendApp(app, 300);
    expect(connect).toHaveBeenCalledWith(
      TV.id,
      expect.objectContaining({isJoinOnly: true}),
    );
    expect(app.getPositionSec()).toBeCloseTo(300.7, 0);
  });

  test('a TV that stopped long ago keeps its resume point and starts nothing', async () => {
    const app = await startFakeCasting({canRunInBackground: false});
    await app.cast(createVideo('film'), {startSec: 240});
    app.queue.addItems(createVideos(['next']));
    app.tv.stop();
    await suspendApp(app, 7200);
    expect(app.getSession().receiver).toBeNull();
    expect(app.getPoints()[0].positionSec).toBeCloseTo(240, 0);
    expect(app.getQueueTitles()).toEqual(['next']);
  });

  test('items that the TV had the time to finish leave Up Next', async () => {
    const app = await startFakeCasting({canRunInBackground: false});
    await app.castAll(createVideos(['a', 'b', 'c', 'd', 'e']));
    app.tv.stop();
    await suspendApp(app, 2500);
    expect(app.getQueueTitles()).toEqual(['e']);
  });

  test('a wake-up with the screen off saves the position, without a notice', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    jest.setSystemTime(Date.now() + 300_000);
    app.tv.dropConnection();
    await advanceSec(2);
    expect(app.getPoints()[0].positionSec).toBeGreaterThan(300);
    expect(app.shownNotices).toEqual([]);
  });

  test('Pause on the lock screen pauses the item that the TV has moved on to', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b']));
    app.tv.disconnect();
    await advanceSec(610);
    app.platform.notifications.pressAction('pause');
    await advanceSec(2);
    expect(app.tv.getStatus()).toMatchObject({
      state: 'paused',
      media: {title: 'b'},
    });
  });

  test('an overdue sleep timer fires', async () => {
    const app = await startFakeCasting({canRunInBackground: false});
    await app.cast(createVideo('film', {durationSec: 7200}));
    app.sleepTimer.startCountdown(15);
    await suspendApp(app, 1000);
    await advanceSec(6);
    expect(app.tv.getStatus().state).toBe('idle');
  });
});

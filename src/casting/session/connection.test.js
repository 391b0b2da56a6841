import {
  advanceSec,
  BEDROOM_TV,
  createVideo,
  createVideos,
  SPEAKER,
  startFakeCasting,
  TV,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

describe('choosing a TV', () => {
  test('an item cast with no TV waits, then plays on the chosen TV', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.cast(createVideo('film'), {startSec: 90});
    expect(app.getSession().pendingItem.title).toBe('film');

    await app.connect();

    expect(app.getSession()).toMatchObject({
      state: 'playing',
      pendingItem: null,
    });
    expect(app.tv.getLoadedMedia().options.startSec).toBe(90);
  });

  test('a cancelled item does not play after connecting', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.cast(createVideo('film'));
    app.session.cancelPendingItem();
    await app.connect();
    expect(app.getTvTitle()).toBeNull();
  });

  test('a failed connection names the TV and keeps the item waiting', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.cast(createVideo('film'));
    app.tv.failNextConnect('timeout');
    await app.connect();
    expect(app.getSession()).toMatchObject({
      state: 'error',
      connectError: {
        receiverId: TV.id,
        message: expect.stringContaining("didn't answer"),
      },
      pendingItem: {title: 'film'},
    });
  });

  test('the last of two quick choices wins', async () => {
    const app = await startFakeCasting({isConnected: false});
    app.session.connect(TV);
    await app.connect(BEDROOM_TV);
    expect(app.getSession()).toMatchObject({
      receiver: BEDROOM_TV,
      connectError: null,
    });
  });

  test('a video cast to a speaker waits for a TV', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.connect(SPEAKER);
    await app.cast(createVideo('film'));
    expect(app.getSession()).toMatchObject({
      item: null,
      pendingItem: {title: 'film'},
    });
  });

  test('a speaker plays music', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.connect(SPEAKER);
    await app.cast(createVideo('song', {kind: 'audio'}));
    expect(app.getTvTitle()).toBe('song');
  });

  test('a playing video stays on its TV when a speaker is chosen', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    await app.connect(SPEAKER);
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      receiver: TV,
      connectError: {receiverId: SPEAKER.id},
    });
  });
});

describe('switching TV', () => {
  test('moves the item with its position and pause state', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 200});
    app.session.pause();
    await app.connect(BEDROOM_TV);
    expect(app.getSession()).toMatchObject({
      state: 'paused',
      receiver: BEDROOM_TV,
    });
    expect(app.tv.getStatus().positionSec).toBeCloseTo(200.4, 0);
  });

  test('stops the first TV', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    const stop = jest.spyOn(app.tv, 'stop');
    await app.connect(BEDROOM_TV);
    expect(stop).toHaveBeenCalledTimes(1);
  });

  test('a failed switch can go back to the same position', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 200});
    app.tv.failNextConnect();
    await app.connect(BEDROOM_TV);
    await app.connect(TV);
    expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(200.4, 0);
  });
});

describe('leaving a TV', () => {
  test('Stop casting ends playback and expires the URLs', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film', {query: 'mode=relay'}));
    app.session.stopCasting();
    await waitForReplies();
    expect(app.getSession()).toMatchObject({
      state: 'idle',
      receiver: null,
      item: null,
    });
    expect(app.tv.getStatus().state).toBe('idle');
    expect(app.delivery.publishedUrls.size).toBe(0);
  });

  test('a connection made right after Stop casting stays open', async () => {
    const app = await startFakeCasting();
    app.session.stopCasting();
    await app.connect();
    await app.cast(createVideo('film'));
    expect(app.getTvTitle()).toBe('film');
  });

  test('Disconnect lets the TV play on', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.session.disconnect();
    await waitForReplies();
    expect(app.getSession().receiver).toBeNull();
    expect(app.tv.getStatus().state).toBe('playing');
  });

  test('Disconnect stops media that the phone serves, and says why', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film', {query: 'mode=relay'}));
    app.session.disconnect();
    await waitForReplies();
    expect(app.tv.getStatus().state).toBe('idle');
    expect(app.getLastNotice().detail).toMatch('through this phone');
  });

  test('connecting again picks up what still plays', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.session.disconnect();
    await advanceSec(100);
    await app.connect();
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      item: {title: 'film', isPrivate: false},
    });
    expect(app.getPositionSec()).toBeCloseTo(100.5, 0);
  });
});

describe('losing a TV', () => {
  test('a brief drop reconnects without a notice or a second load', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    const states = new Set();
    app.session.store.subscribe(({state}) => states.add(state));
    app.tv.failNextConnect();
    app.tv.dropConnection();
    await advanceSec(3);
    app.session.pause();
    await waitForReplies();

    expect(app.tv.getStatus().state).toBe('paused');
    expect([...states]).toEqual(['paused']);
    expect(app.shownNotices).toEqual([]);
    expect(app.delivery.preparedOptions).toHaveLength(1);
  });

  test('a pause pressed during a drop reaches the TV afterwards', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.tv.failNextConnect();
    app.tv.dropConnection();
    app.session.pause();
    await advanceSec(3);
    expect(app.tv.getStatus().state).toBe('paused');
  });

  test('Stop casting pressed during a drop reaches the TV afterwards', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.tv.setReceivers([]);
    app.tv.dropConnection();
    app.session.stopCasting();
    await advanceSec(3);
    app.tv.setReceivers([TV]);
    await advanceSec(3);
    expect(app.tv.getStatus().state).toBe('idle');
  });

  test('a drop during a load does not fail the item', async () => {
    const app = await startFakeCasting();
    app.session.castItem(createVideo('film'));
    await advanceSec(0.05);
    app.tv.dropConnection();
    await advanceSec(2);
    expect(app.getSession().state).toBe('playing');
  });

  test('the queue moves on when the item ended during a drop', async () => {
    const app = await startFakeCasting({capabilities: {queue: false}});
    await app.cast(createVideo('first'), {startSec: 597});
    app.queue.addItems([createVideo('second')]);
    app.tv.setReceivers([]);
    app.tv.dropConnection();
    await advanceSec(6);
    app.tv.setReceivers([TV]);
    await advanceSec(3);
    expect(app.getTvTitle()).toBe('second');
  });

  test('a TV that is gone ends the session with a notice and a resume point', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 240});
    app.tv.setReceivers([]);
    app.tv.dropConnection();
    await advanceSec(25);
    expect(app.getSession()).toMatchObject({state: 'idle', receiver: null});
    expect(app.getLastNotice().message).toBe(
      'Lost the connection to Living Room TV',
    );
    expect(app.getPoints()[0].positionSec).toBeCloseTo(240, 0);
  });

  test('a takeover ends the session with a notice and a resume point', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 240});
    app.tv.dropConnection('takenOver');
    expect(app.getSession().receiver).toBeNull();
    expect(app.getLastNotice().detail).toMatch('Another app');
    expect(app.getPoints()).toHaveLength(1);
  });

  test('a TV that leaves a long pause by itself is not called a takeover', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 240});
    app.session.pause();
    await advanceSec(20 * 60);
    app.tv.dropConnection('takenOver');
    expect(app.shownNotices).toEqual([
      {message: 'Casting to Living Room TV has ended'},
    ]);
  });

  test('Next pressed while Wi-Fi is down does not fail the queue', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c'], {source: 'local'}));
    app.delivery.errorCode = 'serverUnavailable';
    app.tv.setReceivers([]);
    app.tv.dropConnection();
    app.session.playNext();
    await advanceSec(3);
    app.delivery.errorCode = null;
    app.tv.setReceivers([TV]);
    await advanceSec(3);
    expect(app.getTvTitle()).toBe('b');
  });

  test("another sender's media on the same TV is a takeover", async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.tv
      .load('https://other.test/a.mp4', 'video/mp4', {}, null)
      .catch(() => {});
    await waitForReplies();
    expect(app.getSession().receiver).toBeNull();
    expect(app.tv.getLoadedMedia().url).toBe('https://other.test/a.mp4');
  });

  test('media that the phone serves is loaded again when its address changes', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film', {query: 'mode=relay'}), {startSec: 50});
    const {url} = app.tv.getLoadedMedia();
    app.delivery.changeAddress();
    await waitForReplies();
    expect(app.tv.getLoadedMedia().url).not.toBe(url);
    expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(50.4, 0);
  });
});

import {
  advanceSec,
  createVideo,
  createVideos,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';

useFakeTimers();

const createPhoto = title =>
  createVideo(title, {kind: 'photo', source: 'local', durationSec: null});

function failEveryLoad(app, code) {
  jest.spyOn(app.tv, 'load').mockRejectedValue({code});
}

test('the load leaves without waiting for a timer or for storage', async () => {
  const app = await startFakeCasting();
  const neverSettle = () => new Promise(() => {});
  Object.assign(app.platform.keyValueStore, {
    getItem: neverSettle,
    setItem: neverSettle,
  });
  const load = jest.spyOn(app.tv, 'load');
  app.session.castItem(createVideo('film'));
  await advanceSec(0);
  expect(load).toHaveBeenCalledTimes(1);
});

test('the failure of a replaced load changes nothing', async () => {
  const app = await startFakeCasting();
  app.tv.failNextLoad();
  app.session.castItem(createVideo('first'));
  await advanceSec(0.05);
  await app.cast(createVideo('second'));
  expect(app.getSession()).toMatchObject({
    state: 'playing',
    item: {title: 'second'},
  });
  expect(app.shownNotices).toEqual([]);
});

test('the reply to a load after Stop casting changes nothing', async () => {
  const app = await startFakeCasting();
  app.session.castItem(createVideo('film'));
  await advanceSec(0.05);
  app.session.stopCasting();
  await waitForReplies();
  expect(app.getSession()).toMatchObject({state: 'idle', item: null});
});

test("a late 'ended' status of the previous item does not end the current one", async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('first'));
  const {media} = app.tv.getStatus();
  await app.cast(createVideo('second'));
  app.sendStatus({state: 'ended', media});
  expect(app.getSession().state).toBe('playing');
});

test("a replaced item's URLs expire", async () => {
  const app = await startFakeCasting();
  await app.cast(createVideo('first', {query: 'mode=relay'}));
  await app.cast(createVideo('second', {query: 'mode=relay'}));
  expect([...app.delivery.publishedUrls]).toEqual([
    app.tv.getLoadedMedia().url,
  ]);
});

describe('failures', () => {
  test('a failed direct load plays through the phone without a notice', async () => {
    const app = await startFakeCasting();
    app.tv.failNextLoad();
    await app.cast(createVideo('film'));
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      isServedByPhone: true,
    });
    expect(app.shownNotices).toEqual([]);
  });

  test('a load that fails both ways shows the message and its cause', async () => {
    const app = await startFakeCasting();
    failEveryLoad(app, 'unsupportedFormat');
    await app.cast(createVideo('film'));
    expect(app.tv.load).toHaveBeenCalledTimes(2);
    expect(app.getSession()).toMatchObject({
      state: 'error',
      error: {
        message: "This video can't be played on the TV",
        detail: "This TV doesn't support its format or sound.",
      },
    });
  });

  test("the media server's cause is preferred to the TV's", async () => {
    const app = await startFakeCasting();
    failEveryLoad(app, 'loadFailed');
    app.delivery.failureCode = 'phoneUnreachable';
    await app.cast(createVideo('film', {query: 'mode=relay'}));
    expect(app.getSession().error.detail).toMatch("can't reach this phone");
  });

  test('an expired link offers to reopen its page', async () => {
    const app = await startFakeCasting();
    const item = createVideo('film', {query: 'error=linkExpired'});
    await app.cast(item);
    app.getLastNotice().action.onPress();
    expect(app.getSession().error.reopenUrl).toBe(item.pageUrl);
    expect(app.openedPages).toEqual([item.pageUrl]);
  });

  test('an expired private link offers no page, which would enter History', async () => {
    const app = await startFakeCasting();
    await app.cast(
      createVideo('film', {query: 'error=linkExpired', isPrivate: true}),
    );
    expect(app.getLastNotice().action).toBeUndefined();
  });

  test('the previous item does not play on behind an item that could not be sent', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('first'));
    await app.cast(createVideo('second', {query: 'error=fileMissing'}));
    expect(app.tv.getStatus().state).toBe('paused');
  });

  test('Retry loads a failed item again', async () => {
    const app = await startFakeCasting();
    app.delivery.errorCode = 'streamUnreachable';
    await app.cast(createVideo('film'), {startSec: 70});
    app.delivery.errorCode = null;
    app.session.retryItem();
    await waitForReplies();
    expect(app.getSession()).toMatchObject({state: 'playing', error: null});
    expect(app.tv.getLoadedMedia().options.startSec).toBe(70);
  });

  test('an error during playback continues through the phone at the position', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'), {startSec: 200});
    app.sendStatus({state: 'error', errorCode: 'mediaNetworkError'});
    await waitForReplies();
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      isServedByPhone: true,
    });
    expect(app.tv.getLoadedMedia().options.startSec).toBeCloseTo(200.4, 0);
  });

  test('a second error soon after the first fails the item', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.sendStatus({state: 'error', errorCode: 'mediaNetworkError'});
    await waitForReplies();
    app.sendStatus({state: 'error', errorCode: 'mediaNetworkError'});
    expect(app.getSession().state).toBe('error');
  });

  test.each([
    [
      'after the site broke off gets the item again',
      'streamUnreachable',
      'playing',
    ],
    ['with no failure was stopped by its remote', null, 'idle'],
  ])('a DLNA TV that stops %s', async (_name, failureCode, state) => {
    const app = await startFakeCasting({capabilities: {requiresCors: false}});
    await app.cast(createVideo('film', {query: 'mode=joined'}));
    app.delivery.failureCode = failureCode;
    app.sendStatus({state: 'idle'});
    await waitForReplies();
    expect(app.getSession().state).toBe(state);
  });

  test('a TV that buffers for 45 s gets the item again', async () => {
    const app = await startFakeCasting();
    await app.cast(createVideo('film'));
    app.tv.pause();
    await waitForReplies();
    app.sendStatus({state: 'buffering'});
    await advanceSec(46);
    expect(app.getSession()).toMatchObject({
      state: 'playing',
      isServedByPhone: true,
    });
  });
});

describe('photos', () => {
  test('rapid photos end on the last one', async () => {
    const app = await startFakeCasting();
    for (const title of ['one', 'two', 'three', 'four']) {
      app.session.castItem(createPhoto(title));
      await advanceSec(0.03);
    }
    await waitForReplies();
    expect(app.getTvTitle()).toBe('four');
  });

  test('a photo has no playback controls', async () => {
    const app = await startFakeCasting();
    await app.cast(createPhoto('beach'));
    const seek = jest.spyOn(app.tv, 'seek');
    app.session.pause();
    app.session.skip(10);
    await waitForReplies();
    expect(app.getSession().state).toBe('playing');
    expect(seek).not.toHaveBeenCalled();
  });

  test('a photo is not something to go back to', async () => {
    const app = await startFakeCasting();
    await app.cast(createPhoto('beach'));
    await app.cast(createVideo('film'));
    expect(app.getSession().hasPrevious).toBe(false);
  });

  test('a failed photo does not start the queue', async () => {
    const app = await startFakeCasting();
    app.queue.addItems(createVideos(['film']));
    app.tv.failNextLoad();
    await app.cast(createPhoto('beach'));
    expect(app.getSession().error.message).toBe(
      "This photo can't be shown on the TV",
    );
    expect(app.getQueueTitles()).toEqual(['film']);
  });
});

describe('channels', () => {
  const createChannel = (number, fields) =>
    createVideo(`channel-${number}`, {
      source: 'playlist',
      isLive: true,
      channel: {playlistId: 'list', channelId: String(number), group: 'News'},
      ...fields,
    });
  const findAdjacentChannel = async ({channel}, step) =>
    createChannel(Number(channel.channelId) + step);

  test('three quick taps on Next step three channels', async () => {
    const app = await startFakeCasting({findAdjacentChannel});
    await app.cast(createChannel(5));
    [1, 2, 3].forEach(() => app.session.playNext());
    await waitForReplies();
    expect(app.getTvTitle()).toBe('channel-8');
  });

  test('Previous steps one channel back', async () => {
    const app = await startFakeCasting({findAdjacentChannel});
    await app.cast(createChannel(5));
    app.session.playPrevious();
    await waitForReplies();
    expect(app.getTvTitle()).toBe('channel-4');
  });

  test('a dead channel does not start the queue', async () => {
    const app = await startFakeCasting({findAdjacentChannel});
    app.queue.addItems(createVideos(['film']));
    await app.cast(createChannel(5, {query: 'error=streamUnreachable'}));
    expect(app.getSession()).toMatchObject({state: 'error', hasNext: true});
  });
});

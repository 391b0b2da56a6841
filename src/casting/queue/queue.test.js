import {
  createVideo,
  createVideos,
  SPEAKER,
  startFakeCasting,
  useFakeTimers,
  waitForReplies,
} from '../../../test/support/casting/fakeCasting.js';
import {MAX_QUEUE_LENGTH} from './queueModel.js';

useFakeTimers();

const getItems = app => app.queue.store.getState().items;

/** Finishes `itemCount` items and returns the title on the TV after each. */
async function finishItems(app, itemCount) {
  const titles = [];
  for (let index = 0; index < itemCount; index += 1) {
    await app.finishItem();
    titles.push(app.getSession().state === 'ended' ? 'end' : app.getTvTitle());
  }
  return titles;
}

describe.each([
  ['with its own queue', true],
  ['without its own queue', false],
])('on a TV %s', (_name, hasQueue) => {
  async function startQueue(titles, startIndex) {
    const app = await startFakeCasting({capabilities: {queue: hasQueue}});
    await app.castAll(createVideos(titles), startIndex);
    return app;
  }

  test('items play in order and leave Up Next', async () => {
    const app = await startQueue(['a', 'b', 'c', 'd', 'e']);
    expect(await finishItems(app, 5)).toEqual(['b', 'c', 'd', 'e', 'end']);
    expect(app.getQueueTitles()).toEqual([]);
  });

  test('an item moved to the top plays next', async () => {
    const app = await startQueue(['a', 'b', 'c', 'd']);
    app.queue.moveItem(2, 0);
    expect(await finishItems(app, 2)).toEqual(['d', 'b']);
  });

  test('a removed item does not play', async () => {
    const app = await startQueue(['a', 'b', 'c']);
    app.queue.removeItem(getItems(app)[0].id);
    expect(await finishItems(app, 1)).toEqual(['c']);
  });

  test('nothing follows with auto-play off', async () => {
    const app = await startQueue(['a', 'b']);
    app.settings.updateSettings({autoPlayNext: false});
    expect(await finishItems(app, 1)).toEqual(['end']);
  });

  test('repeat all wraps to the start', async () => {
    const app = await startQueue(['a', 'b', 'c'], 1);
    app.queue.setRepeatMode('all');
    expect(await finishItems(app, 6)).toEqual(['c', 'a', 'b', 'c', 'a', 'b']);
  });

  test('repeat all loops a queue of one', async () => {
    const app = await startQueue(['a']);
    app.queue.setRepeatMode('all');
    expect(await finishItems(app, 2)).toEqual(['a', 'a']);
  });

  test('repeat one plays the item again', async () => {
    const app = await startQueue(['a', 'b']);
    app.queue.setRepeatMode('one');
    expect(await finishItems(app, 2)).toEqual(['a', 'a']);
  });

  test('shuffle plays every other item once', async () => {
    const app = await startQueue(['a', 'b', 'c', 'd', 'e', 'f'], 2);
    app.queue.setShuffle(true);
    const titles = await finishItems(app, 6);
    expect(titles.pop()).toBe('end');
    expect(titles.sort()).toEqual(['a', 'b', 'd', 'e', 'f']);
  });

  test('a locked item is passed over and stays listed', async () => {
    const app = await startQueue(['a', 'b', 'c']);
    app.itemLock.lockTitles(['b']);
    expect(await finishItems(app, 2)).toEqual(['c', 'end']);
    expect(app.getQueueTitles()).toEqual(['b']);
    expect(app.itemLock.promptCount).toBe(0);
  });
});

describe('editing', () => {
  async function startWithItems(titles) {
    const app = await startFakeCasting();
    app.queue.addItems(createVideos(titles));
    return app;
  }

  test('an item can be moved down', async () => {
    const app = await startWithItems(['a', 'b', 'c']);
    app.queue.moveItem(0, 2);
    expect(app.getQueueTitles()).toEqual(['b', 'c', 'a']);
  });

  test('Undo puts a removed item back at its index', async () => {
    const app = await startWithItems(['a', 'b', 'c']);
    app.queue.removeItem(getItems(app)[1].id);
    app.getLastNotice().action.onPress();
    expect(app.getQueueTitles()).toEqual(['a', 'b', 'c']);
  });

  test('Undo brings a replaced queue back', async () => {
    const app = await startWithItems(['a', 'b']);
    await app.castAll(createVideos(['x', 'y']));
    app.getLastNotice().action.onPress();
    expect(app.getQueueTitles()).toEqual(['a', 'b']);
  });

  test('the same item can be added twice', async () => {
    const app = await startFakeCasting();
    const item = createVideo('a');
    app.queue.addItems([item]);
    app.queue.addItems([item]);
    expect(new Set(getItems(app).map(({id}) => id)).size).toBe(2);
  });

  test('casting a single item leaves the queue as it is', async () => {
    const app = await startWithItems(['a', 'b']);
    await app.cast(createVideo('single'));
    expect(app.getQueueTitles()).toEqual(['a', 'b']);
  });

  test('shuffle leaves the list and its order numbers unchanged', async () => {
    const app = await startWithItems(['a', 'b', 'c', 'd']);
    const items = getItems(app);
    app.queue.setShuffle(true);
    expect(getItems(app)).toEqual(items);
  });

  test('the queue and its modes survive a restart', async () => {
    const app = await startWithItems(['a', 'b']);
    app.queue.setRepeatMode('all');
    await app.restartApp();
    expect(app.queue.store.getState()).toMatchObject({
      items: [{title: 'a'}, {title: 'b'}],
      repeatMode: 'all',
    });
  });

  test('items past the limit are refused', async () => {
    const app = await startWithItems(['a']);
    app.queue.addItems(Array(MAX_QUEUE_LENGTH).fill(createVideo('b')));
    expect(app.getQueueTitles()).toEqual(['a']);
    expect(app.getLastNotice().message).toBe('Up Next is full');
  });
});

describe('Previous and Next', () => {
  test('Previous returns to a played item and lists the current one again', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c']));
    await app.finishItem();
    app.session.playPrevious();
    await waitForReplies();
    expect(app.getTvTitle()).toBe('a');
    expect(app.getQueueTitles()).toEqual(['b', 'c']);
  });

  test('two quick taps on Next move two items', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c', 'd']));
    app.session.playNext();
    app.session.playNext();
    await waitForReplies();
    expect(app.getTvTitle()).toBe('c');
    expect(app.getQueueTitles()).toEqual(['d']);
  });

  test('repeat does not restart a finished queue after a single item', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a']));
    app.queue.setRepeatMode('all');
    await app.cast(createVideo('single'));
    expect(app.getSession().hasNext).toBe(false);
  });

  test('a speaker passes over videos', async () => {
    const app = await startFakeCasting({isConnected: false});
    await app.connect(SPEAKER);
    app.queue.addItems([
      createVideo('film'),
      createVideo('song', {kind: 'audio'}),
    ]);
    expect(app.queue.store.getState().nextItem.title).toBe('song');
  });
});

describe('failed items', () => {
  const failing = {query: 'error=unsupportedFormat'};

  test('keep their error in the list while the queue moves on', async () => {
    const app = await startFakeCasting();
    await app.castAll([createVideo('bad', failing), createVideo('good')]);
    const message = "This video can't be played on the TV";
    expect(app.getTvTitle()).toBe('good');
    expect(getItems(app)).toMatchObject([{title: 'bad', error: {message}}]);
    expect(app.getLastNotice()).toMatchObject({message, isError: true});
  });

  test('stop the queue after one pass, also on repeat', async () => {
    const app = await startFakeCasting();
    app.queue.setRepeatMode('all');
    await app.castAll(createVideos(['a', 'b', 'c'], failing));
    expect(app.delivery.preparedOptions).toHaveLength(3);
    expect(app.getSession().state).toBe('error');
  });

  test('all get another chance when the first is tapped', async () => {
    const app = await startFakeCasting();
    app.delivery.errorCode = 'streamUnreachable';
    await app.castAll(createVideos(['a', 'b']));
    app.delivery.errorCode = null;
    app.session.castQueueItem(getItems(app)[0].id);
    await waitForReplies();
    expect(await finishItems(app, 1)).toEqual(['b']);
  });
});

describe("the TV's own queue", () => {
  test('holds the next three items', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c', 'd', 'e']));
    expect(app.getTvQueueTitles()).toEqual(['b', 'c', 'd']);
  });

  test('ends before an item that needs the phone', async () => {
    const app = await startFakeCasting();
    await app.castAll([
      ...createVideos(['a', 'b']),
      createVideo('c', {query: 'mode=relay'}),
      createVideo('d'),
    ]);
    expect(app.getTvQueueTitles()).toEqual(['b']);
  });

  test('advances without a load from the phone, and is topped up', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b', 'c', 'd', 'e']));
    await app.finishItem();
    expect(app.delivery.preparedOptions).toHaveLength(1);
    expect(app.getTvQueueTitles()).toEqual(['c', 'd', 'e']);
  });

  test('is emptied by Clear', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b']));
    app.queue.clear();
    await waitForReplies();
    expect(app.getTvQueueTitles()).toEqual([]);
  });

  test('is filled again after another item is cast', async () => {
    const app = await startFakeCasting();
    await app.castAll(createVideos(['a', 'b']));
    await app.cast(createVideo('single'));
    expect(app.getTvQueueTitles()).toEqual(['b']);
  });
});

/**
 * Up Next as immutable data. An entry keeps its index when it plays, so that
 * Previous and repeat can reach it.
 *
 * @typedef {import('../castItem.js').CastItem} CastItem
 *
 * @typedef {object} QueueEntry
 * @property {CastItem} item
 * @property {'unplayed' | 'starting' | 'played' | 'skipped' | 'failed'} status
 *   'starting' is being loaded; 'skipped' precedes the track that an album was started from.
 * @property {number} shuffleRank The play order while shuffled.
 * @property {import('../castingTypes.js').PlaybackError | null} error
 *
 * @typedef {object} QueueModel
 * @property {QueueEntry[]} entries
 * @property {CastItem | null} currentItem Need not be an entry.
 * @property {CastItem[]} previousItems The latest last.
 * @property {boolean} isShuffled
 * @property {'off' | 'one' | 'all'} repeatMode
 */

export const MAX_QUEUE_LENGTH = 5000;

/** @type {QueueModel} */
export const EMPTY_MODEL = {
  entries: [],
  currentItem: null,
  previousItems: [],
  isShuffled: false,
  repeatMode: 'off',
};

export const isListed = ({status}) =>
  status === 'unplayed' || status === 'failed';
export const isPast = ({status}) => status === 'played' || status === 'skipped';

export const findEntry = ({entries}, itemId) =>
  entries.find(({item}) => item.id === itemId);

export const isCurrentQueued = model =>
  Boolean(model.currentItem && findEntry(model, model.currentItem.id));

export const listInPlayOrder = ({entries, isShuffled}) =>
  isShuffled
    ? [...entries].sort((a, b) => a.shuffleRank - b.shuffleRank)
    : entries;

/** Sets `status` on the entries that `predicate` accepts; returns `model` itself when there are none. */
export function setStatus(model, predicate, status, error = null) {
  if (!model.entries.some(predicate)) {
    return model;
  }
  const entries = model.entries.map((entry, index) =>
    predicate(entry, index) ? {...entry, status, error} : entry,
  );
  return {...model, entries};
}

/**
 * @param {QueueModel} model
 * @param {(item: CastItem) => boolean} canPlay
 * @param {number} maxCount
 * @returns {CastItem[]} What plays after the current item. Failed items never do.
 */
export function listNextItems(model, canPlay, maxCount) {
  const orderedEntries = listInPlayOrder(model);
  const wraps = model.repeatMode === 'all' && isCurrentQueued(model);
  const passes = [
    entry => entry.status === 'unplayed',
    entry => wraps && (isPast(entry) || entry.status === 'starting'),
  ];
  const items = [];
  for (const isInPass of passes) {
    for (const entry of orderedEntries) {
      if (items.length === maxCount) {
        return items;
      }
      if (isInPass(entry) && canPlay(entry.item)) {
        items.push(entry.item);
      }
    }
  }
  return items;
}

function leaveCurrentItem(model, direction) {
  const {currentItem, previousItems} = model;
  const isCurrent = entry => entry.item.id === currentItem?.id;
  if (direction === 'previous') {
    return {
      ...setStatus(
        model,
        entry => isCurrent(entry) && entry.status !== 'failed',
        'unplayed',
      ),
      previousItems: previousItems.slice(0, -1),
    };
  }
  const isStarting = entry => entry.status === 'starting';
  const startingStatus = direction === 'next' ? 'played' : 'unplayed';
  const leftModel = setStatus(model, isStarting, startingStatus);
  const leftEntry = leftModel.entries.find(isCurrent);
  // The photo viewer deletes the file of a photo that it has replaced.
  const isRemembered = leftEntry
    ? !isListed(leftEntry)
    : currentItem && currentItem.kind !== 'photo';
  return isRemembered
    ? {
        ...leftModel,
        previousItems: [...previousItems, currentItem].slice(-MAX_QUEUE_LENGTH),
      }
    : leftModel;
}

/**
 * Makes `item` the current item.
 *
 * @param {QueueModel} model
 * @param {CastItem} item
 * @param {'next' | 'previous'} [direction] Undefined when the viewer chose `item`.
 * @returns {QueueModel}
 */
export function startItem(model, item, direction) {
  const isTarget = entry => entry.item.id === item.id;
  const targetIndex = model.entries.findIndex(isTarget);
  const target = model.entries[targetIndex];
  const isSameItem = model.currentItem?.id === item.id;
  let next =
    isSameItem && !direction ? model : leaveCurrentItem(model, direction);
  if (
    direction === 'next' &&
    target &&
    isPast(target) &&
    model.repeatMode === 'all'
  ) {
    next = setStatus(next, isPast, 'unplayed');
  } else if (!direction && target?.status === 'failed') {
    // One cause often fails a run of items, so a retry covers the rest of them.
    next = setStatus(
      next,
      (entry, index) => entry.status === 'failed' && index > targetIndex,
      'unplayed',
    );
  }
  return {...setStatus(next, isTarget, 'starting'), currentItem: item};
}

/** Turns repeat off for a new item from outside the queue, so that a mode left on from an album does not loop a film. */
export function resetRepeatFor(model, item) {
  const latestItem = model.currentItem ?? model.previousItems.at(-1);
  const keepsRepeat =
    item.id === latestItem?.id ||
    item.kind === 'photo' ||
    findEntry(model, item.id);
  return keepsRepeat ? model : {...model, repeatMode: 'off'};
}

/** Records that the TV played the entries of `itemIds`, in that order, while the app was away. */
export function markPlayed(model, itemIds) {
  const entries = itemIds
    .map(itemId => findEntry(model, itemId))
    .filter(entry => entry?.status === 'unplayed');
  return {
    ...setStatus(model, entry => entries.includes(entry), 'played'),
    previousItems: [...model.previousItems, ...entries.map(({item}) => item)],
  };
}

/** Records that the TV plays the current item. */
export const confirmCurrentItem = model =>
  setStatus(model, entry => entry.status === 'starting', 'played');

export const failCurrentItem = (model, error) =>
  setStatus(
    model,
    entry => entry.item.id === model.currentItem?.id,
    'failed',
    error,
  );

/** An item that never started returns to Up Next. */
export const clearCurrentItem = model => ({
  ...leaveCurrentItem(model),
  currentItem: null,
});

/**
 * Follows a TV that played `items` in order without being asked. The first of
 * them may be the current item, or the one that was current before a restart.
 */
export function adoptItems(model, [firstItem, ...laterItems]) {
  const started =
    model.currentItem?.id === firstItem.id
      ? model
      : startItem(model, firstItem);
  const previousItems = started.previousItems.filter(
    (item, index, items) =>
      item.id !== firstItem.id || index < items.length - 1,
  );
  return laterItems.reduce((next, item) => startItem(next, item, 'next'), {
    ...started,
    previousItems,
  });
}

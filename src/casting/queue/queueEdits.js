import {
  isCurrentQueued,
  isListed,
  isPast,
  listInPlayOrder,
  MAX_QUEUE_LENGTH,
  setStatus,
} from './queueModel.js';

// Changes to the contents and order of a `QueueModel`.

const createEntry = (item, status = 'unplayed') => ({
  item,
  status,
  shuffleRank: Math.random(),
  error: null,
});

/** `fromIndex` and `toIndex` count listed entries only. */
export function moveEntry(model, fromIndex, toIndex) {
  const listedEntries = model.entries.filter(isListed);
  const [moved, target] = [listedEntries[fromIndex], listedEntries[toIndex]];
  if (!moved || !target || moved === target) {
    return model;
  }
  const entries = model.entries.filter(entry => entry !== moved);
  entries.splice(model.entries.indexOf(target), 0, moved);
  return {...model, entries};
}

/** Turning shuffle on draws a new order, which includes skipped entries. */
export function setShuffle(model, isShuffled) {
  if (!isShuffled || model.isShuffled) {
    return {...model, isShuffled};
  }
  const entries = model.entries.map(entry => ({
    ...entry,
    status: entry.status === 'skipped' ? 'unplayed' : entry.status,
    // Played entries stay ahead, so each repeat follows the order just heard.
    shuffleRank: Math.random() - (entry.status === 'played' ? 1 : 0),
  }));
  const unplayedIds = new Set(
    entries.filter(isListed).map(({item}) => item.id),
  );
  const previousItems = model.previousItems.filter(
    ({id}) => !unplayedIds.has(id),
  );
  return {...model, isShuffled, entries, previousItems};
}

/** Replaces the entries, to be played from `items[startIndex]`. */
export function replaceEntries(model, items, startIndex) {
  const skippedCount = model.isShuffled ? 0 : startIndex;
  const entries = items.map((item, index) => ({
    ...createEntry(item, index < skippedCount ? 'skipped' : 'unplayed'),
    ...(index === startIndex && {shuffleRank: -1}),
  }));
  return {
    ...model,
    entries,
    currentItem: null,
    previousItems: items.slice(0, skippedCount),
  };
}

/** Appends `items`, or returns null when they exceed `MAX_QUEUE_LENGTH`. */
export function appendEntries(model, items) {
  const isFinished =
    !isCurrentQueued(model) &&
    !model.entries.some(entry => entry.status === 'unplayed');
  const isFull = model.entries.length + items.length > MAX_QUEUE_LENGTH;
  const keptEntries =
    isFinished || isFull
      ? model.entries.filter(
          entry => !isPast(entry) || entry.item.id === model.currentItem?.id,
        )
      : model.entries;
  const entries = [...keptEntries, ...items.map(item => createEntry(item))];
  return entries.length > MAX_QUEUE_LENGTH ? null : {...model, entries};
}

/** An entry that was loading when the app closed has not played. */
export function restoreEntries(model, entries) {
  const restored = setStatus(
    {...model, entries: [...entries, ...model.entries]},
    entry => entry.status === 'starting',
    'unplayed',
  );
  const previousItems = listInPlayOrder(restored)
    .filter(isPast)
    .map(({item}) => item);
  return {...restored, previousItems};
}

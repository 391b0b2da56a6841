import {createStore} from 'zustand/vanilla';
import {persistStore} from '../../storage/persistStore.js';
import {clamp} from '../../utils/clamp.js';
import {createId} from '../../utils/createId.js';
import {canPlayOn} from '../session/sessionState.js';
import {RECEIVER_QUEUE_LENGTH} from './createReceiverQueue.js';
import * as queueEdits from './queueEdits.js';
import * as queueModel from './queueModel.js';

const ENTRIES_RECORD_NAME = 'queue';
const MODES_RECORD_NAME = 'queueModes';
// One more than the TV's own queue holds, which tells whether it needs topping up.
const UPCOMING_ITEM_COUNT = RECEIVER_QUEUE_LENGTH + 1;
const {MAX_QUEUE_LENGTH} = queueModel;

const FULL_NOTICE = {
  message: 'Up Next is full',
  detail: 'It holds up to 5,000 items.',
  isError: true,
};

/** Gives a new id to each item whose id is in `takenIds` or repeats. */
function assignUniqueIds(items, takenIds = new Set()) {
  return items.map(item => {
    const id = takenIds.has(item.id) ? createId() : item.id;
    takenIds.add(id);
    return id === item.id ? item : {...item, id};
  });
}

// Unchanged rows keep their identity, so the list does not render them again.
const listedItemByEntry = new WeakMap();

function toListedItem(entry, order) {
  if (listedItemByEntry.get(entry)?.order !== order) {
    listedItemByEntry.set(entry, {...entry.item, order, error: entry.error});
  }
  return listedItemByEntry.get(entry);
}

const toListedItems = entries =>
  entries
    .map(
      (entry, order) =>
        queueModel.isListed(entry) && toListedItem(entry, order),
    )
    .filter(Boolean);

function applySessionEvent(model, {event, state, previous}) {
  switch (event.type) {
    case 'itemRequested':
      return queueModel.startItem(
        queueModel.resetRepeatFor(model, state.item),
        state.item,
        event.request.direction,
      );
    case 'playbackAdopted':
      return queueModel.adoptItems(model, [...event.passedItems, event.item]);
    case 'itemFailed':
      return queueModel.failCurrentItem(model, event.error);
    default:
      if (previous.item && !state.item) {
        return queueModel.clearCurrentItem(model);
      }
      return state.hasStarted && !previous.hasStarted
        ? queueModel.confirmCurrentItem(model)
        : model;
  }
}

/** Up Next: follows the session, persists itself and answers what plays next. */
export function createQueue({machine, storage, notices, itemLock}) {
  const modelStore = createStore(() => queueModel.EMPTY_MODEL);
  const store = createStore(() => ({
    items: [],
    nextItem: null,
    isShuffled: false,
    repeatMode: 'off',
  }));
  const getModel = modelStore.getState;
  const updateModel = update => modelStore.setState(update(getModel()), true);
  let upcomingItems = [];
  let queuedIds = new Set();

  const canPlay = item =>
    !itemLock.isItemLocked(item) &&
    canPlayOn(machine.getState().receiver, item);

  function publishModel(changes) {
    const model = getModel();
    upcomingItems = queueModel.listNextItems(
      model,
      canPlay,
      UPCOMING_ITEM_COUNT,
    );
    store.setState({
      ...changes,
      nextItem: upcomingItems[0] ?? null,
      isShuffled: model.isShuffled,
      repeatMode: model.repeatMode,
    });
  }

  function saveEntries({entries}, previous) {
    if (entries !== previous.entries) {
      const storableEntries = entries.filter(({item}) => !item.isPrivate);
      storage.writeList(ENTRIES_RECORD_NAME, storableEntries);
    }
  }

  const unsubscribers = [
    modelStore.subscribe(({entries}, previous) => {
      if (entries === previous.entries) {
        publishModel();
      } else {
        queuedIds = new Set(entries.map(({item}) => item.id));
        publishModel({items: toListedItems(entries)});
      }
    }),
    itemLock.store.subscribe(() => publishModel()),
    machine.subscribe(transition => {
      updateModel(model => applySessionEvent(model, transition));
      if (transition.state.receiver !== transition.previous.receiver) {
        publishModel();
      }
    }),
  ];

  function showUndo(message, undo) {
    notices.show({message, action: {label: 'Undo', onPress: undo}});
  }

  function addItems(items) {
    const takenIds = new Set([...queuedIds, getModel().currentItem?.id]);
    const model = queueEdits.appendEntries(
      getModel(),
      assignUniqueIds(items, takenIds),
    );
    if (!model) {
      notices.show(FULL_NOTICE);
    } else if (items.length > 0) {
      updateModel(() => model);
      notices.show({message: 'Added to Up Next'});
    }
  }

  function removeItem(itemId) {
    const {entries} = getModel();
    const index = entries.findIndex(({item}) => item.id === itemId);
    if (index < 0) {
      return;
    }
    modelStore.setState({
      entries: entries.filter(entry => entry !== entries[index]),
    });
    showUndo('Removed from Up Next', () => {
      if (!queuedIds.has(itemId)) {
        const restoredEntries = [...getModel().entries];
        restoredEntries.splice(index, 0, entries[index]);
        modelStore.setState({entries: restoredEntries});
      }
    });
  }

  /** Keeps at most `MAX_QUEUE_LENGTH` items, from `startIndex` on where possible. Returns the item to start. */
  function replaceItems(items, startIndex) {
    const {entries} = queueModel.clearCurrentItem(getModel());
    const hadListedItems = store.getState().items.length > 0;
    const firstIndex = clamp(items.length - MAX_QUEUE_LENGTH, 0, startIndex);
    const keptItems = assignUniqueIds(
      items.slice(firstIndex, firstIndex + MAX_QUEUE_LENGTH),
    );
    const keptStartIndex = startIndex - firstIndex;
    updateModel(model =>
      queueEdits.replaceEntries(model, keptItems, keptStartIndex),
    );
    if (hadListedItems) {
      showUndo('Up Next replaced', () =>
        modelStore.setState({entries, previousItems: []}),
      );
    }
    return keptItems[keptStartIndex];
  }

  async function restore() {
    const [entries] = await Promise.all([
      storage.readList(ENTRIES_RECORD_NAME),
      persistStore(modelStore, {
        storage,
        recordName: MODES_RECORD_NAME,
        fieldNames: ['isShuffled', 'repeatMode'],
      }),
    ]);
    updateModel(model =>
      queueEdits.restoreEntries(
        model,
        (entries ?? []).filter(entry => entry?.item?.id),
      ),
    );
    unsubscribers.push(modelStore.subscribe(saveEntries));
  }

  return {
    store,
    actions: {
      addItems,
      removeItem,
      moveItem: (fromIndex, toIndex) =>
        updateModel(model => queueEdits.moveEntry(model, fromIndex, toIndex)),
      clear: () => modelStore.setState({entries: [], previousItems: []}),
      setShuffle: isShuffled =>
        updateModel(model => queueEdits.setShuffle(model, isShuffled)),
      setRepeatMode: repeatMode => modelStore.setState({repeatMode}),
    },
    listAllItems: () => getModel().entries.map(({item}) => item),
    replaceItems,
    markPlayed: itemIds =>
      updateModel(model => queueModel.markPlayed(model, itemIds)),
    findItem: itemId => queueModel.findEntry(getModel(), itemId)?.item ?? null,
    isQueued: item => queuedIds.has(item.id),
    getNextItem: () => upcomingItems[0] ?? null,
    getUpcomingItems: () => upcomingItems,
    getPreviousItem: () => getModel().previousItems.at(-1) ?? null,
    isRepeatingItem() {
      const {repeatMode, currentItem} = getModel();
      if (!currentItem || !canPlay(currentItem)) {
        return false;
      }
      const isOnlyItem =
        !queuedIds.has(currentItem.id) && upcomingItems.length === 0;
      return repeatMode === 'one' || (repeatMode === 'all' && isOnlyItem);
    },
    restore,
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

import {shallow} from 'zustand/vanilla/shallow';
import {estimateQueueEndMs} from '../session/outage.js';

const RECORD_NAME = 'receiverQueueEnd';
// Statuses move the estimate slightly, which is not worth a write.
const MIN_SHIFT_MS = 5000;
const PENDING_LINKS = ['connecting', 'rejoining', 'reconnecting'];

/** @typedef {{itemIds: string[], endsAtMs: number}} QueueEnd */

/** @returns {QueueEnd | null} */
function selectQueueEnd(state) {
  const itemIds = state.upcoming.map(({item}) => item.id);
  const endsAtMs = estimateQueueEndMs(state);
  return itemIds.length > 0 && endsAtMs !== null ? {itemIds, endsAtMs} : null;
}

const isSameQueueEnd = (first, second) =>
  first && second
    ? shallow(first.itemIds, second.itemIds) &&
      Math.abs(first.endsAtMs - second.endsAtMs) < MIN_SHIFT_MS
    : first === second;

/**
 * Remembers when the TV will have finished its own queue. A TV keeps no history,
 * so when the app returns after that time to find nothing playing, the items
 * count as played.
 */
export function createQueueEndTracker({machine, queue, storage}) {
  /** @type {QueueEnd | null} */
  let queueEnd = null;

  function saveQueueEnd(newQueueEnd) {
    if (isSameQueueEnd(queueEnd, newQueueEnd)) {
      return;
    }
    queueEnd = newQueueEnd;
    const itemIds = queueEnd?.itemIds.filter(
      itemId => queue.findItem(itemId)?.isPrivate === false,
    );
    if (itemIds?.length > 0) {
      storage.writeRecord(RECORD_NAME, {...queueEnd, itemIds});
    } else {
      storage.removeRecord(RECORD_NAME);
    }
  }

  function handleTransition() {
    const state = machine.getState();
    if (PENDING_LINKS.includes(state.link)) {
      return;
    }
    if (!state.item && queueEnd && Date.now() >= queueEnd.endsAtMs) {
      queue.markPlayed(queueEnd.itemIds);
    }
    saveQueueEnd(selectQueueEnd(state));
  }

  return {
    async restore() {
      const record = await storage.readRecord(RECORD_NAME, ({itemIds}) =>
        Array.isArray(itemIds),
      );
      queueEnd ??= record ?? null;
    },
    dispose: machine.subscribe(handleTransition),
  };
}

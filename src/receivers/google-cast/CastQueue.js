import {ReceiverError} from '../ReceiverError.js';
import {createQueueItem} from './castMediaRequests.js';

/** Keeps the receiver's own queue in step with the phone's upcoming items. */
export class CastQueue {
  #sendCommand;
  #getCurrentItemId;
  /** The items that this connection inserted: receiver `itemId` to item JSON, in order. */
  #jsonByItemId = new Map();
  #updateCount = 0;
  #lastUpdate = Promise.resolve();

  /**
   * @param {object} options
   * @param {(payload: object) => Promise<object>} options.sendCommand
   * @param {() => number | undefined} options.getCurrentItemId
   */
  constructor({sendCommand, getCurrentItemId}) {
    this.#sendCommand = sendCommand;
    this.#getCurrentItemId = getCurrentItemId;
  }

  /** Whether an inserted item follows the current one. */
  hasUpcomingItem() {
    const lastItemId = [...this.#jsonByItemId.keys()].pop();
    return lastItemId !== undefined && lastItemId !== this.#getCurrentItemId();
  }

  /** Cancels pending updates; a LOAD replaces the receiver's queue. */
  reset() {
    this.#updateCount += 1;
    this.#jsonByItemId.clear();
  }

  /** @param {import('../receiverTypes.js').UpcomingItem[]} items */
  async setUpcomingItems(items) {
    const queueItems = items.map(createQueueItem);
    const updateNumber = ++this.#updateCount;
    const currentItemId = this.#getCurrentItemId();
    // Once the TV has advanced, `items` may include the item that now plays.
    const sendIfCurrent = payload => {
      if (
        updateNumber !== this.#updateCount ||
        currentItemId !== this.#getCurrentItemId()
      ) {
        throw new ReceiverError('cancelled', 'Upcoming items are out of date');
      }
      return this.#sendCommand(payload);
    };
    const update = this.#lastUpdate.then(() =>
      this.#applyUpdate(queueItems, sendIfCurrent),
    );
    this.#lastUpdate = update.catch(() => {});
    await update;
  }

  async #applyUpdate(queueItems, sendIfCurrent) {
    const expectedJsons = queueItems.map(item => JSON.stringify(item));
    const upcomingIds = await this.#fetchUpcomingIds(sendIfCurrent);
    const firstChangeIndex = upcomingIds.findIndex(
      (itemId, index) =>
        index >= expectedJsons.length ||
        this.#jsonByItemId.get(itemId) !== expectedJsons[index],
    );
    const keptCount =
      firstChangeIndex === -1 ? upcomingIds.length : firstChangeIndex;

    if (keptCount < upcomingIds.length) {
      const itemIds = upcomingIds.slice(keptCount);
      await sendIfCurrent({type: 'QUEUE_REMOVE', itemIds});
    }
    this.#recordItems(upcomingIds.slice(0, keptCount), expectedJsons);
    if (keptCount < queueItems.length) {
      const items = queueItems.slice(keptCount);
      await sendIfCurrent({type: 'QUEUE_INSERT', items});
      const itemIds = await this.#fetchUpcomingIds(sendIfCurrent);
      this.#recordItems(itemIds, expectedJsons);
    }
  }

  #recordItems(itemIds, itemJsons) {
    this.#jsonByItemId = new Map(
      itemIds.map((itemId, index) => [itemId, itemJsons[index]]),
    );
  }

  // A status lists only the items next to the current one.
  async #fetchUpcomingIds(sendIfCurrent) {
    const reply = await sendIfCurrent({type: 'QUEUE_GET_ITEM_IDS'});
    const itemIds = Array.isArray(reply.itemIds) ? reply.itemIds : [];
    const currentIndex = itemIds.indexOf(this.#getCurrentItemId());
    return currentIndex === -1 ? [] : itemIds.slice(currentIndex + 1);
  }
}

import {createTimeSlicer} from './timing.js';

const BATCH_SIZE = 200;

/**
 * `forEach` for a long array: yields to the event loop once per time slice.
 *
 * @template Item
 * @param {Item[]} items
 * @param {(item: Item, index: number) => void} visitItem
 * @param {() => Promise<void>} [yieldIfDue] Pass one time slicer to consecutive loops.
 */
export async function forEachSliced(
  items,
  visitItem,
  yieldIfDue = createTimeSlicer(),
) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(start + BATCH_SIZE, items.length);
    for (let index = start; index < end; index += 1) {
      visitItem(items[index], index);
    }
    await yieldIfDue();
  }
}

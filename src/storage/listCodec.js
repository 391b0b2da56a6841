import {createTimeSlicer} from '../utils/timing.js';

const ITEMS_PER_LINE = 500;

/**
 * Serialises a long array as lines of JSON arrays, yielding between lines.
 *
 * @param {unknown[]} items
 * @returns {Promise<string>}
 */
export async function encodeList(items) {
  const yieldIfDue = createTimeSlicer();
  const lines = [];
  for (let start = 0; start < items.length; start += ITEMS_PER_LINE) {
    lines.push(JSON.stringify(items.slice(start, start + ITEMS_PER_LINE)));
    await yieldIfDue();
  }
  return lines.join('\n');
}

/**
 * @param {string} text The output of `encodeList`.
 * @returns {Promise<unknown[]>}
 */
export async function decodeList(text) {
  const yieldIfDue = createTimeSlicer();
  const items = [];
  for (const line of text.split('\n').filter(Boolean)) {
    items.push(...JSON.parse(line));
    await yieldIfDue();
  }
  return items;
}

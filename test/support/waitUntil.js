import {sleep} from '../../src/utils/timing.js';

/**
 * Polls `readValue` on real timers until it returns a truthy value.
 *
 * @template Value
 * @param {() => Value | Promise<Value>} readValue
 * @param {{timeoutMs?: number}} [options]
 * @returns {Promise<Value>}
 */
export async function waitUntil(readValue, {timeoutMs = 30_000} = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(10);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms: ${readValue}`);
}

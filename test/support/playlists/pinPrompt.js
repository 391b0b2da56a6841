import {waitUntil} from '../waitUntil.js';

export const PIN = '2468';

/** Submits each of `pins` to the prompt that the promise `action` waits on, then cancels it. */
export async function answerPrompt(parentalLock, action, ...pins) {
  await waitUntil(() => parentalLock.store.getState().prompt);
  for (const pin of pins) {
    await parentalLock.submitPin(pin);
  }
  parentalLock.cancelPrompt();
  return action;
}

export const setPin = parentalLock =>
  answerPrompt(parentalLock, parentalLock.setPin(), PIN, PIN);

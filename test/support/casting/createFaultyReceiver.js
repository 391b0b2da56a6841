import {createFakeReceiver} from '../../../dev/fakes/fakeReceiver.js';
import {ReceiverError} from '../../../src/receivers/ReceiverError.js';
import {createEmitter} from '../../../src/utils/createEmitter.js';

const REQUESTS = [
  'connect',
  'load',
  'play',
  'pause',
  'seek',
  'setVolume',
  'setRate',
  'setUpcomingItems',
];
const MAX_LATENCY_MS = 1500;
const MAX_DUPLICATE_DELAY_MS = 4000;

/**
 * The fake receiver behind a bad network. Replies and statuses arrive in order
 * but late; statuses are also repeated out of order; and when the connection
 * closes, a reply on its way is lost or arrives regardless.
 *
 * @param {() => number} getRandom Returns a number from 0 to 1.
 */
export function createFaultyReceiver(getRandom) {
  const tv = createFakeReceiver({delayMs: 40});
  const statuses = createEmitter();
  let connectionNumber = 0;
  let lastArrivalMs = 0;
  let isReachable = true;
  let isOpen = false;
  let isFaulty = true;

  const hasFault = probability => isFaulty && getRandom() < probability;

  function deliverInOrder(deliver) {
    const latencyMs = hasFault(0.2) ? getRandom() * MAX_LATENCY_MS : 0;
    lastArrivalMs = Math.max(lastArrivalMs, Date.now() + Math.ceil(latencyMs));
    setTimeout(deliver, lastArrivalMs - Date.now());
  }

  tv.onStatus(status => {
    const sentOn = connectionNumber;
    const emitStatus = () =>
      sentOn === connectionNumber && statuses.emit(status);
    deliverInOrder(emitStatus);
    if (hasFault(0.2)) {
      deliverInOrder(() =>
        setTimeout(emitStatus, getRandom() * MAX_DUPLICATE_DELAY_MS),
      );
    }
  });

  async function sendRequest(name, args) {
    if (name === 'connect') {
      connectionNumber += 1;
      if (!isReachable) {
        tv.failNextConnect();
      }
    }
    const sentOn = connectionNumber;
    const [outcome] = await Promise.allSettled([tv[name](...args)]);
    await new Promise(deliverInOrder);
    if (sentOn !== connectionNumber && !hasFault(0.5)) {
      throw new ReceiverError('cancelled', `The reply to ${name} was lost`);
    }
    if (outcome.status === 'rejected') {
      throw outcome.reason;
    }
    return outcome.value;
  }

  return {
    ...tv,
    ...Object.fromEntries(
      REQUESTS.map(name => [name, (...args) => sendRequest(name, args)]),
    ),
    async connect(...args) {
      isOpen = false;
      const connecting = sendRequest('connect', args);
      const sentOn = connectionNumber;
      const status = await connecting;
      isOpen = sentOn === connectionNumber;
      return status;
    },
    onStatus: statuses.subscribe,
    disconnect() {
      connectionNumber += 1;
      isOpen = false;
      tv.disconnect();
    },
    /** Closes an open connection and refuses new ones for `durationMs`. */
    startOutage(durationMs) {
      if (!isReachable || !isOpen) {
        return;
      }
      isReachable = false;
      isOpen = false;
      connectionNumber += 1;
      setTimeout(() => (isReachable = true), durationMs);
      tv.dropConnection();
    },
    stopFaults: () => (isFaulty = false),
    /** One of the polls that a real `CastReceiver` also makes while the TV is paused. */
    pollStatus: () => isOpen && statuses.emit(tv.getStatus()),
  };
}

import {shallow} from 'zustand/vanilla/shallow';
import {coalesceRuns} from '../coalesceRuns.js';
import {createCustomData, createLoad} from '../session/loadIdentity.js';
import {isControllable, isSettled} from '../session/sessionState.js';

export const RECEIVER_QUEUE_LENGTH = 3;

const listLoadIds = entries => entries.map(({load}) => load.id);

/**
 * Mirrors the next direct items into the TV's own queue, so that it advances
 * while the phone is away. Up Next stays the master copy.
 */
export function createReceiverQueue({
  machine,
  queue,
  castReceiver,
  delivery,
  senderId,
  autoAdvance,
}) {
  let syncedInputs = null;
  // The TV's queue is unknown after a new connection or an interrupted update.
  let isResendRequired = false;

  function listExpectedItems({item: currentItem}) {
    if (!autoAdvance.isEnabled() || queue.isRepeatingItem()) {
      return [];
    }
    const items = queue.getUpcomingItems().slice(0, RECEIVER_QUEUE_LENGTH);
    // The TV's queue cannot hold the same item twice, nor any photo.
    const endIndex = items.findIndex(
      item => item.id === currentItem.id || item.kind === 'photo',
    );
    return endIndex < 0 ? items : items.slice(0, endIndex);
  }

  /** Null while the TV cannot take a queue. */
  function readInputs() {
    const state = machine.getState();
    if (
      !isSettled(state) ||
      !isControllable(state) ||
      !state.capabilities.queue
    ) {
      return null;
    }
    return [state.connectionNumber, state.load, ...listExpectedItems(state)];
  }

  /** Stops before the first item that needs the phone. */
  async function prepareEntries(items) {
    const {capabilities, upcoming, sentUpcoming} = machine.getState();
    const preparedLoads = await Promise.all(
      items.map(item => delivery.prepareDirectLoad(item, capabilities)),
    );
    const endIndex = [...preparedLoads, null].indexOf(null);
    return preparedLoads.slice(0, endIndex).map((prepared, index) => {
      const item = items[index];
      const entry = [...sentUpcoming, ...upcoming].find(
        sent => sent.item.id === item.id,
      ) ?? {item, load: createLoad(item, prepared)};
      const {url, contentType, loadOptions} = prepared;
      const customData = createCustomData(entry, senderId);
      return {
        entry,
        message: {url, contentType, options: {...loadOptions, customData}},
      };
    });
  }

  async function sendEntries(preparedEntries) {
    const {load, upcoming} = machine.getState();
    const entries = preparedEntries.map(({entry}) => entry);
    if (
      !isResendRequired &&
      shallow(listLoadIds(entries), listLoadIds(upcoming))
    ) {
      return;
    }
    machine.dispatch('upcomingSent', {entries});
    const wasAccepted = await castReceiver
      .setUpcomingItems(preparedEntries.map(({message}) => message))
      .then(
        () => true,
        () => false,
      );
    // Without the TV's queue, the phone still loads each item itself.
    isResendRequired = !wasAccepted || machine.getState().load !== load;
    if (!isResendRequired) {
      machine.dispatch('upcomingAcknowledged', {entries});
    }
  }

  const requestSync = coalesceRuns(async () => {
    const inputs = readInputs();
    if (!inputs || shallow(inputs, syncedInputs)) {
      return;
    }
    const preparedEntries = await prepareEntries(
      listExpectedItems(machine.getState()),
    );
    if (shallow(inputs, readInputs())) {
      syncedInputs = inputs;
      await sendEntries(preparedEntries);
    }
  });

  const unsubscribers = [
    machine.subscribe(({event}) => {
      if (event.type === 'connected' || event.type === 'reconnected') {
        isResendRequired ||= event.status.media !== null;
      }
      requestSync();
    }),
    ...[queue.store, ...autoAdvance.stores].map(store =>
      store.subscribe(requestSync),
    ),
  ];

  return {dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe())};
}

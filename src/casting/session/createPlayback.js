import {canPlayOn, hasSession} from './sessionState.js';

/** Chooses what plays: on the viewer's request, and when an item ends or fails. */
export function createPlayback({
  machine,
  loader,
  queue,
  itemLock,
  notices,
  findAdjacentChannel,
  openPage,
  sleepTimer,
  autoAdvance,
}) {
  let channelSteps = Promise.resolve();

  /** @param {import('./sessionState.js').PlayRequest} request */
  async function playRequest(request) {
    const state = machine.getState();
    if (hasSession(state) && canPlayOn(state.receiver, request.item)) {
      await loader.loadItem(request);
    } else {
      machine.dispatch('requestDeferred', {request});
    }
  }

  /** Runs `action` at once, or after the PIN when `item` is locked. */
  async function runUnlocked(item, action) {
    if (!itemLock.isItemLocked(item) || (await itemLock.requestUnlock())) {
      await action();
    }
  }

  const playUnlocked = request =>
    runUnlocked(request.item, () => playRequest(request));

  const cancelPendingItem = () =>
    machine.dispatch('requestDeferred', {request: null});

  async function playPendingRequest() {
    const {link, receiver, pendingRequest: request} = machine.getState();
    if (link !== 'open' || !request || !canPlayOn(receiver, request.item)) {
      return;
    }
    // The unlock ends when the app leaves the screen, also while the picker is open.
    if (itemLock.isItemLocked(request.item)) {
      cancelPendingItem();
    }
    await playUnlocked(request);
  }

  const isOnChannel = ({item}) =>
    Boolean(item?.channel) && !queue.isQueued(item);

  /** Each step starts from the channel that the step before it reached. */
  async function stepChannel(step) {
    let playback;
    channelSteps = channelSteps
      .then(async () => {
        const {item} = machine.getState();
        if (!item?.channel) {
          return;
        }
        const channel = await findAdjacentChannel(item, step);
        if (channel && machine.getState().item === item) {
          playback = playUnlocked({item: channel});
        }
      })
      .catch(() => {
        notices.show({message: "Couldn't change the channel", isError: true});
      });
    await channelSteps;
    await playback;
  }

  async function playAdjacentItem(direction) {
    if (isOnChannel(machine.getState())) {
      await stepChannel(direction === 'next' ? 1 : -1);
      return;
    }
    const item =
      direction === 'next' ? queue.getNextItem() : queue.getPreviousItem();
    if (item) {
      await playUnlocked({item, direction});
    }
  }

  function advanceQueue() {
    const item = queue.getNextItem();
    if (item && autoAdvance.isEnabled()) {
      loader.loadItem({item, direction: 'next'});
    }
  }

  function handleItemEnded({item, selection}) {
    if (queue.isRepeatingItem() && !sleepTimer.isLastItem()) {
      loader.loadItem({item, selection});
    } else {
      advanceQueue();
    }
  }

  function handleItemFailed(state) {
    const {message, detail, reopenUrl} = state.error;
    notices.show({
      message,
      detail,
      isError: true,
      ...(reopenUrl && {
        action: {label: 'Open page', onPress: () => openPage(reopenUrl)},
      }),
    });
    const isBrowsing = state.item.kind === 'photo' || state.item.channel;
    if (!isBrowsing || queue.isQueued(state.item)) {
      advanceQueue();
    }
  }

  const unsubscribe = machine.subscribe(({event, state}) => {
    if (event.type === 'itemEnded') {
      handleItemEnded(state);
    } else if (event.type === 'itemFailed') {
      handleItemFailed(state);
    }
  });

  return {
    playRequest,
    playPendingRequest,
    playUnlocked,
    runUnlocked,
    actions: {
      async castItems(items, startIndex) {
        if (items[startIndex]) {
          await runUnlocked(items[startIndex], () =>
            playRequest({item: queue.replaceItems(items, startIndex)}),
          );
        }
      },

      async castQueueItem(queueItemId) {
        const item = queue.findItem(queueItemId);
        if (item) {
          await playUnlocked({item});
        }
      },

      async retryItem() {
        const {item, phase, positionSec, selection} = machine.getState();
        if (phase === 'error' || phase === 'ended') {
          const startSec = phase === 'error' ? positionSec : 0;
          await playUnlocked({item, startSec, selection});
        }
      },

      cancelPendingItem,
      playNext: () => playAdjacentItem('next'),
      playPrevious: () => playAdjacentItem('previous'),
    },
    dispose: unsubscribe,
  };
}

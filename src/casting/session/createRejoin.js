import {shallow} from 'zustand/vanilla/shallow';
import {hasActiveMedia} from '../../receivers/receiverStatus.js';
import {createCastItem} from '../castItem.js';
import {findAdvance, isMediaOfLoad} from './loadIdentity.js';
import {hasSession, isActive} from './sessionState.js';

const RECORD_NAME = 'castSession';

const isStorable = item => !item.isPrivate && item.kind !== 'photo';

const isValidRecord = record =>
  typeof record.receiver.id === 'string' &&
  Array.isArray(record.upcoming) &&
  Array.isArray(record.sentUpcoming);

/** A load that only the TV's status describes. */
const describeLoad = ({url, isLive, customData}) => ({
  id: customData.loadId,
  mode: customData.mode,
  url,
  positionOffsetSec: 0,
  durationSec: null,
  isLive,
  isRetry: false,
  qualities: [],
  audioRenditions: [],
});

/** An item that the app has no record of counts as private, so none is made. */
const describeItem = ({url, title, artUrl, contentType, isLive, customData}) =>
  createCastItem({
    source: 'web',
    kind: customData.kind,
    uri: url,
    title: title ?? 'Video',
    artUrl,
    mimeType: contentType,
    isLive,
    isPrivate: true,
  });

/**
 * Keeps a snapshot of the session, and recognises that playback when the app
 * connects to the same TV again, also after a restart.
 */
export function createRejoin({
  machine,
  connection,
  loader,
  queue,
  storage,
  selectionStore,
  sleepTimer,
}) {
  let snapshot = null;

  function saveSnapshot(newSnapshot) {
    if (shallow(snapshot, newSnapshot)) {
      return;
    }
    snapshot = newSnapshot;
    if (!snapshot) {
      storage.removeRecord(RECORD_NAME);
      return;
    }
    const {item, load, selection, upcoming, sentUpcoming} = snapshot;
    const isEntryStorable = entry => isStorable(entry.item);
    storage.writeRecord(RECORD_NAME, {
      ...snapshot,
      item: null,
      load: null,
      selection: null,
      ...(item &&
        isStorable(item) && {
          item,
          load,
          selection: selectionStore.toRecord(selection),
        }),
      upcoming: upcoming.filter(isEntryStorable),
      sentUpcoming: sentUpcoming.filter(isEntryStorable),
    });
  }

  function captureSession() {
    const state = machine.getState();
    // Until the LOAD leaves, the TV still plays what the last snapshot names.
    if (!hasSession(state) || (state.phase === 'loading' && !state.load)) {
      return;
    }
    const {receiver, item, load, selection, upcoming, sentUpcoming} = state;
    saveSnapshot(
      isActive(state)
        ? {
            receiver,
            item,
            load,
            selection,
            upcoming,
            sentUpcoming,
            sleep: sleepTimer.store.getState(),
            shouldRejoin: true,
          }
        : null,
    );
  }

  function identifyPlayback(media, known) {
    if (known && isMediaOfLoad(media, known.load)) {
      return {...known, passedItems: []};
    }
    const advance = known && findAdvance(media, known);
    if (advance) {
      const passedItems = [known.item, ...advance.passedItems].filter(Boolean);
      return {...advance, passedItems};
    }
    if (!media?.customData?.loadId) {
      return null;
    }
    return {
      item: queue.findItem(media.customData.itemId),
      load: describeLoad(media),
      passedItems: [],
      upcoming: [],
      sentUpcoming: [],
    };
  }

  function adoptPlayback({receiver, status}, isRejoin) {
    const known = snapshot?.receiver.id === receiver.id ? snapshot : null;
    const playback =
      hasActiveMedia(status) && identifyPlayback(status.media, known);
    const needsPhone = playback && playback.load.mode !== 'direct';
    if (playback && (playback.item || !needsPhone)) {
      const item = playback.item ?? describeItem(status.media);
      machine.dispatch('playbackAdopted', {...playback, item, needsPhone});
      if (known?.shouldRejoin) {
        sleepTimer.restoreState(known.sleep);
      }
    } else if (isRejoin && !machine.getState().pendingRequest) {
      connection.close(needsPhone ? 'phoneRequired' : 'user', {
        shouldStop: needsPhone,
      });
    }
  }

  const unsubscribers = [
    sleepTimer.store.subscribe(captureSession),
    machine.subscribe(({event, previous}) => {
      if (event.type === 'connected') {
        adoptPlayback(event, previous.link === 'rejoining');
      } else if (event.type === 'playbackAdopted' && event.needsPhone) {
        loader.republishItem();
      } else if (
        event.type === 'connectFailed' &&
        event.code === 'notPlaying'
      ) {
        saveSnapshot(null);
      } else if (event.type === 'sessionClosed' && hasSession(previous)) {
        const mayPlayOn =
          !event.shouldStop &&
          ['user', 'connectionLost'].includes(event.reason);
        const shouldRejoin = event.reason === 'connectionLost';
        saveSnapshot(
          mayPlayOn && snapshot ? {...snapshot, shouldRejoin} : null,
        );
      }
      captureSession();
    }),
  ];

  return {
    getReceiverToRejoin: () =>
      snapshot?.shouldRejoin ? snapshot.receiver : null,

    /** What a TV may be playing now or next, also before the rejoin completes. */
    listItems: () =>
      snapshot
        ? [snapshot, ...snapshot.upcoming].map(({item}) => item).filter(Boolean)
        : [],

    /** Deletes the record of a TV that was left playing. */
    forgetClosedSession() {
      if (!hasSession(machine.getState())) {
        saveSnapshot(null);
      }
    },

    async restore() {
      const record = await storage.readRecord(RECORD_NAME, isValidRecord);
      if (record) {
        const selection = await selectionStore.fromRecord(record.selection);
        snapshot ??= {...record, selection};
      }
    },
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

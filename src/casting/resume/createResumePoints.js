import {createStore} from 'zustand/vanilla';
import {persistStore} from '../../storage/persistStore.js';
import {createId} from '../../utils/createId.js';
import {isActive, selectConfirmedPositionSec} from '../session/sessionState.js';
import {getItemKey} from './itemKey.js';

export const MAX_RESUME_POINT_COUNT = 100;

const RECORD_NAME = 'resumePoints';
// One tick short of 10 s, so that a crash loses at most 10 s.
const SAVE_INTERVAL_SEC = 9.5;
const MIN_DURATION_SEC = 60;
const MIN_POSITION_SEC = 5;
const FINISHED_REMAINDER_SEC = 30;
const FINISHED_REMAINDER_RATIO = 0.05;

const isResumable = ({item, hasStarted, isLive, durationSec}) =>
  hasStarted &&
  !item.isPrivate &&
  item.kind !== 'photo' &&
  !isLive &&
  durationSec > MIN_DURATION_SEC;

const isFinished = (positionSec, durationSec) =>
  durationSec - positionSec <=
  Math.max(FINISHED_REMAINDER_SEC, durationSec * FINISHED_REMAINDER_RATIO);

/** Continue Watching: records the position of the current item and resumes from it. */
export function createResumePoints({
  machine,
  clock,
  playback,
  selectionStore,
  storage,
  notices,
}) {
  const store = createStore(() => ({points: []}));
  let savedPositionSec = 0;

  const findPoint = itemKey =>
    store.getState().points.find(point => point.itemKey === itemKey);
  const listOtherPoints = itemKey =>
    store.getState().points.filter(point => point.itemKey !== itemKey);

  function deletePoint(itemKey) {
    if (findPoint(itemKey)) {
      store.setState({points: listOtherPoints(itemKey)});
    }
  }

  function insertPoint(point) {
    const points = [point, ...listOtherPoints(point.itemKey)]
      .sort((a, b) => b.updatedAt - a.updatedAt)
      .slice(0, MAX_RESUME_POINT_COUNT);
    store.setState({points});
  }

  function savePoint(state) {
    const {item, durationSec, selection} = state;
    const positionSec = selectConfirmedPositionSec(state);
    savedPositionSec = positionSec;
    if (!isResumable(state)) {
      return;
    }
    const itemKey = getItemKey(item);
    if (isFinished(positionSec, durationSec)) {
      deletePoint(itemKey);
    } else if (positionSec >= MIN_POSITION_SEC) {
      insertPoint({
        itemKey,
        item,
        positionSec,
        durationSec,
        updatedAt: Date.now(),
        selection: selectionStore.toRecord(selection),
      });
    }
  }

  function saveIfMoved() {
    const state = machine.getState();
    const distanceSec = Math.abs(
      selectConfirmedPositionSec(state) - savedPositionSec,
    );
    if (
      isActive(state) &&
      distanceSec >= SAVE_INTERVAL_SEC - (state.speed - 1)
    ) {
      savePoint(state);
    }
  }

  function handleTransition({event, state, previous}) {
    const hasLeftItem = isActive(previous) && state.item !== previous.item;
    const hasChanged = name => state[name] !== previous[name];
    if (event.type === 'playbackAdopted') {
      event.passedItems
        .filter(item => !item.isPrivate)
        .forEach(item => deletePoint(getItemKey(item)));
    } else if (hasLeftItem) {
      savePoint(previous);
    }
    if (hasChanged('item')) {
      savedPositionSec = state.positionSec;
    } else if (
      (hasChanged('phase') &&
        ['paused', 'ended', 'error'].includes(state.phase)) ||
      (hasChanged('selection') && isActive(state))
    ) {
      savePoint(state);
    }
  }

  const unsubscribers = [
    machine.subscribe(handleTransition),
    clock.subscribeToTicks(saveIfMoved),
  ];

  return {
    store,
    actions: {
      async resumeItem(itemKey) {
        const point = findPoint(itemKey);
        if (!point) {
          return;
        }
        await playback.runUnlocked(point.item, async () =>
          playback.playRequest({
            item: {...point.item, id: createId()},
            startSec: point.positionSec,
            selection: await selectionStore.fromRecord(point.selection),
          }),
        );
      },

      removePoint(itemKey) {
        const point = findPoint(itemKey);
        if (!point) {
          return;
        }
        deletePoint(itemKey);
        notices.show({
          message: 'Removed from Continue Watching',
          action: {
            label: 'Undo',
            onPress: () => insertPoint(findPoint(itemKey) ?? point),
          },
        });
      },

      async clear() {
        store.setState({points: []});
        await Promise.all([
          storage.removeRecord(RECORD_NAME),
          selectionStore.clear(),
        ]);
      },
    },
    restore: () =>
      persistStore(store, {
        storage,
        recordName: RECORD_NAME,
        fieldNames: ['points'],
        isValid: ({points}) => points.every(point => point.item.uri),
      }),
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

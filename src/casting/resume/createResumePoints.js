import {createStore} from 'zustand/vanilla';
import {persistStore} from '../../storage/persistStore.js';
import {isLongOutage} from '../session/outage.js';
import {
  isActive,
  selectConfirmedPositionSec,
  selectPositionSec,
} from '../session/sessionState.js';
import {getItemKey} from './itemKey.js';

export const MAX_RESUME_POINT_COUNT = 100;

const RECORD_NAME = 'resumePoints';
// Leaves room for one clock tick at double speed within the 10 s that a crash may lose.
const SAVE_DISTANCE_SEC = 9;
// By `CastItem.kind`. Songs would crowd out the videos; podcasts and audiobooks are longer.
const MIN_DURATIONS_SEC = {video: 60, audio: 20 * 60, photo: Infinity};
const MIN_POSITION_SEC = 5;
const FINISHED_REMAINDER_SEC = 30;
const FINISHED_REMAINDER_RATIO = 0.05;

/** @param {import('../session/sessionState.js').MachineState} state */
export const isResumable = ({item, hasStarted, isLive, durationSec}) =>
  hasStarted &&
  !item.isPrivate &&
  !isLive &&
  durationSec > MIN_DURATIONS_SEC[item.kind];

const isFinished = (positionSec, durationSec) =>
  durationSec - positionSec <=
  Math.max(FINISHED_REMAINDER_SEC, durationSec * FINISHED_REMAINDER_RATIO);

/** Continue Watching: records the position of the current item. */
export function createResumePoints({
  machine,
  clock,
  selectionStore,
  rejoin,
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

  function savePoint(state, positionSec = selectConfirmedPositionSec(state)) {
    if (!isResumable(state) || positionSec < MIN_POSITION_SEC) {
      return;
    }
    const {item, durationSec, selection} = state;
    const itemKey = getItemKey(item);
    savedPositionSec = positionSec;
    if (isFinished(positionSec, durationSec)) {
      deletePoint(itemKey);
    } else {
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

  /** Assumes that the TV plays on through a brief outage; closing the session corrects that. */
  function saveIfMoved(state) {
    const positionSec = selectPositionSec(state);
    const distanceSec = Math.abs(positionSec - savedPositionSec);
    if (distanceSec >= SAVE_DISTANCE_SEC && !isLongOutage(state)) {
      savePoint(state, positionSec);
    }
  }

  function handleTransition({event, state, previous}) {
    const hasChanged = name => state[name] !== previous[name];
    const hasHalted =
      hasChanged('phase') && ['paused', 'ended', 'error'].includes(state.phase);
    if (event.type === 'playbackAdopted') {
      event.passedItems
        .filter(item => !item.isPrivate)
        .forEach(item => deletePoint(getItemKey(item)));
    } else if (hasChanged('item') && isActive(previous)) {
      savePoint(previous);
    }
    if (hasChanged('item')) {
      savedPositionSec = 0;
    } else if (hasHalted || hasChanged('selection')) {
      savePoint(state);
    } else {
      saveIfMoved(state);
    }
  }

  const unsubscribers = [
    machine.subscribe(handleTransition),
    clock.subscribeToTicks(() => saveIfMoved(machine.getState())),
  ];

  return {
    store,
    findPoint,
    actions: {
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
        rejoin.forgetClosedSession();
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

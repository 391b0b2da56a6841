import {createId} from '../../utils/createId.js';
import {formatClock} from '../../utils/formatText.js';
import {getItemKey} from './itemKey.js';

/** Starts items at their resume points, with the subtitles that they had. */
export function createResumeActions({
  machine,
  playback,
  controls,
  resumePoints,
  selectionStore,
  notices,
}) {
  // The item that resumes without the viewer having asked for it.
  let autoResumedItem = null;

  const playFromPoint = (item, point) =>
    playback.runUnlocked(item, async () =>
      playback.playRequest({
        item,
        startSec: point.positionSec,
        selection: await selectionStore.fromRecord(point.selection),
      }),
    );

  function offerToStartOver({item, positionSec}) {
    notices.show({
      message: `Resumed from ${formatClock(positionSec)}`,
      action: {
        label: 'Start over',
        onPress: () => machine.getState().item === item && controls.seek(0),
      },
    });
  }

  return {
    async resumeItem(itemKey) {
      const point = resumePoints.findPoint(itemKey);
      if (point) {
        await playFromPoint({...point.item, id: createId()}, point);
      }
    },

    /** Starting from 0 would overwrite the point of a video whose expired link was just renewed. */
    async castItem(item, {startSec} = {}) {
      const point =
        startSec === undefined && resumePoints.findPoint(getItemKey(item));
      autoResumedItem = point ? item : null;
      await (point
        ? playFromPoint(item, point)
        : playback.playUnlocked({item, startSec}));
    },

    dispose: machine.subscribe(({event, state}) => {
      if (event.type === 'loadSucceeded' && state.item === autoResumedItem) {
        autoResumedItem = null;
        offerToStartOver(state);
      }
    }),
  };
}

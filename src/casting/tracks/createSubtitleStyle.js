import {createStore} from 'zustand/vanilla';
import {persistStore} from '../../storage/persistStore.js';
import {clamp} from '../../utils/clamp.js';
import {coalesceRuns} from '../coalesceRuns.js';
import {isControllable, isSettled} from '../session/sessionState.js';

/** @type {import('../../receivers/receiverTypes.js').SubtitleStyle} */
const DEFAULT_STYLE = {
  sizePct: 100,
  color: '#FFFFFF',
  bgColor: '#000000',
  bgOpacity: 0.5,
};

/** The look of subtitles, which is shared by all items and changes live on the TV. */
export function createSubtitleStyle({machine, castReceiver, storage}) {
  const store = createStore(() => DEFAULT_STYLE);

  const requestSend = coalesceRuns(async () => {
    await machine.waitUntil(state => isSettled(state) || !state.item);
    const state = machine.getState();
    if (isControllable(state) && state.capabilities.subtitleStyle) {
      // The next load carries the style too.
      await castReceiver.setSubtitleStyle(store.getState()).catch(() => {});
    }
  });

  function updateStyle(changes) {
    const style = {...store.getState(), ...changes};
    store.setState({
      ...style,
      sizePct: clamp(Math.round(style.sizePct), 50, 200),
      bgOpacity: clamp(style.bgOpacity, 0, 1),
    });
    requestSend();
  }

  return {
    store,
    updateStyle,
    resetStyle: () => updateStyle(DEFAULT_STYLE),
    restore: () =>
      persistStore(store, {
        storage,
        recordName: 'subtitleStyle',
        fieldNames: Object.keys(DEFAULT_STYLE),
      }),
  };
}

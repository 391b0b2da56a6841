import {createStore} from 'zustand/vanilla';
import {MAX_SUBTITLE_BYTES} from '../../formats/subtitles.js';
import {clamp} from '../../utils/clamp.js';
import {createTrackSync} from './createTrackSync.js';
import {createSubtitleSource, getActiveSource} from './subtitleSource.js';
import {
  FILE_OPTION_ID,
  parseOptionId,
  selectTrackOptions,
} from './trackOptions.js';

export const MAX_OFFSET_SEC = 10;
const OFFSET_DEBOUNCE_MS = 600;
const INPUT_NAMES = ['item', 'load', 'selection', 'tracks', 'capabilities'];
const REPLACEMENT_CHARACTER = '\uFFFD';
const INVALID_FILE_MESSAGE = 'Invalid subtitle file';

/** Subtitles, audio tracks and quality of the current item. */
export function createTracks(dependencies) {
  const {machine, subtitleStyle, delivery, platform, notices} = dependencies;
  const {changeSelection, dispose: disposeSync} = createTrackSync(dependencies);
  let subtitleChoiceCount = 0;

  function selectState() {
    const state = machine.getState();
    return {
      ...selectTrackOptions(state),
      subtitleStyle: {
        ...subtitleStyle.store.getState(),
        offsetSec: state.selection.subtitleOffsetSec,
      },
    };
  }

  const store = createStore(selectState);

  function publishState() {
    const state = selectState();
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) {
      store.setState(state);
    }
  }

  const showError = (message, detail) =>
    notices.show({message, detail, isError: true});

  /** Returns a check that no later choice or item has replaced this one. */
  function beginSubtitleChoice() {
    const {item} = machine.getState();
    const choiceNumber = ++subtitleChoiceCount;
    return () =>
      choiceNumber === subtitleChoiceCount && machine.getState().item === item;
  }

  async function activateSource(optionId, fields, otherChanges) {
    let source;
    try {
      source = createSubtitleSource(fields);
    } catch {
      showError(INVALID_FILE_MESSAGE, 'Choose an SRT or VTT file.');
      return;
    }
    if (source.vttText.includes(REPLACEMENT_CHARACTER)) {
      showError(
        "Some letters in these subtitles couldn't be read",
        'Choose their language under Style, Text encoding.',
      );
    }
    const {subtitleSources} = machine.getState().selection;
    await changeSelection({
      ...otherChanges,
      subtitleId: optionId,
      subtitleSources: {...subtitleSources, [optionId]: source},
    });
  }

  async function selectSubtitle(optionId) {
    const isCurrent = beginSubtitleChoice();
    const {item, selection} = machine.getState();
    const {origin, key} = parseOptionId(optionId ?? '');
    const pageTrack = origin === 'page' && item?.subtitleTracks[Number(key)];
    if (!pageTrack || selection.subtitleSources[optionId]) {
      await changeSelection({subtitleId: optionId});
      return;
    }
    const bytes = await delivery
      .fetchSubtitleBytes(item, pageTrack.url, MAX_SUBTITLE_BYTES)
      .catch(() => null);
    if (!isCurrent()) {
      return;
    }
    if (bytes) {
      await activateSource(optionId, {name: pageTrack.label, bytes});
    } else {
      showError("Couldn't load these subtitles", "The site didn't send them.");
    }
  }

  /** Resolves to null when the viewer cancels or the file is too large. */
  async function readPickedFile() {
    const [file] = await platform.documentPicker.pickFiles({kind: 'subtitle'});
    if (!file) {
      return null;
    }
    const size = file.size ?? (await platform.files.getInfo(file.uri))?.size;
    if (size > MAX_SUBTITLE_BYTES) {
      showError(INVALID_FILE_MESSAGE, "It's larger than 2 MB.");
      return null;
    }
    return {name: file.name, bytes: await platform.files.readBytes(file.uri)};
  }

  async function pickSubtitleFile() {
    const isCurrent = beginSubtitleChoice();
    const fields = await readPickedFile().catch(() =>
      showError(INVALID_FILE_MESSAGE, "It couldn't be read."),
    );
    if (fields && isCurrent()) {
      await activateSource(FILE_OPTION_ID, fields, {subtitleOffsetSec: 0});
    }
  }

  async function setSubtitleEncoding(encoding) {
    const {selection} = machine.getState();
    const source = getActiveSource(selection);
    if (source && source.encoding !== encoding) {
      const {name, bytes} = source;
      await activateSource(selection.subtitleId, {name, bytes, encoding});
    }
  }

  function setOffset(offsetSec) {
    const clampedSec = clamp(offsetSec, -MAX_OFFSET_SEC, MAX_OFFSET_SEC);
    changeSelection(
      {subtitleOffsetSec: Math.round(clampedSec * 10) / 10},
      {debounceMs: OFFSET_DEBOUNCE_MS},
    );
  }

  const unsubscribers = [
    disposeSync,
    machine.subscribe(({state, previous}) => {
      if (INPUT_NAMES.some(name => state[name] !== previous[name])) {
        publishState();
      }
    }),
    subtitleStyle.store.subscribe(publishState),
  ];

  return {
    store,
    actions: {
      selectSubtitle,
      pickSubtitleFile,
      setSubtitleEncoding,
      selectAudio(optionId) {
        const {origin, key} = parseOptionId(optionId);
        return changeSelection(
          origin === 'stream'
            ? {audioTrackIndex: Number(key)}
            : {audioTrackIndex: null, audioRenditionId: key},
        );
      },
      selectQuality: qualityId => changeSelection({qualityId}),
      updateSubtitleStyle({offsetSec, ...styleChanges}) {
        if (Number.isFinite(offsetSec)) {
          setOffset(offsetSec);
        }
        if (Object.keys(styleChanges).length > 0) {
          subtitleStyle.updateStyle(styleChanges);
        }
      },
      resetSubtitleStyle() {
        setOffset(0);
        subtitleStyle.resetStyle();
      },
    },
    dispose: () => unsubscribers.forEach(unsubscribe => unsubscribe()),
  };
}

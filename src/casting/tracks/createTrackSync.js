import {coalesceRuns} from '../coalesceRuns.js';
import {isControllable, isSettled} from '../session/sessionState.js';
import {getActiveSource} from './subtitleSource.js';
import {listStreamTracks, parseOptionId} from './trackOptions.js';

/** Whether only a new load can make the TV show `state.selection`. */
function isReloadRequired({selection, loadedSelection, capabilities}) {
  const source = getActiveSource(selection);
  const loadedSource = getActiveSource(loadedSelection);
  const hasChanged = name => selection[name] !== loadedSelection[name];
  const hasSubtitleChanged = source
    ? source !== loadedSource || hasChanged('subtitleOffsetSec')
    : loadedSource !== null && !capabilities.tracks;
  return (
    hasSubtitleChanged ||
    hasChanged('qualityId') ||
    hasChanged('audioRenditionId')
  );
}

/** @returns {object | null | undefined} Null for no subtitles; undefined when the choice is the TV's or its track is not listed yet. */
function findExpectedTextTrack(state) {
  const {subtitleId} = state.selection;
  if (!subtitleId) {
    return subtitleId;
  }
  const {origin, key} = parseOptionId(subtitleId);
  return origin === 'stream'
    ? listStreamTracks(state, 'text')[Number(key)]
    : state.tracks.find(track => track.isExternal);
}

const findExpectedAudioTrack = state =>
  listStreamTracks(state, 'audio')[state.selection.audioTrackIndex];

/**
 * Makes the TV follow the selection: by a track command where that is enough,
 * else by a reload. After a reload it selects the same stream tracks again.
 */
export function createTrackSync({
  machine,
  loader,
  castReceiver,
  notices,
  timers,
}) {
  // Per track type, so that a choice made later on the TV is not overridden.
  const sentCommandKeys = {};
  const debounceTimer = timers.createTimer(() => requestSync());

  /** Falls back to the playlist's rendition when the TV refuses to switch. */
  function handleRefusal(type, track) {
    const rendition =
      type === 'audio' &&
      machine
        .getState()
        .load.audioRenditions.find(
          ({name, language}) =>
            name === track.name || (language && language === track.language),
        );
    const changes =
      type === 'text'
        ? {subtitleId: undefined}
        : {audioTrackIndex: null, audioRenditionId: rendition?.id ?? null};
    machine.dispatch('selectionChanged', {changes});
    if (!rendition) {
      notices.show({
        message: "This TV can't switch to that track",
        isError: true,
      });
    }
  }

  async function syncTrack(type, findExpectedTrack) {
    const state = machine.getState();
    const track = findExpectedTrack(state);
    if (
      track === undefined ||
      !isSettled(state) ||
      !state.capabilities.tracks
    ) {
      return;
    }
    const commandKey = `${state.connectionNumber}:${state.load.id}:${track?.id}`;
    const isFirstOfLoad = !sentCommandKeys[type]?.includes(state.load.id);
    const activeTrack =
      state.tracks.find(each => each.type === type && each.isActive) ?? null;
    if (sentCommandKeys[type] === commandKey) {
      return;
    }
    sentCommandKeys[type] = commandKey;
    if (isFirstOfLoad && activeTrack === track) {
      return;
    }
    try {
      await castReceiver.selectTrack(type, track?.id ?? null);
    } catch {
      const latestState = machine.getState();
      if (latestState.load === state.load && isSettled(latestState)) {
        sentCommandKeys[type] = null;
        handleRefusal(type, track);
      }
    }
  }

  const requestSync = coalesceRuns(async () => {
    const state = machine.getState();
    if (
      !isSettled(state) ||
      !isControllable(state) ||
      debounceTimer.isPending()
    ) {
      return;
    }
    if (isReloadRequired(state)) {
      await loader.reloadItem();
    } else {
      await syncTrack('text', findExpectedTextTrack);
      await syncTrack('audio', findExpectedAudioTrack);
    }
  });

  return {
    /**
     * @param {Partial<import('../session/sessionState.js').TrackSelection>} changes
     * @param {{debounceMs?: number}} [options]
     * @returns {Promise<void>} Resolves when the TV shows the change, or at once when debounced.
     */
    changeSelection(changes, {debounceMs} = {}) {
      if (debounceMs) {
        debounceTimer.start(debounceMs);
      } else {
        debounceTimer.cancel();
      }
      machine.dispatch('selectionChanged', {changes});
      return requestSync();
    },
    dispose: machine.subscribe(requestSync),
  };
}

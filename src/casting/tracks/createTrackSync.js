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

const findActiveTrackId = ({tracks}, type) =>
  tracks.find(track => track.type === type && track.isActive)?.id ?? null;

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
  const appliedChoices = {};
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
    const trackId = track?.id ?? null;
    const applied = appliedChoices[type];
    // A status can lag behind a command, so the last command of this load counts.
    const currentTrackId =
      applied?.load === state.load
        ? applied.trackId
        : findActiveTrackId(state, type);
    appliedChoices[type] = {load: state.load, trackId};
    if (trackId === currentTrackId) {
      return;
    }
    try {
      await castReceiver.selectTrack(type, trackId);
    } catch {
      appliedChoices[type] = null;
      const latestState = machine.getState();
      if (latestState.load === state.load && isSettled(latestState)) {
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

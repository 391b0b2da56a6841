import {getActiveSource} from './subtitleSource.js';

export const FILE_OPTION_ID = 'file';

// Option ids hold indexes because a TV numbers its tracks anew with each load.
const toOptionId = (origin, key) => `${origin}:${key}`;

/** @returns {{origin: string, key: string}} */
export function parseOptionId(optionId) {
  const [origin, ...keyParts] = optionId.split(':');
  return {origin, key: keyParts.join(':')};
}

/** The tracks of `type` inside the media itself. */
export const listStreamTracks = ({tracks, capabilities}, type) =>
  capabilities?.tracks
    ? tracks.filter(track => track.type === type && !track.isExternal)
    : [];

const toTrackOption = (track, index) => ({
  id: toOptionId('stream', index),
  label: track.name || track.language || `Track ${index + 1}`,
});

function findActiveTrackId(tracks) {
  const index = tracks.findIndex(track => track.isActive);
  return index < 0 ? null : toOptionId('stream', index);
}

function selectSubtitles(state) {
  const {item, selection} = state;
  const file = selection.subtitleSources[FILE_OPTION_ID];
  const streamTracks = listStreamTracks(state, 'text');
  const source = getActiveSource(selection);
  return {
    subtitleOptions: [
      ...(file ? [{id: FILE_OPTION_ID, label: file.name, origin: 'file'}] : []),
      ...(item?.subtitleTracks ?? []).map(({label}, index) => ({
        id: toOptionId('page', index),
        label,
        origin: 'page',
      })),
      ...streamTracks.map((track, index) => ({
        ...toTrackOption(track, index),
        origin: 'stream',
      })),
    ],
    activeSubtitleId:
      selection.subtitleId === undefined
        ? findActiveTrackId(streamTracks)
        : selection.subtitleId,
    subtitleEncoding: source?.encoding ?? null,
    subtitlePreviewText: source?.previewText ?? null,
  };
}

/** The TV's own audio tracks where it has a choice, else the playlist's renditions. */
function selectAudio(state) {
  const {audioTrackIndex, audioRenditionId} = state.selection;
  const tracks = listStreamTracks(state, 'audio');
  if (tracks.length > 1 && audioRenditionId === null) {
    return {
      audioOptions: tracks.map(toTrackOption),
      activeAudioId:
        audioTrackIndex === null
          ? findActiveTrackId(tracks)
          : toOptionId('stream', audioTrackIndex),
    };
  }
  const renditions = state.load?.audioRenditions ?? [];
  if (renditions.length < 2) {
    return {audioOptions: [], activeAudioId: null};
  }
  const defaultRendition =
    renditions.find(({isDefault}) => isDefault) ?? renditions[0];
  return {
    audioOptions: renditions.map(({id, name}) => ({
      id: toOptionId('rendition', id),
      label: name,
    })),
    activeAudioId: toOptionId(
      'rendition',
      audioRenditionId ?? defaultRendition.id,
    ),
  };
}

function formatQuality({height, bandwidth}, _index, qualities) {
  const bitrate = `${(bandwidth / 1e6).toFixed(1)} Mbps`;
  if (!height) {
    return bitrate;
  }
  const isAmbiguous =
    qualities.filter(other => other.height === height).length > 1;
  return isAmbiguous ? `${height}p, ${bitrate}` : `${height}p`;
}

function selectQuality({load, selection}) {
  const qualities = load?.qualities.length > 1 ? load.qualities : [];
  const labels = qualities.map(formatQuality);
  return {
    qualityOptions: qualities.map(({id}, index) => ({
      id,
      label: labels[index],
    })),
    activeQualityId: selection.qualityId,
  };
}

/**
 * @param {import('../session/sessionState.js').MachineState} state
 * @returns {Omit<import('../castingTypes.js').TracksState, 'subtitleStyle'>}
 */
export const selectTrackOptions = state => ({
  ...selectSubtitles(state),
  ...selectAudio(state),
  ...selectQuality(state),
});

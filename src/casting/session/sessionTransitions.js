import {
  DEFAULT_SELECTION,
  NO_CONNECTION,
  NO_PLAYBACK,
  selectPositionSec,
} from './sessionState.js';

const POSITION_CONTROLS = ['phase', 'positionSec', 'speed'];

/** Fixes the position at `nowMs`, before a change of phase or speed. */
const anchorPosition = (state, nowMs) => ({
  positionSec: selectPositionSec(state, nowMs),
  measuredAtMs: nowMs,
});

const omitHeldControls = (state, changes) =>
  Object.fromEntries(
    Object.entries(changes).filter(
      ([name]) => !state.heldControls.includes(name),
    ),
  );

const getDeviceChanges = (state, {capabilities, volume, muted}) =>
  omitHeldControls(state, {capabilities, volume, muted});

const clearPlayback = state => ({
  ...NO_PLAYBACK,
  heldControls: state.heldControls.filter(
    name => !POSITION_CONTROLS.includes(name),
  ),
});

/** A pause is meant for whatever the TV plays, also an item that it has moved on to. */
const keepHeldPause = state =>
  state.phase === 'paused' &&
  state.heldControls.includes('phase') && {
    phase: 'paused',
    heldControls: [...clearPlayback(state).heldControls, 'phase'],
  };

const finishPlayback = (state, nowMs) => ({
  ...anchorPosition(state, nowMs),
  loadRequestId: null,
  upcoming: [],
  sentUpcoming: [],
});

const closeLink = state => ({
  ...NO_CONNECTION,
  ...NO_PLAYBACK,
  connectionNumber: state.connectionNumber + 1,
});

function getPlaybackChanges(state, {status, nowMs}) {
  const {load, heldControls} = state;
  const isPositionHeld = heldControls.some(name =>
    POSITION_CONTROLS.includes(name),
  );
  const isLoading = status.state === 'loading';
  const durationSec =
    load.mode === 'joined' ? load.durationSec : status.durationSec;
  return {
    ...(isPositionHeld
      ? anchorPosition(state, nowMs)
      : {
          positionSec: status.positionSec + load.positionOffsetSec,
          measuredAtMs: status.measuredAtMs,
        }),
    ...omitHeldControls(state, {
      phase: isLoading && state.hasStarted ? 'buffering' : status.state,
      speed: status.rate,
    }),
    hasStarted: state.hasStarted || !isLoading,
    durationSec: state.isLive ? null : (durationSec ?? state.durationSec),
    tracks: status.tracks,
    reportedStatus: status,
  };
}

const getLoadChanges = (item, load) => ({
  load,
  isLive: load.isLive,
  durationSec: load.isLive ? null : (load.durationSec ?? item.durationSec),
});

/**
 * Every event of the session. `from` lists the links in which the event is
 * accepted, and `apply` returns the changed fields.
 *
 * @type {Record<string, {from?: import('./sessionState.js').Link[], apply: (state: object, event: object) => object}>}
 */
export const TRANSITIONS = {
  requestDeferred: {
    apply: (_state, {request}) => ({
      pendingRequest: request,
      connectError: null,
    }),
  },

  connectStarted: {
    apply: (state, {receiver, isRejoin}) => ({
      ...closeLink(state),
      link: isRejoin ? 'rejoining' : 'connecting',
      connectingReceiverId: isRejoin ? null : receiver.id,
    }),
  },
  approvalRequested: {
    from: ['connecting'],
    apply: () => ({isAwaitingApproval: true}),
  },
  connectRefused: {apply: (_state, {connectError}) => ({connectError})},
  connectFailed: {
    from: ['connecting', 'rejoining'],
    apply: (state, {connectError}) => ({...closeLink(state), connectError}),
  },
  connected: {
    from: ['connecting', 'rejoining'],
    apply: (state, {receiver, status}) => ({
      ...NO_CONNECTION,
      ...getDeviceChanges(state, status),
      link: 'open',
      receiver,
    }),
  },
  connectionLost: {
    from: ['open', 'reconnecting'],
    apply: (state, {lostAtMs}) => ({
      link: 'reconnecting',
      connectionNumber: state.connectionNumber + 1,
      lostAtMs: state.lostAtMs ?? lostAtMs,
    }),
  },
  reconnected: {
    from: ['reconnecting'],
    apply: () => ({link: 'open', lostAtMs: null}),
  },
  sessionClosed: {apply: closeLink},

  itemRequested: {
    from: ['open', 'reconnecting'],
    apply: (state, {request, requestId, nowMs}) => ({
      ...clearPlayback(state),
      pendingRequest: null,
      phase: 'loading',
      item: request.item,
      loadRequestId: requestId,
      selection: request.selection ?? DEFAULT_SELECTION,
      positionSec: request.startSec ?? 0,
      measuredAtMs: nowMs,
      speed: state.capabilities.rate ? (request.speed ?? 1) : 1,
      isLive: request.item.isLive,
      durationSec: request.item.durationSec,
    }),
  },
  reloadRequested: {
    from: ['open', 'reconnecting'],
    apply: (state, {requestId, nowMs}) => ({
      ...anchorPosition(state, nowMs),
      phase: state.phase === 'playing' ? 'buffering' : state.phase,
      loadRequestId: requestId,
    }),
  },
  reloadAbandoned: {
    apply: state => ({loadRequestId: null, selection: state.loadedSelection}),
  },
  loadSent: {
    apply: (state, {load, selection}) => ({
      ...getLoadChanges(state.item, load),
      durationSec: load.isLive ? null : (load.durationSec ?? state.durationSec),
      loadedSelection: selection,
      reportedStatus: null,
      upcoming: [],
      sentUpcoming: [],
    }),
  },
  loadSucceeded: {
    apply: (state, {isPaused, nowMs}) => ({
      ...anchorPosition(state, nowMs),
      ...omitHeldControls(state, {phase: isPaused ? 'paused' : 'playing'}),
      hasStarted: true,
      loadRequestId: null,
    }),
  },
  /** The TV plays an item that it was not sent in this link, or took from its own queue. */
  playbackAdopted: {
    from: ['open'],
    apply: (state, {item, load, selection, upcoming, sentUpcoming, nowMs}) => ({
      ...clearPlayback(state),
      ...getLoadChanges(item, load),
      phase: 'loading',
      ...keepHeldPause(state),
      item,
      selection: selection ?? DEFAULT_SELECTION,
      loadedSelection: selection ?? DEFAULT_SELECTION,
      measuredAtMs: nowMs,
      upcoming,
      sentUpcoming,
    }),
  },
  deviceReported: {
    from: ['open'],
    apply: (state, {status}) => getDeviceChanges(state, status),
  },
  playbackReported: {from: ['open'], apply: getPlaybackChanges},
  itemEnded: {
    from: ['open'],
    apply: (state, {nowMs}) => ({
      ...finishPlayback(state, nowMs),
      phase: 'ended',
      hasStarted: true,
      positionSec: state.durationSec ?? selectPositionSec(state, nowMs),
    }),
  },
  itemFailed: {
    from: ['open', 'reconnecting'],
    apply: (state, {error, nowMs}) => ({
      ...finishPlayback(state, nowMs),
      phase: 'error',
      error,
    }),
  },
  /** Stopped with the TV's own remote. */
  playbackStopped: {from: ['open'], apply: clearPlayback},

  controlChanged: {
    from: ['open', 'reconnecting'],
    apply: (state, {name, value, nowMs}) => ({
      ...anchorPosition(state, nowMs),
      [name]: value,
      heldControls: [...new Set([...state.heldControls, name])],
    }),
  },
  controlReleased: {
    apply: (state, {name}) => ({
      heldControls: state.heldControls.filter(other => other !== name),
    }),
  },
  selectionChanged: {
    from: ['open', 'reconnecting'],
    apply: (state, {changes}) => ({
      selection: {...state.selection, ...changes},
    }),
  },
  upcomingSent: {apply: (_state, {entries}) => ({sentUpcoming: entries})},
  upcomingAcknowledged: {apply: (_state, {entries}) => ({upcoming: entries})},
};

import {getPositionSec} from '../../receivers/position.js';

/**
 * The state of the session machine. `link` and `phase` are independent: a TV
 * keeps playing while the link is 'reconnecting'.
 *
 * @typedef {import('../castItem.js').CastItem} CastItem
 *
 * @typedef {'closed' | 'connecting' | 'rejoining' | 'open' | 'reconnecting'} Link
 *   'rejoining' is the attempt after an app start, which the viewer does not see.
 * @typedef {'idle' | 'loading' | 'playing' | 'paused' | 'buffering' | 'ended' | 'error'} Phase
 * @typedef {'user' | 'connectionLost' | 'takenOver' | 'playbackGone' | 'phoneRequired'} CloseReason
 *
 * @typedef {object} PlayRequest
 * @property {CastItem} item
 * @property {number} [startSec]
 * @property {boolean} [isPaused]
 * @property {number} [speed]
 * @property {TrackSelection} [selection]
 * @property {'next' | 'previous'} [direction]
 *
 * @typedef {object} Load One piece of media handed to the TV.
 * @property {string} id Echoed by the TV as `customData.loadId`.
 * @property {'direct' | 'relay' | 'joined' | 'local'} mode
 * @property {string} url
 * @property {number} positionOffsetSec
 * @property {number | null} durationSec
 * @property {boolean} isLive
 * @property {boolean} isRetry
 * @property {import('../delivery/deliveryTypes.js').Quality[]} qualities
 * @property {import('../delivery/deliveryTypes.js').AudioRendition[]} audioRenditions
 *
 * @typedef {{item: CastItem, load: Load}} UpcomingEntry An item in the TV's own queue.
 *
 * @typedef {object} TrackSelection
 * @property {string | null | undefined} subtitleId Undefined leaves the choice to the TV.
 * @property {Record<string, import('../tracks/subtitleSource.js').SubtitleSource>} subtitleSources By option id.
 * @property {number} subtitleOffsetSec
 * @property {number | null} audioTrackIndex
 * @property {string | null} audioRenditionId
 * @property {string | null} qualityId
 */

/** @type {TrackSelection} */
export const DEFAULT_SELECTION = {
  subtitleId: undefined,
  subtitleSources: {},
  subtitleOffsetSec: 0,
  audioTrackIndex: null,
  audioRenditionId: null,
  qualityId: null,
};

export const NO_PLAYBACK = {
  /** @type {Phase} */
  phase: 'idle',
  /** @type {CastItem | null} */
  item: null,
  /** Whether the TV has played or held `item`. */
  hasStarted: false,
  /** Identifies the load in progress; a reply for another id is late. */
  loadRequestId: null,
  /** @type {Load | null} */
  load: null,
  selection: DEFAULT_SELECTION,
  /** The selection that `load` was prepared with. */
  loadedSelection: DEFAULT_SELECTION,
  positionSec: 0,
  measuredAtMs: 0,
  durationSec: null,
  isLive: false,
  speed: 1,
  tracks: [],
  /** The last status about `load`, without the viewer's held controls. */
  reportedStatus: null,
  error: null,
  /** Controls whose value comes from the viewer until the TV has caught up. */
  heldControls: [],
  /** @type {UpcomingEntry[]} The TV's queue as last acknowledged. */
  upcoming: [],
  /** @type {UpcomingEntry[]} The TV's queue as last sent. */
  sentUpcoming: [],
};

export const NO_CONNECTION = {
  /** @type {Link} */
  link: 'closed',
  receiver: null,
  connectingReceiverId: null,
  isAwaitingApproval: false,
  connectError: null,
  capabilities: null,
  /** The last contact with the TV, while `link` is 'reconnecting'. */
  lostAtMs: null,
};

export const INITIAL_STATE = {
  ...NO_CONNECTION,
  ...NO_PLAYBACK,
  /** Changes with every connection attempt and close; a reply for another number is late. */
  connectionNumber: 0,
  /** @type {PlayRequest | null} Waits for a suitable TV. */
  pendingRequest: null,
  volume: 1,
  muted: false,
};

/** @typedef {typeof INITIAL_STATE} MachineState */

export const hasSession = ({link}) =>
  link === 'open' || link === 'reconnecting';

export const isActive = ({phase}) =>
  ['loading', 'playing', 'paused', 'buffering'].includes(phase);

/** Whether the item has a timeline that the TV is playing or holding. */
export const isControllable = state =>
  isActive(state) && state.phase !== 'loading' && state.item.kind !== 'photo';

/** Whether a command sent now reaches the current item. */
export const isSettled = state =>
  state.link === 'open' && state.loadRequestId === null;

export const isServedByPhone = state =>
  isActive(state) && state.load !== null && state.load.mode !== 'direct';

export const canPlayOn = (receiver, item) =>
  !receiver?.isAudioOnly || item.kind === 'audio';

/**
 * @param {MachineState} state
 * @param {number} [nowMs]
 * @returns {number}
 */
export function selectPositionSec(state, nowMs = Date.now()) {
  const {phase, positionSec, measuredAtMs, speed, durationSec} = state;
  return getPositionSec(
    {state: phase, positionSec, measuredAtMs, rate: speed, durationSec},
    nowMs,
  );
}

/** Whether the TV, by its own last report, is in the item's last second or has left it. */
export const isAboutToEnd = ({reportedStatus, load, durationSec}) =>
  reportedStatus !== null &&
  reportedStatus.state !== 'paused' &&
  durationSec !== null &&
  durationSec - load.positionOffsetSec - getPositionSec(reportedStatus) < 1;

/** A lost TV may be off, so its position stays at the last one known. */
export const selectConfirmedPositionSec = state =>
  state.link === 'reconnecting' ? state.positionSec : selectPositionSec(state);

/**
 * @param {MachineState} state
 * @returns {PlayRequest} Continues the current item where it is.
 */
export const selectContinueRequest = state => ({
  item: state.item,
  startSec: selectConfirmedPositionSec(state),
  isPaused: state.phase === 'paused',
  speed: state.speed,
  selection: state.selection,
});

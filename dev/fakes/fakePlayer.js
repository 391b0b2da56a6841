import {getPositionSec} from '../../src/receivers/position.js';
import {
  createIdleStatus,
  getLoadingChanges,
  mergeStatus,
} from '../../src/receivers/receiverStatus.js';
import {clamp} from '../../src/utils/clamp.js';

const TICK_INTERVAL_MS = 1000;
const DEFAULT_DURATION_SEC = 600;
const EXTERNAL_TRACK = {
  id: 1000,
  type: 'text',
  name: 'Subtitles',
  language: null,
  isActive: true,
  isExternal: true,
};

/** The player of one fake TV. It keeps running while no phone is connected. */
export class FakePlayer {
  loadedMedia = null;
  subtitleStyle = null;
  upcomingItems = [];
  #tickTimer = null;
  #overrides;
  #onStatus;

  /**
   * @param {object} options
   * @param {import('../../src/receivers/receiverTypes.js').ReceiverCapabilities} options.capabilities
   * @param {{durationSec: number | null, tracks: object[]}} options.overrides Read at each load.
   * @param {(status: object) => void} options.onStatus
   */
  constructor({capabilities, overrides, onStatus}) {
    this.status = {...createIdleStatus(capabilities), volume: 0.5};
    this.#overrides = overrides;
    this.#onStatus = onStatus;
  }

  update(changes) {
    this.status = mergeStatus(this.status, changes);
    this.#scheduleTick();
    this.#onStatus(this.status);
  }

  beginLoad(item) {
    this.loadedMedia = null;
    this.update(getLoadingChanges(item));
  }

  completeLoad(item) {
    const {options, subtitleUrl = null} = item;
    const isPhoto = options.kind === 'photo';
    const durationSec =
      this.#overrides.durationSec ??
      options.durationSec ??
      DEFAULT_DURATION_SEC;
    this.loadedMedia = {...item, subtitleUrl};
    this.subtitleStyle = options.subtitleStyle ?? this.subtitleStyle;
    this.update({
      state: options.isPaused || isPhoto ? 'paused' : 'playing',
      durationSec: options.isLive || isPhoto ? null : durationSec,
      rate: this.status.capabilities.rate ? (options.rate ?? 1) : 1,
      tracks: this.getTracks(),
    });
  }

  getTracks() {
    const externalTracks = this.loadedMedia?.subtitleUrl
      ? [EXTERNAL_TRACK]
      : [];
    return [...this.#overrides.tracks, ...externalTracks];
  }

  seek(positionSec) {
    const maxSec = this.status.durationSec ?? Infinity;
    this.update({positionSec: clamp(positionSec, 0, maxSec)});
  }

  selectTrack(type, trackId) {
    this.update({
      tracks: this.status.tracks.map(track =>
        track.type === type
          ? {...track, isActive: track.id === trackId}
          : track,
      ),
    });
  }

  stop() {
    const {capabilities, volume, muted} = this.status;
    this.loadedMedia = null;
    this.upcomingItems = [];
    this.update({...createIdleStatus(capabilities), volume, muted});
  }

  dispose() {
    clearTimeout(this.#tickTimer);
  }

  #getRemainingMs() {
    const {durationSec, rate} = this.status;
    const remainingSec =
      (durationSec ?? Infinity) - getPositionSec(this.status);
    return Math.round((remainingSec * 1000) / rate);
  }

  #scheduleTick() {
    clearTimeout(this.#tickTimer);
    if (this.status.state === 'playing') {
      const delayMs = Math.min(TICK_INTERVAL_MS, this.#getRemainingMs());
      this.#tickTimer = setTimeout(() => this.#handleTick(), delayMs);
    }
  }

  #handleTick() {
    if (this.#getRemainingMs() > 0) {
      this.update({});
    } else if (this.upcomingItems.length === 0) {
      this.update({state: 'ended', positionSec: this.status.durationSec});
    } else {
      const nextItem = this.upcomingItems.shift();
      this.beginLoad(nextItem);
      // A status listener may have started another load.
      if (this.status.media?.url === nextItem.url) {
        this.completeLoad(nextItem);
      }
    }
  }
}

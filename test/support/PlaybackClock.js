import {getPositionSec} from '../../src/receivers/position.js';
import {mergeStatus} from '../../src/receivers/receiverStatus.js';

/** The playback position of a test TV that does not decode. */
export class PlaybackClock {
  #timeline = {
    state: 'paused',
    positionSec: 0,
    measuredAtMs: 0,
    rate: 1,
    durationSec: null,
  };
  #endTimer = null;
  #onEnded;

  /** @param {() => void} [onEnded] */
  constructor(onEnded) {
    this.#onEnded = onEnded;
  }

  getPositionSec() {
    return getPositionSec(this.#timeline);
  }

  /** @param {{state?: 'playing' | 'paused', positionSec?: number, rate?: number, durationSec?: number | null}} changes */
  update(changes) {
    this.#timeline = mergeStatus(this.#timeline, changes);
    const {state, positionSec, rate, durationSec} = this.#timeline;
    clearTimeout(this.#endTimer);
    if (this.#onEnded && state === 'playing' && durationSec !== null) {
      const remainingMs = ((durationSec - positionSec) * 1000) / rate;
      this.#endTimer = setTimeout(this.#onEnded, Math.max(0, remainingMs));
    }
  }
}

import {inspectMedia} from '../inspectMedia.js';
import {PlaybackClock} from '../PlaybackClock.js';
import {fetchHls} from './fetchHls.js';
import {MediaLoadError} from './tvFetch.js';

const UNSUPPORTED_SOURCE_CODE = 104;
const PLAYABLE_FORMATS = ['mp4', 'webm', 'mp3'];
const TIMESTAMP = '((?:\\d+:)?\\d\\d:\\d\\d\\.\\d{3})';
const CUE_PATTERN = new RegExp(
  `^${TIMESTAMP} --> ${TIMESTAMP}.*\\n((?:.+\\n?)*)`,
  'gm',
);

/**
 * @typedef {object} PlayerSource
 * @property {string} url
 * @property {boolean} isHls
 * @property {boolean} isCorsRequired
 * @property {number | undefined} startSec
 * @property {(url: string, options: object) => Promise<{body: Buffer, finalUrl: string}>} fetchResource
 */

const parseTimestamp = timestamp =>
  timestamp.split(':').reduce((total, part) => total * 60 + Number(part), 0);

function parseCues(vttText) {
  if (!/^\uFEFF?WEBVTT/.test(vttText)) {
    return [];
  }
  return [...vttText.replace(/\r\n?/g, '\n').matchAll(CUE_PATTERN)].map(
    ([, start, end, text]) => ({
      startSec: parseTimestamp(start),
      endSec: parseTimestamp(end),
      text: text.trim(),
    }),
  );
}

async function fetchFile({url, isCorsRequired, fetchResource}) {
  const {body} = await fetchResource(url, {
    kind: 'media',
    isCorsRequired,
    errorCode: UNSUPPORTED_SOURCE_CODE,
  });
  const {format, durationSec} = inspectMedia(body);
  if (!PLAYABLE_FORMATS.includes(format)) {
    throw new MediaLoadError(UNSUPPORTED_SOURCE_CODE, `${url} is ${format}`);
  }
  return {durationSec, isFmp4: false, tracks: []};
}

/** A player that fetches the start of the media and then runs a clock. */
export class ClockPlayer {
  #clock;
  #cues = [];

  constructor({onEnded}) {
    this.#clock = new PlaybackClock(onEnded);
  }

  /** @param {PlayerSource} source Leaves the player paused. */
  load(source) {
    return source.isHls
      ? fetchHls(source.url, source.fetchResource)
      : fetchFile(source);
  }

  /** @param {{state?: 'playing' | 'paused', positionSec?: number, rate?: number, durationSec?: number | null}} changes */
  async update(changes) {
    this.#clock.update(changes);
  }

  /** @param {string} vttText '' hides subtitles. */
  async showSubtitles(vttText) {
    this.#cues = parseCues(vttText);
  }

  async unload() {
    this.#clock.update({state: 'paused', positionSec: 0});
    this.#cues = [];
  }

  getPositionSec() {
    return this.#clock.getPositionSec();
  }

  async getActiveCues() {
    const positionSec = this.getPositionSec();
    return this.#cues
      .filter(cue => cue.startSec <= positionSec && positionSec < cue.endSec)
      .map(cue => cue.text);
  }

  async getDecodedFrameCount() {
    throw new Error('Frames are decoded only with `decode: true`');
  }

  close() {
    return this.unload();
  }
}

import {sleep} from '../../utils/timing.js';
import {ReceiverError} from '../ReceiverError.js';
import {enforceTimeout} from '../timeouts.js';
import {createDidlLite} from './didlLite.js';
import {RendererClient} from './RendererClient.js';
import {
  ignoreUpnpError,
  isBusyError,
  retryWhileBusy,
  UPNP_ERRORS,
  UpnpError,
} from './soap.js';

const MAX_PLAY_ATTEMPTS = 6;
const STOPPED_POLLS_PER_PLAY = 4;

const ERROR_CODES = new Map([
  [UPNP_ERRORS.formatNotSupported, 'unsupportedFormat'],
  [UPNP_ERRORS.illegalMimeType, 'unsupportedFormat'],
  [UPNP_ERRORS.resourceNotFound, 'mediaNetworkError'],
]);
// The names under which TVs list containers whose standard type they refuse.
const CONTENT_TYPE_ALIASES = new Map([
  ['video/mp2t', 'video/mpeg'],
  ['video/x-matroska', 'video/x-mkv'],
  ['video/quicktime', 'video/mp4'],
]);

/** The sequence of actions that starts one item on a renderer. */
export class DlnaLoad {
  #abortController = new AbortController();
  #client;
  #item;
  #timeouts;
  #isAccepted = false;

  /** @param {{item: import('../receiverTypes.js').LoadItem, fetch: typeof fetch, endpoint: object, timeouts: import('../timeouts.js').Timeouts}} options */
  constructor({item, ...clientOptions}) {
    const {signal} = this.#abortController;
    this.#client = new RendererClient({...clientOptions, signal});
    this.#item = item;
    this.#timeouts = clientOptions.timeouts;
  }

  /** @returns {Promise<import('./RendererClient.js').TransportSnapshot>} */
  async run() {
    try {
      return await enforceTimeout(this.#startPlayback(), {
        ...this.#timeouts,
        operation: 'Load',
        isAccepted: () =>
          this.#isAccepted || this.#item.options.isMediaBeingFetched?.(),
      });
    } catch (error) {
      this.cancel();
      if (error instanceof UpnpError) {
        const code = ERROR_CODES.get(error.upnpCode) ?? 'loadFailed';
        throw new ReceiverError(code, error.message, {cause: error});
      }
      throw error;
    }
  }

  cancel() {
    this.#abortController.abort();
  }

  async #startPlayback() {
    await this.#setUri();
    this.#isAccepted = true;
    const snapshot = await this.#playUntilStarted();
    const {startSec = 0, isLive, isByteSeekable = true} = this.#item.options;
    // A TV that refuses either action still plays the item.
    if (startSec > 0 && isByteSeekable && !isLive) {
      await this.#retryWhileBusy(() => this.#client.seek(startSec)).then(
        () => (snapshot.positionSec = startSec),
        ignoreUpnpError,
      );
    }
    if (this.#item.options.isPaused) {
      await this.#retryWhileBusy(() => this.#client.pause()).then(
        () => (snapshot.transportState = 'PAUSED_PLAYBACK'),
        ignoreUpnpError,
      );
    }
    return snapshot;
  }

  async #setUri() {
    const sendItem = item =>
      this.#retryWhileBusy(async () => {
        await this.#client.stop();
        await this.#client.setUri(item.url, createDidlLite(item));
      });
    try {
      await sendItem(this.#item);
    } catch (error) {
      const alias = CONTENT_TYPE_ALIASES.get(this.#item.contentType);
      if (error.upnpCode !== UPNP_ERRORS.illegalMimeType || !alias) {
        throw error;
      }
      await sendItem({...this.#item, contentType: alias});
    }
  }

  // Just after an item ends, a Samsung TV may acknowledge Play and ignore it.
  async #playUntilStarted() {
    for (let attempt = 0; attempt < MAX_PLAY_ATTEMPTS; attempt += 1) {
      const isPlayAccepted = await this.#sendPlay();
      const snapshot = await this.#waitForStart(isPlayAccepted);
      if (snapshot) {
        return snapshot;
      }
    }
    throw new ReceiverError(
      'loadFailed',
      `Still stopped after ${MAX_PLAY_ATTEMPTS} Play actions`,
    );
  }

  // A TV refuses Play while it probes the media, and some then start by
  // themselves; the polls that follow tell which.
  async #sendPlay() {
    try {
      await this.#client.play(this.#timeouts.completeMs);
      return true;
    } catch (error) {
      if (!isBusyError(error)) {
        throw error;
      }
      return false;
    }
  }

  /** Resolves to null when the TV stays stopped. */
  async #waitForStart(isPlayAccepted) {
    let stoppedPollCount = 0;
    while (stoppedPollCount < STOPPED_POLLS_PER_PLAY) {
      const snapshot = await this.#client.readTransport();
      const {transportState, hasError} = snapshot;
      if (this.#hasStarted(snapshot, isPlayAccepted)) {
        return snapshot;
      }
      // PLAYING without progress is how some renderers report a dead link.
      this.#isAccepted = transportState !== 'PLAYING';
      if (!['PLAYING', 'TRANSITIONING'].includes(transportState)) {
        if (hasError) {
          throw new ReceiverError('loadFailed', 'Status is ERROR_OCCURRED');
        }
        stoppedPollCount += 1;
      }
      await sleep(this.#timeouts.dlnaTransitionPollIntervalMs);
    }
    return null;
  }

  #hasStarted(
    {transportState, hasError, positionSec, durationSec},
    isPlayAccepted,
  ) {
    const {kind, isLive, isMediaBeingFetched} = this.#item.options;
    if (kind === 'photo') {
      const isShownWhileStopped =
        isPlayAccepted && transportState !== 'TRANSITIONING' && !hasError;
      return transportState === 'PLAYING' || isShownWhileStopped;
    }
    const hasProgress = positionSec !== 0 || durationSec !== null;
    return (
      transportState === 'PLAYING' &&
      Boolean(hasProgress || isLive || isMediaBeingFetched?.())
    );
  }

  #retryWhileBusy(sendAction) {
    const intervalMs = this.#timeouts.dlnaTransitionPollIntervalMs;
    return retryWhileBusy(sendAction, intervalMs);
  }
}

import {ReceiverError} from '../ReceiverError.js';
import {getLoadingChanges, hasActiveMedia} from '../receiverStatus.js';
import {createLoadRequest} from './castMediaRequests.js';
import {
  mergeMediaSession,
  toErrorCode,
  toStatusChanges,
} from './castMediaStatus.js';
import {ERROR_TYPES, NAMESPACES, toObjectList} from './castProtocol.js';
import {CastQueue} from './CastQueue.js';

const STARTING_STATES = ['loading', 'buffering'];

/** The media namespace of one running Default Media Receiver. */
export class CastMediaController {
  #channel;
  #transportId;
  #statusStore;
  /** @type {import('./castMediaStatus.js').MediaSession | null} */
  #session = null;
  /** `error` or `isComplete` is set when the load has its outcome. */
  #pendingLoad = null;
  #detailedErrorCode = null;
  #isPolling = false;
  queue = new CastQueue({
    sendCommand: payload => this.sendCommand(payload),
    getCurrentItemId: () => this.#session?.itemId,
  });

  /**
   * @param {object} options
   * @param {import('./CastChannel.js').CastChannel} options.channel
   * @param {string} options.transportId
   * @param {import('../createStatusStore.js').StatusStore} options.statusStore
   */
  constructor({channel, transportId, statusStore}) {
    this.#channel = channel;
    this.#transportId = transportId;
    this.#statusStore = statusStore;
  }

  /** @param {import('../receiverTypes.js').LoadItem} item */
  async load(item) {
    const requestId = this.#channel.sendRequest(
      this.#transportId,
      NAMESPACES.media,
      createLoadRequest(item),
    );
    this.#pendingLoad?.cancel();
    this.queue.reset();
    this.#detailedErrorCode = null;

    const controller = new AbortController();
    const load = {
      requestId,
      replacedSessionId: this.#session?.id,
      cancel: () => controller.abort(),
    };
    this.#pendingLoad = load;
    const outcome = this.#channel.waitForPayload(
      () => Boolean(load.isComplete || load.error),
      {
        operation: 'LOAD',
        signal: controller.signal,
        isAccepted: () =>
          load.isAccepted || item.options.isMediaBeingFetched?.(),
      },
    );
    this.#statusStore.update(getLoadingChanges(item));
    try {
      await outcome;
    } catch (error) {
      this.#failLoad(load, error);
      throw error;
    }
    if (load.error) {
      throw load.error;
    }
  }

  /** Sends a request about the current media and resolves with the reply. */
  async sendCommand(payload) {
    const isAwaitingSession = this.#pendingLoad && !this.#pendingLoad.hasReply;
    if (isAwaitingSession || !hasActiveMedia(this.#statusStore.get())) {
      throw new ReceiverError('notPlaying', `No media for ${payload.type}`);
    }
    return this.#channel.fetchReply(this.#transportId, NAMESPACES.media, {
      ...payload,
      mediaSessionId: this.#session.id,
    });
  }

  async refreshStatus() {
    await this.#channel.fetchReply(this.#transportId, NAMESPACES.media, {
      type: 'GET_STATUS',
    });
  }

  /** Reads the status in the background; the heartbeat detects a silent TV. */
  pollStatus() {
    if (!this.#isPolling) {
      this.#isPolling = true;
      this.refreshStatus()
        .catch(() => {})
        .finally(() => (this.#isPolling = false));
    }
  }

  handlePayload(payload) {
    const load = this.#pendingLoad;
    const isLoadReply = load !== null && payload.requestId === load.requestId;
    if (ERROR_TYPES.includes(payload.type)) {
      this.#detailedErrorCode =
        payload.detailedErrorCode ?? this.#detailedErrorCode;
      if (isLoadReply) {
        this.#failLoad(load, this.#createLoadError(payload.type));
      }
    } else if (
      payload.type === 'MEDIA_STATUS' &&
      Array.isArray(payload.status)
    ) {
      this.#handleStatus(toObjectList(payload.status), isLoadReply);
    }
  }

  #handleStatus([entry], isLoadReply) {
    if (!entry) {
      this.#handleEmptyStatus();
      return;
    }
    const session = mergeMediaSession(this.#session, entry);
    if (!session) {
      return;
    }
    this.#session = session;
    if (this.#pendingLoad) {
      this.#advanceLoad(this.#pendingLoad, isLoadReply);
    } else {
      this.#publishSession();
    }
  }

  // Until its reply arrives, a status may describe the media that a LOAD replaces.
  #advanceLoad(load, isLoadReply) {
    const {id, state} = this.#session;
    load.hasReply ||= isLoadReply;
    load.isAccepted ||= isLoadReply || state === 'loading';
    if (!load.hasReply || STARTING_STATES.includes(state)) {
      return;
    }
    const isStopped =
      state === 'idle' && !isLoadReply && id !== load.replacedSessionId;
    if (state === 'error' || isStopped) {
      this.#failLoad(load, this.#createLoadError(`state ${state}`));
    } else if (!this.#session.media) {
      this.pollStatus();
    } else if (state !== 'idle') {
      load.isComplete = true;
      this.#pendingLoad = null;
      this.#publishSession();
    }
  }

  #createLoadError(outcome) {
    return new ReceiverError(
      toErrorCode(this.#detailedErrorCode),
      `LOAD ended in ${outcome}, detailedErrorCode ${JSON.stringify(this.#detailedErrorCode)}`,
    );
  }

  #failLoad(load, error) {
    if (this.#pendingLoad === load) {
      this.#pendingLoad = null;
      load.error = error;
      this.#statusStore.update({state: 'error', errorCode: error.code});
    }
  }

  #publishSession() {
    const {state, media, isRateSupported} = this.#session;
    const status = this.#statusStore.get();
    const isBetweenItems = state === 'ended' && this.queue.hasUpcomingItem();
    if (!hasActiveMedia({state}) && !hasActiveMedia(status)) {
      return;
    }
    if (!media || isBetweenItems) {
      this.pollStatus();
      return;
    }
    this.#statusStore.update({
      ...toStatusChanges(this.#session),
      capabilities: {...status.capabilities, rate: isRateSupported},
      errorCode:
        state === 'error' ? toErrorCode(this.#detailedErrorCode) : null,
    });
  }

  // The receiver has discarded the media session and its queue.
  #handleEmptyStatus() {
    if (this.#pendingLoad || !this.#session) {
      return;
    }
    this.queue.reset();
    if (!hasActiveMedia(this.#statusStore.get())) {
      return;
    }
    if (this.#session.state === 'ended' && this.#session.media) {
      this.#publishSession();
    } else {
      this.#statusStore.update({state: 'idle'});
    }
  }
}

import {getLoadingChanges} from '../receiverStatus.js';
import {
  createMediaFromSnapshot,
  getStatusChanges,
  isTransportActive,
} from './dlnaStatus.js';

const MAX_FAILED_POLLS = 3;
const POLLS_PER_VOLUME_READ = 5;

/** Polls a renderer and keeps the status, since UPnP has no connection to push it. */
export class DlnaMonitor {
  #client;
  #statusStore;
  #lastLoad;
  #timeouts;
  #onDisconnect;
  #timer = null;
  #failedPollCount = 0;
  /** Changes with each command, which outdates a poll in flight. */
  #revision = 0;
  #isLoading = false;
  #isStopped = false;

  /**
   * @param {object} options
   * @param {import('./RendererClient.js').RendererClient} options.client
   * @param {import('../createStatusStore.js').StatusStore} options.statusStore
   * @param {{item: object | null, reportedUri: string}} options.lastLoad
   *   What this app loaded last, and the URI that the TV reports for it. It outlives the session, so that a reconnect recognises the media.
   * @param {import('../timeouts.js').Timeouts} options.timeouts
   * @param {import('../receiverTypes.js').SessionListeners['onDisconnect']} options.onDisconnect
   */
  constructor({client, statusStore, lastLoad, timeouts, onDisconnect}) {
    this.#client = client;
    this.#statusStore = statusStore;
    this.#lastLoad = lastLoad;
    this.#timeouts = timeouts;
    this.#onDisconnect = onDisconnect;
  }

  async start(snapshot) {
    this.#applySnapshot(snapshot);
    this.#applyVolume(await this.#client.readVolume());
    this.#schedulePoll(1);
  }

  stop() {
    this.#isStopped = true;
    clearTimeout(this.#timer);
  }

  /** Applies the result of a command that the TV has accepted. */
  reportChanges(changes) {
    this.#revision += 1;
    this.#statusStore.update(changes);
  }

  reportLoadStarted(item) {
    this.#isLoading = true;
    this.#lastLoad.item = item;
    this.reportChanges(getLoadingChanges(item));
  }

  reportLoadCompleted(snapshot) {
    this.#isLoading = false;
    this.#lastLoad.reportedUri = snapshot.uri;
    this.#applySnapshot(snapshot);
  }

  reportLoadFailed(errorCode) {
    this.#isLoading = false;
    this.reportChanges({state: 'error', errorCode});
  }

  #schedulePoll(pollNumber) {
    if (!this.#isStopped) {
      this.#timer = setTimeout(async () => {
        if (!this.#isLoading) {
          await this.#poll(pollNumber % POLLS_PER_VOLUME_READ === 0);
        }
        this.#schedulePoll(pollNumber + 1);
      }, this.#timeouts.dlnaPollIntervalMs);
    }
  }

  async #poll(isVolumeDue) {
    const revision = this.#revision;
    const volume = isVolumeDue ? await this.#client.readVolume() : null;
    const snapshot = await this.#client
      .readTransport(this.#timeouts.heartbeatIntervalMs)
      .catch(() => null);
    this.#failedPollCount = snapshot ? 0 : this.#failedPollCount + 1;
    if (this.#isStopped || revision !== this.#revision) {
      return;
    }
    if (this.#failedPollCount >= MAX_FAILED_POLLS) {
      this.#onDisconnect('connectionLost');
      return;
    }
    // An error stands until the next load: some renderers go on reporting PLAYING.
    if (snapshot && this.#statusStore.get().state !== 'error') {
      this.#applySnapshot(snapshot);
    }
    this.#applyVolume(volume);
  }

  #applySnapshot(snapshot) {
    const {item, reportedUri} = this.#lastLoad;
    const {media} = this.#statusStore.get();
    const isOwnItem =
      item !== null && ['', item.url, reportedUri].includes(snapshot.uri);

    if (!isTransportActive(snapshot)) {
      if (media) {
        this.#applyTransport(snapshot, item?.options);
      }
    } else if (isOwnItem) {
      if (!media) {
        this.#statusStore.update(getLoadingChanges(item));
      }
      this.#applyTransport(snapshot, item.options);
    } else if (item && media) {
      this.#onDisconnect('takenOver');
    } else {
      this.#lastLoad.item = null;
      if (media?.url !== snapshot.uri) {
        const otherMedia = createMediaFromSnapshot(snapshot);
        this.#statusStore.update({media: otherMedia, durationSec: null});
      }
      this.#applyTransport(snapshot);
    }
  }

  #applyTransport(snapshot, loadOptions = {}) {
    const status = this.#statusStore.get();
    const changes = getStatusChanges(status, snapshot, loadOptions);
    if (changes) {
      this.#statusStore.update(changes);
    }
  }

  #applyVolume(level) {
    const {volume, muted, capabilities} = this.#statusStore.get();
    const isUnchanged =
      capabilities.volume && level?.volume === volume && level.muted === muted;
    if (level && !isUnchanged) {
      this.#statusStore.update({
        ...level,
        capabilities: {...capabilities, volume: true},
      });
    }
  }
}

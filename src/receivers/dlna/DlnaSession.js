import {createStatusStore} from '../createStatusStore.js';
import {ReceiverError} from '../ReceiverError.js';
import {hasActiveMedia} from '../receiverStatus.js';
import {enforceTimeout} from '../timeouts.js';
import {findRenderer} from './dlnaDiscovery.js';
import {DlnaLoad} from './DlnaLoad.js';
import {DlnaMonitor} from './DlnaMonitor.js';
import {RendererClient} from './RendererClient.js';
import {retryWhileBusy} from './soap.js';

const DLNA_CAPABILITIES = {
  rate: false,
  tracks: false,
  subtitleStyle: false,
  volume: false,
  queue: false,
  hls: false,
  requiresCors: false,
  subtitleFormat: 'srt',
};

const rejectUnsupported = feature =>
  Promise.reject(
    new ReceiverError('commandRejected', `DLNA does not support ${feature}`),
  );

/**
 * Controls one DLNA renderer.
 *
 * @implements {import('../receiverTypes.js').ReceiverSession}
 */
export class DlnaSession {
  #receiver;
  #dependencies;
  #lastLoad;
  #onDisconnect;
  #statusStore;
  #abortController = new AbortController();
  #client = null;
  #pendingLoad = null;
  #monitor = null;
  #lastCommand = Promise.resolve();

  constructor({receiver, dependencies, lastLoad, onStatus, onDisconnect}) {
    this.#receiver = receiver;
    this.#dependencies = dependencies;
    this.#lastLoad = lastLoad;
    this.#onDisconnect = onDisconnect;
    this.#statusStore = createStatusStore(
      {...DLNA_CAPABILITIES, video: !receiver.isAudioOnly},
      onStatus,
    );
  }

  async open() {
    const snapshot = await enforceTimeout(this.#reachRenderer(), {
      operation: `Connection to ${this.#receiver.endpoint.host}`,
      acceptMs: this.#dependencies.timeouts.acceptMs,
    });
    this.#monitor = new DlnaMonitor({
      client: this.#client,
      statusStore: this.#statusStore,
      lastLoad: this.#lastLoad,
      timeouts: this.#dependencies.timeouts,
      onDisconnect: reason => this.#end(reason),
    });
    await this.#monitor.start(snapshot);
  }

  close() {
    this.#monitor?.stop();
    this.#abortController.abort();
    this.#cancelLoad();
  }

  getStatus() {
    return this.#statusStore.get();
  }

  async load(item) {
    this.#cancelLoad();
    const {endpoint} = this.#receiver;
    const load = new DlnaLoad({...this.#dependencies, endpoint, item});
    this.#pendingLoad = load;
    this.#monitor.reportLoadStarted(item);
    const outcome = await load.run().catch(error => ({error}));
    if (this.#pendingLoad !== load) {
      throw new ReceiverError('cancelled', 'Load was replaced');
    }
    this.#pendingLoad = null;
    if (outcome.error?.code === 'unreachable') {
      // The TV is at fault, not the item.
      this.#end('connectionLost');
    }
    if (outcome.error) {
      this.#monitor.reportLoadFailed(outcome.error.code);
      throw outcome.error;
    }
    this.#monitor.reportLoadCompleted(outcome);
  }

  play() {
    return this.#changeState('playing', () => this.#client.play());
  }

  pause() {
    return this.#changeState('paused', () => this.#client.pause());
  }

  seek(positionSec) {
    return this.#runMediaCommand(() => this.#client.seek(positionSec), {
      positionSec,
    });
  }

  setVolume(volume) {
    return this.#runCommand(() => this.#client.setVolume(volume), {volume});
  }

  setMute(muted) {
    return this.#runCommand(() => this.#client.setMute(muted), {muted});
  }

  setRate() {
    return rejectUnsupported('a playback rate');
  }

  selectTrack() {
    return rejectUnsupported('track selection');
  }

  setSubtitleStyle() {
    return rejectUnsupported('a subtitle style');
  }

  async setUpcomingItems(items) {
    if (items.length > 0) {
      await rejectUnsupported('a queue');
    }
  }

  stop() {
    this.#cancelLoad();
    this.#lastLoad.item = null;
    return this.#client.stop();
  }

  #end(reason) {
    this.close();
    this.#onDisconnect(reason);
  }

  #cancelLoad() {
    this.#pendingLoad?.cancel();
    this.#pendingLoad = null;
  }

  // Many TVs choose a new port at each start, which outdates a stored endpoint.
  async #reachRenderer() {
    try {
      return await this.#readTransportOf(this.#receiver);
    } catch (error) {
      const isStale = ['unreachable', 'commandRejected'].includes(error.code);
      const {id, endpoint} = this.#receiver;
      const found =
        isStale &&
        (await findRenderer(this.#dependencies, endpoint.host).catch(
          () => null,
        ));
      if (found?.id !== id) {
        throw error;
      }
      return this.#readTransportOf(found);
    }
  }

  #readTransportOf(receiver) {
    this.#receiver = receiver;
    this.#client = new RendererClient({
      ...this.#dependencies,
      endpoint: receiver.endpoint,
      signal: this.#abortController.signal,
    });
    return this.#client.readTransport();
  }

  // A TV answers 701 to Play while it plays, and to Pause while it is paused.
  #changeState(state, sendAction) {
    return this.#runMediaCommand(
      async () => this.getStatus().state === state || sendAction(),
      {state},
    );
  }

  #runMediaCommand(sendAction, changes) {
    const {media} = this.getStatus();
    const {dlnaTransitionPollIntervalMs} = this.#dependencies.timeouts;
    const assertSameMedia = () => {
      const status = this.getStatus();
      if (status.media !== media) {
        throw new ReceiverError('cancelled', 'The media was replaced');
      }
      if (this.#pendingLoad || !hasActiveMedia(status)) {
        throw new ReceiverError('notPlaying', 'The renderer has no media');
      }
    };
    return this.#runCommand(async () => {
      await retryWhileBusy(() => {
        assertSameMedia();
        return sendAction();
      }, dlnaTransitionPollIntervalMs);
      assertSameMedia();
    }, changes);
  }

  // Each action is its own HTTP request, so only waiting keeps them in order.
  #runCommand(sendAction, changes) {
    const command = this.#lastCommand.then(async () => {
      await sendAction();
      this.#monitor.reportChanges(changes);
    });
    this.#lastCommand = command.catch(() => {});
    return command;
  }
}

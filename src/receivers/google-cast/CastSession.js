import {clamp} from '../../utils/clamp.js';
import {createStatusStore} from '../createStatusStore.js';
import {ReceiverError} from '../ReceiverError.js';
import {hasActiveMedia} from '../receiverStatus.js';
import {enforceTimeout} from '../timeouts.js';
import {CastChannel} from './CastChannel.js';
import {CastMediaController} from './CastMediaController.js';
import {createTextTrackStyle} from './castMediaRequests.js';
import {
  CAST_CAPABILITIES,
  DEFAULT_MEDIA_RECEIVER_APP_ID,
  ERROR_TYPES,
  NAMESPACES,
  PLATFORM_ID,
  toObjectList,
} from './castProtocol.js';

const findMediaApp = payload =>
  toObjectList(payload.status?.applications).find(
    app =>
      app.appId === DEFAULT_MEDIA_RECEIVER_APP_ID &&
      typeof app.transportId === 'string',
  );

// An application that is still starting may be listed before it takes messages.
const hasMediaNamespace = app =>
  toObjectList(app?.namespaces).some(({name}) => name === NAMESPACES.media);

/**
 * A connection to the Default Media Receiver on one Cast device.
 *
 * @implements {import('../receiverTypes.js').ReceiverSession}
 */
export class CastSession {
  #endpoint;
  #timeouts;
  #onDisconnect;
  #statusStore;
  #channel;
  #app = null;
  #media = null;
  #pollTimer = null;
  #isAwaitingApproval = false;

  constructor({receiver, sockets, timeouts, onStatus, onDisconnect}) {
    this.#endpoint = receiver.endpoint;
    this.#timeouts = timeouts;
    this.#onDisconnect = onDisconnect;
    this.#statusStore = createStatusStore(
      {...CAST_CAPABILITIES, video: !receiver.isAudioOnly},
      onStatus,
    );
    this.#channel = new CastChannel({
      sockets,
      timeouts,
      onMessage: message => this.#handleMessage(message),
      onFailure: () => this.#end('connectionLost'),
    });
  }

  open(options) {
    return enforceTimeout(this.#joinOrLaunch(options), {
      ...this.#timeouts,
      operation: `Connection to ${this.#endpoint.host}`,
      isAccepted: () => this.#isAwaitingApproval,
    });
  }

  close() {
    clearInterval(this.#pollTimer);
    this.#channel.close();
  }

  getStatus() {
    return this.#statusStore.get();
  }

  load(item) {
    return this.#media.load(item);
  }

  play() {
    return this.#media.sendCommand({type: 'PLAY'});
  }

  pause() {
    return this.#media.sendCommand({type: 'PAUSE'});
  }

  seek(currentTime) {
    return this.#media.sendCommand({type: 'SEEK', currentTime});
  }

  setRate(playbackRate) {
    return this.#media.sendCommand({type: 'SET_PLAYBACK_RATE', playbackRate});
  }

  async selectTrack(type, trackId) {
    const otherTrackIds = this.getStatus()
      .tracks.filter(track => track.isActive && track.type !== type)
      .map(track => track.id);
    await this.#media.sendCommand({
      type: 'EDIT_TRACKS_INFO',
      activeTrackIds:
        trackId === null ? otherTrackIds : [...otherTrackIds, trackId],
    });
  }

  setSubtitleStyle(style) {
    const textTrackStyle = createTextTrackStyle(style);
    return this.#media.sendCommand({type: 'EDIT_TRACKS_INFO', textTrackStyle});
  }

  setUpcomingItems(items) {
    return this.#media.queue.setUpcomingItems(items);
  }

  setVolume(level) {
    return this.#sendPlatformCommand({type: 'SET_VOLUME', volume: {level}});
  }

  setMute(muted) {
    return this.#sendPlatformCommand({type: 'SET_VOLUME', volume: {muted}});
  }

  stop() {
    const {sessionId} = this.#app;
    // The application's exit is now expected, and is not a takeover.
    this.#app = null;
    return this.#sendPlatformCommand({type: 'STOP', sessionId});
  }

  #sendPlatformCommand(payload) {
    return this.#channel.fetchReply(PLATFORM_ID, NAMESPACES.receiver, payload);
  }

  async #joinOrLaunch({isJoinOnly, onApprovalRequired}) {
    await this.#channel.open(this.#endpoint);
    const runningApp = findMediaApp(
      await this.#sendPlatformCommand({type: 'GET_STATUS'}),
    );
    if (runningApp) {
      this.#attachToApp(runningApp);
      await this.#media.refreshStatus();
    } else if (!isJoinOnly) {
      this.#attachToApp(await this.#launchApp(onApprovalRequired));
    }
    // The chunk that held the last reply may also have ended the connection.
    this.#channel.assertOpen();
  }

  async #launchApp(onApprovalRequired) {
    const requestId = this.#channel.sendRequest(
      PLATFORM_ID,
      NAMESPACES.receiver,
      {type: 'LAUNCH', appId: DEFAULT_MEDIA_RECEIVER_APP_ID},
    );
    const isLaunchOutcome = payload => {
      if (payload.status === 'USER_PENDING_AUTHORIZATION') {
        this.#isAwaitingApproval = true;
        onApprovalRequired?.();
      }
      const app = findMediaApp(payload);
      return payload.requestId === requestId
        ? ERROR_TYPES.includes(payload.type) || app !== undefined
        : hasMediaNamespace(app);
    };
    const outcome = await this.#channel.waitForPayload(isLaunchOutcome, {
      operation: 'LAUNCH',
      isAccepted: () => this.#isAwaitingApproval,
    });
    const app = findMediaApp(outcome);
    if (!app) {
      throw new ReceiverError(
        'launchFailed',
        `LAUNCH was answered with ${JSON.stringify(outcome)}`,
      );
    }
    return app;
  }

  #attachToApp(app) {
    this.#channel.connectTo(app.transportId);
    this.#app = app;
    this.#media = new CastMediaController({
      channel: this.#channel,
      transportId: app.transportId,
      statusStore: this.#statusStore,
    });
    this.#pollTimer = setInterval(() => {
      if (hasActiveMedia(this.getStatus())) {
        this.#media.pollStatus();
      }
    }, this.#timeouts.castPollIntervalMs);
  }

  #handleMessage({sourceId, namespace, payload}) {
    const isFromApp = sourceId === this.#app?.transportId;
    if (payload.type === 'RECEIVER_STATUS' && payload.status) {
      this.#handleReceiverStatus(payload);
    } else if (isFromApp && namespace === NAMESPACES.media) {
      this.#media.handlePayload(payload);
    } else if (isFromApp && payload.type === 'CLOSE') {
      this.#end('takenOver');
    }
  }

  #handleReceiverStatus(payload) {
    const {applications, volume} = payload.status;
    // A reply to SET_VOLUME can omit `applications`; an exit also sends CLOSE.
    const isAppGone =
      this.#app !== null &&
      Array.isArray(applications) &&
      findMediaApp(payload)?.sessionId !== this.#app.sessionId;
    if (isAppGone) {
      this.#end('takenOver');
    } else if (volume) {
      this.#updateVolume(volume);
    }
  }

  #updateVolume({level, muted, controlType}) {
    const status = this.getStatus();
    this.#statusStore.update({
      volume: Number.isFinite(level) ? clamp(level, 0, 1) : status.volume,
      muted: typeof muted === 'boolean' ? muted : status.muted,
      capabilities: controlType
        ? {...status.capabilities, volume: controlType !== 'fixed'}
        : status.capabilities,
    });
  }

  #end(reason) {
    this.#channel.close(new ReceiverError('unreachable', `Ended: ${reason}`));
    this.close();
    this.#onDisconnect(reason);
  }
}

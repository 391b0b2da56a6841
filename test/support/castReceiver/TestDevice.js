import {randomUUID} from 'node:crypto';
import {
  createFrameParser,
  encodeFrame,
} from '../../../src/receivers/google-cast/castFrames.js';
import {
  DEFAULT_MEDIA_RECEIVER_APP_ID,
  NAMESPACES,
  PLATFORM_ID,
} from '../../../src/receivers/google-cast/castProtocol.js';
import {handleMediaRequest} from './mediaRequests.js';

/** The device side of CASTV2: connections, applications and volume. */
export class TestDevice {
  player = null;
  app = null;
  mediaSession = null;
  volume = {level: 0.5, muted: false, controlType: 'attenuation'};
  counters = {mediaSession: 0, queueItem: 0};
  faults = {
    isSilent: false,
    nextLoad: null,
    isApprovalRequired: false,
    launchDelayMs: 0,
  };
  /** `answerApproval(isAllowed)` while the approval prompt is shown. */
  answerApproval = null;
  requests = [];
  messages = [];
  sockets = new Set();
  /** Virtual connections: `{socket, senderId, destinationId}`. */
  #connections = [];

  acceptSocket(socket) {
    const parseChunk = createFrameParser();
    this.sockets.add(socket);
    socket.setNoDelay(true);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => {
      this.sockets.delete(socket);
      this.#connections = this.#connections.filter(
        connection => connection.socket !== socket,
      );
    });
    socket.on('data', chunk => {
      let messages = [];
      try {
        messages = parseChunk(chunk);
      } catch {
        socket.destroy();
      }
      messages.forEach(message => this.#handleMessage(socket, message));
    });
  }

  getActiveMediaSession() {
    return this.mediaSession?.isEnded ? null : this.mediaSession;
  }

  broadcastMedia(payload) {
    this.broadcast(this.app?.transportId, NAMESPACES.media, payload);
  }

  broadcast(sourceId, namespace, payload) {
    const sockets = this.#connections
      .filter(connection => connection.destinationId === sourceId)
      .map(connection => connection.socket);
    new Set(sockets).forEach(socket =>
      this.#write(socket, {sourceId, destinationId: '*', namespace, payload}),
    );
  }

  broadcastReceiverStatus(requestId = 0) {
    const payload = {...this.#createReceiverStatus(), requestId};
    this.broadcast(PLATFORM_ID, NAMESPACES.receiver, payload);
  }

  /** Replaces the running application, even by the same one; null returns to the home screen. */
  switchApp(appId, requestId) {
    const previousApp = this.app;
    this.app = null;
    this.mediaSession?.end('CANCELLED');
    this.mediaSession = null;
    if (previousApp) {
      const {transportId} = previousApp;
      this.broadcast(transportId, NAMESPACES.connection, {type: 'CLOSE'});
    }
    if (appId) {
      const sessionId = randomUUID();
      this.app = {
        appId,
        displayName: appId,
        namespaces: [{name: NAMESPACES.media}],
        sessionId,
        transportId: sessionId,
      };
    }
    this.broadcastReceiverStatus(requestId);
  }

  #createReceiverStatus() {
    const applications = this.app ? [this.app] : undefined;
    return {
      type: 'RECEIVER_STATUS',
      status: {applications, volume: this.volume},
    };
  }

  #write(socket, message) {
    if (!this.faults.isSilent && socket.writable) {
      socket.write(encodeFrame(message));
    }
  }

  #handleMessage(socket, {sourceId, destinationId, namespace, payload}) {
    if (this.faults.isSilent || !payload) {
      return;
    }
    this.messages.push({...payload, receivedAtMs: performance.now()});
    const isThisConnection = connection =>
      connection.socket === socket &&
      connection.senderId === sourceId &&
      connection.destinationId === destinationId;
    const sendReply = reply =>
      this.#write(socket, {
        sourceId: destinationId,
        destinationId: sourceId,
        namespace,
        payload: {requestId: payload.requestId, ...reply},
      });

    if (namespace === NAMESPACES.connection) {
      this.#connections = this.#connections.filter(
        connection => !isThisConnection(connection),
      );
      if (payload.type === 'CONNECT') {
        this.#connections.push({socket, senderId: sourceId, destinationId});
      }
    } else if (!this.#connections.some(isThisConnection)) {
      // A Chromecast ignores messages that no CONNECT precedes.
    } else if (namespace === NAMESPACES.heartbeat && payload.type === 'PING') {
      sendReply({type: 'PONG'});
    } else if (namespace === NAMESPACES.receiver) {
      this.#handleReceiverRequest(payload, sendReply);
    } else if (
      namespace === NAMESPACES.media &&
      destinationId === this.app?.transportId
    ) {
      handleMediaRequest(this, payload, sendReply);
    }
  }

  #handleReceiverRequest(request, sendReply) {
    const {type, requestId, sessionId} = request;
    if (type === 'GET_STATUS') {
      sendReply(this.#createReceiverStatus());
    } else if (type === 'LAUNCH') {
      this.#handleLaunch(request, sendReply);
    } else if (type === 'STOP' && sessionId === this.app?.sessionId) {
      this.switchApp(null, requestId);
    } else if (type === 'SET_VOLUME') {
      Object.assign(this.volume, request.volume);
      this.broadcastReceiverStatus(requestId);
    } else {
      sendReply({type: 'INVALID_REQUEST', reason: 'INVALID_COMMAND'});
    }
  }

  #handleLaunch({appId, requestId}, sendReply) {
    const sendLaunchStatus = status =>
      sendReply({type: 'LAUNCH_STATUS', status});
    if (appId !== DEFAULT_MEDIA_RECEIVER_APP_ID) {
      sendReply({type: 'LAUNCH_ERROR', reason: 'NOT_FOUND'});
    } else if (this.faults.launchDelayMs > 0) {
      const sessionId = randomUUID();
      const startingApp = {appId, sessionId, transportId: sessionId};
      sendReply({
        type: 'RECEIVER_STATUS',
        requestId: 0,
        status: {applications: [startingApp]},
      });
      setTimeout(
        () => this.switchApp(appId, requestId),
        this.faults.launchDelayMs,
      );
    } else if (!this.faults.isApprovalRequired) {
      this.switchApp(appId, requestId);
    } else {
      sendLaunchStatus('USER_PENDING_AUTHORIZATION');
      this.answerApproval = isAllowed => {
        this.answerApproval = null;
        if (isAllowed) {
          sendLaunchStatus('USER_ALLOWED');
          this.switchApp(appId, requestId);
        } else {
          sendReply({type: 'LAUNCH_ERROR', extendedError: 'USER_NOT_ALLOWED'});
        }
      };
    }
  }
}

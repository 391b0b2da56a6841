import {concatBytes} from '../../utils/byteChunks.js';
import {ReceiverError} from '../ReceiverError.js';
import {enforceTimeout} from '../timeouts.js';
import {createFrameParser, encodeFrame} from './castFrames.js';
import {ERROR_TYPES, NAMESPACES, PLATFORM_ID} from './castProtocol.js';

const SENDER_ID = 'sender-0';
const MAX_UNANSWERED_PINGS = 2;

/** One CASTV2 connection: framing, heartbeat, and matching replies to requests. */
export class CastChannel {
  #sockets;
  #timeouts;
  #onMessage;
  #onFailure;
  #socket = null;
  #closeError = null;
  #parseChunk = createFrameParser();
  #unsentBytes = null;
  #waiters = new Set();
  #heartbeatTimer = null;
  #unansweredPingCount = 0;
  // Replies to other senders are broadcast with their request ids.
  #lastRequestId = Math.floor(Math.random() * 1e9);

  /**
   * @param {object} options
   * @param {import('../../platform/platformTypes.js').Sockets} options.sockets
   * @param {import('../timeouts.js').Timeouts} options.timeouts
   * @param {(message: import('./castFrames.js').CastMessage) => void} [options.onMessage] Runs before the reply's promise settles.
   * @param {() => void} [options.onFailure] The connection closed without a call of `close`.
   */
  constructor({sockets, timeouts, onMessage, onFailure}) {
    this.#sockets = sockets;
    this.#timeouts = timeouts;
    this.#onMessage = onMessage;
    this.#onFailure = onFailure;
  }

  async open({host, port}) {
    const createUnreachableError = cause =>
      new ReceiverError('unreachable', `No connection to ${host}:${port}`, {
        cause,
      });
    const socket = await this.#sockets
      .connectTls({
        host,
        port,
        timeoutMs: this.#timeouts.acceptMs,
        onData: chunk => this.#handleData(chunk),
        onClose: cause => this.#fail(createUnreachableError(cause)),
      })
      .catch(cause => {
        throw this.#closeError ?? createUnreachableError(cause);
      });
    if (this.#closeError) {
      socket.close();
      throw this.#closeError;
    }
    this.#socket = socket;
    this.#heartbeatTimer = setInterval(
      () => this.#sendPing(),
      this.#timeouts.heartbeatIntervalMs,
    );
    this.connectTo(PLATFORM_ID);
  }

  /** Throws the error that closed the channel, if any. */
  assertOpen() {
    if (this.#closeError) {
      throw this.#closeError;
    }
  }

  /** Opens the virtual connection that must precede messages to `destinationId`. */
  connectTo(destinationId) {
    this.#send(destinationId, NAMESPACES.connection, {type: 'CONNECT'});
  }

  /** @returns {number} The `requestId` that replies will echo. */
  sendRequest(destinationId, namespace, payload) {
    const requestId = ++this.#lastRequestId;
    this.#send(destinationId, namespace, {...payload, requestId});
    return requestId;
  }

  /** Resolves with the reply's payload; an error reply rejects with `commandRejected`. */
  async fetchReply(destinationId, namespace, payload) {
    const requestId = this.sendRequest(destinationId, namespace, payload);
    const isReply = candidate => candidate.requestId === requestId;
    const reply = await this.waitForPayload(isReply, {operation: payload.type});
    if (ERROR_TYPES.includes(reply.type)) {
      throw new ReceiverError(
        'commandRejected',
        `${payload.type} was answered with ${JSON.stringify(reply)}`,
      );
    }
    return reply;
  }

  /**
   * @param {(payload: object) => boolean} isMatch
   * @param {{operation: string, isAccepted?: () => boolean, signal?: AbortSignal}} options See `enforceTimeout`.
   * @returns {Promise<object>} The first matching payload.
   */
  waitForPayload(isMatch, {signal, ...options}) {
    let waiter;
    const match = new Promise((resolve, reject) => {
      waiter = {isMatch, resolve, reject};
    });
    this.#waiters.add(waiter);
    signal?.addEventListener('abort', () =>
      waiter.reject(
        new ReceiverError('cancelled', `${options.operation} was replaced`),
      ),
    );
    return enforceTimeout(match, {...this.#timeouts, ...options}).finally(() =>
      this.#waiters.delete(waiter),
    );
  }

  /**
   * Sends no CLOSE message, so the TV treats the phone as away and plays on.
   *
   * @param {ReceiverError} [error] Rejects the requests that await a reply.
   */
  close(error = new ReceiverError('cancelled', 'Cast channel was closed')) {
    if (this.#closeError) {
      return;
    }
    this.#flush();
    this.#closeError = error;
    clearInterval(this.#heartbeatTimer);
    this.#socket?.close();
    this.#waiters.forEach(waiter => waiter.reject(error));
  }

  #fail(error) {
    if (!this.#closeError) {
      this.#unsentBytes = null;
      this.close(error);
      this.#onFailure?.();
    }
  }

  // Messages of one tick share one write, so none waits for a TCP acknowledgement.
  #send(destinationId, namespace, payload) {
    this.assertOpen();
    const message = {sourceId: SENDER_ID, destinationId, namespace, payload};
    const frame = encodeFrame(message);
    if (this.#unsentBytes) {
      this.#unsentBytes = concatBytes([this.#unsentBytes, frame]);
    } else {
      this.#unsentBytes = frame;
      Promise.resolve().then(() => this.#flush());
    }
  }

  #flush() {
    if (this.#unsentBytes) {
      this.#socket?.write(this.#unsentBytes);
      this.#unsentBytes = null;
    }
  }

  // Counts pings rather than time, since the clock runs on while iOS suspends the app.
  #sendPing() {
    if (this.#unansweredPingCount >= MAX_UNANSWERED_PINGS) {
      const message = `No reply to ${MAX_UNANSWERED_PINGS} pings`;
      this.#fail(new ReceiverError('timeout', message));
      return;
    }
    this.#unansweredPingCount += 1;
    this.#send(PLATFORM_ID, NAMESPACES.heartbeat, {type: 'PING'});
  }

  #handleData(chunk) {
    let messages;
    try {
      messages = this.#parseChunk(chunk);
    } catch (error) {
      this.#fail(error);
      return;
    }
    for (const message of messages) {
      this.#unansweredPingCount = 0;
      if (message.payload && !this.#closeError) {
        this.#handleMessage(message);
      }
    }
  }

  #handleMessage(message) {
    const {sourceId, namespace, payload} = message;
    if (payload.type === 'PING' && namespace === NAMESPACES.heartbeat) {
      this.#send(PLATFORM_ID, namespace, {type: 'PONG'});
    } else if (payload.type === 'CLOSE' && sourceId === PLATFORM_ID) {
      this.#fail(new ReceiverError('unreachable', 'The receiver sent CLOSE'));
    } else {
      this.#onMessage?.(message);
      [...this.#waiters]
        .filter(waiter => waiter.isMatch(payload))
        .forEach(waiter => waiter.resolve(payload));
    }
  }
}

import {once} from 'node:events';
import {createReadStream} from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {fileURLToPath} from 'node:url';
import {createEmitter} from '../../src/utils/createEmitter.js';

const MAX_HEAD_BYTES = 16 * 1024;
const MAX_CONNECTION_COUNT = 64;
const REMOTE_TIMEOUT_MS = 20_000;

const joinRepeatedHeaders = headers =>
  Object.fromEntries(
    Object.entries(headers).map(([name, value]) => [
      name,
      [value].flat().join(', '),
    ]),
  );

/** One request and its response. */
class Exchange {
  constructor(response) {
    this.response = response;
    this.remoteRequest = null;
    this.remoteResponse = null;
    this.rejectWrite = null;
    response.on('close', () => {
      this.remoteRequest?.destroy();
      this.rejectWrite?.(new Error('The client closed the connection'));
    });
  }

  sendHead(status, headers) {
    this.response.useChunkedEncodingByDefault = false;
    this.response.writeHead(status, headers).flushHeaders();
  }

  write(chunk) {
    return new Promise((resolve, reject) => {
      this.rejectWrite = reject;
      this.response.write(chunk, error => (error ? reject(error) : resolve()));
    });
  }

  async sendFile(filePath, offset, length) {
    let byteCount = 0;
    const range = {start: offset, end: offset + length - 1};
    for await (const chunk of createReadStream(filePath, range)) {
      await this.write(chunk);
      byteCount += chunk.length;
    }
    if (byteCount < length) {
      throw new Error(`${filePath} ended at ${byteCount} of ${length} bytes`);
    }
  }

  async openRemote(url, headers) {
    const {hostname, protocol} = new URL(url);
    if (!/^(localhost|127(\.\d+){3})$/.test(hostname)) {
      throw new Error(`Host ${hostname} is not a loopback address`);
    }
    this.remoteRequest?.destroy();
    const client = protocol === 'https:' ? https : http;
    const request = client.get(url, {headers, timeout: REMOTE_TIMEOUT_MS});
    this.remoteRequest = request;
    request.on('timeout', () => request.destroy());
    this.remoteResponse = await new Promise((resolve, reject) => {
      request.on('response', resolve).on('error', reject);
    });
    return {
      status: this.remoteResponse.statusCode,
      headers: joinRepeatedHeaders(this.remoteResponse.headers),
    };
  }

  async sendRemoteBody() {
    let byteCount = 0;
    try {
      for await (const chunk of this.remoteResponse) {
        await this.write(chunk);
        byteCount += chunk.length;
      }
      return {byteCount, isComplete: true};
    } catch (error) {
      if (this.response.socket?.destroyed ?? true) {
        throw error;
      }
      return {byteCount, isComplete: false};
    }
  }
}

/**
 * The `HttpServer` interface on Node's `http`. It relays from loopback only.
 *
 * @param {{resolveFilePath?: (uri: string) => string}} [options]
 * @returns {import('../../src/server/httpServerTypes.js').HttpServer & {
 *   setAvailable: (isAvailable: boolean) => Promise<void>,
 *   isListening: () => boolean,
 *   requests: import('../../src/server/httpServerTypes.js').HttpRequest[],
 * }} `setAvailable(false)` stops the server as the OS would, and makes `start` reject.
 */
export function createNodeHttpServer({resolveFilePath = fileURLToPath} = {}) {
  const requestEvents = createEmitter();
  const failureEvents = createEmitter();
  const exchanges = new Map();
  const requests = [];
  let server = null;
  let isAvailable = true;

  function acceptRequest({method, url, headers}, response) {
    const requestId = requests.length + 1;
    const request = {
      requestId,
      method,
      path: url,
      headers: joinRepeatedHeaders(headers),
    };
    requests.push(request);
    exchanges.set(requestId, new Exchange(response));
    response.on('close', () => exchanges.delete(requestId));
    requestEvents.emit(request);
  }

  function getExchange(requestId) {
    if (!exchanges.has(requestId)) {
      throw new Error(`Request ${requestId} is closed`);
    }
    return exchanges.get(requestId);
  }

  async function stop() {
    const runningServer = server;
    server = null;
    if (runningServer?.listening) {
      runningServer.close();
      runningServer.closeAllConnections();
      await once(runningServer, 'close');
    }
  }

  async function start(host, port, idleTimeoutMs) {
    await stop();
    if (!isAvailable) {
      throw new Error(`The server cannot bind ${host}:${port}`);
    }
    const options = {
      maxHeaderSize: MAX_HEAD_BYTES,
      keepAliveTimeout: idleTimeoutMs,
      headersTimeout: idleTimeoutMs,
      connectionsCheckingInterval: idleTimeoutMs,
      requireHostHeader: false,
    };
    const newServer = http.createServer(options, acceptRequest);
    newServer.maxConnections = MAX_CONNECTION_COUNT;
    server = newServer;
    await once(newServer.listen(port, host), 'listening');
    return newServer.address().port;
  }

  return {
    start,
    stop,
    subscribeToRequests: requestEvents.subscribe,
    subscribeToFailure: failureEvents.subscribe,
    sendHead: async (requestId, status, headers) =>
      getExchange(requestId).sendHead(status, headers),
    sendText: async (requestId, text) => getExchange(requestId).write(text),
    sendFile: async (requestId, uri, offset, length) =>
      getExchange(requestId).sendFile(resolveFilePath(uri), offset, length),
    openRemote: async (requestId, url, headers) =>
      getExchange(requestId).openRemote(url, headers),
    sendRemoteBody: async requestId => getExchange(requestId).sendRemoteBody(),
    async finishResponse(requestId) {
      exchanges.get(requestId)?.response.end();
    },
    async abortResponse(requestId) {
      const socket = exchanges.get(requestId)?.response.socket;
      // Resetting a socket that is shutting down keeps Node from ever exiting.
      if (socket?.writable) {
        socket.resetAndDestroy();
      }
    },

    requests,
    isListening: () => server?.listening ?? false,
    async setAvailable(newIsAvailable) {
      isAvailable = newIsAvailable;
      if (!isAvailable && server) {
        await stop();
        failureEvents.emit();
      }
    },
  };
}

import {once} from 'node:events';
import net from 'node:net';
import {createNodeFiles} from '../nodeFiles.js';
import {describeFileContract} from './fileContract.js';
import {sendRawText, sendRequest} from './httpClient.js';
import {describeRelayContract} from './relayContract.js';

const HOST = '127.0.0.1';
const IDLE_TIMEOUT_MS = 30_000;

function describeConnectionContract(getHttpServer) {
  let httpServer;
  let unsubscribe;
  let files;
  let respond;
  let port;
  let url;

  async function startServer(idleTimeoutMs) {
    port = await httpServer.start(HOST, 0, idleTimeoutMs);
    url = `http://${HOST}:${port}/`;
  }

  async function echoRequest({requestId, ...request}) {
    await httpServer.sendHead(requestId, 200, {});
    await httpServer.sendText(requestId, JSON.stringify(request));
  }

  /** Resolves to the outcome of `call` for one request. */
  function runInRequest(call) {
    return new Promise(resolve => {
      respond = async ({requestId}) => {
        const outcome = call(requestId);
        await outcome.catch(() => {});
        resolve(outcome);
      };
      sendRequest(url).catch(() => {});
    });
  }

  beforeEach(async () => {
    httpServer = getHttpServer();
    files = createNodeFiles();
    respond = echoRequest;
    unsubscribe = httpServer.subscribeToRequests(async request => {
      await respond(request);
      await httpServer.finishResponse(request.requestId);
    });
    await startServer(IDLE_TIMEOUT_MS);
  });

  afterEach(async () => {
    unsubscribe();
    await httpServer.stop();
    files.removeAllFiles();
  });

  test('reports the method, the raw path and lowercase headers', async () => {
    const {text} = await sendRequest(`${url}a%20b?c=d`, {
      headers: {'X-Name': 'Value'},
    });
    expect(JSON.parse(text)).toMatchObject({
      method: 'GET',
      path: '/a%20b?c=d',
      headers: {'x-name': 'Value'},
    });
  });

  test('serves an HTTP/1.0 client', async () => {
    const reply = await sendRawText(url, 'GET /old HTTP/1.0\r\n\r\n');
    expect(reply).toContain('"path":"/old"');
  });

  test.each(['not http\r\n\r\n', 'GET / HTTP/1.1\r\nno colon\r\n\r\n'])(
    'answers 400 to %j',
    async text => {
      expect(await sendRawText(url, text)).toMatch(/^HTTP\/1.1 400 /);
    },
  );

  test('answers 431 to a head over 16 KB', async () => {
    const head = `GET / HTTP/1.1\r\nCookie: ${'a'.repeat(17_000)}\r\n\r\n`;
    expect(await sendRawText(url, head)).toMatch(/^HTTP\/1.1 431 /);
  });

  test('closes a connection whose head stays incomplete', async () => {
    await startServer(200);
    expect(await sendRawText(url, 'GET / HTTP/1.1\r\n')).not.toContain('200');
  });

  test('closes the connection after the 64th', async () => {
    const sockets = [];
    for (let index = 0; index < 64; index += 1) {
      sockets.push(net.connect(port, HOST).on('error', () => {}));
      await once(sockets[index], 'connect');
    }
    await expect(sendRequest(url)).rejects.toThrow();
    sockets.forEach(socket => socket.destroy());
  });

  test('binds the given address only', async () => {
    const otherServer = net.createServer().listen(port, '127.0.0.2');
    await expect(once(otherServer, 'listening')).resolves.toEqual([]);
    otherServer.close();
  });

  test('starts again on the same port', async () => {
    await sendRequest(url);
    await httpServer.start(HOST, port, IDLE_TIMEOUT_MS);

    expect((await sendRequest(url)).status).toBe(200);
  });

  test('rejects a port that is in use', async () => {
    const otherServer = net.createServer().listen(0, HOST);
    await once(otherServer, 'listening');

    await expect(
      httpServer.start(HOST, otherServer.address().port, IDLE_TIMEOUT_MS),
    ).rejects.toThrow();
    otherServer.close();
  });

  test('rejects a response header with a line break', async () => {
    await expect(
      runInRequest(id => httpServer.sendHead(id, 200, {A: 'b\r\nC: d'})),
    ).rejects.toThrow();
  });

  test('rejects a remote URL that is not HTTP(S)', async () => {
    const {uri} = await files.createFile('private.txt', 'private');
    await expect(
      runInRequest(id => httpServer.openRemote(id, uri, {})),
    ).rejects.toThrow();
  });

  test('rejects a file range past the end of the file', async () => {
    const {uri} = await files.createFile('short.mp4', 'abc');
    const sendTenBytes = async requestId => {
      await httpServer.sendHead(requestId, 200, {'Content-Length': '10'});
      await httpServer.sendFile(requestId, uri, 0, 10);
    };
    await expect(runInRequest(sendTenBytes)).rejects.toThrow('ended');
  });

  test('rejects a call for a closed request', async () => {
    await expect(httpServer.sendText(-1, 'late')).rejects.toThrow('closed');
  });
}

/**
 * The contract of `HttpServer`, alone and under src/server.
 *
 * @param {() => import('../../../src/server/httpServerTypes.js').HttpServer} getHttpServer Called before each test.
 */
export function describeHttpServerContract(getHttpServer) {
  describe('connections', () => describeConnectionContract(getHttpServer));
  describe('local files', () => describeFileContract(getHttpServer));
  describe('relay', () => describeRelayContract(getHttpServer));
}

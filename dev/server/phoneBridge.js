import {createNodeHttpServer} from '../../test/support/nodeHttpServer.js';
import {HTTP_SERVER_CALLS} from '../preview/createRemoteHttpServer.js';

/**
 * Runs one preview page's media server on loopback until `webSocket` closes.
 *
 * @param {import('ws').WebSocket} webSocket
 * @param {{resolveFilePath: (uri: string) => string}} options Maps a preview file URI to a local path.
 */
export function attachPhoneBridge(webSocket, {resolveFilePath}) {
  const nodeServer = createNodeHttpServer({resolveFilePath});
  const httpServer = {
    ...nodeServer,
    start: (_, ...args) => nodeServer.start('127.0.0.1', ...args),
  };
  const sendMessage = message => webSocket.send(JSON.stringify(message));

  async function runCall({callId, name, args}) {
    try {
      if (!HTTP_SERVER_CALLS.includes(name)) {
        throw new Error(`Unknown call ${name}`);
      }
      sendMessage({callId, result: await httpServer[name](...args)});
    } catch (error) {
      sendMessage({callId, error: error.message});
    }
  }

  httpServer.subscribeToRequests(request => sendMessage({request}));
  webSocket.on('message', data => runCall(JSON.parse(data)));
  webSocket.on('close', httpServer.stop);
}

import {createRemoteHttpServer} from './createRemoteHttpServer.js';

/**
 * A browser cannot listen on a port, so the dev server does it on its behalf.
 *
 * @returns {import('../../src/server/httpServerTypes.js').HttpServer}
 */
export function createPreviewHttpServer() {
  const socket = new WebSocket(`ws://${location.host}/phone-bridge`);
  const opened = new Promise(resolve => {
    socket.addEventListener('open', resolve);
    socket.addEventListener('close', resolve);
  });
  const {httpServer, handleMessage} = createRemoteHttpServer(async call => {
    await opened;
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(call));
    } else {
      const error = 'The connection to the dev server is closed';
      handleMessage(JSON.stringify({callId: call.callId, error}));
    }
  });
  socket.addEventListener('message', event => handleMessage(event.data));
  return httpServer;
}

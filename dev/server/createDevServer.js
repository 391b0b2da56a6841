import {once} from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import mime from 'mime';
import {WebSocketServer} from 'ws';
import {createSampleGuide} from '../samples/playlists/createSampleGuide.js';
import {createLivePlaylist} from './livePlaylist.js';
import {startMetro} from './metro.js';
import {attachPhoneBridge} from './phoneBridge.js';
import {resolveFilePath, sendFile} from './staticFiles.js';

export const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=true';

/** Stores or deletes one of the preview's own files. */
async function changeFile(request, response, filePath) {
  if (request.method === 'PUT') {
    await fs.mkdir(path.dirname(filePath), {recursive: true});
    await fs.writeFile(filePath, request);
  } else {
    await fs.rm(filePath, {force: true});
  }
  response.writeHead(204).end();
}

/**
 * Serves the preview, the sample site and the app's bundle on loopback.
 *
 * @param {number} port 0 picks a free port.
 * @returns {Promise<{url: string, stop: () => void}>}
 */
export async function startDevServer(port) {
  const startMs = Date.now();
  const metro = await startMetro();
  const createTextByPath = new Map(
    [
      [
        'dev/site/media/harbour/live.m3u8',
        () => createLivePlaylist(Date.now() - startMs),
      ],
      ['dev/samples/playlists/guide.xml', () => createSampleGuide(Date.now())],
    ].map(([filePath, createText]) => [path.normalize(filePath), createText]),
  );
  const bridgeServer = new WebSocketServer({noServer: true});

  async function routeRequest(request, response) {
    const filePath = resolveFilePath(request.url);
    const isChange = ['PUT', 'DELETE'].includes(request.method);
    if (filePath === null) {
      metro.proxyRequest(request, response);
    } else if (isChange && request.url.startsWith('/files/')) {
      await changeFile(request, response, filePath);
    } else {
      response.setHeader('Access-Control-Allow-Origin', '*');
      if (createTextByPath.has(filePath)) {
        response.setHeader('Content-Type', mime.getType(filePath));
        response.end(createTextByPath.get(filePath)());
      } else {
        await sendFile(request, response, filePath);
      }
    }
  }

  const server = http.createServer((request, response) =>
    routeRequest(request, response).catch(error =>
      response.writeHead(500).end(error.message),
    ),
  );
  server.on('upgrade', (request, socket, head) => {
    if (request.url !== '/phone-bridge') {
      metro.proxyUpgrade(request, socket);
    } else if (request.headers.origin === `http://${request.headers.host}`) {
      bridgeServer.handleUpgrade(request, socket, head, webSocket =>
        attachPhoneBridge(webSocket, {resolveFilePath}),
      );
    } else {
      socket.destroy();
    }
  });

  function stop() {
    metro.stop();
    server.closeAllConnections();
    server.close();
  }

  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    stop();
    throw error;
  }
  return {url: `http://localhost:${server.address().port}`, stop};
}

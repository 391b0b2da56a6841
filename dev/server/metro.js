import {spawn} from 'node:child_process';
import {once} from 'node:events';
import http from 'node:http';
import net from 'node:net';
import {sleep} from '../../src/utils/timing.js';

async function findFreePort() {
  const server = net.createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const {port} = server.address();
  server.close();
  return port;
}

/** Starts Metro on loopback, and resolves once it answers. */
export async function startMetro() {
  const port = await findFreePort();
  const child = spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', '--localhost', '--port', port],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Expo would take the HLS segments (*.ts) for TypeScript files.
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        // Even with --localhost, Expo would advertise itself over mDNS, look for
        // a gateway over DHCP and download its DevTools shell.
        EXPO_UNSTABLE_BONJOUR: '0',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  );
  const isAnswering = () =>
    fetch(`http://localhost:${port}/status`).then(Boolean, () => false);
  while (!(await isAnswering())) {
    if (child.exitCode !== null) {
      throw new Error(`Metro exited with code ${child.exitCode}`);
    }
    await sleep(200);
  }

  const createUpstreamRequest = ({url, method, headers}) =>
    http.request({host: 'localhost', port, path: url, method, headers});

  return {
    stop: () => child.kill(),

    proxyRequest(request, response) {
      const upstream = createUpstreamRequest(request);
      upstream.on('response', upstreamResponse => {
        response.writeHead(
          upstreamResponse.statusCode,
          upstreamResponse.headers,
        );
        upstreamResponse.pipe(response);
      });
      upstream.on('error', () => response.destroy());
      request.pipe(upstream);
    },

    /** Forwards Metro's WebSockets, which carry Fast Refresh. */
    proxyUpgrade(request, socket) {
      const upstream = net.connect(port, 'localhost');
      const headerLines = Object.entries({
        ...request.headers,
        origin: `http://localhost:${port}`,
      }).map(([name, value]) => `${name}: ${value}\r\n`);
      upstream.write(
        `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
      );
      upstream.on('error', () => socket.destroy());
      socket.on('error', () => upstream.destroy());
      socket.pipe(upstream).pipe(socket);
    },
  };
}

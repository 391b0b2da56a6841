import dgram from 'node:dgram';
import {once} from 'node:events';
import tls from 'node:tls';

const isLoopback = host => host === 'localhost' || host.startsWith('127.');

function connectTls({host, port, timeoutMs, onData, onClose}) {
  return new Promise((resolve, reject) => {
    const socket = tls.connect({host, port, rejectUnauthorized: false});
    const timer = setTimeout(
      () => socket.destroy(new Error(`No handshake in ${timeoutMs} ms`)),
      timeoutMs,
    );
    let lastError;
    let handleClose = error => reject(error ?? new Error('Socket closed'));

    socket.setNoDelay(true);
    socket.on('error', error => (lastError = error));
    socket.on('close', () => {
      clearTimeout(timer);
      handleClose?.(lastError);
    });
    socket.on('data', bytes => handleClose && onData(new Uint8Array(bytes)));
    socket.on('secureConnect', () => {
      clearTimeout(timer);
      handleClose = onClose;
      resolve({
        write: bytes => socket.write(bytes),
        close() {
          handleClose = null;
          socket.destroySoon();
        },
      });
    });
  });
}

/**
 * The platform's `Sockets` on Node, limited to the hosts that `isHostAllowed`
 * accepts. The default is loopback only, so an SSDP multicast is refused, as it
 * is on iOS without the entitlement.
 *
 * @param {{isHostAllowed?: (host: string) => boolean}} [options]
 * @returns {import('../../src/platform/platformTypes.js').Sockets}
 */
export function createNodeSockets({isHostAllowed = isLoopback} = {}) {
  function assertHostAllowed(host) {
    if (!isHostAllowed(host)) {
      throw new Error(`Host ${host} is not allowed in this test`);
    }
  }

  return {
    async connectTls(options) {
      assertHostAllowed(options.host);
      return connectTls(options);
    },
    async openUdp({onMessage}) {
      const socket = dgram.createSocket('udp4');
      socket.on('message', (bytes, {address}) =>
        onMessage(new Uint8Array(bytes), address),
      );
      socket.bind(0, isHostAllowed === isLoopback ? '127.0.0.1' : '0.0.0.0');
      await once(socket, 'listening');
      return {
        send: (bytes, port, host) =>
          new Promise((resolve, reject) => {
            assertHostAllowed(host);
            socket.send(bytes, port, host, error =>
              error ? reject(error) : resolve(),
            );
          }),
        close: () => socket.close(),
      };
    },
  };
}

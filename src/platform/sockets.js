import TcpSocket from 'react-native-tcp-socket';
import UdpSocket from 'react-native-udp';

// Both libraries deliver a Buffer, whose `slice` shares memory.
const toBytes = buffer => new Uint8Array(buffer);

// Both libraries can report a failure as a string or a plain object.
const toError = cause =>
  cause instanceof Error ? cause : new Error(cause?.message ?? String(cause));

function connectTls({host, port, timeoutMs, onData, onClose}) {
  return new Promise((resolve, reject) => {
    let state = 'connecting';
    const socket = TcpSocket.connectTLS({
      host,
      port,
      connectTimeout: timeoutMs,
      rejectUnauthorized: false,
    });
    // `connectTimeout` does not cover the TLS handshake.
    const timeoutId = setTimeout(() => {
      handleClose(new Error(`No TLS handshake in ${timeoutMs} ms`));
    }, timeoutMs);

    function close() {
      state = 'closed';
      clearTimeout(timeoutId);
      socket.destroy();
    }

    function handleClose(cause) {
      const previousState = state;
      close();
      if (previousState === 'connecting') {
        reject(toError(cause || `${host}:${port} closed during the handshake`));
      } else if (previousState === 'open') {
        onClose(cause ? toError(cause) : undefined);
      }
    }

    function write(bytes) {
      // On Android, a write to a socket that has ended throws natively.
      if (state === 'open') {
        socket.write(bytes);
      }
    }

    // 'connect' fires first, before the library accepts a write.
    socket.once('secureConnect', () => {
      if (state === 'connecting') {
        state = 'open';
        clearTimeout(timeoutId);
        socket.setNoDelay(true);
        resolve({write, close});
      }
    });
    socket.on('data', buffer => {
      if (state !== 'closed') {
        onData(toBytes(buffer));
      }
    });
    socket.on('end', handleClose);
    socket.on('error', handleClose);
    socket.on('close', handleClose);
  });
}

function openUdp({onMessage}) {
  return new Promise((resolve, reject) => {
    const socket = UdpSocket.createSocket({type: 'udp4'});
    let isClosed = false;

    function close() {
      if (!isClosed) {
        isClosed = true;
        socket.close();
      }
    }

    function send(bytes, port, host) {
      return new Promise((resolveSend, rejectSend) => {
        socket.send(bytes, 0, bytes.length, port, host, error =>
          error ? rejectSend(toError(error)) : resolveSend(),
        );
      });
    }

    socket.on('message', (buffer, {address}) =>
      onMessage(toBytes(buffer), address),
    );
    // Only `bind` and `close` emit 'error'; `send` reports to its callback.
    socket.on('error', error => {
      close();
      reject(toError(error));
    });
    socket.once('listening', () => resolve({send, close}));
    socket.bind(0);
  });
}

/** @type {import('./platformTypes.js').Sockets} */
export const sockets = {connectTls, openUdp};

import {sockets} from '../../src/platform/sockets.js';
import {nativeEvents, NativeModules} from './support/fakeReactNative.js';

jest.mock('react-native', () => require('./support/fakeReactNative.js'));

const {TcpSockets, UdpSockets} = NativeModules;
const TIMEOUT_MS = 10_000;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('connectTls', () => {
  function startConnecting() {
    const listeners = {onData: jest.fn(), onClose: jest.fn()};
    const connecting = sockets.connectTls({
      host: '192.0.2.7',
      port: 8009,
      timeoutMs: TIMEOUT_MS,
      ...listeners,
    });
    const [id] = TcpSockets.connect.mock.lastCall;
    const emit = (eventName, payload) =>
      nativeEvents.emit(eventName, {id, ...payload});
    return {connecting, emit, id, ...listeners};
  }

  async function connect() {
    const attempt = startConnecting();
    attempt.emit('connect', {connection: {}});
    return {...attempt, socket: await attempt.connecting};
  }

  test('does not verify the certificate and limits the native connect', () => {
    const {id} = startConnecting();

    expect(TcpSockets.startTLS).toHaveBeenCalledWith(
      id,
      expect.objectContaining({
        rejectUnauthorized: false,
        connectTimeout: TIMEOUT_MS,
      }),
    );
  });

  test('writes only the bytes of a view', async () => {
    const {socket, id} = await connect();

    socket.write(Uint8Array.of(9, 1, 2, 3, 9).subarray(1, 4));

    expect(TcpSockets.write).toHaveBeenCalledWith(id, 'AQID', 0);
  });

  test('delivers each chunk once, as a plain Uint8Array', async () => {
    const {emit, onData} = await connect();

    emit('data', {data: 'AQID'});

    expect(onData.mock.calls).toStrictEqual([[Uint8Array.of(1, 2, 3)]]);
  });

  test.each(['error', 'close'])(
    'rejects on %s during the handshake and does not call onClose',
    async eventName => {
      const {connecting, emit, onClose} = startConnecting();

      emit(eventName, {error: 'Connection refused'});

      await expect(connecting).rejects.toThrow('Connection refused');
      expect(onClose).not.toHaveBeenCalled();
    },
  );

  test('destroys a socket whose handshake does not finish', async () => {
    const {connecting, id} = startConnecting();

    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(connecting).rejects.toThrow('No TLS handshake');
    expect(TcpSockets.destroy).toHaveBeenCalledWith(id);
  });

  test('an open socket outlives the timeout', async () => {
    const {onClose} = await connect();

    jest.advanceTimersByTime(TIMEOUT_MS);

    expect(onClose).not.toHaveBeenCalled();
  });

  test('calls onClose once for an error and the close after it', async () => {
    const {emit, onClose} = await connect();

    emit('error', {error: 'Broken pipe'});
    emit('close');

    expect(onClose.mock.calls).toEqual([[new Error('Broken pipe')]]);
  });

  test('drops a write after the peer has ended the connection', async () => {
    const {socket, emit} = await connect();

    emit('end');
    socket.write(Uint8Array.of(1));

    expect(TcpSockets.write).not.toHaveBeenCalled();
  });

  test('does not call onClose after close()', async () => {
    const {socket, emit, onClose} = await connect();

    socket.close();
    emit('close');

    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('openUdp', () => {
  const getNativeCallback = nativeFunction =>
    nativeFunction.mock.lastCall.at(-1);

  async function openSocket(onMessage = () => {}) {
    const opening = sockets.openUdp({onMessage});
    getNativeCallback(UdpSockets.bind)(null, {address: '0.0.0.0', port: 0});
    return {socket: await opening, id: UdpSockets.bind.mock.lastCall[0]};
  }

  test('sends the whole datagram', async () => {
    const {socket, id} = await openSocket();

    socket.send(Uint8Array.of(1, 2, 3), 1900, '192.0.2.7');

    expect(UdpSockets.send).toHaveBeenCalledWith(
      id,
      'AQID',
      1900,
      '192.0.2.7',
      expect.any(Function),
    );
  });

  test('rejects a send that the OS refuses', async () => {
    const {socket} = await openSocket();

    const sending = socket.send(Uint8Array.of(1), 1900, '192.0.2.7');
    getNativeCallback(UdpSockets.send)({message: 'No route to host'});

    await expect(sending).rejects.toThrow('No route to host');
  });

  test("delivers a datagram with the sender's address", async () => {
    const onMessage = jest.fn();
    const {id} = await openSocket(onMessage);

    nativeEvents.emit(`udp-${id}-data`, {data: 'AQID', address: '192.0.2.7'});

    expect(onMessage).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3), '192.0.2.7');
  });

  test('closes a socket that fails to bind', async () => {
    const opening = sockets.openUdp({onMessage: () => {}});

    getNativeCallback(UdpSockets.bind)('Permission denied');

    await expect(opening).rejects.toThrow('Permission denied');
    expect(UdpSockets.close).toHaveBeenCalledTimes(1);
  });
});

import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {createNodeSockets} from '../support/nodeSockets.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

let harness;
let tv;

async function startHarness(overrides) {
  tv = await startTestReceiver();
  harness = await startReceiverHarness(createReceiverFor(tv, overrides), tv);
}

afterEach(() => harness.close());

describe('connect', () => {
  test('joins a running media receiver without launching it again', async () => {
    await startHarness();
    await harness.connect();
    await harness.connect();
    expect(tv.getMessages('LAUNCH')).toHaveLength(1);
  });

  test('waits until the launched application takes media messages', async () => {
    await startHarness();
    tv.delayLaunch(100);
    await harness.connect();
    await harness.load();
    expect(tv.getPlayerState()).toBe('PLAYING');
  });

  test('a join leaves another application running', async () => {
    await startHarness();
    tv.takeOver();
    await getErrorCode(harness.connect({isJoinOnly: true}));
    expect(tv.getMessages('LAUNCH')).toEqual([]);
  });

  test('a refused connection is unreachable', async () => {
    await startHarness();
    await tv.close();
    expect(await getErrorCode(harness.connect())).toBe('unreachable');
  });

  test('a receiver whose connection fails leaves no socket open', async () => {
    await startHarness();
    await getErrorCode(harness.connect({isJoinOnly: true}));
    await waitUntil(() => tv.getConnectionCount() === 0);
    expect(tv.getConnectionCount()).toBe(0);
  });

  test('works when every frame arrives one byte at a time', async () => {
    const sockets = createNodeSockets();
    const connectTls = options =>
      sockets.connectTls({
        ...options,
        onData: bytes =>
          bytes.forEach(byte => options.onData(Uint8Array.of(byte))),
      });
    await startHarness({sockets: {...sockets, connectTls}});
    await harness.connect();
    await harness.load({title: 'Smörgåsbord 🎬'});
    expect(harness.getStatus().media.title).toBe('Smörgåsbord 🎬');
  });

  test('a fixed volume is reported as a missing capability', async () => {
    await startHarness();
    tv.setVolume({controlType: 'fixed'});
    expect((await harness.connect()).capabilities.volume).toBe(false);
  });

  test.each([
    [true, null],
    [false, 'launchFailed'],
  ])('approval answered with %s gives %s', async (isAllowed, expectedCode) => {
    await startHarness();
    tv.requireApproval();
    const onApprovalRequired = () => tv.answerApproval(isAllowed);
    const connection = harness.connect({onApprovalRequired});
    expect(await getErrorCode(connection)).toBe(expectedCode);
  });
});

describe('invalid input from the receiver', () => {
  beforeEach(async () => {
    await startHarness();
    await harness.connect();
  });

  test.each([
    ['a malformed frame', [0, 0, 0, 3, 0xff, 0xff, 0xff]],
    ['an empty frame', [0, 0, 0, 0]],
    ['an oversized frame', [0x7f, 0xff, 0xff, 0xff]],
  ])('%s closes the connection', async (_name, bytes) => {
    tv.stallNextLoad();
    const load = harness.load();
    tv.sendBytes(Uint8Array.from(bytes));
    expect(await getErrorCode(load)).toBe('protocolError');
    expect(harness.disconnectReasons).toEqual(['connectionLost']);
  });

  test('payloads of the wrong shape are ignored', async () => {
    await harness.load();
    [
      null,
      'text',
      {type: 'MEDIA_STATUS', status: [{mediaSessionId: 'one'}]},
      {type: 'MEDIA_STATUS', status: 'none'},
      {type: 'RECEIVER_STATUS', status: {volume: 'loud'}},
    ].forEach(payload => tv.sendMediaPayload(payload));
    await harness.receiver.setMute(true);
    expect(harness.getStatus()).toMatchObject({state: 'playing', volume: 0.5});
  });
});

describe('timeouts', () => {
  const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);
  const {setTimeout: setRealTimeout} = globalThis;

  async function waitForMessage(type, count = 1) {
    while (tv.getMessages(type).length < count) {
      await new Promise(resolve => setRealTimeout(resolve, 2));
    }
  }

  /** Returns a function that reads the outcome so far. */
  function trackOutcome(promise) {
    let outcome = 'pending';
    getErrorCode(promise).then(code => (outcome = code));
    return () => outcome;
  }

  async function startOnFakeTimers(timeouts) {
    await startHarness({timeouts});
    jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  }

  afterEach(() => {
    harness.receiver.disconnect();
    jest.useRealTimers();
  });

  describe('of requests', () => {
    beforeEach(() => startOnFakeTimers({heartbeatIntervalMs: 600_000}));

    async function expectTimeoutAfter(promise, expectedMs) {
      const getOutcome = trackOutcome(promise);
      await advanceTime(expectedMs - 1);
      expect(getOutcome()).toBe('pending');
      await advanceTime(1);
      expect(getOutcome()).toBe('timeout');
    }

    test('a silent receiver fails the connection after 10 s', async () => {
      tv.setSilent(true);
      const connection = harness.connect();
      while (tv.getConnectionCount() === 0) {
        await new Promise(resolve => setRealTimeout(resolve, 2));
      }
      await expectTimeoutAfter(connection, 10_000);
    });

    test('an approval prompt extends the connection to 45 s', async () => {
      tv.requireApproval();
      let connection;
      await new Promise(onApprovalRequired => {
        connection = harness.connect({onApprovalRequired});
      });
      await expectTimeoutAfter(connection, 45_000);
    });

    test('a silent receiver fails a load after 10 s', async () => {
      await harness.connect();
      tv.setSilent(true);
      await expectTimeoutAfter(harness.load(), 10_000);
      expect(harness.getStatus().errorCode).toBe('timeout');
    });

    test('a LOADING status extends a load to 45 s', async () => {
      await harness.connect();
      tv.stallNextLoad();
      const load = harness.load();
      await harness.receiver.setMute(true);
      await expectTimeoutAfter(load, 45_000);
    });

    test('media being fetched extends a load to 45 s', async () => {
      await harness.connect();
      tv.setSilent(true);
      const load = harness.load({isMediaBeingFetched: () => true});
      await expectTimeoutAfter(load, 45_000);
    });

    test('a silent receiver fails a command after 10 s', async () => {
      await harness.connect();
      tv.setSilent(true);
      await expectTimeoutAfter(harness.receiver.setMute(true), 10_000);
    });
  });

  describe('of the heartbeat', () => {
    beforeEach(async () => {
      await startOnFakeTimers();
      await harness.connect();
    });

    test('a silent receiver is lost after 15 s', async () => {
      tv.setSilent(true);
      await advanceTime(14_999);
      expect(harness.disconnectReasons).toEqual([]);
      await advanceTime(1);
      expect(harness.disconnectReasons).toEqual(['connectionLost']);
    });

    test('answered pings keep the connection open', async () => {
      for (let count = 1; count <= 5; count += 1) {
        await advanceTime(5000);
        await waitForMessage('PING', count);
        await harness.receiver.setMute(true);
      }
      expect(harness.disconnectReasons).toEqual([]);
    });

    test("the receiver's ping is answered", async () => {
      tv.sendPing();
      await waitForMessage('PONG');
      expect(tv.getMessages('PONG')).toHaveLength(1);
    });
  });
});

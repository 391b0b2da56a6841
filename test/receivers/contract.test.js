import {
  createFakeReceiver,
  FAKE_RECEIVER_INFO,
} from '../../dev/fakes/fakeReceiver.js';
import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {startTestRenderer} from '../support/dlnaRenderer/startTestRenderer.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

async function startGoogleCast() {
  const tv = await startTestReceiver();
  return startReceiverHarness(createReceiverFor(tv), tv);
}

async function startDlna() {
  const tv = await startTestRenderer();
  return startReceiverHarness(createReceiverFor(tv), {
    ...tv,
    failNextLoad: () => tv.failAction('SetAVTransportURI', 714),
  });
}

function startFake() {
  const fake = createFakeReceiver({delayMs: 1});
  fake.setDuration(40);
  return startReceiverHarness(fake, {
    info: FAKE_RECEIVER_INFO,
    getMedia: fake.getLoadedMedia,
    getPositionSec: () => fake.getStatus().positionSec,
    failNextLoad: () => fake.failNextLoad('unsupportedFormat'),
    takeOver: () => fake.dropConnection('takenOver'),
    setOffline() {
      fake.setReceivers([]);
      fake.dropConnection('connectionLost');
    },
    close: fake.dispose,
  });
}

describe.each([
  ['Google Cast', startGoogleCast],
  ['DLNA', startDlna],
  ['the fake', startFake],
])('CastReceiver contract: %s', (_name, startHarness) => {
  let harness;
  let receiver;
  let tv;

  beforeEach(async () => {
    harness = await startHarness();
    ({receiver, tv} = harness);
  });
  afterEach(() => harness.close());

  describe('before a connection', () => {
    test('discovers the TV', async () => {
      const {receiversById} = harness.startDiscovery();
      await waitUntil(() => receiversById.size > 0);
      expect([...receiversById.values()]).toEqual([tv.info]);
    });

    test('connects to a discovered TV by id alone', async () => {
      const {receiversById} = harness.startDiscovery();
      await waitUntil(() => receiversById.size > 0);
      const status = await receiver.connect(tv.info.id);
      expect(status).toMatchObject({state: 'idle', media: null, volume: 0.5});
    });

    test('finds the TV by address', async () => {
      const info = await receiver.findByAddress(tv.info.endpoint.host);
      expect(info).toEqual(tv.info);
    });

    test('rejects an unknown id', async () => {
      expect(await getErrorCode(receiver.connect('other'))).toBe('unreachable');
    });

    test('rejects a TV that is offline', async () => {
      tv.setOffline(true);
      expect(await getErrorCode(harness.connect())).toBe('unreachable');
    });

    test('rejects a command', async () => {
      expect(await getErrorCode(receiver.play())).toBe('notConnected');
    });

    test('rejects a join when nothing plays', async () => {
      const connection = harness.connect({isJoinOnly: true});
      expect(await getErrorCode(connection)).toBe('notPlaying');
    });

    test('disconnect cancels a pending connection', async () => {
      const connection = harness.connect();
      receiver.disconnect();
      expect(await getErrorCode(connection)).toBe('cancelled');
    });

    test('a second connection cancels the first', async () => {
      const connections = [harness.connect(), harness.connect()];
      const codes = await Promise.all(connections.map(getErrorCode));
      expect(codes).toEqual(['cancelled', null]);
    });
  });

  describe('when connected', () => {
    beforeEach(() => harness.connect());

    test('a load reports loading, then playing', async () => {
      await harness.load({title: 'Clip', customData: {itemId: 'a'}});
      const url = harness.origin.getUrl('clip.mp4');
      expect(harness.statuses[0].state).toBe('loading');
      expect(harness.getStatus()).toMatchObject({
        state: 'playing',
        durationSec: 40,
        media: {url, title: 'Clip', customData: {itemId: 'a'}},
      });
      expect(tv.getMedia().url).toBe(url);
    });

    test('loads paused at a position', async () => {
      await harness.load({startSec: 20, isPaused: true});
      expect(harness.getStatus()).toMatchObject({state: 'paused'});
      expect(harness.getStatus().positionSec).toBeCloseTo(20, 0);
      expect(tv.getPositionSec()).toBeCloseTo(20, -1);
    });

    test('a live stream has no duration', async () => {
      await harness.load({isLive: true});
      expect(harness.getStatus()).toMatchObject({
        durationSec: null,
        media: {isLive: true},
      });
    });

    test('a shown photo is paused', async () => {
      const photo = {path: 'poster.jpg', contentType: 'image/jpeg'};
      await harness.load({...photo, kind: 'photo'});
      expect(harness.getStatus().state).toBe('paused');
    });

    test('a refused load rejects and reports the error', async () => {
      tv.failNextLoad();
      expect(await getErrorCode(harness.load())).toBe('unsupportedFormat');
      expect(harness.getStatus()).toMatchObject({
        state: 'error',
        errorCode: 'unsupportedFormat',
      });
    });

    test('a load succeeds after a refused one', async () => {
      tv.failNextLoad();
      await getErrorCode(harness.load());
      await harness.load();
      expect(harness.getStatus()).toMatchObject({
        state: 'playing',
        errorCode: null,
      });
    });

    test('a second load cancels the first', async () => {
      const loads = [harness.load(), harness.load({path: 'clip.mp4?second'})];
      const codes = await Promise.all(loads.map(getErrorCode));
      expect(codes).toEqual(['cancelled', null]);
      expect(tv.getMedia().url).toMatch(/second$/);
    });

    test('disconnect cancels a pending load', async () => {
      const load = harness.load();
      receiver.disconnect();
      expect(await getErrorCode(load)).toBe('cancelled');
    });

    test('rejects a media command without media', async () => {
      expect(await getErrorCode(receiver.pause())).toBe('notPlaying');
    });

    test('sets the volume and mutes', async () => {
      await receiver.setVolume(0.2);
      await receiver.setMute(true);
      expect(harness.getStatus()).toMatchObject({volume: 0.2, muted: true});
    });
  });

  describe('while playing', () => {
    beforeEach(async () => {
      await harness.connect();
      await harness.load({title: 'Clip', customData: {itemId: 'a'}});
    });

    test('pauses and plays', async () => {
      await receiver.pause();
      expect(harness.getStatus().state).toBe('paused');
      await receiver.play();
      expect(harness.getStatus().state).toBe('playing');
    });

    test('accepts play while it already plays', async () => {
      expect(await getErrorCode(receiver.play())).toBeNull();
    });

    test('the last of several quick seeks wins', async () => {
      await receiver.pause();
      await Promise.all([10, 30, 20].map(target => receiver.seek(target)));
      expect(tv.getPositionSec()).toBe(20);
      expect(harness.getStatus().positionSec).toBe(20);
    });

    test('reports the natural end at the duration', async () => {
      await receiver.seek(39.9);
      const status = await harness.waitForState('ended');
      expect(status).toMatchObject({
        positionSec: 40,
        media: {customData: {itemId: 'a'}},
      });
    });

    test('replaced media reports no idle, ended or error state', async () => {
      await harness.load({path: 'clip.webm', contentType: 'video/webm'});
      const states = new Set(harness.statuses.map(status => status.state));
      expect(states).toEqual(new Set(['loading', 'playing']));
    });

    test('a join after disconnect finds the media and its position', async () => {
      await receiver.pause();
      await receiver.seek(20);
      receiver.disconnect();
      expect(await harness.connect({isJoinOnly: true})).toMatchObject({
        state: 'paused',
        positionSec: 20,
        durationSec: 40,
        media: {title: 'Clip', customData: {itemId: 'a'}},
      });
    });

    test('stop ends playback and closes the connection silently', async () => {
      await receiver.stop();
      expect(await getErrorCode(receiver.play())).toBe('notConnected');
      const join = harness.connect({isJoinOnly: true});
      expect(await getErrorCode(join)).toBe('notPlaying');
      expect(harness.disconnectReasons).toEqual([]);
    });

    test('reports a lost connection', async () => {
      tv.setOffline(true);
      expect(await harness.waitForDisconnect()).toBe('connectionLost');
      expect(await getErrorCode(receiver.play())).toBe('notConnected');
    });

    test('a load to a TV that is gone reports the lost connection first', async () => {
      tv.setOffline(true);
      await getErrorCode(harness.load());
      expect(harness.disconnectReasons).toEqual(['connectionLost']);
      expect(harness.getStatus().state).not.toBe('error');
    });

    test('reports a takeover once', async () => {
      tv.takeOver();
      await harness.waitForDisconnect();
      expect(harness.disconnectReasons).toEqual(['takenOver']);
    });
  });
});

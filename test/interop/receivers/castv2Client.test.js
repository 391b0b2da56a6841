import {once} from 'node:events';
import {
  callAsync,
  launchWithCastv2,
} from '../../support/castReceiver/castv2Sender.js';
import {startTestReceiver} from '../../support/castReceiver/startTestReceiver.js';
import {
  createReceiverFor,
  startReceiverHarness,
} from '../../support/receiverHarness.js';
import {waitUntil} from '../../support/waitUntil.js';

describe('castv2-client on the test receiver', () => {
  let harness;
  let tv;
  let client;
  let player;

  const createMedia = path => ({
    contentId: harness.origin.getUrl(path),
    contentType: 'video/mp4',
    streamType: 'BUFFERED',
    metadata: {metadataType: 0, title: path},
  });

  async function playClip() {
    await callAsync(player, 'load', createMedia('clip.mp4'), {autoplay: true});
    await waitUntil(() => tv.getPlayerState() === 'PLAYING');
  }

  beforeEach(async () => {
    tv = await startTestReceiver();
    harness = await startReceiverHarness(createReceiverFor(tv), tv);
    ({client, player} = await launchWithCastv2(tv.info.endpoint));
  });

  afterEach(async () => {
    const closed = once(client.client, 'close');
    client.close();
    await closed;
    await harness.close();
  });

  test('loads media and reads its status', async () => {
    await playClip();
    expect(await callAsync(player, 'getStatus')).toMatchObject({
      playerState: 'PLAYING',
      media: {duration: 40, metadata: {title: 'clip.mp4'}},
    });
  });

  test('sees a failed load', async () => {
    const load = callAsync(player, 'load', createMedia('missing.mp4'), {});
    await expect(load).rejects.toThrow('Load failed');
  });

  test('pauses and seeks', async () => {
    await playClip();
    await callAsync(player, 'pause');
    expect(await callAsync(player, 'seek', 25)).toMatchObject({
      playerState: 'PAUSED',
      currentTime: 25,
    });
  });

  test('sets the volume', async () => {
    const volume = await callAsync(client, 'setVolume', {level: 0.25});
    expect(volume.level).toBe(0.25);
  });

  test('inserts an item that the receiver then advances to', async () => {
    await playClip();
    const items = [{media: createMedia('ten-minutes.mp4'), autoplay: true}];
    await callAsync(player, 'queueInsert', items, {});
    tv.finishItem();
    await waitUntil(() => tv.getPlayerState() === 'PLAYING');
    expect((await callAsync(player, 'getStatus')).media.duration).toBe(600);
  });

  test('stops the application', async () => {
    await callAsync(client, 'stop', player);
    expect(await callAsync(client, 'getSessions')).toEqual([]);
  });

  test('starts playback that the production sender joins', async () => {
    await playClip();
    expect(await harness.connect({isJoinOnly: true})).toMatchObject({
      state: 'playing',
      media: {title: 'clip.mp4', customData: null},
    });
  });
});

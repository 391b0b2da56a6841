import {startTestReceiver} from '../support/castReceiver/startTestReceiver.js';
import {
  createReceiverFor,
  getErrorCode,
  startReceiverHarness,
} from '../support/receiverHarness.js';
import {waitUntil} from '../support/waitUntil.js';

const HLS_TYPE = 'application/x-mpegURL';
const VTT_TEXT = 'WEBVTT\n\n00:00.000 --> 00:40.000\nHello\n';

let harness;
let receiver;
let tv;

beforeEach(async () => {
  tv = await startTestReceiver();
  receiver = createReceiverFor(tv, {timeouts: {castPollIntervalMs: 50}});
  harness = await startReceiverHarness(receiver, tv);
  await harness.connect();
});
afterEach(() => harness.close());

/** Resolves once the phone has read everything that the TV has sent. */
const waitForRoundTrip = () => receiver.setMute(false);
const getStates = () => harness.statuses.map(status => status.state);

describe('load', () => {
  test('fMP4 HLS plays with its segment format hints', async () => {
    const stream = {path: 'hls-fmp4/index.m3u8', contentType: HLS_TYPE};
    await harness.load({...stream, hlsSegmentFormat: 'fmp4'});
    expect(tv.getMedia()).toMatchObject({
      hlsSegmentFormat: 'fmp4',
      hlsVideoSegmentFormat: 'fmp4',
    });
  });

  test('TS video with packed audio names each format', async () => {
    await harness.load({
      path: 'hls-audio/master.m3u8',
      contentType: HLS_TYPE,
      hlsSegmentFormat: 'ts',
      hlsAudioSegmentFormat: 'aac',
    });
    expect(tv.getMedia()).toMatchObject({
      hlsSegmentFormat: 'aac',
      hlsVideoSegmentFormat: 'mpeg2_ts',
    });
  });

  test('a live stream starts at its live edge', async () => {
    const stream = {path: 'live/master.m3u8', contentType: HLS_TYPE};
    await harness.load({...stream, isLive: true, startSec: 30});
    expect(tv.getMessages('LOAD')[0]).not.toHaveProperty('currentTime');
  });

  test('HLS without CORS is a network error', async () => {
    harness.origin.setGate('noCors');
    const load = harness.load({
      path: 'hls-ts/master.m3u8',
      contentType: HLS_TYPE,
    });
    expect(await getErrorCode(load)).toBe('mediaNetworkError');
  });

  test('a URL longer than a contentId plays whole', async () => {
    const path = `clip.mp4?token=${'a'.repeat(3000)}`;
    await harness.load({path});
    expect(harness.getStatus().media.url).toBe(harness.origin.getUrl(path));
  });

  test('a URL too long for a status fails only the load', async () => {
    const load = harness.load({path: `clip.mp4?${'a'.repeat(70_000)}`});
    expect(await getErrorCode(load)).toBe('loadFailed');
    expect(await getErrorCode(harness.load())).toBeNull();
  });

  test('an oversized title and inline art do not fail the load', async () => {
    const artUrl = `data:image/png;base64,${'A'.repeat(100_000)}`;
    await harness.load({title: 'x'.repeat(100_000), artUrl});
    expect(harness.getStatus().state).toBe('playing');
  });

  test('music carries its artist, album and art', async () => {
    const artUrl = harness.origin.getUrl('poster.jpg');
    await harness.load({
      path: 'track.mp3',
      contentType: 'audio/mpeg',
      kind: 'audio',
      title: 'Song',
      artist: 'Band',
      album: 'Record',
      artUrl,
    });
    expect(tv.getMedia().metadata).toEqual({
      metadataType: 3,
      title: 'Song',
      artist: 'Band',
      albumName: 'Record',
      images: [{url: artUrl}],
    });
  });
});

describe('status', () => {
  beforeEach(() => harness.load({title: 'Clip'}));

  test('a partial status keeps the media and duration', async () => {
    await receiver.setRate(1.5);
    expect(harness.getStatus()).toMatchObject({
      rate: 1.5,
      durationSec: 40,
      media: {title: 'Clip'},
    });
  });

  test('a late status of replaced media is ignored', async () => {
    await harness.load();
    tv.sendMediaPayload({
      type: 'MEDIA_STATUS',
      status: [
        {mediaSessionId: 1, playerState: 'IDLE', idleReason: 'FINISHED'},
      ],
    });
    await waitForRoundTrip();
    expect(getStates()).not.toContain('ended');
  });

  test('polling corrects the position', async () => {
    await receiver.pause();
    await tv.setPositionSec(25);
    await waitUntil(() => harness.getStatus().positionSec === 25);
    expect(harness.getStatus().state).toBe('paused');
  });

  test("a stop from the TV's remote is idle and keeps the position", async () => {
    await receiver.pause();
    await receiver.seek(20);
    tv.stopFromRemote();
    expect((await harness.waitForState('idle')).positionSec).toBe(20);
  });

  test('a failure during playback reports its cause', async () => {
    tv.failPlayback(103);
    const status = await harness.waitForState('error');
    expect(status.errorCode).toBe('mediaNetworkError');
  });

  test("a volume change from the TV's remote is reported", async () => {
    tv.setVolume({level: 0.9});
    await waitForRoundTrip();
    expect(harness.getStatus().volume).toBe(0.9);
  });

  test('a refused command rejects and playback goes on', async () => {
    expect(await getErrorCode(receiver.setRate(9))).toBe('commandRejected');
    expect(harness.getStatus()).toMatchObject({state: 'playing', rate: 1});
  });
});

describe('subtitles', () => {
  beforeEach(() =>
    harness.load({subtitleUrl: harness.origin.addFile('a.vtt', VTT_TEXT)}),
  );

  test('the external track is shown from the start', async () => {
    expect(await tv.getActiveCues()).toEqual(['Hello']);
    expect(harness.getStatus().tracks).toMatchObject([
      {type: 'text', isActive: true, isExternal: true},
    ]);
  });

  test('the track turns off and on without a load', async () => {
    const [{id}] = harness.getStatus().tracks;
    await receiver.selectTrack('text', null);
    expect(await tv.getActiveCues()).toEqual([]);
    await receiver.selectTrack('text', id);
    expect(await tv.getActiveCues()).toEqual(['Hello']);
  });

  test('the style is sent as a scale and RGBA colours', async () => {
    const style = {sizePct: 150, color: '#ffcc00', bgColor: '#000000'};
    await receiver.setSubtitleStyle({...style, bgOpacity: 0.02});
    expect(tv.getMedia().textTrackStyle).toMatchObject({
      fontScale: 1.5,
      foregroundColor: '#FFCC00FF',
      backgroundColor: '#00000005',
    });
  });
});

describe("the receiver's queue", () => {
  const setUpcoming = (...itemIds) =>
    receiver.setUpcomingItems(
      itemIds.map(itemId => ({
        url: harness.origin.getUrl(`clip.mp4?${itemId}`),
        contentType: 'video/mp4',
        options: {customData: {itemId}},
      })),
    );
  const getUpcomingIds = () =>
    tv.getUpcomingMedia().map(media => media.customData.itemId);
  const waitForItem = itemId =>
    waitUntil(() => {
      const {state, media} = harness.getStatus();
      return state === 'playing' && media.customData.itemId === itemId;
    });

  beforeEach(async () => {
    await harness.load({customData: {itemId: 'a'}});
    await setUpcoming('b', 'c');
  });

  test.each([[['c', 'b']], [['b']], [['b', 'c', 'd']], [['d']], [[]]])(
    'changes to %j',
    async itemIds => {
      await setUpcoming(...itemIds);
      expect(getUpcomingIds()).toEqual(itemIds);
    },
  );

  test('an unchanged list inserts and removes nothing', async () => {
    await setUpcoming('b', 'c');
    expect(tv.getMessages('QUEUE_INSERT')).toHaveLength(1);
    expect(tv.getMessages('QUEUE_REMOVE')).toEqual([]);
  });

  test('the last of several quick updates wins', async () => {
    await Promise.allSettled([setUpcoming('x'), setUpcoming('y', 'z')]);
    expect(getUpcomingIds()).toEqual(['y', 'z']);
  });

  test('an update after a rejoin replaces the earlier items', async () => {
    await harness.connect({isJoinOnly: true});
    await setUpcoming('c');
    expect(getUpcomingIds()).toEqual(['c']);
  });

  test('an update that the TV has overtaken does not repeat an item', async () => {
    const update = setUpcoming('b', 'c', 'd');
    tv.finishItem();
    expect(await getErrorCode(update)).toBe('cancelled');
    expect(getUpcomingIds()).toEqual(['c']);
  });

  test('only the last item is reported as ended', async () => {
    for (const itemId of ['b', 'c']) {
      tv.finishItem();
      await waitForItem(itemId);
    }
    expect(getStates()).not.toContain('ended');
    tv.finishItem();
    const status = await harness.waitForState('ended');
    expect(status.media.customData.itemId).toBe('c');
  });

  test('an upcoming item that fails is named in the error', async () => {
    tv.failNextLoad();
    tv.finishItem();
    const status = await harness.waitForState('error');
    expect(status.media.customData.itemId).toBe('b');
  });

  test('a rejoin finds the item that the TV advanced to', async () => {
    receiver.disconnect();
    tv.finishItem();
    const status = await harness.connect({isJoinOnly: true});
    expect(status.media.customData.itemId).toBe('b');
  });

  test('a load empties it', async () => {
    await harness.load();
    tv.finishItem();
    expect((await harness.waitForState('ended')).media.customData).toBeNull();
  });
});

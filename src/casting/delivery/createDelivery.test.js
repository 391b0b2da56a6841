import {sendRequest} from '../../../test/support/server/httpClient.js';
import {
  CAST_TV,
  DLNA_TV,
  createMediaPlaylist,
  setUpDelivery,
} from '../../../test/support/server/setUpDelivery.js';
import {HLS_CONTENT_TYPE} from '../castItem.js';
import {createDelivery} from './createDelivery.js';

const fixture = setUpDelivery();

const expectRefusal = (load, code) =>
  expect(load).rejects.toMatchObject({code});

describe('a remote item', () => {
  test('with a cached probe is prepared without any I/O', async () => {
    const {origin, platform, streamProbe} = fixture;
    const item = fixture.createWebItem('/hls-ts/master.m3u8');
    await streamProbe.probeStream(item);
    origin.requests.length = 0;
    const {url} = await fixture.prepareItem(item);

    expect([url, origin.requests, platform.httpServer.isListening()]).toEqual([
      item.uri,
      [],
      false,
    ]);
  });

  test('with a slow probe is tried as the type that it declares', async () => {
    fixture.origin.addRoute('/slow', () => {});
    const item = fixture.createWebItem('/slow', {mimeType: HLS_CONTENT_TYPE});
    const delivery = createDelivery({...fixture, probeWaitMs: 10});

    expect(
      await delivery.prepareLoad(item, {capabilities: CAST_TV}),
    ).toMatchObject({mode: 'direct', contentType: HLS_CONTENT_TYPE});
  });

  test('with a failed probe is tried directly', async () => {
    fixture.origin.setGate('expired');

    expect(await fixture.prepareWeb('/clip.webm')).toMatchObject({
      mode: 'direct',
      contentType: 'video/webm',
    });
  });

  test('whose link expired after its probe is refused on the retry', async () => {
    await fixture.prepareWeb('/clip.mp4');
    fixture.origin.setGate('expired');

    await expectRefusal(
      fixture.prepareWeb('/clip.mp4', {isRelayForced: true}),
      'linkExpired',
    );
  });

  test.each(['rtmp://localhost/live', 'file:///data/clip.mp4'])(
    'at %s is refused',
    uri => expectRefusal(fixture.prepareWeb(uri), 'unsupportedScheme'),
  );

  test('whose playlist names a file is refused', async () => {
    fixture.origin.addFile('/a.m3u8', createMediaPlaylist(['file:///a.ts']));

    await expectRefusal(fixture.prepareWeb('/a.m3u8'), 'unsupportedScheme');
  });

  test('cannot publish a local file as its poster', async () => {
    const {uri} = await fixture.platform.files.createFile('a.jpg', 'private');
    const item = fixture.createWebItem('/clip.mp4', {artUrl: uri});

    expect((await fixture.prepareItem(item)).loadOptions.artUrl).toBeNull();
  });

  test('that is listed as live but has an end is not live', async () => {
    const item = fixture.createWebItem('/hls-ts/low.m3u8', {isLive: true});

    expect((await fixture.prepareItem(item)).loadOptions.isLive).toBe(false);
  });

  test('names its SRT file in the header that Samsung TVs read', async () => {
    const {url, subtitleUrl} = await fixture.prepareWeb('/clip.mp4', {
      capabilities: DLNA_TV,
      subtitle: {text: '1\n00:00:01,000 --> 00:00:02,000\nHi\n', format: 'srt'},
    });
    const {headers} = await sendRequest(url, {method: 'HEAD'});

    expect(headers['captioninfo.sec']).toBe(subtitleUrl);
  });
});

describe('a relayed load', () => {
  let load;

  beforeEach(async () => {
    fixture.origin.setGate('referer');
    load = await fixture.prepareWeb('/clip.mp4');
  });

  test('is being fetched from its first request on', async () => {
    const wasBeingFetched = load.loadOptions.isMediaBeingFetched();
    await sendRequest(load.url);

    expect([wasBeingFetched, load.loadOptions.isMediaBeingFetched()]).toEqual([
      false,
      true,
    ]);
  });

  test('reports a link that expired under it', async () => {
    fixture.origin.setGate('expired');
    await sendRequest(load.url);

    expect(load.getFailureCode('loadFailed')).toBe('linkExpired');
  });

  test('that a Cast TV never fetched reports an unreachable phone', () => {
    expect(load.getFailureCode('unsupportedFormat')).toBe('phoneUnreachable');
  });

  test('whose type a DLNA TV refused reports no other cause', async () => {
    load = await fixture.prepareWeb('/clip.mp4', {capabilities: DLNA_TV});

    expect(load.getFailureCode('unsupportedFormat')).toBeNull();
  });
});

describe('a local item', () => {
  const prepareLocal = async (name, fields, options) =>
    fixture.prepareItem(
      await fixture.createLocalItem(name, 'content', fields),
      options,
    );

  test.each([
    ['a.MOV', {}, 'video/mp4'],
    ['a.mkv', {}, 'video/x-matroska'],
    ['a.flac', {kind: 'audio'}, 'audio/flac'],
    ['a.png', {kind: 'photo'}, 'image/png'],
    ['1234', {mimeType: 'video/webm'}, 'video/webm'],
    ['1234', {kind: 'audio'}, 'audio/mpeg'],
  ])('%s with %j is declared as %s', async (name, fields, contentType) => {
    expect(await prepareLocal(name, fields)).toMatchObject({
      mode: 'local',
      contentType,
    });
  });

  test.each(['a.avi', 'a.wmv', 'a.heic', 'a.pdf'])(
    '%s is refused for a Cast TV',
    name => expectRefusal(prepareLocal(name), 'unsupportedFormat'),
  );

  test('in AVI format is left for a DLNA TV to judge', async () => {
    const load = await prepareLocal('a.avi', {}, {capabilities: DLNA_TV});

    expect(load.mode).toBe('local');
  });

  test('that was deleted is refused', async () => {
    const item = await fixture.createLocalItem('a.mp4', 'content');
    await fixture.platform.files.deleteFile(item.uri);

    await expectRefusal(fixture.prepareItem(item), 'fileMissing');
  });

  test('has its album art published', async () => {
    const {uri} = await fixture.platform.files.createFile('art', 'picture');
    const load = await prepareLocal('a.mp3', {kind: 'audio', artUrl: uri});

    expect(await sendRequest(load.loadOptions.artUrl)).toMatchObject({
      headers: {'content-type': 'image/jpeg'},
      text: 'picture',
    });
  });

  test('plays without its missing album art', async () => {
    const {uri} = await fixture.platform.files.createFile('art.jpg', '');
    await fixture.platform.files.deleteFile(uri);
    const load = await prepareLocal('a.mp3', {kind: 'audio', artUrl: uri});

    expect(load.loadOptions.artUrl).toBeNull();
  });
});

describe("the TV's own queue", () => {
  test.each([
    ['open', 'direct'],
    ['referer', undefined],
    ['expired', undefined],
  ])('gets from the %s gate the mode %s', async (gate, mode) => {
    fixture.origin.setGate(gate);
    const item = fixture.createWebItem('/clip.mp4');
    const load = await fixture.delivery.prepareDirectLoad(item, CAST_TV);

    expect(load?.mode).toBe(mode);
  });
});

describe("a page's subtitle track", () => {
  function fetchTrack(maxBytes) {
    fixture.origin.setGate('referer');
    const url = fixture.origin.addFile('/en.vtt', 'WEBVTT');
    const item = fixture.createWebItem('/clip.mp4');
    return fixture.delivery.fetchSubtitleBytes(item, url, maxBytes);
  }

  test("is fetched with the item's headers", async () => {
    expect(Buffer.from(await fetchTrack(6)).toString()).toBe('WEBVTT');
  });

  test('over the size limit is refused', () =>
    expectRefusal(fetchTrack(5), 'unsupportedFormat'));
});

import {
  createMediaPlaylist,
  readFixture,
  setUpDelivery,
} from '../../../test/support/server/setUpDelivery.js';
import {createStreamProbe} from './createStreamProbe.js';

const fixture = setUpDelivery();

const probePath = (path, fields) =>
  fixture.streamProbe.probeStream(fixture.createWebItem(path, fields));

const probePlaylist = uris =>
  probePath(fixture.origin.addFile('/a.m3u8', createMediaPlaylist(uris)));

describe('format', () => {
  test.each([
    ['clip.mp4', 'mp4', 'video/mp4'],
    ['clip.webm', 'webm', 'video/webm'],
    ['track.mp3', 'audio', 'audio/mpeg'],
    ['hls-ts/low-0.ts', 'mpegTs', 'video/mp2t'],
    ['hls-aes/index.m3u8', 'hls', 'application/x-mpegURL'],
  ])('%s is known by content alone', async (name, format, contentType) => {
    fixture.origin.addFile('/stream', readFixture(name), 'text/plain');

    expect(await probePath('/stream')).toMatchObject({format, contentType});
  });

  test.each([
    ['a web page', '<!DOCTYPE html><title>Sign in</title>'],
    ['a channel list', '#EXTM3U\n#EXTINF:-1,News\nnews.ts\n'],
  ])('%s is not media', async (_, text) => {
    fixture.origin.addFile('/a.m3u8', text);

    expect((await probePath('/a.m3u8')).format).toBe('notMedia');
  });

  test('a file is sized from its first kilobyte', async () => {
    const {sizeBytes} = await probePath('/clip.mp4');

    expect([sizeBytes, fixture.origin.requests[0].headers.range]).toEqual([
      readFixture('clip.mp4').length,
      'bytes=0-1023',
    ]);
  });

  test.each(['/channel', '/channel.m3u8'])(
    'an endless MPEG-TS stream at %s is live',
    async path => {
      const packets = readFixture('hls-ts/low-0.ts');
      fixture.origin.addRoute(path, (_, response) => {
        response.write(packets.subarray(100));
        const timer = setInterval(() => response.write(packets), 1);
        response.on('close', () => clearInterval(timer));
      });
      expect(await probePath(path)).toMatchObject({
        format: 'mpegTs',
        isLive: true,
      });
    },
  );
});

describe('HLS', () => {
  test('a master playlist gives its resolution, duration and qualities', async () => {
    expect(await probePath('/hls-ts/master.m3u8')).toMatchObject({
      width: 320,
      height: 180,
      durationSec: 40,
      isLive: false,
      qualities: [{height: 180}, {height: 90}],
    });
  });

  test('a live variant makes its master playlist live', async () => {
    expect(await probePath('/live/master.m3u8')).toMatchObject({
      isLive: true,
      durationSec: null,
    });
  });

  test('a dead variant does not fail the probe', async () => {
    fixture.origin.setGate('expired', /high/);

    expect((await probePath('/hls-ts/master.m3u8')).durationSec).toBe(40);
  });

  test('a long playlist with no extension is read whole', async () => {
    const uris = Array(500).fill('hls-ts/low-0.ts');
    fixture.origin.addFile('/stream', createMediaPlaylist(uris));

    expect((await probePath('/stream')).durationSec).toBe(2000);
  });

  test('fMP4 segments are told from TS', async () => {
    expect(await probePath('/hls-fmp4/index.m3u8')).toMatchObject({
      hlsSegmentFormat: 'fmp4',
      hlsAudioSegmentFormat: 'fmp4',
    });
  });

  test.each([
    [
      'METHOD=SAMPLE-AES,URI="skd://1",KEYFORMAT="com.apple.streamingkeydelivery"',
      true,
    ],
    ['METHOD=AES-128,URI="hls-aes/segment.key"', false],
    ['METHOD=NONE', false],
  ])('the key %s gives isProtected %s', async (key, isProtected) => {
    expect(await probePlaylist([`#EXT-X-KEY:${key}`, 'a.ts'])).toMatchObject({
      isProtected,
    });
  });
});

describe('access', () => {
  test.each([
    ['/hls-aes/index.m3u8', 'referer', /\.key$/, 'gated'],
    ['/hls-aes/index.m3u8', 'noCors', /\.key$/, 'noCors'],
    ['/hls-ts/master.m3u8', 'referer', /\.ts$/, 'gated'],
    ['/hls-ts/master.m3u8', 'noCors', /high\.m3u8$/, 'noCors'],
    ['/hls-fmp4/index.m3u8', 'noCors', /init\.mp4$/, 'noCors'],
    ['/hls-audio/master.m3u8', 'referer', /english-/, 'gated'],
  ])('%s with %s on %s is %s', async (path, gate, pattern, access) => {
    fixture.origin.setGate(gate, pattern);

    expect((await probePath(path)).access).toBe(access);
  });

  test("CORS for the page's origin alone does not admit a TV", async () => {
    fixture.origin.addRoute('/video', (_, response) => {
      response.setHeader('Access-Control-Allow-Origin', 'https://page.example');
      response.end(readFixture('clip.mp4'));
    });
    expect((await probePath('/video')).access).toBe('noCors');
  });

  test('a placeholder video for hotlinks counts as a gate', async () => {
    fixture.origin.addRoute('/video', ({headers}, response) =>
      response.end(
        readFixture(headers.referer ? 'clip.mp4' : 'ten-minutes.mp4'),
      ),
    );
    expect((await probePath('/video')).access).toBe('gated');
  });

  test('an origin that refuses any Referer is open', async () => {
    fixture.origin.addRoute('/video', ({headers}, response) =>
      response
        .writeHead(headers.referer ? 403 : 200)
        .end(readFixture('clip.mp4')),
    );
    expect((await probePath('/video')).access).toBe('open');
  });
});

describe('failure', () => {
  test.each([
    [403, 'linkExpired'],
    [410, 'linkExpired'],
    [503, 'streamUnreachable'],
  ])('status %i gives %s', async (status, errorCode) => {
    fixture.origin.addRoute('/a', (_, reply) => reply.writeHead(status).end());

    expect((await probePath('/a')).errorCode).toBe(errorCode);
  });

  test('a silent origin times out', async () => {
    fixture.origin.addRoute('/silent', () => {});
    const probe = createStreamProbe({
      platform: fixture.platform,
      timeoutMs: 20,
    });

    expect(
      await probe.probeStream(fixture.createWebItem('/silent')),
    ).toMatchObject({errorCode: 'streamUnreachable', isTimedOut: true});
  });

  test('a fetch that ignores its abort signal still times out', async () => {
    const platform = {...fixture.platform, fetch: () => new Promise(() => {})};
    const probe = createStreamProbe({platform, timeoutMs: 20});
    const result = await probe.probeStream(fixture.createWebItem('/clip.mp4'));

    expect(result.isTimedOut).toBe(true);
  });
});

describe('cache', () => {
  test('concurrent calls share one result', async () => {
    const [first, second] = await Promise.all([
      probePath('/clip.mp4'),
      probePath('/clip.mp4'),
    ]);
    expect(first).toBe(second);
  });

  test('clearing private results keeps the others', async () => {
    const probeBoth = () =>
      Promise.all(
        [false, true].map(isPrivate => probePath('/clip.mp4', {isPrivate})),
      );
    const before = await probeBoth();
    fixture.streamProbe.clearPrivateResults();
    const after = await probeBoth();

    expect(after.map((result, i) => result === before[i])).toEqual([
      true,
      false,
    ]);
  });

  test('the oldest of more than 200 results is dropped', async () => {
    const first = await probePath('/clip.mp4');
    for (let index = 0; index < 200; index += 1) {
      await probePath(`rtmp://localhost/${index}`);
    }
    expect(await probePath('/clip.mp4')).not.toBe(first);
  });
});

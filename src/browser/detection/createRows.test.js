import {
  TAB_ID,
  createDetectionFixture,
} from '../../../test/detection/createDetectionFixture.js';
import {BLOCKED_HOSTS} from '../blocking/blocklist.js';

const CDN_URL = 'https://cdn.example';
const CLIP_URL = `${CDN_URL}/clip.mp4`;
const MASTER_URL = `${CDN_URL}/show/master.m3u8`;
const VARIANT_URL = `${CDN_URL}/show/v1.m3u8`;
const BLOB_URL = 'blob:https://coast.example/1';
const AD_ORIGIN = `https://video.${BLOCKED_HOSTS[0]}`;

let tab;

beforeEach(() => {
  tab = createDetectionFixture();
});

const reportRequest = (url, headers = {}) =>
  tab.detection.handleMediaRequest(TAB_ID, {url, headers});
const getTitles = () => tab.getRows().map(({title}) => title);

describe('one row a video', () => {
  test("a master playlist takes over its variant's row", async () => {
    tab.reportMedia(VARIANT_URL, {format: 'hls'});
    const [{id}] = tab.getRows();
    tab.reportMedia(MASTER_URL, {source: 'config'});

    await tab.answerProbe(MASTER_URL, {
      format: 'hls',
      childUrls: [VARIANT_URL],
    });

    expect(tab.getRows()).toMatchObject([{id, mediaUrl: MASTER_URL}]);
  });

  test('a renewed token replaces the old URL', () => {
    tab.reportMedia(`${CLIP_URL}?token=1&expires=1`);
    tab.reportMedia(`${CLIP_URL}?token=2&expires=2`);

    expect(tab.getMediaUrls()).toEqual([`${CLIP_URL}?token=2&expires=2`]);
  });

  test('a parameter that selects the video keeps two rows apart', () => {
    tab.reportMedia(`${CLIP_URL}?id=1`);
    tab.reportMedia(`${CLIP_URL}?id=2`);

    expect(tab.getRows()).toHaveLength(2);
  });

  test('a redirect merges with its target', async () => {
    tab.reportMedia(`${CDN_URL}/get/7`);
    tab.reportMedia(CLIP_URL, {source: 'network'});

    await tab.answerProbe(`${CDN_URL}/get/7`, {
      format: 'mp4',
      finalUrl: CLIP_URL,
    });

    expect(tab.getRows()).toHaveLength(1);
  });

  test('of files named by quality, the highest is listed', () => {
    for (const quality of ['360p', '1080p', '720p']) {
      tab.reportMedia(`${CDN_URL}/talk_${quality}.mp4`, {
        source: 'network',
        format: 'mp4',
      });
    }

    expect(tab.getRows()).toMatchObject([
      {mediaUrl: `${CDN_URL}/talk_1080p.mp4`, height: 1080},
    ]);
  });

  test('similar names in two players are two videos', () => {
    tab.reportMedia(CLIP_URL, {playerId: 'first'});
    tab.reportMedia(`${CDN_URL}/clip.webm`, {playerId: 'second'});

    expect(tab.getRows()).toHaveLength(2);
  });

  test('a clear source is listed in place of a protected one', () => {
    tab.reportMedia(MASTER_URL, {
      groupId: 'a',
      format: 'hls',
      isProtected: true,
    });
    tab.reportMedia(CLIP_URL, {groupId: 'a', format: 'mp4'});

    expect(tab.getRows()).toMatchObject([
      {mediaUrl: CLIP_URL, isProtected: false},
    ]);
  });

  test('a stream found later takes over the row of its blob:', () => {
    tab.reportMedia(BLOB_URL, {groupId: 'a'});
    const [{id}] = tab.getRows();

    tab.reportMedia(MASTER_URL, {groupId: 'a', format: 'hls'});

    expect(tab.getRows()).toMatchObject([
      {id, mediaUrl: MASTER_URL, isProtected: false},
    ]);
  });
});

describe('a muted loop without controls', () => {
  const LOOP_URL = `${CDN_URL}/loop.mp4`;

  test('is listed when the page has no other video', () => {
    tab.reportMedia(LOOP_URL, {isDecorative: true, durationSec: 6});

    expect(tab.getMediaUrls()).toEqual([LOOP_URL]);
  });

  test('is not listed beside a player when it is short', () => {
    tab.reportMedia(LOOP_URL, {isDecorative: true, durationSec: 6});
    tab.reportMedia(CLIP_URL);

    expect(tab.getMediaUrls()).toEqual([CLIP_URL]);
  });

  test('is listed after a player when it is long', () => {
    tab.reportMedia(LOOP_URL, {isDecorative: true, durationSec: 90});
    tab.reportMedia(CLIP_URL);

    expect(tab.getMediaUrls()).toEqual([CLIP_URL, LOOP_URL]);
  });
});

test('a playlist with a DRM key is protected', async () => {
  tab.reportMedia(MASTER_URL);

  await tab.answerProbe(MASTER_URL, {format: 'hls', isProtected: true});

  expect(tab.getRows()).toMatchObject([{isProtected: true}]);
});

describe("Android's request reports", () => {
  test('reveal the stream behind a blob:, with its headers', async () => {
    tab.reportMedia(BLOB_URL, {playerId: 'first'});
    reportRequest(MASTER_URL, {
      Referer: 'https://embed.example/',
      'User-Agent': 'Phone',
      Cookie: 'a=1',
    });

    await tab.answerProbe(MASTER_URL, {format: 'hls'});

    expect(tab.getRows().map(({headers}) => headers)).toEqual([
      {
        referer: 'https://embed.example/',
        origin: 'https://embed.example',
        'user-agent': 'Phone',
      },
    ]);
  });

  test('of segments are not probed', () => {
    ['seg-1.mp4', 'init.mp4', '7.m4s', '7.ts', 'a.mp4?range=0-99'].forEach(
      name => reportRequest(`${CDN_URL}/${name}`),
    );

    expect(tab.pendingProbes).toEqual([]);
  });

  test("of a variant with a per-session name join the master's row", async () => {
    tab.reportMedia(MASTER_URL, {
      format: 'hls',
      childKeys: ['cdn.example/show/w1.m3u8'],
    });
    reportRequest(VARIANT_URL);

    await tab.answerProbe(VARIANT_URL, {format: 'hls'});

    expect(tab.getMediaUrls()).toEqual([MASTER_URL]);
  });
});

test('a playlist named like an audio file is listed', () => {
  tab.reportMedia(`${CDN_URL}/show.mp3`, {source: 'network', format: 'hls'});

  expect(tab.getRows()).toHaveLength(1);
});

describe('ads', () => {
  test.each([
    ['from an ad host', `${AD_ORIGIN}/spot.mp4`, {}],
    ["in an ad host's frame", CLIP_URL, {frameUrl: `${AD_ORIGIN}/frame`}],
    ['named as a pre-roll', `${CDN_URL}/preroll_15.mp4`, {}],
  ])('%s are not listed', (_, url, fields) => {
    tab.reportMedia(url, fields);

    expect(tab.getRows()).toEqual([]);
  });

  test('that one frame names stay excluded when another plays them', () => {
    tab.postMessage({
      type: 'mediaExcluded',
      urlKeys: ['cdn.example/clip.mp4'],
      isPermanent: true,
    });

    tab.reportMedia(CLIP_URL);

    expect(tab.getRows()).toEqual([]);
  });

  test("are not assumed on an ad company's own site", () => {
    tab.navigateTo(`${AD_ORIGIN}/about`);

    tab.reportMedia(`${AD_ORIGIN}/tour.mp4`);

    expect(tab.getRows()).toHaveLength(1);
  });

  test('are not assumed from the name of a long video', () => {
    tab.reportMedia(`${CDN_URL}/vast/ocean.mp4`, {durationSec: 600});

    expect(tab.getRows()).toHaveLength(1);
  });

  test.each([
    ['long', {durationSec: 600}, 1],
    ['live', {isLive: true}, 1],
    ['short', {durationSec: 30}, 0],
  ])(
    'are judged by the probe of a %s playlist named like one',
    async (_, probe, rowCount) => {
      const url = `${CDN_URL}/ads/master.m3u8`;
      tab.reportMedia(url, {source: 'config'});

      await tab.answerProbe(url, {format: 'hls', ...probe});

      expect(tab.getRows()).toHaveLength(rowCount);
    },
  );

  test('are not assumed from a name that the page shares', () => {
    tab.navigateTo('https://market.example/ads/17');

    tab.reportMedia(`${CDN_URL}/ads/17/tour.mp4`);

    expect(tab.getRows()).toHaveLength(1);
  });

  test('that are files are not probed', () => {
    tab.reportMedia(`${CDN_URL}/preroll_15.mp4`);

    expect(tab.pendingProbes).toEqual([]);
  });

  test('are not assumed from a hashed directory named "ad"', () => {
    tab.reportMedia(`${CDN_URL}/a/ad/Dunes.webm`);

    expect(tab.getRows()).toHaveLength(1);
  });
});

describe('titles', () => {
  test("drop the site's name", () => {
    tab = createDetectionFixture({title: 'Tide pools - Coast'});

    tab.reportMedia(CLIP_URL);

    expect(getTitles()).toEqual(['Tide pools']);
  });

  test("ignore a player's generic label", () => {
    tab.reportMedia(CLIP_URL, {title: 'Video Player'});

    expect(getTitles()).toEqual(['Harbour at dawn']);
  });

  test('tell videos apart by file name, else by number', () => {
    ['clip.mp4', 'winter%20storm_cut.mp4', '9f86d081884c.mp4'].forEach(name =>
      tab.reportMedia(`${CDN_URL}/${name}`),
    );

    expect(getTitles()).toEqual([
      'Harbour at dawn',
      'Winter storm cut',
      'Harbour at dawn (2)',
    ]);
  });

  test('do not use the name of a server script', () => {
    tab.reportMedia(`${CDN_URL}/get_file.php?id=1`);
    tab.reportMedia(`${CDN_URL}/get_file.php?id=2`);

    expect(getTitles()).toEqual(['Harbour at dawn', 'Harbour at dawn (2)']);
  });

  test('use the file name when the page is titled with its address', () => {
    tab = createDetectionFixture({title: 'coast.example/watch/1'});

    tab.reportMedia(`${CDN_URL}/tide-pools.mp4`);

    expect(getTitles()).toEqual(['Tide pools']);
  });
});

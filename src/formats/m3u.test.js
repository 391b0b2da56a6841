import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {
  MAX_CHANNEL_COUNT,
  MAX_PLAYLIST_BYTES,
  parseM3u,
  parseM3uStream,
} from './m3u.js';

const URL_A = 'http://tv.example/a.m3u8';
const URL_B = 'http://tv.example/b.m3u8';

const encodeUtf8 = text => new TextEncoder().encode(text);
const parseLines = (lines, options) =>
  parseM3u(encodeUtf8(['#EXTM3U', ...lines].join('\n')), options);
const parseChannel = async (...lines) => (await parseLines(lines)).channels[0];

describe('entries', () => {
  test('reads the name, URL and attributes', async () => {
    const channel = await parseChannel(
      '#EXTINF:-1 tvg-id="one" tvg-logo="http://l.example/1.png" group-title="News",Coast One',
      URL_A,
    );

    expect(channel).toEqual({
      name: 'Coast One',
      url: URL_A,
      group: 'News',
      logoUrl: 'http://l.example/1.png',
      tvgId: 'one',
      tvgName: null,
      headers: {},
    });
  });

  test.each([
    [
      'commas',
      '-1 group-title="News, Local",One, Two',
      'News, Local',
      'One, Two',
    ],
    ['apostrophes', `-1 group-title="Kid's",It's On`, "Kid's", "It's On"],
    ['single quotes', "-1 group-title='Kid's TV' x='1',One", "Kid's TV", 'One'],
    [
      'no quotes',
      '-1 group-title=Local News tvg-id=a,One',
      'Local News',
      'One',
    ],
    ['uppercase names', '-1 GROUP-TITLE="News",One', 'News', 'One'],
    [
      'inner quotes',
      '-1 group-title="The "Best" TV",One',
      'The "Best" TV',
      'One',
    ],
    ['spaces around =', '-1 group-title = "News" , One ', 'News', 'One'],
    ['no space between', '-1 tvg-id="a"group-title="News",One', 'News', 'One'],
    ['an unclosed quote', '-1 group-title="News,One', 'News', 'One'],
    ['an equals sign in the name', '0,E=mc2', '', 'E=mc2'],
    ['no title', '-1 tvg-name="One" group-title="News"', 'News', 'One'],
    [
      'a comma after the duration',
      '-1,tvg-id="a" group-title="News",One',
      'News',
      'One',
    ],
  ])('reads attributes with %s', async (_, text, group, name) => {
    const channel = await parseChannel(`#EXTINF:${text}`, URL_A);

    expect(channel).toMatchObject({group, name});
  });

  test('#EXTGRP inside an entry names only its group', async () => {
    const {channels} = await parseLines([
      ...['#EXTINF:-1,A', '#EXTGRP:News', URL_A],
      ...['#EXTINF:-1,B', URL_B],
    ]);

    expect(channels.map(({group}) => group)).toEqual(['News', '']);
  });

  test('#EXTGRP between entries names the group of those after it', async () => {
    const {channels} = await parseLines([
      '#EXTGRP:News',
      ...['#EXTINF:-1,A', URL_A, '#EXTINF:-1,B', URL_B],
    ]);

    expect(channels.map(({group}) => group)).toEqual(['News', 'News']);
  });

  test('names a URL without #EXTINF after its file', async () => {
    expect((await parseChannel(`${URL_A}?token=secret`)).name).toBe('a.m3u8');
  });

  test('resolves relative URLs against baseUrl', async () => {
    const {channels} = await parseLines(
      ['#EXTINF:-1 tvg-logo="/a.png",A', '../live/a'],
      {baseUrl: 'https://tv.example/lists/all.m3u'},
    );

    expect(channels[0]).toMatchObject({
      url: 'https://tv.example/live/a',
      logoUrl: 'https://tv.example/a.png',
    });
  });

  test('keeps a channel with another scheme', async () => {
    const channel = await parseChannel('#EXTINF:-1,A', 'udp://@239.0.0.1:1234');

    expect(channel.url).toBe('udp://@239.0.0.1:1234');
  });

  test.each([
    'url-tvg="http://g.example/a.xml"',
    'x-tvg-url="http://g.example/a.xml,http://g.example/b.xml"',
    'URL-TVG=http://g.example/a.xml tvg-shift=0',
  ])('reads the guide URL from %s', async attributes => {
    const {epgUrl} = await parseM3u(encodeUtf8(`#EXTM3U ${attributes}`));

    expect(epgUrl).toBe('http://g.example/a.xml');
  });
});

describe('request headers', () => {
  const expectedHeaders = {referer: 'http://r.example/', 'user-agent': 'A B'};

  test.each([
    [
      '#EXTVLCOPT',
      [
        '#EXTINF:-1,A',
        '#EXTVLCOPT:http-referrer=http://r.example/',
        '#EXTVLCOPT:http-user-agent=A B',
        URL_A,
      ],
    ],
    [
      'a URL suffix',
      ['#EXTINF:-1,A', `${URL_A}|User-Agent=A%20B&Referer="http://r.example/"`],
    ],
    [
      'attributes',
      [
        '#EXTINF:-1 http-referrer="http://r.example/" user-agent="A B",A',
        URL_A,
      ],
    ],
    [
      '#EXTHTTP before #EXTINF',
      [`#EXTHTTP:${JSON.stringify(expectedHeaders)}`, '#EXTINF:-1,A', URL_A],
    ],
  ])('are read from %s', async (_, lines) => {
    const {url, headers} = await parseChannel(...lines);

    expect({url, headers}).toEqual({url: URL_A, headers: expectedHeaders});
  });

  test('apply to one channel only', async () => {
    const {channels} = await parseLines([
      ...['#EXTINF:-1,A', '#EXTVLCOPT:http-user-agent=A', URL_A],
      ...['#EXTINF:-1,B', URL_B],
    ]);

    expect(channels[1].headers).toEqual({});
  });

  test('never hold a line break', async () => {
    const channel = await parseChannel(`${URL_A}|Referer=a%0D%0AX-Other:b`);

    expect(channel.headers).toEqual({});
  });
});

describe('skipped entries', () => {
  test('reports each with its line, name and reason', async () => {
    const result = await parseLines([
      '#EXTINF:-1,No URL',
      ...['#EXTINF:-1,Relative', 'a.m3u8'],
      ...['#EXTINF:-1,Good', URL_A],
      'stray text',
      '#EXTINF:-1,Last',
    ]);

    expect(result).toMatchObject({
      channels: [{name: 'Good'}],
      skippedCount: 4,
      skippedEntries: [
        {lineNumber: 2, name: 'No URL', reason: 'missingUrl'},
        {lineNumber: 3, name: 'Relative', reason: 'invalidUrl'},
        {lineNumber: 7, name: '', reason: 'invalidUrl'},
        {lineNumber: 8, name: 'Last', reason: 'missingUrl'},
      ],
    });
  });
});

describe('encodings', () => {
  const names = ['Первый канал', 'Россия Культура', 'Новости сегодня'];
  const entries = names
    .map(
      name =>
        `#EXTINF:-1 tvg-logo="http://l.example/images/logo.png" group-title="General",${name}\n${URL_A}\n`,
    )
    .join('');
  const text = `#EXTM3U\n${entries}`;
  const encodeWindows1251 = createSinglebyteEncoder('windows-1251');
  const asciiComments = '# comment\n'.repeat(30_000);

  test.each([
    ['UTF-8 with a BOM', () => encodeUtf8(`\uFEFF${text}`)],
    ['UTF-16', () => new Uint8Array(Buffer.from(`\uFEFF${text}`, 'utf16le'))],
    ['windows-1251', () => encodeWindows1251(text)],
    [
      'windows-1251 after 300 KB of ASCII',
      () => encodeWindows1251(`#EXTM3U\n${asciiComments}${entries}`),
    ],
  ])('reads %s', async (_, createBytes) => {
    const {channels} = await parseM3uStream([createBytes()]);

    expect(channels.map(({name}) => name)).toEqual(names);
  });
});

describe('refusals', () => {
  const entry = `#EXTINF:-1,A\n${URL_A}\n`;

  test.each([
    ['markup', '<!DOCTYPE html><html>'],
    ['missingHeader', entry],
    ['missingHeader', ''],
    ['hlsStream', '#EXTM3U\n#EXT-X-TARGETDURATION:6\n#EXTINF:6,\na.ts'],
    ['hlsStream', '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\na.m3u8'],
  ])('gives the code %s for %j', async (code, text) => {
    await expect(parseM3u(encodeUtf8(text))).rejects.toMatchObject({code});
  });

  test('accepts exactly the channel limit', async () => {
    const {channels} = await parseLines([entry.repeat(MAX_CHANNEL_COUNT)]);

    expect(channels).toHaveLength(MAX_CHANNEL_COUNT);
  });

  test.each([
    ['markup', '<html>', 'text', 1],
    ['tooManyChannels', '#EXTM3U\n', entry.repeat(5000), 6],
    [
      'tooLarge',
      '#EXTM3U\n',
      `#${'a'.repeat(65_534)}\n`,
      MAX_PLAYLIST_BYTES / 65_536 + 1,
    ],
    ['lineTooLong', '#EXTM3U\n', 'a'.repeat(100_000), 4],
  ])(
    'stops reading an endless stream at %s',
    async (code, head, body, expectedCount) => {
      let chunkCount = 0;
      function* generateChunks() {
        for (;;) {
          chunkCount += 1;
          yield encodeUtf8(chunkCount === 1 ? head : body);
        }
      }

      await expect(parseM3uStream(generateChunks())).rejects.toMatchObject({
        code,
      });
      expect(chunkCount).toBe(expectedCount);
    },
  );
});

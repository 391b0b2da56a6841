import fc from 'fast-check';
import {Parser} from 'm3u8-parser';
import {rewriteHlsPlaylist} from './hls.js';

const PLAYLIST_URL = 'https://cdn.example/show/1/index.m3u8?token=abc';
const DIRECTORY_URL = 'https://cdn.example/show/1/';
const PROPERTY_OPTIONS = {seed: 20, numRuns: 500};

const rewrite = (text, mapUrl = url => `<${url}>`) =>
  rewriteHlsPlaylist(text, {playlistUrl: PLAYLIST_URL, mapUrl});

function listMappedUrls(text) {
  const calls = [];
  rewrite(text, (url, isPlaylist) => String(calls.push({url, isPlaylist})));
  return calls;
}

test.each([
  ['a.ts', `${DIRECTORY_URL}a.ts`],
  ['../2/a.ts?x=1/2', 'https://cdn.example/show/2/a.ts?x=1/2'],
  ['/a.ts', 'https://cdn.example/a.ts'],
  ['//other.example/a.ts', 'https://other.example/a.ts'],
  ['?part=2', `${DIRECTORY_URL}index.m3u8?part=2`],
  ['my clip é.ts', `${DIRECTORY_URL}my%20clip%20%C3%A9.ts`],
])('the URI line %s resolves to %s', (uri, url) => {
  expect(rewrite(`#EXTM3U\n${uri}\n`)).toBe(`#EXTM3U\n<${url}>\n`);
});

test.each([
  ['#EXT-X-KEY:METHOD=AES-128,URI="a",IV=0x1', false],
  ['#EXT-X-KEY:METHOD=AES-128,URI=a,IV=0x1', false],
  ['#EXT-X-SESSION-KEY:METHOD=AES-128,URI="a"', false],
  ['#EXT-X-SESSION-DATA:DATA-ID="title",URI="a"', false],
  ['#EXT-X-MAP:URI="a",BYTERANGE="10@0"', false],
  ['#EXT-X-PART:DURATION=0.3,URI="a"', false],
  ['#EXT-X-PRELOAD-HINT:TYPE=PART,URI="a"', false],
  ['#EXT-X-CONTENT-STEERING:SERVER-URI="a"', false],
  ['#EXT-X-PREFETCH:a', false],
  ['#EXT-X-MEDIA:TYPE=AUDIO,NAME="One, two",URI="a"', true],
  ['#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=1,URI="a"', true],
  ['#EXT-X-RENDITION-REPORT:URI="a",LAST-MSN=1', true],
  ['#EXT-X-STREAM-INF:BANDWIDTH=1\n# comment\na', true],
])('%j names one URL, with isPlaylist %s', (lines, isPlaylist) => {
  expect(listMappedUrls(`#EXTM3U\n${lines}\n`)).toEqual([
    {url: `${DIRECTORY_URL}a`, isPlaylist},
  ]);
});

test.each([
  '#EXTINF:4,URI="title"',
  '# URI="comment"',
  '#EXT-X-MEDIA:TYPE=AUDIO,NAME="a,URI=",LANGUAGE="en"',
  '#EXT-X-KEY:METHOD=NONE,URI=""',
  'http://[invalid',
])('%s stays as it is', line => {
  expect(rewrite(`#EXTM3U\n${line}`)).toBe(`#EXTM3U\n${line}`);
});

test.each(['\n', '\r\n', '\r'])(
  'a BOM, indentation and %j line endings stay',
  ending => {
    const join = uri =>
      ['\uFEFF#EXTM3U', '', `  ${uri} \t`, '#EXT-X-ENDLIST'].join(ending);

    expect(rewrite(join('a.ts'))).toBe(join(`<${DIRECTORY_URL}a.ts>`));
  },
);

test('a dollar sign in a mapped URL is literal', () => {
  expect(rewrite('#EXT-X-MAP:URI="a"\nb', () => "$&$'")).toBe(
    `#EXT-X-MAP:URI="$&$'"\n$&$'`,
  );
});

test('a variable is expanded before the URI is resolved', () => {
  const text = '#EXT-X-DEFINE:NAME="host",VALUE="https://b.example"\n{$host}/a';

  expect(listMappedUrls(text)[0].url).toBe('https://b.example/a');
});

test("a variable from the playlist's query is defined by value", () => {
  expect(rewrite('#EXT-X-DEFINE:QUERYPARAM="token"')).toBe(
    '#EXT-X-DEFINE:NAME="token",VALUE="abc"',
  );
});

describe('properties', () => {
  const uriArbitrary = fc
    .array(
      fc.constantFrom(
        ...['a', 'x', '1.ts', '/', '//', '.', '..', '%2e', '?', '=', '&', '#'],
        ...[':', '@', '\\', "'", ' ', 'é', '%', 'https:', 'http://', 'data:'],
      ),
      {minLength: 1, maxLength: 8},
    )
    .map(parts => parts.join('').trim())
    .filter(uri => /^[^#]/.test(uri) && URL.canParse(uri, PLAYLIST_URL));

  const segmentArbitrary = fc.record({
    uri: uriArbitrary,
    keyUri: uriArbitrary,
    title: fc.string(),
  });

  const formatPlaylist = (segments, mapUri = uri => uri) =>
    segments
      .map(
        ({uri, keyUri, title}) =>
          `#EXT-X-KEY:METHOD=AES-128,URI="${mapUri(keyUri)}"\n#EXTINF:4,${title}\n${mapUri(uri)}\n`,
      )
      .join('');

  const resolveUri = uri => new URL(uri, PLAYLIST_URL).href;

  test('URIs resolve as the URL standard says, and nothing else changes', () => {
    fc.assert(
      fc.property(fc.array(segmentArbitrary), segments => {
        expect(rewrite(formatPlaylist(segments), url => url)).toBe(
          formatPlaylist(segments, resolveUri),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('m3u8-parser reads the mapped URLs from the result', () => {
    fc.assert(
      fc.property(fc.array(segmentArbitrary), segments => {
        const parser = new Parser();
        parser.push(
          rewrite(formatPlaylist(segments), url => encodeURIComponent(url)),
        );
        expect(
          parser.manifest.segments.map(({uri}) => decodeURIComponent(uri)),
        ).toEqual(segments.map(({uri}) => resolveUri(uri)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('any text keeps its line breaks', () => {
    const unit = fc.constantFrom(
      ...['#EXT-X-MAP:', 'URI=', '"', ',', '#', 'a', ' ', '\n', '\r', '\u2028'],
    );
    fc.assert(
      fc.property(fc.string({unit}), text => {
        expect(rewrite(text).match(/[\r\n]/g)).toEqual(text.match(/[\r\n]/g));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

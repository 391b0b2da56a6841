import {gzipSync} from 'node:zlib';
import {splitBytes} from '../utils/byteChunks.js';
import {parseXmltv} from './xmltv.js';

const getTime = hour => Date.UTC(2026, 0, 1, hour);
const formatHour = hour => `20260101${String(hour).padStart(2, '0')}0000 +0000`;
const encodeUtf8 = text => new TextEncoder().encode(text);
const parseElements = (elements, options) =>
  parseXmltv([encodeUtf8(`<tv>${elements.join('\n')}</tv>`)], options);

function writeProgramme({start = 1, stop = 2, channel = 'a', body = ''} = {}) {
  const stopAttribute = stop === null ? '' : ` stop="${formatHour(stop)}"`;
  return `<programme start="${formatHour(start)}"${stopAttribute} channel="${channel}">${body}</programme>`;
}

const parseBody = async (body, options) =>
  (await parseElements([writeProgramme({body})], options)).programmes[0];

const listHours = ({programmes}) =>
  programmes.map(({start, stop}) =>
    [start, stop].map(time => new Date(time).getUTCHours()),
  );

test('reads channels and programmes', async () => {
  const result = await parseElements([
    '<channel id="a"><display-name>One</display-name><display-name>1</display-name><icon src="http://l.example/a.png"/></channel>',
    writeProgramme({body: '<title>News</title><desc>Today</desc>'}),
  ]);

  expect(result).toEqual({
    channels: [
      {id: 'a', names: ['One', '1'], iconUrl: 'http://l.example/a.png'},
    ],
    programmes: [
      {
        channelTvgId: 'a',
        start: getTime(1),
        stop: getTime(2),
        title: 'News',
        desc: 'Today',
      },
    ],
    skippedCount: 0,
  });
});

describe('text', () => {
  test.each([
    [
      'entities',
      '<title>A &amp; B &#233;&#x1F600; &eacute;</title>',
      'A & B é😀 é',
    ],
    ['a bare ampersand', '<title>Q&A</title>', 'Q&A'],
    [
      'CDATA',
      '<title><![CDATA[a &amp; </programme>]]></title>',
      'a &amp; </programme>',
    ],
    [
      'comments',
      '<!-- <title>Old</title> --><title>N<!-- x -->ew</title>',
      'New',
    ],
    ['an empty first title', '<title/><title lang="de">Zwei</title>', 'Zwei'],
    [
      'a sub-title first',
      '<sub-title>Part</sub-title><title>Show</title>',
      'Show',
    ],
  ])('reads a title with %s', async (_, body, title) => {
    expect((await parseBody(body)).title).toBe(title);
  });

  test.each([
    ['de', 'Nachrichten'],
    ['fr', 'News'],
    [null, 'News'],
  ])('for the language %s picks %s', async (language, title) => {
    const body =
      '<title lang="en">News</title><title lang="de">Nachrichten</title>';

    expect((await parseBody(body, {language})).title).toBe(title);
  });

  test('reads attributes in any order, quoting and spacing', async () => {
    const {programmes} = await parseElements([
      `<programme\n channel = 'a>b&amp;c' pdc-start="1999"\tstart='${formatHour(1)}'/>`,
    ]);

    expect(programmes).toMatchObject([
      {channelTvgId: 'a>b&c', start: getTime(1)},
    ]);
  });
});

describe('times', () => {
  test.each([
    ['20260101120000 +0530', '2026-01-01T06:30Z'],
    ['20260101120000-08:00', '2026-01-01T20:00Z'],
    ['20260101120000', '2026-01-01T12:00Z'],
    ['202601011230 BST', '2026-01-01T11:30Z'],
    ['20260102', '2026-01-02T00:00Z'],
    ['2026', '2026-01-01T00:00Z'],
  ])('reads %s as %s', async (text, isoTime) => {
    const {programmes} = await parseElements([
      `<programme start="${text}" channel="a"/>`,
    ]);

    expect(programmes[0].start).toBe(Date.parse(isoTime));
  });

  test('counts programmes without a valid start or a channel', async () => {
    const result = await parseElements([
      '<programme start="soon" channel="a"/>',
      '<programme start="20261301" channel="a"/>',
      '<programme start="2026"/>',
    ]);

    expect(result).toMatchObject({programmes: [], skippedCount: 3});
  });

  test('a missing stop is the next start, or an hour for the last', async () => {
    const result = await parseElements(
      [4, 1, 9].map(start => writeProgramme({start, stop: null})),
    );

    expect(listHours(result)).toEqual([
      [1, 4],
      [4, 9],
      [9, 10],
    ]);
  });

  test('keeps the programmes that overlap the window', async () => {
    const result = await parseElements(
      [1, 3, 5, 7].map(start => writeProgramme({start, stop: start + 2})),
      {fromMs: getTime(3), toMs: getTime(6)},
    );

    expect(listHours(result)).toEqual([
      [3, 5],
      [5, 7],
    ]);
  });
});

test('keeps only the channels that shouldKeepChannel accepts', async () => {
  const result = await parseElements(
    [
      '<channel id="a"><display-name>One</display-name></channel>',
      '<channel id="b"><display-name>Two</display-name></channel>',
      ...['a', 'b', 'c'].map(channel => writeProgramme({channel})),
    ],
    {shouldKeepChannel: ({id, names}) => names.includes('One') || id === 'c'},
  );

  expect(result.programmes.map(each => each.channelTvgId)).toEqual(['a', 'c']);
});

describe('bytes', () => {
  const guideText = `<tv>${writeProgramme({body: '<title>Café</title>'})}</tv>`;

  test.each([
    ['gzip', gzipSync(guideText)],
    [
      'two gzip members',
      Buffer.concat([
        gzipSync(guideText.slice(0, 9)),
        gzipSync(guideText.slice(9)),
      ]),
    ],
    ['a UTF-8 BOM', Buffer.from(`\uFEFF${guideText}`)],
    ['UTF-16', Buffer.from(`\uFEFF${guideText}`, 'utf16le')],
    [
      'a declared encoding',
      Buffer.from(
        `<?xml version='1.0' encoding='ISO-8859-1'?>${guideText}`,
        'latin1',
      ),
    ],
    ['a DOCTYPE', Buffer.from(`<!DOCTYPE tv SYSTEM "xmltv.dtd">${guideText}`)],
    [
      'a DOCTYPE with declarations',
      Buffer.from(`<!DOCTYPE tv [<!ELEMENT tv ANY>]>${guideText}`),
    ],
  ])('reads %s, one byte at a time', async (_, bytes) => {
    const {programmes} = await parseXmltv(splitBytes(new Uint8Array(bytes), 1));

    expect(programmes[0].title).toBe('Café');
  });

  test.each([
    ['an HTML page', 'notXmltv', Buffer.from('<!DOCTYPE html><html></html>')],
    ['an empty file', 'notXmltv', Buffer.from('')],
    ['a truncated guide', 'malformed', Buffer.from(guideText.slice(0, -10))],
    ['truncated gzip', 'malformed', gzipSync(guideText).subarray(0, 40)],
    [
      'an endless element',
      'malformed',
      Buffer.from(`<tv><programme>${'a'.repeat(2e6)}`),
    ],
    [
      'an unknown encoding',
      'malformed',
      Buffer.from('<?xml encoding="x-none"?><tv/>'),
    ],
  ])('refuses %s as %s', async (_, code, bytes) => {
    await expect(parseXmltv([new Uint8Array(bytes)])).rejects.toMatchObject({
      code,
    });
  });

  test('limits the decompressed size', async () => {
    const bytes = new Uint8Array(gzipSync(`<tv>${' '.repeat(100_000)}</tv>`));

    await expect(parseXmltv([bytes], {maxBytes: 50_000})).rejects.toMatchObject(
      {
        code: 'tooLarge',
      },
    );
  });

  test('limits the number of kept programmes', async () => {
    const elements = [writeProgramme(), writeProgramme()];

    await expect(
      parseElements(elements, {maxProgrammeCount: 1}),
    ).rejects.toMatchObject({code: 'tooLarge'});
  });
});

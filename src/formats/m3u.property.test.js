import fc from 'fast-check';
import referenceParser from 'iptv-playlist-parser';
import {FormatError} from './FormatError.js';
import {parseM3u} from './m3u.js';
import {M3uReader} from './m3uReader.js';

const RUN_OPTIONS = {seed: 20_000, numRuns: 150};

const createText = characters =>
  fc
    .string({unit: fc.constantFrom(...characters), minLength: 1, maxLength: 12})
    .map(text => `${text}x`.trim());
const plainText = createText("ab Z9é日'&()-");
const textWithCommas = createText("ab Z9é日'&()-,");

const createEntries = text =>
  fc.array(
    fc.record({
      name: text,
      group: text,
      tvgId: plainText,
      path: fc.nat(),
      userAgent: fc.option(createText('ab/1.')),
      order: fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}),
    }),
    {maxLength: 6},
  );

const getUrl = ({path}) => `https://tv.example/${path}.m3u8`;

function writePlaylist(entries, {lineEnding = '\n', isUppercase = false} = {}) {
  const spellName = name => (isUppercase ? name.toUpperCase() : name);
  const lines = entries.flatMap(entry => {
    const attributes = [
      `${spellName('tvg-id')}="${entry.tvgId}"`,
      `${spellName('group-title')}="${entry.group}"`,
      `${spellName('tvg-logo')}="${getUrl(entry)}.png"`,
      'tvg-chno="7"',
    ];
    const ordered = entry.order.map(index => attributes[index]).join(' ');
    return [
      `#EXTINF:-1 ${ordered},${entry.name}`,
      ...(entry.userAgent
        ? [`#EXTVLCOPT:http-user-agent=${entry.userAgent}`]
        : []),
      getUrl(entry),
    ];
  });
  return ['#EXTM3U', ...lines, ''].join(lineEnding);
}

function readPieces(pieces) {
  const reader = new M3uReader();
  pieces.forEach(piece => reader.pushText(piece));
  return reader.finish();
}

const playlistStyle = fc.record({
  lineEnding: fc.constantFrom('\n', '\r\n', '\r', '\n\n', ' \r\n'),
  isUppercase: fc.boolean(),
});
const damagedText = fc
  .array(
    fc.constantFrom(
      ...['#EXTINF:-1', ' tvg-id=', ' group-title=', ' x=', '"', '"a"', "'"],
      ...[',', '\n', '\r', ' ', 'http://a/b', '|', 'Referer=', '#EXTGRP:', 'é'],
    ),
    {maxLength: 40, size: 'max'},
  )
  .map(parts => `#EXTM3U\n${parts.join('')}`);

test('written entries are read back, in any style and attribute order', () => {
  fc.assert(
    fc.property(
      createEntries(textWithCommas),
      playlistStyle,
      (entries, style) => {
        const {channels} = readPieces([writePlaylist(entries, style)]);

        expect(channels).toMatchObject(
          entries.map(entry => ({
            name: entry.name,
            group: entry.group,
            tvgId: entry.tvgId,
            url: getUrl(entry),
          })),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

test('the result does not depend on where the text is split', () => {
  fc.assert(
    fc.property(damagedText, text => {
      expect(readPieces([...text])).toEqual(readPieces([text]));
    }),
    {...RUN_OPTIONS, numRuns: 2000},
  );
});

test('whole entries read the same as their lines one by one', () => {
  const attribute = fc.constantFrom(
    ...[' tvg-id="a"', ' TVG-ID=" b "', ' group-title="G, H"', ' x="1"'],
    ...[' logo="http://l/1"', ' tvg-logo=""', ' user-agent="U"', ' y=2'],
  );
  const entryLine = fc
    .tuple(
      fc.array(attribute, {maxLength: 4}),
      fc.constantFrom(',A', ' ,B x="1"', ',tvg-id="c",C', ',', ''),
    )
    .map(([attributes, title]) => `#EXTINF:-1${attributes.join('')}${title}`);
  const otherLine = fc.constantFrom(
    ...['http://a/1', 'http://a/2 ', 'http://a/3|Referer=r', 'a.ts', ''],
    ...['#EXTGRP:News', '#EXTGRP:', '#EXTVLCOPT:http-user-agent=V', '# note'],
  );
  fc.assert(
    fc.property(
      fc.array(fc.oneof(entryLine, otherLine, otherLine), {size: 'medium'}),
      fc.constantFrom('\n', '\r\n', '\r'),
      (lines, lineEnding) => {
        const pieces = ['#EXTM3U', ...lines].map(line => line + lineEnding);

        expect(readPieces([pieces.join('')])).toEqual(readPieces(pieces));
      },
    ),
    {...RUN_OPTIONS, numRuns: 500},
  );
});

test('arbitrary bytes give a result or a FormatError', async () => {
  const header = new TextEncoder().encode('#EXTM3U\n');
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({maxLength: 60}), async bytes => {
      const result = await parseM3u(Uint8Array.of(...header, ...bytes)).catch(
        error => error,
      );

      expect(result instanceof FormatError || 'channels' in result).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

test('agrees with iptv-playlist-parser', async () => {
  await fc.assert(
    fc.asyncProperty(createEntries(plainText), async entries => {
      const text = writePlaylist(entries);
      const {channels} = await parseM3u(new TextEncoder().encode(text));

      expect(channels).toMatchObject(
        referenceParser.parse(text).items.map(item => ({
          name: item.name,
          url: item.url,
          group: item.group.title,
          logoUrl: item.tvg.logo,
          tvgId: item.tvg.id,
          headers: item.http['user-agent']
            ? {'user-agent': item.http['user-agent']}
            : {},
        })),
      );
    }),
    RUN_OPTIONS,
  );
});

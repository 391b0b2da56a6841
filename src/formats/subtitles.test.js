import fc from 'fast-check';
import {
  convertToVtt,
  convertVttToSrt,
  getFirstCueText,
  MAX_SUBTITLE_BYTES,
  shiftVtt,
  SUBTITLE_ENCODINGS,
} from './subtitles.js';

const SRT =
  '1\n00:00:01,000 --> 00:00:02,500\nWell, it costs 1,500.\n\n2\n00:00:03,000 --> 00:00:04,000\nTwo\nlines\n';
const VTT =
  'WEBVTT\n\n00:00:01.000 --> 00:00:02.500\nWell, it costs 1,500.\n\n00:00:03.000 --> 00:00:04.000\nTwo\nlines\n';
const TIMING = '00:00:01.000 --> 00:00:02.000';

const convertText = text => convertToVtt(new TextEncoder().encode(text));
const createVtt = cueText => `WEBVTT\n\n${TIMING}\n${cueText}\n`;

describe('convertToVtt', () => {
  test.each([
    ['a clean file', SRT],
    ['a BOM', `\ufeff${SRT}`],
    ['CRLF', SRT.replaceAll('\n', '\r\n')],
    ['CR', SRT.replaceAll('\n', '\r')],
    ['CR CR LF', SRT.replaceAll('\n', '\r\r\n')],
    ['no final newline', SRT.trimEnd()],
    ['no indexes', SRT.replace(/^\d\n/gm, '')],
    ['no blank lines', SRT.replaceAll('\n\n', '\n')],
    ['double spacing', SRT.replaceAll('\n', '\n\n')],
    ['trailing spaces', SRT.replaceAll('\n', ' \t\n')],
    ['a title above the first cue', `My film\n\n${SRT}`],
    ['NUL padding', `${SRT}\0\0\x1a`],
    ['an empty cue', `${SRT}\n3\n00:00:05,000 --> 00:00:06,000\n\n`],
    ['a cue of tags alone', `${SRT}\n3\n${TIMING}\n<i> </i>\n`],
    ['a truncated last cue', `${SRT}\n3\n00:00:05,000 --> 00:`],
    ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
  ])('converts SRT with %s', (_, text) => {
    expect(convertText(text)).toBe(VTT);
  });

  test('converts UTF-16', () => {
    expect(convertToVtt(Buffer.from(`\ufeff${SRT}`, 'utf16le'))).toBe(VTT);
  });

  test.each(SUBTITLE_ENCODINGS)('accepts the encoding $id', ({id}) => {
    const bytes = Buffer.from(SRT, id === 'utf-16le' ? 'utf16le' : 'ascii');
    expect(convertToVtt(bytes, {encoding: id})).toBe(VTT);
  });

  test.each([
    '0:0:1,0 --> 0:0:2,0',
    '00:01.000 --> 00:02.000',
    '00:00:01 --> 00:00:02',
    '00:00:01:000 --> 00:00:02:000',
    '00:00:01,000000-->00:00:02,000000',
    '  00:00:01, 000  ->  00:00:02, 000',
    '00:00:01,000 --> 00:00:02,000  X1:40 X2:600 Y1:20 Y2:50',
  ])('reads the timing line "%s"', timingLine => {
    expect(convertText(`1\n${timingLine}\nHi\n`)).toBe(createVtt('Hi'));
  });

  test('sorts a cue at 100 h after one at 99 h', () => {
    const [early, late] = [99, 100].map(
      hours => `${hours}:00:00.000 --> ${hours}:00:01.000\nHi\n`,
    );
    expect(convertText(`${late}\n${early}`)).toBe(
      `WEBVTT\n\n${early}\n${late}`,
    );
  });

  test('shows a cue that ends before it starts for 2 s', () => {
    expect(convertText('00:00:05,000 --> 00:00:00,000\nHi')).toContain(
      '00:00:05.000 --> 00:00:07.000',
    );
  });

  test.each([
    ['<I>Hi</I> <b>you</b>', '<i>Hi</i> <b>you</b>'],
    ['<font color="#ff0">Hi</font>', 'Hi'],
    ['{\\pos(1,2)}{i}Hi{/i}', '<i>Hi</i>'],
    ['One<br/>two', 'One\ntwo'],
    ['1 < 2 & R&D <3', '1 &lt; 2 &amp; R&amp;D &lt;3'],
    ['<inaudible>', '&lt;inaudible>'],
    ['Tom &amp; Jerry', 'Tom &amp; Jerry'],
    ['Left --> right', 'Left --&gt; right'],
    ['1:30 -> 2:00', '1:30 -> 2:00'],
    ['One\n\ntwo', 'One\ntwo'],
    ['1984', '1984'],
  ])('converts the cue text %j', (cueText, expectedText) => {
    expect(convertText(`1\n${TIMING}\n${cueText}\n`)).toBe(
      createVtt(expectedText),
    );
  });

  test('puts an {\\an8} cue at the top', () => {
    expect(convertText(`${TIMING}\n{\\an8}Hi`)).toContain(
      `${TIMING} line:0\nHi`,
    );
  });

  test('keeps WebVTT styles, regions, identifiers, settings and tags', () => {
    const vtt = [
      'WEBVTT',
      'STYLE\n::cue(.loud) { color: red }',
      'REGION\nid:top',
      `intro\n${TIMING} line:10% align:start\n<v Ann><c.loud>Hi</c> <00:00:01.500>you`,
      `outro\n${TIMING} region:top\nBye\n`,
    ].join('\n\n');
    expect(convertText(vtt)).toBe(vtt);
  });

  test('removes WebVTT comments', () => {
    const vtt = VTT.replaceAll('\n\n', '\n\nNOTE a\ncomment\n\n');
    expect(convertText(vtt)).toBe(VTT);
  });

  test.each([
    ['an empty file', ''],
    ['a header alone', 'WEBVTT\n'],
    ['a web page', '<html><!-- 404 --></html>'],
  ])('rejects %s', (_, text) => {
    expect(() => convertText(text)).toThrow('no SRT or WebVTT cue');
  });

  test('accepts a file of exactly 2 MB', () => {
    expect(convertText(SRT.padEnd(MAX_SUBTITLE_BYTES))).toBe(VTT);
  });

  test('rejects a file over 2 MB', () => {
    expect(() => convertText(SRT.padEnd(MAX_SUBTITLE_BYTES + 1))).toThrow(
      'exceeds',
    );
  });
});

describe('shiftVtt', () => {
  test('moves timing lines and inline timestamps, but not dialogue', () => {
    expect(shiftVtt(createVtt('At 00:00:01.000 <00:01.500>go'), 59.1)).toBe(
      'WEBVTT\n\n00:01:00.100 --> 00:01:01.100\nAt 00:00:01.000 <00:01:00.600>go\n',
    );
  });

  test.each([
    ['00:59:59.950', 0.1, '01:00:00.050'],
    ['01:00:00.050', -0.1, '00:59:59.950'],
    ['99:59:59.950', 0.1, '100:00:00.050'],
  ])('moves %s by %d s to %s', (start, offsetSec, expectedStart) => {
    const vtt = `WEBVTT\n\n${start} --> 200:00:00.000\nHi\n`;
    expect(shiftVtt(vtt, offsetSec)).toContain(`\n${expectedStart} --> `);
  });

  test('clips a cue at 0 and removes one that ends before it', () => {
    expect(shiftVtt(VTT, -3.5)).toBe(
      'WEBVTT\n\n00:00:00.000 --> 00:00:00.500\nTwo\nlines\n',
    );
  });
});

test('convertVttToSrt keeps only the tags that SRT has', () => {
  expect(convertVttToSrt(createVtt('<v Ann><i.a>Hi</i> &amp; bye'))).toBe(
    '1\r\n00:00:01,000 --> 00:00:02,000\r\n<i>Hi</i> & bye\r\n\r\n',
  );
});

test('getFirstCueText returns the visible characters', () => {
  expect(getFirstCueText(createVtt('<i>1 &lt; 2</i>'))).toBe('1 < 2');
});

describe('properties', () => {
  const OPTIONS = {seed: 7, numRuns: 200};
  const joinPieces = (pieces, separator) =>
    fc
      .array(fc.constantFrom(...pieces), {minLength: 1})
      .map(parts => parts.join(separator));
  const dialogue = joinPieces(['Hi,', '2', '<', '&', '-->', 'é', '♪'], ' ');
  const noise = joinPieces(
    [...'<>&{}-\n\r 7', '<i>', '<font>', '--', 'NOTE', `\n${TIMING}\n`, '<v '],
    '',
  );
  const toSrt = cueTexts =>
    cueTexts
      .map((text, index) => `${index + 1}\n${TIMING}\n${text}\n`)
      .join('\n');
  const srtFile = fc.array(dialogue, {minLength: 1}).map(toSrt);

  test('dialogue is displayed unchanged', () => {
    fc.assert(
      fc.property(dialogue, text => {
        expect(getFirstCueText(convertText(toSrt([text, 'Bye'])))).toBe(text);
      }),
      OPTIONS,
    );
  });

  test('converting the output again changes nothing', () => {
    fc.assert(
      fc.property(srtFile.map(convertText), vtt => {
        expect(convertText(vtt)).toBe(vtt);
      }),
      OPTIONS,
    );
  });

  test('opposite shifts cancel out', () => {
    fc.assert(
      fc.property(srtFile.map(convertText), fc.nat(100), (vtt, tenths) => {
        expect(shiftVtt(shiftVtt(vtt, tenths / 10), -tenths / 10)).toBe(vtt);
      }),
      OPTIONS,
    );
  });

  test('every output block is a timing line followed by text', () => {
    fc.assert(
      fc.property(noise, text => {
        const vtt = convertText(`${TIMING}\nHi ${text}`);
        for (const block of vtt.trimEnd().split('\n\n').slice(1)) {
          const [timingLine, ...textLines] = block.split('\n');
          expect(timingLine).toBe(TIMING);
          expect(textLines.join('\n')).toMatch(/^(?!.*-->).+$/s);
        }
      }),
      {...OPTIONS, numRuns: 1000},
    );
  });
});

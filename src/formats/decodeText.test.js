import {createMultibyteEncoder} from '@exodus/bytes/multi-byte.js';
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import {decodeText} from './decodeText.js';

const RUSSIAN =
  'Мы поднялись на перевал ещё до рассвета, и внизу было видно всё озеро.\nПосле этого мы пошли дальше по старой дороге.\n';
const JAPANESE =
  '夜が明ける前に峠に着きました。下には湖が見えていました。\nそれから古い道を歩いていきました。\n';
const FRENCH =
  'Nous sommes arrivés au col avant le lever du soleil, près de la forêt.\n';
const ASCII_LINES = 'The quick brown fox is in the house.\n'.repeat(2000);

const encodeUtf8 = text => new TextEncoder().encode(text);
const encodeUtf16le = text => Buffer.from(text, 'utf16le');

test.each([
  ['windows-1251', RUSSIAN, createSinglebyteEncoder('windows-1251')],
  ['KOI8-R', RUSSIAN, createSinglebyteEncoder('koi8-r')],
  ['windows-1252', FRENCH, createSinglebyteEncoder('windows-1252')],
  ['Shift_JIS', JAPANESE, createMultibyteEncoder('shift_jis')],
  ['EUC-JP', JAPANESE, createMultibyteEncoder('euc-jp')],
  ['UTF-8', JAPANESE, encodeUtf8],
  ['UTF-16LE', RUSSIAN, encodeUtf16le],
  ['UTF-16BE', RUSSIAN, text => encodeUtf16le(text).swap16()],
])('detects %s after 70 KB of ASCII', (_, text, encode) => {
  expect(decodeText(encode(ASCII_LINES + text))).toBe(ASCII_LINES + text);
});

test('detects UTF-8 from a single multi-byte character', () => {
  const text = 'We are at the café that is in the middle of the town.\n';
  expect(decodeText(encodeUtf8(text))).toBe(text);
});

test('detects UTF-8 between very long ASCII lines', () => {
  const longLine = ASCII_LINES.replaceAll('\n', ' ');
  const text = `${longLine}\ncafé ${longLine}\n`;
  expect(decodeText(encodeUtf8(text))).toBe(text);
});

test.each(['é', '😀', 'a😀', '€5', 'Ж\n', 'Ã©'])(
  'detects UTF-8 in the short file %j',
  text => {
    expect(decodeText(encodeUtf8(text))).toBe(text);
  },
);

test('detects UTF-8 from one accent at the end of 20 MB', () => {
  const bytes = encodeUtf8(`${ASCII_LINES.repeat(280)}café\n`);
  expect(decodeText(bytes).slice(-5)).toBe('café\n');
});

test('detects UTF-8 wherever the sample ends within a character', () => {
  const words = ASCII_LINES.replaceAll('\n', ' ');
  const line = `${words.slice(0, 55)}é${words.slice(0, 55)}\n`;
  for (let length = 0; length < line.length; length += 1) {
    const text = `${words.slice(0, 30)}\n${line.slice(length)}${line.repeat(9)}`;
    expect(decodeText(encodeUtf8(text))).toBe(text);
  }
});

test('uses the chosen encoding', () => {
  const bytes = createSinglebyteEncoder('windows-1256')('مرحبا');
  expect(decodeText(bytes, {encoding: 'windows-1256'})).toBe('مرحبا');
});

test('a BOM overrides the chosen encoding and is removed', () => {
  expect(decodeText(encodeUtf16le('\ufeffé'), {encoding: 'koi8-r'})).toBe('é');
});

test('decodes an empty file', () => {
  expect(decodeText(new Uint8Array())).toBe('');
});

test('decodes UTF-8 at any byte offset and line length', () => {
  const line = fc.tuple(fc.nat(300), fc.constantFrom('', 'é', '♪', 'ж', '𝄞'));
  fc.assert(
    fc.property(fc.array(line), fc.nat(7), (lines, byteOffset) => {
      const text = lines
        .map(([length, letter]) => ASCII_LINES.slice(0, length) + letter)
        .join('');
      const bytes = encodeUtf8(' '.repeat(byteOffset) + text);
      expect(decodeText(bytes.subarray(byteOffset))).toBe(text);
    }),
    {seed: 1, numRuns: 200},
  );
});

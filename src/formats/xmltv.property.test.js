import {gzipSync} from 'node:zlib';
import {encodeXML} from 'entities';
import fc from 'fast-check';
import {DomUtils, parseDocument} from 'htmlparser2';
import {splitBytes} from '../utils/byteChunks.js';
import {FormatError} from './FormatError.js';
import {parseXmltv} from './xmltv.js';

const RUN_OPTIONS = {seed: 100_000, numRuns: 120};

const text = fc.string({unit: fc.constantFrom(...`ab é日😀<>&"'-!]`)});
const content = fc
  .array(
    fc.oneof(
      text.map(encodeXML),
      text.map(value => `<![CDATA[${value.replaceAll(']', '')}</title>]]>`),
      fc.constant('<!-- </programme> <title>x</title> -->'),
    ),
    {maxLength: 3},
  )
  .map(parts => parts.join(''));

const guideText = fc
  .array(
    fc.record({
      channel: fc.constantFrom('a', 'b&amp;c', 'd>e'),
      start: fc.integer({min: 10, max: 19}),
      duration: fc.option(fc.integer({min: 1, max: 4}), {freq: 2}),
      quote: fc.constantFrom('"', "'"),
      title: content,
      desc: content,
    }),
    {maxLength: 8},
  )
  .map(programmes => {
    const elements = programmes.map(
      ({channel, start, duration, quote, title, desc}) => {
        const stop = duration ? ` stop="20260101${start + duration}"` : '';
        return `<programme start="20260101${start}"${stop} channel=${quote}${channel}${quote}><title lang="en">${title}</title><desc>${desc}</desc></programme>`;
      },
    );
    return `<?xml version="1.0"?>\n<tv>${elements.join('\n')}</tv>`;
  });

const encodeUtf8 = value => new TextEncoder().encode(value);
const getTime = hour => Date.UTC(2026, 0, 1, hour);
const sortRows = rows => rows.map(row => JSON.stringify(row)).sort();

function parseWithReference(xml) {
  const document = parseDocument(xml, {xmlMode: true});
  const getChildText = (element, name) =>
    DomUtils.textContent(DomUtils.getElementsByTagName(name, element)).trim();
  return DomUtils.getElementsByTagName('programme', document).map(element => [
    element.attribs.channel,
    getTime(Number(element.attribs.start.slice(8))),
    getChildText(element, 'title'),
    getChildText(element, 'desc') || null,
  ]);
}

test('agrees with htmlparser2, for any chunk size, plain or gzip', async () => {
  await fc.assert(
    fc.asyncProperty(
      guideText,
      fc.integer({min: 1, max: 300}),
      fc.boolean(),
      async (xml, chunkLength, isGzip) => {
        const bytes = isGzip ? new Uint8Array(gzipSync(xml)) : encodeUtf8(xml);
        const {programmes} = await parseXmltv(splitBytes(bytes, chunkLength));
        const rows = programmes.map(({channelTvgId, start, title, desc}) => [
          channelTvgId,
          start,
          title,
          desc,
        ]);

        expect(sortRows(rows)).toEqual(sortRows(parseWithReference(xml)));
      },
    ),
    RUN_OPTIONS,
  );
});

test('a window selects the same time slots as filtering the whole guide', async () => {
  const listSlots = programmes =>
    new Set(
      programmes.map(({channelTvgId, start, stop}) =>
        [channelTvgId, start, stop].join(),
      ),
    );
  await fc.assert(
    fc.asyncProperty(
      guideText,
      fc.integer({min: 10, max: 19}),
      async (xml, hour) => {
        const window = {fromMs: getTime(hour) + 1, toMs: getTime(hour + 3)};
        const whole = await parseXmltv([encodeUtf8(xml)]);
        const {programmes} = await parseXmltv([encodeUtf8(xml)], window);

        expect(listSlots(programmes)).toEqual(
          listSlots(
            whole.programmes.filter(
              ({start, stop}) => stop > window.fromMs && start < window.toMs,
            ),
          ),
        );
      },
    ),
    {...RUN_OPTIONS, numRuns: 400},
  );
});

test('a damaged guide gives a result or a FormatError', async () => {
  await fc.assert(
    fc.asyncProperty(
      guideText,
      fc.nat(),
      fc.nat(20),
      async (xml, at, count) => {
        const index = at % xml.length;
        const damaged = xml.slice(0, index) + xml.slice(index + count);
        const result = await parseXmltv([encodeUtf8(damaged)]).catch(
          error => error,
        );

        expect(result instanceof FormatError || 'programmes' in result).toBe(
          true,
        );
      },
    ),
    RUN_OPTIONS,
  );
});

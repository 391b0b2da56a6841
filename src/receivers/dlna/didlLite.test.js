import fc from 'fast-check';
import {XMLValidator} from 'fast-xml-parser';
import {parseDocument, DomUtils} from 'htmlparser2';
import {createDidlLite, parseDidlLite} from './didlLite.js';
import {escapeXmlText} from './xml.js';

const SEEDED = {seed: 1900, numRuns: 300};
const MARKUP = ['<', '>', '&', '"', "'", '&amp;', ']]>', '</item>', '<!--'];

const createTextArbitrary = unit =>
  fc.string({unit: fc.oneof(fc.constantFrom(...MARKUP), unit), maxLength: 12});
const printableText = createTextArbitrary(
  fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
);
const anyText = createTextArbitrary(
  fc.nat(0xffff).map(code => String.fromCharCode(code)),
);

const createMetadata = ({contentType = 'video/mp4', ...options}) =>
  createDidlLite({
    url: 'http://site.test/a.mp4',
    contentType,
    subtitleUrl: null,
    options,
  });

function findElements(xml, name) {
  const document = parseDocument(xml, {xmlMode: true});
  return DomUtils.getElementsByTagName(name, document);
}
const readText = (xml, name) => DomUtils.textContent(findElements(xml, name));

test('a title survives escaping in DIDL-Lite and again in SOAP', () => {
  fc.assert(
    fc.property(printableText, text => {
      const title = `[${text}]`;
      const soap = `<arg>${escapeXmlText(createMetadata({title}))}</arg>`;
      const metadata = readText(soap, 'arg');
      expect(readText(metadata, 'dc:title')).toBe(title);
      expect(parseDidlLite(metadata).title).toBe(title);
    }),
    SEEDED,
  );
});

test('any title and content type give one well-formed item', () => {
  fc.assert(
    fc.property(anyText, anyText, (title, typeSuffix) => {
      const contentType = `video/mp4${typeSuffix}`;
      const metadata = createMetadata({title, contentType});
      expect(XMLValidator.validate(metadata)).toBe(true);
      expect(metadata.isWellFormed()).toBe(true);
      expect(findElements(metadata, 'res')).toHaveLength(1);
    }),
    SEEDED,
  );
});

test('characters that XML cannot hold are dropped', () => {
  expect(escapeXmlText('a\u0000\u001b\ud800\uffff😀')).toBe('a😀');
});

test('quotes stay literal', () => {
  expect(escapeXmlText(`"a" 'b'`)).toBe(`"a" 'b'`);
});

test.each([
  [{}, 'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=0170'],
  [{isByteSeekable: false}, 'DLNA.ORG_OP=00;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=0170'],
  [{isLive: true}, 'DLNA.ORG_OP=00;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=0D70'],
  [{kind: 'photo'}, 'DLNA.ORG_OP=01;DLNA.ORG_CI=0;DLNA.ORG_FLAGS=00F0'],
])('options %j declare %s', (options, features) => {
  const [resource] = findElements(createMetadata(options), 'res');
  expect(resource.attribs.protocolInfo).toBe(
    `http-get:*:video/mp4:${features}${'0'.repeat(28)}`,
  );
});

test('NOT_IMPLEMENTED metadata has no title', () => {
  expect(parseDidlLite('NOT_IMPLEMENTED').title).toBeNull();
});

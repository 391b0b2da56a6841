import {decodeXML} from 'entities/decode';
import {XMLParser} from 'fast-xml-parser';

const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
// XML 1.0 cannot represent these, even escaped. It includes lone surrogates.
const ILLEGAL_CHARACTERS =
  /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  // Decodes the standard entities and never expands a DOCTYPE's own.
  processEntities: false,
  tagValueProcessor: (_name, text) => decodeXML(text),
});

/**
 * Escapes element text. Quotes stay literal, which is valid there: some Samsung
 * TVs reject DIDL-Lite whose quotes are escaped.
 *
 * @param {string} text
 * @returns {string}
 */
export function escapeXmlText(text) {
  return text
    .replace(ILLEGAL_CHARACTERS, '')
    .replace(/[&<>]/g, character => ESCAPES[character]);
}

/**
 * @param {string} text
 * @returns {object} Elements by local name, without attributes; empty when `text` is not XML.
 */
export function parseXml(text) {
  try {
    return parser.parse(text);
  } catch {
    return {};
  }
}

/**
 * @param {unknown} element A parsed element that may be absent or repeated.
 * @returns {unknown[]}
 */
export function listElements(element) {
  return [element ?? []].flat();
}

/**
 * @param {unknown} element
 * @returns {string} The text of the first occurrence; '' when it has none.
 */
export function getText(element) {
  const [first] = listElements(element);
  return typeof first === 'string' ? first.trim() : '';
}

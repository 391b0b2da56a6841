const HEADER_NAME = /^[\w-]+$/;
// What HTTP clients accept in a value; a line break would start another header.
const HEADER_VALUE = /^[\t\x20-\x7e]+$/;
// The HTTP client sets these itself.
const RESERVED_NAMES = [
  'connection',
  'content-length',
  'host',
  'range',
  'transfer-encoding',
];
const HEADER_SUFFIX = /\|(?=[\w-]+=)/;
const HEADER_SEPARATOR = /[&|](?=[\w-]+=)/;

function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/**
 * Adds one request header to `headers`, under its lowercase name. Ignores a
 * name or value that cannot be sent.
 *
 * @param {Record<string, string>} headers
 * @param {string} rawName
 * @param {string} rawValue
 */
export function addHeader(headers, rawName, rawValue) {
  const lowercaseName = rawName.trim().toLowerCase();
  const name = lowercaseName === 'referrer' ? 'referer' : lowercaseName;
  const trimmed = rawValue.trim();
  const isQuoted = trimmed.startsWith('"') && trimmed.endsWith('"');
  const value = isQuoted ? trimmed.slice(1, -1) : trimmed;
  if (
    HEADER_VALUE.test(value) &&
    HEADER_NAME.test(name) &&
    !RESERVED_NAMES.includes(name)
  ) {
    headers[name] = value;
  }
}

function addHeaderList(headers, text) {
  for (const pair of text.split(HEADER_SEPARATOR)) {
    const equalsIndex = pair.indexOf('=');
    if (equalsIndex !== -1) {
      const value = decodePercentEscapes(pair.slice(equalsIndex + 1));
      addHeader(headers, pair.slice(0, equalsIndex), value);
    }
  }
}

/**
 * Moves the `|Name=value&Name=value` suffix of a URL line into `headers`.
 *
 * @returns {string} The URL without the suffix.
 */
export function extractHeaderSuffix(headers, line) {
  const suffixIndex = line.search(HEADER_SUFFIX);
  if (suffixIndex === -1) {
    return line;
  }
  addHeaderList(headers, line.slice(suffixIndex + 1));
  return line.slice(0, suffixIndex).trim();
}

function readVlcOption(headers, option) {
  const match = /^http-(referr?er|user-agent|origin|cookie)\s*=/i.exec(option);
  if (match) {
    addHeader(headers, match[1], option.slice(match[0].length));
  }
}

function readKodiProperty(headers, property) {
  const match = /^inputstream\.adaptive\.\w+_headers=/i.exec(property);
  if (match) {
    addHeaderList(headers, property.slice(match[0].length));
  }
}

function readJsonHeaders(headers, json) {
  try {
    for (const [name, value] of Object.entries(JSON.parse(json))) {
      addHeader(headers, name, String(value));
    }
  } catch {
    // The channel may play without its headers, so it is kept.
  }
}

/** Each reader adds the headers in a tag's value to its first argument. */
export const HEADER_READER_BY_TAG = new Map([
  ['#EXTVLCOPT', readVlcOption],
  ['#KODIPROP', readKodiProperty],
  ['#EXTHTTP', readJsonHeaders],
]);

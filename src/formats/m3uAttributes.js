const DOUBLE_QUOTE = 0x22;
const SINGLE_QUOTE = 0x27;
const COMMA = 0x2c;
const SPACE = 0x20;
const MAX_CACHED_NAME_COUNT = 500;

const ATTRIBUTE_NAME = /([\w-]{1,64})\s?$/;
// Values hold quotes and spaces, so one ends only before the title or a name.
const VALUE_END_PATTERNS = {
  '"': /"(?=\s*(?:,|$|[\w-]+\s*=))/g,
  "'": /'(?=\s*(?:,|$|[\w-]+\s*=))/g,
  '': /,|\s[\w-]{1,64}=|$/g,
};

export const FIELD_BY_ATTRIBUTE = new Map([
  ['tvg-id', 'tvgId'],
  ['tvg-name', 'tvgName'],
  ['tvg-logo', 'logoUrl'],
  ['logo', 'logoUrl'],
  ['group-title', 'group'],
  ['http-referrer', 'referer'],
  ['http-referer', 'referer'],
  ['referrer', 'referer'],
  ['http-user-agent', 'userAgent'],
  ['user-agent', 'userAgent'],
  ['url-tvg', 'epgUrl'],
  ['x-tvg-url', 'epgUrl'],
  ['tvg-url', 'epgUrl'],
]);

// Some providers put a comma before an attribute.
export const ATTRIBUTE_START = ' ?(?:tvg-[a-z]+|group-title)=';
const TITLE_COMMA = new RegExp(`,(?!${ATTRIBUTE_START})`, 'g');

/**
 * @typedef {Record<'title' | 'tvgId' | 'tvgName' | 'logoUrl' | 'group' | 'referer' | 'userAgent' | 'epgUrl', string>} EntryFields
 *   '' for what the line lacks.
 */

/** @returns {EntryFields} */
export const createFields = () => ({
  title: '',
  tvgId: '',
  tvgName: '',
  logoUrl: '',
  group: '',
  referer: '',
  userAgent: '',
  epgUrl: '',
});

// A playlist repeats a few names.
const fieldByRawName = new Map();

/** @returns {string} '' for an attribute that the app does not use. */
function resolveField(rawName) {
  const name = ATTRIBUTE_NAME.exec(rawName.slice(-70))?.[1].toLowerCase();
  const field = FIELD_BY_ATTRIBUTE.get(name) ?? '';
  if (fieldByRawName.size >= MAX_CACHED_NAME_COUNT) {
    fieldByRawName.clear();
  }
  fieldByRawName.set(rawName, field);
  return field;
}

function findTitleComma(line, startIndex) {
  TITLE_COMMA.lastIndex = startIndex;
  return TITLE_COMMA.test(line) ? TITLE_COMMA.lastIndex - 1 : -1;
}

/** @returns {number} -1 when the closing `quote` is missing. */
function findValueEnd(line, startIndex, quote) {
  const pattern = VALUE_END_PATTERNS[quote];
  pattern.lastIndex = startIndex;
  return pattern.exec(line)?.index ?? -1;
}

/**
 * Reads the attributes and title of an `#EXTINF` or `#EXTM3U` line. Names may
 * have any case, and values double quotes, single quotes or none.
 *
 * @param {string} line
 * @param {number} startIndex The index after the tag.
 * @returns {EntryFields}
 */
export function readAttributes(line, startIndex) {
  const fields = createFields();
  let index = startIndex;
  let commaIndex = findTitleComma(line, index);
  let equalsIndex = line.indexOf('=', index);

  while (equalsIndex !== -1 && (equalsIndex < commaIndex || commaIndex < 0)) {
    const rawName = line.slice(index, equalsIndex);
    const field = fieldByRawName.get(rawName) ?? resolveField(rawName);
    let valueStart = equalsIndex + 1;
    let firstCode = line.charCodeAt(valueStart);
    if (firstCode === SPACE && line[valueStart + 1] === '"') {
      valueStart += 1;
      firstCode = DOUBLE_QUOTE;
    }

    let valueEnd = -1;
    if (firstCode === DOUBLE_QUOTE) {
      valueStart += 1;
      valueEnd = line.indexOf('"', valueStart);
      const nextCode = line.charCodeAt(valueEnd + 1);
      if (nextCode !== SPACE && nextCode !== COMMA) {
        valueEnd = findValueEnd(line, valueStart, '"');
      }
    } else if (firstCode === SINGLE_QUOTE) {
      valueStart += 1;
      valueEnd = findValueEnd(line, valueStart, "'");
    }
    if (valueEnd === -1) {
      valueEnd = findValueEnd(line, valueStart, '');
    }

    if (field !== '') {
      fields[field] = line.slice(valueStart, valueEnd).trim();
    }
    index = valueEnd;
    if (commaIndex !== -1 && commaIndex < index) {
      commaIndex = findTitleComma(line, index);
    }
    equalsIndex = commaIndex === index + 1 ? -1 : line.indexOf('=', index);
  }

  if (commaIndex !== -1) {
    fields.title = line.slice(commaIndex + 1).trim();
  }
  return fields;
}

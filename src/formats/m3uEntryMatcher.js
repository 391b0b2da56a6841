import {ATTRIBUTE_START, FIELD_BY_ATTRIBUTE} from './m3uAttributes.js';
import {ENTRY_TAG, parseTag} from './m3uTags.js';

const MAX_LAYOUT_COUNT = 64;
const MAX_ATTRIBUTE_COUNT = 32;
const MAX_CACHED_OPTIONS_COUNT = 1000;

const ATTRIBUTE_NAMES = / [\w-]{1,64}="/g;
const DURATION = '#EXTINF: ?-?[\\d.]+';
const TITLE = ` *,(?!${ATTRIBUTE_START})([^\\n]*)\\n`;
const OPTION_LINES = '((?:#EXT(?:GRP|VLCOPT):[^\\n]*\\n|\\r?\\n){0,8})';
const URL_LINE = '(https?://[^\\n|]*)\\n';
const AFTER_ATTRIBUTES = `${TITLE}(?:${OPTION_LINES}${URL_LINE})?`;
const NO_CAPTURES = {
  title: 0,
  tvgId: 0,
  tvgName: 0,
  logoUrl: 0,
  group: 0,
  referer: 0,
  userAgent: 0,
};

/**
 * @typedef {object} Layout The attributes of an `#EXTINF` line, in their order.
 * @property {RegExp} pattern Captures the attributes in use, the title, the option lines and the URL.
 * @property {Record<string, number>} captureIndexes By key of `EntryFields`; 0 for an absent attribute.
 */

/**
 * Each attribute is optional and appears once, which bounds backtracking.
 *
 * @param {string[]} prefixes Such as ` tvg-id="`.
 * @returns {Layout}
 */
function compileLayout(prefixes) {
  const captureIndexes = {...NO_CAPTURES};
  let captureCount = 0;
  let source = DURATION;
  for (const prefix of new Set(prefixes)) {
    const field = FIELD_BY_ATTRIBUTE.get(prefix.slice(1, -2).toLowerCase());
    if (field === undefined) {
      source += `(?:${prefix}[^"\\n]*")?`;
    } else if (!captureIndexes[field]) {
      source += `(?:${prefix}([^"\\n]*)")?`;
      captureCount += 1;
      captureIndexes[field] = captureCount;
    }
  }
  captureIndexes.title = captureCount + 1;
  return {pattern: new RegExp(source + AFTER_ATTRIBUTES, 'y'), captureIndexes};
}

/** @param {string} text The lines between `#EXTINF` and the URL, each ending in `\n`. */
function parseOptionLines(text) {
  const tags = text.split('\n').slice(0, -1).map(parseTag);
  return {
    lineCount: tags.length,
    group: tags.find(({kind, value}) => kind === 'group' && value)?.value ?? '',
    headers: Object.assign({}, ...tags.map(({headers}) => headers)),
  };
}

const TITLE_ONLY_LAYOUT = compileLayout([]);

/**
 * The fast path of `readAttributes`, for double-quoted attributes. A provider
 * writes the same attributes in every entry, so one regular expression that is
 * built from their names reads a whole entry.
 */
export class EntryMatcher {
  /** The HTTP URL of the last match; '' when only its `#EXTINF` line was read. */
  url = '';
  /** What the lines before that URL set; null when there are none. */
  options = null;
  /** The index after the last match, its URL included. */
  endIndex = 0;

  layout = TITLE_ONLY_LAYOUT;
  layoutByKey = new Map();
  optionsByText = new Map();

  /**
   * @param {string} text
   * @param {number} startIndex The start of a line that ends in `\n`.
   * @returns {import('./m3uAttributes.js').EntryFields | null} Null for any other line or spelling.
   */
  matchEntry(text, startIndex) {
    let {layout} = this;
    layout.pattern.lastIndex = startIndex;
    let match = layout.pattern.exec(text);
    if (match === null) {
      if (!text.startsWith(ENTRY_TAG, startIndex)) {
        return null;
      }
      const line = text.slice(startIndex, text.indexOf('\n', startIndex));
      layout = this.findLayout(line);
      layout.pattern.lastIndex = startIndex;
      match = layout.pattern.exec(text);
      if (match === null) {
        return null;
      }
      this.layout = layout;
    }

    const {tvgId, tvgName, logoUrl, group, referer, userAgent, title} =
      layout.captureIndexes;
    const optionLines = match[title + 1];
    this.options = optionLines
      ? (this.optionsByText.get(optionLines) ?? this.cacheOptions(optionLines))
      : null;
    this.url = match[title + 2]?.trim() ?? '';
    this.endIndex = startIndex + match[0].length;
    // One literal, because assigning fields by a computed key is far slower.
    return {
      title: match[title].trim(),
      tvgId: (tvgId && match[tvgId]?.trim()) || '',
      tvgName: (tvgName && match[tvgName]?.trim()) || '',
      logoUrl: (logoUrl && match[logoUrl]?.trim()) || '',
      group: (group && match[group]?.trim()) || '',
      referer: (referer && match[referer]?.trim()) || '',
      userAgent: (userAgent && match[userAgent]?.trim()) || '',
      epgUrl: '',
    };
  }

  /** Entries repeat their group and request header lines. */
  cacheOptions(optionLines) {
    const options = parseOptionLines(optionLines);
    if (this.optionsByText.size < MAX_CACHED_OPTIONS_COUNT) {
      this.optionsByText.set(optionLines, options);
    }
    return options;
  }

  /** @returns {Layout} */
  findLayout(line) {
    const prefixes = line.match(ATTRIBUTE_NAMES) ?? [];
    const key = prefixes.join('');
    if (
      !this.layoutByKey.has(key) &&
      this.layoutByKey.size < MAX_LAYOUT_COUNT &&
      prefixes.length <= MAX_ATTRIBUTE_COUNT
    ) {
      this.layoutByKey.set(key, compileLayout(prefixes));
    }
    return this.layoutByKey.get(key) ?? TITLE_ONLY_LAYOUT;
  }
}

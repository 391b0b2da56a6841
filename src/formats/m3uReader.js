import {FormatError} from './FormatError.js';
import {readAttributes, readUsualEntry} from './m3uAttributes.js';
import {
  addHeader,
  extractHeaderSuffix,
  HEADER_READER_BY_TAG,
} from './m3uHeaders.js';
import {getFileName, isUrlShaped, resolveUrl} from './m3uUrls.js';

export const MAX_CHANNEL_COUNT = 20_000;
// Leaves room for a logo that is embedded as a data URL.
export const MAX_LINE_LENGTH = 256 * 1024;
const MAX_LISTED_SKIP_COUNT = 200;
const MAX_SKIPPED_TEXT_LENGTH = 120;

const HEADER_TAG = '#EXTM3U';
const ENTRY_TAG = '#EXTINF';
const HASH = 0x23;
const HLS_TAG = /^#EXT-X-(TARGETDURATION|(I-FRAME-)?STREAM-INF|MEDIA-SEQUENCE)/;

/**
 * @typedef {object} M3uChannel
 * @property {string} name
 * @property {string} url
 * @property {string} group '' when the entry has none.
 * @property {string | null} logoUrl
 * @property {string | null} tvgId
 * @property {string | null} tvgName
 * @property {Record<string, string>} headers Lowercase names.
 *
 * @typedef {object} SkippedEntry
 * @property {number} lineNumber
 * @property {string} name '' when the line had no `#EXTINF`.
 * @property {'missingUrl' | 'invalidUrl'} reason
 */

function createHeaderError(text) {
  return text.startsWith('<')
    ? new FormatError('markup', 'Playlist is an HTML or XML document')
    : new FormatError('missingHeader', `Playlist lacks ${HEADER_TAG}`);
}

const normalizeLineEndings = text =>
  text.includes('\r')
    ? text.replaceAll('\r\n', '\n').replaceAll('\r', '\n')
    : text;

/** Builds channels from playlist text that arrives in pieces. */
export class M3uReader {
  /** @type {M3uChannel[]} */
  channels = [];
  /** @type {SkippedEntry[]} The first `MAX_LISTED_SKIP_COUNT`. */
  skippedEntries = [];
  skippedCount = 0;
  epgUrl = null;

  hasHeader = false;
  lineNumber = 0;
  incompleteLine = '';
  endsInCarriageReturn = false;
  entry = null;
  entryLineNumber = 0;
  entryHeaders = {};
  // An `#EXTGRP` between entries holds until the next group, as in Kodi.
  currentGroup = '';

  /** @param {string | null | undefined} baseUrl */
  constructor(baseUrl) {
    this.baseUrl = baseUrl;
  }

  /** @param {string} piece The next part of the text; it may end anywhere. */
  pushText(piece) {
    const text = normalizeLineEndings(piece);
    const isCrlfSplit = this.endsInCarriageReturn && piece.startsWith('\n');
    const startIndex = isCrlfSplit ? 1 : 0;
    if (piece !== '') {
      this.endsInCarriageReturn = piece.endsWith('\r');
    }
    // Only the first line is joined to the previous piece, to avoid a long copy.
    const lineEnd = text.indexOf('\n', startIndex);
    if (lineEnd === -1) {
      this.incompleteLine += text.slice(startIndex);
    } else {
      this.readLine(this.incompleteLine + text.slice(startIndex, lineEnd));
      this.incompleteLine = text.slice(this.readLines(text, lineEnd + 1));
    }
    if (!this.hasHeader && /^\s*[^\s#]/.test(this.incompleteLine)) {
      throw createHeaderError(this.incompleteLine.trim());
    }
    if (this.incompleteLine.length > MAX_LINE_LENGTH) {
      throw new FormatError(
        'lineTooLong',
        `Line ${this.lineNumber + 1} exceeds ${MAX_LINE_LENGTH} characters`,
      );
    }
  }

  finish() {
    this.readLine(this.incompleteLine);
    if (!this.hasHeader) {
      throw createHeaderError('');
    }
    this.openEntry(null);
    const {channels, epgUrl, skippedCount, skippedEntries} = this;
    return {channels, epgUrl, skippedCount, skippedEntries};
  }

  /** @returns {number} The index after the last complete line. */
  readLines(text, startIndex) {
    const endIndex = text.lastIndexOf('\n') + 1;
    let index = startIndex;
    while (index < endIndex) {
      const entry =
        this.hasHeader && text.charCodeAt(index) === HASH
          ? readUsualEntry(text, index)
          : null;
      if (entry === null) {
        const lineEnd = text.indexOf('\n', index);
        this.readLine(text.slice(index, lineEnd));
        index = lineEnd + 1;
        continue;
      }
      this.lineNumber += 1;
      if (this.entry !== null || entry.url === '') {
        this.openEntry(entry);
      }
      if (entry.url !== '') {
        this.lineNumber += 1;
        this.addChannel(entry.url, entry);
      }
      index = entry.endIndex;
    }
    return index;
  }

  readLine(rawLine) {
    this.lineNumber += 1;
    const line = rawLine.trim();
    if (line === '') {
      return;
    }
    if (line.charCodeAt(0) !== HASH) {
      this.readUrl(line);
    } else if (line.startsWith(ENTRY_TAG)) {
      this.readEntry(line);
    } else {
      this.readTag(line);
    }
  }

  readEntry(line) {
    if (!this.hasHeader) {
      throw createHeaderError(line);
    }
    this.openEntry(readAttributes(line, ENTRY_TAG.length));
  }

  openEntry(entry) {
    if (this.entry !== null) {
      this.reportSkip('missingUrl');
    }
    this.entry = entry;
    this.entryLineNumber = this.lineNumber;
  }

  readTag(line) {
    const colonIndex = line.indexOf(':');
    const tag = (colonIndex < 0 ? line : line.slice(0, colonIndex))
      .trim()
      .toUpperCase();
    const value = colonIndex < 0 ? '' : line.slice(colonIndex + 1).trim();
    if (HEADER_READER_BY_TAG.has(tag)) {
      HEADER_READER_BY_TAG.get(tag)(this.entryHeaders, value);
    } else if (tag === '#EXTGRP') {
      this.readGroup(value);
    } else if (tag.startsWith(ENTRY_TAG)) {
      this.readEntry(line);
    } else if (tag.startsWith(HEADER_TAG)) {
      this.readHeader(line);
    } else if (HLS_TAG.test(tag)) {
      throw new FormatError('hlsStream', `Playlist has the HLS tag ${tag}`);
    }
  }

  readGroup(name) {
    if (this.entry === null) {
      this.currentGroup = name;
    } else {
      this.entry.group ||= name;
    }
  }

  readHeader(line) {
    this.hasHeader = true;
    const entryIndex = line.indexOf(ENTRY_TAG);
    const header = entryIndex < 0 ? line : line.slice(0, entryIndex);
    // The attribute may list several guides.
    const [firstGuide] = readAttributes(header, HEADER_TAG.length).epgUrl.split(
      /,\s*(?=https?:)/i,
    );
    this.epgUrl ??= resolveUrl(firstGuide, this.baseUrl);
    if (entryIndex >= 0) {
      this.readEntry(line.slice(entryIndex));
    }
  }

  readUrl(line) {
    if (!this.hasHeader) {
      throw createHeaderError(line);
    }
    const headers = this.entryHeaders;
    const text = line.includes('|') ? extractHeaderSuffix(headers, line) : line;
    const isUrl = this.entry !== null || isUrlShaped(text);
    const url = isUrl ? resolveUrl(text, this.baseUrl) : null;
    if (url === null) {
      this.reportSkip('invalidUrl');
      return;
    }
    this.addChannel(url, this.entry ?? readAttributes('', 0));
  }

  addChannel(url, entry) {
    const headers = this.entryHeaders;
    if (this.channels.length === MAX_CHANNEL_COUNT) {
      throw new FormatError(
        'tooManyChannels',
        `Playlist has more than ${MAX_CHANNEL_COUNT} channels`,
      );
    }
    if (entry.referer !== '' && !headers.referer) {
      addHeader(headers, 'referer', entry.referer);
    }
    if (entry.userAgent !== '' && !headers['user-agent']) {
      addHeader(headers, 'user-agent', entry.userAgent);
    }
    if (entry.group !== '') {
      this.currentGroup = '';
    }
    this.channels.push({
      name: entry.title || entry.tvgName || entry.tvgId || getFileName(url),
      url,
      group: entry.group || this.currentGroup,
      logoUrl: entry.logoUrl ? resolveUrl(entry.logoUrl, this.baseUrl) : null,
      tvgId: entry.tvgId || null,
      tvgName: entry.tvgName || null,
      headers,
    });
    this.entry = null;
    this.entryHeaders = {};
  }

  reportSkip(reason) {
    const {entry} = this;
    this.skippedCount += 1;
    if (this.skippedEntries.length < MAX_LISTED_SKIP_COUNT) {
      const name = entry ? entry.title || entry.tvgName : '';
      this.skippedEntries.push({
        lineNumber: entry ? this.entryLineNumber : this.lineNumber,
        name: name.slice(0, MAX_SKIPPED_TEXT_LENGTH),
        reason,
      });
    }
    this.entry = null;
    this.entryHeaders = {};
  }
}

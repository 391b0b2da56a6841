import {FormatError} from './FormatError.js';
import {createFields, readAttributes} from './m3uAttributes.js';
import {EntryMatcher} from './m3uEntryMatcher.js';
import {addHeader, extractHeaderSuffix} from './m3uHeaders.js';
import {ENTRY_TAG, HEADER_TAG, parseTag} from './m3uTags.js';
import {getFileName, isUrlShaped, resolveUrl} from './m3uUrls.js';

export const MAX_CHANNEL_COUNT = 20_000;
// Leaves room for a logo that is embedded as a data URL.
const MAX_LINE_LENGTH = 256 * 1024;
const MAX_LISTED_SKIP_COUNT = 200;
const MAX_SKIPPED_TEXT_LENGTH = 120;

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

/** Leaves CRLF as it is, because trimming a line removes its CR. */
const normalizeLineEndings = text =>
  text.includes('\r') ? text.replace(/\r(?!\n)/g, '\n') : text;

/** Builds channels from playlist text that arrives in pieces. */
export class M3uReader {
  /** @type {M3uChannel[]} */
  channels = [];
  /** @type {SkippedEntry[]} The first `MAX_LISTED_SKIP_COUNT`. */
  skippedEntries = [];
  skippedCount = 0;
  epgUrl = null;

  matcher = new EntryMatcher();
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
    const {matcher} = this;
    const endIndex = text.lastIndexOf('\n') + 1;
    let index = startIndex;
    while (index < endIndex) {
      const entry = this.hasHeader ? matcher.matchEntry(text, index) : null;
      if (entry === null) {
        const lineEnd = text.indexOf('\n', index);
        this.readLine(text.slice(index, lineEnd));
        index = lineEnd + 1;
        continue;
      }
      const {url, options} = matcher;
      this.lineNumber += 1;
      if (this.entry !== null || url === '') {
        this.openEntry(entry);
      }
      if (options !== null) {
        this.lineNumber += options.lineCount;
        entry.group ||= options.group;
        Object.assign(this.entryHeaders, options.headers);
      }
      if (url !== '') {
        this.lineNumber += 1;
        this.addChannel(url, entry);
      }
      index = matcher.endIndex;
    }
    return index;
  }

  readLine(rawLine) {
    this.lineNumber += 1;
    const line = rawLine.trim();
    if (line === '') {
      return;
    }
    if (line[0] === '#') {
      this.readTag(line);
    } else {
      this.readUrl(line);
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
    const tag = parseTag(line);
    if (tag.kind === 'requestHeaders') {
      Object.assign(this.entryHeaders, tag.headers);
    } else if (tag.kind === 'group') {
      this.readGroup(tag.value);
    } else if (tag.kind === 'entry') {
      this.readEntry(line);
    } else if (tag.kind === 'header') {
      this.readHeader(line);
    } else if (tag.kind === 'hls') {
      throw new FormatError(
        'hlsStream',
        `Playlist has the HLS tag ${tag.name}`,
      );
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
    this.addChannel(url, this.entry ?? createFields());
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

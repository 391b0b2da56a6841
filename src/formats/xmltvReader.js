import {FormatError} from './FormatError.js';
import {
  copyString,
  createAttributeReader,
  createSectionFilter,
  findStartTag,
  findStartTagEnd,
  readChildren,
} from './xmltvMarkup.js';
import {Schedule} from './xmltvSchedule.js';
import {parseXmltvTime} from './xmltvTime.js';

const MAX_ELEMENT_LENGTH = 1024 * 1024;
const MAX_CACHED_TIME_COUNT = 4096;
const PROGRAMME_OPENER = '<programme';
const CHANNEL_OPENER = '<channel';
const ROOT_TAG = /<([a-z][\w:.-]*)[\s/>]/i;
const ROOT_END = /<\/tv\s*>|<tv\b[^<>]*\/>/;

const readId = createAttributeReader('id');
const readSource = createAttributeReader('src');
const readLanguage = createAttributeReader('lang');
const readChannelId = createAttributeReader('channel');
const readStart = createAttributeReader('start');
const readStop = createAttributeReader('stop');

/** Builds channels and programmes from guide text that arrives in pieces. */
export class XmltvReader {
  channels = [];
  skippedCount = 0;
  keptCount = 0;
  /** @type {Map<string, Schedule>} The kept channels. */
  scheduleById = new Map();
  lastRejectedId = null;
  timeByText = new Map();
  filterSections = createSectionFilter();
  unreadText = '';
  hasRoot = false;

  /** @param {Required<import('./xmltv.js').XmltvOptions>} options */
  constructor(options) {
    this.options = options;
  }

  pushText(piece, isLast = false) {
    const text = this.unreadText + this.filterSections(piece, isLast);
    if (!this.hasRoot) {
      this.checkRoot(text);
    }
    this.unreadText = text.slice(this.hasRoot ? this.readElements(text) : 0);
    if (this.unreadText.length > MAX_ELEMENT_LENGTH) {
      throw new FormatError(
        'malformed',
        `Guide has no complete element in ${MAX_ELEMENT_LENGTH} characters`,
      );
    }
  }

  checkRoot(text) {
    const rootName = ROOT_TAG.exec(text)?.[1];
    this.hasRoot = rootName === 'tv';
    if (rootName && !this.hasRoot) {
      throw new FormatError('notXmltv', `Root is <${rootName}>, not <tv>`);
    }
  }

  /** @returns {number} The index after the last complete element. */
  readElements(text) {
    let index = 0;
    let channelIndex = findStartTag(text, CHANNEL_OPENER, 0);
    let programmeIndex = findStartTag(text, PROGRAMME_OPENER, 0);
    while (channelIndex !== -1 || programmeIndex !== -1) {
      const isChannel =
        programmeIndex === -1 ||
        (channelIndex !== -1 && channelIndex < programmeIndex);
      const tagIndex = isChannel ? channelIndex : programmeIndex;
      const bodyStart = findStartTagEnd(text, tagIndex);
      if (bodyStart === -1) {
        return tagIndex;
      }
      const bodyEnd =
        text[bodyStart - 2] === '/'
          ? bodyStart
          : text.indexOf(isChannel ? '</channel' : '</programme', bodyStart);
      if (bodyEnd === -1) {
        return tagIndex;
      }

      const startTag = text.slice(tagIndex, bodyStart);
      const body = text.slice(bodyStart, bodyEnd);
      if (isChannel) {
        this.readChannel(startTag, body);
      } else {
        this.readProgramme(startTag, body);
      }
      index = bodyEnd;
      if (channelIndex !== -1 && channelIndex < index) {
        channelIndex = findStartTag(text, CHANNEL_OPENER, index);
      }
      if (programmeIndex !== -1 && programmeIndex < index) {
        programmeIndex = findStartTag(text, PROGRAMME_OPENER, index);
      }
    }
    return index;
  }

  /** @returns {Schedule | null} Null when the caller does not keep `channel`. */
  openSchedule(channel) {
    const {fromMs, toMs, shouldKeepChannel} = this.options;
    if (!shouldKeepChannel(channel)) {
      return null;
    }
    if (!this.scheduleById.has(channel.id)) {
      this.scheduleById.set(channel.id, new Schedule(channel.id, fromMs, toMs));
    }
    return this.scheduleById.get(channel.id);
  }

  readChannel(startTag, body) {
    const id = copyString(readId(startTag).trim());
    const names = readChildren(
      body,
      '<display-name',
      '</display-name',
      Infinity,
    ).map(({text}) => text);
    const iconIndex = findStartTag(body, '<icon', 0);
    const iconUrl = iconIndex === -1 ? '' : readSource(body.slice(iconIndex));
    const channel = {id, names, iconUrl: copyString(iconUrl) || null};
    if (this.openSchedule(channel)) {
      this.lastRejectedId = null;
      this.channels.push(channel);
    }
  }

  /** A guide may omit `<channel>`, so an unknown id is offered without names. */
  findSchedule(id) {
    if (id === this.lastRejectedId) {
      return null;
    }
    const schedule =
      this.scheduleById.get(id) ??
      this.openSchedule({id: copyString(id), names: [], iconUrl: null});
    if (schedule === null) {
      this.lastRejectedId = id;
    }
    return schedule;
  }

  readProgramme(startTag, body) {
    const id = readChannelId(startTag).trim();
    const schedule = id === '' ? undefined : this.findSchedule(id);
    if (schedule === null) {
      return;
    }
    const start = this.parseTime(readStart(startTag));
    if (schedule === undefined || Number.isNaN(start)) {
      this.skippedCount += 1;
      return;
    }
    const stop = this.parseTime(readStop(startTag));
    const programme = schedule.addProgramme(start, stop >= start ? stop : null);
    if (programme === null) {
      return;
    }
    programme.title = this.readText(body, '<title', '</title') ?? '';
    programme.desc = this.readText(body, '<desc', '</desc');
    if (programme !== schedule.earlierOpenProgramme) {
      this.countKeptProgramme();
    }
  }

  countKeptProgramme() {
    const {maxProgrammeCount} = this.options;
    this.keptCount += 1;
    if (this.keptCount > maxProgrammeCount) {
      throw new FormatError(
        'tooLarge',
        `Guide has more than ${maxProgrammeCount} programmes in the window`,
      );
    }
  }

  /** Channels share their start times, so most lookups hit the cache. */
  parseTime(text) {
    let time = this.timeByText.get(text);
    if (time === undefined) {
      if (this.timeByText.size === MAX_CACHED_TIME_COUNT) {
        this.timeByText.clear();
      }
      time = parseXmltvTime(text);
      this.timeByText.set(copyString(text), time);
    }
    return time;
  }

  /** @returns {string | null} The child in the preferred language, else the first. */
  readText(body, opener, closer) {
    const {language} = this.options;
    const children = readChildren(
      body,
      opener,
      closer,
      language ? Infinity : 1,
    );
    const preferred =
      children.length > 1 &&
      children.find(({startTag}) =>
        readLanguage(startTag).toLowerCase().startsWith(language),
      );
    return (preferred || children[0])?.text ?? null;
  }

  /** @returns {Schedule[]} */
  finish() {
    if (!this.hasRoot) {
      throw new FormatError('notXmltv', 'Guide lacks the <tv> element');
    }
    if (!ROOT_END.test(this.unreadText)) {
      throw new FormatError('malformed', 'Guide ends before </tv>');
    }
    return [...this.scheduleById.values()];
  }
}

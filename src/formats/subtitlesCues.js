import {
  compareTimestamps,
  normalizeTimestamp,
  shiftTimestamp,
} from './subtitlesTime.js';

/**
 * @typedef {object} Cue
 * @property {string} identifier '' for none.
 * @property {import('./subtitlesTime.js').Timestamp} start
 * @property {import('./subtitlesTime.js').Timestamp} end
 * @property {string} settings WebVTT cue settings; '' for none.
 * @property {string} text No blank lines.
 *
 * @typedef {{headerBlocks: string[], cues: Cue[]}} SubtitleDocument `headerBlocks` are STYLE and REGION blocks.
 */

/** For a cue that ends before it starts. */
const DEFAULT_CUE_DURATION_MS = 2000;

const STANDARD_TIME = String.raw`(\d\d:[0-5]\d:[0-5]\d)[,.](\d\d\d)`;
const LOOSE_TIME = String.raw`-?(?:\d{1,4}: ?)?\d\d?: ?\d\d?(?:[,.:] ?\d{1,9})?`;
const LOOSE_ARROW = String.raw`[ \t]*(?:-{1,3}|[–—]|- -) ?(?:>|&gt;)[ \t]*`;
const LOOSE_TIMING = new RegExp(
  String.raw`^[ \t]*(${LOOSE_TIME})${LOOSE_ARROW}(${LOOSE_TIME})(?![^ \t])`,
);
// The first lookahead keeps dialogue such as "1:30 -> 2:00" out. The last
// alternative is a damaged timing line, whose cue is skipped.
const LOOSE_LINE_AHEAD = String.raw`(?=[ \t]*(?=-?\d+: ?\d+[:,.])(?:${LOOSE_TIME}${LOOSE_ARROW}${LOOSE_TIME}[ \t\n]|[^\n]{1,20}-->))`;
const TIMING_LINE = String.raw`\n(?:${STANDARD_TIME} --> ${STANDARD_TIME}(?=[ \n])|${LOOSE_LINE_AHEAD})([^\n]*)`;
// Trimmed lines of text, a blank line, and the next cue's index if it has one.
const TEXT_LINE = String.raw`(?!-?\d+:)\S[^\n]*(?<=\S)`;
const WELL_FORMED_BODY = String.raw`\n(${TEXT_LINE}(?:\n${TEXT_LINE}){0,9})\n(?:\n(\d+))?(?=\n\d\d:\d\d:\d\d[,.]\d\d\d -->)`;
const CUE = new RegExp(`${TIMING_LINE}(?:${WELL_FORMED_BODY})?`);

// `split(CUE)` returns the header and then these fields for each cue. The first
// four are the clock and milliseconds of its standard start and end times.
const LINE_REST_FIELD = 4;
const TEXT_FIELD = 5;
const NEXT_INDEX_FIELD = 6;
const LOOSE_BODY_FIELD = 7;
const FIELD_COUNT = 8;

const CUE_SETTING = /\b(?:vertical|line|position|size|align|region):[\w%.,-]+/g;
const NOTE_BLOCK = /\n[ \t]*\nNOTE(?=\s)[^\n]*(?:\n[^\n]+)*/g;
const INTEGER = /^\d+$/;

/** Removes the blank lines of `text` and the space around each line. */
export function removeBlankLines(text) {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');
}

/**
 * Splits the text between two timing lines into the first cue's text and the
 * second cue's identifier.
 */
function splitLooseBody(body, previousIdentifier, isVtt) {
  const content = body.trimEnd();
  const lineStart = content.lastIndexOf('\n');
  const lastLine = content.slice(lineStart + 1).trim();
  const text = content.slice(0, Math.max(lineStart, 0));
  const isAboveTiming = !body.includes('\n', content.length);
  const isBelowBlankLine = text.includes('\n', text.trimEnd().length);
  const isIndex = INTEGER.test(lastLine);

  const isIdentifier = isAboveTiming
    ? (isBelowBlankLine && (isVtt || isIndex)) ||
      (isIndex && previousIdentifier !== '')
    : isIndex &&
      text.trim() !== '' &&
      isBelowBlankLine &&
      Number(lastLine) === Number(previousIdentifier) + 1;
  return isIdentifier
    ? {text: removeBlankLines(text), nextIdentifier: lastLine}
    : {text: removeBlankLines(content), nextIdentifier: ''};
}

/** Returns null for a damaged timing line. `index` is the cue's first field. */
function createCue(fields, index, identifier, text) {
  const lineRest = fields[index + LINE_REST_FIELD];
  let start;
  let end;
  if (fields[index]) {
    start = `${fields[index]}.${fields[index + 1]}`;
    end = `${fields[index + 2]}.${fields[index + 3]}`;
  } else {
    const looseTiming = LOOSE_TIMING.exec(lineRest);
    if (!looseTiming) {
      return null;
    }
    start = normalizeTimestamp(looseTiming[1]);
    end = normalizeTimestamp(looseTiming[2]);
  }
  if (compareTimestamps(end, start) < 0) {
    end = shiftTimestamp(start, DEFAULT_CUE_DURATION_MS);
  }
  const settings = lineRest && (lineRest.match(CUE_SETTING)?.join(' ') ?? '');
  return {identifier, start, end, settings, text};
}

function normalizeLines(text) {
  // BOMs remain inside concatenated files, and NUL or SUB pads old ones.
  const visibleText = text
    .replaceAll('\ufeff', '')
    .replaceAll('\0', '')
    .replaceAll('\x1a', '');
  // A file that was converted to CRLF twice ends its lines with CR CR LF.
  const lines = visibleText.replace(/\r\n/g, '\n').replace(/\r\n?/g, '\n');
  return `\n${lines}\n\n`;
}

/**
 * Parses SRT or WebVTT. Cues are found by their timing lines, because real
 * files omit indexes and blank lines. Only WebVTT identifiers are kept.
 *
 * @param {string} subtitleText
 * @returns {SubtitleDocument}
 */
export function parseSubtitleText(subtitleText) {
  const source = normalizeLines(subtitleText);
  const isVtt = source.trimStart().startsWith('WEBVTT');
  const fields = source.split(CUE);
  const [header] = fields;
  const cues = [];

  let identifier = isVtt
    ? splitLooseBody(header, '', isVtt).nextIdentifier
    : header.trim();
  for (let index = 1; index < fields.length; index += FIELD_COUNT) {
    let text = fields[index + TEXT_FIELD];
    let nextIdentifier = fields[index + NEXT_INDEX_FIELD] ?? '';
    if (text === undefined) {
      const body = fields[index + LOOSE_BODY_FIELD];
      ({text, nextIdentifier} = splitLooseBody(
        isVtt ? body.replace(NOTE_BLOCK, '') : body,
        identifier,
        isVtt,
      ));
    }
    const cue = createCue(fields, index, isVtt ? identifier : '', text);
    if (cue) {
      cues.push(cue);
    }
    identifier = nextIdentifier;
  }

  const headerBlocks = (isVtt ? header.split('\n\n') : [])
    .map(block => block.trim())
    .filter(block => /^(?:STYLE|REGION)\s/.test(block));
  return {headerBlocks, cues};
}

/**
 * @param {SubtitleDocument} document
 * @returns {string}
 */
export function formatVtt({headerBlocks, cues}) {
  const cueBlocks = cues.map(({identifier, start, end, settings, text}) => {
    const timing = `${start} --> ${end}`;
    const timingLine = settings ? `${timing} ${settings}` : timing;
    const block = `${timingLine}\n${text}`;
    return identifier ? `${identifier}\n${block}` : block;
  });
  return `${['WEBVTT'].concat(headerBlocks, cueBlocks).join('\n\n')}\n`;
}

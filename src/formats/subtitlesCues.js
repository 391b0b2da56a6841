/**
 * @typedef {object} Cue
 * @property {string} identifier '' for none.
 * @property {number} startMs
 * @property {number} endMs
 * @property {string} settings WebVTT cue settings; '' for none.
 * @property {string} text No blank lines.
 *
 * @typedef {{headerBlocks: string[], cues: Cue[]}} SubtitleDocument `headerBlocks` are STYLE and REGION blocks.
 */

/** For a cue that ends before it starts. */
const DEFAULT_CUE_DURATION_MS = 2000;

const TIMESTAMP = String.raw`(-?)(?:(\d{1,4}): ?)?(\d{1,2}): ?(\d{1,2})(?:[,.:] ?(\d{1,9}))?`;
const ARROW = String.raw`[ \t]*(?:-{1,3}|[–—]|- -) ?(?:>|&gt;)[ \t]*`;
// The lookahead keeps dialogue such as "1:30 -> 2:00" from being a timing line.
// The second alternative is a damaged timing line, whose cue is skipped.
const TIMING_LINE = new RegExp(
  String.raw`\n[ \t]*(?=-?\d+: ?\d+[:,.])(?:${TIMESTAMP}${ARROW}${TIMESTAMP}([ \t][^\n]*)?(?=\n)|[^\n]{1,20}-->[^\n]*)`,
  'g',
);
const CUE_SETTING = /\b(?:vertical|line|position|size|align|region):[\w%.,-]+/g;
const NOTE_BLOCK = /\n[ \t]*\nNOTE(?=\s)[^\n]*(?:\n[^\n]+)*/g;
const INTEGER = /^\d+$/;

function toMilliseconds(sign, hours = 0, minutes, seconds, fraction = '0') {
  if (sign) {
    return 0;
  }
  const milliseconds =
    fraction.length === 3
      ? Number(fraction)
      : Math.round(`.${fraction}` * 1000);
  return (hours * 3600 + minutes * 60 + Number(seconds)) * 1000 + milliseconds;
}

/** Removes the blank lines of `text` and the space around each line. */
export function removeBlankLines(text) {
  const trimmedText = text.trim();
  if (!/\s\n|\n\s/.test(trimmedText)) {
    return trimmedText;
  }
  return trimmedText
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean)
    .join('\n');
}

/**
 * Splits the text between two timing lines into the first cue's text and the
 * second cue's identifier.
 */
function splitOffIdentifier(body, previousIdentifier, isVtt) {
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
    ? {text, identifier: lastLine}
    : {text: content, identifier: ''};
}

function createCue(timing, identifier, text) {
  const startMs = toMilliseconds(
    timing[1],
    timing[2],
    timing[3],
    timing[4],
    timing[5],
  );
  const endMs = toMilliseconds(
    timing[6],
    timing[7],
    timing[8],
    timing[9],
    timing[10],
  );
  return {
    identifier,
    startMs,
    endMs: endMs < startMs ? startMs + DEFAULT_CUE_DURATION_MS : endMs,
    settings: timing[11]?.match(CUE_SETTING)?.join(' ') ?? '',
    text: removeBlankLines(text),
  };
}

function normalizeLines(text) {
  // BOMs remain inside concatenated files, and NUL or SUB pads old ones.
  // eslint-disable-next-line no-control-regex
  const visibleText = text.replace(/[\0\x1a\ufeff]/g, '');
  return `\n${visibleText.replace(/\r\r\n|\r\n?/g, '\n')}\n\n`;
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
  const timings = [...source.matchAll(TIMING_LINE)];
  const header = source.slice(0, timings[0]?.index);
  const cues = [];

  let identifier = isVtt
    ? splitOffIdentifier(header, '', isVtt).identifier
    : header.trim();
  timings.forEach((timing, index) => {
    const body = source.slice(
      timing.index + timing[0].length,
      timings[index + 1]?.index,
    );
    const next = splitOffIdentifier(
      isVtt ? body.replace(NOTE_BLOCK, '') : body,
      identifier,
      isVtt,
    );
    if (timing[3] !== undefined) {
      cues.push(createCue(timing, isVtt ? identifier : '', next.text));
    }
    identifier = next.identifier;
  });

  const headerBlocks = (isVtt ? header.split('\n\n') : [])
    .map(block => block.trim())
    .filter(block => /^(?:STYLE|REGION)\s/.test(block));
  return {headerBlocks, cues};
}

const createPaddedNumbers = digitCount =>
  Array.from({length: 10 ** digitCount}, (_, value) =>
    String(value).padStart(digitCount, '0'),
  );
const TWO_DIGITS = createPaddedNumbers(2);
const THREE_DIGITS = createPaddedNumbers(3);

/**
 * @param {number} timeMs A non-negative integer.
 * @param {'.' | ','} decimalMark
 * @returns {string}
 */
export function formatTimestamp(timeMs, decimalMark) {
  const totalSeconds = Math.floor(timeMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = TWO_DIGITS[Math.floor(totalSeconds / 60) % 60];
  const seconds = TWO_DIGITS[totalSeconds % 60];
  return `${TWO_DIGITS[hours] ?? hours}:${minutes}:${seconds}${decimalMark}${THREE_DIGITS[timeMs % 1000]}`;
}

/**
 * @param {Cue} cue
 * @param {'.' | ','} decimalMark
 * @returns {string}
 */
export function formatTiming({startMs, endMs}, decimalMark) {
  return `${formatTimestamp(startMs, decimalMark)} --> ${formatTimestamp(endMs, decimalMark)}`;
}

/**
 * @param {SubtitleDocument} document
 * @returns {string}
 */
export function formatVtt({headerBlocks, cues}) {
  const cueBlocks = cues.map(cue => {
    const identifierLine = cue.identifier && `${cue.identifier}\n`;
    const settings = cue.settings && ` ${cue.settings}`;
    return `${identifierLine}${formatTiming(cue, '.')}${settings}\n${cue.text}`;
  });
  return `${['WEBVTT'].concat(headerBlocks, cueBlocks).join('\n\n')}\n`;
}

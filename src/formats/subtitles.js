import {decodeText} from './decodeText.js';
import {formatVtt, parseSubtitleText} from './subtitlesCues.js';
import {
  normalizeCueMarkup,
  shiftInlineTimestamps,
  toPlainText,
  toSrtText,
} from './subtitlesMarkup.js';
import {
  compareTimestamps,
  shiftTimestamp,
  ZERO_TIMESTAMP,
} from './subtitlesTime.js';

export const MAX_SUBTITLE_BYTES = 2 * 1024 * 1024;

/** The choices for a file whose encoding is detected wrongly. Ids are WHATWG labels. */
export const SUBTITLE_ENCODINGS = [
  {id: 'utf-8', label: 'Unicode (UTF-8)'},
  {id: 'utf-16le', label: 'Unicode (UTF-16)'},
  {id: 'windows-1256', label: 'Arabic'},
  {id: 'windows-1257', label: 'Baltic'},
  {id: 'windows-1250', label: 'Central European (Windows)'},
  {id: 'iso-8859-2', label: 'Central European (ISO)'},
  {id: 'gb18030', label: 'Chinese, simplified'},
  {id: 'big5', label: 'Chinese, traditional'},
  {id: 'windows-1251', label: 'Cyrillic (Windows)'},
  {id: 'koi8-r', label: 'Cyrillic (KOI8-R)'},
  {id: 'windows-1253', label: 'Greek'},
  {id: 'windows-1255', label: 'Hebrew'},
  {id: 'shift_jis', label: 'Japanese (Shift JIS)'},
  {id: 'euc-jp', label: 'Japanese (EUC)'},
  {id: 'euc-kr', label: 'Korean'},
  {id: 'windows-874', label: 'Thai'},
  {id: 'windows-1254', label: 'Turkish'},
  {id: 'windows-1258', label: 'Vietnamese'},
  {id: 'windows-1252', label: 'Western European'},
];

/**
 * Converts an SRT or WebVTT file to valid WebVTT, sorted by start time and
 * without empty cues.
 *
 * @param {Uint8Array} bytes
 * @param {{encoding?: string | null}} [options] See `decodeText`.
 * @returns {string}
 * @throws {Error} When `bytes` exceeds `MAX_SUBTITLE_BYTES` or holds no cue with text.
 */
export function convertToVtt(bytes, {encoding} = {}) {
  if (bytes.length > MAX_SUBTITLE_BYTES) {
    throw new RangeError(
      `Subtitle file of ${bytes.length} bytes exceeds ${MAX_SUBTITLE_BYTES} bytes`,
    );
  }
  const document = parseSubtitleText(decodeText(bytes, {encoding}));
  const cues = document.cues
    .map(normalizeCueMarkup)
    .filter(cue => cue.text !== '')
    .sort((first, second) => compareTimestamps(first.start, second.start));
  if (cues.length === 0) {
    throw new SyntaxError('Subtitle file has no SRT or WebVTT cue with text');
  }
  return formatVtt({...document, cues});
}

/**
 * Moves every cue by `offsetSec`. A cue that would start before 0 starts at 0,
 * and one that would end by then is removed.
 *
 * @param {string} vttText
 * @param {number} offsetSec Positive shows the cues later.
 * @returns {string}
 */
export function shiftVtt(vttText, offsetSec) {
  if (!Number.isFinite(offsetSec)) {
    throw new RangeError(`offsetSec must be finite, got ${offsetSec}`);
  }
  const offsetMs = Math.round(offsetSec * 1000);
  const document = parseSubtitleText(vttText);
  for (const cue of document.cues) {
    cue.start = shiftTimestamp(cue.start, offsetMs);
    cue.end = shiftTimestamp(cue.end, offsetMs);
    cue.text = shiftInlineTimestamps(cue.text, offsetMs);
  }
  const cues = document.cues.filter(cue => cue.end !== ZERO_TIMESTAMP);
  return formatVtt({...document, cues});
}

/**
 * @param {string} vttText
 * @returns {string} SRT with CRLF line endings, for TVs that read no WebVTT.
 */
export function convertVttToSrt(vttText) {
  return parseSubtitleText(vttText)
    .cues.map(({start, end, text}, index) => {
      const timingLine = `${start} --> ${end}`.replaceAll('.', ',');
      return `${index + 1}\n${timingLine}\n${toSrtText(text)}\n\n`;
    })
    .join('')
    .replaceAll('\n', '\r\n');
}

/**
 * @param {string} vttText
 * @returns {string | null} The first cue without tags; null when there is no cue.
 */
export function getFirstCueText(vttText) {
  const [firstCue] = parseSubtitleText(vttText).cues;
  return firstCue ? toPlainText(firstCue.text) : null;
}

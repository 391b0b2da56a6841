import {decodeHTMLStrict} from 'entities';
import {removeBlankLines} from './subtitlesCues.js';
import {normalizeTimestamp, shiftTimestamp} from './subtitlesTime.js';

const VTT_TAG = String.raw`<(/?(?:[biuc]|ruby|rt|v|lang))((?:\.[\w-]+)*)>|(<(?:v|lang)(?:\.[\w-]+)* [^<>\n]+>|<(?:\d+:)?\d\d:\d\d\.\d{3}>)`;
const CHARACTER_REFERENCE = String.raw`&(?:[a-z][a-z\d]{1,30}|#\d{1,7}|#x[\da-f]{1,6});`;
const MARKUP = new RegExp(`${VTT_TAG}|(${CHARACTER_REFERENCE})|[<&]|-->`, 'gi');
const ESCAPES = {'<': '&lt;', '&': '&amp;', '-->': '--&gt;'};

// HTML that WebVTT lacks, and override codes from the ASS and MicroDVD formats.
const FOREIGN_MARKUP =
  /<\/?(?:font|span)(?:\s[^<>]*)?>|<\/?s>|\{(?:\\[^{}\n]*|y:[biu]+)\}/gi;
const BRACED_STYLE_TAG = /\{(\/?[biu])\}/gi;
const LINE_BREAK_TAG = /<br ?\/?>/gi;
const TOP_ALIGNMENT_CODE = /\{\\an[789]/;
// Anything but <b>, <i> and <u> around text, which most cues are limited to.
const UNUSUAL_MARKUP = /[&{]|-->|<(?!\/[biu]>|[biu]>[^\s<])|^<\//;
const INLINE_TIMESTAMP = /<((?:\d+:)?\d\d:\d\d\.\d{3})>/g;

function toVttToken(token, tagName, classNames, verbatimTag, reference) {
  return tagName
    ? `<${tagName.toLowerCase()}${classNames}>`
    : (verbatimTag?.replace('-->', '-- >') ?? reference ?? ESCAPES[token]);
}

/**
 * Keeps the tags that WebVTT defines, removes other styling and escapes the
 * rest. The text of the result is '' when nothing would be visible.
 *
 * @param {import('./subtitlesCues.js').Cue} cue
 * @returns {import('./subtitlesCues.js').Cue}
 */
export function normalizeCueMarkup(cue) {
  if (!UNUSUAL_MARKUP.test(cue.text)) {
    return cue;
  }
  const text = removeBlankLines(
    cue.text
      .replace(FOREIGN_MARKUP, '')
      .replace(BRACED_STYLE_TAG, '<$1>')
      .replace(LINE_BREAK_TAG, '\n')
      .replace(MARKUP, toVttToken),
  );
  return {
    ...cue,
    settings:
      cue.settings || (TOP_ALIGNMENT_CODE.test(cue.text) ? 'line:0' : ''),
    text: text.replace(/<[^<>]*>/g, '').trim() === '' ? '' : text,
  };
}

/** Moves the karaoke timestamps inside a WebVTT cue's text. */
export function shiftInlineTimestamps(cueText, offsetMs) {
  if (!cueText.includes('<')) {
    return cueText;
  }
  return cueText.replace(
    INLINE_TIMESTAMP,
    (_, time) => `<${shiftTimestamp(normalizeTimestamp(time), offsetMs)}>`,
  );
}

/** Converts a WebVTT cue's text to SRT, which has only `<b>`, `<i>` and `<u>`. */
export function toSrtText(cueText) {
  const taggedText = cueText.replace(
    /<(\/?[biu])(?:\.[^<>]*)?>|<[^<>]*>/g,
    (_, tagName) => (tagName ? `<${tagName}>` : ''),
  );
  return removeBlankLines(decodeHTMLStrict(taggedText));
}

/** The visible characters of a WebVTT cue's text. */
export function toPlainText(cueText) {
  return removeBlankLines(decodeHTMLStrict(cueText.replace(/<[^<>]*>/g, '')));
}

import {
  convertToVtt,
  convertVttToSrt,
  getFirstCueText,
  shiftVtt,
} from '../../formats/subtitles.js';
import {createId} from '../../utils/createId.js';

/**
 * A subtitle file from the picker or from a page.
 *
 * @typedef {object} SubtitleSource
 * @property {string} id
 * @property {string} name
 * @property {Uint8Array} bytes Kept so that another encoding can be chosen.
 * @property {string | null} encoding Null is automatic.
 * @property {string} vttText
 * @property {string | null} previewText
 */

/**
 * @param {{id?: string, name: string, bytes: Uint8Array, encoding?: string | null}} fields
 * @returns {SubtitleSource}
 * @throws {Error} When `bytes` is not a subtitle file.
 */
export function createSubtitleSource({
  id = createId(),
  name,
  bytes,
  encoding = null,
}) {
  const vttText = convertToVtt(bytes, {encoding});
  return {
    id,
    name,
    bytes,
    encoding,
    vttText,
    previewText: getFirstCueText(vttText),
  };
}

/**
 * @param {import('../session/sessionState.js').TrackSelection} selection
 * @returns {SubtitleSource | null} Null when subtitles are off or come from the stream.
 */
export const getActiveSource = ({subtitleSources, subtitleId}) =>
  subtitleSources[subtitleId] ?? null;

/**
 * @param {import('../session/sessionState.js').TrackSelection} selection
 * @param {'vtt' | 'srt'} format
 * @returns {import('../delivery/deliveryTypes.js').DeliveryOptions['subtitle']}
 */
export function createSubtitleForLoad(selection, format) {
  const source = getActiveSource(selection);
  if (!source) {
    return null;
  }
  const vttText = shiftVtt(source.vttText, selection.subtitleOffsetSec);
  return {format, text: format === 'srt' ? convertVttToSrt(vttText) : vttText};
}

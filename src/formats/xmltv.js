import {createTimeSlicer} from '../utils/timing.js';
import {XmltvReader} from './xmltvReader.js';
import {readGuideText} from './xmltvText.js';

const MAX_GUIDE_BYTES = 1024 * 1024 * 1024;

/**
 * @typedef {{id: string, names: string[], iconUrl: string | null}} GuideChannel
 * @typedef {{channelTvgId: string, start: number, stop: number, title: string, desc: string | null}} Programme
 *
 * @typedef {object} XmltvOptions
 * @property {number} [fromMs] Keeps programmes that stop after this time.
 * @property {number} [toMs] Keeps programmes that start before this time.
 * @property {(channel: GuideChannel) => boolean} [shouldKeepChannel]
 * @property {string | null} [language] A lowercase code; picks among translated titles and descriptions.
 * @property {number} [maxBytes] The limit on the decompressed size.
 * @property {number} [maxProgrammeCount] The limit on kept programmes.
 */

/**
 * Parses an XMLTV guide as a stream, yielding to the event loop as it goes.
 * Memory grows with what is kept, not with the size of the guide.
 *
 * @param {Iterable<Uint8Array> | AsyncIterable<Uint8Array>} chunks Plain or gzip.
 * @param {XmltvOptions} [options]
 * @returns {Promise<{channels: GuideChannel[], programmes: Programme[], skippedCount: number}>}
 *   `programmes` is grouped by channel. `skippedCount` counts those without a channel or a valid start.
 * @throws {import('./FormatError.js').FormatError} `notXmltv`, `malformed` or `tooLarge`.
 */
export async function parseXmltv(
  chunks,
  {
    fromMs = -Infinity,
    toMs = Infinity,
    shouldKeepChannel = () => true,
    language = null,
    maxBytes = MAX_GUIDE_BYTES,
    maxProgrammeCount = Infinity,
  } = {},
) {
  const yieldIfDue = createTimeSlicer();
  const reader = new XmltvReader({
    fromMs,
    toMs,
    shouldKeepChannel,
    language,
    maxProgrammeCount,
  });
  for await (const text of readGuideText(chunks, maxBytes)) {
    reader.pushText(text);
    await yieldIfDue();
  }
  reader.pushText('', true);

  const programmes = [];
  for (const schedule of reader.finish()) {
    schedule.finish().forEach(programme => programmes.push(programme));
    await yieldIfDue();
  }
  const {channels, skippedCount} = reader;
  return {channels, programmes, skippedCount};
}

/**
 * `HH:MM:SS.mmm`, with further hour digits from 100 h. Cues keep their times in
 * this form, so that converting a well-formed file parses and formats none.
 *
 * @typedef {string} Timestamp
 */

export const ZERO_TIMESTAMP = '00:00:00.000';

const MINUTE_MS = 60_000;
const SECONDS_LENGTH = 'SS.mmm'.length;
const LOOSE_TIMESTAMP_FIELDS =
  /^(?:(\d+): ?)?(\d\d?): ?(\d\d?)(?:[,.:] ?(\d+))?$/;

const createPaddedNumbers = digitCount =>
  Array.from({length: 10 ** digitCount}, (_, value) =>
    String(value).padStart(digitCount, '0'),
  );
const TWO_DIGITS = createPaddedNumbers(2);
const THREE_DIGITS = createPaddedNumbers(3);

/** Formats a time below one minute as `SS.mmm`. */
function formatSeconds(timeMs) {
  const milliseconds = timeMs % 1000;
  return `${TWO_DIGITS[(timeMs - milliseconds) / 1000]}.${THREE_DIGITS[milliseconds]}`;
}

/**
 * @param {number} timeMs An integer. A negative time is formatted as 0.
 * @returns {Timestamp}
 */
export function formatTimestamp(timeMs) {
  if (timeMs < 0) {
    return ZERO_TIMESTAMP;
  }
  const totalMinutes = Math.floor(timeMs / MINUTE_MS);
  const hours = Math.floor(totalMinutes / 60);
  return `${TWO_DIGITS[hours] ?? hours}:${TWO_DIGITS[totalMinutes % 60]}:${formatSeconds(timeMs % MINUTE_MS)}`;
}

/**
 * @param {string} text A time such as `1:2,5` or `00:01:02:500`. A negative one is read as 0.
 * @returns {Timestamp}
 */
export function normalizeTimestamp(text) {
  if (text.startsWith('-')) {
    return ZERO_TIMESTAMP;
  }
  const [, hours = 0, minutes, seconds, fraction = 0] =
    LOOSE_TIMESTAMP_FIELDS.exec(text);
  const totalSeconds = hours * 3600 + minutes * 60 + Number(seconds);
  return formatTimestamp(
    totalSeconds * 1000 + Math.round(`.${fraction}` * 1000),
  );
}

/**
 * @param {Timestamp} timestamp
 * @param {number} offsetMs An integer.
 * @returns {Timestamp} Not earlier than 0.
 */
export function shiftTimestamp(timestamp, offsetMs) {
  const timeInMinuteMs =
    Math.round(timestamp.slice(-SECONDS_LENGTH) * 1000) + offsetMs;
  if (timeInMinuteMs >= 0 && timeInMinuteMs < MINUTE_MS) {
    return timestamp.slice(0, -SECONDS_LENGTH) + formatSeconds(timeInMinuteMs);
  }
  const [hours, minutes] = timestamp.split(':');
  return formatTimestamp(
    (hours * 60 + Number(minutes)) * MINUTE_MS + timeInMinuteMs,
  );
}

/**
 * @param {Timestamp} first
 * @param {Timestamp} second
 * @returns {number} Negative when `first` is earlier, positive when it is later.
 */
export function compareTimestamps(first, second) {
  if (first.length !== second.length) {
    return first.length - second.length;
  }
  return first > second ? 1 : -Number(first < second);
}

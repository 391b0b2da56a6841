const padTwoDigits = value => String(value).padStart(2, '0');

/**
 * @param {number} totalSec
 * @returns {string} Such as `4:07` or `1:02:03`.
 */
export function formatClock(totalSec) {
  const wholeSec = Math.max(0, Math.floor(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  const seconds = padTwoDigits(wholeSec % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/**
 * @param {number} totalSec
 * @returns {string} Such as `45 s`, `24 min` or `2 h 21 min`.
 */
export function formatDuration(totalSec) {
  if (totalSec < 59.5) {
    return `${Math.max(0, Math.round(totalSec))} s`;
  }
  const totalMinutes = Math.round(totalSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/**
 * @param {number} count
 * @param {string} noun A singular noun whose plural adds `s`.
 * @returns {string} Such as `1 video` or `1,284 channels`.
 */
export function formatCount(count, noun) {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/**
 * @param {...(string | false | null | undefined)} parts
 * @returns {string} The non-empty parts, separated by a middle dot.
 */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

// Created on first use, which keeps it out of start-up.
let timeFormat = null;

/**
 * @param {number} timeMs
 * @returns {string} The time of day in the phone's format.
 */
export function formatTimeOfDay(timeMs) {
  timeFormat ??= new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return timeFormat.format(timeMs);
}

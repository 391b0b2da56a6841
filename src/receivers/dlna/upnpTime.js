const padTwoDigits = value => String(value).padStart(2, '0');

/**
 * @param {number} totalSec
 * @returns {string} `H:MM:SS`; TVs reject fractions in a seek target.
 */
export function formatUpnpTime(totalSec) {
  const wholeSec = Math.max(0, Math.round(totalSec));
  const hours = Math.floor(wholeSec / 3600);
  const minutes = Math.floor(wholeSec / 60) % 60;
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(wholeSec % 60)}`;
}

/**
 * @param {string} text
 * @returns {number | null} Seconds; null for `NOT_IMPLEMENTED` and other non-times.
 */
export function parseUpnpTime(text) {
  const match = /^\+?(\d+):(\d\d?):(\d\d?(?:\.\d+)?)$/.exec(text);
  return (
    match && Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])
  );
}

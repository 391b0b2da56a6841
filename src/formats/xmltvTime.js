const MAX_TIMESTAMP_LENGTH = 64;
const TIMESTAMP =
  /^\s*(\d{4})(\d\d)?(\d\d)?(\d\d)?(\d\d)?(\d\d)?(?:\.\d+)?\s*([a-z]*)(?:([+-])(\d\d?):?(\d\d)?)?\s*$/i;

// The DTD allows zone names. Ambiguous ones, such as IST, are left out.
const OFFSET_HOURS_BY_ZONE = new Map(
  Object.entries({
    '': 0,
    Z: 0,
    UT: 0,
    UTC: 0,
    GMT: 0,
    WET: 0,
    BST: 1,
    WEST: 1,
    CET: 1,
    CEST: 2,
    EET: 2,
    EEST: 3,
    MSK: 3,
    JST: 9,
    AEST: 10,
    AEDT: 11,
    EDT: -4,
    EST: -5,
    CDT: -5,
    CST: -6,
    MDT: -6,
    MST: -7,
    PDT: -7,
    PST: -8,
  }),
);

/**
 * @param {string} text `YYYYMMDDhhmmss` or a prefix of it, then a zone; UTC without one.
 * @returns {number} Epoch milliseconds, or NaN when `text` is not a timestamp.
 */
export function parseXmltvTime(text) {
  const match = text.length <= MAX_TIMESTAMP_LENGTH && TIMESTAMP.exec(text);
  if (!match) {
    return NaN;
  }
  // Indexed, because destructuring runs an iterator and this is a hot path.
  const month = Number(match[2] ?? 1);
  const day = Number(match[3] ?? 1);
  const hour = Number(match[4] ?? 0);
  const minute = Number(match[5] ?? 0);
  const second = Number(match[6] ?? 0);
  const isInRange =
    month >= 1 && month <= 12 && day >= 1 && day <= 31 && hour <= 24;
  if (!isInRange || minute > 59 || second > 60) {
    return NaN;
  }
  const offsetMinutes =
    OFFSET_HOURS_BY_ZONE.get(match[7].toUpperCase()) * 60 +
    (match[8] === '-' ? -1 : 1) *
      (Number(match[9] ?? 0) * 60 + Number(match[10] ?? 0));
  const year = Number(match[1]);
  return Date.UTC(year, month - 1, day, hour, minute - offsetMinutes, second);
}

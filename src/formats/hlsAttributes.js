const ATTRIBUTE = /([:,][ \t]*)([A-Z0-9-]+)=(?:"([^"]*)"|([^,]*))/g;

/**
 * @param {string} tagLine Such as `#EXT-X-KEY:METHOD=AES-128,URI="a.key"`.
 * @returns {Record<string, string>} Values without their quotes.
 */
export function parseAttributes(tagLine) {
  const attributes = {};
  for (const [, , name, quoted, unquoted] of tagLine.matchAll(ATTRIBUTE)) {
    attributes[name] = quoted ?? unquoted.trim();
  }
  return attributes;
}

/**
 * @param {string} tagLine
 * @param {(name: string, value: string) => string | null} formatValue
 *   Returns the new value with any quotes that it needs, or null to keep the attribute.
 * @returns {string}
 */
export function replaceAttributes(tagLine, formatValue) {
  return tagLine.replace(
    ATTRIBUTE,
    (attribute, separator, name, quoted, unquoted) => {
      const newValue = formatValue(name, quoted ?? unquoted.trim());
      return newValue === null ? attribute : `${separator}${name}=${newValue}`;
    },
  );
}

/**
 * @param {string} playlistText
 * @returns {string[]} The trimmed, non-empty lines.
 */
export function splitLines(playlistText) {
  return playlistText
    .split(/[\r\n]+/)
    .map(line => line.trim())
    .filter(Boolean);
}

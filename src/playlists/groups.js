/**
 * Providers list several categories in one `group-title`, separated by `;`.
 *
 * @param {string} group A channel's `group`.
 * @returns {string[]} Its category names; empty for an ungrouped channel.
 */
export function getCategoryNames(group) {
  const names = group.split(';').map(name => name.trim());
  return [...new Set(names.filter(Boolean))];
}

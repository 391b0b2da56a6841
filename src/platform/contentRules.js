// Every WebKit resource type except 'popup', which the pop-up blocker handles.
const RESOURCE_TYPES = [
  'document',
  'font',
  'image',
  'media',
  'raw',
  'script',
  'style-sheet',
  'svg-document',
];

// WebKit's `url-filter` syntax has no alternation, so each host is one rule.
const createUrlFilter = host =>
  `^[^:]+://([^/@]*@)?([^:/@]+\\.)?${host.replaceAll('.', '\\.')}\\.?(:[0-9]+)?/`;

/**
 * Builds the rules of a WKContentRuleList that blocks `hosts` and their
 * subdomains. 'third-party' exempts the main document and its own site.
 *
 * @param {string[]} hosts Lowercase ASCII hostnames.
 * @returns {object[]}
 */
export function createContentRules(hosts) {
  return hosts.map(host => ({
    trigger: {
      'url-filter': createUrlFilter(host),
      'load-type': ['third-party'],
      'resource-type': RESOURCE_TYPES,
    },
    action: {type: 'block'},
  }));
}

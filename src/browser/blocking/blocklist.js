import {parseHttpUrl} from '../../utils/urls.js';
import {BLOCKED_HOSTS} from './blockedHosts.js';

export {BLOCKED_HOSTS};

/**
 * @param {string[]} hosts An entry also matches its subdomains.
 * @returns {(url: string) => boolean} False for a URL that is not HTTP(S).
 */
export function createHostMatcher(hosts) {
  const hostSet = new Set(hosts);
  return function matchesUrl(url) {
    const hostname = parseHttpUrl(url)?.hostname ?? '';
    const labels = hostname.replace(/\.$/, '').split('.');
    return labels.some((_, index) =>
      hostSet.has(labels.slice(index).join('.')),
    );
  };
}

/** Whether the URL's host, or a parent domain, is in `BLOCKED_HOSTS`. */
export const isBlockedUrl = createHostMatcher(BLOCKED_HOSTS);

import {BLOCKED_HOSTS} from '../../src/browser/blocking/blocklist.js';
import {createContentRules} from '../../src/platform/contentRules.js';
import {BLOCKING_CASES, CASE_HOSTS} from './support/blockingCases.js';

// No host in the cases has a public suffix of more than one label.
const getSite = url =>
  url.hostname.replace(/\.$/, '').split('.').slice(-2).join('.');

/** Applies `rules` as WebKit documents them for content blockers. */
function isBlockedByRules(rules, {url, pageUrl, resourceType = 'script'}) {
  const requestUrl = new URL(url);
  const isFirstParty = getSite(requestUrl) === getSite(new URL(pageUrl));
  return rules.some(
    ({trigger, action}) =>
      action.type === 'block' &&
      new RegExp(trigger['url-filter'], 'i').test(requestUrl.href) &&
      trigger['resource-type'].includes(resourceType) &&
      trigger['load-type'].includes(
        isFirstParty ? 'first-party' : 'third-party',
      ),
  );
}

const caseRules = createContentRules(CASE_HOSTS);

test.each(BLOCKING_CASES)('$name: blocked is $isBlocked', request => {
  expect(isBlockedByRules(caseRules, request)).toBe(request.isBlocked);
});

test.each([
  ['document', true],
  ['popup', false],
])('resource type %s: blocked is %s', (resourceType, isBlocked) => {
  const request = {...BLOCKING_CASES[0], resourceType};

  expect(isBlockedByRules(caseRules, request)).toBe(isBlocked);
});

test('the bundled list uses only regular expression syntax that WebKit compiles', () => {
  const filters = createContentRules(BLOCKED_HOSTS).map(
    ({trigger}) => trigger['url-filter'],
  );
  const unsupportedSyntax = /[|{}]|\\[^.]|\(\?|[^ -~]/;

  expect(filters).toHaveLength(BLOCKED_HOSTS.length);
  expect(filters.filter(filter => unsupportedSyntax.test(filter))).toEqual([]);
});

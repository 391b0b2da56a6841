import {execFileSync} from 'node:child_process';
import {BLOCKED_HOSTS} from '../../src/browser/blocking/blocklist.js';
import {BLOCKING_CASES, CASE_HOSTS} from '../native/support/blockingCases.js';
import {compileKotlin} from '../support/kotlin.js';

let jarPath;
let caseResults;

/** @returns {boolean[]} Whether the Kotlin matcher blocks each request. */
function matchRequests(hosts, requests) {
  const output = execFileSync('java', [
    '-cp',
    jarPath,
    'app.beamlet.browserengine.HostBlocklistMainKt',
    hosts.join(','),
    ...requests.flatMap(({url, pageUrl}) => [url, pageUrl]),
  ]);
  return String(output)
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
}

beforeAll(async () => {
  jarPath = await compileKotlin([
    'modules/browser-engine/android/src/main/java/app/beamlet/browserengine/HostBlocklist.kt',
    'test/interop/HostBlocklistMain.kt',
  ]);
  caseResults = matchRequests(CASE_HOSTS, BLOCKING_CASES);
});

test.each(BLOCKING_CASES)('$name: blocked is $isBlocked', request => {
  expect(caseResults[BLOCKING_CASES.indexOf(request)]).toBe(request.isBlocked);
});

test('each host of the bundled list is blocked', () => {
  const requests = BLOCKED_HOSTS.map(host => ({
    url: `https://${host}/a.js`,
    pageUrl: 'https://news.example/',
  }));

  expect(matchRequests(BLOCKED_HOSTS, requests)).toEqual(
    BLOCKED_HOSTS.map(() => true),
  );
});

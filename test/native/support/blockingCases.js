// Shared by the iOS rule list test and the Kotlin host matcher test.

export const CASE_HOSTS = ['ads.example', 'track.cdn.example'];

const NEWS_PAGE = 'https://news.example/story';

export const BLOCKING_CASES = [
  ['a listed host', 'https://ads.example/a.js', true],
  ['a subdomain', 'https://a.b.ads.example/a.js', true],
  ['plain HTTP with a port', 'http://ads.example:8080/a.js', true],
  ['upper case', 'https://ADS.Example/a.js', true],
  ['a trailing dot', 'https://ads.example./a.js', true],
  ['a listed host after a user name', 'https://me:pw@ads.example/a.js', true],
  ['a listed subdomain', 'https://track.cdn.example/p.gif', true],
  ['the parent of a listed host', 'https://cdn.example/v.mp4', false],
  ['a sibling of a listed host', 'https://video.cdn.example/v.mp4', false],
  ['a longer label', 'https://uploads.example/v.mp4', false],
  ['a listed host as a prefix', 'https://ads.example.test/v.mp4', false],
  ['another character for the dot', 'https://ads-example/v.mp4', false],
  ['a listed host in the path', 'https://tv.test/x.ads.example/v.mp4', false],
  [
    'a listed URL in the query',
    'https://tv.test/?u=http://ads.example/',
    false,
  ],
  ['a listed host as a user name', 'https://ads.example:1@tv.test/', false],
  ['an IP address', 'http://192.0.2.1/v.mp4', false],
  ['the page itself', 'https://ads.example/', false, 'https://ads.example/'],
  [
    "the page's own site",
    'https://track.cdn.example/p.gif',
    false,
    'https://www.cdn.example/',
  ],
  [
    'another listed site on a listed page',
    'https://track.cdn.example/p.gif',
    true,
    'https://ads.example/',
  ],
].map(([name, url, isBlocked, pageUrl = NEWS_PAGE]) => ({
  name,
  url,
  isBlocked,
  pageUrl,
}));

import fc from 'fast-check';
import {URL as PhoneUrl} from 'whatwg-url-minimum';
import {createTestBrowser} from '../../test/support/createTestBrowser.js';
import {createSearchUrl, parseAddress} from './address.js';

test.each([
  ['films.example', 'https://films.example/'],
  ['  Films.Example/Watch?v=1  ', 'https://films.example/Watch?v=1'],
  ['HTTP://films.example', 'http://films.example/'],
  ['https://films.example/my film.mp4', 'https://films.example/my%20film.mp4'],
  ['films.example:443/a', 'https://films.example/a'],
  ['films.example:8080', 'http://films.example:8080/'],
  ['bücher.example', 'https://xn--bcher-kva.example/'],
  ['192.168.1.20:8096/web', 'http://192.168.1.20:8096/web'],
  ['[::1]:8080', 'http://[::1]:8080/'],
  ['localhost', 'http://localhost/'],
  ['nas.local/films', 'http://nas.local/films'],
  ['nas:5000', 'http://nas:5000/'],
])('parses %j as the address %s', (text, expectedUrl) => {
  expect(parseAddress(text)).toBe(expectedUrl);
});

test.each([
  '',
  'fjords',
  'northern fjords',
  'what is films.example',
  '3.14',
  '10:30',
  '999.1.1.1',
  'viewer@films.example',
  'site:films.example',
  'javascript:alert(1)',
  'file:///sdcard/a.mp4',
  'https://',
])('treats %j as search text', text => {
  expect(parseAddress(text)).toBeNull();
});

describe("with Expo's URL class, which leaves a host in Unicode", () => {
  const NodeUrl = URL;
  beforeEach(() => {
    globalThis.URL = PhoneUrl;
  });
  afterEach(() => {
    globalThis.URL = NodeUrl;
  });

  test.each([
    'https://münchen.example/ä?x=ü',
    'https://MÜNCHEN.example:8443/',
    'https://mu\u0308nchen.example/',
    'https://例え。テスト/',
    'https://ｆｉｌｍｓ.example/',
  ])('%s parses to the URL that a web view reports', text => {
    expect(parseAddress(text)).toBe(new NodeUrl(text).href);
  });

  test('a shared link opens at its Punycode host', async () => {
    const app = await createTestBrowser();

    await app.browser.openPage('https://münchen.example/');

    expect(app.getTabUrls()).toContain('https://xn--mnchen-3ya.example/');
  });
});

test('searches with the chosen engine', () => {
  expect(createSearchUrl(' dunes & fjords ', 'bing')).toBe(
    'https://www.bing.com/search?q=dunes+%26+fjords',
  );
});

test('accepts search text that ends in half an emoji', () => {
  expect(createSearchUrl('a\ud83d', 'bing')).toMatch(/q=a%EF%BF%BD$/);
});

test('any text parses to an HTTP(S) URL or to null', () => {
  const text = fc.oneof(fc.string({unit: 'binary'}), fc.domain(), fc.webUrl());
  fc.assert(
    fc.property(text, value =>
      /^https?:\/\//.test(parseAddress(value) ?? 'https://'),
    ),
    {seed: 1},
  );
});

test('any search text reaches the engine unchanged', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => {
      const url = new URL(createSearchUrl(text, 'duckduckgo'));
      return url.searchParams.get('q') === text.trim();
    }),
    {seed: 1},
  );
});

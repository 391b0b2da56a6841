import {BLOCKED_HOSTS, isBlockedUrl} from './blocklist.js';

test.each([
  'https://doubleclick.net/ad.js',
  'https://securepubads.g.doubleclick.net/tag',
  'http://DoubleClick.net.:8080/ad.js',
  'https://serve.popcash.net/show.js',
])('blocks %s', url => {
  expect(isBlockedUrl(url)).toBe(true);
});

test.each([
  'https://notdoubleclick.net/',
  'https://doubleclick.net.films.example/',
  'https://films.example/?from=doubleclick.net',
  'https://doubleclick.net@films.example/',
  'about:blank',
  'not a URL',
])('allows %s, which only resembles a listed host', url => {
  expect(isBlockedUrl(url)).toBe(false);
});

test.each([
  'cdn.jwplayer.com',
  'ssl.p.jwpcdn.com',
  'videos-cloudfront.jwpsrv.com',
  'players.brightcove.net',
  'player.vimeo.com',
  'vod.akamaized.net',
  'd111111abcdef8.cloudfront.net',
  'devstreaming-cdn.apple.com',
  's.yimg.com',
  'dms.licdn.com',
])('allows the video host %s', host => {
  expect(isBlockedUrl(`https://${host}/video.m3u8`)).toBe(false);
});

test('lists only lowercase host names, as the native matchers require', () => {
  const hostPattern = /^[a-z\d-]+(\.[a-z\d-]+)+$/;

  expect(BLOCKED_HOSTS.filter(host => !hostPattern.test(host))).toEqual([]);
});

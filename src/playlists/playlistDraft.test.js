import {parsePlaylistForm} from './playlistDraft.js';

const parseUrl = (url, playlist) =>
  parsePlaylistForm({name: '', url, file: null, epgUrl: ''}, playlist);

test.each([
  [' https://tv.example/a.m3u\n', 'https://tv.example/a.m3u'],
  ['tv.example:8080/get.php?u=1', 'http://tv.example:8080/get.php?u=1'],
])('reads the address %j', (text, url) => {
  expect(parseUrl(text).draft.source).toEqual({url});
});

test.each(['', 'channels', 'my channels.m3u', 'ftp://tv.example/a.m3u'])(
  'rejects the address %j',
  text => {
    expect(parseUrl(text).errors).toEqual({url: expect.any(String)});
  },
);

test('an unchanged address keeps the source', () => {
  const sourceUri = 'https://tv.example/a.m3u';

  expect(parseUrl(sourceUri, {sourceUri}).draft.source).toBeNull();
});

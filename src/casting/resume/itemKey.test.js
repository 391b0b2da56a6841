import fc from 'fast-check';
import {createCastItem} from '../castItem.js';
import {getItemKey} from './itemKey.js';

const getKey = (uri, fields) =>
  getItemKey(createCastItem({source: 'web', title: 'Video', uri, ...fields}));

test.each([
  ['/a.mp4?token=1&expires=1700000000', '/a.mp4?token=2&expires=1700009999'],
  [
    '/a.mp4?id=1&Signature=x&Policy=p&Key-Pair-Id=k',
    '/a.mp4?id=1&Signature=y&Policy=q&Key-Pair-Id=k',
  ],
  [
    '/a.mp4?X-Amz-Date=20260101T0&X-Amz-Signature=x',
    '/a.mp4?X-Amz-Date=20260102T0&X-Amz-Signature=y',
  ],
  ['/a.mp4?st=x&e=1700000000', '/a.mp4?st=y&e=1700009999'],
  ['/a.m3u8?hdnts=exp=1~hmac=x', '/a.m3u8?hdnts=exp=2~hmac=y'],
  ['/exp=1~acl=a~hmac=x/film/a.m3u8', '/exp=2~acl=a~hmac=y/film/a.m3u8'],
  ['/a.mp4?id=1&lang=en', '/a.mp4?lang=en&id=1#t=20'],
])('%s and %s are the same video', (firstPath, secondPath) => {
  expect(getKey(`https://cdn.test${firstPath}`)).toBe(
    getKey(`https://cdn.test${secondPath}`),
  );
});

test.each([
  ['/play?id=1', '/play?id=2'],
  ['/play?id=1&token=x', '/play?id=2&token=x'],
  ['/play?s=1&e=1', '/play?s=1&e=2'],
  ['/play?id=1700000000', '/play?id=1700000001'],
  ['/A.mp4', '/a.mp4'],
  ['/play?a=1%26b%3D2', '/play?a=1&b=2'],
])('%s and %s are different videos', (firstPath, secondPath) => {
  expect(getKey(`https://cdn.test${firstPath}`)).not.toBe(
    getKey(`https://cdn.test${secondPath}`),
  );
});

test('the page tells videos apart when only a token names them', () => {
  const keys = [
    ['x', 'one'],
    ['y', 'one'],
    ['z', 'two'],
  ].map(([token, page]) =>
    getKey(`https://cdn.test/stream.php?token=${token}`, {
      pageUrl: `https://site.test/${page}`,
    }),
  );
  expect(keys[1]).toBe(keys[0]);
  expect(keys[2]).not.toBe(keys[0]);
});

test('a library video keeps its key when its URI changes', () => {
  expect(getKey('file:///old/a.mp4', {assetId: '7'})).toBe(
    getKey('file:///new/a.mp4', {assetId: '7'}),
  );
});

test('a signature never changes the key of any URL', () => {
  fc.assert(
    fc.property(
      fc.webUrl({withQueryParameters: true}),
      fc.string(),
      (url, signature) => {
        const signedUrl = new URL(url);
        signedUrl.searchParams.append('signature', signature);
        return getKey(signedUrl.href) === getKey(url);
      },
    ),
    {seed: 3},
  );
});

import fc from 'fast-check';
import {createDetectionFixture} from '../../../test/detection/createDetectionFixture.js';
import {parseMessage} from './parseMessage.js';
import {
  MAX_MESSAGE_LENGTH,
  MAX_TITLE_LENGTH,
  SOURCE_KINDS,
} from './protocol.js';

const PROPERTY_OPTIONS = {seed: 4, numRuns: 300};
const CLIP_URL = 'https://cdn.example/clip.mp4';

const anyValue = fc.jsonValue({maxDepth: 1});
const mostly = arbitrary =>
  fc.oneof({arbitrary, weight: 4}, {arbitrary: anyValue, weight: 1});
const anyText = mostly(
  fc.oneof(
    fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
    fc.constant('a\r\nCookie: b'),
  ),
);
const anyNumber = mostly(fc.double());
const anyId = mostly(fc.constantFrom('a', 'b', '__proto__'));
const anyUrl = mostly(
  fc.oneof(
    fc.webUrl({withQueryParameters: true, withFragments: true}),
    fc.string({unit: 'binary'}).map(name => `https://cdn.example/${name}%.mp4`),
    fc.constantFrom(
      CLIP_URL,
      'javascript:void 0',
      'file:///clip.mp4',
      'blob:null/1',
      '/clip.mp4',
    ),
  ),
);
const anyReport = fc.record(
  {
    url: anyUrl,
    source: mostly(fc.constantFrom(...SOURCE_KINDS)),
    format: mostly(fc.constantFrom('hls', 'mp4', 'constructor')),
    groupId: anyId,
    playerId: anyId,
    childKeys: mostly(fc.array(anyText, {maxLength: 2})),
    title: anyText,
    posterUrl: anyUrl,
    height: anyNumber,
    durationSec: anyNumber,
    isLive: mostly(fc.boolean()),
    subtitleTracks: mostly(
      fc.array(mostly(fc.record({url: anyUrl, label: anyText})), {
        maxLength: 2,
      }),
    ),
  },
  {requiredKeys: ['url', 'source']},
);
const anyMessage = fc.oneof(
  fc.record({
    type: fc.constant('mediaFound'),
    frameUrl: anyUrl,
    userAgent: anyText,
    media: mostly(fc.array(mostly(anyReport), {maxLength: 4})),
  }),
  fc.record({
    type: fc.constant('page'),
    pageId: anyId,
    pageUrl: anyUrl,
    title: anyText,
    imageUrl: anyUrl,
  }),
  fc.record({
    type: fc.constant('mediaExcluded'),
    urlKeys: mostly(fc.array(anyText, {maxLength: 2})),
  }),
  anyValue,
);

function expectRowsAfterAnyMessages(expectRow) {
  const property = fc.property(
    fc.array(anyMessage, {maxLength: 6}),
    messages => {
      const tab = createDetectionFixture();
      for (const message of messages) {
        tab.postMessage(message);
        tab.getRows().forEach(expectRow);
      }
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('after any messages, a row has', () => {
  test('only HTTP(S) URLs, or a blob: that cannot be cast', () => {
    expectRowsAfterAnyMessages(
      ({mediaUrl, isProtected, thumbnailUrl, subtitleTracks}) => {
        expect(mediaUrl).toMatch(isProtected ? /^(https?|blob):/ : /^https?:/);
        [thumbnailUrl, ...subtitleTracks.map(({url}) => url)]
          .filter(url => url !== null)
          .forEach(url => expect(url).toMatch(/^https?:/));
      },
    );
  });

  test('headers of printable ASCII', () => {
    expectRowsAfterAnyMessages(({headers}) =>
      expect(Object.values(headers).join()).toMatch(/^[ -~]*$/),
    );
  });

  test('a short, one-line title', () => {
    expectRowsAfterAnyMessages(({title}) => {
      expect(title).toMatch(/^\P{Cc}+$/u);
      expect(title.length).toBeLessThan(MAX_TITLE_LENGTH + 10);
    });
  });

  test('positive, finite numbers or null', () => {
    expectRowsAfterAnyMessages(({height, durationSec}) =>
      expect(
        [height, durationSec].filter(
          value => value !== null && !(Number.isFinite(value) && value > 0),
        ),
      ).toEqual([]),
    );
  });
});

test('data that is not a detection message is ignored', () => {
  const property = fc.property(
    fc.oneof(fc.anything(), fc.json()),
    data => parseMessage(data) === null,
  );

  fc.assert(property, PROPERTY_OPTIONS);
});

test('an oversized message is ignored', () => {
  const message = {
    type: 'mediaFound',
    media: [],
    padding: 'x'.repeat(MAX_MESSAGE_LENGTH),
  };

  expect(parseMessage(JSON.stringify(message))).toBeNull();
});

test('an invalid field does not hide its video', () => {
  const media = [
    {url: CLIP_URL, source: 'element', posterUrl: 'file:///a.jpg', height: -1},
  ];

  expect(
    parseMessage(JSON.stringify({type: 'mediaFound', media})).media,
  ).toEqual([{url: CLIP_URL, source: 'element'}]);
});

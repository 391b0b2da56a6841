import fc from 'fast-check';
import {mergeMediaSession, toStatusChanges} from './castMediaStatus.js';

const playingSession = mergeMediaSession(null, {
  mediaSessionId: 3,
  currentItemId: 1,
  playerState: 'PLAYING',
  playbackRate: 1.5,
  media: {contentId: 'http://site.test/a.mp4', duration: 40},
});

test('an interrupted entry that names the next load describes that load', () => {
  const media = {contentId: 'http://site.test/b.mp4'};
  const session = mergeMediaSession(playingSession, {
    mediaSessionId: 3,
    playerState: 'IDLE',
    idleReason: 'INTERRUPTED',
    extendedStatus: {playerState: 'LOADING', mediaSessionId: 4, media},
  });
  expect(session).toMatchObject({id: 4, state: 'loading'});
  expect(session.media).toEqual(media);
});

test("a new queue item does not inherit the previous item's media", () => {
  const entry = {mediaSessionId: 3, currentItemId: 2, playerState: 'PLAYING'};
  expect(mergeMediaSession(playingSession, entry).media).toBeNull();
});

test('a rate of 0 while paused keeps the chosen rate', () => {
  const entry = {mediaSessionId: 3, playerState: 'PAUSED', playbackRate: 0};
  expect(mergeMediaSession(playingSession, entry).rate).toBe(1.5);
});

test('a receiver without the rate command reports so', () => {
  const entry = {mediaSessionId: 3, supportedMediaCommands: 15};
  expect(mergeMediaSession(playingSession, entry).isRateSupported).toBe(false);
});

test('fields of any type give a usable status', () => {
  const createFields = names =>
    Object.fromEntries(names.map(name => [name, fc.jsonValue({maxDepth: 2})]));
  const mediaFields = ['contentId', 'duration', 'metadata', 'tracks'];
  const entryArbitrary = fc.record({
    mediaSessionId: fc.constant(3),
    playerState: fc.constantFrom('IDLE', 'PLAYING', 'constructor', 7),
    media: fc.record(createFields(mediaFields)),
    ...createFields(['currentTime', 'playbackRate', 'activeTrackIds']),
  });
  fc.assert(
    fc.property(entryArbitrary, entry => {
      const changes = toStatusChanges(mergeMediaSession(playingSession, entry));
      expect(['idle', 'playing']).toContain(changes.state);
      expect(changes.positionSec ?? 0).toBeGreaterThanOrEqual(0);
      expect(changes.durationSec ?? 1).toBeGreaterThan(0);
      expect(changes.rate).toBeGreaterThan(0);
      expect(typeof changes.media.url).toBe('string');
    }),
    {seed: 8009, numRuns: 300},
  );
});

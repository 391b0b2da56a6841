import {followLivePlaylist} from './followLivePlaylist.js';

const createWindow = (firstSequence, isLive = true) => ({
  isLive,
  targetDurationSec: 4,
  segments: [0, 1, 2, 3, 4].map(index => ({sequence: firstSequence + index})),
});

/** Each load takes the next version; the last one repeats. */
function followVersions(versions, signal = new AbortController().signal) {
  return followLivePlaylist(async () => {
    const version = versions.length > 1 ? versions.shift() : versions[0];
    if (version instanceof Error) {
      throw version;
    }
    return version;
  }, signal);
}

async function readSequences(versions) {
  const readNextSegment = followVersions(versions);
  async function readAll() {
    const segment = await readNextSegment();
    return segment ? [segment.sequence, ...(await readAll())] : [];
  }
  const [sequences] = await Promise.all([readAll(), jest.runAllTimersAsync()]);
  return sequences;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reads each segment once, from three before the live edge', async () => {
  expect(
    await readSequences([
      createWindow(10),
      createWindow(10),
      createWindow(12, false),
    ]),
  ).toEqual([12, 13, 14, 15, 16]);
});

test('a stale copy of the playlist repeats nothing', async () => {
  expect(
    await readSequences([
      createWindow(10),
      createWindow(8),
      createWindow(11, false),
    ]),
  ).toEqual([12, 13, 14, 15]);
});

test('a restarted sequence continues at its live edge', async () => {
  expect(
    await readSequences([createWindow(500), createWindow(0, false)]),
  ).toEqual([502, 503, 504, 2, 3, 4]);
});

test('a failed reload is retried', async () => {
  expect(
    await readSequences([createWindow(0), new Error(), createWindow(1, false)]),
  ).toEqual([2, 3, 4, 5]);
});

test('a playlist that stops growing ends in an error', async () => {
  await expect(readSequences([createWindow(0)])).rejects.toMatchObject({
    code: 'streamUnreachable',
  });
});

test('an abort ends the wait for a segment', async () => {
  const controller = new AbortController();
  const emptyPlaylist = {...createWindow(0), segments: []};
  const segment = followVersions([emptyPlaylist], controller.signal)();
  await jest.advanceTimersByTimeAsync(100);
  controller.abort();

  expect(await segment).toBeNull();
});

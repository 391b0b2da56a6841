import {createPlaylistFixture} from '../../../test/support/playlists/createPlaylistFixture.js';
import {
  answerPrompt,
  PIN,
  setPin,
} from '../../../test/support/playlists/pinPrompt.js';
import {selectChannels} from '../channelIndex.js';
import {createChannelItem} from '../createChannels.js';

let app;
beforeEach(async () => {
  app = await createPlaylistFixture();
});
afterEach(() => app.close());

afterEach(() => jest.restoreAllMocks());

const WRONG_PIN = '1111';
const CHANNELS = [
  {name: 'Coast', group: 'News'},
  {name: 'Late', group: 'Films;Night'},
];

const submitPins = (action, ...pins) =>
  answerPrompt(app.parentalLock, action, ...pins);
const unlockWith = (...pins) =>
  submitPins(app.parentalLock.requestUnlock(), ...pins);
const createWrongPins = count => Array(count).fill(WRONG_PIN);

async function addLockedPlaylist(target = {}) {
  const playlistId = await app.addChannels(CHANNELS);
  await setPin(app.parentalLock);
  await app.parentalLock.setLock({playlistId, ...target}, true);
  return playlistId;
}

async function listLockedNames(playlistId) {
  return (await app.listChannels(playlistId))
    .map(channel => createChannelItem(playlistId, channel))
    .filter(app.parentalLock.isItemLocked)
    .map(({title}) => title);
}

describe('the PIN', () => {
  test('is stored as a hash with a fresh salt', async () => {
    const readRecord = () => app.storage.readRecord('parentalPin');
    await setPin(app.parentalLock);
    const first = await readRecord();
    await submitPins(app.parentalLock.setPin(), PIN, PIN, PIN);

    expect(first.hash).toMatch(/^[\da-f]{64}$/);
    expect((await readRecord()).hash).not.toBe(first.hash);
  });

  test('is not set when its repetition differs', async () => {
    await submitPins(app.parentalLock.setPin(), PIN, WRONG_PIN);

    expect(app.parentalLock.store.getState().hasPin).toBe(false);
  });

  test('can be changed', async () => {
    await setPin(app.parentalLock);
    await submitPins(app.parentalLock.setPin(), PIN, '1357', '1357');

    expect(await unlockWith(PIN)).toBe(false);
    expect(await unlockWith('1357')).toBe(true);
  });

  test.each(['setPin', 'removePin'])(
    'is needed for %s even while unlocked',
    async actionName => {
      await setPin(app.parentalLock);
      await unlockWith(PIN);

      const action = app.parentalLock[actionName]();
      expect(await submitPins(action, WRONG_PIN, WRONG_PIN)).toBe(false);
    },
  );

  test('takes its locks with it when removed', async () => {
    const id = await addLockedPlaylist();
    await submitPins(app.parentalLock.removePin(), PIN);
    await setPin(app.parentalLock);

    expect(await listLockedNames(id)).toEqual([]);
  });
});

describe('the lockout', () => {
  beforeEach(() => setPin(app.parentalLock));

  test.each([
    [4, true],
    [5, false],
  ])('after %i wrong attempts, unlocking gives %s', async (count, expected) => {
    expect(await unlockWith(...createWrongPins(count), PIN)).toBe(expected);
  });

  test('counts attempts across restarts', async () => {
    await unlockWith(...createWrongPins(4));
    await app.restartApp();

    expect(await unlockWith(WRONG_PIN, PIN)).toBe(false);
  });

  test.each([
    [59_000, false],
    [60_000, true],
  ])(
    '%i ms and a restart later, unlocking gives %s',
    async (delayMs, expected) => {
      const startMs = Date.now();
      const clock = jest.spyOn(Date, 'now').mockReturnValue(startMs);
      await unlockWith(...createWrongPins(5));
      await app.restartApp();
      clock.mockReturnValue(startMs + delayMs);

      expect(await unlockWith(PIN)).toBe(expected);
    },
  );
});

describe('locks', () => {
  test.each([
    ['a playlist', {}, ['Coast', 'Late']],
    ['a category', {category: 'Night'}, ['Late']],
    ['a channel', {channelId: 'Coast#1'}, ['Coast']],
  ])('on %s hold after a restart', async (_, target, expectedNames) => {
    const id = await addLockedPlaylist(target);
    await app.restartApp();

    expect(await listLockedNames(id)).toEqual(expectedNames);
  });

  test('open with the PIN and close when the app leaves the screen', async () => {
    const id = await addLockedPlaylist({category: 'Night'});
    await unlockWith(PIN);
    expect(await listLockedNames(id)).toEqual([]);

    app.platform.appState.setState('background', true);

    expect(await listLockedNames(id)).toEqual(['Late']);
  });

  test('take effect at once while unlocked', async () => {
    const playlistId = await app.addChannels(CHANNELS);
    await setPin(app.parentalLock);
    await unlockWith(PIN);
    await app.parentalLock.setLock({playlistId, category: 'News'}, true);

    expect(await listLockedNames(playlistId)).toEqual(['Coast']);
  });

  test('are not removed without the PIN', async () => {
    const playlistId = await addLockedPlaylist();
    await submitPins(app.parentalLock.setLock({playlistId}, false));

    expect(await listLockedNames(playlistId)).toHaveLength(2);
  });

  test('are not avoided by adding the playlist again', async () => {
    await addLockedPlaylist({category: 'Night'});
    await submitPins(app.addUrl(app.servePlaylist(CHANNELS)));

    expect(app.getPlaylists()).toHaveLength(1);
  });

  test.each([
    [
      'reorders and changes tokens',
      {channelId: 'Late#1'},
      {name: 'Late', url: 'http://127.0.0.1/?t=2'},
    ],
    [
      'renames the channel',
      {channelId: 'Late#1'},
      {name: 'Later', url: 'http://127.0.0.1/Late.m3u8'},
    ],
    [
      'renames the category',
      {category: 'Night'},
      {name: 'Late', group: 'After dark'},
    ],
    ['moves the channel', {category: 'Night'}, {name: 'Late', group: 'News'}],
  ])('survive a refresh that %s', async (_, target, channel) => {
    const id = await addLockedPlaylist(target);
    app.servePlaylist([channel, CHANNELS[0]]);
    await app.library.refreshPlaylist(id);
    await app.restartApp();

    expect(await listLockedNames(id)).toEqual([channel.name]);
  });

  test('on a category cover an item queued before its channel moved there', async () => {
    const playlistId = await app.addChannels([{name: 'Late', group: 'Films'}]);
    const [channel] = await app.listChannels(playlistId);
    app.servePlaylist([{name: 'Late', group: 'Night'}]);
    await app.library.refreshPlaylist(playlistId);
    await setPin(app.parentalLock);
    await app.parentalLock.setLock({playlistId, category: 'Night'}, true);
    await app.restartApp();

    const item = createChannelItem(playlistId, channel);
    expect(app.parentalLock.isItemLocked(item)).toBe(true);
  });

  describe.each([{channelId: 'Late#1'}, {category: 'Night'}])(
    'on %j cover a second entry for the same stream',
    target => {
      let playlistId;
      beforeEach(async () => {
        playlistId = await app.addChannels([
          ...CHANNELS,
          {name: 'Late HD', group: 'Top', url: 'http://127.0.0.1/Late.m3u8'},
        ]);
        await setPin(app.parentalLock);
        await app.parentalLock.setLock({playlistId, ...target}, true);
      });

      test('when it is cast', async () => {
        expect(await listLockedNames(playlistId)).toEqual(['Late', 'Late HD']);
      });

      test('in a search', async () => {
        const index = await app.channels.loadIndex(playlistId);
        const locks = app.parentalLock.getEnforcedLocks(playlistId);

        expect(selectChannels(index, {query: 'late'}, {locks})).toEqual([]);
      });

      test('until the lock is removed', async () => {
        await submitPins(
          app.parentalLock.setLock({playlistId, ...target}, false),
          PIN,
        );
        app.parentalLock.endUnlock();

        expect(await listLockedNames(playlistId)).toEqual([]);
      });
    },
  );

  test('on a category can be removed', async () => {
    const playlistId = await addLockedPlaylist({category: 'Night'});
    const target = {playlistId, category: 'Night'};
    await submitPins(app.parentalLock.setLock(target, false), PIN);
    await app.restartApp();

    expect(await listLockedNames(playlistId)).toEqual([]);
  });

  test('return with a channel that one refresh lacked', async () => {
    const id = await addLockedPlaylist({channelId: 'Late#1'});
    for (const channels of [[CHANNELS[0]], CHANNELS]) {
      app.servePlaylist(channels);
      await app.library.refreshPlaylist(id);
    }

    expect(await listLockedNames(id)).toEqual(['Late']);
  });
});

describe('an unreadable record', () => {
  async function damageRecord(name) {
    await app.storage.flushWrites();
    app.keyValueStore.rows.set(`beamlet:${name}`, 'damaged');
    await app.restartApp();
  }

  test('of locks makes every channel locked', async () => {
    const id = await addLockedPlaylist({category: 'Night'});
    await damageRecord('parentalLocks');

    expect(await listLockedNames(id)).toEqual(['Coast', 'Late']);
  });

  test('of the PIN keeps the locks and accepts no PIN', async () => {
    const id = await addLockedPlaylist({category: 'Night'});
    await damageRecord('parentalPin');

    expect(await submitPins(app.parentalLock.setPin(), PIN, PIN, PIN)).toBe(
      false,
    );
    expect(await listLockedNames(id)).toEqual(['Late']);
  });
});

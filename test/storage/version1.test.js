// The fixture is the storage of release 1.0.0. It must never be edited: every
// later release opens it whole.
import {readFileSync} from 'node:fs';
import {
  FAKE_RECEIVER_INFO,
  createFakeReceiver,
} from '../../dev/fakes/fakeReceiver.js';
import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createServices} from '../../src/createServices.js';
import {createTestPlatform} from '../support/createTestPlatform.js';
import {PIN, answerPrompt} from '../support/playlists/pinPrompt.js';

const ROWS = JSON.parse(
  readFileSync('test/fixtures/storage/version1.json', 'utf8'),
);
const SAVED_AT_MS = Date.parse('2027-01-10T02:30:41Z');

let platform;
let services;

const getTitles = entries => entries.map(entry => entry.title);
const getPlaylist = () => services.playlists.store.getState().playlists[0];

beforeEach(async () => {
  jest.useFakeTimers({now: SAVED_AT_MS, advanceTimers: true});
  platform = createTestPlatform({
    castReceiver: createFakeReceiver({delayMs: 0}),
    keyValueStore: createMemoryKeyValueStore(ROWS),
  });
  jest.spyOn(platform.keyValueStore, 'getItem');
  jest.spyOn(platform.castReceiver, 'connect');
  services = createServices(platform);
  await services.ready;
});

afterEach(() => {
  const {unreadableNames} = services.storage.store.getState();
  services.dispose();
  platform.castReceiver.dispose();
  platform.files.removeAllFiles();
  jest.useRealTimers();
  expect(unreadableNames).toEqual([]);
});

test('start-up reads no history, channels or guide', () => {
  const readKeys = platform.keyValueStore.getItem.mock.calls.flat();
  expect(readKeys.filter(key => /history|playlistPage:/.test(key))).toEqual([]);
});

test('opens the settings', () => {
  expect(services.settings.store.getState()).toMatchObject({
    adBlock: false,
    theme: 'dark',
    searchEngine: 'brave',
    slideshowSec: 8,
  });
});

test('opens the tabs', () => {
  expect(services.browser.tabs.getActiveTab()).toMatchObject({
    url: 'https://films.example/ridge',
    desktopMode: true,
  });
});

test('opens the bookmarks', () => {
  const {bookmarks} = services.browser.bookmarks.store.getState();
  expect(getTitles(bookmarks)).toEqual(['Films']);
});

test('opens the history', async () => {
  const {history} = services.browser;
  await history.loadEntries();
  expect(getTitles(history.store.getState().entries)).toEqual([
    'Above the Ridge',
    'Harbour camera',
  ]);
});

test('opens the queue', () => {
  expect(services.casting.queue.store.getState()).toMatchObject({
    items: [{title: 'Dune Walk'}, {title: 'Northern Fjords'}],
    repeatMode: 'all',
  });
});

test('opens the saved TVs', () => {
  expect(services.casting.devices.store.getState()).toMatchObject({
    lastUsedId: FAKE_RECEIVER_INFO.id,
    receivers: [{friendlyName: 'Living Room TV'}],
  });
});

test('tries to rejoin the saved session', () => {
  expect(platform.castReceiver.connect).toHaveBeenCalledWith(
    FAKE_RECEIVER_INFO.id,
    expect.objectContaining({isJoinOnly: true}),
  );
});

test('resumes the saved video with its subtitle file and style', async () => {
  const {session, resumePoints, tracks} = services.casting;
  const [point] = resumePoints.store.getState().points;
  await session.connect(FAKE_RECEIVER_INFO);

  await resumePoints.resumeItem(point.itemKey);

  const {startSec} = platform.castReceiver.getLoadedMedia().options;
  expect(Math.abs(startSec - 241)).toBeLessThan(2);
  expect(tracks.store.getState()).toMatchObject({
    subtitlePreviewText: 'Dusk falls.',
    subtitleStyle: {offsetSec: 1.5, sizePct: 150},
  });
});

test('opens the channels with their favourite', async () => {
  const {id, favoriteIds} = getPlaylist();
  const index = await services.playlists.channels.loadIndex(id);
  expect(index.channels).toHaveLength(450);
  expect(index.channelById.get(favoriteIds[0]).name).toBe('City Kids 1 HD');
});

test('opens the guide', async () => {
  const {guides} = services.playlists;
  await guides.loadGuide(getPlaylist().id);
  const {guide} = guides.store.getState().stateByPlaylistId[getPlaylist().id];
  expect([...guide.values()].flat()).toHaveLength(6);
});

test('opens the category lock', () => {
  const {parentalLock} = services.playlists;
  expect(parentalLock.getEnforcedLocks(getPlaylist().id).categories).toEqual([
    'Wild 2',
  ]);
});

test('accepts the saved PIN', async () => {
  const {parentalLock} = services.playlists;
  const unlock = parentalLock.requestUnlock();
  expect(await answerPrompt(parentalLock, unlock, PIN)).toBe(true);
});

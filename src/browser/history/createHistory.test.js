import {createMemoryKeyValueStore} from '../../../dev/fakes/memoryKeyValueStore.js';
import {createTestBrowser} from '../../../test/support/createTestBrowser.js';
import {MAX_HISTORY_ENTRY_COUNT} from './createHistory.js';
import {createHistoryBuckets} from './historyBuckets.js';

const getUrl = name => `https://films.example/${name}`;

async function readTitles({browser}) {
  await browser.history.loadEntries();
  return browser.history.store.getState().entries.map(entry => entry.title);
}

let app;
let nowMs;

async function visitPages(...titles) {
  for (const title of titles) {
    nowMs += 1000;
    await app.browser.history.recordVisit({url: getUrl(title), title});
  }
}

async function fillHistory() {
  const buckets = createHistoryBuckets(app.storage);
  for (let index = 0; index < MAX_HISTORY_ENTRY_COUNT; index += 1) {
    const title = String(index);
    buckets.putEntry({id: title, url: getUrl(title), title, visitedAt: index});
  }
  app = await app.restartApp();
}

beforeEach(async () => {
  nowMs = 1_000_000;
  jest.spyOn(Date, 'now').mockImplementation(() => nowMs);
  app = await createTestBrowser();
});
afterEach(() => jest.restoreAllMocks());

test('entries are newest first after a restart', async () => {
  await visitPages('a', 'b', 'c');

  expect(await readTitles(await app.restartApp())).toEqual(['c', 'b', 'a']);
});

test('a second visit moves the entry to the top', async () => {
  await visitPages('a', 'b', 'a');

  expect(await readTitles(await app.restartApp())).toEqual(['a', 'b']);
});

test('a visit before history is loaded keeps the stored entries', async () => {
  await fillHistory();

  await visitPages('new');

  const titles = await readTitles(await app.restartApp());
  expect(titles.slice(0, 2)).toEqual(['new', '9999']);
});

test('a full history drops only its oldest entry', async () => {
  await fillHistory();

  await visitPages('new');

  const titles = await readTitles(await app.restartApp());
  expect(titles).toHaveLength(10_000);
  expect(titles.at(-1)).toBe('1');
});

test('a visit rewrites under a tenth of a full history', async () => {
  await fillHistory();
  const {keyValueStore} = app.platform;
  const storedLength = [...keyValueStore.rows.values()].join('').length;
  const setItem = jest.spyOn(keyValueStore, 'setItem');

  await visitPages('new');
  await app.storage.flushWrites();

  const writtenLength = setItem.mock.calls.flat().join('').length;
  expect(writtenLength).toBeGreaterThan(0);
  expect(writtenLength).toBeLessThan(storedLength / 10);
});

test('start-up reads no history', async () => {
  const keyValueStore = createMemoryKeyValueStore();
  const getItem = jest.spyOn(keyValueStore, 'getItem');

  await createTestBrowser({keyValueStore});

  expect(getItem.mock.calls.flat()).toEqual([
    'beamlet:tabs',
    'beamlet:bookmarks',
  ]);
});

test('a removed entry stays removed after a restart', async () => {
  await visitPages('a', 'b');

  app.browser.history.removeEntry(getUrl('a'));

  expect(await readTitles(await app.restartApp())).toEqual(['b']);
});

test('Undo restores a removed entry at its time', async () => {
  await visitPages('a', 'b', 'c');
  app.browser.history.removeEntry(getUrl('b'));

  app.shownNotices.at(-1).action.onPress();

  expect(await readTitles(app)).toEqual(['c', 'b', 'a']);
});

test('clearing leaves no URL in storage', async () => {
  await visitPages('a', 'b');
  app = await app.restartApp();

  await app.browser.clearHistory();

  const storedText = [...app.platform.keyValueStore.rows.values()].join();
  expect(storedText).not.toContain('films.example');
});

test('an unreadable record hides only its own entries', async () => {
  await visitPages('a', 'b');
  await app.storage.flushWrites();
  const {rows} = app.platform.keyValueStore;
  const [key] = [...rows].find(([, value]) => value.includes(getUrl('a')));
  rows.set(key, '{');

  expect(await readTitles(await app.restartApp())).toEqual(['b']);
});

test('a URL over the length limit is not recorded', async () => {
  await visitPages('a'.repeat(5000));

  expect(await readTitles(app)).toEqual([]);
});

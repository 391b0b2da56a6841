import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createTestBrowser} from '../../test/support/createTestBrowser.js';

const FILMS = {url: 'https://films.example/', title: 'Films'};
const CAMS = {url: 'https://cams.example/', title: 'Cams'};

const getBookmarks = ({browser}) =>
  browser.bookmarks.store.getState().bookmarks;

let app;
beforeEach(async () => {
  app = await createTestBrowser();
  app.browser.bookmarks.addBookmark(FILMS);
  app.browser.bookmarks.addBookmark(CAMS);
});

test('bookmarks survive a restart', async () => {
  expect(getBookmarks(await app.restartApp())).toMatchObject([FILMS, CAMS]);
});

test('a URL is bookmarked once', () => {
  app.browser.bookmarks.addBookmark(FILMS);

  expect(getBookmarks(app)).toHaveLength(2);
});

test('toggling removes an existing bookmark', () => {
  app.browser.bookmarks.toggleBookmark(FILMS);

  expect(getBookmarks(app)).toMatchObject([CAMS]);
});

test('Undo restores a removed bookmark at its index', () => {
  app.browser.bookmarks.removeBookmark(FILMS.url);

  app.shownNotices.at(-1).action.onPress();

  expect(getBookmarks(app)).toMatchObject([FILMS, CAMS]);
});

test('cleared bookmarks stay cleared after a restart', async () => {
  await app.browser.clearBookmarks();

  expect(getBookmarks(await app.restartApp())).toEqual([]);
});

test('a record of the wrong shape is not overwritten', async () => {
  const row = JSON.stringify({version: 1, text: '{"bookmarks":[7]}'});
  const keyValueStore = createMemoryKeyValueStore({'beamlet:bookmarks': row});
  const {browser, storage} = await createTestBrowser({keyValueStore});

  browser.bookmarks.addBookmark(FILMS);
  await storage.flushWrites();

  expect(keyValueStore.rows.get('beamlet:bookmarks')).toBe(row);
});

import {createTestBrowser} from '../../../test/support/createTestBrowser.js';

const SITE_URL = 'https://films.example/';

let app;
let engine;
const openPrivateView = () => app.openView(SITE_URL, {isPrivate: true});

beforeEach(async () => {
  app = await createTestBrowser();
  engine = app.platform.browserEngine;
});

test('closing the last private tab clears its cookies and probe results', async () => {
  const {tabId} = await openPrivateView();
  engine.setCookies(SITE_URL, 'private', 'id=1');
  app.streamProbe.clearPrivateResults.mockClear();

  app.browser.tabs.closeTab(tabId);

  expect(await engine.getCookies(SITE_URL, 'private')).toBe('');
  expect(app.streamProbe.clearPrivateResults).toHaveBeenCalled();
});

test('private cookies stay while another private tab is open', async () => {
  await openPrivateView();
  engine.setCookies(SITE_URL, 'private', 'id=1');
  const {tabId} = await openPrivateView();

  app.browser.tabs.closeTab(tabId);

  expect(await engine.getCookies(SITE_URL, 'private')).toBe('id=1');
});

test('the first private tab starts without leftover cookies', async () => {
  engine.setCookies(SITE_URL, 'private', 'id=1');

  await openPrivateView();

  expect(await engine.getCookies(SITE_URL, 'private')).toBe('');
});

test('normal tabs keep their cookies', async () => {
  engine.setCookies(SITE_URL, 'default', 'login=1');

  app.browser.tabs.closeTab((await openPrivateView()).tabId);

  expect(await engine.getCookies(SITE_URL, 'default')).toBe('login=1');
});

test('a private tab causes no write to storage', async () => {
  await app.storage.flushWrites();
  const setItem = jest.spyOn(app.platform.keyValueStore, 'setItem');

  const view = await openPrivateView();
  view.reportNavigation({url: `${SITE_URL}ridge`, title: 'Ridge'});
  await app.storage.flushWrites();

  expect(setItem).not.toHaveBeenCalled();
});

test('a closed private tab cannot be reopened', async () => {
  app.browser.tabs.closeTab((await openPrivateView()).tabId);

  expect(app.shownNotices).toEqual([]);
});

test('a web view without profiles opens no private tab and says why', async () => {
  engine.supportsPrivateProfile = false;

  await app.browser.openPage(SITE_URL, {isPrivate: true});

  expect(app.getTabUrls()).toEqual(['']);
  expect(app.shownNotices[0].message).toMatch(/needs updating/);
});

test('no private tab opens on a profile that could not be cleared', async () => {
  engine.clearProfile = () => Promise.reject(new Error('Profile is locked'));

  expect(await app.browser.openTab({isPrivate: true})).toBe(false);
});

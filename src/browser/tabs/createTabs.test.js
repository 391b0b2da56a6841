import {createTestBrowser} from '../../../test/support/createTestBrowser.js';

const [URL_A, URL_B, URL_C] = ['a', 'b', 'c'].map(
  name => `https://${name}.example/`,
);

let app;
let tabs;
beforeEach(async () => {
  app = await createTestBrowser();
  ({tabs} = app.browser);
});

test('a fresh install has one tab on the start page', () => {
  expect(app.getTabUrls()).toEqual(['']);
});

test('tabs and the active tab survive a restart', async () => {
  const {tabId} = await app.openView(URL_A, {desktopMode: true});
  await app.openView(URL_B);
  tabs.activateTab(tabId);

  const {browser, getTabUrls} = await app.restartApp();

  expect(getTabUrls()).toEqual(['', URL_A, URL_B]);
  expect(browser.tabs.getActiveTab()).toMatchObject({
    url: URL_A,
    desktopMode: true,
  });
});

test('closing the active tab activates the one before it', async () => {
  await app.openView(URL_A);
  const {tabId} = await app.openView(URL_B);
  await app.openView(URL_C);
  tabs.activateTab(tabId);

  tabs.closeTab(tabId);

  expect(tabs.getActiveTab().url).toBe(URL_A);
});

test('closing every tab leaves one on the start page', async () => {
  await app.openView(URL_A);
  await app.openView(URL_B, {isPrivate: true});

  app.browser.closeAllTabs();

  expect(tabs.store.getState().tabs).toMatchObject([
    {url: '', isPrivate: false},
  ]);
});

test('Undo reopens a closed tab at its index', async () => {
  const {tabId} = await app.openView(URL_A);
  await app.openView(URL_B);
  tabs.closeTab(tabId);

  app.shownNotices.at(-1).action.onPress();

  expect(app.getTabUrls()).toEqual(['', URL_A, URL_B]);
});

test('the default desktop mode applies to tabs without a page and to new tabs', async () => {
  await app.openView(URL_A);

  app.settings.updateSettings({desktopMode: true});
  await app.openView(URL_B);

  const modes = tabs.store.getState().tabs.map(tab => tab.desktopMode);
  expect(modes).toEqual([true, false, true]);
});

test('a URL over the length limit is restored as its origin', async () => {
  await app.openView(URL_A + 'a'.repeat(5000));

  expect((await app.restartApp()).getTabUrls()).toEqual([
    '',
    'https://a.example',
  ]);
});

test('openPage opens a new tab and asks the interface to show it', async () => {
  const listener = jest.fn();
  app.browser.subscribeToPageOpened(listener);

  await app.browser.openPage(URL_A);

  expect(tabs.getActiveTab().url).toBe(URL_A);
  expect(listener).toHaveBeenCalledTimes(1);
});

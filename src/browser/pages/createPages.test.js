import {createTestBrowser} from '../../../test/support/createTestBrowser.js';
import {MAX_LIVE_PAGE_COUNT} from './createPages.js';

let app;
let views;
const getLiveTabIds = ({browser}) =>
  Object.keys(browser.pages.store.getState().pageByTabId);

beforeEach(async () => {
  app = await createTestBrowser();
  views = [];
  for (let index = 0; index < MAX_LIVE_PAGE_COUNT; index += 1) {
    views.push(await app.openView(`https://films.example/${index}`));
  }
});

test('a further tab discards the least recently active page', async () => {
  app.browser.tabs.activateTab(views[0].tabId);

  await app.openView('https://cams.example/');

  expect(getLiveTabIds(app)).toHaveLength(MAX_LIVE_PAGE_COUNT);
  expect(app.detection.removeTab.mock.calls).toEqual([[views[1].tabId]]);
});

test('a tab on the start page takes no web view', async () => {
  await app.browser.openTab();

  expect(views.every(view => view.getPage())).toBe(true);
});

test('switching between live tabs keeps their web views', () => {
  const {viewId} = views[0].getPage();

  app.browser.tabs.activateTab(views[0].tabId);

  expect(views[0].getPage().viewId).toBe(viewId);
});

test('only the active tab loads after a restart', async () => {
  expect(getLiveTabIds(await app.restartApp())).toEqual([views.at(-1).tabId]);
});

test('detection learns that a tab is private before its page can post', async () => {
  const url = 'https://cams.example/';

  const {tabId} = await app.openView(url, {isPrivate: true});

  expect(app.detection.handleNavigation).toHaveBeenLastCalledWith(
    tabId,
    expect.objectContaining({url, isPrivate: true}),
  );
});

import {createTestBrowser} from '../../../test/support/createTestBrowser.js';

const url = 'https://films.example/ridge';

let app;
let view;
let navigation;
beforeEach(async () => {
  app = await createTestBrowser();
  ({navigation} = app.browser);
  navigation.loadUrl(url);
  view = app.mountView();
});

test('a typed media URL stays listed when the web view reports its old page', () => {
  const mediaUrl = 'https://cams.example/live.m3u8';

  navigation.loadUrl(mediaUrl);
  view.reportNavigation({url});

  expect(app.detection.handleNavigation).toHaveBeenCalledWith(
    app.browser.tabs.getActiveTab().id,
    expect.objectContaining({url: mediaUrl}),
  );
  expect(app.getTabUrls()).toEqual([url, mediaUrl]);
});

test("Back uses the page's history first", () => {
  view.reportNavigation({url, canGoBack: true, isLoading: true});

  navigation.goBack();

  expect(view.goBack).toHaveBeenCalledTimes(1);
});

test('Back from the first page shows the start page', () => {
  navigation.goBack();

  expect(app.getTabUrls()).toEqual(['']);
});

test('Forward from the start page returns to the page', () => {
  navigation.goBack();

  navigation.goForward();

  expect(app.getTabUrls()).toEqual([url]);
});

test('Back from the first page of a pop-up returns to its opener', () => {
  view.onOpenWindow('https://cams.example/');

  navigation.goBack();

  expect(app.getTabUrls()).toEqual([url]);
});

test('toggling desktop mode reloads the page', () => {
  navigation.toggleDesktopMode();

  expect(app.browser.tabs.getActiveTab().desktopMode).toBe(true);
  expect(view.getPage().reloadCount).toBe(1);
});

test('the ad block setting reloads only the active tab', async () => {
  const activeView = await app.openView('https://cams.example/');

  app.settings.updateSettings({adBlock: false});

  expect(activeView.getPage().reloadCount).toBe(1);
  expect(view.getPage().reloadCount).toBe(0);
});

test('a reload empties the list of videos', () => {
  app.detection.resetTab.mockClear();

  navigation.reloadPage();

  expect(app.detection.resetTab).toHaveBeenCalledWith(view.tabId);
});

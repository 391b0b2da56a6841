import {createTestBrowser} from '../../../test/support/createTestBrowser.js';

const PAGE_URL = 'https://films.example/ridge';
const WINDOW_URL = 'https://cams.example/#harbour';

let app;
let view;
const postMessage = message => view.onMessage(JSON.stringify(message));
const reportWindow = url => postMessage({type: 'windowBlocked', url});
const reportTitle = (title, url = PAGE_URL) =>
  postMessage({type: 'titleChanged', url, title});
const getTabTitle = () => app.browser.tabs.getTab(view.tabId).title;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestBrowser();
  view = await app.openView(PAGE_URL);
  view.reportNavigation({url: PAGE_URL, title: 'Films'});
});
afterEach(() => jest.useRealTimers());

describe('a window that the web view denied', () => {
  test('opens no tab by itself', () => {
    reportWindow(WINDOW_URL);

    expect(app.getTabUrls()).not.toContain(WINDOW_URL);
  });

  test('opens on Open', () => {
    reportWindow(WINDOW_URL);

    app.shownNotices[0].action.onPress();

    expect(app.browser.tabs.getActiveTab().url).toBe(WINDOW_URL);
  });

  test('raises one notice when it is reported in a loop', () => {
    [1, 2, 3].forEach(index => reportWindow(WINDOW_URL + index));

    expect(app.shownNotices).toMatchObject([
      {message: 'Pop-up blocked', detail: 'cams.example'},
    ]);
  });

  test('raises another notice a minute later', () => {
    reportWindow(WINDOW_URL);
    jest.advanceTimersByTime(60_000);

    reportWindow(WINDOW_URL);

    expect(app.shownNotices).toHaveLength(2);
  });

  test('raises no notice from a background tab', async () => {
    await app.browser.openTab();

    reportWindow(WINDOW_URL);

    expect(app.shownNotices).toEqual([]);
  });

  test('raises no notice with the blocker off', () => {
    app.settings.updateSettings({popupBlock: false});

    reportWindow(WINDOW_URL);

    expect(app.shownNotices).toEqual([]);
  });

  test.each(['javascript:alert(1)', 'market://details', ['https://a.example']])(
    'raises no notice for the URL %j',
    url => {
      reportWindow(url);

      expect(app.shownNotices).toEqual([]);
    },
  );
});

describe('a title that the page sets after its navigation', () => {
  test('names the tab', () => {
    reportTitle('Above the Ridge');

    expect(getTabTitle()).toBe('Above the Ridge');
  });

  test('names the history entry', async () => {
    reportTitle('Above the Ridge');

    await jest.advanceTimersByTimeAsync(1000);
    expect(app.browser.history.store.getState().entries).toMatchObject([
      {url: PAGE_URL, title: 'Above the Ridge'},
    ]);
  });

  test('reaches detection', () => {
    reportTitle('Above the Ridge');

    expect(app.detection.handleNavigation).toHaveBeenLastCalledWith(
      view.tabId,
      {url: PAGE_URL, title: 'Above the Ridge', isPrivate: false},
    );
  });

  test('is ignored when it belongs to another URL', () => {
    reportTitle('Dunes', 'https://films.example/dunes');

    expect(getTabTitle()).toBe('Films');
  });

  test('stops being followed when it keeps changing', () => {
    [1, 2, 3, 4, 5].forEach(index => reportTitle(`Score ${index}`));

    expect(getTabTitle()).toBe('Score 3');
  });

  test('is followed again on the next page', () => {
    const nextUrl = 'https://films.example/dunes';
    [1, 2, 3, 4, 5].forEach(index => reportTitle(`Score ${index}`));
    view.reportNavigation({url: nextUrl, title: 'Score 5'});

    reportTitle('Dunes', nextUrl);

    expect(getTabTitle()).toBe('Dunes');
  });
});

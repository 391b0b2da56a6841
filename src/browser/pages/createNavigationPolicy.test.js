import {createFakeBrowserEngine} from '../../../dev/fakes/fakeBrowserEngine.js';
import {createTestBrowser} from '../../../test/support/createTestBrowser.js';
import {waitUntil} from '../../../test/support/waitUntil.js';

const PAGE_URL = 'https://films.example/';
const LINK_URL = 'https://cams.example/';
const AD_URL = 'https://serve.popads.net/offer';

let app;
let view;
const pressNoticeAction = () => app.shownNotices.at(-1).action.onPress();
const requestUrl = url => view.onShouldNavigate({url, isTopFrame: true});

beforeEach(async () => {
  app = await createTestBrowser();
  app.browser.navigation.loadUrl(PAGE_URL);
  view = app.mountView();
});

describe('a new window', () => {
  test('opens in a new tab', () => {
    view.onOpenWindow(LINK_URL);

    expect(app.getTabUrls()).toEqual([PAGE_URL, LINK_URL]);
  });

  test('of a private tab is private', async () => {
    const privateView = await app.openView(PAGE_URL, {isPrivate: true});

    privateView.onOpenWindow(LINK_URL);

    await waitUntil(() => app.getTabUrls().includes(LINK_URL));
    expect(app.browser.tabs.getActiveTab().isPrivate).toBe(true);
  });

  test('to a blocklisted host is denied', () => {
    view.onOpenWindow(AD_URL);

    expect(app.getTabUrls()).toEqual([PAGE_URL]);
    expect(app.shownNotices).toMatchObject([{message: 'Pop-up blocked'}]);
  });

  test('that was denied opens on Open', () => {
    view.onOpenWindow(AD_URL);

    pressNoticeAction();

    expect(app.getTabUrls()).toEqual([PAGE_URL, AD_URL]);
  });

  test('to a blocklisted host opens with the blocker off', () => {
    app.settings.updateSettings({popupBlock: false});

    view.onOpenWindow(AD_URL);

    expect(app.getTabUrls()).toEqual([PAGE_URL, AD_URL]);
  });

  test('in a loop opens one tab', () => {
    [1, 2, 3].forEach(index => view.onOpenWindow(LINK_URL + index));

    expect(app.getTabUrls()).toEqual([PAGE_URL, `${LINK_URL}1`]);
  });
});

describe('a link to another app', () => {
  const APP_URL = 'market://details?id=example.films';

  test('does nothing without consent', () => {
    expect(requestUrl(APP_URL)).toBe(false);
    expect(app.platform.system.externalUrls).toEqual([]);
  });

  test('opens after consent', async () => {
    requestUrl(APP_URL);

    await pressNoticeAction();

    expect(app.platform.system.externalUrls).toEqual([APP_URL]);
  });

  test('that no app handles says so', async () => {
    app.platform.system.openExternalUrl = () => Promise.reject(new Error());
    requestUrl(APP_URL);

    await pressNoticeAction();

    expect(app.shownNotices.at(-1).message).toMatch(/No app/);
  });

  test('in a frame is denied without asking', () => {
    expect(view.onShouldNavigate({url: APP_URL, isTopFrame: false})).toBe(
      false,
    );
    expect(app.shownNotices).toEqual([]);
  });

  test('as an intent opens only the URL that it wraps', async () => {
    requestUrl('intent://watch/7#Intent;scheme=films;component=a/.B;end');

    await pressNoticeAction();

    expect(app.platform.system.externalUrls).toEqual(['films://watch/7']);
  });

  test.each([
    'file:///films/a.mp4',
    'content://films/1',
    'JavaScript:void(0)',
    'intent:///films/a.mp4#Intent;scheme=file;end',
    'intent:#Intent;component=a/.B;end',
  ])('is never offered for %s', url => {
    expect(requestUrl(url)).toBe(false);
    expect(app.shownNotices).toEqual([]);
  });
});

test('a blocklisted host loads as a page', () => {
  expect(requestUrl(AD_URL)).toBe(true);
});

test('start-up does not wait for the blocklist to be installed', async () => {
  const setBlockedHosts = jest.fn(() => new Promise(() => {}));

  await createTestBrowser({
    browserEngine: {...createFakeBrowserEngine(), setBlockedHosts},
  });

  expect(setBlockedHosts.mock.calls[0][0]).toContain('popads.net');
});

import {createTestBrowser} from '../../../test/support/createTestBrowser.js';

const url = 'https://films.example/ridge';
const OTHER_URL = 'https://films.example/dunes';

let app;
let view;

async function readSettledHistory() {
  await jest.advanceTimersByTimeAsync(1000);
  return app.browser.history.store.getState().entries;
}

beforeEach(async () => {
  jest.useFakeTimers();
  app = await createTestBrowser();
  view = await app.openView(url);
});
afterEach(() => jest.useRealTimers());

describe('navigation', () => {
  test('sets the address and title of the tab', () => {
    view.reportNavigation({url: OTHER_URL, title: 'Dunes'});

    expect(app.browser.tabs.getActiveTab()).toMatchObject({
      url: OTHER_URL,
      title: 'Dunes',
    });
  });

  test('to about:blank keeps the address', () => {
    view.reportNavigation({url: 'about:blank'});

    expect(app.browser.tabs.getActiveTab().url).toBe(url);
  });

  test('in a closed tab is ignored', async () => {
    app.browser.tabs.closeTab(view.tabId);

    view.reportNavigation({url});

    expect(await readSettledHistory()).toEqual([]);
  });
});

describe('history', () => {
  test('records a loaded page', async () => {
    view.reportNavigation({url, title: 'Ridge'});

    expect(await readSettledHistory()).toMatchObject([{url, title: 'Ridge'}]);
  });

  test('records only the target of a script redirect', async () => {
    view.reportNavigation({url});
    view.reportNavigation({url: OTHER_URL});

    expect(await readSettledHistory()).toMatchObject([{url: OTHER_URL}]);
  });

  test('omits a page that finishes and then fails', async () => {
    view.reportNavigation({url});
    view.onLoadError({url, description: 'net::ERR_NAME_NOT_RESOLVED'});

    expect(await readSettledHistory()).toEqual([]);
  });

  test('omits a private page', async () => {
    const privateView = await app.openView(url, {isPrivate: true});

    privateView.reportNavigation({url});

    expect(await readSettledHistory()).toEqual([]);
  });
});

describe('a load error', () => {
  const failLoad = () => view.onLoadError({url, description: 'failed'});

  test("stays when the engine's own error page finishes", () => {
    failLoad();

    view.reportNavigation({url, title: 'Webpage not available'});

    expect(view.getPage().error).toBe('load');
  });

  test('ends when another load starts', () => {
    failLoad();

    view.reportNavigation({url: OTHER_URL, isLoading: true});

    expect(view.getPage().error).toBeNull();
  });

  test('without a network is reported as offline', () => {
    app.platform.network.setState({isOnline: false});

    failLoad();

    expect(view.getPage().error).toBe('offline');
  });

  test('without a network is retried when the network returns', () => {
    app.platform.network.setState({isOnline: false});
    failLoad();

    app.platform.network.setState({isOnline: true});

    expect(view.getPage()).toMatchObject({error: null, reloadCount: 1});
  });

  test('in a background tab is retried when the tab is shown online', async () => {
    app.platform.network.setState({isOnline: false});
    failLoad();
    await app.browser.openTab();
    app.platform.network.setState({isOnline: true});

    app.browser.tabs.activateTab(view.tabId);

    expect(view.getPage()).toMatchObject({error: null, reloadCount: 1});
  });
});

describe('a renderer crash', () => {
  test('replaces the web view of the active tab', () => {
    const {viewId} = view.getPage();

    view.onRendererGone();

    expect(view.getPage().viewId).not.toBe(viewId);
    expect(view.getPage().error).toBeNull();
  });

  test('that repeats waits for the user', () => {
    view.onRendererGone();

    app.mountView().onRendererGone();

    expect(view.getPage().error).toBe('crash');
  });

  test('that repeats ends with a new web view on reload', () => {
    view.onRendererGone();
    app.mountView().onRendererGone();

    app.browser.navigation.reloadPage();

    expect(view.getPage()).toMatchObject({error: null, reloadCount: 0});
  });

  test('long after the previous one recovers again', () => {
    view.onRendererGone();
    jest.advanceTimersByTime(61_000);

    app.mountView().onRendererGone();

    expect(view.getPage().error).toBeNull();
  });

  test('in a background tab discards its page', async () => {
    await app.openView(OTHER_URL);

    view.onRendererGone();

    expect(view.getPage()).toBeUndefined();
  });
});

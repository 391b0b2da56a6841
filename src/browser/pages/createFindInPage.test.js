import {createTestBrowser} from '../../../test/support/createTestBrowser.js';
import {createFindInPageScript} from '../pageScripts.js';

let app;
let view;
let findInPage;
const createResult = fields =>
  JSON.stringify({type: 'findResult', activeIndex: 0, ...fields});

beforeEach(async () => {
  app = await createTestBrowser();
  view = await app.openView('https://films.example/');
  ({findInPage} = app.browser);
  findInPage.open();
  findInPage.setQuery('ridge');
});

test("holds the page's answer", () => {
  view.onMessage(createResult({matchCount: 4, activeIndex: 2}));

  expect(findInPage.store.getState()).toMatchObject({
    matchCount: 4,
    activeIndex: 2,
  });
});

test.each([
  '{',
  'null',
  createResult({matchCount: -1}),
  createResult({matchCount: '<b>'}),
  createResult({matchCount: 1, type: 'other'}),
])('ignores the message %s', data => {
  view.onMessage(data);

  expect(findInPage.store.getState().matchCount).toBeNull();
});

test('steps back through the matches', () => {
  findInPage.selectPreviousMatch();

  expect(view.injectJavaScript).toHaveBeenLastCalledWith(
    createFindInPageScript({query: 'ridge', step: -1}),
  );
});

test('switching tabs removes the highlights', async () => {
  await app.browser.openTab();

  expect(view.injectJavaScript).toHaveBeenLastCalledWith(
    createFindInPageScript({query: '', step: 0}),
  );
});

test('closes when the page is left', () => {
  view.reportNavigation({url: 'https://cams.example/', isLoading: true});

  expect(findInPage.store.getState().tabId).toBeNull();
});

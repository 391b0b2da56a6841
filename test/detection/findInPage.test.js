import {createFindInPageScript} from '../../src/browser/pageScripts.js';
import {waitUntil} from '../support/waitUntil.js';
import {setUpDetectionBrowser} from './setUpDetectionBrowser.js';

const THREE_MATCHES = '<p>Tide, tide and TIDE</p>';

const browser = setUpDetectionBrowser();

async function findText(tab, query, step = 0) {
  tab.messages.length = 0;
  await tab.page.evaluate(createFindInPageScript({query, step}));
  const {type, ...result} = await waitUntil(() =>
    tab.messages.find(message => message.type === 'findResult'),
  );
  return result;
}

const listHighlightBoxes = page =>
  page.$$eval('beamlet-highlights div', boxes =>
    boxes.map(box => box.getBoundingClientRect().toJSON()),
  );

test.each([
  ['in any case', THREE_MATCHES, 'tide', 3],
  ['across inline elements', '<p>har<b>bo</b>ur</p>', 'harbour', 1],
  ['across line breaks in the markup', '<p>low\n   tide</p>', 'low tide', 1],
  ['within one block only', '<p>low</p><p>tide</p>', 'lowtide', 0],
  [
    'in visible text only',
    '<p hidden>tide</p><script>"tide"</script><details>tide</details>',
    'tide',
    0,
  ],
  [
    'in a shadow tree',
    '<p><template shadowrootmode="open">tide <slot></slot></template>tide</p>',
    'tide',
    2,
  ],
  ['of pattern characters as text', '<p>a.c (abc)</p>', 'a.c (', 1],
  [
    'of script characters as text',
    '<p>\'"`\\ ${1} &lt;/script></p>',
    '\'"`\\\u2028${1} </script>',
    1,
  ],
  ['up to 1,000', `<p>${'a '.repeat(1500)}</p>`, 'a', 1000],
])('counts matches %s', async (_, body, query, matchCount) => {
  const tab = await browser.openPage(body);

  expect((await findText(tab, query)).matchCount).toBe(matchCount);
});

test('next and previous wrap around', async () => {
  const tab = await browser.openPage(THREE_MATCHES);
  const indexes = [];

  for (const step of [0, -1, 1, 1]) {
    indexes.push((await findText(tab, 'tide', step)).activeIndex);
  }

  expect(indexes).toEqual([0, 2, 0, 1]);
});

test('scrolls to the active match and highlights it', async () => {
  const tab = await browser.openPage(
    '<p style="margin:3000px 0"><span>tide</span></p>',
  );

  await findText(tab, 'tide');

  const {x, y, width} = await tab.page.locator('span').boundingBox();
  expect(await listHighlightBoxes(tab.page)).toMatchObject([
    {
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
      width: expect.closeTo(width, 0),
    },
  ]);
});

test("leaves the page's text nodes in place", async () => {
  const tab = await browser.openPage(THREE_MATCHES);
  await tab.page.evaluate(
    'var textNode = document.querySelector("p").firstChild',
  );

  await findText(tab, 'tide');
  await tab.page.evaluate('textNode.data = "Updated"');

  expect(await tab.page.innerHTML('body')).toBe('<p>Updated</p>');
});

test('an empty query restores the document', async () => {
  const tab = await browser.openPage(THREE_MATCHES);
  const originalHtml = await tab.page.content();
  await findText(tab, 'tide');

  expect(await findText(tab, '')).toEqual({matchCount: 0, activeIndex: -1});
  expect(await tab.page.content()).toBe(originalHtml);
});

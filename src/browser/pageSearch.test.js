import {addSearchText, searchPages, suggestPages} from './pageSearch.js';

const createPages = titleByUrl =>
  Object.entries(titleByUrl).map(([url, title]) => addSearchText({url, title}));
const getTitles = pages => pages.map(page => page.title);

const PAGES = createPages({
  'https://cams.example/harbour': 'Harbour films',
  'https://www.films.example/ridge': 'Above the Ridge',
  'https://films.example/cafe': 'Café Müller (1985)',
});

test.each([
  ['a word of the title in any case', 'ABOVE', ['Above the Ridge']],
  ['a part of the address', 'cams.ex', ['Harbour films']],
  ['words in any order', 'ridge films', ['Above the Ridge']],
  ['text without its accents', 'muller', ['Café Müller (1985)']],
  ['punctuation as text', '(1985)', ['Café Müller (1985)']],
  ['a pasted URL', 'https://www.films.example/r', ['Above the Ridge']],
  ['nothing by scheme', 'https', []],
])('search finds %s', (_, query, expectedTitles) => {
  expect(getTitles(searchPages(PAGES, query))).toEqual(expectedTitles);
});

test.each(['münchen.ex', 'munchen', 'https://xn--mnchen-3ya.example/'])(
  'search finds an international host by %j',
  query => {
    const pages = createPages({'https://xn--mnchen-3ya.example/': 'Live'});

    expect(getTitles(searchPages(pages, query))).toEqual(['Live']);
  },
);

test('search accepts malformed Punycode', () => {
  expect(searchPages(PAGES, 'xn--0')).toEqual([]);
});

test('a blank query matches every page', () => {
  expect(searchPages(PAGES, '  ')).toEqual(PAGES);
});

test('suggests pages whose address starts with the text first', () => {
  const sources = {bookmarks: [], historyEntries: PAGES};

  expect(getTitles(suggestPages(sources, 'films', 8))).toEqual([
    'Above the Ridge',
    'Café Müller (1985)',
    'Harbour films',
  ]);
});

test('suggests a visited bookmark once, ahead of history', () => {
  const bookmarks = createPages({'https://films.example/cafe': 'Saved'});
  const sources = {bookmarks, historyEntries: PAGES};

  expect(suggestPages(sources, 'films.example', 8)).toMatchObject([
    {title: 'Saved', isBookmark: true},
    {title: 'Above the Ridge', isBookmark: false},
  ]);
});

test('suggests at most maxCount pages', () => {
  const sources = {bookmarks: [], historyEntries: PAGES};

  expect(suggestPages(sources, 'example', 2)).toHaveLength(2);
});

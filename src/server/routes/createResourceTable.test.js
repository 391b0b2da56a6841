import {createResourceTable} from './createResourceTable.js';

const getSegmentUrl = sequence => `https://cdn.example/${sequence}.ts?sig=a.b`;

function listUrls(table, playlist, urls, isPlaylist = false) {
  return table.updatePlaylist(playlist, addChild =>
    urls.map(url => addChild(url, isPlaylist)),
  );
}

const listWindow = (table, firstSequence, count) =>
  listUrls(
    table,
    table.root,
    Array.from({length: count}, (_, i) => getSegmentUrl(firstSequence + i)),
  );

let table;

beforeEach(() => {
  table = createResourceTable('https://cdn.example/live.m3u8');
});

test('a URL keeps its file name across reloads', () => {
  expect(listWindow(table, 0, 3)[2].fileName).toBe(
    listWindow(table, 2, 3)[0].fileName,
  );
});

test("a file name has the extension of the URL's path", () => {
  expect(listWindow(table, 0, 1)[0].fileName).toMatch(/^\d+\.ts$/);
});

test('a segment that has just left the playlist is still served', () => {
  const [{fileName}] = listWindow(table, 0, 3);
  listWindow(table, 5, 3);

  expect(table.findResource(fileName).url).toBe(getSegmentUrl(0));
});

test('every segment of a long playlist is served', () => {
  const [{fileName}] = listWindow(table, 0, 5000);

  expect(table.findResource(fileName).url).toBe(getSegmentUrl(0));
});

test('a day of live reloads holds no more than an hour of them', () => {
  const counts = Array.from({length: 24}, (_, hour) => {
    for (let index = 0; index < 1800; index += 1) {
      listWindow(table, hour * 1800 + index, 6);
    }
    return table.getResourceCount();
  });
  expect(counts.at(-1)).toBe(counts[0]);
});

test('a forgotten playlist takes its segments with it', () => {
  const listVariant = index =>
    listUrls(table, table.root, [`https://cdn.example/v?t=${index}`], true)[0];
  const [segment] = listUrls(table, listVariant(0), [getSegmentUrl(0)]);
  for (let index = 1; index < 200; index += 1) {
    listVariant(index);
  }
  expect(table.findResource(segment.fileName)).toBeUndefined();
});

import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {createStorage} from './createStorage.js';

const LARGE_TEXT = '日本語🎬'.repeat(300_000);

function createFixture(initialRows) {
  const keyValueStore = createMemoryKeyValueStore(initialRows);
  const notices = {show: jest.fn()};
  const storage = createStorage({keyValueStore, notices});
  return {keyValueStore, notices, storage};
}

test('reads null for a record that was never written', async () => {
  expect(await createFixture().storage.readRecord('queue')).toBeNull();
});

test('round-trips a record larger than the Android row limit', async () => {
  const {storage} = createFixture();
  await storage.writeRecord('large', LARGE_TEXT);
  expect(await storage.readRecord('large')).toBe(LARGE_TEXT);
});

test('keeps every row under 500 KB', async () => {
  const {storage, keyValueStore} = createFixture();
  await storage.writeRecord('large', '語'.repeat(1_000_000));
  const rowSizes = [...keyValueStore.rows.values()].map(row =>
    Buffer.byteLength(row),
  );
  expect(Math.max(...rowSizes)).toBeLessThan(500_000);
});

test('never splits a surrogate pair between rows', async () => {
  const {storage, keyValueStore} = createFixture();
  await storage.writeRecord('large', '🎬'.repeat(200_000));
  const rows = [...keyValueStore.rows.values()];
  expect(rows.filter(row => !row.isWellFormed())).toEqual([]);
});

test('round-trips a list in order', async () => {
  const {storage} = createFixture();
  const items = Array.from({length: 1234}, (_, index) => `line\n${index}`);
  await storage.writeList('list', items);
  expect(await storage.readList('list')).toEqual(items);
});

test.each([0, 1, 5, 10])(
  'keeps the previous rows when the write fails after %i rows',
  async writeCount => {
    const {storage, keyValueStore} = createFixture();
    await storage.writeRecord('large', LARGE_TEXT);
    const previousRows = new Map(keyValueStore.rows);
    keyValueStore.failWritesAfter(writeCount);
    await storage.writeRecord('large', `${LARGE_TEXT}changed`);
    expect(keyValueStore.rows).toEqual(previousRows);
  },
);

test('raises a notice for a failed write', async () => {
  const {storage, keyValueStore, notices} = createFixture();
  keyValueStore.failWritesAfter(0);
  await storage.writeRecord('queue', []);
  expect(notices.show).toHaveBeenCalledWith(
    expect.objectContaining({message: "Couldn't save your changes"}),
  );
});

test('deletes the chunks of the replaced version', async () => {
  const {storage, keyValueStore} = createFixture();
  await storage.writeRecord('large', LARGE_TEXT);
  await storage.writeRecord('large', 'short');
  expect([...keyValueStore.rows.keys()]).toEqual(['beamlet:large']);
});

test.each([
  ['malformed JSON', '{"version":1,"te'],
  ['a later format version', '{"version":2,"text":"[]"}'],
  ['a missing chunk', '{"version":1,"generation":"a","chunkCount":2}'],
  ['an invalid value', '{"version":1,"text":"5"}'],
])('does not overwrite a record with %s', async (_, row) => {
  const {storage, keyValueStore} = createFixture({'beamlet:queue': row});
  await storage.readRecord('queue', Array.isArray);
  await storage.writeRecord('queue', []);
  expect(keyValueStore.rows.get('beamlet:queue')).toBe(row);
});

test('writes an unreadable record again once it is removed', async () => {
  const {storage} = createFixture({'beamlet:queue': 'corrupt'});
  await storage.readRecord('queue');
  await storage.removeRecord('queue');
  await storage.writeRecord('queue', [1]);
  expect(await storage.readRecord('queue')).toEqual([1]);
});

test('merges consecutive writes into one', async () => {
  const {storage, keyValueStore} = createFixture();
  const setItem = jest.spyOn(keyValueStore, 'setItem');
  [1, 2, 3].forEach(value => storage.writeRecord('counter', value));
  await storage.flushWrites();
  expect(setItem.mock.calls).toEqual([
    ['beamlet:counter', '{"version":1,"text":"3"}'],
  ]);
});

test('applies a write that follows a removal', async () => {
  const {storage} = createFixture();
  storage.writeRecord('counter', 1);
  storage.removeRecord('counter');
  storage.writeRecord('counter', 2);
  expect(await storage.readRecord('counter')).toBe(2);
});

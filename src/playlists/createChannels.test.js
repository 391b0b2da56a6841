import {createPlaylistFixture} from '../../test/support/playlists/createPlaylistFixture.js';
import {selectChannels} from './channelIndex.js';
import {createChannelItem} from './createChannels.js';
import {NO_LOCKS} from './parentalLock/lockRules.js';

let app;
beforeEach(async () => {
  app = await createPlaylistFixture();
});
afterEach(() => app.close());

const CHANNELS = [
  {name: 'Télé Matin', group: 'News'},
  {name: 'Studio', group: 'News', url: 'rtmp://127.0.0.1/live'},
  {name: 'Wild Earth', group: 'Nature'},
  {name: 'Earth News', group: 'Nature;News'},
];

test.each([
  [{query: 'TELE'}, ['Télé Matin']],
  [{query: ' earth  wi'}, ['Wild Earth']],
  [{query: 'earth', category: 'News'}, ['Earth News']],
  [{category: 'Nature'}, ['Wild Earth', 'Earth News']],
  [{isFavoritesOnly: true}, ['Studio']],
])('the filter %j selects %j', async (filter, expectedNames) => {
  const index = await app.channels.loadIndex(await app.addChannels(CHANNELS));
  const context = {favoriteIds: [index.channels[1].id], locks: NO_LOCKS};

  expect(selectChannels(index, filter, context).map(({name}) => name)).toEqual(
    expectedNames,
  );
});

test.each([
  ['skips an unplayable channel', 1, {}, 'Wild Earth'],
  ['wraps around', -1, {}, 'Earth News'],
  [
    'stays in the category that was cast from',
    1,
    {category: 'News'},
    'Earth News',
  ],
  ['gives nothing in an empty list', 1, {isFavoritesOnly: true}, undefined],
])('stepping %s', async (_, step, filter, expectedTitle) => {
  const id = await app.addChannels(CHANNELS);
  const item = createChannelItem(id, (await app.listChannels(id))[0], filter);
  await app.restartApp();

  expect((await app.findAdjacentChannel(item, step))?.title).toBe(
    expectedTitle,
  );
});

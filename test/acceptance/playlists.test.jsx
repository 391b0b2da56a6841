import {screen} from '@testing-library/react-native';
import {setPin} from '../support/playlists/pinPrompt.js';
import {
  addPlaylist,
  enterPin,
  openPlaylist,
} from '../support/playlists/playlistActions.js';
import {writePlaylist} from '../support/playlists/playlistFiles.js';
import {pressButton, renderApp, selectTab} from '../support/renderApp.jsx';

const CHANNELS = [
  {name: 'Coast One', group: 'News'},
  {name: 'City Report', group: 'News'},
  {name: 'Wild Earth', group: 'Nature'},
];

const listLabels = elements =>
  elements.map(({props}) => props.accessibilityLabel);

test('acceptance check 8: a file with 3 channels in 2 groups shows 3 channels and 2 category filters', async () => {
  const {platform} = await renderApp();
  platform.documentPicker.enqueueSelection([
    await platform.files.createFile('Home.m3u', writePlaylist(CHANNELS)),
  ]);
  await selectTab('Playlists');
  await screen.findByText('No playlists yet');

  await pressButton('Add from file');
  await pressButton('Add playlist');

  expect(
    listLabels(await screen.findAllByLabelText(/ to favourites$/)),
  ).toEqual(CHANNELS.map(({name}) => `Add ${name} to favourites`));
  const chips = screen
    .getAllByRole('button')
    .filter(({props}) => props.accessibilityState.selected !== undefined);
  expect(listLabels(chips)).toEqual(['All', 'Favourites', 'News', 'Nature']);
});

test('acceptance check 9: five wrong PINs start a 60 s lockout, and the playlist stays closed', async () => {
  const app = await renderApp();
  const {parentalLock} = app.services.playlists;
  const playlistId = await addPlaylist(app, CHANNELS);
  await setPin(parentalLock);
  await parentalLock.setLock({playlistId}, true);
  await openPlaylist();

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterPin('1111');
  }

  expect(
    screen.getByText(/^Too many wrong attempts\. Try again in (60|5\d) s\.$/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('2')).toBeDisabled();
  expect(
    screen.queryByText('Coast One', {includeHiddenElements: true}),
  ).toBeNull();
});

// Steps that tests of the rendered app share.
import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, selectTab} from '../renderApp.jsx';
import {waitUntil} from '../waitUntil.js';
import {PIN} from './pinPrompt.js';
import {writePlaylist} from './playlistFiles.js';

export const PLAYLIST_NAME = 'Home';

/** Presses the topmost element with this text. */
export async function pressText(text) {
  fireEvent.press((await screen.findAllByText(text)).at(-1));
}

export async function enterPin(pin = PIN) {
  for (const [index, digit] of [...pin].entries()) {
    await screen.findByLabelText(`${index} of 4 digits entered`);
    fireEvent.press(screen.getByLabelText(digit));
  }
  await waitUntil(() => !screen.queryByLabelText('4 of 4 digits entered'));
}

/** Waits for the keypad and closes it. */
export async function refusePin() {
  await screen.findByText('Enter PIN');
  await pressButton('Close');
  await waitUntil(() => screen.queryByText('Enter PIN') === null);
}

/** @returns {Promise<string>} The playlist's id. */
export async function addPlaylist({platform, services}, channels, epgUrl) {
  const file = await platform.files.createFile(
    'a.m3u',
    writePlaylist(channels),
  );
  const {playlist} = await services.playlists.library.addPlaylist({
    name: PLAYLIST_NAME,
    epgUrl,
    source: {file},
  });
  return playlist.id;
}

export async function openPlaylist() {
  await selectTab('Playlists');
  await pressText(PLAYLIST_NAME);
}

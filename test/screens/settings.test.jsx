import {screen} from '@testing-library/react-native';
import {createMemoryKeyValueStore} from '../../dev/fakes/memoryKeyValueStore.js';
import {
  pressButton,
  pressElement,
  renderApp,
  selectTab,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

test('keeps a changed setting after a restart', async () => {
  const {restartApp} = await renderApp();
  await selectTab('Settings');
  await pressElement('switch', 'Pop-up blocker');

  await restartApp();
  await selectTab('Settings');

  expect(
    await screen.findByRole('switch', {name: 'Pop-up blocker'}),
  ).not.toBeChecked();
});

test('shows a toast and keeps the change when the write fails', async () => {
  const {platform} = await renderApp();
  await selectTab('Settings');
  platform.keyValueStore.failWritesAfter(0);

  await pressElement('switch', 'Ad blocker');

  await screen.findByText("Couldn't save your changes");
  expect(screen.getByRole('switch', {name: 'Ad blocker'})).not.toBeChecked();
});

test('deletes an unreadable record on Reset', async () => {
  const keyValueStore = createMemoryKeyValueStore({'beamlet:settings': '{'});
  const {services} = await renderApp({keyValueStore});
  await selectTab('Settings');

  await pressButton('Reset damaged data');
  await pressButton('Reset');

  await waitUntil(() => !services.storage.isUnreadable('settings'));
  expect(keyValueStore.rows.has('beamlet:settings')).toBe(false);
});

test('clears only the selected kind of data', async () => {
  const {services} = await renderApp();
  const {bookmarks} = services.browser;
  bookmarks.addBookmark({url: 'https://films.example/', title: 'Films'});
  await selectTab('Settings');
  await pressButton(/Clear data/);

  await pressElement('checkbox', /History/);
  await pressButton('Clear selected');
  await pressButton('Clear');

  await screen.findByText('Data cleared');
  await selectTab('Browser');
  expect(await screen.findByRole('button', {name: 'Films'})).toBeOnTheScreen();
});

test('applies the chosen theme to native views', async () => {
  const {platform} = await renderApp();
  await selectTab('Settings');

  await selectTab('Dark');

  await waitUntil(() => platform.system.colorScheme !== 'system');
  expect(platform.system.colorScheme).toBe('dark');
});

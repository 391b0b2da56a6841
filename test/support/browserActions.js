import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton} from './renderApp.jsx';
import {waitUntil} from './waitUntil.js';

const ADDRESS_LABEL = 'Search or enter address';

/** Types `text` into the address bar and submits it. */
export async function enterAddress(text) {
  await pressButton(ADDRESS_LABEL);
  const input = await screen.findByPlaceholderText(ADDRESS_LABEL);
  fireEvent.changeText(input, text);
  fireEvent(input, 'submitEditing');
}

/** Enters `url` and waits until the page has loaded. */
export async function visitPage(url) {
  await enterAddress(url);
  await screen.findByRole('button', {name: 'Reload'});
}

export async function chooseMenuItem(name) {
  await pressButton('Browser menu');
  await pressButton(name);
}

export async function openPrivateTab() {
  await chooseMenuItem('New private tab');
  await screen.findByText("You're browsing privately");
}

/** Closes the only private tab from the tab switcher, and returns to the page. */
export async function closePrivateTab(title) {
  await pressButton('Show 1 tab');
  await pressButton(`Close ${title}`);
  await screen.findByText('No private tabs');
  await pressButton('Back');
  await waitUntil(() => screen.queryByText('No private tabs') === null);
}

import {fireEvent, screen} from '@testing-library/react-native';
import {
  FAKE_RECEIVER_INFO,
  createFakeReceiver,
} from '../../dev/fakes/fakeReceiver.js';
import {createCastItem} from '../../src/casting/castItem.js';
import {openRemote} from '../support/castActions.js';
import {
  closeAfterTest,
  pressButton,
  pressElement,
  renderApp,
  selectTab,
} from '../support/renderApp.jsx';
import {waitUntil} from '../support/waitUntil.js';

const createVideo = title =>
  createCastItem({
    source: 'web',
    title,
    uri: `https://films.example/${title}.mp4`,
    durationSec: 600,
  });

async function renderWithFakeTv() {
  const tv = createFakeReceiver({delayMs: 0});
  closeAfterTest({close: tv.dispose});
  const {services, platform} = await renderApp({castReceiver: tv});
  return {tv, platform, ...services.casting};
}

async function renderPlayingRemote(capabilities = {}) {
  const app = await renderWithFakeTv();
  app.tv.setCapabilities(capabilities);
  await app.session.connect(FAKE_RECEIVER_INFO);
  await app.session.castItem(createVideo('Ridge'));
  await openRemote();
  await screen.findByText('Playing on');
  return app;
}

const getQueueTitles = queue =>
  queue.store.getState().items.map(item => item.title);

describe('device picker', () => {
  test('asks for Wi-Fi when there is none', async () => {
    const {platform} = await renderWithFakeTv();
    platform.network.setState({isWifi: false, ipAddress: null});

    await pressButton('Choose a TV');

    expect(await screen.findByText('Connect to Wi-Fi')).toBeOnTheScreen();
  });

  test('shows a failed connection on its row', async () => {
    const {tv} = await renderWithFakeTv();
    tv.failNextConnect('unreachable');

    await pressButton('Choose a TV');
    await pressButton(/Living Room TV/);

    expect(await screen.findByText(/Couldn't connect/)).toBeOnTheScreen();
  });

  test('cancels the pending item when dismissed', async () => {
    const {session} = await renderWithFakeTv();
    await session.castItem(createVideo('Ridge'));

    await pressButton('Close');

    expect(session.store.getState().pendingItem).toBeNull();
  });

  test('shows the error for a malformed IP address', async () => {
    await renderWithFakeTv();
    await pressButton('Choose a TV');
    await pressButton('Add by IP address');

    fireEvent.changeText(await screen.findByLabelText("TV's IP address"), 'tv');
    await pressButton('Connect');

    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  });
});

describe('Remote', () => {
  test('moves 50 s on five quick +10 s presses', async () => {
    const {tv} = await renderPlayingRemote();
    await pressButton('Pause');
    await waitUntil(() => tv.getStatus().state === 'paused');
    const startSec = tv.getStatus().positionSec;

    for (let pressCount = 0; pressCount < 5; pressCount += 1) {
      fireEvent.press(screen.getByRole('button', {name: 'Forward 10 seconds'}));
    }

    await waitUntil(() => tv.getStatus().positionSec > startSec + 45);
    expect(tv.getStatus().positionSec - startSec).toBeCloseTo(50, 0);
  });

  test('sends the chosen speed to the TV', async () => {
    const {tv} = await renderPlayingRemote();

    await pressButton('Speed');
    await pressElement('radio', /1\.5×/);

    await waitUntil(() => tv.getStatus().rate !== 1);
    expect(tv.getStatus().rate).toBe(1.5);
  });

  test('says why speed is disabled on a TV without it', async () => {
    await renderPlayingRemote({rate: false});

    fireEvent.press(screen.getByRole('button', {name: 'Speed'}));

    expect(
      await screen.findByText("This TV can't change speed"),
    ).toBeOnTheScreen();
  });

  test('shows the time left on the sleep timer', async () => {
    await renderPlayingRemote();

    await pressButton('Sleep timer');
    await pressButton(/15 minutes/);

    expect(await screen.findByText(/^1[45]:\d\d$/)).toBeOnTheScreen();
  });

  test('closes when the session ends', async () => {
    await renderPlayingRemote();

    await pressButton('Stop casting');

    expect(await screen.findByRole('tab', {name: 'Queue'})).toBeOnTheScreen();
  });
});

describe('Up Next', () => {
  test('restores a removed item on Undo', async () => {
    const {queue} = await renderWithFakeTv();
    queue.addItems(['First', 'Second'].map(createVideo));
    await selectTab('Queue');
    await pressButton('Reorder First');
    await pressButton(/Remove/);

    await pressButton('Undo');

    expect(getQueueTitles(queue)).toEqual(['First', 'Second']);
  });

  test('keeps the items when Clear is cancelled', async () => {
    const {queue} = await renderWithFakeTv();
    queue.addItems([createVideo('First')]);
    await selectTab('Queue');

    await pressButton('Clear');
    await pressButton('Cancel');

    expect(getQueueTitles(queue)).toEqual(['First']);
  });
});

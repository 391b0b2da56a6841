import {screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {
  FAKE_RECEIVER_INFO,
  createFakeReceiver,
} from '../../dev/fakes/fakeReceiver.js';
import {createCastItem} from '../../src/casting/castItem.js';
import {openRemote} from '../support/castActions.js';
import {closeAfterTest, renderApp} from '../support/renderApp.jsx';

test('a position tick re-renders neither Remote nor the mini-player', async () => {
  // Remote renders the gradient, and the mini-player renders the blur.
  const Backdrop = jest.fn(props => <View {...props} />);
  const castReceiver = createFakeReceiver({delayMs: 0});
  closeAfterTest({close: castReceiver.dispose});
  const {services} = await renderApp({
    castReceiver,
    components: {WebView: View, BlurView: Backdrop, LinearGradient: Backdrop},
  });
  const {session} = services.casting;
  await session.connect(FAKE_RECEIVER_INFO);
  await session.castItem(
    createCastItem({
      source: 'web',
      title: 'Ridge',
      uri: 'https://films.example/ridge.mp4',
    }),
  );
  await openRemote();
  const clock = await screen.findByText(/^0:(0[1-9]|[1-5]\d)$/);
  const shownTime = clock.props.children;
  Backdrop.mockClear();

  await screen.findByText(new RegExp(`^(?!${shownTime})0:\\d\\d$`));

  expect(Backdrop).not.toHaveBeenCalled();
});

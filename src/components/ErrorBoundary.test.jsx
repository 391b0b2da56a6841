import {fireEvent, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {ErrorBoundary} from './ErrorBoundary.jsx';

test('renders the children again when Try again is pressed', async () => {
  // React logs the error that the boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  logError.mockRestore();

  shouldThrow = false;
  fireEvent.press(retryButton);

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from './ErrorBoundary.js';

test('Try again renders a screen that has stopped failing', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getTitle = jest.fn(() => {
    throw new Error('render failed');
  });
  function Content() {
    return <Text>{getTitle()}</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );
  getTitle.mockReturnValue('Recovered');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

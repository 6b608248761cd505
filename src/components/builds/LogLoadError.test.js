import { render, screen, userEvent } from '@testing-library/react-native';
import LogLoadError from './LogLoadError.js';

test('Try again retries a failed query', async () => {
  const retry = jest.fn();
  render(<LogLoadError subject="The log" queryResult={{ status: 'error', retry }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

test('an offline query shows that it waits for a connection', async () => {
  render(<LogLoadError subject="More lines" queryResult={{ status: 'offline' }} />);

  expect(
    await screen.findByText('More lines will load when you’re back online.'),
  ).toBeOnTheScreen();
});

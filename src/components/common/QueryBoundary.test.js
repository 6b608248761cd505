import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import QueryBoundary from './QueryBoundary.js';

test.each([
  [{ status: 'offline' }, 'Not available offline'],
  [{ status: 'missing' }, 'This no longer exists'],
  [{ status: 'error', errorCode: 'permission-denied' }, 'You don’t have access'],
  [{ status: 'error', errorCode: 'internal' }, 'This didn’t load'],
])('the result %j is announced as “%s”', async (queryResult, expectedTitle) => {
  render(<QueryBoundary queryResult={queryResult} />);
  await screen.findByRole('heading', { name: expectedTitle });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedTitle);
});

test('Try again retries a failed query', async () => {
  const retry = jest.fn();
  render(<QueryBoundary queryResult={{ status: 'error', errorCode: 'internal', retry }} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(retry).toHaveBeenCalledTimes(1);
});

import { render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices.js';
import RetryNotice from './RetryNotice.js';

const QUEUED_RETRY = { status: 'queued', retryOf: 'web_42_1', queuedAt: 0, url: '' };

test.each([
  [{ retryState: 'accepted' }, /^Waiting for your CI/],
  [{ retryState: 'rejected', retryHttpStatus: 403 }, /refused the retry.*Authorization value/],
  [{ retryState: 'rejected', retryHttpStatus: 404 }, /refused the retry.*retry address/],
  [{ retryState: 'rejected', retryHttpStatus: 502 }, /had a problem/],
  [{ retryState: 'unreachable' }, /couldn’t be reached/],
])('a retry with %j reads %s', (fields, expectedText) => {
  render(
    <ServicesContext value={{}}>
      <RetryNotice retryRun={{ ...QUEUED_RETRY, ...fields }} currentTime={1000} />
    </ServicesContext>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

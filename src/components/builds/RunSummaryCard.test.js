import { act, render, screen } from '@testing-library/react-native';
import { ServicesContext } from '../../hooks/useServices.js';
import RunSummaryCard from './RunSummaryCard.js';

afterEach(() => jest.useRealTimers());

test('a running run’s duration advances each second', () => {
  jest.useFakeTimers({ now: 70_000 });
  const services = {
    clock: { getCurrentTime: () => new Date() },
    locale: 'en-US',
    timezone: 'UTC',
  };
  render(
    <ServicesContext value={services}>
      <RunSummaryCard run={{ status: 'running', startedAt: 5000, finishedAt: null, commit: '' }} />
    </ServicesContext>,
  );

  act(() => jest.advanceTimersByTime(2000));

  expect(screen.getByText('1m 7s')).toBeOnTheScreen();
});

import { calculateRunSeconds, calculateRunStatistics, getRetryFailure } from './runs.js';

test.each([
  [899_999, null],
  [900_000, 'timedOut'],
])('a retry that has been queued for %i ms has failure %s', (currentTime, expectedFailure) => {
  expect(getRetryFailure({ status: 'queued', retryOf: 'web_42_1', queuedAt: 0 }, currentTime)).toBe(
    expectedFailure,
  );
});

test('a first attempt may stay queued for any time', () => {
  expect(getRetryFailure({ status: 'queued', retryOf: null, queuedAt: 0 }, 9_000_000)).toBeNull();
});

test('a running run’s duration counts up to the current time', () => {
  expect(
    calculateRunSeconds({ status: 'running', startedAt: 1000, finishedAt: null }, 62_500),
  ).toBe(61);
});

test('a run with no start time counts from when it was reported as running', () => {
  expect(
    calculateRunSeconds({ status: 'running', startedAt: null, reportedRunningAt: 2000 }, 9000),
  ).toBe(7);
});

test('a run with no times lasts as long as its steps', () => {
  expect(
    calculateRunSeconds({
      status: 'passed',
      startedAt: null,
      steps: [{ seconds: 40 }, { seconds: 2 }],
    }),
  ).toBe(42);
});

describe('statistics', () => {
  const buildRun = (status, seconds) => ({
    status,
    startedAt: 1000,
    finishedAt: 1000 + seconds * 1000,
  });
  const runs = [
    buildRun('passed', 900),
    buildRun('passed', 60),
    buildRun('failed', 5),
    buildRun('passed', 80),
    buildRun('cancelled', 1),
  ];

  test('the pass rate excludes cancelled runs', () => {
    expect(calculateRunStatistics(runs).passPercent).toBe(75);
  });

  test('the typical duration is the median of the passed runs', () => {
    expect(calculateRunStatistics(runs).typicalSeconds).toBe(80);
  });

  test('an empty list has no pass rate and no duration', () => {
    expect(calculateRunStatistics([])).toEqual({
      resultCount: 0,
      passPercent: null,
      typicalSeconds: null,
    });
  });
});

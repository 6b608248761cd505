import { calculateForecastImpact, countOpenChangeRequests } from './changeRequests.js';

test('adds the cost to the forecast without extrapolating it', () => {
  const impact = calculateForecastImpact({
    costMinor: 250_000,
    project: { budgetTotalMinor: 1_000_000, startDate: '2027-01-01', endDate: '2027-04-10' },
    summary: { spentMinor: 400_000, oneTimeSpentMinor: 0 },
    currentDate: '2027-02-19',
  });

  expect(impact).toMatchObject({
    before: { forecastMinor: 800_000, status: 'green' },
    after: { forecastMinor: 1_050_000, status: 'red' },
  });
});

test('counts no open requests before the first proposal', () => {
  expect(countOpenChangeRequests({})).toBe(0);
});

test('does not count the requests of excludedProposerId', () => {
  expect(countOpenChangeRequests({ openChangeRequestCounts: { ana: 1, mina: 2 } }, 'ana')).toBe(2);
});

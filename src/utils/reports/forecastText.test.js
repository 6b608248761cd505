import { describeDelivery, formatProbability } from './forecastText.js';

const FORECAST = {
  status: 'ready',
  likelyDate: '2027-02-19',
  safeDate: '2027-03-05',
  endDate: '2027-03-12',
  unestimatedItemCount: 0,
};

test.each([
  ['Likely done Feb 19 – Mar 5 · due Mar 12', {}],
  ['Likely done Feb 19 · due Mar 12', { safeDate: '2027-02-19' }],
  ['Likely done Feb 19 or later · due Mar 12', { safeDate: null }],
  ['Likely over 5 years away · due Mar 12', { likelyDate: null, safeDate: null }],
  ['Forecast needs more history · due Mar 12', { status: 'needsHistory' }],
  [
    'No points left · due Mar 12 · 2 items unestimated',
    { status: 'noPointsLeft', unestimatedItemCount: 2 },
  ],
])('describes a forecast as "%s"', (expectedText, overrides) => {
  const text = describeDelivery({ ...FORECAST, ...overrides }, '2027-01-13');

  expect(text.replace(/\s/g, ' ')).toBe(expectedText);
});

test.each([
  [0, 'under 1%'],
  [0.876, '88%'],
  [0.996, 'over 99%'],
])('formats the probability %f as %s', (probability, expectedText) => {
  expect(formatProbability(probability)).toBe(expectedText);
});

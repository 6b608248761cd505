import { formatImpact } from './changeRequests.js';

test.each([
  [800_000, 5, '+$8,000 · +5 days'],
  [-4950, null, '−$49.50'],
  [0, -1, '−1 day'],
  [null, null, ''],
])('formats a cost of %s and %s days as "%s"', (costMinor, scheduleDays, expected) => {
  expect(formatImpact({ costMinor, scheduleDays }, { currency: 'USD', locale: 'en-US' })).toBe(
    expected,
  );
});

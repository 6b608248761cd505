import { formatDuration } from './buildFormat.js';

test.each([
  [0, '0s'],
  [59.6, '1m 0s'],
  [204, '3m 24s'],
  [3900, '1h 5m'],
])('%d seconds read %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

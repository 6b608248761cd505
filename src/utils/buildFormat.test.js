import { formatDuration } from './buildFormat.js';

test.each([
  [0, '0s'],
  [59.6, '1m\u00a00s'],
  [204, '3m\u00a024s'],
  [3900, '1h\u00a05m'],
])('%d seconds read %s', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

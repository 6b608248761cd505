import { measureColumn } from './tableColumns.js';

test.each([
  ['a short cell does not wrap', 'On call', 7],
  ['a sentence wraps', 'Expired cards are included', 11],
  ['a long word stays whole', 'Set PAYMENT_ERROR_RATE first', 18],
  ['a paragraph wraps at 30 characters', 'word '.repeat(100), 30],
])('%s', (description, cellText, expectedMinLength) => {
  expect(measureColumn(['Name', cellText]).minLength).toBe(expectedMinLength);
});

import { COUNT_LIMITS } from '../../domain/limits.js';
import { getErrorMessage } from './errorMessages.js';

function getLimitErrorMessage(limitName) {
  return getErrorMessage({ code: 'limit-exceeded', details: { limitName } });
}

test('an exceeded limit is named with its count', () => {
  expect(getLimitErrorMessage('spend')).toBe('A project can have at most 20,000 spend entries.');
});

test.each(Object.keys(COUNT_LIMITS))('the %s limit has a message', (limitName) => {
  expect(getLimitErrorMessage(limitName)).toContain('can have at most');
});

test('an unknown limit gets the general message', () => {
  expect(getLimitErrorMessage('labels')).toBe('Something went wrong. Try again.');
});

test('an unknown code gets the general message', () => {
  expect(getErrorMessage({ code: 'data-loss' })).toBe('Something went wrong. Try again.');
});

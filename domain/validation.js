import { number, string, ValidationError } from 'yup';
import { isCalendarDate, isTimezone } from './calendar.js';
import { AppError } from './errors.js';

// Keeps the sum of 20,000 amounts below Number.MAX_SAFE_INTEGER.
const MAX_AMOUNT_MINOR = 400_000_000_000;

export function defineOptionalText(maxLength) {
  return string()
    .typeError('Enter text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-US')} characters.`)
    .default('');
}

export function defineRequiredText(maxLength, requiredMessage) {
  return defineOptionalText(maxLength).required(requiredMessage);
}

export function defineInteger(min, max) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return number()
    .typeError(message)
    .required(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

/** Excludes `/` and `.`, so an id cannot address another Firestore path. */
export const idSchema = string()
  .required()
  .matches(/^[A-Za-z0-9][\w-]{0,199}$/);

export const optionalIdSchema = idSchema.nullable().default(null);

export const calendarDateSchema = string().required('Choose a date.').test({
  name: 'calendar-date',
  message: 'Choose a valid date.',
  skipAbsent: true,
  test: isCalendarDate,
});

/** For an object that also has a `startDate`. */
export const endDateSchema = calendarDateSchema.test(
  'date-order',
  'The end can’t be before the start.',
  (endDate, { parent }) => !(endDate < parent.startDate),
);

export const timezoneSchema = string()
  .required('Choose a time zone.')
  .test('timezone', 'Choose a time zone from the list.', isTimezone);

export const amountSchema = number()
  .typeError('Enter a valid amount.')
  .required('Enter an amount.')
  .integer('Enter a valid amount.')
  .min(-MAX_AMOUNT_MINOR, 'That amount is too large.')
  .max(MAX_AMOUNT_MINOR, 'That amount is too large.');

/** Returns `input` trimmed and with defaults. Throws on an invalid or unknown field. */
export function validateInput(objectSchema, input, context) {
  try {
    return objectSchema.exact().validateSync(input, { abortEarly: false, context });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const failures = error.inner.map(({ path, message }) => [path || 'input', message]);
    throw new AppError(
      'invalid-argument',
      failures.map((failure) => failure.join(': ')).join(' '),
      {
        // A field's first failure is its most basic one, and the last entry wins.
        fieldErrors: Object.fromEntries(failures.reverse()),
      },
    );
  }
}

// Field schemas and parsers for webhook bodies. Their messages go to the sender, after the field's path.
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { array, number, object, string } from 'yup';
import { pickFields } from '../collections.js';
import { sanitizeText } from './logLines.js';

const MAX_LABEL_LENGTH = 255;
const TIMESTAMP_PATTERN =
  /^((?:19|2\d)\d\d-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,9})?) ?(Z|UTC|[+-]\d\d:?\d\d)$/;

/** Returns a Date for ISO 8601 or GitLab's `2027-01-09 10:00:00 UTC`, and otherwise null. */
export function parseTimestamp(text) {
  const match = TIMESTAMP_PATTERN.exec(text ?? '');
  if (!match) return null;
  const [, date, timeOfDay, zone] = match;
  const instant = parseISO(`${date}T${timeOfDay}${zone.replace('UTC', 'Z')}`);
  return isValid(instant) ? instant : null;
}

/** Returns whole seconds, or null unless both timestamps are present. */
export function countSecondsBetween(startText, endText) {
  if (!startText || !endText) return null;
  return Math.max(Math.round((parseTimestamp(endText) - parseTimestamp(startText)) / 1000), 0);
}

/** Returns the first line of optional text, truncated to MAX_LABEL_LENGTH. */
export function parseLabel(text) {
  const [firstLine] = (text ?? '').trim().split('\n', 1);
  return sanitizeText(firstLine.trim(), MAX_LABEL_LENGTH);
}

/** Senders add fields over time, so unknown ones are dropped. */
export function definePayloadObject(shape) {
  return object(shape)
    .transform((value, originalValue, schema) =>
      value && schema.isType(value) ? pickFields(value, Object.keys(shape)) : value,
    )
    .typeError('must be an object.')
    .nullable()
    .default(undefined);
}

export function definePayloadList(shape) {
  return array(definePayloadObject(shape).required('must be an object.'))
    .typeError('must be an array.')
    .nullable();
}

function definePayloadInteger(min, max = Number.MAX_SAFE_INTEGER) {
  const message = `must be an integer in [${min}, ${max}].`;
  return number()
    .strict()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message)
    .nullable();
}

export const textSchema = string().strict().typeError('must be a string.').nullable();
export const requiredTextSchema = textSchema.required('is required.');
export const integerSchema = definePayloadInteger(0);
export const requiredIntegerSchema = integerSchema.required('is required.');
export const attemptSchema = definePayloadInteger(1, 1000);

export const secondsSchema = number()
  .strict()
  .typeError('must be a number.')
  .min(0, 'must not be negative.')
  .max(1e8, 'must be at most 100000000.')
  .nullable();

export const timestampSchema = textSchema.test(
  'timestamp',
  'must be an ISO 8601 time with a zone.',
  (text) => !text || parseTimestamp(text) !== null,
);

// The app opens this URL, so other schemes are rejected.
export const webUrlSchema = textSchema.matches(/^(https?:\/\/[^\s\p{Surrogate}]{1,2000})?$/u, {
  message: 'must be an http or https URL.',
});

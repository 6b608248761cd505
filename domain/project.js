import { object, string } from 'yup';
import { normalizeText } from './text.js';
import {
  amountSchema,
  calendarDateSchema,
  defineOptionalText,
  defineRequiredText,
  endDateSchema,
  timezoneSchema,
} from './validation.js';

export const projectSchema = object({
  name: defineRequiredText(80, 'Enter a project name.'),
  description: defineOptionalText(2000),
  keyPrefix: string()
    .trim()
    .uppercase()
    .matches(/^([A-Z][A-Z0-9]{1,5})?$/, 'Use 2 to 6 letters or digits, starting with a letter.')
    .default(''),
  startDate: calendarDateSchema,
  endDate: endDateSchema,
  budgetTotalMinor: amountSchema.min(0, 'The budget can’t be negative.'),
  currency: string()
    .required('Choose a currency.')
    .matches(/^[A-Z]{3}$/, 'Choose a currency.'),
  timezone: timezoneSchema,
});

/** Returns the prefix of item keys, such as CHK in CHK-142. An empty one is derived from the name. */
export function resolveKeyPrefix({ keyPrefix, name }) {
  const letters = normalizeText(name)
    .replace(/[^a-z]/g, '')
    .toUpperCase();
  return keyPrefix || (letters.length >= 2 ? letters.slice(0, 3) : 'ITEM');
}

/** The server numbers an item, so one that is still queued has no number. */
export function formatItemKey(project, item) {
  return `${project.keyPrefix}-${item.number ?? '…'}`;
}

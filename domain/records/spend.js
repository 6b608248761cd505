import { boolean, object } from 'yup';
import { getCalendarMonth } from '../calendar.js';
import {
  amountSchema,
  calendarDateSchema,
  defineOptionalText,
  defineRequiredText,
} from '../validation.js';

export const spendType = {
  collectionName: 'spend',
  permission: 'spend.write',
  // Validated with the context `{ currentDate }`, in the project's time zone.
  schema: object({
    date: calendarDateSchema.test(
      'not-future',
      'The date can’t be in the future.',
      (date, { options }) => !(date > options.context.currentDate),
    ),
    amountMinor: amountSchema.notOneOf([0], 'Enter an amount other than zero.'),
    // A category is a map key in the summary, and Firestore reserves keys such as __name__.
    category: defineRequiredText(80, 'Choose a category.').matches(
      /^(?!__)/,
      'A category can’t start with two underscores.',
    ),
    note: defineOptionalText(500),
    isOneTime: boolean().default(false),
  }),
  getSummaryCounters: ({ date, amountMinor, category, isOneTime }) => ({
    spentMinor: amountMinor,
    oneTimeSpentMinor: isOneTime ? amountMinor : 0,
    spentByMonth: { [getCalendarMonth(date)]: amountMinor },
    spentByCategory: { [category]: amountMinor },
  }),
};

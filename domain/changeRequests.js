import { boolean, object, string } from 'yup';
import { calculateProjectForecast } from './budget.js';
import { sumNumbers } from './collections.js';
import { addCounters } from './counters.js';
import { AppError } from './errors.js';
import {
  amountSchema,
  defineInteger,
  defineOptionalText,
  defineRequiredText,
} from './validation.js';

/** `costMinor` and `scheduleDays` are null when not stated, and negative for a saving. */
export const changeRequestSchema = object({
  title: defineRequiredText(120, 'Say what should change.'),
  description: defineOptionalText(4000),
  costMinor: amountSchema.nullable().default(null),
  scheduleDays: defineInteger(-999, 999).nullable().default(null),
});

export const decisionSchema = object({
  status: string().required().oneOf(['approved', 'rejected']),
  reason: defineOptionalText(1000),
  recordsSpend: boolean()
    .default(false)
    .when('status', { is: 'rejected', then: (schema) => schema.isFalse() }),
});

export function assertOpen({ id, status }) {
  if (status !== 'open') {
    throw new AppError('change-request-closed', `change request ${id} has status ${status}`);
  }
}

export function assertRevision({ revision }, expectedRevision) {
  if (revision !== expectedRevision) {
    throw new AppError(
      'stale-revision',
      `revision ${expectedRevision} is not the stored revision ${revision}`,
    );
  }
}

/** Returns the budget forecast `before` and `after` adding `costMinor` as one-time spend. */
export function calculateForecastImpact({ costMinor, project, summary, currentDate }) {
  const summaryAfter = addCounters(summary, {
    spentMinor: costMinor,
    oneTimeSpentMinor: costMinor,
  });
  return {
    before: calculateProjectForecast({ project, summary, currentDate }),
    after: calculateProjectForecast({ project, summary: summaryAfter, currentDate }),
  };
}

/** `summary.openChangeRequestCounts` maps a proposer's id to their number of open requests. */
export function countOpenChangeRequests({ openChangeRequestCounts = {} }, excludedProposerId) {
  return (
    sumNumbers(Object.values(openChangeRequestCounts)) -
    (openChangeRequestCounts[excludedProposerId] ?? 0)
  );
}

import { object, string } from 'yup';
import { defineOptionalText, defineRequiredText, optionalIdSchema } from '../validation.js';

const BUG_SEVERITIES = ['minor', 'major', 'critical'];
export const BUG_STATUSES = ['open', 'fixed', 'closed'];

function deriveFields({ before, after, userId, time }) {
  const hasNewStatus = before?.status !== after.status;
  return {
    reporterId: after.createdBy,
    severityRank: BUG_SEVERITIES.indexOf(after.severity),
    ...(before && hasNewStatus && { statusChangedBy: userId, statusChangedAt: time }),
  };
}

export const bugType = {
  collectionName: 'bugs',
  permission: 'bug.write',
  schema: object({
    title: defineRequiredText(300, 'Enter a title.'),
    steps: defineOptionalText(10_000),
    severity: string().oneOf(BUG_SEVERITIES).default('major'),
    status: string().oneOf(BUG_STATUSES).default('open'),
    photoId: optionalIdSchema,
    sourceRunId: optionalIdSchema,
    sourceChecklistItemId: optionalIdSchema,
  }),
  sharedFields: ['status'],
  revisionedFields: ['steps'],
  deriveFields,
  getSummaryCounters: (bug) => ({ bugCounts: { [bug.status]: 1 } }),
};

/** Returns the number of bugs per status. A summary has no counter for a status that was never used. */
export function getBugCounts(summary) {
  return { open: 0, fixed: 0, closed: 0, ...summary.bugCounts };
}

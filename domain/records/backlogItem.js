import { boolean, object, string } from 'yup';
import { sumNumbers } from '../collections.js';
import {
  defineInteger,
  defineOptionalText,
  defineRequiredText,
  optionalIdSchema,
} from '../validation.js';

export const ITEM_STATUSES = ['todo', 'doing', 'done'];
export const OPEN_ITEM_STATUSES = ['todo', 'doing'];

/** Counts the items of a summary or a sprint that have one of `statuses`. */
export function countItems({ itemCounts }, statuses = ITEM_STATUSES) {
  return sumNumbers(statuses.map((status) => itemCounts[status] ?? 0));
}

export function getPointCounters({ points, status }) {
  return {
    totalPoints: points,
    donePoints: status === 'done' ? points : 0,
    itemCounts: { [status]: 1 },
  };
}

function getSummaryCounters(item) {
  const isUnestimated = item.points === 0 && item.status !== 'done';
  return { ...getPointCounters(item), unestimatedItemCount: isUnestimated ? 1 : 0 };
}

// Only an active sprint records history, and only under the current date.
function getSprintCounters(item, { parentRecord: sprint, currentDate }) {
  const counters = getPointCounters(item);
  if (sprint.status !== 'active') return counters;
  return {
    ...counters,
    scopeDeltas: { [currentDate]: counters.totalPoints },
    doneDeltas: { [currentDate]: counters.donePoints },
  };
}

function deriveFields({ before, after, time }) {
  if (before?.status === after.status) return {};
  return { doneAt: after.status === 'done' ? time : null };
}

export const backlogItemType = {
  collectionName: 'backlogItems',
  permission: 'backlogItem.write',
  schema: object({
    title: defineRequiredText(300, 'Enter a title.'),
    description: defineOptionalText(10_000),
    points: defineInteger(0, 100).default(0),
    status: string().oneOf(ITEM_STATUSES).default('todo'),
    assigneeId: optionalIdSchema,
    sprintId: optionalIdSchema,
    isBlocked: boolean().default(false),
    sourceBugId: optionalIdSchema,
  }),
  revisionedFields: ['description'],
  deriveFields,
  getSummaryCounters,
  parent: { collectionName: 'sprints', idField: 'sprintId', getCounters: getSprintCounters },
};

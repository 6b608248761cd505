import { createFieldError } from '../../../domain/errors.js';
import { DEFAULT_SPEND_CATEGORY } from '../../../domain/imports.js';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { spendType } from '../../../domain/records/spend.js';
import { getItemCounterRef, reserveItemNumbers } from '../backlog/itemNumbers.js';
import { getActiveSprintLockRef } from '../sprints/sprintWrites.js';

async function assertAssigneesAreMembers(projectRef, changes) {
  const assigneeIds = new Set(changes.map(({ fields }) => fields.assigneeId).filter(Boolean));
  const memberships = await Promise.all(
    [...assigneeIds].map((id) => projectRef.collection('memberships').doc(id).get()),
  );
  if (memberships.some(({ exists }) => !exists)) {
    throw createFieldError('assigneeId', 'An assignee is no longer in this project.');
  }
}

async function prepareBacklogWrites({ batch, projectRef }, changes) {
  await assertAssigneesAreMembers(projectRef, changes);
  const createdCount = changes.filter(({ before }) => !before).length;
  if (createdCount === 0) return [];

  const counter = await getItemCounterRef(projectRef).get();
  let nextNumber = await reserveItemNumbers(batch, counter, createdCount);
  // An item that arrives done has no doneAt, so that it does not count as this week's work.
  return changes.map(({ before }) => (before ? {} : { number: nextNumber++, doneAt: null }));
}

/** `prepareWrites` makes further checks, and returns the server-assigned fields of each change. */
export const IMPORT_DEFINITIONS = {
  backlogItems: {
    recordType: backlogItemType,
    schema: backlogItemType.schema.omit(['sprintId', 'sourceBugId']),
    targetType: 'backlog',
    eventAction: 'imported backlog items',
    getParentLockRef: getActiveSprintLockRef,
    prepareWrites: prepareBacklogWrites,
  },
  spend: {
    recordType: spendType,
    schema: spendType.schema.shape({
      category: spendType.schema.fields.category.default(DEFAULT_SPEND_CATEGORY),
    }),
    targetType: 'spend',
    eventAction: 'imported spend',
  },
};

import { createFieldError } from '../../../domain/errors.js';
import { formatItemKey } from '../../../domain/project.js';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { formatUserToken } from '../../../domain/text.js';
import { getActiveSprintLockRef } from '../sprints/sprintWrites.js';
import { getItemCounterRef, reserveItemNumbers } from './itemNumbers.js';

function hasNewAssignee({ before, after }) {
  return after.assigneeId !== null && after.assigneeId !== before?.assigneeId;
}

// An item that was imported as done has no `doneAt`.
function wasDoneBeforeStart({ doneAt }, { startedAt }) {
  return doneAt === null || doneAt < startedAt;
}

function assertCanJoinSprint({ before, after }, sprint) {
  if (sprint.status === 'closed') {
    throw createFieldError('sprintId', 'That sprint is already closed.');
  }
  const staysDone = before?.status === 'done' && after.status === 'done';
  if (sprint.status === 'active' && staysDone && wasDoneBeforeStart(before, sprint)) {
    throw createFieldError('sprintId', 'This item was done before that sprint started.');
  }
}

async function prepareWrite({ batch, projectRef, counter, before, after, parentRecord: sprint }) {
  if (!after) return {};
  if (sprint && sprint.id !== before?.sprintId) assertCanJoinSprint({ before, after }, sprint);
  if (hasNewAssignee({ before, after })) {
    const membership = await projectRef.collection('memberships').doc(after.assigneeId).get();
    if (!membership.exists) {
      throw createFieldError('assigneeId', 'That person is no longer in this project.');
    }
  }
  return before ? {} : { number: await reserveItemNumbers(batch, counter, 1) };
}

function describeEvent({ project, userId, before, after }) {
  if (!after) return null;
  const itemKey = formatItemKey(project, after);
  const actor = formatUserToken(userId);
  const target = { targetType: 'backlogItem', detail: after.title };

  if (hasNewAssignee({ before, after })) {
    const summary = `${itemKey} was assigned to ${formatUserToken(after.assigneeId)}`;
    return { ...target, kind: 'backlogItem.assigned', summary, recipientIds: [after.assigneeId] };
  }
  if (!before) {
    return { ...target, kind: 'backlogItem.created', summary: `${actor} added ${itemKey}` };
  }
  if (after.status === 'done' && before.status !== 'done') {
    return { ...target, kind: 'backlogItem.done', summary: `${actor} finished ${itemKey}` };
  }
  if (after.isBlocked && !before.isBlocked) {
    return { ...target, kind: 'backlogItem.blocked', summary: `${itemKey} is blocked` };
  }
  return null;
}

export const backlogItemMutation = {
  recordType: backlogItemType,
  getParentLockRef: getActiveSprintLockRef,
  getCounterRef: getItemCounterRef,
  prepareWrite,
  describeEvent,
};

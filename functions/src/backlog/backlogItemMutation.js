import { createFieldError } from '../../../domain/errors.js';
import { formatItemKey } from '../../../domain/project.js';
import { backlogItemType } from '../../../domain/records/backlogItem.js';
import { formatUserToken } from '../../../domain/text.js';
import { reserveItemNumbers } from './itemNumbers.js';

function hasNewAssignee({ before, after }) {
  return after.assigneeId !== null && after.assigneeId !== before?.assigneeId;
}

async function prepareWrite({ batch, projectRef, before, after, parentRecord: sprint }) {
  if (!after) return {};
  if (sprint?.status === 'closed' && sprint.id !== before?.sprintId) {
    throw createFieldError('sprintId', 'That sprint is already closed.');
  }
  if (hasNewAssignee({ before, after })) {
    const membership = await projectRef.collection('memberships').doc(after.assigneeId).get();
    if (!membership.exists)
      throw createFieldError('assigneeId', 'That person is no longer in this project.');
  }
  return before ? {} : { number: await reserveItemNumbers(batch, projectRef, 1) };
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

export const backlogItemMutation = { recordType: backlogItemType, prepareWrite, describeEvent };

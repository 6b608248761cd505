import { AppError, createFieldError } from '../../../domain/errors.js';
import { ITEM_STATUSES } from '../../../domain/records/backlogItem.js';
import { sprintType } from '../../../domain/records/sprint.js';
import { formatUserToken } from '../../../domain/text.js';
import { moveSprintItems } from './sprintWrites.js';

function assertFrozenDatesUnchanged({ before, after }) {
  if (before.status !== 'planned' && after.startDate !== before.startDate) {
    throw createFieldError('startDate', 'The start date can’t change once a sprint has started.');
  }
  if (before.status === 'closed' && after.endDate !== before.endDate) {
    throw createFieldError('endDate', 'The end date can’t change once a sprint is closed.');
  }
}

async function prepareDeletion(context) {
  const { id: sprintId, status } = context.before;
  if (status !== 'planned') {
    throw new AppError('sprint-started', `sprint ${sprintId} is ${status}, expected planned`);
  }
  await moveSprintItems(context, { sprintId, statuses: ITEM_STATUSES, targetSprintId: null });
}

async function prepareWrite(context) {
  const { operation } = context.mutation;
  if (operation === 'update') assertFrozenDatesUnchanged(context);
  if (operation === 'delete') await prepareDeletion(context);
}

function describeEvent({ before, after, userId }) {
  if (before) return null;
  return {
    kind: 'sprint.created',
    targetType: 'sprint',
    summary: `${formatUserToken(userId)} created ${after.name}`,
    detail: after.goal,
  };
}

export const sprintMutation = { recordType: sprintType, prepareWrite, describeEvent };

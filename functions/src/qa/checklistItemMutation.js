import { AppError } from '../../../domain/errors.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { formatUserToken } from '../../../domain/text.js';

function prepareWrite({ before, after, parentRecord: checklist }) {
  if (!after) return;
  if (!checklist) throw new AppError('not-found', `checklist ${after.checklistId} does not exist`);
  if (!before) assertWithinLimit('checklistSize', checklist.itemCount + 1);
  if (before && before.checklistId !== after.checklistId) {
    throw new AppError('invalid-argument', `checklistId of item ${before.id} is immutable`);
  }
}

function describeEvent({ before, after, userId, parentRecord: checklist }) {
  const isNewlyChecked = before?.checked === false && after?.checked;
  if (!isNewlyChecked || checklist.checkedCount + 1 < checklist.itemCount) return null;
  return {
    kind: 'checklist.completed',
    targetType: 'checklist',
    targetId: checklist.id,
    summary: `${formatUserToken(userId)} completed a checklist`,
    detail: checklist.title,
  };
}

export const checklistItemMutation = { recordType: checklistItemType, prepareWrite, describeEvent };

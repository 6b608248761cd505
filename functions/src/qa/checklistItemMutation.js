import { AppError } from '../../../domain/errors.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';

function prepareWrite({ before, after, parentRecord: checklist }) {
  if (!after) return;
  if (!checklist) throw new AppError('not-found', `checklist ${after.checklistId} does not exist`);
  if (!before) assertWithinLimit('checklistSize', checklist.itemCount + 1);
  if (before && before.checklistId !== after.checklistId) {
    throw new AppError('invalid-argument', `checklistId of item ${before.id} is immutable`);
  }
}

export const checklistItemMutation = { recordType: checklistItemType, prepareWrite };

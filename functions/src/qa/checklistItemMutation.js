import { checklistItemType } from '../../../domain/records/checklistItem.js';

export const checklistItemMutation = { recordType: checklistItemType };

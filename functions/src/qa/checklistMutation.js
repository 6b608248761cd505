import { checklistType } from '../../../domain/records/checklist.js';

export const checklistMutation = { recordType: checklistType };

import { backlogItemType } from './backlogItem.js';
import { bugType } from './bug.js';
import { checklistType } from './checklist.js';
import { checklistItemType } from './checklistItem.js';
import { designItemType } from './designItem.js';
import { docType } from './doc.js';
import { milestoneType } from './milestone.js';
import { reportNoteType } from './reportNote.js';
import { riskType } from './risk.js';
import { spendType } from './spend.js';
import { sprintType } from './sprint.js';

/** The team records that applyMutation writes. docs/architecture.md describes a type's fields. */
export const RECORD_TYPES = [
  backlogItemType,
  bugType,
  checklistItemType,
  checklistType,
  designItemType,
  docType,
  milestoneType,
  reportNoteType,
  riskType,
  spendType,
  sprintType,
];

export function findRecordType(collectionName) {
  return RECORD_TYPES.find((recordType) => recordType.collectionName === collectionName);
}

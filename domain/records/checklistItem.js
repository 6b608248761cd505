import { boolean, object } from 'yup';
import { defineInteger, defineOptionalText, defineRequiredText, idSchema } from '../validation.js';

export const MAX_ITEM_TEXT_LENGTH = 300;

function deriveFields({ before, after, userId, time }) {
  if (before?.checked === after.checked) return {};
  return after.checked
    ? { checkedBy: userId, checkedAt: time }
    : { checkedBy: null, checkedAt: null };
}

export const checklistItemType = {
  collectionName: 'checklistItems',
  permission: 'checklist.write',
  schema: object({
    checklistId: idSchema,
    position: defineInteger(0, Number.MAX_SAFE_INTEGER).default(0),
    text: defineRequiredText(MAX_ITEM_TEXT_LENGTH, 'Enter what to check.'),
    checked: boolean().default(false),
    note: defineOptionalText(1000),
  }),
  revisionedFields: ['note'],
  deriveFields,
  parent: {
    collectionName: 'checklists',
    idField: 'checklistId',
    getCounters: (item) => ({ itemCount: 1, checkedCount: item.checked ? 1 : 0 }),
  },
};

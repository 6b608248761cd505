import { object } from 'yup';
import { defineRequiredText } from '../validation.js';

export const checklistType = {
  collectionName: 'checklists',
  permission: 'checklist.write',
  schema: object({ title: defineRequiredText(120, 'Enter a title.') }),
  initialFields: { itemCount: 0, checkedCount: 0 },
};

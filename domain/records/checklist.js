import { object } from 'yup';

export const checklistType = {
  collectionName: 'checklists',
  permission: 'checklist.write',
  schema: object({}),
};

import { object } from 'yup';

export const checklistItemType = {
  collectionName: 'checklistItems',
  permission: 'checklist.write',
  schema: object({}),
};

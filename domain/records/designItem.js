import { object } from 'yup';

export const designItemType = {
  collectionName: 'designItems',
  permission: 'designItem.write',
  schema: object({}),
};

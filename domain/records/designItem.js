import { object } from 'yup';
import { defineOptionalText, defineRequiredText, idSchema } from '../validation.js';

export const designItemType = {
  collectionName: 'designItems',
  permission: 'designItem.write',
  schema: object({
    imageId: idSchema.required('Choose an image.').default(null),
    title: defineRequiredText(120, 'Enter a title.'),
    specText: defineOptionalText(10_000),
  }),
  revisionedFields: ['specText'],
};

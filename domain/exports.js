import { object, string } from 'yup';
import { idSchema, optionalIdSchema } from './validation.js';

// Keeps a page of the longest descriptions under a function's 32 MB response limit.
export const EXPORT_PAGE_SIZE = 500;

export const EXPORT_ORDER_FIELDS = { backlogItems: 'number', spend: 'date' };

export const exportPageSchema = object({
  projectId: idSchema,
  collectionName: string().required().oneOf(Object.keys(EXPORT_ORDER_FIELDS)),
  afterId: optionalIdSchema,
});

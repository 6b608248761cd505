import { array, boolean, object, string } from 'yup';
import { defineInteger, idSchema, optionalIdSchema } from './validation.js';

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
export const MAX_IMPORT_ROWS = 5000;
// Keeps a batch of the longest descriptions under Firestore's 10 MiB commit limit.
export const IMPORT_BATCH_SIZE = 250;

export const DEFAULT_SPEND_CATEGORY = 'Other';

// A row of a Milepost export names its record. Any other row has a key that is stable across imports.
const rowIdentitySchema = object({
  recordId: optionalIdSchema,
  sourceKey: string().required().max(1000),
});

const importTargetSchema = object({
  projectId: idSchema,
  collectionName: string().required().oneOf(['backlogItems', 'spend']),
});

export const importLimitCheckSchema = importTargetSchema.shape({
  rows: array(rowIdentitySchema).required().min(1).max(MAX_IMPORT_ROWS),
});

export const importBatchSchema = importTargetSchema.shape({
  rows: array(rowIdentitySchema.shape({ fields: object().required() }))
    .required()
    .min(1)
    .max(IMPORT_BATCH_SIZE),
  isLastBatch: boolean().default(true),
  // The totals of this import's earlier batches.
  createdCount: defineInteger(0, MAX_IMPORT_ROWS).default(0),
  updatedCount: defineInteger(0, MAX_IMPORT_ROWS).default(0),
});

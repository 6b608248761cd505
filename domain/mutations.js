import { object, string } from 'yup';
import { defineInteger, idSchema, optionalIdSchema } from './validation.js';

export const mutationSchema = object({
  id: idSchema,
  projectId: idSchema,
  collectionName: string().required(),
  recordId: idSchema,
  operation: string().required().oneOf(['create', 'update', 'delete']),
  fields: object().default({}),
  baseRevision: optionalIdSchema,
  // The record's parent as the sender last saw it. If it is current, it saves the server a read round trip.
  parentId: optionalIdSchema,
  // Increases with each mutation from a device. Aggregates store the latest one per user.
  sequence: defineInteger(0, Number.MAX_SAFE_INTEGER).default(0),
});

export function changesRevisionedField(recordType, fields) {
  return (recordType.revisionedFields ?? []).some((fieldName) => fieldName in fields);
}

/**
 * Returns every field that a create or update writes: the given ones and those derived from them.
 * The server stores the result, and the app shows the same result while the write is pending.
 */
export function deriveWrittenFields(recordType, { mutationId, before, fields, userId, time }) {
  const writtenFields = { ...fields, updatedBy: userId, updatedAt: time };
  if (!before) {
    Object.assign(writtenFields, recordType.initialFields, { createdBy: userId, createdAt: time });
  }
  // An id, unlike a count, cannot match by coincidence after two people edit offline.
  if (changesRevisionedField(recordType, fields)) {
    writtenFields.revision = mutationId;
  }
  const after = { ...before, ...writtenFields };
  return { ...writtenFields, ...recordType.deriveFields?.({ before, after, userId, time }) };
}

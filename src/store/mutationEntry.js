import { getCalendarDate } from '../../domain/calendar.js';
import { pickChangedFields } from '../../domain/collections.js';
import { deriveWrittenFields } from '../../domain/mutations.js';
import { getCollectionPath } from '../services/queries/descriptors.js';

function getOperation(before, fields) {
  if (!fields) return 'delete';
  return before ? 'update' : 'create';
}

/** Returns the queue entry of a team edit. `before` is null for a create; `fields` for a delete. */
export function buildMutationEntry(
  recordType,
  { id, project, userId, time, recordId, before, fields },
) {
  const { collectionName } = recordType;
  const writtenFields =
    fields && deriveWrittenFields(recordType, { mutationId: id, before, fields, userId, time });

  return {
    id,
    queueName: 'mutations',
    queuedAt: time,
    userId,
    projectId: project.id,
    currentDate: getCalendarDate(time, project.timezone),
    collectionName,
    collectionPath: getCollectionPath(project.id, collectionName),
    recordId,
    operation: getOperation(before, fields),
    fields: fields ?? {},
    derivedFields: fields && pickChangedFields(fields, writtenFields),
    baseRevision: before?.revision ?? null,
    before,
    record: fields && { ...before, ...writtenFields, id: recordId, projectId: project.id },
  };
}

import { addDays } from 'date-fns/addDays';
import { getCalendarDate } from '../../../domain/calendar.js';
import { pickFields } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';
import { assertWithinLimit, COUNT_LIMITS } from '../../../domain/limits.js';
import { changesRevisionedField, deriveWrittenFields } from '../../../domain/mutations.js';
import { getRecordCount } from '../../../domain/summary.js';
import { validateInput } from '../../../domain/validation.js';
import { authorizeMember } from '../common/access.js';
import {
  getProjectRef,
  getSummaryRef,
  readRecord,
  requireRecord,
  writeRecord,
} from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { writeAggregates } from './aggregates.js';
import { getMutationDefinition } from './definitions.js';
import { fetchParentSnapshots, getParentRef } from './parents.js';

const IDEMPOTENCY_KEY_LIFETIME_DAYS = 90;

function readTargetRecord(mutation, recordSnapshot) {
  if (mutation.operation !== 'create') return requireRecord(recordSnapshot);
  if (recordSnapshot.exists) {
    throw new AppError('already-exists', `document ${recordSnapshot.ref.path} already exists`);
  }
  return null;
}

/** Validates the whole record as it would stand, and returns only the fields to write. */
function validateFields(recordType, { fields, baseRevision }, { before, currentDate }) {
  const storedFields = pickFields(before ?? {}, Object.keys(recordType.schema.fields));
  const validFields = validateInput(
    recordType.schema,
    { ...storedFields, ...fields },
    { currentDate },
  );
  if (!before) return validFields;

  if (changesRevisionedField(recordType, fields) && baseRevision !== before.revision) {
    throw new AppError(
      'stale-revision',
      `baseRevision ${baseRevision} is not the stored revision ${before.revision}`,
    );
  }
  return pickFields(validFields, Object.keys(fields));
}

async function commitMutation({ database, clock }, userId, mutation) {
  const { id: mutationId, projectId, collectionName, recordId, operation } = mutation;
  const { recordType, getParentLockRef, getCounterRef, prepareWrite, describeEvent } =
    getMutationDefinition(collectionName);
  const projectRef = getProjectRef(database, projectId);

  const { project, membership, extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: recordType.permission,
    extraRefs: [
      projectRef.collection('idempotencyKeys').doc(mutationId),
      projectRef.collection(collectionName).doc(recordId),
      getSummaryRef(projectRef),
      getParentRef(recordType, projectRef, mutation.parentId),
      getParentLockRef?.(projectRef),
      operation === 'create' && getCounterRef?.(projectRef),
    ],
  });
  const [keySnapshot, recordSnapshot, summarySnapshot, prefetchedParent, parentLock, counter] =
    extraSnapshots;
  if (keySnapshot.exists) return { version: keySnapshot.get('version') };
  if (operation === 'delete' && !recordSnapshot.exists) return { version: 0 };
  if (operation === 'create' && collectionName in COUNT_LIMITS) {
    assertWithinLimit(collectionName, getRecordCount(summarySnapshot.data(), collectionName) + 1);
  }

  const time = clock.getCurrentTime();
  const currentDate = getCalendarDate(time, project.timezone);
  const before = readTargetRecord(mutation, recordSnapshot);
  const fields =
    operation === 'delete' ? null : validateFields(recordType, mutation, { before, currentDate });
  const writtenFields =
    fields && deriveWrittenFields(recordType, { mutationId, before, fields, userId, time });
  const after = writtenFields && { ...before, ...writtenFields, id: recordId };

  const changes = [{ before, after }];
  const parentSnapshots = await fetchParentSnapshots(
    recordType,
    projectRef,
    changes,
    prefetchedParent,
  );
  const parentSnapshot = parentSnapshots.find(
    ({ id }) => id === after?.[recordType.parent.idField],
  );
  // A parent that the mutation does not set can be deleted concurrently. The record's precondition
  // then fails, and the commit is retried.
  const readParent = recordType.parent?.idField in mutation.fields ? requireRecord : readRecord;
  const parentRecord = parentSnapshot ? readParent(parentSnapshot) : null;

  const batch = database.batch();
  const context = {
    batch,
    projectRef,
    project,
    userId,
    role: membership.role,
    mutation,
    before,
    after,
    parentRecord,
    counter,
    time,
    currentDate,
  };
  const serverFields = await prepareWrite?.(context);
  const event = describeEvent?.({ ...context, after: after && { ...after, ...serverFields } });
  const version = (before?.version ?? 0) + 1;

  batch.create(keySnapshot.ref, {
    version,
    expiresAt: addDays(time, IDEMPOTENCY_KEY_LIFETIME_DAYS),
  });
  writeRecord(
    batch,
    recordSnapshot,
    writtenFields && { ...writtenFields, ...serverFields, projectId, version },
  );
  writeAggregates(recordType, context, { changes, parentSnapshots, parentLock });
  if (event) {
    writeEvent(batch, projectRef, {
      targetId: recordId,
      actorId: userId,
      createdAt: time,
      ...event,
    });
  }
  await batch.commit();
  return { version };
}

/** Creates, updates or deletes one team record. A repeated mutation id writes nothing. */
export function applyMutation(dependencies, { userId, input }) {
  return retryOnConflict(() => commitMutation(dependencies, userId, input));
}

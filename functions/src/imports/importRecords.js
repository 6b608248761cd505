import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '../../../domain/calendar.js';
import { pickChangedFields, pickFields } from '../../../domain/collections.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { deriveWrittenFields } from '../../../domain/mutations.js';
import { getRecordCount } from '../../../domain/summary.js';
import { formatUserToken } from '../../../domain/text.js';
import { validateInput } from '../../../domain/validation.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, getSummaryRef, readRecord, writeRecord } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { writeAggregates } from '../mutations/aggregates.js';
import { fetchParentSnapshots } from '../mutations/parents.js';
import { IMPORT_DEFINITIONS } from './definitions.js';
import { listRecordRefs } from './rowRecords.js';

/** Returns `{ snapshot, before, after, fields }`, or null if the record already matches the row. */
function planChange({ recordType, schema }, { userId, time, currentDate }, row, snapshot) {
  const before = readRecord(snapshot);
  const validFields = validateInput(schema, row.fields, { currentDate });
  const changedFields = before
    ? pickChangedFields(before, pickFields(validFields, Object.keys(row.fields)))
    : { ...recordType.schema.getDefault(), ...validFields };
  if (Object.keys(changedFields).length === 0) return null;

  const fields = deriveWrittenFields(recordType, {
    mutationId: randomUUID(),
    before,
    fields: changedFields,
    userId,
    time,
  });
  return { snapshot, before, after: { ...before, ...fields }, fields };
}

async function writeChanges({ recordType, prepareWrites }, context, changes) {
  const { batch, projectRef, parentLock } = context;
  const [serverFields, parentSnapshots] = await Promise.all([
    prepareWrites?.(context, changes),
    fetchParentSnapshots(recordType, projectRef, changes),
  ]);
  changes.forEach(({ snapshot, before, fields }, index) =>
    writeRecord(batch, snapshot, {
      ...fields,
      ...serverFields?.[index],
      projectId: projectRef.id,
      version: (before?.version ?? 0) + 1,
    }),
  );
  writeAggregates(recordType, context, { changes, parentSnapshots, parentLock });
}

function writeImportEvent({ targetType, eventAction }, context, { createdCount, updatedCount }) {
  const { batch, projectRef, userId, time } = context;
  writeEvent(batch, projectRef, {
    kind: `${targetType}.imported`,
    targetType,
    targetId: projectRef.id,
    summary: `${formatUserToken(userId)} ${eventAction}`,
    detail: `${createdCount.toLocaleString('en-US')} added, ${updatedCount.toLocaleString('en-US')} updated`,
    actorId: userId,
    createdAt: time,
  });
}

async function commitBatch({ database, clock }, userId, input) {
  const { projectId, collectionName, rows, isLastBatch } = input;
  const definition = IMPORT_DEFINITIONS[collectionName];
  const projectRef = getProjectRef(database, projectId);
  const { project, extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'import.run',
    extraRefs: [
      getSummaryRef(projectRef),
      definition.getParentLockRef?.(projectRef),
      ...listRecordRefs(projectRef, input),
    ],
  });
  const [summarySnapshot, parentLock, ...recordSnapshots] = extraSnapshots;

  const time = clock.getCurrentTime();
  const currentDate = getCalendarDate(time, project.timezone);
  const context = { batch: database.batch(), projectRef, parentLock, userId, time, currentDate };
  const changes = rows
    .map((row, index) => planChange(definition, context, row, recordSnapshots[index]))
    .filter(Boolean);
  const createdCount = changes.filter(({ before }) => !before).length;
  assertWithinLimit(
    collectionName,
    getRecordCount(summarySnapshot.data(), collectionName) + createdCount,
  );

  const totals = {
    createdCount: input.createdCount + createdCount,
    updatedCount: input.updatedCount + changes.length - createdCount,
  };
  if (changes.length > 0) await writeChanges(definition, context, changes);
  if (isLastBatch && totals.createdCount + totals.updatedCount > 0) {
    writeImportEvent(definition, context, totals);
  }
  await context.batch.commit();
  return totals;
}

/** Creates or updates one batch of rows, and returns the import's totals. A repeat changes nothing. */
export function importRecords(dependencies, { userId, input }) {
  return retryOnConflict(() => commitBatch(dependencies, userId, input));
}

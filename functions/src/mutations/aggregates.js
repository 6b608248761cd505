import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import {
  addCounters,
  calculateParentDeltas,
  calculateSummaryDeltas,
} from '../../../domain/counters.js';
import {
  convertToIncrements,
  getSummaryRef,
  readRecord,
  writeRecord,
} from '../common/documents.js';

function sumDeltas(changes, calculateDeltas) {
  return changes.reduce((total, change) => addCounters(total, calculateDeltas(change)), {});
}

/** Converts nested deltas to the alternating paths and values that `update` takes. */
function listIncrementArguments(deltas, pathPrefix = []) {
  return Object.entries(deltas).flatMap(([name, delta]) =>
    typeof delta === 'number'
      ? [new FieldPath(...pathPrefix, name), FieldValue.increment(delta)]
      : listIncrementArguments(delta, [...pathPrefix, name]),
  );
}

function writeSummary(recordType, { batch, projectRef, userId, mutation }, changes) {
  const deltas = sumDeltas(changes, (change) => calculateSummaryDeltas(recordType, change));
  if (Object.keys(deltas).length === 0) return;

  const sequenceFields = mutation && { appliedSequences: { [userId]: mutation.sequence } };
  batch.set(
    getSummaryRef(projectRef),
    { ...convertToIncrements(deltas), ...sequenceFields },
    { merge: true },
  );
}

function writeParent({ batch, userId, mutation, time }, { snapshot, deltas }) {
  const sequenceArguments = mutation
    ? [new FieldPath('appliedSequences', userId), mutation.sequence]
    : [];
  batch.update(
    snapshot.ref,
    'updatedAt',
    time,
    'updatedBy',
    userId,
    ...listIncrementArguments(deltas),
    ...sequenceArguments,
  );
}

function listParentUpdates(recordType, { currentDate }, { changes, parentSnapshots }) {
  return parentSnapshots
    .filter(({ exists }) => exists)
    .map((snapshot) => {
      const options = { parentRecord: readRecord(snapshot), currentDate };
      const deltas = sumDeltas(changes, (change) =>
        calculateParentDeltas(recordType, change, options),
      );
      return { snapshot, deltas };
    })
    .filter(({ deltas }) => Object.keys(deltas).length > 0);
}

/**
 * Adds the effect of `changes` on the summary and on the records' parents to the batch, as
 * increments. If the context has a queued `mutation`, each aggregate stores its sequence, which tells
 * the sender's device that it is already counted.
 *
 * `parentLock` is a document that changes with every parent field that the deltas depend on. The
 * commit requires it to be unchanged since it was read.
 */
export function writeAggregates(recordType, context, { changes, parentSnapshots, parentLock }) {
  writeSummary(recordType, context, changes);

  const parentUpdates = listParentUpdates(recordType, context, { changes, parentSnapshots });
  parentUpdates.forEach((update) => writeParent(context, update));
  if (parentLock && parentUpdates.length > 0) {
    // A write that changes no field keeps the lock's update time, so concurrent edits all pass.
    const { idField } = recordType.parent;
    writeRecord(context.batch, parentLock, { [idField]: parentLock.get(idField) ?? null });
  }
}

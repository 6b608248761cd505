import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import {
  addCounters,
  calculateParentDeltas,
  calculateSummaryDeltas,
} from '../../../domain/counters.js';
import { convertToIncrements, getSummaryRef, readRecord } from '../common/documents.js';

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

function writeParent(recordType, context, { changes, snapshot, parentLock }) {
  const { batch, userId, mutation, time, currentDate } = context;
  const parentRecord = readRecord(snapshot);
  const deltas = sumDeltas(changes, (change) =>
    calculateParentDeltas(recordType, change, { parentRecord, currentDate }),
  );
  if (Object.keys(deltas).length === 0) return;

  const updateArguments = ['updatedAt', time, ...listIncrementArguments(deltas)];
  if (mutation) updateArguments.push(new FieldPath('appliedSequences', userId), mutation.sequence);

  if (parentLock?.exists) {
    // A write that changes no field keeps the lock's update time, so concurrent edits all pass.
    batch.update(parentLock.ref, parentLock.data(), { lastUpdateTime: parentLock.updateTime });
    batch.update(snapshot.ref, ...updateArguments);
  } else {
    batch.update(snapshot.ref, ...updateArguments, { lastUpdateTime: snapshot.updateTime });
  }
}

/**
 * Adds the effect of `changes` on the summary and on the records' parents to the batch. If the
 * context has a queued `mutation`, each aggregate stores its sequence, which tells the sender's
 * device that it is already counted.
 *
 * The commit requires each parent to be unchanged since it was read. An existing `parentLock` is
 * required to be unchanged instead: it must change with any parent field that the deltas depend on.
 */
export function writeAggregates(recordType, context, { changes, parentSnapshots, parentLock }) {
  writeSummary(recordType, context, changes);
  for (const snapshot of parentSnapshots.filter(({ exists }) => exists)) {
    writeParent(recordType, context, { changes, snapshot, parentLock });
  }
}

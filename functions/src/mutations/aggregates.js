import { pickFields } from '../../../domain/collections.js';
import {
  addCounters,
  calculateParentDeltas,
  calculateSummaryDeltas,
} from '../../../domain/counters.js';
import { convertToIncrements, getSummaryRef, readRecord } from '../common/documents.js';

/** Reads the parents of the records on both sides of `changes`, each of them once. */
export async function fetchParentSnapshots({ parent }, projectRef, changes) {
  if (!parent) return [];
  const parentIds = changes
    .flatMap(({ before, after }) => [before?.[parent.idField], after?.[parent.idField]])
    .filter(Boolean);
  const parentRefs = [...new Set(parentIds)].map((id) =>
    projectRef.collection(parent.collectionName).doc(id),
  );
  return parentRefs.length > 0 ? projectRef.firestore.getAll(...parentRefs) : [];
}

function sumDeltas(changes, calculateDeltas) {
  return changes.reduce((total, change) => addCounters(total, calculateDeltas(change)), {});
}

/**
 * Adds the effect of `changes` on the summary and on the records' parents to the batch. If the
 * context has a queued `mutation`, each aggregate stores its sequence, which tells the sender's
 * device that it is already counted.
 */
export function writeAggregates(recordType, context, { changes, parentSnapshots }) {
  const { batch, projectRef, userId, mutation, time, currentDate } = context;
  const getSequenceFields = (storedSequences) =>
    mutation && { appliedSequences: { ...storedSequences, [userId]: mutation.sequence } };

  const summaryDeltas = sumDeltas(changes, (change) => calculateSummaryDeltas(recordType, change));
  if (Object.keys(summaryDeltas).length > 0) {
    batch.set(
      getSummaryRef(projectRef),
      { ...convertToIncrements(summaryDeltas), ...getSequenceFields() },
      { merge: true },
    );
  }

  for (const snapshot of parentSnapshots.filter(({ exists }) => exists)) {
    const parentRecord = readRecord(snapshot);
    const deltas = sumDeltas(changes, (change) =>
      calculateParentDeltas(recordType, change, { parentRecord, currentDate }),
    );
    const counterNames = Object.keys(deltas);
    if (counterNames.length === 0) continue;

    const counters = addCounters(pickFields(parentRecord, counterNames), deltas);
    batch.update(
      snapshot.ref,
      { ...counters, ...getSequenceFields(parentRecord.appliedSequences), updatedAt: time },
      { lastUpdateTime: snapshot.updateTime },
    );
  }
}

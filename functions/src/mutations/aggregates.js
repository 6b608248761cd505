import { pickFields } from '../../../domain/collections.js';
import {
  addCounters,
  calculateParentDeltas,
  calculateSummaryDeltas,
} from '../../../domain/counters.js';
import { convertToIncrements, getSummaryRef, readRecord } from '../common/documents.js';

/** Reads the parent of the record before and after the change: at most two documents. */
export async function fetchParentSnapshots({ parent }, { projectRef, before, after }) {
  if (!parent) return [];
  const parentIds = new Set([before?.[parent.idField], after?.[parent.idField]].filter(Boolean));
  const parentRefs = [...parentIds].map((id) =>
    projectRef.collection(parent.collectionName).doc(id),
  );
  return parentRefs.length > 0 ? projectRef.firestore.getAll(...parentRefs) : [];
}

/**
 * Adds the change's effect on the summary and on the record's parents to the batch. Each aggregate
 * stores the mutation's sequence, which tells the sender's device that it is already counted.
 */
export function writeAggregates(recordType, context, parentSnapshots) {
  const { batch, projectRef, userId, mutation, time, currentDate } = context;

  const summaryDeltas = calculateSummaryDeltas(recordType, context);
  if (Object.keys(summaryDeltas).length > 0) {
    const appliedSequences = { [userId]: mutation.sequence };
    batch.set(
      getSummaryRef(projectRef),
      { ...convertToIncrements(summaryDeltas), appliedSequences },
      { merge: true },
    );
  }

  for (const snapshot of parentSnapshots.filter(({ exists }) => exists)) {
    const parentRecord = readRecord(snapshot);
    const deltas = calculateParentDeltas(recordType, context, { parentRecord, currentDate });
    const counterNames = Object.keys(deltas);
    if (counterNames.length === 0) continue;

    const counters = addCounters(pickFields(parentRecord, counterNames), deltas);
    const appliedSequences = { ...parentRecord.appliedSequences, [userId]: mutation.sequence };
    batch.update(
      snapshot.ref,
      { ...counters, appliedSequences, updatedAt: time },
      { lastUpdateTime: snapshot.updateTime },
    );
  }
}

import { FieldValue } from 'firebase-admin/firestore';
import { pickFields } from '../../../domain/collections.js';
import { addCounters } from '../../../domain/counters.js';
import { getPointCounters } from '../../../domain/records/backlogItem.js';

function buildUpdateMetadata({ userId, time }) {
  return { updatedBy: userId, updatedAt: time, version: FieldValue.increment(1) };
}

/**
 * This document's `sprintId` names the active sprint, or is null. Every start and close writes it,
 * so no sprint changes its status while it is unchanged.
 */
export function getActiveSprintLockRef(projectRef) {
  return projectRef.collection('locks').doc('activeSprint');
}

/**
 * Adds the update to `context.batch`, on condition that the sprint is unchanged since it was read.
 * Every change to an item's points, status or sprint also writes its sprint, so this precondition
 * covers the items that were read after the sprint.
 */
export function updateSprint(context, sprintSnapshot, fields) {
  context.batch.update(
    sprintSnapshot.ref,
    { ...fields, ...buildUpdateMetadata(context) },
    { lastUpdateTime: sprintSnapshot.updateTime },
  );
}

/**
 * Moves a sprint's items that have one of `statuses` to `targetSprintId`, or to the backlog if that
 * is null. Returns the sum of their counters.
 */
export async function moveSprintItems(context, { sprintId, statuses, targetSprintId }) {
  const items = await context.projectRef
    .collection('backlogItems')
    .where('sprintId', '==', sprintId)
    .where('status', 'in', statuses)
    .select('points', 'status')
    .get();

  let movedCounters = {};
  for (const item of items.docs) {
    context.batch.update(item.ref, { sprintId: targetSprintId, ...buildUpdateMetadata(context) });
    movedCounters = addCounters(movedCounters, getPointCounters(item.data()));
  }
  return movedCounters;
}

/** Returns the sprint's changed counters after items move in (`factor` 1) or out (`factor` -1). */
export function adjustSprintCounters(sprint, movedCounters, factor) {
  return addCounters(pickFields(sprint, Object.keys(movedCounters)), movedCounters, factor);
}

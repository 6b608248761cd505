import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors.js';
import { SUMMARY_ID } from '../../../domain/summary.js';

export function getProjectRef(database, projectId) {
  return database.collection('projects').doc(projectId);
}

export function getSummaryRef(projectRef) {
  return projectRef.collection('summaries').doc(SUMMARY_ID);
}

/** Returns `{ id, ...fields }`, or null for a missing document. */
export function readRecord(snapshot) {
  return snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null;
}

export function requireRecord(snapshot) {
  if (!snapshot.exists) {
    throw new AppError('not-found', `document ${snapshot.ref.path} does not exist`);
  }
  return readRecord(snapshot);
}

/** Adds a write that requires the document to be as it was read. Null `fields` delete it. */
export function writeRecord(batch, recordSnapshot, fields) {
  const precondition = { lastUpdateTime: recordSnapshot.updateTime };
  if (!fields) {
    batch.delete(recordSnapshot.ref, precondition);
  } else if (recordSnapshot.exists) {
    batch.update(recordSnapshot.ref, fields, precondition);
  } else {
    batch.create(recordSnapshot.ref, fields);
  }
}

/** Converts nested deltas to increments, for `set(…, { merge: true })`. */
export function convertToIncrements(deltas) {
  return Object.fromEntries(
    Object.entries(deltas).map(([name, delta]) => [
      name,
      typeof delta === 'number' ? FieldValue.increment(delta) : convertToIncrements(delta),
    ]),
  );
}

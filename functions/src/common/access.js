import { AppError } from '../../../domain/errors.js';
import { assertPermission } from '../../../domain/permissions.js';
import { readRecord, requireRecord } from './documents.js';

export function getDeletionMarkerRef(database, userId) {
  return database.collection('deletedUsers').doc(userId);
}

// An ID token outlives its account by up to an hour.
function assertNotDeleted(deletionMarker) {
  if (deletionMarker.exists) {
    throw new AppError('permission-denied', `user ${deletionMarker.id} is deleted`);
  }
}

/** Returns the caller's profile, for operations outside a project. */
export async function authorizeUser(database, userId) {
  const [deletionMarker, profile] = await database.getAll(
    getDeletionMarkerRef(database, userId),
    database.collection('users').doc(userId),
  );
  assertNotDeleted(deletionMarker);
  return requireRecord(profile);
}

/**
 * Checks the caller's live membership against `permission`. `reader` is the database or a
 * transaction. `extraRefs` are read in the same round trip and returned as `extraSnapshots`, in
 * the same order; an absent reference gives undefined.
 */
export async function authorizeMember(reader, { projectRef, userId, permission, extraRefs = [] }) {
  const [deletionMarker, membership, project, ...snapshots] = await reader.getAll(
    getDeletionMarkerRef(projectRef.firestore, userId),
    projectRef.collection('memberships').doc(userId),
    projectRef,
    ...extraRefs.filter(Boolean),
  );
  assertNotDeleted(deletionMarker);
  if (!membership.exists) {
    throw new AppError(
      'permission-denied',
      `user ${userId} is not a member of project ${projectRef.id}`,
    );
  }
  assertPermission(membership.get('role'), permission);
  const extraSnapshots = extraRefs.map((ref) => (ref ? snapshots.shift() : undefined));
  return { project: requireRecord(project), membership: readRecord(membership), extraSnapshots };
}

import { assertWithinLimit } from '../../../domain/limits.js';
import { buildUserMembershipsQuery } from './memberships.js';

/**
 * Throws unless both the project and the user can have one more membership. It reads and then
 * writes, so it must follow the last read of `transaction`.
 *
 * A query in the transaction would lock every membership. Concurrent additions conflict on a lock
 * document instead, and the transaction that is retried counts again.
 */
export async function reserveMembership(transaction, projectRef, { userId, time }) {
  const database = projectRef.firestore;
  const lockRefs = [
    projectRef.collection('locks').doc('memberships'),
    database.doc(`users/${userId}/locks/memberships`),
  ];
  await transaction.getAll(...lockRefs);

  const [projectMemberships, userMemberships] = await Promise.all([
    projectRef.collection('memberships').count().get(),
    buildUserMembershipsQuery(database, userId).count().get(),
  ]);
  assertWithinLimit('projectMembers', projectMemberships.data().count + 1);
  assertWithinLimit('userProjects', userMemberships.data().count + 1);

  lockRefs.forEach((lockRef) => transaction.set(lockRef, { updatedAt: time }));
}

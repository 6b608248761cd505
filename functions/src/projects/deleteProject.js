import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';
import { fetchInviteRefs } from '../members/invites.js';
import { fetchMembers, getMembershipRef } from '../members/memberships.js';

/** The marker exists from a project's deletion until its records have been purged. */
export function getProjectDeletionMarkerRef(projectRef) {
  return projectRef.firestore.collection('deletedProjects').doc(projectRef.id);
}

/** Ends all access to the project at once. The marker triggers purgeProject. */
export function writeProjectDeletion(transaction, projectRef, { members, inviteRefs, time }) {
  members.forEach(({ userId }) => transaction.delete(getMembershipRef(projectRef, userId)));
  inviteRefs.forEach((inviteRef) => transaction.delete(inviteRef));
  transaction.delete(projectRef);
  transaction.create(getProjectDeletionMarkerRef(projectRef), { deletedAt: time });
}

export function deleteProject({ database, clock }, { userId, input: { projectId } }) {
  const projectRef = getProjectRef(database, projectId);

  return database.runTransaction(async (transaction) => {
    await authorizeMember(transaction, { projectRef, userId, permission: 'project.write' });
    writeProjectDeletion(transaction, projectRef, {
      members: await fetchMembers(transaction, projectRef),
      inviteRefs: await fetchInviteRefs(transaction, projectRef),
      time: clock.getCurrentTime(),
    });
  });
}

import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';

/** Returns the references of a project's invites, or only of those that `creatorId` created. */
export async function fetchInviteRefs(transaction, projectRef, creatorId) {
  const query = projectRef.firestore.collection('invites').where('projectId', '==', projectRef.id);
  const invites = await transaction.get(
    creatorId ? query.where('createdBy', '==', creatorId) : query,
  );
  return invites.docs.map(({ ref }) => ref);
}

/** A code that is unknown, or that belongs to another project, changes nothing. */
export async function revokeInvite({ database }, { userId, input: { projectId, code } }) {
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef: getProjectRef(database, projectId),
    userId,
    permission: 'member.manage',
    extraRefs: [database.collection('invites').doc(code)],
  });
  const [invite] = extraSnapshots;
  if (invite.get('projectId') === projectId) await invite.ref.delete();
}

import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';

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

import { formatUserToken } from '../../../domain/text.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { writeFormerMember } from './formerMembers.js';
import { fetchInviteRefs } from './invites.js';
import { assertNotSoleManager, fetchMembers, getMembershipRef } from './memberships.js';

/**
 * Ends a member's access and voids their invites; cleanUpMembership does the rest. A manager can
 * remove anyone, and any member can remove themselves.
 */
export function removeMember({ database, clock }, { userId, input: { projectId, memberId } }) {
  const projectRef = getProjectRef(database, projectId);
  const isLeaving = memberId === userId;
  const permission = isLeaving ? 'project.read' : 'member.manage';

  return database.runTransaction(async (transaction) => {
    await authorizeMember(transaction, { projectRef, userId, permission });
    const members = await fetchMembers(transaction, projectRef);
    const member = members.find((candidate) => candidate.userId === memberId);
    if (!member) return;
    assertNotSoleManager(members, memberId);

    const inviteRefs = await fetchInviteRefs(transaction, projectRef, memberId);
    inviteRefs.forEach((inviteRef) => transaction.delete(inviteRef));
    transaction.delete(getMembershipRef(projectRef, memberId));
    writeFormerMember(transaction, projectRef, member);
    writeEvent(transaction, projectRef, {
      kind: isLeaving ? 'member.left' : 'member.removed',
      // A former member has no profile to open.
      targetType: 'members',
      targetId: memberId,
      summary: `${formatUserToken(memberId)} ${isLeaving ? 'left' : 'was removed from'} the project`,
      actorId: userId,
      createdAt: clock.getCurrentTime(),
    });
  });
}

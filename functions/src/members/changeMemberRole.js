import { AppError } from '../../../domain/errors.js';
import { formatRoleWithArticle } from '../../../domain/members.js';
import { formatUserToken } from '../../../domain/text.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { fetchInviteRefs } from './invites.js';
import { writeDirectoryRole } from './memberDirectory.js';
import { assertNotSoleManager, fetchMembers, getMembershipRef } from './memberships.js';

export function writeRoleChange(transaction, projectRef, { memberId, role, actorId, time }) {
  transaction.update(getMembershipRef(projectRef, memberId), { role });
  writeDirectoryRole(transaction, projectRef, memberId, role);
  writeEvent(transaction, projectRef, {
    kind: 'member.roleChanged',
    targetType: 'member',
    targetId: memberId,
    summary: `${formatUserToken(memberId)} got a new role`,
    detail: `Now ${formatRoleWithArticle(role)}`,
    actorId,
    createdAt: time,
  });
}

/** A manager who takes another role loses the invites that they created. */
export function changeMemberRole({ database, clock }, { userId, input }) {
  const { projectId, memberId, role } = input;
  const projectRef = getProjectRef(database, projectId);

  return database.runTransaction(async (transaction) => {
    await authorizeMember(transaction, { projectRef, userId, permission: 'member.manage' });
    const members = await fetchMembers(transaction, projectRef);
    const member = members.find((candidate) => candidate.userId === memberId);
    if (!member) throw new AppError('not-found', `project ${projectId} has no member ${memberId}`);
    if (member.role === role) return;
    assertNotSoleManager(members, memberId);

    const inviteRefs = await fetchInviteRefs(transaction, projectRef, memberId);
    inviteRefs.forEach((inviteRef) => transaction.delete(inviteRef));
    writeRoleChange(transaction, projectRef, {
      memberId,
      role,
      actorId: userId,
      time: clock.getCurrentTime(),
    });
  });
}

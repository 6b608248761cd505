import { AppError } from '../../../domain/errors.js';
import { countRemainingUses } from '../../../domain/invites.js';
import { formatRoleWithArticle } from '../../../domain/members.js';
import { formatUserToken } from '../../../domain/text.js';
import { authorizeUser } from '../common/access.js';
import { getProjectRef } from '../common/documents.js';
import { writeEvent } from '../common/events.js';
import { copyProfileToDirectConversations } from '../messages/participantProfiles.js';
import { getFormerMemberRef } from './formerMembers.js';
import { reserveMembership } from './membershipLimits.js';
import { fetchProfile, getMembershipRef, writeMembership } from './memberships.js';

const MAX_FAILED_ATTEMPTS = 10;
const ATTEMPT_WINDOW_MS = 60 * 60 * 1000;

/** Counts an unknown code against the user's hourly limit, in one transaction with the lookup. */
async function assertInviteExists(inviteRef, { userId, time }) {
  const attemptsRef = inviteRef.firestore.doc(`users/${userId}/rateLimits/inviteCodes`);
  const inviteExists = await inviteRef.firestore.runTransaction(async (transaction) => {
    const [attempts, invite] = await transaction.getAll(attemptsRef, inviteRef);
    const failureTimes = (attempts.get('failureTimes') ?? []).filter(
      (failureTime) => time - failureTime < ATTEMPT_WINDOW_MS,
    );
    if (failureTimes.length >= MAX_FAILED_ATTEMPTS) {
      throw new AppError(
        'invite-rate-limited',
        `user ${userId} sent ${failureTimes.length} unknown codes within an hour`,
      );
    }
    if (!invite.exists) {
      transaction.set(attemptsRef, { failureTimes: [...failureTimes, time.getTime()] });
    }
    return invite.exists;
  });
  if (!inviteExists) {
    throw new AppError('invite-not-found', `invite ${inviteRef.id} does not exist`);
  }
}

function assertRedeemable(invite, time) {
  if (invite.expiresAt.toDate() <= time) {
    throw new AppError(
      'invite-expired',
      `invite expired at ${invite.expiresAt.toDate().toISOString()}`,
    );
  }
  if (countRemainingUses(invite) === 0) {
    throw new AppError('invite-used', `invite reached maxUses ${invite.maxUses}`);
  }
}

// A removed member can know codes that still have uses left.
function assertCreatedAfterRemoval(inviteSnapshot, formerMember) {
  if (!formerMember.exists) return;
  if (inviteSnapshot.createTime.toMillis() <= formerMember.createTime.toMillis()) {
    throw new AppError(
      'invite-expired',
      `invite ${inviteSnapshot.id} predates the removal of user ${formerMember.id}`,
    );
  }
}

function joinProject(inviteRef, { userId, time }) {
  const database = inviteRef.firestore;

  return database.runTransaction(async (transaction) => {
    const inviteSnapshot = await transaction.get(inviteRef);
    const invite = inviteSnapshot.data();
    if (!invite) throw new AppError('invite-not-found', `invite ${inviteRef.id} was revoked`);

    const { projectId, role } = invite;
    const projectRef = getProjectRef(database, projectId);
    const [membership, formerMember] = await transaction.getAll(
      getMembershipRef(projectRef, userId),
      getFormerMemberRef(projectRef, userId),
    );
    if (membership.exists) return { projectId };

    assertRedeemable(invite, time);
    assertCreatedAfterRemoval(inviteSnapshot, formerMember);
    const profile = await fetchProfile(transaction, database, userId);
    await reserveMembership(transaction, projectRef, { userId, time });

    transaction.update(inviteRef, { usedBy: [...invite.usedBy, userId] });
    writeMembership(transaction, projectRef, { profile, role, joinedAt: time });
    writeEvent(transaction, projectRef, {
      kind: 'member.joined',
      targetType: 'member',
      targetId: userId,
      summary: `${formatUserToken(userId)} joined the project`,
      detail: `As ${formatRoleWithArticle(role)}`,
      actorId: userId,
      createdAt: time,
    });
    return { projectId };
  });
}

/** Adds the caller to the invite's project. For an existing member it changes nothing. */
export async function redeemInvite({ database, clock }, { userId, input }) {
  await authorizeUser(database, userId);
  const time = clock.getCurrentTime();
  const inviteRef = database.collection('invites').doc(input.code);
  await assertInviteExists(inviteRef, { userId, time });

  const { projectId } = await joinProject(inviteRef, { userId, time });
  // Restores the full profile for former teammates who now share a project again.
  await copyProfileToDirectConversations(database, userId);
  return { projectId };
}

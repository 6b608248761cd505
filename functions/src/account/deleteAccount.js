import { AppError } from '../../../domain/errors.js';
import { APPLE_PROVIDER_ID } from '../../../domain/identityProviders.js';
import { isSoleManager } from '../../../domain/members.js';
import { getDeletionMarkerRef } from '../common/access.js';
import { writeRoleChange } from '../members/changeMemberRole.js';
import { fetchInviteRefs } from '../members/invites.js';
import { deleteDirectoryEntry } from '../members/memberDirectory.js';
import {
  buildUserMembershipsQuery,
  fetchMembers,
  getMembershipRef,
} from '../members/memberships.js';
import { writeProjectDeletion } from '../projects/deleteProject.js';
import { ignoreMissingUser } from './authUsers.js';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

// The Admin SDK, unlike the client SDK, deletes a user without this check.
function assertRecentSignIn(token, time) {
  const ageSeconds = Math.floor(time.getTime() / 1000) - token.auth_time;
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new AppError(
      'recent-sign-in-required',
      `auth_time is ${ageSeconds} s old, above the maximum of ${MAX_SIGN_IN_AGE_SECONDS} s`,
    );
  }
}

// Apple requires revocation on deletion, which takes a fresh authorization code.
async function revokeAppleGrant({ auth, oauthClient }, userId, appleGrant) {
  const user = await ignoreMissingUser(auth.getUser(userId));
  if (!user?.providerData.some(({ providerId }) => providerId === APPLE_PROVIDER_ID)) return;
  if (!appleGrant) {
    throw new AppError('recent-sign-in-required', `appleGrant is required for user ${userId}`);
  }
  await oauthClient.revokeAppleGrant(appleGrant);
}

async function fetchProjectAccess(transaction, projectRef, { userId, successorIds }) {
  const members = await fetchMembers(transaction, projectRef);
  const needsSuccessor = isSoleManager(members, userId);
  const successorId = needsSuccessor ? successorIds[projectRef.id] : undefined;
  const deletesProject = successorId === null;
  const isOtherMember =
    successorId !== userId && members.some((member) => member.userId === successorId);
  if (needsSuccessor && !deletesProject && !isOtherMember) {
    throw new AppError(
      'sole-manager',
      `successorIds.${projectRef.id} must be null or another member, received ${successorId}`,
    );
  }
  const inviteRefs = await fetchInviteRefs(transaction, projectRef, deletesProject ? null : userId);
  return { projectRef, members, inviteRefs, successorId, deletesProject };
}

function endProjectAccess(transaction, access, { userId, time }) {
  const { projectRef, members, inviteRefs, successorId, deletesProject } = access;
  if (deletesProject) {
    writeProjectDeletion(transaction, projectRef, { members, inviteRefs, time });
    return;
  }
  if (successorId) {
    const roleChange = { memberId: successorId, role: 'manager', actorId: userId, time };
    writeRoleChange(transaction, projectRef, roleChange);
  }
  inviteRefs.forEach((inviteRef) => transaction.delete(inviteRef));
  transaction.delete(getMembershipRef(projectRef, userId));
  deleteDirectoryEntry(transaction, projectRef, userId);
}

/** One transaction, so that no project loses its last manager and a rejection changes nothing. */
function commitDeletion(markerRef, { userId, successorIds, time }) {
  const database = markerRef.firestore;

  return database.runTransaction(async (transaction) => {
    if ((await transaction.get(markerRef)).exists) return;
    const memberships = await transaction.get(buildUserMembershipsQuery(database, userId).select());
    const projectAccesses = await Promise.all(
      memberships.docs.map(({ ref }) =>
        fetchProjectAccess(transaction, ref.parent.parent, { userId, successorIds }),
      ),
    );

    transaction.create(markerRef, { deletedAt: time });
    transaction.delete(database.collection('users').doc(userId));
    projectAccesses.forEach((access) => endProjectAccess(transaction, access, { userId, time }));
  });
}

/**
 * Deletes the caller's profile, memberships and sign-in, and can be repeated. The deletion marker
 * denies every ID token issued earlier, and triggers purgeAccount.
 */
export async function deleteAccount(dependencies, { userId, token, input }) {
  const { database, auth, clock } = dependencies;
  const markerRef = getDeletionMarkerRef(database, userId);

  if (!(await markerRef.get()).exists) {
    const time = clock.getCurrentTime();
    assertRecentSignIn(token, time);
    await revokeAppleGrant(dependencies, userId, input.appleGrant);
    await commitDeletion(markerRef, { userId, successorIds: input.successorIds, time });
  }
  await ignoreMissingUser(auth.deleteUser(userId));
}

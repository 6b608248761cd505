import {
  getDirectConversationId,
  getRecipientId,
  parseConversationId,
} from '../../../domain/conversations.js';
import { AppError } from '../../../domain/errors.js';
import { authorizeMember, authorizeUser } from '../common/access.js';
import { getProjectRef, requireRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { buildUserMembershipsQuery, pickPublicProfile } from '../members/memberships.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';
import { ensureChangeRequestThread } from './conversationLifecycle.js';

async function listProjectIds(database, userId) {
  const memberships = await buildUserMembershipsQuery(database, userId).select('projectId').get();
  return memberships.docs.map((membership) => membership.get('projectId'));
}

async function assertSharedProject(database, userIds) {
  const [firstProjectIds, secondProjectIds] = await Promise.all(
    userIds.map((userId) => listProjectIds(database, userId)),
  );
  if (!firstProjectIds.some((projectId) => secondProjectIds.includes(projectId)))
    throw new AppError('permission-denied', `users ${userIds.join(' and ')} share no project`);
}

async function ensureDirectConversation({ database, clock }, { userId, conversationId }) {
  const recipientId = getRecipientId(parseConversationId(conversationId), userId);
  if (conversationId !== getDirectConversationId(userId, recipientId)) {
    throw new AppError(
      'permission-denied',
      `${conversationId} is not the sorted pair of user ${userId} and another user`,
    );
  }
  const profile = await authorizeUser(database, userId);
  const conversationRef = getConversationRef(database, conversationId);
  if ((await conversationRef.get()).exists) return;

  await assertSharedProject(database, [userId, recipientId]);
  const recipientProfile = await authorizeUser(database, recipientId);
  const batch = database.batch();
  writeConversation(batch, conversationRef, {
    participants: {
      [userId]: pickPublicProfile(profile),
      [recipientId]: pickPublicProfile(recipientProfile),
    },
    createdBy: userId,
    createdAt: clock.getCurrentTime(),
  });
  await batch.commit();
}

async function ensureThread(database, { userId, projectId, changeRequestId }) {
  const projectRef = getProjectRef(database, projectId);
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'changeRequest.comment',
    extraRefs: [projectRef.collection('changeRequests').doc(changeRequestId)],
  });
  const { title, proposerId } = requireRecord(extraSnapshots[0]);
  await ensureChangeRequestThread(database, { projectId, changeRequestId, title, proposerId });
}

/**
 * Creates a conversation ahead of its first message: a direct one, or the thread of a change
 * request whose trigger has yet to run.
 */
export function ensureConversation(dependencies, { userId, input: { conversationId } }) {
  const { kind, projectId, parentType, parentId } = parseConversationId(conversationId);
  if (kind === 'direct')
    return retryOnConflict(() =>
      ensureDirectConversation(dependencies, { userId, conversationId }),
    );
  if (parentType === 'change_request')
    return ensureThread(dependencies.database, { userId, projectId, changeRequestId: parentId });
  throw new AppError('invalid-argument', `conversation ${conversationId} is not created on demand`);
}

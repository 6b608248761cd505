import {
  getDirectConversationId,
  getRecipientId,
  parseConversationId,
} from '../../../domain/conversations.js';
import { AppError } from '../../../domain/errors.js';
import { authorizeMember, authorizeUser } from '../common/access.js';
import { getProjectRef, requireRecord } from '../common/documents.js';
import { pickPublicProfile } from '../members/memberships.js';
import { ensureChangeRequestThread } from './changeRequestThreads.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';
import { haveSharedProject } from './sharedProjects.js';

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

  await database.runTransaction(async (transaction) => {
    if ((await transaction.get(conversationRef)).exists) return;
    if (!(await haveSharedProject(transaction, database, [userId, recipientId]))) {
      throw new AppError(
        'permission-denied',
        `users ${userId} and ${recipientId} share no project`,
      );
    }

    const recipientProfile = await authorizeUser(database, recipientId);
    writeConversation(transaction, conversationRef, {
      participants: {
        [userId]: pickPublicProfile(profile),
        [recipientId]: pickPublicProfile(recipientProfile),
      },
      createdBy: userId,
      createdAt: clock.getCurrentTime(),
    });
  });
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
  if (kind === 'direct') return ensureDirectConversation(dependencies, { userId, conversationId });
  if (parentType === 'change_request') {
    return ensureThread(dependencies.database, { userId, projectId, changeRequestId: parentId });
  }
  throw new AppError('invalid-argument', `conversation ${conversationId} is not created on demand`);
}

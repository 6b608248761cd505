import { FieldValue } from 'firebase-admin/firestore';
import { getChangeRequestThreadId } from '../../../domain/conversations.js';
import { getProjectRef } from '../common/documents.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';

/** Creates a change request's thread, or updates its title. Does nothing in a deleted project. */
export function ensureChangeRequestThread(
  database,
  { projectId, changeRequestId, title, proposerId },
) {
  const threadId = getChangeRequestThreadId(projectId, changeRequestId);
  const threadRef = getConversationRef(database, threadId);

  return database.runTransaction(async (transaction) => {
    const [project, thread] = await transaction.getAll(
      getProjectRef(database, projectId),
      threadRef,
    );
    if (!project.exists || thread.get('title') === title) return;
    if (thread.exists) {
      transaction.update(threadRef, { title });
      return;
    }
    writeConversation(transaction, threadRef, {
      title,
      followerIds: [proposerId],
      createdBy: proposerId,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

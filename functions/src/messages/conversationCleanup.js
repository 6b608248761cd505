import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { deleteQueryResults } from '../common/deleteQueryResults.js';
import {
  listDirectConversationRefs,
  listProjectConversationRefs,
} from './conversationDocuments.js';

const READER_STATE_COLLECTIONS = ['unreadCounts', 'readMarks'];

/** Deletes a project's conversations, and every user's read marks and unread counts for them. */
export async function deleteProjectConversations(database, projectId) {
  const conversationRefs = await listProjectConversationRefs(database, projectId);
  for (const conversationRef of conversationRefs) {
    // The conversation goes last, so that a repeated call finds what an interrupted one left.
    await database.recursiveDelete(conversationRef.collection('messages'));
    await database.recursiveDelete(conversationRef.collection('reactions'));
    await conversationRef.delete();
  }
  for (const collectionName of READER_STATE_COLLECTIONS) {
    await deleteQueryResults(
      database.collectionGroup(collectionName).where('projectId', '==', projectId),
    );
  }
}

/** Deletes a former member's read marks and unread counts. The membership must be deleted first. */
export async function removeMemberMessageState(database, { projectId, userId }) {
  for (const collectionName of READER_STATE_COLLECTIONS) {
    await deleteQueryResults(
      database.collection(`users/${userId}/${collectionName}`).where('projectId', '==', projectId),
    );
  }
}

/**
 * Removes a deleted user's profile copies and reactions. A direct conversation stays, read-only, for
 * as long as its other participant does.
 */
export async function eraseUserFromConversations(database, userId) {
  const conversationRefs = await listDirectConversationRefs(database, userId);
  for (const conversationRef of conversationRefs) {
    const profilePath = new FieldPath('participants', userId);
    await conversationRef.update(profilePath, FieldValue.delete(), 'isArchived', true);
    const participants = (await conversationRef.get()).get('participants') ?? {};
    if (Object.keys(participants).length === 0) await database.recursiveDelete(conversationRef);
  }
  await deleteQueryResults(database.collectionGroup('reactions').where('userId', '==', userId));
}

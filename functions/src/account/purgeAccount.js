import { eraseUserFromConversations } from '../messages/conversationLifecycle.js';
import { ignoreMissingUser } from './authUsers.js';

async function deleteUserDocuments(query, userId) {
  const documents = await query.where('userId', '==', userId).select().get();
  await Promise.all(documents.docs.map(({ ref }) => ref.delete()));
}

/** Deletes what a deleted account held. After an interruption, the retry deletes what remains. */
export async function purgeAccount({ database, auth, clock }, { params: { userId } }) {
  await Promise.all([
    ignoreMissingUser(auth.deleteUser(userId)),
    deleteUserDocuments(database.collection('pushTokens'), userId),
    deleteUserDocuments(database.collectionGroup('formerMembers'), userId),
    eraseUserFromConversations(database, userId),
  ]);
  await database.recursiveDelete(database.collection('users').doc(userId));
  await database
    .collection('deletedUsers')
    .doc(userId)
    .update({ purgedAt: clock.getCurrentTime() });
}

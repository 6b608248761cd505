import { getDeletionMarkerRef } from '../common/access.js';
import { deleteQueryResults } from '../common/deleteQueryResults.js';
import { eraseFormerMember } from '../members/formerMembers.js';
import { eraseUserFromConversations } from '../messages/conversationCleanup.js';
import { ignoreMissingUser } from './authUsers.js';

/** Deletes what a deleted account held. After an interruption, the retry deletes what remains. */
export async function purgeAccount({ database, auth, clock }, { params: { userId } }) {
  await Promise.all([
    ignoreMissingUser(auth.deleteUser(userId)),
    deleteQueryResults(database.collection('pushTokens').where('userId', '==', userId)),
    eraseFormerMember(database, userId),
    eraseUserFromConversations(database, userId),
  ]);
  await database.recursiveDelete(database.doc(`users/${userId}`));
  await getDeletionMarkerRef(database, userId).update({ purgedAt: clock.getCurrentTime() });
}

import { parseConversationId } from '../../../domain/conversations.js';
import { pickPublicProfile } from '../members/memberships.js';
import { listDirectConversationRefs } from './conversationDocuments.js';
import { haveSharedProject } from './sharedProjects.js';

function copyParticipantProfiles(database, conversationRef) {
  const { participantIds } = parseConversationId(conversationRef.id);

  return database.runTransaction(async (transaction) => {
    const [conversation, ...profiles] = await transaction.getAll(
      conversationRef,
      ...participantIds.map((userId) => database.doc(`users/${userId}`)),
    );
    if (!conversation.exists) return;

    const areTeammates = await haveSharedProject(transaction, database, participantIds);
    const entries = profiles
      // An erased participant has no entry, and must not get one again.
      .filter((profile) => profile.exists && profile.id in conversation.get('participants'))
      .map((profile) => [
        profile.id,
        areTeammates
          ? pickPublicProfile(profile.data())
          : { displayName: profile.get('displayName') },
      ]);
    transaction.update(conversationRef, { participants: Object.fromEntries(entries) });
  });
}

/**
 * Refreshes both profile copies in each of the user's direct conversations. Participants who no
 * longer share a project see only each other's name.
 */
export async function copyProfileToDirectConversations(database, userId) {
  const conversationRefs = await listDirectConversationRefs(database, userId);
  for (const conversationRef of conversationRefs) {
    await copyParticipantProfiles(database, conversationRef);
  }
}

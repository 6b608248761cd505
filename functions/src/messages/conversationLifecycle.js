import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { getChangeRequestThreadId, parseConversationId } from '../../../domain/conversations.js';
import { deleteQueryResults } from '../common/deleteQueryResults.js';
import { getProjectRef } from '../common/documents.js';
import { pickPublicProfile } from '../members/memberships.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';
import { haveSharedProject } from './sharedProjects.js';

const READER_STATE_COLLECTIONS = ['unreadCounts', 'readMarks'];

async function listDocumentRefs(query) {
  return (await query.select().get()).docs.map(({ ref }) => ref);
}

function buildDirectConversationsQuery(database, userId) {
  return database.collection('conversations').where('participantIds', 'array-contains', userId);
}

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

/** Deletes a project's conversations, and every user's read marks and unread counts for them. */
export async function deleteProjectConversations(database, projectId) {
  const conversationRefs = await listDocumentRefs(
    database.collection('conversations').where('projectId', '==', projectId),
  );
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
  const conversationRefs = await listDocumentRefs(buildDirectConversationsQuery(database, userId));
  for (const conversationRef of conversationRefs) {
    const profilePath = new FieldPath('participants', userId);
    await conversationRef.update(profilePath, FieldValue.delete(), 'isArchived', true);
    const participants = (await conversationRef.get()).get('participants') ?? {};
    if (Object.keys(participants).length === 0) await database.recursiveDelete(conversationRef);
  }
  await deleteQueryResults(database.collectionGroup('reactions').where('userId', '==', userId));
}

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
  const conversationRefs = await listDocumentRefs(buildDirectConversationsQuery(database, userId));
  for (const conversationRef of conversationRefs) {
    await copyParticipantProfiles(database, conversationRef);
  }
}

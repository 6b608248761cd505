import { MAX_NEW_EVENT_COUNT } from '../../../domain/inbox.js';
import { deleteQueryResults } from '../common/deleteQueryResults.js';

function getInboxRef(database, userId) {
  return database.collection('users').doc(userId).collection('inbox');
}

/**
 * Adds an event to one user's Inbox. `writer` should be a transaction that has read the user's
 * membership, so that no entry appears after a removal. `isRecipient` lists it under "For me".
 */
export function writeInboxEntry(writer, database, userId, event) {
  const { id, projectId, kind, targetType, targetId, summary, createdAt } = event;
  const { detail = '', actorId = null, threadMessageId = null, isRecipient = true } = event;
  writer.set(getInboxRef(database, userId).doc(id), {
    projectId,
    kind,
    targetType,
    targetId,
    threadMessageId,
    summary,
    detail,
    actorId,
    isOwnAction: actorId === userId,
    isRecipient,
    createdAt,
  });
}

export async function countNewInboxEntries(database, { userId, lastSeenAt }) {
  const result = await getInboxRef(database, userId)
    .where('isOwnAction', '==', false)
    .where('createdAt', '>', lastSeenAt)
    .orderBy('createdAt', 'desc')
    .limit(MAX_NEW_EVENT_COUNT)
    .count()
    .get();
  return result.data().count;
}

/** Call it after the membership is deleted; until then, new entries can still arrive. */
export function removeProjectInboxEntries(database, { projectId, userId }) {
  return deleteQueryResults(getInboxRef(database, userId).where('projectId', '==', projectId));
}

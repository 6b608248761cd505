import { parseConversationId } from '../../../domain/conversations.js';

export function getConversationRef(database, conversationId) {
  return database.collection('conversations').doc(conversationId);
}

export function getReadMarkRef(database, userId, streamId) {
  return database.doc(`users/${userId}/readMarks/${streamId}`);
}

export function getUnreadCountRef(database, userId, streamId) {
  return database.doc(`users/${userId}/unreadCounts/${streamId}`);
}

/** Adds a new conversation to `writer`, a batch or a transaction. `fields` must have `createdAt`. */
export function writeConversation(writer, conversationRef, fields) {
  writer.create(conversationRef, {
    ...parseConversationId(conversationRef.id),
    title: null,
    followerIds: [],
    isArchived: false,
    lastMessage: null,
    lastActivityAt: fields.createdAt,
    ...fields,
  });
}

async function listDocumentRefs(query) {
  return (await query.select().get()).docs.map(({ ref }) => ref);
}

export function listProjectConversationRefs(database, projectId) {
  return listDocumentRefs(database.collection('conversations').where('projectId', '==', projectId));
}

export function listDirectConversationRefs(database, userId) {
  return listDocumentRefs(
    database.collection('conversations').where('participantIds', 'array-contains', userId),
  );
}

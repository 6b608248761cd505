import { createSelector } from '@reduxjs/toolkit';
import { getReactionId, parseConversationId } from '../../domain/conversations.js';
import { buildMessageFields } from '../../domain/messages.js';
import { buildReactionFields } from '../../domain/reactions.js';
import { getMessagesPath, getReactionsPath } from '../services/queries/messages.js';
import { selectQueueEntries } from './slices/queue.js';

// Each builder takes the `{ id, userId, time }` of the new queue entry. `typedText` is a body with
// names instead of user tokens, which a user who has left the project can no longer resolve.

function buildEntryBase({ id, userId, time }, conversationId) {
  const { projectId } = parseConversationId(conversationId);
  return { id, queueName: 'messages', queuedAt: time, userId, projectId, conversationId };
}

/** `createsConversation` has the server create a direct conversation or a thread first. */
export function buildNewMessageEntry(origin, { typedText, createsConversation, ...message }) {
  const fields = buildMessageFields({ ...message, authorId: origin.userId });
  return {
    ...buildEntryBase(origin, message.conversationId),
    collectionName: 'messages',
    collectionPath: getMessagesPath(message.conversationId),
    recordId: origin.id,
    operation: 'create',
    fields,
    record: { ...fields, id: origin.id, createdAt: origin.time },
    typedText: typedText ?? message.body,
    createsConversation,
  };
}

export function buildMessageUpdateEntry(origin, { message, fields, typedText }) {
  return {
    ...buildEntryBase(origin, message.conversationId),
    collectionName: 'messages',
    collectionPath: getMessagesPath(message.conversationId),
    recordId: message.id,
    operation: 'update',
    fields,
    record: { ...message, ...fields },
    typedText,
  };
}

export function buildReactionEntry(origin, { message, emoji, isSelected }) {
  const fields = buildReactionFields(message, { userId: origin.userId, emoji });
  const recordId = getReactionId(fields);
  return {
    ...buildEntryBase(origin, message.conversationId),
    collectionName: 'reactions',
    collectionPath: getReactionsPath(message.conversationId),
    recordId,
    operation: isSelected ? 'create' : 'delete',
    fields,
    record: isSelected ? { ...fields, id: recordId } : null,
  };
}

/** Selects the pending and rejected writes of messages, in queue order. */
export const selectUnsentMessageEntries = createSelector(selectQueueEntries, (entries) =>
  entries.filter(
    ({ collectionName, status }) => collectionName === 'messages' && status !== 'committed',
  ),
);

/** Selects the top-level messages that are waiting to be sent, in queue order. */
export const selectPendingMessages = createSelector(selectUnsentMessageEntries, (entries) =>
  entries
    .filter(({ operation, status }) => operation === 'create' && status === 'pending')
    .map(({ record }) => record)
    .filter(({ replyToId }) => replyToId === null),
);

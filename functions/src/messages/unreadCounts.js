import { getStreamId } from '../../../domain/conversations.js';
import { getDeliveryLevel } from '../../../domain/messageDelivery.js';
import { formatUserToken } from '../../../domain/text.js';
import { summarizeUnreadMessages } from '../../../domain/unreadCounts.js';
import { readRecord } from '../common/documents.js';
import { readEntryTimes } from '../inbox/entryTimes.js';
import { writeInboxEntry } from '../inbox/inboxEntries.js';
import { getConversationRef, getReadMarkRef, getUnreadCountRef } from './conversationDocuments.js';

export function getNotificationId({ conversationId, id }) {
  return `${conversationId}~${id}`;
}

/** Stores `entries` less those that `readMark` covers, and returns the stored ones. */
function writeUnreadCount(transaction, unreadCountRef, { fields, entries, readMark }) {
  const summary = summarizeUnreadMessages(entries, readMark?.lastReadAt?.toMillis());
  if (summary.count === 0) {
    transaction.delete(unreadCountRef);
  } else {
    transaction.set(unreadCountRef, { ...fields, ...summary, isMuted: readMark?.isMuted ?? false });
  }
  return summary.unreadMessages;
}

/** It reads before it writes, so it must precede the other writes of `transaction`. */
async function writeMentionEntry(transaction, database, { conversation, message, userId }) {
  const event = {
    id: getNotificationId(message),
    projectId: conversation.projectId,
    kind: 'conversation.mentioned',
    targetType: 'conversation',
    targetId: conversation.id,
    threadMessageId: message.replyToId,
    summary: `${formatUserToken(message.authorId)} mentioned you`,
    detail: conversation.title,
    actorId: message.authorId,
    createdAt: message.createdAt,
  };
  const [createdAt] = await readEntryTimes(transaction, database, { event, userIds: [userId] });
  writeInboxEntry(transaction, database, userId, { ...event, createdAt });
}

/** `reader` is the user's membership, or their profile if the conversation is direct. */
async function readReaderState(
  transaction,
  database,
  { conversation, messageId, streamId, userId },
) {
  const { id: conversationId, projectId } = conversation;
  const snapshots = await transaction.getAll(
    database.doc(projectId ? `projects/${projectId}/memberships/${userId}` : `users/${userId}`),
    getConversationRef(database, conversationId).collection('messages').doc(messageId),
    getUnreadCountRef(database, userId, streamId),
    getReadMarkRef(database, userId, streamId),
    getReadMarkRef(database, userId, conversationId),
  );
  const [reader, message, unreadCount, readMark, conversationReadMark] = snapshots.map(readRecord);
  return { reader, message, unreadCount, readMark, isMuted: conversationReadMark?.isMuted };
}

/**
 * Updates one reader's unread count and mention entry from the message's current document, so
 * calls are idempotent in any order. Returns the message's delivery `level`, which is `none` once
 * it is read, and `hasCountChanged`.
 */
export function recordMessageForReader(database, { conversation, messageId, replyToId, userId }) {
  const stream = { conversationId: conversation.id, threadMessageId: replyToId };
  const streamId = getStreamId(stream);

  return database.runTransaction(async (transaction) => {
    const { reader, message, unreadCount, readMark, isMuted } = await readReaderState(
      transaction,
      database,
      { conversation, messageId, streamId, userId },
    );
    if (!reader || !message || message.createdAt < reader.joinedAt) {
      return { level: 'none', hasCountChanged: false };
    }

    const { kind: conversationKind, followerIds, projectId } = conversation;
    const level = getDeliveryLevel(message, { conversationKind, userId, isMuted, followerIds });
    const isMention = message.mentions.includes(userId);
    const storedEntries = unreadCount?.unreadMessages ?? [];
    const entries = storedEntries.filter(({ id }) => id !== messageId);
    if (level !== 'none') {
      entries.push({ id: messageId, time: message.createdAt.toMillis(), isMention });
    }

    if (isMention && projectId) {
      await writeMentionEntry(transaction, database, { conversation, message, userId });
    }
    const unreadMessages = writeUnreadCount(
      transaction,
      getUnreadCountRef(database, userId, streamId),
      { fields: { ...stream, projectId }, entries, readMark },
    );
    return {
      level: unreadMessages.some(({ id }) => id === messageId) ? level : 'none',
      hasCountChanged: unreadMessages.length !== storedEntries.length,
    };
  });
}

/** Applies a stream's current read mark to its unread count. Returns whether there was a count. */
export function applyReadMark(database, { userId, streamId }) {
  const unreadCountRef = getUnreadCountRef(database, userId, streamId);

  return database.runTransaction(async (transaction) => {
    const [unreadCount, readMark] = await transaction.getAll(
      unreadCountRef,
      getReadMarkRef(database, userId, streamId),
    );
    if (!unreadCount.exists) return false;
    writeUnreadCount(transaction, unreadCountRef, {
      fields: unreadCount.data(),
      entries: unreadCount.get('unreadMessages'),
      readMark: readMark.data(),
    });
    return true;
  });
}

const RECENT_READ_MARK_COUNT = 20;

export function getMessagesPath(conversationId) {
  return `conversations/${conversationId}/messages`;
}

export function getReactionsPath(conversationId) {
  return `conversations/${conversationId}/reactions`;
}

export function getReadMarksPath(userId) {
  return `users/${userId}/readMarks`;
}

export function buildConversationQuery(conversationId) {
  return { collectionPath: 'conversations', documentId: conversationId };
}

/** A project's announcements and channels. */
export function buildProjectConversationsQuery(projectId) {
  return {
    collectionPath: 'conversations',
    filters: [
      ['projectId', '==', projectId],
      ['kind', 'in', ['announcement', 'channel']],
    ],
  };
}

export function buildDirectConversationsQuery(userId) {
  return {
    collectionPath: 'conversations',
    filters: [['participantIds', 'array-contains', userId]],
    order: [['lastActivityAt', 'desc']],
  };
}

export function buildMessageQuery(conversationId, messageId) {
  return { collectionPath: getMessagesPath(conversationId), documentId: messageId };
}

/** The top-level messages, or the replies to `threadMessageId`; newest first. */
export function buildMessagesQuery(conversationId, threadMessageId = null) {
  return {
    collectionPath: getMessagesPath(conversationId),
    filters: [['replyToId', '==', threadMessageId]],
    order: [['createdAt', 'desc']],
  };
}

/** The messages of buildMessagesQuery that were created at or before `time`; newest first. */
export function buildMessagesUntilQuery(conversationId, threadMessageId, time) {
  const query = buildMessagesQuery(conversationId, threadMessageId);
  return { ...query, filters: [...query.filters, ['createdAt', '<=', time]] };
}

/** The messages of buildMessagesQuery that were created after `time`; oldest first. */
export function buildMessagesAfterQuery(conversationId, threadMessageId, time) {
  const query = buildMessagesQuery(conversationId, threadMessageId);
  return {
    ...query,
    filters: [...query.filters, ['createdAt', '>', time]],
    order: [['createdAt', 'asc']],
  };
}

/** The reactions to the messages of buildMessagesQuery, in the same order. */
export function buildReactionsQuery(conversationId, threadMessageId = null) {
  return {
    collectionPath: getReactionsPath(conversationId),
    filters: [['replyToId', '==', threadMessageId]],
    order: [['messageTime', 'desc']],
  };
}

export function buildMessageReactionsQuery(conversationId, messageId) {
  return {
    collectionPath: getReactionsPath(conversationId),
    filters: [['messageId', '==', messageId]],
  };
}

/** Holds one document per stream that has unread messages. */
export function buildUnreadCountsQuery(userId) {
  return { collectionPath: `users/${userId}/unreadCounts` };
}

export function buildReadMarkQuery(userId, streamId) {
  return { collectionPath: getReadMarksPath(userId), documentId: streamId };
}

export function buildRecentReadMarksQuery(userId) {
  return {
    collectionPath: getReadMarksPath(userId),
    order: [['updatedAt', 'desc']],
    limit: RECENT_READ_MARK_COUNT,
  };
}

export function buildMutedReadMarksQuery(userId) {
  return { collectionPath: getReadMarksPath(userId), filters: [['isMuted', '==', true]] };
}

function compareByActivity(first, second) {
  return second.conversation.lastActivityAt - first.conversation.lastActivityAt;
}

function getSectionKey({ conversation: { kind, isArchived }, unreadCount }) {
  return kind === 'channel' && isArchived && !unreadCount ? 'archived' : kind;
}

/**
 * Returns the list's `{ id, conversation, unreadCount }` items by section: `announcement`,
 * `channel`, `direct`, `archived`, and `thread`, which has the threads with unread messages.
 */
export function groupConversations(conversations, unreadCounts) {
  const sections = { announcement: [], channel: [], direct: [], archived: [], thread: [] };
  for (const conversation of conversations) {
    const streamCounts = unreadCounts.filter((entry) => entry.conversationId === conversation.id);
    const unreadCount = streamCounts.find(({ threadMessageId }) => !threadMessageId);
    const item = { id: conversation.id, conversation, unreadCount };
    if (conversation.kind !== 'thread' || unreadCount) sections[getSectionKey(item)].push(item);

    for (const replyCount of streamCounts.filter(({ threadMessageId }) => threadMessageId))
      sections.thread.push({ id: replyCount.id, conversation, unreadCount: replyCount });
  }
  Object.values(sections).forEach((items) => items.sort(compareByActivity));
  return sections;
}

/** A conversation that has no document yet sorts as the most recent. */
function getActivityTime({ conversation }) {
  return conversation.lastActivityAt ?? Number.MAX_SAFE_INTEGER;
}

function compareByActivity(first, second) {
  return getActivityTime(second) - getActivityTime(first);
}

function getSectionKey({ conversation: { kind, isArchived }, unreadCount }) {
  return kind === 'channel' && isArchived && !unreadCount ? 'archived' : kind;
}

function matchesFilter({ conversation, unreadCount }, filter) {
  if (filter === 'unread') return Boolean(unreadCount);
  return ['all', conversation.kind, conversation.projectId].includes(filter);
}

/**
 * Returns the list's `{ id, conversation, unreadCount }` items by section: `announcement`,
 * `channel`, `direct`, `archived`, and `thread`, which has the threads with unread messages.
 * `filter` is `all`, `unread`, `direct` or a project's id.
 */
export function groupConversations(conversations, unreadCounts, filter = 'all') {
  const sections = { announcement: [], channel: [], direct: [], archived: [], thread: [] };
  for (const conversation of conversations) {
    const streamCounts = unreadCounts.filter((entry) => entry.conversationId === conversation.id);
    const unreadCount = streamCounts.find(({ threadMessageId }) => !threadMessageId);
    const item = { id: conversation.id, conversation, unreadCount };
    if (conversation.kind !== 'thread' || unreadCount) sections[getSectionKey(item)].push(item);

    for (const replyCount of streamCounts.filter(({ threadMessageId }) => threadMessageId)) {
      sections.thread.push({ id: replyCount.id, conversation, unreadCount: replyCount });
    }
  }
  return Object.fromEntries(
    Object.entries(sections).map(([key, items]) => [
      key,
      items.filter((item) => matchesFilter(item, filter)).sort(compareByActivity),
    ]),
  );
}

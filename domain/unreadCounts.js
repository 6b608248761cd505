// Bounds the size of an unread count document. A badge shows at most "99+".
const MAX_TRACKED_MESSAGES = 200;

/**
 * Returns the stored form of an unread count: the `{ id, time, isMention }` entries that are newer
 * than `lastReadTime` (epoch milliseconds), and their totals. Keeping ids makes updates idempotent.
 */
export function summarizeUnreadMessages(entries, lastReadTime = 0) {
  const unreadMessages = entries
    .filter(({ time }) => time > lastReadTime)
    .sort((first, second) => second.isMention - first.isMention || second.time - first.time)
    .slice(0, MAX_TRACKED_MESSAGES);
  return {
    unreadMessages,
    count: unreadMessages.length,
    mentionCount: unreadMessages.filter(({ isMention }) => isMention).length,
  };
}

export function getLatestUnreadTime({ unreadMessages }) {
  return Math.max(...unreadMessages.map(({ time }) => time));
}

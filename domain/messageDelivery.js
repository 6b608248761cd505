/**
 * Returns how a message reaches one reader of its conversation:
 * - `none`: it is not counted as unread
 * - `badge`: it is counted, and not pushed
 * - `push`: it is also pushed, unless Focus or quiet hours suppress that
 * - `priorityPush`: it is pushed regardless
 *
 * `followerIds` are those who took part in the message's thread.
 */
export function getDeliveryLevel(message, { conversationKind, userId, isMuted, followerIds }) {
  if (message.isDeleted || message.authorId === userId) return 'none';
  if (message.mentions.includes(userId)) return 'priorityPush';
  if (conversationKind === 'direct') return 'push';

  if (message.replyToId || conversationKind === 'thread') {
    if (followerIds.includes(userId)) return 'push';
    return isMuted ? 'none' : 'badge';
  }
  if (conversationKind === 'announcement') return 'priorityPush';
  return isMuted ? 'badge' : 'push';
}

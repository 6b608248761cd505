/** Maps each emoji that firestore.rules accepts to its spoken name. */
export const REACTION_LABELS = {
  '👍': 'Thumbs up',
  '❤️': 'Heart',
  '🎉': 'Celebrate',
  '👀': 'Looking',
  '✅': 'Done',
  '😂': 'Laughing',
  '🙏': 'Thanks',
  '🚀': 'Rocket',
  '🔥': 'Fire',
  '🤔': 'Thinking',
  '😢': 'Sad',
  '👎': 'Thumbs down',
};

/** `replyToId` and `messageTime` repeat the message's, so one query pages reactions with messages. */
export function buildReactionFields(message, { userId, emoji }) {
  return {
    messageId: message.id,
    replyToId: message.replyToId,
    messageTime: Math.floor(message.createdAt),
    userId,
    emoji,
  };
}

/** Maps each message id to its `{ emoji, userIds }` groups, in the order of REACTION_LABELS. */
export function groupReactions(reactions) {
  const groupsByMessageId = new Map();
  for (const emoji of Object.keys(REACTION_LABELS)) {
    for (const { messageId, userId } of reactions.filter((reaction) => reaction.emoji === emoji)) {
      const groups = groupsByMessageId.get(messageId) ?? [];
      if (groups.at(-1)?.emoji !== emoji) groups.push({ emoji, userIds: [] });
      groups.at(-1).userIds.push(userId);
      groupsByMessageId.set(messageId, groups);
    }
  }
  return groupsByMessageId;
}

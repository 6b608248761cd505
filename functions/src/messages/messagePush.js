import { decodeMentions } from '../../../domain/mentions.js';
import { createMessagePreview } from '../../../domain/messageBody.js';
import { getNotificationId } from './unreadCounts.js';

const FORMER_READER = { displayName: 'Former member' };

/** Returns the fields of sendPush that every recipient shares. `readers` maps user ids to profiles. */
export function buildMessagePush({ conversation, projectName, message, readers }) {
  const getReader = (userId) => readers[userId] ?? FORMER_READER;
  const authorName = getReader(message.authorId).displayName;
  const text = decodeMentions(createMessagePreview(message.body), getReader);
  const isDirect = conversation.kind === 'direct';

  return {
    notificationId: getNotificationId(message),
    title: isDirect ? authorName : `${conversation.title} · ${projectName}`,
    body: isDirect ? text : `${authorName}${message.replyToId ? ' replied' : ''}: ${text}`,
    target: {
      targetType: 'conversation',
      targetId: conversation.id,
      projectId: conversation.projectId,
      threadMessageId: message.replyToId,
    },
  };
}

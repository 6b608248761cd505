import { getRecipientId } from '../../domain/conversations.js';
import { decodeMentions } from '../../domain/mentions.js';
import { createMessagePreview } from '../../domain/messageBody.js';
import { DELETED_USER, UNLOADED_USER } from '../config/users.js';
import { getShortName } from './attribution.js';

/** Returns the stored profile of a direct conversation's other participant. */
export function getRecipient(conversation, userId) {
  return conversation.participants[getRecipientId(conversation, userId)] ?? DELETED_USER;
}

export function getConversationTitle(conversation, userId) {
  return conversation.kind === 'direct'
    ? getRecipient(conversation, userId).displayName
    : conversation.title;
}

export function formatMessagePreview(body, getMember) {
  return decodeMentions(createMessagePreview(body), getMember);
}

/** `Jonas: @Ana Ruiz can you look?`. The author is left out where only one is expected. */
export function formatLastMessage({ kind, lastMessage }, { userId, getMember, pendingMessage }) {
  if (pendingMessage) return `Pending: ${formatMessagePreview(pendingMessage.body, getMember)}`;
  if (!lastMessage) return kind === 'announcement' ? 'No announcements yet' : 'No messages yet';
  const text = decodeMentions(lastMessage.preview, getMember);
  if (lastMessage.authorId === userId) return `You: ${text}`;
  const author = getMember(lastMessage.authorId);
  if (kind === 'direct' || kind === 'announcement' || author === UNLOADED_USER) return text;
  return `${getShortName(author)}: ${text}`;
}

import { object, string } from 'yup';
import { sumNumbers } from './collections.js';
import { hasPermission } from './permissions.js';
import { defineRequiredText, idSchema } from './validation.js';

// An id is `userId~userId` or `projectId~type~key`, and no user id or project id contains `~`.
// firestore.rules derives the readers from it, so a client can listen before the document exists.
const ID_SEPARATOR = '~';
const THREAD_PARENT_TYPES = ['project', 'change_request'];

export const conversationIdSchema = string()
  .required()
  .matches(/^[\w-]{1,200}(~(announcement|channel|project|change_request))?~[\w-]{1,200}$/);

export const channelSchema = object({ title: defineRequiredText(40, 'Enter a channel name.') });
export const projectChannelSchema = channelSchema.shape({ projectId: idSchema });

function joinIdParts(...parts) {
  return parts.join(ID_SEPARATOR);
}

export function getAnnouncementsId(projectId) {
  return joinIdParts(projectId, 'announcement', 'all');
}

export function getChannelId(projectId, channelKey) {
  return joinIdParts(projectId, 'channel', channelKey);
}

export function getGeneralChannelId(projectId) {
  return getChannelId(projectId, 'general');
}

export function getProjectThreadId(projectId) {
  return joinIdParts(projectId, 'project', 'thread');
}

export function getChangeRequestThreadId(projectId, changeRequestId) {
  return joinIdParts(projectId, 'change_request', changeRequestId);
}

export function getDirectConversationId(firstUserId, secondUserId) {
  return joinIdParts(...[firstUserId, secondUserId].sort());
}

/**
 * A stream is a conversation's top-level messages, or the replies to one of them. Each has its own
 * read mark, unread count and draft.
 */
export function getStreamId({ conversationId, threadMessageId }) {
  return threadMessageId ? joinIdParts(conversationId, threadMessageId) : conversationId;
}

export function getReactionId({ messageId, userId, emoji }) {
  return joinIdParts(messageId, userId, emoji);
}

/** Returns the fields of a conversation that its id determines. */
export function parseConversationId(conversationId) {
  const parts = conversationId.split(ID_SEPARATOR);
  const defaults = { projectId: null, participantIds: [], parentType: null, parentId: null };
  if (parts.length === 2) return { ...defaults, kind: 'direct', participantIds: parts };

  const [projectId, type, key] = parts;
  if (!THREAD_PARENT_TYPES.includes(type)) return { ...defaults, kind: type, projectId };
  const parentId = type === 'project' ? projectId : key;
  return { ...defaults, kind: 'thread', projectId, parentType: type, parentId };
}

/** Returns undefined unless the conversation is direct. */
export function getRecipientId({ participantIds }, userId) {
  return participantIds.find((participantId) => participantId !== userId);
}

/** Such a conversation can be open before its document exists. Its first message creates it. */
export function isCreatedOnDemand({ kind, parentType }) {
  return kind === 'direct' || parentType === 'change_request';
}

/** `role` is the user's role in the conversation's project. */
export function canPostMessage({ kind, parentType, isArchived }, role) {
  if (isArchived) return false;
  if (kind === 'direct') return true;
  if (kind === 'announcement') return hasPermission(role, 'announcement.post');
  return hasPermission(
    role,
    parentType === 'change_request' ? 'changeRequest.comment' : 'channel.post',
  );
}

/** Returns the messages' share of a badge. A muted channel adds only its mentions. */
export function sumUnreadCounts(unreadCountDocuments) {
  return sumNumbers(
    unreadCountDocuments.map(({ count, mentionCount, isMuted }) =>
      isMuted ? mentionCount : count,
    ),
  );
}

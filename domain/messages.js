import { listMentionedIds } from './mentions.js';

/** The fields that deleting a message overwrites. Its document stays, for its replies. */
export const DELETED_MESSAGE_FIELDS = {
  body: '',
  mentions: [],
  changeRequestId: null,
  isDeleted: true,
};

export function buildBodyFields(body) {
  return { body, mentions: listMentionedIds(body) };
}

/** Returns every field of a new message except `createdAt`. */
export function buildMessageFields({
  conversationId,
  authorId,
  body,
  replyToId = null,
  changeRequestId = null,
}) {
  return {
    ...buildBodyFields(body),
    conversationId,
    authorId,
    replyToId,
    changeRequestId,
    isDeleted: false,
  };
}

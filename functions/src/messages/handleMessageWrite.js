import { getProjectRef, readRecord } from '../common/documents.js';
import { sendPush } from '../push/sendPush.js';
import { getConversationRef } from './conversationDocuments.js';
import { updateConversationAggregates, updateParentAggregates } from './messageAggregates.js';
import { buildMessagePush } from './messagePush.js';
import { getNotificationId, recordMessageForReader } from './unreadCounts.js';

/** Returns the conversation, with the `followerIds` of the message's thread; null if it is deleted. */
async function updateAggregates(database, message) {
  const conversationRef = getConversationRef(database, message.conversationId);
  if (!message.replyToId) return updateConversationAggregates(conversationRef, message);

  const [conversation, parent] = await Promise.all([
    conversationRef.get().then(readRecord),
    updateParentAggregates(conversationRef, message),
  ]);
  return (
    conversation && { ...conversation, followerIds: parent?.followerIds ?? [parent?.authorId] }
  );
}

/** Returns the project's name, and `readers`: the profile of each user who can read the conversation. */
async function fetchAudience(database, { projectId, participants }) {
  if (!projectId) return { readers: participants };
  const projectRef = getProjectRef(database, projectId);
  const [project, memberships] = await Promise.all([
    projectRef.get(),
    projectRef.collection('memberships').select('displayName').get(),
  ]);
  return {
    projectName: project.get('name'),
    readers: Object.fromEntries(memberships.docs.map((member) => [member.id, member.data()])),
  };
}

function removeStaleMentionEntries(database, { before, message, recipientIds }) {
  const userIds = recipientIds.filter(
    (userId) => before.mentions.includes(userId) && !message.mentions.includes(userId),
  );
  return Promise.all(
    userIds.map((userId) =>
      database.doc(`users/${userId}/inbox/${getNotificationId(message)}`).delete(),
    ),
  );
}

/** `push` is null for an edit or a deletion, which can change a badge but notifies nobody. */
async function deliverToReader(dependencies, { conversation, message, push, userId }) {
  const { level, hasCountChanged } = await recordMessageForReader(dependencies.database, {
    conversation,
    messageId: message.id,
    replyToId: message.replyToId,
    userId,
  });
  if (push && ['push', 'priorityPush'].includes(level)) {
    await sendPush(dependencies, { ...push, userId, bypassesFocus: level === 'priorityPush' });
  } else if (hasCountChanged) {
    await sendPush(dependencies, { userId, isBadgeOnly: true });
  }
}

/** Updates previews, reply counts and unread counts for a new, edited or deleted message. */
export async function handleMessageWrite(dependencies, { data }) {
  const { database } = dependencies;
  const [before, message] = [data.before, data.after].map(readRecord);
  // The body is unchanged when this handler itself has updated the message's reply count.
  if (!message || message.body === before?.body) return;

  const conversation = await updateAggregates(database, message);
  if (!conversation) return;

  const audience = await fetchAudience(database, conversation);
  const push = before ? null : buildMessagePush({ conversation, message, ...audience });
  const recipientIds = Object.keys(audience.readers).filter((id) => id !== message.authorId);
  if (before) await removeStaleMentionEntries(database, { before, message, recipientIds });
  await Promise.all(
    recipientIds.map((userId) =>
      deliverToReader(dependencies, { conversation, message, push, userId }),
    ),
  );
}

import { randomUUID } from 'node:crypto';
import {
  getReactionId,
  getStreamId,
  isCreatedOnDemand,
  parseConversationId,
} from '../../domain/conversations.js';
import { buildMessageFields } from '../../domain/messages.js';
import { buildReactionFields } from '../../domain/reactions.js';
import { DEMO_CHANNELS, DEMO_MESSAGES } from './conversations.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

async function seedChannels({ actAs }) {
  const manager = actAs(DEMO_USERS.ana, -91);
  for (const { title, isArchived } of DEMO_CHANNELS) {
    const { conversationId } = await manager.callFunction('createChannel', {
      projectId: DEMO_PROJECTS.checkout.id,
      channelKey: title,
      title,
    });
    if (isArchived) {
      await manager.callFunction('setChannelArchived', { conversationId, isArchived });
    }
  }
}

function writeReadMarks(batch, database, { conversationId, replyToId, createdAt }) {
  const { projectId, participantIds } = parseConversationId(conversationId);
  const readerIds = projectId ? Object.values(DEMO_USERS).map(({ id }) => id) : participantIds;
  const streamId = getStreamId({ conversationId, threadMessageId: replyToId });
  const fields = { projectId, conversationId, lastReadAt: createdAt, updatedAt: createdAt };
  for (const userId of readerIds) {
    batch.set(database.doc(`users/${userId}/readMarks/${streamId}`), fields);
  }
}

/** Writes the documents that clients would. The emulator's triggers then derive the rest. */
async function seedMessage(context, definition) {
  const { database } = context.driver;
  const { id = randomUUID(), conversationId, author, reactions = {}, replies = [] } = definition;
  const conversationPath = `conversations/${conversationId}`;
  const message = {
    ...buildMessageFields({ ...definition, authorId: author.id }),
    createdAt: context.getTime(...definition.offsets),
  };

  const batch = database.batch();
  batch.create(database.doc(`${conversationPath}/messages/${id}`), message);
  if (!definition.isUnread) writeReadMarks(batch, database, message);
  for (const [emoji, users] of Object.entries(reactions)) {
    for (const user of users) {
      const fields = buildReactionFields({ ...message, id }, { userId: user.id, emoji });
      batch.create(database.doc(`${conversationPath}/reactions/${getReactionId(fields)}`), fields);
    }
  }
  await batch.commit();
  for (const reply of replies) {
    await seedMessage(context, { ...reply, conversationId, replyToId: id });
  }
}

export async function seedMessages(context) {
  await seedChannels(context);
  for (const [conversationId, messages] of Object.entries(DEMO_MESSAGES)) {
    const [{ author, offsets }] = messages;
    if (isCreatedOnDemand(parseConversationId(conversationId))) {
      await context
        .actAs(author, ...offsets)
        .callFunction('ensureConversation', { conversationId });
    }
    for (const message of messages) await seedMessage(context, { ...message, conversationId });
  }
}

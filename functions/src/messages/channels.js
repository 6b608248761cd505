import {
  getChannelId,
  getGeneralChannelId,
  parseConversationId,
} from '../../../domain/conversations.js';
import { AppError, createFieldError } from '../../../domain/errors.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { normalizeText } from '../../../domain/text.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, readRecord } from '../common/documents.js';
import { getConversationRef, writeConversation } from './conversationDocuments.js';

/** Checks that the caller can write the project's channels, and returns their ids and titles. */
async function readWritableChannels(transaction, database, { projectId, userId }) {
  const projectRef = getProjectRef(database, projectId);
  await authorizeMember(transaction, { projectRef, userId, permission: 'channel.write' });
  const channels = await transaction.get(
    database
      .collection('conversations')
      .where('projectId', '==', projectId)
      .where('kind', '==', 'channel')
      .select('title'),
  );
  return channels.docs.map(readRecord);
}

function assertUniqueTitle(otherChannels, title) {
  if (otherChannels.some((channel) => normalizeText(channel.title) === normalizeText(title))) {
    throw createFieldError('title', 'This project already has a channel with this name.');
  }
}

/** The client chooses `channelKey`, so a repeat after a lost reply creates no second channel. */
export function createChannel({ database, clock }, { userId, input }) {
  const { projectId, channelKey, title } = input;
  const conversationId = getChannelId(projectId, channelKey);

  return database.runTransaction(async (transaction) => {
    const channels = await readWritableChannels(transaction, database, { projectId, userId });
    if (channels.some(({ id }) => id === conversationId)) return { conversationId };

    assertUniqueTitle(channels, title);
    assertWithinLimit('channels', channels.length + 1);
    writeConversation(transaction, getConversationRef(database, conversationId), {
      title,
      createdBy: userId,
      createdAt: clock.getCurrentTime(),
    });
    return { conversationId };
  });
}

async function updateChannel(database, { userId, conversationId, fields }) {
  const { kind, projectId } = parseConversationId(conversationId);
  if (kind !== 'channel') {
    throw new AppError('invalid-argument', `conversation ${conversationId} is not a channel`);
  }

  await database.runTransaction(async (transaction) => {
    const channels = await readWritableChannels(transaction, database, { projectId, userId });
    const otherChannels = channels.filter(({ id }) => id !== conversationId);
    if (otherChannels.length === channels.length) {
      throw new AppError('not-found', `channel ${conversationId} does not exist`);
    }
    if (fields.title) assertUniqueTitle(otherChannels, fields.title);
    transaction.update(getConversationRef(database, conversationId), fields);
  });
}

export function renameChannel({ database }, { userId, input: { conversationId, title } }) {
  return updateChannel(database, { userId, conversationId, fields: { title } });
}

export function setChannelArchived({ database }, { userId, input }) {
  const { conversationId, isArchived } = input;
  if (conversationId === getGeneralChannelId(parseConversationId(conversationId).projectId)) {
    throw new AppError('invalid-argument', `default channel ${conversationId} cannot be archived`);
  }
  return updateChannel(database, { userId, conversationId, fields: { isArchived } });
}

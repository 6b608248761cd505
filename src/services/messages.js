import { AppError } from '../../domain/errors.js';
import { SERVER_TIME } from './database.js';
import { buildConversationQuery, buildMessageQuery } from './queries/messages.js';

function getDocumentPath({ collectionPath, recordId }) {
  return `${collectionPath}/${recordId}`;
}

function writeMessage(database, entry) {
  const path = getDocumentPath(entry);
  return entry.operation === 'create'
    ? database.setDocument(path, { ...entry.fields, createdAt: SERVER_TIME })
    : database.updateDocument(path, { ...entry.fields, editedAt: SERVER_TIME });
}

/** The rules deny a second create or delete, which is sent when the app ended before the reply. */
async function isAlreadyWritten(database, { conversationId, recordId, operation, fields }) {
  const [message] = await database.fetchDocuments(buildMessageQuery(conversationId, recordId));
  if (!message) return false;
  return operation === 'create' || Boolean(fields.isDeleted && message.isDeleted);
}

async function assertNotArchived(database, conversationId) {
  const [conversation] = await database.fetchDocuments(buildConversationQuery(conversationId));
  if (conversation?.kind === 'channel' && conversation.isArchived) {
    throw new AppError('conversation-archived', `conversation ${conversationId} is archived`);
  }
}

async function sendMessageEntry({ database, callFunction }, entry) {
  const { conversationId } = entry;
  if (entry.createsConversation) await callFunction('ensureConversation', { conversationId });
  try {
    await writeMessage(database, entry);
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
    if (await isAlreadyWritten(database, entry)) return;
    await assertNotArchived(database, conversationId);
    throw error;
  }
}

/** A denied reaction has no text to keep, so it is dropped instead of offered for a retry. */
async function sendReactionEntry({ database }, entry) {
  const path = getDocumentPath(entry);
  try {
    await (entry.operation === 'create'
      ? database.setDocument(path, entry.fields)
      : database.deleteDocument(path));
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
  }
}

/** Sends an entry of the `messages` queue: see src/store/messageEntries.js. */
export function sendQueuedMessage(services, entry) {
  const sendEntry = entry.collectionName === 'reactions' ? sendReactionEntry : sendMessageEntry;
  return sendEntry(services, entry);
}

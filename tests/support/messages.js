import { getGeneralChannelId } from '../../domain/conversations.js';
import { sendQueuedMessage } from '../../src/services/messages.js';
import { buildMessagesQuery, buildUnreadCountsQuery } from '../../src/services/queries/messages.js';
import { buildNewMessageEntry } from '../../src/store/messageEntries.js';
import { createTestMember, createTestProject } from './clients.js';
import { waitForDocuments } from './queries.js';

/** Creates a project with a `manager` (Ana Manager) and an `engineer` (Zoé Test), and names its general channel. */
export async function createTestChannel(projectFields) {
  const project = await createTestProject(projectFields);
  const engineer = await createTestMember(project, 'engineer');
  return { ...project, engineer, conversationId: getGeneralChannelId(project.projectId) };
}

/** Returns the first argument of the builders in src/store/messageEntries.js. */
export function createEntryOrigin({ database, userId }) {
  return { id: database.generateId(), userId, time: Date.now() };
}

/** Sends a message as the app's queue does, and returns its id. */
export async function postMessage(client, conversationId, body, options) {
  const entry = buildNewMessageEntry(createEntryOrigin(client), {
    conversationId,
    body,
    ...options,
  });
  await sendQueuedMessage(client, entry);
  return entry.recordId;
}

/** Resolves with the bodies of a conversation, oldest first, once it has `messageCount` messages. */
export async function waitForMessageBodies(client, conversationId, messageCount) {
  const messages = await waitForDocuments(
    client,
    buildMessagesQuery(conversationId),
    ({ length }) => length >= messageCount,
  );
  return messages.map(({ body }) => body).reverse();
}

export function waitForUnreadCounts(client, isExpected) {
  return waitForDocuments(client, buildUnreadCountsQuery(client.userId), isExpected);
}

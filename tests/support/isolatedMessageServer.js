import { randomUUID } from 'node:crypto';
import { getGeneralChannelId, getStreamId } from '../../domain/conversations.js';
import { buildMessageFields } from '../../domain/messages.js';
import { getProjectRef, readRecord } from '../../functions/src/common/documents.js';
import {
  getConversationRef,
  getReadMarkRef,
} from '../../functions/src/messages/conversationDocuments.js';
import { writeDefaultConversations } from '../../functions/src/messages/defaultConversations.js';
import { handleMessageWrite } from '../../functions/src/messages/handleMessageWrite.js';
import { handleReadMarkWrite } from '../../functions/src/messages/handleReadMarkWrite.js';
import { createIsolatedInboxServer } from './isolatedInboxServer.js';

/** Adds messages to createIsolatedInboxServer. A trigger runs only when the caller runs it. */
export function createIsolatedMessageServer() {
  const server = createIsolatedInboxServer();
  const { database, dependencies } = server;

  /** Creates a project of `profiles` with its default conversations. */
  async function seedChannel(profiles) {
    const projectId = await server.seedProject(profiles);
    const batch = database.batch();
    writeDefaultConversations(batch, getProjectRef(database, projectId), {
      createdBy: profiles[0].id,
      createdAt: new Date(),
    });
    await batch.commit();
    return { projectId, conversationId: getGeneralChannelId(projectId) };
  }

  /** Returns `{ projectId, conversationId, authorId, readerId }` for a general channel of two. */
  async function seedTeam(readerFields) {
    const [author, reader] = await Promise.all([
      server.seedUser({ displayName: 'Ana Ruiz' }),
      server.seedUser(readerFields),
    ]);
    return { ...(await seedChannel([author, reader])), authorId: author.id, readerId: reader.id };
  }

  /** Writes to a message, and returns the event that its trigger would receive. */
  async function writeMessage(messageRef, fields) {
    const before = await messageRef.get();
    await messageRef.set(fields, { merge: true });
    return { data: { before, after: await messageRef.get() } };
  }

  function createMessage({ createdAt = new Date(), ...fields }) {
    const messageRef = getConversationRef(database, fields.conversationId)
      .collection('messages')
      .doc(randomUUID());
    return writeMessage(messageRef, {
      ...buildMessageFields({ body: 'Hello', ...fields }),
      createdAt,
    });
  }

  function runMessageTrigger(event) {
    return handleMessageWrite(dependencies, event);
  }

  /** Runs the trigger twice for each event, all concurrently. */
  function runTriggersTwice(events) {
    return Promise.all([...events, ...events].map(runMessageTrigger));
  }

  /** Creates a message, runs its trigger and returns its reference. */
  async function deliverMessage(fields) {
    const event = await createMessage(fields);
    await runMessageTrigger(event);
    return event.data.after.ref;
  }

  async function deliverUpdate(messageRef, fields) {
    await runMessageTrigger(await writeMessage(messageRef, fields));
  }

  /** Writes the reader's read mark and runs its trigger. */
  async function deliverReadMark({ readerId: userId, projectId, ...stream }, fields) {
    const streamId = getStreamId(stream);
    await getReadMarkRef(database, userId, streamId).set({ ...fields, projectId }, { merge: true });
    await handleReadMarkWrite(dependencies, { params: { userId, streamId } });
  }

  async function fetchCollection(path) {
    return (await database.collection(path).get()).docs.map(readRecord);
  }

  return {
    ...server,
    seedChannel,
    seedTeam,
    writeMessage,
    createMessage,
    runMessageTrigger,
    runTriggersTwice,
    deliverMessage,
    deliverUpdate,
    deliverReadMark,
    fetchCollection,
    fetchUnreadCounts: (userId) => fetchCollection(`users/${userId}/unreadCounts`),
    fetchConversation: (id) => getConversationRef(database, id).get().then(readRecord),
    listNotifications: (userId) =>
      server.listDeliveries(userId).flatMap(({ notification }) => notification ?? []),
  };
}

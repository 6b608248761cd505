import { getStreamId, parseConversationId } from '../../domain/conversations.js';
import { SERVER_TIME } from './database.js';
import { getReadMarksPath } from './queries/messages.js';

function mergeReadMark(database, { userId, conversationId, threadMessageId }, fields) {
  const { projectId } = parseConversationId(conversationId);
  return database.setDocument(
    `${getReadMarksPath(userId)}/${getStreamId({ conversationId, threadMessageId })}`,
    { ...fields, projectId, conversationId, updatedAt: SERVER_TIME },
    { merge: true },
  );
}

/**
 * `messageTime` is the `createdAt` of the newest message read. The commit time would also cover
 * messages that arrive while this write waits for a connection.
 */
export async function markStreamRead({ database }, { messageTime, ...stream }) {
  try {
    // A Date holds whole milliseconds, and `createdAt` has microseconds.
    await mergeReadMark(database, stream, { lastReadAt: new Date(Math.ceil(messageTime)) });
  } catch (error) {
    // The rules deny a mark that is older than another device's, which needs no handling.
    if (error.code !== 'permission-denied') {
      console.warn(`Read mark write failed: ${error.message}`);
    }
  }
}

export function setConversationMuted({ database }, { userId, conversationId, isMuted }) {
  return mergeReadMark(database, { userId, conversationId }, { isMuted });
}

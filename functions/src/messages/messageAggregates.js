import { FieldValue } from 'firebase-admin/firestore';
import { createMessagePreview } from '../../../domain/messageBody.js';
import { readRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';

function buildStreamQuery(conversationRef, replyToId) {
  return conversationRef
    .collection('messages')
    .where('replyToId', '==', replyToId)
    .where('isDeleted', '==', false);
}

async function countMessages(query) {
  return (await query.count().get()).data().count;
}

/**
 * Writes the result of `calculateFields(record)`, and repeats if another handler wrote meanwhile.
 * Returns the record as it was read, or null if it does not exist.
 */
function updateAggregate(documentRef, calculateFields) {
  return retryOnConflict(async () => {
    const snapshot = await documentRef.get();
    const record = readRecord(snapshot);
    if (!record) return null;
    // A write that changes no field would keep the update time, and let a stale result through.
    const fields = {
      ...(await calculateFields(record)),
      aggregatedAt: FieldValue.serverTimestamp(),
    };
    await documentRef.update(fields, { lastUpdateTime: snapshot.updateTime });
    return record;
  });
}

async function calculatePreviewFields(query) {
  const [message] = (await query.orderBy('createdAt', 'desc').limit(1).get()).docs.map(readRecord);
  if (!message) return { lastMessage: null };
  return {
    lastMessage: { authorId: message.authorId, preview: createMessagePreview(message.body) },
    lastActivityAt: message.createdAt,
  };
}

/** Updates a conversation's preview and, for a thread, its message count and followers. */
export function updateConversationAggregates(conversationRef, { authorId }) {
  const query = buildStreamQuery(conversationRef, null);
  return updateAggregate(conversationRef, async ({ kind }) => {
    const previewFields = await calculatePreviewFields(query);
    if (kind !== 'thread') return previewFields;
    return {
      ...previewFields,
      messageCount: await countMessages(query),
      followerIds: FieldValue.arrayUnion(authorId),
    };
  });
}

/** Updates the reply count and followers of a reply's parent message. */
export function updateParentAggregates(conversationRef, { authorId, replyToId }) {
  return updateAggregate(conversationRef.collection('messages').doc(replyToId), async (parent) => ({
    replyCount: await countMessages(buildStreamQuery(conversationRef, replyToId)),
    followerIds: FieldValue.arrayUnion(parent.authorId, authorId),
  }));
}

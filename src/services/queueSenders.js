import { pickFields } from '../../domain/collections.js';
import { mutationSchema } from '../../domain/mutations.js';
import { findRecordType } from '../../domain/records/index.js';
import { sendQueuedMessage } from './messages.js';

const MUTATION_TIMEOUT_MS = 30_000;

function sendQueuedMutation({ callFunction }, entry) {
  const { parent } = findRecordType(entry.collectionName);
  const mutation = {
    ...pickFields(entry, Object.keys(mutationSchema.fields)),
    parentId: parent && (entry.record ?? entry.before)[parent.idField],
  };
  return callFunction('applyMutation', mutation, { timeoutMs: MUTATION_TIMEOUT_MS });
}

/** One sender per queue. A sender is idempotent, and resolves with `{ version }` if there is one. */
export const QUEUE_SENDERS = { mutations: sendQueuedMutation, messages: sendQueuedMessage };

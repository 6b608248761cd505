import { buildNewMessageEntry } from '../store/messageEntries.js';
import { useEnqueueMessageWrite } from './useEnqueueMessageWrite.js';

/** Returns `sendMessage({ conversationId, body, replyToId?, changeRequestId? })`, which also works offline. */
export function useSendMessage() {
  const enqueueMessageWrite = useEnqueueMessageWrite();
  return (message) => enqueueMessageWrite(buildNewMessageEntry, message);
}

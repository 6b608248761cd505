import { buildConversationQuery } from '../services/queries/messages.js';
import { getConversationTitle } from '../utils/conversationLabels.js';
import { useLiveQueries } from './useLiveQuery.js';
import { useSession } from './useSession.js';
import { useUnreadCounts } from './useUnreadCounts.js';

/** Returns `{ id, conversationId, threadMessageId, projectId, title, mentionCount }` per stream. */
export function useUnreadMentions() {
  const { userId } = useSession();
  const unreadCounts = useUnreadCounts().filter(({ mentionCount }) => mentionCount > 0);
  const conversationResults = useLiveQueries(
    unreadCounts.map(({ conversationId }) => buildConversationQuery(conversationId)),
  );
  return conversationResults.flatMap(({ data: conversation }, index) =>
    conversation
      ? [{ ...unreadCounts[index], title: getConversationTitle(conversation, userId) }]
      : [],
  );
}

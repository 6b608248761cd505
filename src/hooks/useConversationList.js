import { shallowEqual, useSelector } from 'react-redux';
import { parseConversationId } from '../../domain/conversations.js';
import {
  buildConversationQuery,
  buildDirectConversationsQuery,
  buildProjectConversationsQuery,
} from '../services/queries/messages.js';
import { selectDraftStreamIds } from '../store/messageDrafts.js';
import { selectPendingMessages } from '../store/messageEntries.js';
import { groupConversations } from '../utils/conversationSections.js';
import { combineQueryResults, useLiveQueries } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { usePagedQuery } from './usePagedQuery.js';
import { useSession } from './useSession.js';
import { useUnreadCounts } from './useUnreadCounts.js';

function listDocuments(results) {
  return results.flatMap(({ data }) => data ?? []);
}

/** Returns each of `conversationIds` that is not among `conversations`, once. */
function listMissingIds(conversationIds, conversations) {
  const missingIds = new Set(conversationIds);
  conversations.forEach(({ id }) => missingIds.delete(id));
  return [...missingIds];
}

/** Selects the ids of the direct conversations that have a draft or a pending message. */
function selectUnsentDirectIds(state) {
  return [
    ...selectDraftStreamIds(state),
    ...selectPendingMessages(state).map(({ conversationId }) => conversationId),
  ].filter((id) => parseConversationId(id).kind === 'direct');
}

/** Returns the `sections` of groupConversations across the user's projects, and their `queryResult`. */
export function useConversationList(filter) {
  const { userId } = useSession();
  const membershipsResult = useOwnMemberships();
  const projectResults = useLiveQueries(
    (membershipsResult.data ?? []).map(({ projectId }) =>
      buildProjectConversationsQuery(projectId),
    ),
  );
  const directResult = usePagedQuery(buildDirectConversationsQuery(userId));
  const listedConversations = listDocuments([...projectResults, directResult]);
  const combinedResult = combineQueryResults([membershipsResult, ...projectResults, directResult]);

  // Those queries omit threads, and direct conversations beyond the loaded page.
  const unreadCounts = useUnreadCounts();
  const unreadIds = unreadCounts.map(({ conversationId }) => conversationId);
  const unsentIds = useSelector(selectUnsentDirectIds, shallowEqual);
  const unlistedResults = useLiveQueries(
    listMissingIds([...unreadIds, ...unsentIds], listedConversations).map(buildConversationQuery),
  );
  const storedConversations = [...listedConversations, ...listDocuments(unlistedResults)];

  // A direct conversation has no document until its first message is sent.
  const localConversations = listMissingIds(unsentIds, storedConversations).map((id) => ({
    ...parseConversationId(id),
    id,
  }));

  // One project that is not cached must not hide the others.
  const isPartlyCached = combinedResult.status === 'offline' && listedConversations.length > 0;
  const { loadMore, isLoadingMore } = directResult;
  return {
    queryResult: {
      ...(isPartlyCached ? { status: 'ready' } : combinedResult),
      loadMore,
      isLoadingMore,
    },
    sections: groupConversations(
      [...storedConversations, ...localConversations],
      unreadCounts,
      filter,
    ),
  };
}

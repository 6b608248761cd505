import { shallowEqual, useSelector } from 'react-redux';
import { parseConversationId } from '../../domain/conversations.js';
import {
  buildConversationQuery,
  buildDirectConversationsQuery,
  buildProjectConversationsQuery,
} from '../services/queries/messages.js';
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

/** Returns the direct conversations that have a pending message but no loaded document. */
function listPendingConversations(pendingMessages, loadedConversations) {
  const timesById = new Map(
    pendingMessages.map(({ conversationId, createdAt }) => [conversationId, createdAt]),
  );
  loadedConversations.forEach(({ id }) => timesById.delete(id));
  return [...timesById]
    .map(([id, lastActivityAt]) => ({ ...parseConversationId(id), id, lastActivityAt }))
    .filter(({ kind }) => kind === 'direct');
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

  // Threads, and direct conversations beyond the loaded page, are loaded while they are unread.
  const unreadCounts = useUnreadCounts();
  const unlistedIds = new Set(unreadCounts.map(({ conversationId }) => conversationId));
  listedConversations.forEach(({ id }) => unlistedIds.delete(id));
  const unlistedResults = useLiveQueries([...unlistedIds].map(buildConversationQuery));
  const loadedConversations = [...listedConversations, ...listDocuments(unlistedResults)];
  const pendingMessages = useSelector(selectPendingMessages, shallowEqual);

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
      [...loadedConversations, ...listPendingConversations(pendingMessages, loadedConversations)],
      unreadCounts,
      filter,
    ),
  };
}

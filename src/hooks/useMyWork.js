import { hasPermission } from '../../domain/permissions.js';
import { buildAssignedItemsQuery } from '../services/queries/backlog.js';
import { buildChangeRequestsQuery } from '../services/queries/changeRequests.js';
import { combineQueryResults, useLiveQueries } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { useSession } from './useSession.js';
import { useUnreadMentions } from './useUnreadMentions.js';

export const MAX_RECORDS_PER_PROJECT = 25;

function listRecords(results) {
  return results.flatMap(({ data }) => data ?? []);
}

/** Returns what is waiting on the user in the project with `projectId`, or else in all of them. */
export function useMyWork(projectId) {
  const { userId } = useSession();
  const isInScope = (record) => !projectId || record.projectId === projectId;
  const membershipsResult = useOwnMemberships();
  const memberships = (membershipsResult.data ?? []).filter(isInScope);
  const limit = MAX_RECORDS_PER_PROJECT;

  const changeRequestResults = useLiveQueries(
    memberships
      .filter(({ role }) => hasPermission(role, 'changeRequest.decide'))
      .map((membership) => ({ ...buildChangeRequestsQuery(membership.projectId, 'open'), limit })),
  );
  const itemResults = useLiveQueries(
    memberships.map((membership) => ({
      ...buildAssignedItemsQuery(membership.projectId, userId),
      limit,
    })),
  );
  const recordResults = [...changeRequestResults, ...itemResults];

  const decisions = listRecords(changeRequestResults)
    .filter(({ proposerId }) => proposerId !== userId)
    .sort((first, second) => second.createdAt - first.createdAt);
  const mentions = useUnreadMentions().filter(isInScope);
  const items = listRecords(itemResults);
  const queryResult = combineQueryResults([membershipsResult, ...recordResults]);

  return {
    queryResult,
    decisions,
    mentions,
    items,
    totalCount:
      queryResult.status === 'ready'
        ? decisions.length + mentions.length + items.length
        : undefined,
    isTruncated: recordResults.some(({ data }) => data?.length >= limit),
  };
}

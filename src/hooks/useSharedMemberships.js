import { buildMemberQuery } from '../services/queries/members.js';
import { combineQueryResults, useLiveQueries } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';

/** Returns the query result of a person's memberships in the signed-in user's projects. */
export function useSharedMemberships(userId) {
  const ownResult = useOwnMemberships();
  const memberResults = useLiveQueries(
    (ownResult.data ?? []).map(({ projectId }) => buildMemberQuery(projectId, userId)),
  );

  // One membership holds the whole public profile, so the others need not have loaded.
  const memberships = memberResults.map(({ data }) => data).filter(Boolean);
  if (memberships.length > 0) return { status: 'ready', data: memberships };
  if (ownResult.status !== 'ready') return ownResult;
  return combineQueryResults(memberResults.filter(({ status }) => status !== 'missing'));
}

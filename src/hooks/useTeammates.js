import { combineQueryResults } from './useLiveQuery.js';
import { useMembers } from './useMembers.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { useSession } from './useSession.js';

/** Returns the other members of all the user's projects by name, and their `queryResult`. */
export function useTeammates() {
  const { userId } = useSession();
  const membershipsResult = useOwnMemberships();
  const projectIds = (membershipsResult.data ?? []).map(({ projectId }) => projectId);
  const { members, queryResults } = useMembers(...projectIds);

  return {
    queryResult: combineQueryResults([membershipsResult, ...queryResults]),
    teammates: members.filter((member) => member.userId !== userId),
  };
}

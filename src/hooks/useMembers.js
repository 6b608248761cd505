import { useMemo } from 'react';
import { DELETED_USER, UNLOADED_USER } from '../config/users.js';
import { buildFormerMembersQuery, buildMembersQuery } from '../services/queries/projects.js';
import { useLiveQueries } from './useLiveQuery.js';

function indexByUserId(results) {
  return new Map(
    results.flatMap(({ data }) => data ?? []).map((member) => [member.userId, member]),
  );
}

/**
 * Returns the current `members` of the given projects by name, and `getMember(userId)`, which also
 * resolves former members and deleted accounts.
 */
export function useMembers(...projectIds) {
  const memberResults = useLiveQueries(projectIds.map(buildMembersQuery));
  const formerMemberResults = useLiveQueries(projectIds.map(buildFormerMembersQuery));

  return useMemo(() => {
    const isLoaded = [...memberResults, ...formerMemberResults].every(
      ({ status }) => status === 'ready',
    );
    const membersById = indexByUserId(memberResults);
    const formerMembersById = indexByUserId(formerMemberResults);
    return {
      isLoaded,
      members: [...membersById.values()].sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      ),
      getMember: (userId) =>
        membersById.get(userId) ??
        formerMembersById.get(userId) ??
        (isLoaded ? DELETED_USER : UNLOADED_USER),
    };
  }, [memberResults, formerMemberResults]);
}

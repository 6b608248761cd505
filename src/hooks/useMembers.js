import { useMemo } from 'react';
import { listDirectoryPeople } from '../../domain/memberDirectory.js';
import { DELETED_USER, UNLOADED_USER } from '../config/users.js';
import { buildMemberDirectoryQuery } from '../services/queries/members.js';
import { useLiveQueries } from './useLiveQuery.js';

function indexByUserId(people) {
  return new Map(people.map((person) => [person.userId, person]));
}

/**
 * Returns the current `members` of the given projects by name, `getMember(userId)`, which also
 * resolves former members and deleted accounts, and each project's entry in `queryResults`.
 */
export function useMembers(...projectIds) {
  const queryResults = useLiveQueries(projectIds.map(buildMemberDirectoryQuery));

  return useMemo(() => {
    const isLoaded = queryResults.every(({ status }) => status === 'ready');
    const people = queryResults.flatMap(({ data }) => (data ? listDirectoryPeople(data) : []));
    const peopleById = indexByUserId(people);
    const membersById = indexByUserId(people.filter(({ role }) => role));
    return {
      queryResults,
      isLoaded,
      members: [...membersById.values()].sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      ),
      getMember: (userId) =>
        membersById.get(userId) ??
        peopleById.get(userId) ??
        (isLoaded ? DELETED_USER : UNLOADED_USER),
    };
  }, [queryResults]);
}

import { buildOwnMembershipsQuery, buildProjectQuery } from '../services/queries/projects.js';
import { useLiveQueries, useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

export function useOwnMemberships() {
  return useLiveQuery(buildOwnMembershipsQuery(useSession().userId));
}

/** Returns the user's loaded projects by name, each with the user's `role`. */
export function useOwnProjects() {
  const memberships = useOwnMemberships().data ?? [];
  const projectResults = useLiveQueries(
    memberships.map(({ projectId }) => buildProjectQuery(projectId)),
  );
  return projectResults
    .flatMap(({ data }, index) => (data ? [{ ...data, role: memberships[index].role }] : []))
    .sort((first, second) => first.name.localeCompare(second.name));
}

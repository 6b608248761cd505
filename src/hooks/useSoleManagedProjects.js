import { listDirectoryMembers } from '../../domain/memberDirectory.js';
import { isSoleManager } from '../../domain/members.js';
import { buildMemberDirectoryQuery } from '../services/queries/members.js';
import { buildProjectQuery } from '../services/queries/projects.js';
import { combineQueryResults, useLiveQueries } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { useSession } from './useSession.js';

/** Returns the query result of the projects that only the user manages, each with `otherMembers`. */
export function useSoleManagedProjects() {
  const { userId } = useSession();
  const membershipsResult = useOwnMemberships();
  const managedIds = (membershipsResult.data ?? [])
    .filter(({ role }) => role === 'manager')
    .map(({ projectId }) => projectId);
  const projectResults = useLiveQueries(managedIds.map(buildProjectQuery));
  const directoryResults = useLiveQueries(managedIds.map(buildMemberDirectoryQuery));

  const result = combineQueryResults([membershipsResult, ...projectResults, ...directoryResults]);
  if (result.status !== 'ready') return result;

  const projects = projectResults.flatMap(({ data: project }, index) => {
    const members = listDirectoryMembers(directoryResults[index].data);
    const otherMembers = members.filter((member) => member.userId !== userId);
    return isSoleManager(members, userId) ? [{ ...project, otherMembers }] : [];
  });
  return { status: 'ready', data: projects };
}

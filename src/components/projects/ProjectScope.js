import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { ProjectContext } from '../../hooks/useCurrentProject.js';
import { combineQueryResults, useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useOwnMemberships } from '../../hooks/useOwnProjects.js';
import { buildProjectQuery } from '../../services/queries/projects.js';
import { selectSelectedProjectId } from '../../store/slices/projectSelection.js';
import CardsSkeleton from '../common/CardsSkeleton.js';
import QueryBoundary from '../common/QueryBoundary.js';
import Screen from '../common/Screen.js';
import NoProjects from './NoProjects.js';

const ACCESS_LOST_RESULT = { status: 'error', errorCode: 'permission-denied' };

/**
 * Provides the project with `projectId`, or else the selected one. A tab's root, which passes
 * `tabTitle`, follows the selection; any other screen stays with the project it was opened in.
 */
export default function ProjectScope({ projectId, tabTitle, children }) {
  const membershipsResult = useOwnMemberships();
  const memberships = membershipsResult.data ?? [];
  const findMembership = (id) => memberships.find((candidate) => candidate.projectId === id);
  const selectedMembership = findMembership(useSelector(selectSelectedProjectId)) ?? memberships[0];

  const [openedProjectId, setOpenedProjectId] = useState(projectId);
  if (!tabTitle && !openedProjectId && selectedMembership) {
    setOpenedProjectId(selectedMembership.projectId);
  }
  const membership = openedProjectId ? findMembership(openedProjectId) : selectedMembership;

  const projectResult = useLiveQuery(membership ? buildProjectQuery(membership.projectId) : null);
  const role = membership?.role;
  const project = useMemo(
    () => projectResult.data && { ...projectResult.data, role },
    [projectResult.data, role],
  );

  if (project) {
    return (
      <ProjectContext key={project.id} value={project}>
        {children}
      </ProjectContext>
    );
  }

  const hasNoMembership = membershipsResult.status === 'ready' && !membership;
  return (
    <Screen title={tabTitle} isWide={Boolean(tabTitle)}>
      {hasNoMembership && tabTitle ? (
        <NoProjects />
      ) : (
        <QueryBoundary
          queryResult={
            hasNoMembership
              ? ACCESS_LOST_RESULT
              : combineQueryResults([membershipsResult, projectResult])
          }
          skeleton={<CardsSkeleton isWide={Boolean(tabTitle)} />}
        />
      )}
    </Screen>
  );
}

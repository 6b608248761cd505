import { useRouteState } from '../../hooks/useRouteState.js';

export const SCOPE_OPTIONS = [
  { value: 'all', label: 'Everything' },
  {
    value: 'mine',
    label: 'For me',
    description: 'Mentions, assignments, decisions and builds',
  },
];

/** Returns the Inbox's filter and its setters. `label` is empty when nothing is filtered out. */
export function useInboxFilter(projects, { hasScope }) {
  const [selectedProjectId, setProjectId] = useRouteState('project');
  const [scope, setScope] = useRouteState('scope', 'all');
  // The user can have left the selected project.
  const project = projects.find(({ id }) => id === selectedProjectId);
  const isRecipientOnly = hasScope && scope === 'mine';

  function clearFilter() {
    setProjectId(undefined);
    setScope(undefined);
  }

  return {
    projectId: project?.id,
    hasScope,
    scope,
    isRecipientOnly,
    label: [isRecipientOnly && 'For me', project?.name].filter(Boolean).join(' · '),
    setProjectId,
    setScope,
    clearFilter,
  };
}

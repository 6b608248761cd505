import { truncateText } from '../../domain/text.js';
import { useRouteState } from './useRouteState.js';

const MAX_LABEL_LENGTH = 40;

const SCOPE_OPTIONS = [
  { value: 'all', label: 'Everything' },
  { value: 'mine', label: 'For me', description: 'Mentions, assignments, decisions and builds' },
];

function listProjectOptions(projects) {
  return [
    { value: undefined, label: 'All projects' },
    ...projects.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

/**
 * Returns the Inbox's filter. `label` is empty when nothing is filtered out. `optionGroups` are the
 * choices that the user has, each `{ title, options, value, setValue }`.
 */
export function useInboxFilter(projects, { hasScope }) {
  const [selectedProjectId, setProjectId] = useRouteState('project');
  const [scope, setScope] = useRouteState('scope', 'all');
  // The user can have left the selected project.
  const project = projects.find(({ id }) => id === selectedProjectId);
  const isRecipientOnly = hasScope && scope === 'mine';
  const labelParts = [isRecipientOnly && 'For me', project?.name];

  const scopeGroup = { title: 'Show', options: SCOPE_OPTIONS, value: scope, setValue: setScope };
  const projectGroup = {
    title: 'Project',
    options: listProjectOptions(projects),
    value: project?.id,
    setValue: setProjectId,
  };

  function clearFilter() {
    setProjectId(undefined);
    setScope(undefined);
  }

  return {
    projectId: project?.id,
    isRecipientOnly,
    label: truncateText(labelParts.filter(Boolean).join(' · '), MAX_LABEL_LENGTH),
    optionGroups: [hasScope && scopeGroup, projects.length > 1 && projectGroup].filter(Boolean),
    clearFilter,
  };
}

const DETAILS_BY_TARGET_TYPE = {
  backlog: { icon: 'list-outline', tone: 'primary' },
  backlogItem: { icon: 'list-outline', tone: 'neutral' },
  bug: { icon: 'bug-outline', tone: 'warning' },
  buildRun: { icon: 'hammer-outline', tone: 'neutral' },
  changeRequest: { icon: 'git-pull-request-outline', tone: 'accent' },
  checklist: { icon: 'checkbox-outline', tone: 'warning' },
  conversation: { icon: 'at', tone: 'primary' },
  designItem: { icon: 'color-palette-outline', tone: 'accent' },
  doc: { icon: 'document-text-outline', tone: 'success' },
  member: { icon: 'people-outline', tone: 'neutral' },
  members: { icon: 'people-outline', tone: 'neutral' },
  milestone: { icon: 'flag-outline', tone: 'primary' },
  pipeline: { icon: 'hammer-outline', tone: 'neutral' },
  project: { icon: 'grid-outline', tone: 'neutral' },
  risk: { icon: 'warning-outline', tone: 'warning' },
  spend: { icon: 'wallet-outline', tone: 'neutral' },
  sprint: { icon: 'speedometer-outline', tone: 'neutral' },
};

const DETAILS_BY_KIND = {
  'backlogItem.assigned': { icon: 'person-add-outline', tone: 'primary' },
  'backlogItem.blocked': { icon: 'hand-left-outline', tone: 'danger' },
  'backlogItem.done': { icon: 'checkmark', tone: 'success' },
  'bug.closed': { tone: 'neutral' },
  'bug.fixed': { tone: 'success' },
  'buildRun.failed': { icon: 'close-circle-outline', tone: 'danger' },
  'buildRun.recovered': { tone: 'success' },
  'changeRequest.approved': { icon: 'checkmark-circle-outline', tone: 'success' },
  'changeRequest.rejected': { tone: 'danger' },
  'changeRequest.withdrawn': { tone: 'neutral' },
  'checklist.completed': { tone: 'success' },
  'milestone.reached': { tone: 'success' },
  'risk.closed': { icon: 'shield-checkmark-outline', tone: 'success' },
  'sprint.started': { icon: 'play-outline' },
};

/** Returns an event's `{ icon, tone }`. A type from a newer server looks like a project event. */
export function getEventDetails({ kind, targetType }) {
  return {
    ...(DETAILS_BY_TARGET_TYPE[targetType] ?? DETAILS_BY_TARGET_TYPE.project),
    ...DETAILS_BY_KIND[kind],
  };
}

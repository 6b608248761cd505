/** The route that shows each target type, and the route parameter that takes the target's id. */
const ROUTES_BY_TARGET_TYPE = {
  backlog: { name: 'Backlog' },
  backlogItem: { name: 'BacklogItem', idParameter: 'itemId' },
  bug: { name: 'Bug', idParameter: 'bugId' },
  buildRun: { name: 'BuildRun', idParameter: 'runId' },
  changeRequest: { name: 'ChangeRequest', idParameter: 'changeRequestId' },
  checklist: { name: 'Checklist', idParameter: 'checklistId' },
  conversation: { name: 'Conversation', idParameter: 'conversationId' },
  designItem: { name: 'Design', idParameter: 'designItemId' },
  doc: { name: 'Doc', idParameter: 'docId' },
  member: { name: 'MemberProfile', idParameter: 'userId' },
  members: { name: 'Members' },
  milestone: { name: 'Timeline' },
  pipeline: { name: 'PipelineRuns', idParameter: 'pipelineId' },
  project: { name: 'Overview' },
  risk: { name: 'Risks' },
  spend: { name: 'Budget' },
  sprint: { name: 'SprintTracker', idParameter: 'sprintId' },
};

/** Returns the `{ name, params }` of the screen that an Inbox entry or a notification opens. */
export function getTargetRoute({ targetType, targetId, projectId, threadMessageId }) {
  // A server that is newer than the app can send a type that is not listed.
  const { name, idParameter } = ROUTES_BY_TARGET_TYPE[targetType] ?? ROUTES_BY_TARGET_TYPE.project;
  const params = {
    ...(projectId && { projectId }),
    ...(idParameter && { [idParameter]: targetId }),
  };
  if (threadMessageId) {
    return { name: 'MessageThread', params: { ...params, messageId: threadMessageId } };
  }
  return { name, params };
}

/** Whether `route` shows the record that `target` refers to. */
export function isTargetRoute(route, target) {
  const { name, params } = getTargetRoute(target);
  const { projectId, ...recordParams } = params;
  const recordIds = Object.entries(recordParams);
  return (
    route?.name === name &&
    recordIds.length > 0 &&
    recordIds.every(([parameterName, id]) => route.params?.[parameterName] === id)
  );
}

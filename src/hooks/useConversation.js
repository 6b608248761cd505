import {
  canPostMessage,
  isCreatedOnDemand,
  parseConversationId,
} from '../../domain/conversations.js';
import { buildConversationQuery } from '../services/queries/messages.js';
import { buildProjectQuery } from '../services/queries/projects.js';
import { useConversationPeople } from './useConversationPeople.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';

/** Returns the query result that decides whether the conversation's screen can be shown. */
function resolveAccess({ conversation, conversationResult, membershipsResult, role }) {
  if (membershipsResult.status !== 'ready') return membershipsResult;
  if (conversation.projectId && !role) return { status: 'error', errorCode: 'permission-denied' };
  const isAbsent = ['missing', 'offline'].includes(conversationResult.status);
  return isAbsent && isCreatedOnDemand(conversation) ? { status: 'ready' } : conversationResult;
}

/**
 * Returns a conversation, its people (`members`, `getMember`) and the user's `role` in its project.
 * Until its document has loaded, `conversation` has only the fields that its id determines.
 */
export function useConversation(conversationId) {
  const conversationResult = useLiveQuery(buildConversationQuery(conversationId));
  const conversation = conversationResult.data ?? {
    ...parseConversationId(conversationId),
    id: conversationId,
  };
  const { projectId } = conversation;
  const membershipsResult = useOwnMemberships();
  const role = membershipsResult.data?.find((entry) => entry.projectId === projectId)?.role;
  const project = useLiveQuery(role ? buildProjectQuery(projectId) : null).data;
  const { members, getMember } = useConversationPeople(conversation);

  return {
    queryResult: resolveAccess({ conversation, conversationResult, membershipsResult, role }),
    conversation,
    role,
    members,
    getMember,
    title: projectId ? conversation.title : members[0].displayName,
    projectName: project?.name,
    canPost: canPostMessage(conversation, role),
    isAwaitingCreation: !conversationResult.data && isCreatedOnDemand(conversation),
  };
}

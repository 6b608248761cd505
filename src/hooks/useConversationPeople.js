import { useMemo } from 'react';
import { getRecipientId } from '../../domain/conversations.js';
import { UNLOADED_USER } from '../config/users.js';
import { getRecipient } from '../utils/conversationLabels.js';
import { useMembers } from './useMembers.js';
import { useProfile } from './useProfile.js';
import { useSession } from './useSession.js';
import { useSharedMemberships } from './useSharedMemberships.js';

const FORMER_TEAMMATE = { displayName: 'Former teammate' };

/** Before a direct conversation's first message, the profile comes from a shared project. */
function useRecipientProfile(conversation, userId) {
  const isStored = Boolean(conversation.participants);
  const { status, data: memberships } = useSharedMemberships(
    isStored ? null : getRecipientId(conversation, userId),
  );
  if (isStored) return getRecipient(conversation, userId);
  if (status !== 'ready') return UNLOADED_USER;
  return memberships[0] ?? FORMER_TEAMMATE;
}

function useDirectPeople(conversation) {
  const { userId } = useSession();
  const recipientId = getRecipientId(conversation, userId);
  const ownName = (useProfile().data ?? UNLOADED_USER).displayName;
  const { displayName, jobTitle, avatarThumbnailUrl, isDeleted } = useRecipientProfile(
    conversation,
    userId,
  );

  // Each message replaces the conversation's object, so the dependencies are its primitive values.
  return useMemo(() => {
    const recipient = { userId: recipientId, displayName, jobTitle, avatarThumbnailUrl, isDeleted };
    const people = [recipient, { userId, displayName: ownName }];
    return {
      members: [recipient],
      getMember: (id) => people.find((person) => person.userId === id) ?? UNLOADED_USER,
    };
  }, [avatarThumbnailUrl, displayName, isDeleted, jobTitle, ownName, recipientId, userId]);
}

/** Like useMembers, for a conversation. The `members` of a direct one are its other participant. */
export function useConversationPeople(conversation) {
  const { projectId } = conversation;
  const projectPeople = useMembers(...(projectId ? [projectId] : []));
  const directPeople = useDirectPeople(conversation);
  return projectId ? projectPeople : directPeople;
}

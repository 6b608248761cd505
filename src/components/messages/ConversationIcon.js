import { useSession } from '../../hooks/useSession.js';
import { getRecipient } from '../../utils/conversationLabels.js';
import Avatar from '../common/Avatar.js';
import IconBox from '../common/IconBox.js';

function getIconName({ isArchived, parentType }, isMuted) {
  if (isArchived) return 'archive-outline';
  if (isMuted) return 'notifications-off-outline';
  return parentType === 'change_request' ? 'git-pull-request-outline' : 'chatbubbles-outline';
}

export default function ConversationIcon({ conversation, isUnread, isMuted }) {
  const { userId } = useSession();
  if (conversation.kind === 'direct') return <Avatar person={getRecipient(conversation, userId)} />;
  if (conversation.kind === 'announcement')
    return <IconBox icon="megaphone-outline" tone="warning" />;
  return (
    <IconBox
      icon={getIconName(conversation, isMuted)}
      tone={isUnread && !isMuted ? 'primary' : 'neutral'}
    />
  );
}

import Avatar from '../common/Avatar.js';
import IconBox from '../common/IconBox.js';

function getIconName({ isArchived, parentType }, isMuted) {
  if (isArchived) return 'archive-outline';
  if (isMuted) return 'notifications-off-outline';
  return parentType === 'change_request' ? 'git-pull-request-outline' : 'chatbubbles-outline';
}

/** `recipient` is set only for a direct conversation. */
export default function ConversationIcon({ conversation, recipient, isUnread, isMuted }) {
  if (recipient) return <Avatar person={recipient} />;
  if (conversation.kind === 'announcement') {
    return <IconBox icon="megaphone-outline" tone={isUnread ? 'warning' : 'neutral'} />;
  }
  return (
    <IconBox
      icon={getIconName(conversation, isMuted)}
      tone={isUnread && !isMuted ? 'primary' : 'neutral'}
    />
  );
}

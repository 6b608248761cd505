import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import StateMessage from '../common/StateMessage.js';

export default function EmptyConversationList({ filter, onFilterClear }) {
  const { openDetail } = useScreenFrame();

  if (filter === 'all') {
    return (
      <StateMessage
        icon="chatbubbles-outline"
        title="No conversations yet"
        message="Each project comes with announcements and a channel for its team."
        actionLabel="Create a project"
        onAction={() => openDetail('NewProject')}
      />
    );
  }
  if (filter === 'direct') {
    return (
      <StateMessage
        icon="chatbubble-outline"
        title="No direct messages yet"
        message="Talk in private with anyone in your projects."
        actionLabel="Message a teammate"
        onAction={() => openDetail('NewMessage')}
      />
    );
  }
  return (
    <StateMessage
      icon="checkmark-done-outline"
      tone="success"
      title="You’re all caught up"
      message="There’s nothing here to read."
      actionLabel="Show everything"
      onAction={onFilterClear}
    />
  );
}

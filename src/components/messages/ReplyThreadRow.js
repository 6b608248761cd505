import { getLatestUnreadTime } from '../../../domain/unreadCounts.js';
import { useConversationPeople } from '../../hooks/useConversationPeople.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useSession } from '../../hooks/useSession.js';
import { buildMessageQuery } from '../../services/queries/messages.js';
import { formatMessagePreview, getConversationTitle } from '../../utils/conversationLabels.js';
import IconBox from '../common/IconBox.js';
import StreamRow from './StreamRow.js';

/** A message that has unread replies. */
export default function ReplyThreadRow({
  conversation,
  unreadCount,
  projectName,
  showsProject,
  timeOptions,
}) {
  const { userId } = useSession();
  const { openDetail } = useScreenFrame();
  const { conversationId, threadMessageId: messageId } = unreadCount;
  const { getMember } = useConversationPeople(conversation);
  const parentBody = useLiveQuery(buildMessageQuery(conversationId, messageId)).data?.body;
  const preposition = conversation.kind === 'direct' ? 'with' : 'in';

  return (
    <StreamRow
      title={`Thread ${preposition} ${getConversationTitle(conversation, userId)}`}
      caption={showsProject && projectName}
      leading={<IconBox icon="return-down-forward-outline" />}
      preview={parentBody ? formatMessagePreview(parentBody, getMember) : 'New replies'}
      time={getLatestUnreadTime(unreadCount)}
      timeOptions={timeOptions}
      unreadCount={unreadCount}
      onPress={() => openDetail('MessageThread', { conversationId, messageId })}
    />
  );
}

import { useSelector } from 'react-redux';
import { createMessagePreview } from '../../../domain/messageBody.js';
import { useConversationPeople } from '../../hooks/useConversationPeople.js';
import { useIsMuted } from '../../hooks/useIsMuted.js';
import { useMessageDraft } from '../../hooks/useMessageDraft.js';
import { useScreenFrame } from '../../hooks/useScreenFrame.js';
import { useSession } from '../../hooks/useSession.js';
import { selectPendingMessages } from '../../store/messageEntries.js';
import { formatLastMessage } from '../../utils/conversationLabels.js';
import ConversationIcon from './ConversationIcon.js';
import StreamRow from './StreamRow.js';

export default function ConversationRow({
  conversation,
  unreadCount,
  projectName,
  showsProject,
  timeOptions,
}) {
  const { userId } = useSession();
  const { openDetail, selectedParams } = useScreenFrame();
  const { id: conversationId, kind, lastMessage, participantIds } = conversation;
  const { members, getMember } = useConversationPeople(conversation);
  const recipient = kind === 'direct' ? members[0] : null;
  const pendingMessage = useSelector((state) =>
    selectPendingMessages(state).findLast((message) => message.conversationId === conversationId),
  );
  const [draft] = useMessageDraft({ conversationId });
  const isMuted = useIsMuted(conversationId);
  const isAnnouncement = kind === 'announcement';
  const draftPreview = createMessagePreview(draft.text);

  return (
    <StreamRow
      title={isAnnouncement ? projectName : (recipient?.displayName ?? conversation.title)}
      caption={showsProject && !isAnnouncement && projectName}
      leading={
        <ConversationIcon
          conversation={conversation}
          recipient={recipient}
          isUnread={Boolean(unreadCount)}
          isMuted={isMuted}
        />
      }
      preview={
        draftPreview || formatLastMessage(conversation, { userId, getMember, pendingMessage })
      }
      isDraft={draftPreview !== ''}
      isMuted={isMuted}
      time={lastMessage && conversation.lastActivityAt}
      timeOptions={timeOptions}
      unreadCount={unreadCount}
      isSelected={
        selectedParams.conversationId === conversationId ||
        participantIds.includes(selectedParams.recipientId)
      }
      onPress={() => openDetail('Conversation', { conversationId })}
    />
  );
}

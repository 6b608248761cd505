import { useConversation } from '../../hooks/useConversation.js';
import { useSendMessage } from '../../hooks/useSendMessage.js';
import BottomBar from '../common/BottomBar.js';
import Notice from '../common/Notice.js';
import MessageComposer from './MessageComposer.js';
import MessageEditor from './MessageEditor.js';

function getReadOnlyReason({ kind, isArchived }) {
  if (kind === 'direct') return 'This person has deleted their account.';
  if (isArchived) return 'This channel is archived.';
  if (kind === 'announcement') return 'Only managers post announcements.';
  return 'Managers and engineers post here. You can read and react.';
}

/** The bar below a stream: its composer, the editor of `editedMessage`, or why there is neither. */
export default function ConversationFooter({
  stream,
  placeholder,
  editedMessage,
  isAboveButtonBar,
  onEditClose,
  onSent,
}) {
  const sendMessage = useSendMessage();
  const { conversationId, threadMessageId } = stream;
  const { conversation, canPost, members, getMember, isAwaitingCreation } =
    useConversation(conversationId);

  function handleSend(content) {
    sendMessage({
      ...content,
      conversationId,
      replyToId: threadMessageId,
      createsConversation: isAwaitingCreation,
    });
    onSent();
  }

  return (
    <BottomBar isAboveButtonBar={isAboveButtonBar}>
      {editedMessage && (
        <MessageEditor
          key={editedMessage.id}
          message={editedMessage}
          members={members}
          getMember={getMember}
          onClose={onEditClose}
        />
      )}
      {canPost && !editedMessage && (
        <MessageComposer
          stream={stream}
          members={members}
          placeholder={placeholder}
          onSend={handleSend}
        />
      )}
      {!canPost && <Notice icon="lock-closed-outline" message={getReadOnlyReason(conversation)} />}
    </BottomBar>
  );
}

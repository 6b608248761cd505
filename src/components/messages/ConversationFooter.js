import { View } from 'react-native';
import { useBottomInset, useContentInsets } from '../../hooks/useContentInsets.js';
import { useConversation } from '../../hooks/useConversation.js';
import { useSendMessage } from '../../hooks/useSendMessage.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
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
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets();
  const bottomInset = useBottomInset();
  const sendMessage = useSendMessage();
  const { conversationId, threadMessageId } = stream;
  const { conversation, canPost, members, getMember, isAwaitingCreation } =
    useConversation(conversationId);
  const paddingBottom = SPACING.gap + (isAboveButtonBar ? 0 : bottomInset);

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
    <View style={[styles.bar, { paddingHorizontal, paddingBottom }]}>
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
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: 8,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

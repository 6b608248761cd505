import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { decodeMentions } from '../../../domain/mentions.js';
import { DELETED_MESSAGE_FIELDS } from '../../../domain/messages.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useConversation } from '../../hooks/useConversation.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { useEnqueueMessageWrite } from '../../hooks/useEnqueueMessageWrite.js';
import { useSession } from '../../hooks/useSession.js';
import { useSetReaction } from '../../hooks/useSetReaction.js';
import { buildMessageUpdateEntry } from '../../store/messageEntries.js';
import { SPACING } from '../../theme/metrics.js';
import { formatMessagePreview } from '../../utils/conversationLabels.js';
import AppText from '../common/AppText.js';
import Divider from '../common/Divider.js';
import MenuSheet from '../common/MenuSheet.js';
import ReactionPicker from './ReactionPicker.js';

export default function MessageActionsSheet({
  message,
  reactionGroups = [],
  isInThread,
  onEdit,
  onClose,
}) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const { conversationId } = message;
  const { conversation, canPost, getMember } = useConversation(conversationId);
  const copyText = useCopyText();
  const requestConfirmation = useConfirmation();
  const enqueueMessageWrite = useEnqueueMessageWrite();
  const setReaction = useSetReaction();
  const isOwn = message.authorId === userId;
  const typedText = decodeMentions(message.body, getMember);
  const selectedEmojis = reactionGroups
    .filter(({ userIds }) => userIds.includes(userId))
    .map(({ emoji }) => emoji);

  function handleReactionChange(reaction) {
    onClose();
    setReaction({ ...reaction, message });
  }

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this message?',
      message: 'Its text will be removed for everyone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      enqueueMessageWrite(buildMessageUpdateEntry, {
        message,
        fields: DELETED_MESSAGE_FIELDS,
        typedText,
      });
    }
  }

  const items = [
    canPost &&
      !isInThread && {
        label: 'Reply in thread',
        icon: 'return-down-forward-outline',
        onPress: () =>
          navigation.navigate('MessageThread', { conversationId, messageId: message.id }),
      },
    { label: 'Copy text', icon: 'copy-outline', onPress: () => copyText(typedText) },
    isOwn &&
      canPost && { label: 'Edit message', icon: 'create-outline', onPress: () => onEdit(message) },
    isOwn && {
      label: 'Delete message',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <MenuSheet
      title={isOwn ? 'Your message' : `Message from ${getMember(message.authorId).displayName}`}
      items={items}
      onClose={onClose}
    >
      <AppText color="textSecondary" numberOfLines={2} style={styles.line}>
        “{formatMessagePreview(message.body, getMember)}”
      </AppText>
      {!conversation.isArchived && (
        <ReactionPicker selectedEmojis={selectedEmojis} onChange={handleReactionChange} />
      )}
      {reactionGroups.map(({ emoji, userIds }) => (
        <AppText key={emoji} variant="secondary" numberOfLines={2} style={styles.line}>
          {emoji} {userIds.map((id) => getMember(id).displayName).join(', ')}
        </AppText>
      ))}
      <Divider isInset />
    </MenuSheet>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: SPACING.card, marginBottom: SPACING.gap },
});

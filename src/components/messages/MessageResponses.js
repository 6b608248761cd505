import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import { useSession } from '../../hooks/useSession.js';
import { useSetReaction } from '../../hooks/useSetReaction.js';
import TextButton from '../common/TextButton.js';
import ReactionChip from './ReactionChip.js';

/** A message's reactions, and the link to its thread. */
export default function MessageResponses({
  message,
  reactionGroups = [],
  replyCount = 0,
  unreadReplyCount,
  canReact,
}) {
  const navigation = useNavigation();
  const { userId } = useSession();
  const setReaction = useSetReaction();
  if (reactionGroups.length === 0 && replyCount === 0) return null;

  const repliesLabel = formatCount(replyCount, 'reply', 'replies');

  function openThread() {
    navigation.navigate('MessageThread', {
      conversationId: message.conversationId,
      messageId: message.id,
    });
  }

  return (
    <View style={styles.row}>
      {reactionGroups.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(userId);
        const toggleReaction = () => setReaction({ message, emoji, isSelected: !isSelected });
        return (
          <ReactionChip
            key={emoji}
            emoji={emoji}
            count={userIds.length}
            isSelected={isSelected}
            onPress={canReact ? toggleReaction : undefined}
          />
        );
      })}
      {replyCount > 0 && (
        <TextButton
          label={unreadReplyCount ? `${repliesLabel} · ${unreadReplyCount} new` : repliesLabel}
          color={unreadReplyCount ? 'dangerText' : 'primaryText'}
          onPress={openThread}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch targets overlap the gaps around the row instead of making it taller.
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginTop: -3,
    marginBottom: -6,
  },
});

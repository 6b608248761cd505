import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { parseConversationId } from '../../../domain/conversations.js';
import { MIN_TOUCH_SIZE } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';
import Avatar from '../common/Avatar.js';
import Touchable from '../common/Touchable.js';

const AVATAR_SIZE = 32;
export const AVATAR_COLUMN_WIDTH = 40;

/** The avatar, name and time above a group of messages. It opens the author's profile. */
export default function MessageAuthor({ message, author, timeLabel }) {
  const navigation = useNavigation();
  const content = (
    <>
      <Avatar person={author} size={AVATAR_SIZE} />
      <View style={styles.caption}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {author.displayName}
        </AppText>
        <AppText variant="secondary" style={styles.time}>
          {timeLabel}
        </AppText>
      </View>
    </>
  );
  if (author.isDeleted) return <View style={styles.author}>{content}</View>;

  function openProfile() {
    const projectId = parseConversationId(message.conversationId).projectId ?? undefined;
    navigation.navigate('MemberProfile', { userId: message.authorId, projectId });
  }

  return (
    <Touchable accessibilityHint="Opens the profile" onPress={openProfile} style={styles.author}>
      {content}
    </Touchable>
  );
}

// The bubble is drawn over the lower part of the touch target, beside the avatar.
const BUBBLE_OVERLAP = MIN_TOUCH_SIZE - 21;

const styles = StyleSheet.create({
  author: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignSelf: 'flex-start',
    gap: AVATAR_COLUMN_WIDTH - AVATAR_SIZE,
    marginBottom: -BUBBLE_OVERLAP,
  },
  caption: { flexShrink: 1, flexDirection: 'row', gap: 6, paddingBottom: BUBBLE_OVERLAP + 3 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
});

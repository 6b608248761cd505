import { View } from 'react-native';
import { parseMessageBody } from '../../../domain/messageBody.js';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { playLongPressHaptic } from '../../utils/haptics.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';
import MessageText from './MessageText.js';

/** A press or a long press calls `onSelect(message)`. Without it, the bubble is not a control. */
export default function MessageBubble({ message, isOwn, getMember, onSelect }) {
  const styles = useStyles();
  const shapeStyle = [styles.bubble, isOwn ? styles.ownShape : styles.otherShape];
  if (message.isDeleted) {
    return (
      <View style={[shapeStyle, styles.deleted]}>
        <AppText color="textSecondary">This message was deleted</AppText>
      </View>
    );
  }

  const style = [shapeStyle, isOwn && styles.own];
  const segments = parseMessageBody(message.body);
  const text = (
    <MessageText
      segments={segments}
      isOwn={isOwn}
      isEdited={Boolean(message.editedAt)}
      getMember={getMember}
    />
  );
  if (!onSelect) return <View style={style}>{text}</View>;

  function handleLongPress() {
    playLongPressHaptic();
    onSelect(message);
  }

  return (
    <Touchable
      // A button's content is presentational, which would hide a link from screen readers.
      role={segments.some(({ type }) => type === 'link') ? 'article' : 'button'}
      accessibilityHint={isOwn ? 'Opens actions for your message' : 'Opens reactions and actions'}
      onPress={() => onSelect(message)}
      onLongPress={handleLongPress}
      style={style}
    >
      {text}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 13,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  otherShape: { borderTopLeftRadius: 4 },
  ownShape: { borderTopRightRadius: 4 },
  own: { borderColor: colors.primary, backgroundColor: colors.primary },
  deleted: { backgroundColor: colors.transparent },
}));

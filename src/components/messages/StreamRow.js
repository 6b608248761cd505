import { View } from 'react-native';
import { formatCount } from '../../../domain/text.js';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { formatTimeOrDay } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import SelectionTheme from '../common/SelectionTheme.js';
import Touchable from '../common/Touchable.js';
import UnreadBadge from './UnreadBadge.js';

/** The layout of every row in the Messages list. `caption` follows the title, such as a project's name. */
export default function StreamRow({
  leading,
  title,
  caption,
  preview,
  isDraft,
  isMuted,
  time,
  timeOptions,
  unreadCount,
  isSelected,
  onPress,
}) {
  const styles = useStyles();
  const { hasLargeText } = useLayoutClass();
  const lineCount = hasLargeText ? 2 : 1;
  const timeLabel = time && formatTimeOrDay(time, timeOptions);
  const labelParts = [
    title,
    caption,
    isMuted && 'muted',
    unreadCount && `${unreadCount.count} unread`,
    unreadCount?.mentionCount && formatCount(unreadCount.mentionCount, 'mention'),
    isDraft ? `Draft: ${preview}` : preview,
    timeLabel,
  ];
  const timeElement = timeLabel && <AppText variant="caption">{timeLabel}</AppText>;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <SelectionTheme isSelected={isSelected}>{leading}</SelectionTheme>
      <View style={styles.text}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={lineCount} style={styles.text}>
            {title}
            {Boolean(caption) && <AppText variant="secondary"> · {caption}</AppText>}
          </AppText>
          {!hasLargeText && timeElement}
        </View>
        <View style={styles.line}>
          <AppText
            variant="secondary"
            color={unreadCount && !isMuted ? 'text' : 'textSecondary'}
            numberOfLines={lineCount}
            style={styles.text}
          >
            {isDraft && (
              <AppText variant="secondary" color="dangerText">
                {'Draft: '}
              </AppText>
            )}
            {preview}
          </AppText>
          {unreadCount && <UnreadBadge unreadCount={unreadCount} />}
        </View>
        {hasLargeText && timeElement}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  selected: { backgroundColor: colors.primaryTint },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
}));

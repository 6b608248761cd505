import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { formatCalendarDate, formatLongDate } from '../../utils/dateFormat.js';
import AppText from '../common/AppText.js';
import Touchable from '../common/Touchable.js';

// Two digits must fit a seventh of the narrowest phone.
const MAX_FONT_SCALE = 2;

function getTextColor({ isSelected, isToday, isInMonth }) {
  if (isSelected) return 'onPrimary';
  if (isToday) return 'primaryText';
  return isInMonth ? 'text' : 'textSecondary';
}

export default function CalendarDay({
  date,
  isSelected,
  isToday,
  isInMonth,
  isDisabled,
  onSelect,
}) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={isToday ? `Today, ${formatLongDate(date)}` : formatLongDate(date)}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.target}
    >
      <View style={[styles.day, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          variant={isInMonth ? 'rowTitle' : 'body'}
          color={getTextColor({ isSelected, isToday, isInMonth })}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatCalendarDate(date, { day: 'numeric' })}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  day: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  today: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

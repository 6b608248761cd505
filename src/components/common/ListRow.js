import { View } from 'react-native';
import { useLayoutClass } from '../../hooks/useLayoutClass.js';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import { isolateTextParts } from '../../utils/textDirection.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import SelectionTheme from './SelectionTheme.js';
import Touchable from './Touchable.js';

/**
 * A row of a RowGroup, CardList or sheet. `leading` and `trailing` must not be controls if it has
 * `onPress`. A wide `trailing` wraps below the text. Large text gets twice the lines.
 */
export default function ListRow({
  title,
  subtitle,
  titleColor,
  titleLineCount = 2,
  subtitleLineCount = 1,
  leading,
  trailing,
  hasChevron,
  isSelected,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles();
  const { hasLargeText } = useLayoutClass();
  const lineCountFactor = hasLargeText ? 2 : 1;
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, accessibilityState: { selected: isSelected } };

  return (
    <Container
      style={[styles.row, isSelected && styles.selected, style]}
      {...pressProps}
      {...props}
    >
      <SelectionTheme isSelected={isSelected}>
        {leading}
        <View style={styles.content}>
          <View style={[styles.text, hasLargeText && styles.largeText]}>
            <AppText
              variant="rowTitle"
              color={titleColor}
              numberOfLines={titleLineCount * lineCountFactor}
            >
              {title}
            </AppText>
            {Boolean(subtitle) && (
              <AppText variant="secondary" numberOfLines={subtitleLineCount * lineCountFactor}>
                {isolateTextParts(subtitle)}
              </AppText>
            )}
          </View>
          {trailing}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </SelectionTheme>
    </Container>
  );
}

const COLUMN_GAP = 12;

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: COLUMN_GAP,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  selected: { backgroundColor: colors.primaryTint },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: COLUMN_GAP,
    rowGap: 4,
  },
  text: { flexGrow: 1, flexBasis: '45%' },
  largeText: { flexShrink: 1, flexBasis: 200 },
}));

import { View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import Touchable from './Touchable.js';

/** A row of a RowGroup, CardList or sheet. `leading` and `trailing` must not be controls if it has `onPress`. */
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
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress, accessibilityState: { selected: isSelected } };

  return (
    <Container
      style={[styles.row, isSelected && styles.selected, style]}
      {...pressProps}
      {...props}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" color={titleColor} numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACING.card,
    paddingVertical: 11,
  },
  selected: { backgroundColor: colors.primaryTint },
  text: { flex: 1 },
}));

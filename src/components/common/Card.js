import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import Touchable from './Touchable.js';

export default function Card({ onPress, isSelected, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, isSelected && styles.selected, style];

  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={cardStyle}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));

import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

export default function Chip({ label, isSelected, ...props }) {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: 5 },
  chip: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 280,
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

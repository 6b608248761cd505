import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useBottomInset, useContentInsets } from '../../hooks/useContentInsets.js';
import { useToastClearance } from '../../hooks/useToastClearance.js';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

/** A bar below a screen's content. One that `isAboveButtonBar` leaves the safe area to that bar. */
export default function BottomBar({ isAboveButtonBar, isWide, children }) {
  const styles = useStyles();
  const { paddingHorizontal } = useContentInsets({ isWide });
  const bottomInset = useBottomInset();
  const handleLayout = useToastClearance(useIsFocused());
  const paddingBottom = SPACING.gap + (isAboveButtonBar ? 0 : bottomInset);

  return (
    <View
      testID="bottom-bar"
      onLayout={handleLayout}
      style={[styles.bar, { paddingHorizontal, paddingBottom }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import { View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';

export default function Divider({ isInset, style }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.card },
}));

import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import { BACKGROUND_BAR_OPACITY } from './ChartBar.js';

/** Decorative: each bar's spoken description names its values. */
export default function BarLegend({ valueLabel, backgroundLabel }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.swatch} />
      <AppText variant="caption">{valueLabel}</AppText>
      <View style={[styles.swatch, styles.backgroundSwatch]} />
      <AppText variant="caption">{backgroundLabel}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  swatch: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.primary },
  backgroundSwatch: { marginLeft: 8, opacity: BACKGROUND_BAR_OPACITY },
}));

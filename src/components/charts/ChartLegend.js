import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import { BACKGROUND_BAR_OPACITY } from './ChartBar.js';

/**
 * `labelsBySwatch` has some of the keys `bar`, `backgroundBar`, `line` and `dashedLine`.
 * Decorative: a chart's spoken descriptions name its values.
 */
export default function ChartLegend({ labelsBySwatch }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(labelsBySwatch).map(([swatch, label]) => (
        <View key={swatch} style={styles.entry}>
          <View style={styles[swatch]} />
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}

const BAR_SHAPE = { width: 10, height: 10, borderRadius: 3 };

const useStyles = createThemedStyles((colors) => ({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 14 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  bar: { ...BAR_SHAPE, backgroundColor: colors.primary },
  backgroundBar: { ...BAR_SHAPE, backgroundColor: colors.primary, opacity: BACKGROUND_BAR_OPACITY },
  line: { width: 14, height: 3, borderRadius: 2, backgroundColor: colors.primary },
  // The two side borders are the dashes.
  dashedLine: {
    width: 14,
    height: 1,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: colors.textSecondary,
  },
}));

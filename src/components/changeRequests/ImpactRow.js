import { StyleSheet, View } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '../../theme/metrics.js';
import AppText from '../common/AppText.js';

/** A label, with `children` at the far end or, when they do not fit, beneath it. */
export default function ImpactRow({ label, children }) {
  return (
    <View accessible style={styles.row}>
      <AppText>{label}</AppText>
      <View style={styles.value}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  value: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import Card from '../common/Card.js';
import Touchable from '../common/Touchable.js';

/** A card that opens a screen. Its optional `chart` is a control, so it lies outside the button. */
export default function ChartCard({ chart, style, buttonStyle, ...buttonProps }) {
  return (
    <Card style={[styles.card, style]}>
      <Touchable style={[styles.button, buttonStyle]} {...buttonProps} />
      {chart && <View style={styles.chart}>{chart}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  button: { padding: SPACING.card },
  chart: { marginTop: -6, paddingHorizontal: SPACING.card, paddingBottom: SPACING.gap },
});

import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics.js';
import Badge from '../common/Badge.js';
import Touchable from '../common/Touchable.js';

export default function EstimateButton({ item, onPress }) {
  return (
    <Touchable aria-label={`Estimate ${item.title}`} onPress={onPress} style={styles.target}>
      <Badge label={item.points || 'Estimate'} tone="primary" style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingLeft: 8, paddingRight: SPACING.card },
  badge: { minWidth: 32, justifyContent: 'center' },
});

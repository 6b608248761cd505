import { StyleSheet } from 'react-native';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';

export default function MetricTile({ label, value, caption, badge }) {
  return (
    <Card accessible style={styles.tile}>
      <AppText variant="sectionLabel">{label}</AppText>
      <AppText variant="tileFigure">{value}</AppText>
      <AppText variant="secondary">{caption}</AppText>
      {badge && <Badge {...badge} style={styles.badge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
  badge: { alignSelf: 'flex-start', marginTop: 6 },
});

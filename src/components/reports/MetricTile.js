import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors.js';
import AppText from '../common/AppText.js';
import Card from '../common/Card.js';
import Icon from '../common/Icon.js';

/** Draws `badge` without its pill, which would not fit half of a 320-point screen. */
export default function MetricTile({ label, value, caption, badge }) {
  const badgeColor = badge && TONES[badge.tone].text;

  return (
    <Card accessible style={styles.tile}>
      <AppText variant="sectionLabel">{label}</AppText>
      <AppText variant="tileFigure">{value}</AppText>
      <AppText variant="secondary">{caption}</AppText>
      {badge && (
        <View style={styles.badge}>
          {badge.icon && <Icon name={badge.icon} size={14} color={badgeColor} />}
          <AppText variant="badge" color={badgeColor} style={styles.badgeLabel}>
            {badge.label}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
  badge: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 4 },
  badgeLabel: { flexShrink: 1 },
});

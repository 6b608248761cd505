import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors.js';
import { RADII } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

export default function Badge({ label, icon, tone = 'neutral', style }) {
  const { colors } = useTheme();
  const { text, tint } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[tint] }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="badge" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});

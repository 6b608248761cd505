import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../theme/metrics.js';
import { useTheme } from '../../theme/theme.js';
import AppText from '../common/AppText.js';
import ProgressBar from '../common/ProgressBar.js';

/** The bar advances by steps, since neither the encoder nor Firestore reports processed bytes. */
export default function ImageProgress({ progress: { message, stepNumber, stepCount } }) {
  const { colors } = useTheme();
  const stepLabel = `Step ${stepNumber} of ${stepCount}`;
  useAnnouncement(message);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message}
      aria-valuetext={stepLabel}
      style={styles.container}
    >
      <View style={styles.caption}>
        <ActivityIndicator aria-hidden color={colors.primaryText} />
        <View style={styles.labels}>
          <AppText variant="rowTitle">{message}</AppText>
          <AppText variant="secondary">{stepLabel}</AppText>
        </View>
      </View>
      <ProgressBar ratio={(stepNumber - 1) / stepCount} projectedRatio={stepNumber / stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap, padding: SPACING.card },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});

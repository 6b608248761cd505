import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles, useTheme } from '../../theme/theme.js';
import AppText from '../common/AppText.js';

/** Covers its parent while an image is encoded or uploaded. Neither step reports a byte count. */
export default function ImageProgress({ message }) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <View accessible role="progressbar" aria-label={message} style={styles.backdrop}>
      <View style={styles.pill}>
        <ActivityIndicator aria-hidden color={colors.primaryText} />
        <AppText variant="label">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
    backgroundColor: colors.backdrop,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));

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
    <View accessible role="progressbar" aria-label={message} style={styles.overlay}>
      <ActivityIndicator aria-hidden size="large" color={colors.primaryText} />
      <AppText variant="rowTitle" color="primaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
}));

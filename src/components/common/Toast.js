import { View } from 'react-native';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles, ThemeContext, useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import TextButton from './TextButton.js';

/** Use it through useToast. */
export default function Toast({ message, isError, actionLabel, onAction }) {
  const styles = useStyles();
  const { heroTheme } = useTheme();

  return (
    <View style={styles.toast}>
      <ThemeContext value={heroTheme}>
        <Icon
          name={isError ? 'alert-circle' : 'checkmark-circle'}
          color={isError ? 'dangerText' : 'successText'}
        />
        <AppText role="alert" style={styles.message}>
          {message}
        </AppText>
        {onAction && <TextButton label={actionLabel} variant="rowTitle" onPress={onAction} />}
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    backgroundColor: colors.heroTrack,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
}));

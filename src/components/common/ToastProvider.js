import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { ToastContext } from '../../hooks/useToast.js';
import { CONTROL_HEIGHT, RADII, SPACING, TAB_BAR_HEIGHT } from '../../theme/metrics.js';
import { createThemedStyles, ThemeContext, useTheme } from '../../theme/theme.js';
import AppText from './AppText.js';
import Icon from './Icon.js';
import TextButton from './TextButton.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;
const BUTTON_BAR_HEIGHT = CONTROL_HEIGHT + 2 * SPACING.gap;
// Clears a tab bar with a button bar or a composer above it.
const BOTTOM_OFFSET = TAB_BAR_HEIGHT + BUTTON_BAR_HEIGHT + SPACING.gap;

export default function ToastProvider({ children }) {
  const styles = useStyles();
  const { heroTheme } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.isError || toast.onAction ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast.onAction();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.container, { bottom: bottom + BOTTOM_OFFSET }]}>
          <View style={styles.toast}>
            <ThemeContext value={heroTheme}>
              <Icon
                name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
                color={toast.isError ? 'dangerText' : 'successText'}
              />
              <AppText role="alert" style={styles.message}>
                {toast.message}
              </AppText>
              {toast.onAction && (
                <TextButton label={toast.actionLabel} variant="rowTitle" onPress={handleAction} />
              )}
            </ThemeContext>
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
  },
  toast: {
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.heroTrack,
    backgroundColor: colors.hero,
  },
  message: { flexShrink: 1, paddingVertical: 12 },
}));

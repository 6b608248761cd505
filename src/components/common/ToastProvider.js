import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { ToastContext } from '../../hooks/useToast.js';
import { ToastClearanceContext } from '../../hooks/useToastClearance.js';
import { SPACING } from '../../theme/metrics.js';
import Toast from './Toast.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows one toast at a time, above the keyboard and the visible bottom bars. */
export default function ToastProvider({ children }) {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [clearance, setClearance] = useState(0);
  useAnnouncement(toast?.message, toast);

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
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      {toast && (
        <KeyboardStickyView
          testID="toast"
          offset={{ opened: bottomInset }}
          style={[styles.container, { bottom: Math.max(clearance, bottomInset) + SPACING.gap }]}
        >
          <Toast {...toast} onAction={toast.onAction && handleAction} />
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.gutter,
  },
});

import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusRestoration } from '../../hooks/useModalFocus.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';

/** Open while mounted. Use it through useConfirmation. */
export default function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useFocusRestoration();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.backdrop}
        contentContainerStyle={[styles.container, { paddingTop: top, paddingBottom: bottom }]}
      >
        <View testID="confirmation-dialog" onAccessibilityEscape={onCancel} style={styles.dialog}>
          <AppText role="heading" variant="detailTitle">
            {title}
          </AppText>
          <AppText color="textSecondary" style={styles.message}>
            {message}
          </AppText>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.gap,
    marginVertical: SPACING.gutter,
    padding: 20,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: 8 },
}));

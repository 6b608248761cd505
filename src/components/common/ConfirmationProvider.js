import { useCallback, useState } from 'react';
import { Keyboard, Modal, ScrollView, View } from 'react-native';
import { ConfirmationContext } from '../../hooks/useConfirmation.js';
import { RADII, SPACING } from '../../theme/metrics.js';
import { createThemedStyles } from '../../theme/theme.js';
import AppText from './AppText.js';
import Button from './Button.js';

export default function ConfirmationProvider({ children }) {
  const styles = useStyles();
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={request.title}
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => resolveRequest(false)}
        >
          <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
            <View testID="confirmation-dialog" style={styles.dialog}>
              <AppText role="heading" variant="detailTitle">
                {request.title}
              </AppText>
              <AppText color="textSecondary" style={styles.message}>
                {request.message}
              </AppText>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => resolveRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => resolveRequest(false)}
              />
            </View>
          </ScrollView>
        </Modal>
      )}
    </ConfirmationContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 380,
    gap: SPACING.gap,
    padding: 20,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { marginBottom: 8 },
}));

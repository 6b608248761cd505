import { StyleSheet } from 'react-native';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { SPACING } from '../../theme/metrics.js';
import TextButton from '../common/TextButton.js';

const CONFIRMATION = {
  title: 'Discard this draft?',
  message: 'Your unsaved changes will be removed from this device.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export default function DiscardDraftButton({ onConfirm }) {
  const requestConfirmation = useConfirmation();

  async function handlePress() {
    if (await requestConfirmation(CONFIRMATION)) onConfirm();
  }

  return (
    <TextButton
      label="Discard"
      aria-label="Discard draft"
      color="dangerText"
      onPress={handlePress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.gap } });

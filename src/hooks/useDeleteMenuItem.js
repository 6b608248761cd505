import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from './useConfirmation.js';
import { useRecordMutations } from './useRecordMutations.js';

/** Returns the menu item that confirms, deletes `record` and closes its screen. */
export function useDeleteMenuItem(recordType, record, { noun, message }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { deleteRecord } = useRecordMutations(recordType);

  async function handlePress() {
    const isConfirmed = await requestConfirmation({
      title: `Delete this ${noun}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteRecord(record);
  }

  return {
    label: `Delete ${noun}`,
    icon: 'trash-outline',
    isDestructive: true,
    onPress: handlePress,
  };
}

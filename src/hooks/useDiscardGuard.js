import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useConfirmation } from './useConfirmation.js';

/** Asks before a screen with unsaved input closes, unless `isSavingRef` says that a save closes it. */
export function useDiscardGuard(hasUnsavedInput, isSavingRef) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canClose =
      isSavingRef?.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });
}

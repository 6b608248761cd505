import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useConfirmation } from '../../hooks/useConfirmation.js';

/** Asks before the screen of an edited form closes, unless `isSavingRef` says that a save closes it. */
export default function DiscardGuard({ isSavingRef }) {
  const { dirty } = useFormikContext();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(dirty, async ({ data }) => {
    const canClose =
      isSavingRef.current ||
      (await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you’ve entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) navigation.dispatch(data.action);
  });
  return null;
}

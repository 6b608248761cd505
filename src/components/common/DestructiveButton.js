import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import Button from './Button.js';

/** Runs the online action `onConfirm` after the dialog `{ title, message, confirmLabel }`. */
export default function DestructiveButton({ confirmation, onConfirm, ...buttonProps }) {
  const requestConfirmation = useConfirmation();
  const [runAction, isRunning] = useOnlineAction(onConfirm);

  async function handlePress() {
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) await runAction();
  }

  return (
    <Button
      variant="dangerSecondary"
      isLoading={isRunning}
      onPress={handlePress}
      {...buttonProps}
    />
  );
}

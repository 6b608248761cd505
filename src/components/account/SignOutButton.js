import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatCount } from '../../../domain/text.js';
import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useSession } from '../../hooks/useSession.js';
import { useUnregisterPush } from '../../hooks/useUnregisterPush.js';
import { selectUnsentCount } from '../../store/slices/queue.js';
import Button from '../common/Button.js';

export default function SignOutButton() {
  const session = useSession();
  const unsentCount = useSelector(selectUnsentCount);
  const unregisterPush = useUnregisterPush();
  const requestConfirmation = useConfirmation();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmDiscard() {
    return requestConfirmation({
      title: `${formatCount(unsentCount, 'change hasn’t', 'changes haven’t')} been sent`,
      message: 'Signing out discards unsent edits and messages.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    });
  }

  async function handlePress() {
    if (unsentCount > 0 && !(await confirmDiscard())) return;
    setIsSigningOut(true);
    await unregisterPush();
    await session.signOut();
  }

  return (
    <Button label="Sign out" variant="secondary" isLoading={isSigningOut} onPress={handlePress} />
  );
}

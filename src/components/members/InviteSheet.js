import { useConfirmation } from '../../hooks/useConfirmation.js';
import { useOnlineAction } from '../../hooks/useOnlineAction.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { formatInviteValidity } from '../../utils/inviteFormat.js';
import Button from '../common/Button.js';
import Sheet from '../common/Sheet.js';
import InviteCard from './InviteCard.js';

const REVOKE_CONFIRMATION = {
  title: 'Revoke this invite?',
  message: 'The code stops working. People who already joined with it stay.',
  confirmLabel: 'Revoke',
  isDestructive: true,
};

export default function InviteSheet({ invite, onClose }) {
  const { id: code, projectId, role } = invite;
  const { callFunction, timezone } = useServices();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const [revokeInvite] = useOnlineAction(async () => {
    await callFunction('revokeInvite', { projectId, code });
    showToast({ message: 'Invite revoked' });
  });

  async function handleRevoke() {
    onClose();
    if (await requestConfirmation(REVOKE_CONFIRMATION)) await revokeInvite();
  }

  return (
    <Sheet title="Invite" isPadded onClose={onClose}>
      <InviteCard code={code} memberRole={role} caption={formatInviteValidity(invite, timezone)} />
      <Button label="Revoke invite" variant="dangerSecondary" onPress={handleRevoke} />
    </Sheet>
  );
}

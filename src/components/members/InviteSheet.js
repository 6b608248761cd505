import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { formatInviteValidity } from '../../utils/inviteFormat.js';
import DestructiveButton from '../common/DestructiveButton.js';
import Sheet from '../common/Sheet.js';
import InviteCard from './InviteCard.js';

const REVOKE_CONFIRMATION = {
  title: 'Revoke this invite?',
  message: 'The code stops working. People who already joined with it stay.',
  confirmLabel: 'Revoke',
};

export default function InviteSheet({ invite, onClose }) {
  const { id: code, projectId, role } = invite;
  const { callFunction, timezone } = useServices();
  const showToast = useToast();

  async function revokeInvite() {
    await callFunction('revokeInvite', { projectId, code });
    showToast({ message: 'Invite revoked' });
  }

  return (
    <Sheet title="Invite" isPadded onClose={onClose}>
      <InviteCard code={code} memberRole={role} caption={formatInviteValidity(invite, timezone)} />
      <DestructiveButton
        label="Revoke invite"
        confirmation={REVOKE_CONFIRMATION}
        onConfirm={revokeInvite}
      />
    </Sheet>
  );
}

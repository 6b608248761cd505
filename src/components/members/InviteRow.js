import { useState } from 'react';
import { getCalendarDate } from '../../../domain/calendar.js';
import { countRemainingUses, formatInviteCode } from '../../../domain/invites.js';
import { formatCount } from '../../../domain/text.js';
import { useServices } from '../../hooks/useServices.js';
import { useToast } from '../../hooks/useToast.js';
import { formatShortDate } from '../../utils/dateFormat.js';
import DestructiveButton from '../common/DestructiveButton.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import Sheet from '../common/Sheet.js';
import InviteCard from './InviteCard.js';
import RoleBadge from './RoleBadge.js';

const REVOKE_CONFIRMATION = {
  title: 'Revoke this invite?',
  message: 'The code stops working. People who already joined with it stay.',
  confirmLabel: 'Revoke',
};

/** An active invite, which opens a sheet to share, copy or revoke it. */
export default function InviteRow({ invite }) {
  const { id: code, projectId, role, expiresAt } = invite;
  const { callFunction, timezone } = useServices();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const expiryDate = formatShortDate(getCalendarDate(expiresAt, timezone));
  const caption = `${formatCount(countRemainingUses(invite), 'use')} left · until ${expiryDate}`;

  async function revokeInvite() {
    await callFunction('revokeInvite', { projectId, code });
    showToast({ message: 'Invite revoked' });
  }

  return (
    <>
      <ListRow
        title={formatInviteCode(code)}
        subtitle={caption}
        subtitleLineCount={2}
        leading={<IconBox icon="ticket-outline" tone="neutral" size={38} />}
        trailing={<RoleBadge memberRole={role} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="Invite" isPadded onClose={() => setIsSheetOpen(false)}>
          <InviteCard code={code} memberRole={role} caption={caption} />
          <DestructiveButton
            label="Revoke invite"
            confirmation={REVOKE_CONFIRMATION}
            onConfirm={revokeInvite}
          />
        </Sheet>
      )}
    </>
  );
}

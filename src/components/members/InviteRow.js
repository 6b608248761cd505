import { formatInviteCode } from '../../../domain/invites.js';
import { useServices } from '../../hooks/useServices.js';
import { formatInviteValidity } from '../../utils/inviteFormat.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RoleBadge from './RoleBadge.js';

export default function InviteRow({ invite, onPress }) {
  const { timezone } = useServices();

  return (
    <ListRow
      title={formatInviteCode(invite.id)}
      subtitle={formatInviteValidity(invite, timezone)}
      subtitleLineCount={2}
      leading={<IconBox icon="ticket-outline" tone="neutral" size={38} />}
      trailing={<RoleBadge memberRole={invite.role} />}
      onPress={onPress}
    />
  );
}

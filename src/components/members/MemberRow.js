import { useSession } from '../../hooks/useSession.js';
import Avatar from '../common/Avatar.js';
import ListRow from '../common/ListRow.js';
import RoleBadge from './RoleBadge.js';

export default function MemberRow({ member, isSelected, onPress }) {
  const isCurrentUser = useSession().userId === member.userId;

  return (
    <ListRow
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.jobTitle || member.email}
      leading={<Avatar person={member} size={38} />}
      trailing={<RoleBadge memberRole={member.role} />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

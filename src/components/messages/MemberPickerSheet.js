import Avatar from '../common/Avatar.js';
import OptionSheet from '../common/OptionSheet.js';

export default function MemberPickerSheet({ title, members, onSelect, onClose }) {
  const options = members.map((member) => ({
    value: member.userId,
    label: member.displayName,
    description: member.jobTitle,
    leading: <Avatar person={member} />,
  }));

  return (
    <OptionSheet
      title={title}
      options={options}
      onSelect={(selectedId) => onSelect(members.find(({ userId }) => userId === selectedId))}
      onClose={onClose}
    />
  );
}

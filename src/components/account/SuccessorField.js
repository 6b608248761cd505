import { formatCount } from '../../../domain/text.js';
import { ROLE_DETAILS } from '../../config/roles.js';
import Avatar from '../common/Avatar.js';
import IconBox from '../common/IconBox.js';
import SelectField from '../forms/SelectField.js';

const LEADING_SIZE = 28;

/** Chooses the next manager of `project`, or its deletion. */
export default function SuccessorField({ project: { id, name, otherMembers } }) {
  const transferOptions = otherMembers
    .map((member) => ({
      value: member.userId,
      label: `Transfer to ${member.displayName}`,
      description: `${ROLE_DETAILS[member.role].label}, becomes manager`,
      leading: <Avatar person={member} size={LEADING_SIZE} />,
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
  const deleteOption = {
    value: null,
    label: 'Delete project',
    description: 'Removes everything in it for good',
    leading: <IconBox icon="trash-outline" tone="danger" size={LEADING_SIZE} />,
  };

  return (
    <SelectField
      name={`successorIds.${id}`}
      label={name}
      placeholder="Transfer or delete"
      hint={
        otherMembers.length > 0
          ? `Has ${formatCount(otherMembers.length, 'other member')}.`
          : 'Has no other member to transfer it to.'
      }
      options={[...transferOptions, deleteOption]}
    />
  );
}

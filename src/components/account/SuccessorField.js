import { formatCount } from '../../../domain/text.js';
import { ROLE_DETAILS } from '../../config/roles.js';
import Avatar from '../common/Avatar.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import { useFormField } from '../forms/FieldFrame.js';
import SelectField from '../forms/SelectField.js';

const LEADING_SIZE = 28;
const DELETE_ICON = <IconBox icon="trash-outline" tone="danger" size={LEADING_SIZE} />;

/** Chooses the next manager of `project`, or its deletion. */
export default function SuccessorField({ project: { id, name, otherMembers } }) {
  const fieldName = `successorIds.${id}`;
  const isDeletionSelected = useFormField(fieldName).value === null;

  // If the last other member leaves while the form is open, the user must still select deletion.
  if (otherMembers.length === 0 && isDeletionSelected) {
    return (
      <RowGroup>
        <ListRow
          title={name}
          subtitle="Has no other member, so it is deleted with your account."
          subtitleLineCount={3}
          leading={DELETE_ICON}
        />
      </RowGroup>
    );
  }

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
    leading: DELETE_ICON,
  };

  return (
    <SelectField
      name={fieldName}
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

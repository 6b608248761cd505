import { useFormikContext } from 'formik';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import SelectField from '../forms/SelectField.js';
import AssigneeAvatar from './AssigneeAvatar.js';

const UNASSIGNED_OPTION = { value: null, label: 'Unassigned', leading: <AssigneeAvatar /> };

export default function AssigneeField() {
  const { userId } = useSession();
  const { members, getMember } = useMembers(useCurrentProject().id);
  // The stored assignee can be a former member.
  const { assigneeId: storedAssigneeId } = useFormikContext().initialValues;
  const assigneeIds = new Set([
    userId,
    ...members.map((member) => member.userId),
    storedAssigneeId,
  ]);

  const memberOptions = [...assigneeIds].filter(Boolean).map((assigneeId) => ({
    value: assigneeId,
    label: getMember(assigneeId).displayName,
    description: assigneeId === userId ? 'You' : undefined,
    leading: <AssigneeAvatar assignee={getMember(assigneeId)} />,
  }));
  return (
    <SelectField
      name="assigneeId"
      label="Assignee"
      options={[UNASSIGNED_OPTION, ...memberOptions]}
    />
  );
}

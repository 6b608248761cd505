import { milestoneType } from '../../../domain/records/milestone.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import DateField from '../../components/forms/DateField.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';

const STATUS_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'done', label: 'Done' },
];

export default function MilestoneEditorScreen({ route }) {
  const milestoneId = route.params?.milestoneId;

  return (
    <RecordEditor recordType={milestoneType} recordId={milestoneId} noun="milestone">
      <TextField name="title" label="Title" isWrapping autoFocus={!milestoneId} />
      <DateField name="dueDate" label="Due date" hint="It counts as overdue from the day after." />
      <ChoiceField name="status" label="Status" options={STATUS_OPTIONS} />
    </RecordEditor>
  );
}

import { checklistType } from '../../../domain/records/checklist.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';

export default function ChecklistEditorScreen({ route }) {
  return (
    <RecordEditor
      recordType={checklistType}
      recordId={route.params.checklistId}
      noun="checklist"
      title="Rename checklist"
      isDeletable={false}
    >
      <TextField name="title" label="Title" isWrapping autoFocus submitsForm />
    </RecordEditor>
  );
}

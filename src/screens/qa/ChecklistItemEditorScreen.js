import { checklistItemType } from '../../../domain/records/checklistItem.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import SwitchField from '../../components/forms/SwitchField.js';
import TextField from '../../components/forms/TextField.js';

export default function ChecklistItemEditorScreen({ route }) {
  const { checklistItemId, focusedField } = route.params;

  return (
    <RecordEditor recordType={checklistItemType} recordId={checklistItemId} noun="item">
      <TextField
        name="text"
        label="Item"
        isWrapping
        nextFieldName="note"
        autoFocus={focusedField === 'text'}
      />
      <TextField
        name="note"
        label="Note"
        placeholder="Device, build, or what you saw"
        multiline
        autoFocus={focusedField === 'note'}
      />
      <SwitchField name="checked" label="Checked" />
    </RecordEditor>
  );
}

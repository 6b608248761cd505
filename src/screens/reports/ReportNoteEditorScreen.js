import { MAX_NOTE_LENGTH, reportNoteType } from '../../../domain/records/reportNote.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';

export default function ReportNoteEditorScreen({ route }) {
  const { periodId, noteId } = route.params;
  const lifetimeText =
    periodId === 'week' ? 'in the weekly report for 7 days' : 'in this sprint’s report';

  return (
    <RecordEditor
      recordType={reportNoteType}
      recordId={noteId}
      noun="note"
      defaultValues={{ periodId }}
    >
      <TextField
        name="text"
        label="Note"
        placeholder="What should readers know, and what do you need from them?"
        hint={`Everyone in the project sees it ${lifetimeText}. Up to ${MAX_NOTE_LENGTH} characters.`}
        multiline
        autoFocus
      />
    </RecordEditor>
  );
}

import { pickFields } from '../../../domain/collections.js';
import { bugType } from '../../../domain/records/bug.js';
import ChoiceField from '../../components/forms/ChoiceField.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';
import ImageField from '../../components/images/ImageField.js';
import { BUG_SEVERITY_DETAILS } from '../../config/bugs.js';
import { useAuthorPermissions } from '../../hooks/useAuthorPermissions.js';
import { useImageUpload } from '../../hooks/useImageUpload.js';
import { listOptions } from '../../utils/options.js';

const PREFILLED_FIELDS = ['title', 'steps', 'sourceRunId', 'sourceChecklistItemId'];

export default function BugEditorScreen({ route: { params = {} }, navigation }) {
  const getPermissions = useAuthorPermissions(bugType);
  const imageUpload = useImageUpload('photoId');

  return (
    <RecordEditor
      recordType={bugType}
      recordId={params.bugId}
      noun="bug"
      title={params.bugId ? 'Edit bug' : 'Report bug'}
      defaultValues={pickFields(params, PREFILLED_FIELDS)}
      isDeletable={false}
      submitLabel={imageUpload.isUploading ? imageUpload.progress.message : 'Save'}
      canEditRecord={(bug) => getPermissions(bug).canEdit}
      onBeforeSave={imageUpload.uploadPickedImage}
      onCreate={(bugId) => navigation.replace('Bug', { bugId, projectId: params.projectId })}
    >
      <TextField
        name="title"
        label="Title"
        isWrapping
        placeholder="What’s wrong?"
        nextFieldName="steps"
        autoFocus={!params.bugId && !params.title}
      />
      <TextField
        name="steps"
        label="Steps to reproduce"
        placeholder="What you did, what you expected and what happened"
        multiline
      />
      <ChoiceField name="severity" label="Severity" options={listOptions(BUG_SEVERITY_DETAILS)} />
      <ImageField name="photoId" label="Photo (optional)" isOptional imageUpload={imageUpload} />
    </RecordEditor>
  );
}

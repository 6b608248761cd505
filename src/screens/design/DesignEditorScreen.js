import { StyleSheet } from 'react-native';
import { designItemType } from '../../../domain/records/designItem.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import TextField from '../../components/forms/TextField.js';
import ImageField from '../../components/images/ImageField.js';
import { useAuthorPermissions } from '../../hooks/useAuthorPermissions.js';
import { useImageUpload } from '../../hooks/useImageUpload.js';

export default function DesignEditorScreen({ route }) {
  const getPermissions = useAuthorPermissions(designItemType);
  const imageUpload = useImageUpload('imageId');

  return (
    <RecordEditor
      recordType={designItemType}
      recordId={route.params?.designItemId}
      noun="design"
      isDeletable={false}
      submitLabel={imageUpload.isUploading ? imageUpload.progress.message : 'Save'}
      canEditRecord={(designItem) => getPermissions(designItem).canEdit}
      onBeforeSave={imageUpload.uploadPickedImage}
    >
      <ImageField name="imageId" label="Image" imageUpload={imageUpload} />
      <TextField
        name="title"
        label="Title"
        isWrapping
        placeholder="Which screen or flow is this?"
        nextFieldName="specText"
      />
      <TextField
        name="specText"
        label="Spec"
        placeholder="Sizes, states and behavior that the image doesn’t show"
        multiline
        style={styles.specText}
      />
    </RecordEditor>
  );
}

const styles = StyleSheet.create({ specText: { minHeight: 180 } });

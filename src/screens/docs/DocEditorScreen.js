import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import DocEditor from '../../components/docs/DocEditor.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useDoc } from '../../hooks/useDoc.js';

export default function DocEditorScreen({ route }) {
  const { docId, type } = route.params ?? {};
  const canEditDocs = usePermission('doc.write');
  const docResult = useDoc(docId);
  const title = docId ? 'Edit doc' : 'New doc';

  if (!canEditDocs) return <RoleRestrictedScreen title={title} />;
  // The editor stays open for a deleted doc, so that the user's text can still be saved.
  if (docResult.status === 'ready' || docResult.status === 'missing') {
    return <DocEditor title={title} docId={docId} savedDoc={docResult.data} defaultType={type} />;
  }
  return <FormLoadingScreen title={title} queryResult={docResult} />;
}

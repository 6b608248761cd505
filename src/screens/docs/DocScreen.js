import { docType } from '../../../domain/records/doc.js';
import CardsSkeleton from '../../components/common/CardsSkeleton.js';
import IconButton from '../../components/common/IconButton.js';
import MenuButton from '../../components/common/MenuButton.js';
import QueryBoundary from '../../components/common/QueryBoundary.js';
import Screen from '../../components/common/Screen.js';
import DocReader from '../../components/docs/DocReader.js';
import { useCopyText } from '../../hooks/useCopyText.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem.js';
import { useDoc } from '../../hooks/useDoc.js';

const SKELETON_HEIGHTS = [24, 32, 14, 14, 14, 96, 14, 14];

export default function DocScreen({ route, navigation }) {
  const { docId } = route.params;
  const canEditDocs = usePermission('doc.write');
  const copyText = useCopyText();
  const docResult = useDoc(docId);
  const doc = docResult.data;
  const deleteMenuItem = useDeleteMenuItem(docType, doc, {
    noun: 'doc',
    message: 'It will be removed for everyone in the project.',
  });

  const openEditor = canEditDocs ? () => navigation.navigate('DocEditor', { docId }) : undefined;

  const actions = doc && (
    <>
      {canEditDocs && (
        <IconButton icon="create-outline" label="Edit doc" size={22} onPress={openEditor} />
      )}
      <MenuButton
        title={doc.title}
        items={[
          { label: 'Copy as Markdown', icon: 'copy-outline', onPress: () => copyText(doc.body) },
          canEditDocs && deleteMenuItem,
        ]}
      />
    </>
  );

  return (
    <Screen title="Doc" actions={actions}>
      <QueryBoundary
        queryResult={docResult}
        skeleton={<CardsSkeleton heights={SKELETON_HEIGHTS} />}
      >
        <DocReader doc={doc} onEdit={openEditor} />
      </QueryBoundary>
    </Screen>
  );
}

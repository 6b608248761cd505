import { StyleSheet } from 'react-native';
import { string } from 'yup';
import { buildNewItems, parseItemLines } from '../../../domain/checklists.js';
import { checklistType } from '../../../domain/records/checklist.js';
import { checklistItemType } from '../../../domain/records/checklistItem.js';
import { formatCount } from '../../../domain/text.js';
import RoleRestrictedScreen from '../../components/common/RoleRestrictedScreen.js';
import FormScreen from '../../components/forms/FormScreen.js';
import TextField from '../../components/forms/TextField.js';
import { usePermission } from '../../hooks/useCurrentProject.js';
import { useRecordMutations } from '../../hooks/useRecordMutations.js';

const SCREEN_TITLE = 'New checklist';
const formSchema = checklistType.schema.shape({ itemLines: string().default('') });

export default function NewChecklistScreen({ route, navigation }) {
  const canEditChecklists = usePermission('checklist.write');
  const checklistMutations = useRecordMutations(checklistType);
  const itemMutations = useRecordMutations(checklistItemType);
  if (!canEditChecklists) return <RoleRestrictedScreen title={SCREEN_TITLE} />;

  function handleSubmit({ title, itemLines }) {
    const newItems = buildNewItems(itemLines);
    const checklistId = checklistMutations.createRecord({ title });
    newItems.forEach((fields) => itemMutations.createRecord({ ...fields, checklistId }));
    navigation.replace('Checklist', { checklistId, projectId: route.params?.projectId });
  }

  return (
    <FormScreen
      title={SCREEN_TITLE}
      schema={formSchema}
      initialValues={{ title: route.params?.title ?? '', itemLines: route.params?.itemLines ?? '' }}
      fieldsByErrorCode={{ 'limit-exceeded': 'itemLines' }}
      submitLabel="Create checklist"
      onSubmit={handleSubmit}
    >
      {({ values }) => (
        <>
          <TextField
            name="title"
            label="Title"
            isWrapping
            placeholder="Which release or feature is it for?"
            nextFieldName="itemLines"
            autoFocus
          />
          <TextField
            name="itemLines"
            label="Items"
            placeholder="Type or paste a list"
            hint={`One per line · ${formatCount(parseItemLines(values.itemLines).length, 'item')}`}
            multiline
            style={styles.itemLines}
          />
        </>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ itemLines: { minHeight: 220, maxHeight: 320 } });

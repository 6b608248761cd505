import { useNavigation } from '@react-navigation/native';
import { checklistType } from '../../../domain/records/checklist.js';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem.js';
import MenuButton from '../common/MenuButton.js';

/** `items` is undefined until they have loaded. */
export default function ChecklistMenu({ checklist, items }) {
  const navigation = useNavigation();
  const deleteMenuItem = useDeleteMenuItem(checklistType, checklist, {
    noun: 'checklist',
    message: 'Its items and notes will be removed for everyone in the project.',
  });

  function openChecklistEditor() {
    navigation.navigate('ChecklistEditor', { checklistId: checklist.id });
  }

  function openDuplicateForm() {
    navigation.navigate('NewChecklist', {
      title: `${checklist.title} (copy)`,
      itemLines: items.map(({ text }) => text).join('\n'),
    });
  }

  return (
    <MenuButton
      title={checklist.title}
      items={[
        { label: 'Rename checklist', icon: 'create-outline', onPress: openChecklistEditor },
        items && { label: 'Duplicate checklist', icon: 'copy-outline', onPress: openDuplicateForm },
        deleteMenuItem,
      ]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import MenuSheet from '../common/MenuSheet.js';

export default function ChecklistItemMenu({ item, onClose }) {
  const navigation = useNavigation();

  function openItemEditor(focusedField) {
    navigation.navigate('ChecklistItemEditor', { checklistItemId: item.id, focusedField });
  }

  function openBugEditor() {
    navigation.navigate('BugEditor', {
      title: item.text,
      steps: item.note,
      sourceChecklistItemId: item.id,
    });
  }

  const menuItems = [
    {
      label: item.note ? 'Edit note' : 'Add note',
      icon: 'chatbox-ellipses-outline',
      onPress: () => openItemEditor('note'),
    },
    { label: 'Report bug', icon: 'bug-outline', onPress: openBugEditor },
    { label: 'Edit or delete item', icon: 'create-outline', onPress: () => openItemEditor('text') },
  ];

  return <MenuSheet title={item.text} items={menuItems} onClose={onClose} />;
}

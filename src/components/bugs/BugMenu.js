import { useNavigation } from '@react-navigation/native';
import { bugType } from '../../../domain/records/bug.js';
import { useAuthorPermissions } from '../../hooks/useAuthorPermissions.js';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem.js';
import MenuButton from '../common/MenuButton.js';

/** `statusActions` are listed between Edit and Delete. */
export default function BugMenu({ bug, statusActions }) {
  const navigation = useNavigation();
  const getPermissions = useAuthorPermissions(bugType);
  const { canEdit, canDelete } = getPermissions(bug);
  const editMenuItem = {
    label: 'Edit bug',
    icon: 'create-outline',
    onPress: () => navigation.navigate('BugEditor', { bugId: bug.id }),
  };
  const deleteMenuItem = useDeleteMenuItem(bugType, bug, {
    noun: 'bug',
    message: 'It will be removed for everyone. To keep it on record, close it instead.',
  });

  return (
    <MenuButton
      title={bug.title}
      items={[canEdit && editMenuItem, ...statusActions, canDelete && deleteMenuItem]}
    />
  );
}

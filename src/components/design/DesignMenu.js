import { useNavigation } from '@react-navigation/native';
import { designItemType } from '../../../domain/records/designItem.js';
import { useAuthorPermissions } from '../../hooks/useAuthorPermissions.js';
import { useDeleteMenuItem } from '../../hooks/useDeleteMenuItem.js';
import MenuButton from '../common/MenuButton.js';

export default function DesignMenu({ designItem }) {
  const navigation = useNavigation();
  const getPermissions = useAuthorPermissions(designItemType);
  const { canEdit, canDelete } = getPermissions(designItem);
  const editMenuItem = {
    label: 'Edit design',
    icon: 'create-outline',
    onPress: () => navigation.navigate('DesignEditor', { designItemId: designItem.id }),
  };
  const deleteMenuItem = useDeleteMenuItem(designItemType, designItem, {
    noun: 'design',
    message: 'Its image and spec will be removed for everyone in the project.',
  });

  return (
    <MenuButton
      title={designItem.title}
      items={[canEdit && editMenuItem, canDelete && deleteMenuItem]}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import IconButton from '../common/IconButton.js';
import MenuButton from '../common/MenuButton.js';

export default function SprintActions({ sprint, onCloseSprint }) {
  const { navigate } = useNavigation();
  const canEditItems = usePermission('backlogItem.write');
  const canEditSprints = usePermission('sprint.write');
  const { id: sprintId, status } = sprint;
  const isOpen = status !== 'closed';

  const managerItems = [
    isOpen && {
      label: 'Plan items',
      icon: 'checkbox-outline',
      onPress: () => navigate('SprintPlanning', { sprintId }),
    },
    {
      label: 'Edit sprint',
      icon: 'create-outline',
      onPress: () => navigate('SprintEditor', { sprintId }),
    },
    { label: 'New sprint', icon: 'add-circle-outline', onPress: () => navigate('SprintEditor') },
    status === 'active' && {
      label: 'Close sprint',
      icon: 'checkmark-done',
      onPress: onCloseSprint,
    },
  ];

  return (
    <>
      {canEditItems && isOpen && (
        <IconButton
          icon="add"
          label="New item"
          onPress={() => navigate('BacklogItem', { sprintId })}
        />
      )}
      <MenuButton
        title={sprint.name}
        items={[
          { label: 'All sprints', icon: 'albums-outline', onPress: () => navigate('Sprints') },
          ...(canEditSprints ? managerItems : []),
        ]}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import IconButton from '../common/IconButton.js';
import MenuButton from '../common/MenuButton.js';

export default function BacklogActions({ onAddItem, onExport }) {
  const { navigate } = useNavigation();
  const canImport = usePermission('import.run');

  return (
    <>
      {onAddItem && <IconButton icon="add" label="New item" onPress={onAddItem} />}
      <MenuButton
        title="Backlog"
        items={[
          { label: 'All sprints', icon: 'albums-outline', onPress: () => navigate('Sprints') },
          canImport && {
            label: 'Import from CSV',
            icon: 'download-outline',
            onPress: () => navigate('ImportBacklog'),
          },
          onExport && { label: 'Export as CSV', icon: 'share-outline', onPress: onExport },
        ]}
      />
    </>
  );
}

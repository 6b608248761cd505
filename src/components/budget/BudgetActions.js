import { useNavigation } from '@react-navigation/native';
import { usePermission } from '../../hooks/useCurrentProject.js';
import IconButton from '../common/IconButton.js';
import MenuButton from '../common/MenuButton.js';

export default function BudgetActions({ onAddSpend, onExport }) {
  const { navigate } = useNavigation();
  const canImport = usePermission('import.run');
  const canEditProject = usePermission('project.write');

  return (
    <>
      {onAddSpend && <IconButton icon="add" label="Add spend" onPress={onAddSpend} />}
      <MenuButton
        title="Budget"
        items={[
          canEditProject && {
            label: 'Change the budget',
            icon: 'create-outline',
            onPress: () => navigate('ProjectSettings'),
          },
          canImport && {
            label: 'Import from CSV',
            icon: 'download-outline',
            onPress: () => navigate('ImportSpend'),
          },
          onExport && { label: 'Export as CSV', icon: 'share-outline', onPress: onExport },
        ]}
      />
    </>
  );
}

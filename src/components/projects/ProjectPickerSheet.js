import { useNavigation } from '@react-navigation/native';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useProjectHealths } from '../../hooks/useProjectHealths.js';
import { useSwitchProject } from '../../hooks/useSwitchProject.js';
import Divider from '../common/Divider.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import ListSkeleton from '../common/ListSkeleton.js';
import Sheet from '../common/Sheet.js';
import ProjectPickerRow from './ProjectPickerRow.js';

export default function ProjectPickerSheet({ tabName, onClose }) {
  const navigation = useNavigation();
  const currentProject = useCurrentProject();
  const switchProject = useSwitchProject();
  const { entries, loadingCount } = useProjectHealths();

  function handleSelect(projectId) {
    onClose();
    if (projectId !== currentProject.id) switchProject(projectId, tabName);
  }

  function openScreen(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title="Projects" onClose={onClose}>
      {loadingCount > 0 && <ListSkeleton rowCount={loadingCount} />}
      {entries.map((entry) => (
        <ProjectPickerRow
          key={entry.project.id}
          {...entry}
          isCurrent={entry.project.id === currentProject.id}
          onPress={() => handleSelect(entry.project.id)}
        />
      ))}
      <Divider isInset />
      <ListRow
        title="Create a project"
        leading={<IconBox icon="add" />}
        onPress={() => openScreen('NewProject')}
      />
      <ListRow
        title="Enter invite code"
        leading={<IconBox icon="enter-outline" />}
        onPress={() => openScreen('JoinProject')}
      />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { getCalendarDate } from '../../../domain/calendar.js';
import { calculateHealth, compareHealthStatuses } from '../../../domain/health.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useCurrentTime } from '../../hooks/useCurrentTime.js';
import { useLiveQueries } from '../../hooks/useLiveQuery.js';
import { useOwnProjects } from '../../hooks/useOwnProjects.js';
import { useSwitchProject } from '../../hooks/useSwitchProject.js';
import { buildSummaryQuery } from '../../services/queries/projects.js';
import Divider from '../common/Divider.js';
import IconBox from '../common/IconBox.js';
import ListRow from '../common/ListRow.js';
import Sheet from '../common/Sheet.js';
import ProjectPickerRow from './ProjectPickerRow.js';

/** Returns each of the user's projects with its summary and health once loaded, worst health first. */
function useProjectHealths() {
  const projects = useOwnProjects();
  const summaryResults = useLiveQueries(projects.map(({ id }) => buildSummaryQuery(id)));
  const currentTime = useCurrentTime();

  const entries = projects.map((project, index) => {
    const summary = summaryResults[index].data;
    const currentDate = getCalendarDate(currentTime, project.timezone);
    return {
      project,
      summary,
      health: summary && calculateHealth({ project, summary, currentDate }),
    };
  });
  return entries.sort((first, second) =>
    compareHealthStatuses(first.health?.status ?? 'green', second.health?.status ?? 'green'),
  );
}

export default function ProjectPickerSheet({ tabName, onClose }) {
  const navigation = useNavigation();
  const currentProject = useCurrentProject();
  const switchProject = useSwitchProject();
  const entries = useProjectHealths();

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

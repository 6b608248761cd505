import { sprintType } from '../../../domain/records/sprint.js';
import { suggestNextSprint } from '../../../domain/sprints.js';
import FormLoadingScreen from '../../components/forms/FormLoadingScreen.js';
import RecordEditor from '../../components/forms/RecordEditor.js';
import SprintFields from '../../components/sprints/SprintFields.js';
import { useCurrentProject } from '../../hooks/useCurrentProject.js';
import { useCurrentDate } from '../../hooks/useCurrentTime.js';
import { useSprints } from '../../hooks/useSprints.js';

export default function SprintEditorScreen({ route, navigation }) {
  const sprintId = route.params?.sprintId;
  const { id: projectId } = useCurrentProject();
  const currentDate = useCurrentDate();
  const sprintsResult = useSprints(sprintId);
  const { sprint, openSprints, closedSprints } = sprintsResult.data;
  const status = sprint?.status ?? 'planned';

  function openPlanning(newSprintId) {
    navigation.replace('SprintPlanning', { projectId, sprintId: newSprintId });
  }

  function openCurrentSprint() {
    navigation.popTo('SprintTracker', { projectId });
  }

  // The form reads its default values once, and they continue from the latest sprint.
  if (!sprintId && sprintsResult.status === 'loading') {
    return <FormLoadingScreen title="New sprint" queryResult={sprintsResult} />;
  }
  return (
    <RecordEditor
      recordType={sprintType}
      recordId={sprintId}
      noun="sprint"
      defaultValues={suggestNextSprint(openSprints.at(-1) ?? closedSprints[0], currentDate)}
      isDeletable={status === 'planned'}
      deletionMessage="It will be removed for everyone. Its items go back to the backlog."
      onCreate={openPlanning}
      onDelete={openCurrentSprint}
    >
      <SprintFields status={status} />
    </RecordEditor>
  );
}
